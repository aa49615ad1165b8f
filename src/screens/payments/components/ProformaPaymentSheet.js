import {isForeign} from '@kaambahi/domain/currencies';
import {formatDate, formatMonth} from '@kaambahi/domain/dateFormats';
import {openBalance} from '@kaambahi/domain/documents/balance';
import {isExport} from '@kaambahi/domain/gst/supply';
import {proposeFullPayment} from '@kaambahi/domain/ledger/tds';
import {formatMoney} from '@kaambahi/domain/money';
import {proformaPaymentSchema} from '@kaambahi/domain/schemas/payments';
import {FormSheet, Notice} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCodedDraft} from '~hooks/documents/useIssueSavedDraft';
import {useConfirmRate} from '~hooks/documents/useExchangeRates';
import {useIssueWithinContract} from '~hooks/documents/useIssueWithinContract';
import {useForm} from '~hooks/forms/useForm';
import {useCodePrompt} from '~hooks/gstReturns/useCodePrompt';
import {useIsDateFiled} from '~hooks/gstReturns/useGstReturns';
import {useClosedMonths} from '~hooks/monthEnd/useClosedMonths';
import {useProposedValues} from '~hooks/receipts/useProposedValues';
import {useTdsBasis} from '~hooks/receipts/useTdsBasis';
import {useTransferQuestions} from '~hooks/receipts/useTransferQuestions';
import {useToday} from '~hooks/useToday';
import {PaymentAmountFields} from './PaymentAmountFields';
import {RemittanceFields} from './RemittanceFields';
import {MethodField, ReceivedDateField, ReferenceField} from './TransferFields';

const IssueDateNotice = ({date}) => {
  const {t} = useTranslation();

  return useIsDateFiled(date) ? (
    <Notice
      tone="warning"
      message={t('proforma.paid.advance', {month: formatMonth(date)})}
    />
  ) : (
    <Notice message={t('proforma.paid.dated', {date: formatDate(date)})} />
  );
};

/** Issues `draft` and records its money, in one step. A foreign draft must have its exchange rate. */
export const ProformaPaymentSheet = ({draft, onClose}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const today = useToday();
  const {isClosed} = useClosedMonths();
  const addMissingCode = useCodedDraft(useCodePrompt());
  const issueInvoice = useIssueWithinContract();
  const confirmRate = useConfirmRate();
  const {confirmExchange, confirmAnotherPart} = useTransferQuestions();
  const tdsBasis = useTdsBasis(draft.id, openBalance(draft));
  const proposal = proposeFullPayment(tdsBasis.invoice, tdsBasis.tdsRate);
  const {id: invoiceId, clientId, currency} = draft;

  const confirmPayment = async payment =>
    (await confirmRate(draft)) &&
    (await confirmExchange(payment)) &&
    confirmAnotherPart({
      ...payment,
      clientId,
      allocations: [{...payment, invoiceId}],
    });

  const form = useForm({
    schema: proformaPaymentSchema,
    initialValues: {
      invoiceId,
      ...proposal,
      currency,
      receivedInr: '',
      chargesInr: '',
      date: today,
      method: 'bank',
      reference: '',
    },
    async onSubmit(payment) {
      const codedDraft =
        (await confirmPayment(payment)) && (await addMissingCode(draft));
      const invoice = codedDraft && (await issueInvoice(codedDraft, {payment}));
      if (invoice) {
        dialogs.showToast({
          message: t('proforma.paid.done', {
            number: invoice.number,
            amount: formatMoney(payment.amount, currency),
          }),
        });
        onClose();
      }
    },
  });
  useProposedValues(form, proposal);

  return (
    <FormSheet
      form={form}
      title={t('proforma.paid.action')}
      subtitle={draft.clientName}
      submitLabel={t('proforma.paid.submit')}
      onClose={onClose}>
      <PaymentAmountFields {...tdsBasis} />
      {(isForeign(draft) || isExport(draft)) && (
        <RemittanceFields invoices={[tdsBasis.invoice]} />
      )}
      <ReceivedDateField />
      {!isClosed(form.values.date) && (
        <IssueDateNotice date={form.values.date} />
      )}
      <MethodField />
      <ReferenceField onLeave={onClose} />
    </FormSheet>
  );
};
