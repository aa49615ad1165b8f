import {isDraft} from '@kaambahi/domain/documents/status';
import {isPositive} from '@kaambahi/domain/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocument} from '~hooks/useDocuments';
import {InvoicePayments} from '~screens/payments/components/InvoicePayments';
import {PaymentSheet} from '~screens/payments/components/PaymentSheet';
import {RecordPaymentButton} from '~screens/payments/components/RecordPaymentButton';
import {DocumentDetails} from './components/detail/DocumentDetails';
import {DocumentHistory} from './components/detail/DocumentHistory';
import {DocumentLines} from './components/detail/DocumentLines';
import {DocumentPage} from './components/detail/DocumentPage';
import {DocumentTerms} from './components/detail/DocumentTerms';
import {DraftButtons} from './components/detail/DraftButtons';
import {StatusCard} from './components/detail/StatusCard';
import {useCancelActions} from './useCancelActions';
import {useIssueStep} from './useIssueStep';

export const InvoiceScreen = ({route}) => {
  const {t} = useTranslation();
  const {document: invoice, request} = useDocument(route.params.id);
  const issueStep = useIssueStep();
  const cancelActions = useCancelActions(invoice);
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);

  function renderFooter() {
    if (isDraft(invoice)) {
      return <DraftButtons draft={invoice} issueStep={issueStep} />;
    }
    return (
      isPositive(invoice.balance) && (
        <RecordPaymentButton onPress={() => setIsPaymentOpen(true)} />
      )
    );
  }

  return (
    <DocumentPage
      typeName={t('documents.types.invoice.name')}
      document={invoice}
      request={request}
      menuActions={cancelActions}
      footer={invoice && renderFooter()}>
      <StatusCard document={invoice} />
      <InvoicePayments invoiceId={route.params.id} />
      <DocumentDetails document={invoice} />
      <DocumentLines document={invoice} />
      <DocumentTerms document={invoice} />
      <DocumentHistory documentId={route.params.id} />
      {isPaymentOpen && (
        <PaymentSheet
          invoice={invoice}
          onClose={() => setIsPaymentOpen(false)}
        />
      )}
    </DocumentPage>
  );
};
