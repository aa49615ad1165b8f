import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {formatMoney} from '@kaambahi/domain/money';
import _ from 'lodash';
import {useState} from 'react';
import {PickerSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentList} from '~hooks/documents/useDocuments';

/** Lists the invoices that match `filter`, except imported ones, which have no lines. */
export const InvoicePicker = ({filter, ...sheetProps}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const list = useDocumentList({type: 'invoice', ...filter, q: query});

  const toOption = ({id, clientName, number, status, total, currency}) => ({
    value: id,
    label: clientName,
    description: _.compact([
      number,
      !ISSUED_STATUSES.includes(status) && t(`documents.status.${status}`),
      formatMoney(total, currency),
    ]).join(' · '),
  });

  return (
    <PickerSheet
      list={{...list, records: _.reject(list.records, 'isImported')}}
      toOption={toOption}
      onSearch={setQuery}
      {...sheetProps}
    />
  );
};
