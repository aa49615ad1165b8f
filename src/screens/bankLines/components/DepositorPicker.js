import {formatRupees} from '@kaambahi/domain/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerSheet} from '~components';
import {useClientList} from '~hooks/clients/useClients';

export const DepositorPicker = ({onSelect, onClose}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const list = useClientList({q: query});

  return (
    <PickerSheet
      title={t('receipts.payer')}
      list={list}
      toOption={client => ({
        value: client.id,
        label: client.name,
        description: t('receipts.due', {
          balance: formatRupees(client.balanceDue),
        }),
      })}
      onSearch={setQuery}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
};
