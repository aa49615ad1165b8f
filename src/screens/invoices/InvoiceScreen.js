import {isDraft} from '@kaambahi/domain/documents/status';
import {isPositive} from '@kaambahi/domain/money';
import {useState} from 'react';
import {Button, ButtonRow, Deferred} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useInvoiceCreditNotes} from '~hooks/creditNotes/useCredits';
import {useDocument} from '~hooks/documents/useDocuments';
import {useInvoiceMenu} from '~hooks/documents/useInvoiceMenu';
import {QuestionNotice} from '~screens/clientPages/components/QuestionNotice';
import {WriteOffSheet} from '~screens/creditNotes/components/WriteOffSheet';
import {DocumentDetails} from '~screens/documents/components/detail/DocumentDetails';
import {DocumentHistory} from '~screens/documents/components/detail/DocumentHistory';
import {DocumentLines} from '~screens/documents/components/detail/DocumentLines';
import {DocumentPage} from '~screens/documents/components/detail/DocumentPage';
import {DocumentTerms} from '~screens/documents/components/detail/DocumentTerms';
import {StatusCard} from '~screens/documents/components/detail/StatusCard';
import {
  IrnSection,
  PendingIrnNotice,
} from '~screens/eInvoices/components/IrnStatus';
import {BilledExpensesSection} from '~screens/expenses/components/BilledExpensesSection';
import {ReturnWarnings} from '~screens/gstReturns/components/ReturnWarnings';
import {WaitingReportsSection} from '~screens/paymentLinks/components/WaitingReportsSection';
import {AccountCreditNotice} from '~screens/payments/components/AccountCreditNotice';
import {PaymentSheet} from '~screens/payments/components/PaymentSheet';
import {RecordPaymentButton} from '~screens/payments/components/RecordPaymentButton';
import {TdsSheet} from '~screens/payments/components/TdsSheet';
import {ReminderSheet} from '~screens/reminders/components/ReminderSheet';
import {BilledTimeSection} from '~screens/timeBilling/components/BilledTimeSection';
import {InvoiceDraftButtons} from './components/InvoiceDraftButtons';
import {InvoiceLinks} from './components/InvoiceLinks';
import {InvoiceSettlements} from './components/InvoiceSettlements';
import {SupplyNotices} from './components/SupplyNotices';

export const InvoiceScreen = ({route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {document: invoice, request} = useDocument(id);
  const {notes} = useInvoiceCreditNotes(id);
  const [sheetName, setSheetName] = useState(null);
  const menuActions = useInvoiceMenu(invoice, notes, setSheetName);
  const closeSheet = () => setSheetName(null);

  function renderFooter() {
    if (isDraft(invoice)) {
      return <InvoiceDraftButtons draft={invoice} />;
    }
    return (
      isPositive(invoice.balance) && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('reminders.action')}
            onPress={() => setSheetName('reminder')}
          />
          <RecordPaymentButton onPress={() => setSheetName('payment')} />
        </ButtonRow>
      )
    );
  }

  return (
    <DocumentPage
      typeName={t('documents.types.invoice.name')}
      document={invoice}
      request={request}
      menuActions={menuActions}
      footer={invoice && renderFooter()}>
      <StatusCard document={invoice} />
      <PendingIrnNotice document={invoice} />
      {invoice && isDraft(invoice) ? (
        <>
          <SupplyNotices draft={invoice} />
          <ReturnWarnings draft={invoice} />
        </>
      ) : (
        <WaitingReportsSection invoiceId={id} />
      )}
      {invoice && isPositive(invoice.balance) && (
        <AccountCreditNotice invoice={invoice} />
      )}
      <QuestionNotice invoiceId={id} />
      <InvoiceSettlements invoice={invoice} notes={notes}>
        <InvoiceLinks invoice={invoice} />
        <DocumentDetails document={invoice} />
        <IrnSection document={invoice} />
        {!invoice?.isImported && <DocumentLines document={invoice} />}
        <Deferred>
          <BilledTimeSection invoice={invoice} />
          <BilledExpensesSection invoice={invoice} />
          <DocumentTerms document={invoice} />
          <DocumentHistory documentId={id} currency={invoice?.currency} />
        </Deferred>
      </InvoiceSettlements>
      {sheetName === 'payment' && (
        <PaymentSheet invoice={invoice} onClose={closeSheet} />
      )}
      {sheetName === 'tds' && (
        <TdsSheet invoice={invoice} onClose={closeSheet} />
      )}
      {sheetName === 'writeOff' && (
        <WriteOffSheet invoice={invoice} onClose={closeSheet} />
      )}
      {sheetName === 'reminder' && (
        <ReminderSheet
          clientId={invoice.clientId}
          invoiceId={id}
          onClose={closeSheet}
        />
      )}
    </DocumentPage>
  );
};
