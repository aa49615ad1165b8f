import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {useTranslation} from 'react-i18next';
import {EmptyState, RecordList} from '~components';
import {useDocumentList} from '~hooks/useDocuments';
import {DocumentRow} from '~screens/documents/components/DocumentRow';

export const ClientInvoicesTab = ({client}) => {
  const {t} = useTranslation();
  const list = useDocumentList({type: 'invoice', clientId: client.id});

  return (
    <RecordList
      list={list}
      renderRow={invoice => <DocumentRow hidesClient document={invoice} />}
      emptyState={
        <EmptyState
          icon={ReceiptIndianRupee}
          message={t('clients.noInvoices')}
        />
      }
    />
  );
};
