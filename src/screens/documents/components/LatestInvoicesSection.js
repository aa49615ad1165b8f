import {useNavigation} from '@react-navigation/native';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {Button, EmptyState, RequestState, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {DocumentRow} from './DocumentRow';

const MAX_INVOICE_COUNT = 5;

/** `quotes`, then the latest invoices that match `filter`. The rest open under `listTitle`. */
export const LatestInvoicesSection = ({
  filter,
  listTitle,
  emptyMessage,
  quotes = [],
  ...sectionProps
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records, request} = useDocumentList({...filter, type: 'invoice'});
  const documents = [...quotes, ...records.slice(0, MAX_INVOICE_COUNT)];

  return (
    <Section isList {...sectionProps}>
      {documents.map(document => (
        <DocumentRow key={document.id} hidesClient document={document} />
      ))}
      {!request.hasData && <RequestState request={request} />}
      {request.hasData && documents.length === 0 && (
        <EmptyState
          isCompact
          icon={ReceiptIndianRupee}
          message={emptyMessage}
        />
      )}
      {records.length > MAX_INVOICE_COUNT && (
        <Button
          variant="quiet"
          label={t('common.seeAll')}
          onPress={() =>
            navigation.navigate('Invoices', {filter, title: listTitle})
          }
        />
      )}
    </Section>
  );
};
