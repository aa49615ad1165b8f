import {isDraft} from '@kaambahi/domain/documents/status';
import {isPositive} from '@kaambahi/domain/money';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocument} from '~hooks/useDocuments';
import {PaymentLinkSection} from '~screens/paymentLinks/components/PaymentLinkSection';
import {InvoicePayments} from '~screens/payments/components/InvoicePayments';
import {PaymentSheet} from '~screens/payments/components/PaymentSheet';
import {RecordPaymentButton} from '~screens/payments/components/RecordPaymentButton';
import {DocumentDetails} from './components/detail/DocumentDetails';
import {DocumentHistory} from './components/detail/DocumentHistory';
import {DocumentLines} from './components/detail/DocumentLines';
import {DocumentPage} from './components/detail/DocumentPage';
import {DocumentTerms} from './components/detail/DocumentTerms';
import {DraftButtons} from './components/detail/DraftButtons';
import {InvoiceLinks} from './components/detail/InvoiceLinks';
import {StatusCard} from './components/detail/StatusCard';
import {useCancelActions} from './useCancelActions';
import {useIssueStep} from './useIssueStep';

export const InvoiceScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const {document: invoice, request} = useDocument(route.params.id);
  const issueStep = useIssueStep();
  const cancelActions = useCancelActions(invoice);
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const recurringAction = {
    label: t('recurring.make'),
    icon: Repeat,
    onPress: () =>
      navigation.navigate('RecurringSetup', {invoiceId: invoice.id}),
  };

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
      menuActions={[recurringAction, ...cancelActions]}
      footer={invoice && renderFooter()}>
      <StatusCard document={invoice} />
      <PaymentLinkSection invoice={invoice} />
      <InvoicePayments invoiceId={route.params.id} />
      <InvoiceLinks invoice={invoice} />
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
