import FileMinus from 'lucide-react-native/icons/file-minus';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {DocumentRow} from '~screens/documents/components/DocumentRow';
import {InvoicePicker} from '~screens/documents/components/InvoicePicker';

const STATUS_FILTERS = {
  all: {},
  owed: {hasUnusedCredit: true},
  cancelled: {status: 'cancelled'},
};

/** Params: `{clientId?}`. */
export const CreditNotesScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const clientId = route.params?.clientId;
  const [query, setQuery] = useState('');
  const [statusKey, setStatusKey] = useState('all');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const list = useDocumentList({
    type: 'credit_note',
    clientId,
    ...STATUS_FILTERS[statusKey],
    q: query,
  });
  const createAction = {
    label: t('documents.types.credit_note.new'),
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <ListPage
      title={t('documents.types.credit_note.title')}
      subtitle={t('documents.types.credit_note.subtitle')}
      createLabel={createAction.label}
      onCreate={createAction.onPress}
      list={list}
      renderRow={note => <DocumentRow document={note} />}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('documents.list.search'),
      }}
      filter={{
        value: statusKey,
        onChange: setStatusKey,
        options: Object.keys(STATUS_FILTERS).map(value => ({
          value,
          label: t(`documents.status.${value}`),
        })),
      }}
      empty={{
        icon: FileMinus,
        message: t('documents.types.credit_note.empty'),
        action: createAction,
      }}>
      {isPickerOpen && (
        <InvoicePicker
          title={t('creditNotes.picker.title')}
          emptyMessage={t('creditNotes.picker.empty')}
          filter={{creditable: true, clientId}}
          onSelect={invoiceId => {
            setIsPickerOpen(false);
            navigation.navigate('NewCreditNote', {invoiceId});
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ListPage>
  );
};
