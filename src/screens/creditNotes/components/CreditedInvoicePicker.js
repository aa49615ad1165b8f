import {formatRupees} from '@kaambahi/domain/money';
import {useState} from 'react';
import {PickerSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentList} from '~hooks/documents/useDocuments';

const toOption = ({id, number, clientName, total}) => ({
  value: id,
  label: clientName,
  description: `${number} · ${formatRupees(total)}`,
});

export const CreditedInvoicePicker = ({clientId, ...sheetProps}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const list = useDocumentList({
    type: 'invoice',
    creditable: true,
    clientId,
    q: query,
  });

  return (
    <PickerSheet
      title={t('creditNotes.picker.title')}
      emptyMessage={t('creditNotes.picker.empty')}
      list={list}
      toOption={toOption}
      onSearch={setQuery}
      {...sheetProps}
    />
  );
};
