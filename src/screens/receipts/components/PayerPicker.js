import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {PickerSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClientList} from '~hooks/clients/useClients';

/** Asks who paid, then opens `screen` with `params` and their `clientId`. `debtors` are listed before a search. */
export const PayerPicker = ({debtors, screen = 'Receipt', params, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const matches = useClientList({q: query});
  const toOption = ({id, name, balanceDue}) => ({
    value: id,
    label: name,
    description: t('receipts.due', {balance: formatRupees(balanceDue)}),
  });

  return (
    <PickerSheet
      title={t('receipts.payer')}
      list={query ? matches : debtors}
      emptyMessage={t('receipts.noDebtors')}
      toOption={toOption}
      onSearch={setQuery}
      onSelect={clientId => navigation.navigate(screen, {...params, clientId})}
      onClose={onClose}
    />
  );
};
