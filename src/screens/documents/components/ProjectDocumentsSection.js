import {useNavigation} from '@react-navigation/native';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, RequestState, Section} from '~components';
import {useDocumentList} from '~hooks/useDocuments';
import {DocumentRow} from './DocumentRow';

const MAX_INVOICE_COUNT = 5;

/** A project's proposals and latest invoices. Mount it for finance roles only. */
export const ProjectDocumentsSection = ({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const filter = {projectId: project.id};
  const quotes = useDocumentList({...filter, type: 'quote'});
  const invoices = useDocumentList({...filter, type: 'invoice'});
  const documents = [
    ...quotes.records,
    ...invoices.records.slice(0, MAX_INVOICE_COUNT),
  ];
  const createAction = {
    label: t('documents.types.invoice.new'),
    onPress: () =>
      navigation.navigate('DocumentEditor', {
        ...filter,
        type: 'invoice',
        clientId: project.clientId,
      }),
  };

  return (
    <Section isList title={t('documents.project.title')} action={createAction}>
      {!invoices.request.hasData && <RequestState request={invoices.request} />}
      {invoices.request.hasData && documents.length === 0 && (
        <EmptyState
          isCompact
          icon={ReceiptIndianRupee}
          message={t('documents.project.empty')}
        />
      )}
      {documents.map(document => (
        <DocumentRow key={document.id} hidesClient document={document} />
      ))}
      {invoices.records.length > MAX_INVOICE_COUNT && (
        <Button
          variant="quiet"
          label={t('common.seeAll')}
          onPress={() =>
            navigation.navigate('Invoices', {filter, title: project.name})
          }
        />
      )}
    </Section>
  );
};
