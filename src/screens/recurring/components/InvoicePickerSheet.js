import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {useState} from 'react';
import {PickerSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentList} from '~hooks/documents/useDocuments';

/** Asks which invoice to repeat, then opens the setup. */
export const InvoicePickerSheet = ({onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const list = useDocumentList({type: 'invoice', q: query});

  const toOption = ({id, clientName, number, total}) => ({
    value: id,
    label: clientName,
    description: `${number ?? t('documents.status.draft')} · ${formatRupees(total)}`,
  });

  return (
    <PickerSheet
      title={t('recurring.picker.title')}
      emptyMessage={t('recurring.picker.empty')}
      list={{...list, records: _.reject(list.records, 'isImported')}}
      toOption={toOption}
      onSearch={setQuery}
      createAction={{
        label: t('documents.types.invoice.new'),
        onPress: () => navigation.navigate('DocumentEditor', {type: 'invoice'}),
      }}
      onSelect={invoiceId => navigation.navigate('RecurringSetup', {invoiceId})}
      onClose={onClose}
    />
  );
};
