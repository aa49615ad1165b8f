import {formatRupees, ZERO} from '@kaambahi/domain/money';
import {proposeTdsForAmount} from '@kaambahi/domain/payments/tds';
import {linkSettlementSchema} from '@kaambahi/domain/schemas/paymentLinks';
import _ from 'lodash';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useProposedValues} from '../receipts/useProposedValues';
import {useTdsBasis} from '../receipts/useTdsBasis';
import {useDocument} from '../documents/useDocuments';
import {useForm} from '../forms/useForm';
import {usePaymentLinkActions} from './usePaymentLinks';

/** Returns the form that confirms `report`, and the function that dismisses it. */
export function useReportReview(report, onResolved) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {confirmReport, dismissReport} = usePaymentLinkActions();
  const {document} = useDocument(report.invoiceId);
  const {invoice, tdsRate} = useTdsBasis(report.invoiceId, document);
  const tds = invoice
    ? proposeTdsForAmount(invoice, tdsRate, report.amount)
    : ZERO;

  const form = useForm({
    schema: linkSettlementSchema,
    initialValues: {..._.pick(report, ['amount', 'date', 'reference']), tds},
    async onSubmit(fields) {
      await confirmReport(report.id, fields);
      const amount = formatRupees(fields.amount);
      dialogs.showToast({message: t('payments.recorded', {amount})});
      onResolved();
    },
  });
  useProposedValues(form, {tds});

  async function confirmDismissal() {
    const isConfirmed = await dialogs.confirm({
      title: t('paymentLinks.dismiss.title'),
      message: t('paymentLinks.dismiss.message'),
      confirmLabel: t('paymentLinks.dismiss.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismissReport(report.id);
      dialogs.showToast({message: t('paymentLinks.dismiss.done')});
      onResolved();
    }
  }

  return {form, invoice, tdsRate, confirmDismissal};
}
