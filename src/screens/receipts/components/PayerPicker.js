import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {PickerSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClientList} from '~hooks/clients/useClients';
import {useClientBalances} from '~hooks/receivables/useReceivables';

/** Asks who paid, then opens the receipt form with `params`. Before a search, clients who owe come first. */
export const PayerPicker = ({params, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const debtors = useClientBalances();
  const clients = useClientList(query ? {q: query} : {archived: false});
  const records = query
    ? clients.records
    : _.unionBy(debtors.records, clients.records, 'id');
  const toOption = ({id, name, balanceDue, currency}) => ({
    value: id,
    label: name,
    description:
      isPositive(balanceDue) &&
      t('receipts.due', {balance: formatMoney(balanceDue, currency)}),
  });

  return (
    <PickerSheet
      title={t('receipts.payer')}
      list={{...clients, records}}
      emptyMessage={t('receipts.noClients')}
      toOption={toOption}
      onSearch={setQuery}
      onSelect={clientId =>
        navigation.navigate('ReceiptEditor', {...params, clientId})
      }
      onClose={onClose}
    />
  );
};
