import {isGreater, isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import {isStanding} from '@kaambahi/domain/ledger/allocations';
import {LoadingBoundary} from '~components';
import {useActiveAdjustments} from '~hooks/creditNotes/useCredits';
import {useInvoicePayments} from '~hooks/payments/usePayments';
import {
  InvoiceAdjustments,
  InvoiceCreditNotes,
} from '~screens/creditNotes/components/InvoiceCredits';
import {InvoicePayments} from '~screens/payments/components/InvoicePayments';

/** The payments, credit notes and adjustments of `invoice`. `children` follow them, once they have loaded. */
export const InvoiceSettlements = ({invoice, notes, children}) => {
  const {id: invoiceId, amountPaid, amountAdjusted, amountTds} = invoice;
  const {records: payments, request: paymentsRequest} =
    useInvoicePayments(invoiceId);
  const {adjustments, request: adjustmentsRequest} = useActiveAdjustments(
    {invoiceId},
    {isEnabled: [amountAdjusted, amountTds].some(isPositive)},
  );
  // TDS is an adjustment only if no payment carries it.
  const hasAdjustments =
    isPositive(amountAdjusted) ||
    isGreater(amountTds, sumMoneyBy(payments.filter(isStanding), 'tds'));

  return (
    <LoadingBoundary
      requests={[
        isPositive(amountPaid) && paymentsRequest,
        hasAdjustments && adjustmentsRequest,
      ]}>
      <InvoicePayments payments={payments} />
      <InvoiceCreditNotes notes={notes} />
      {hasAdjustments && <InvoiceAdjustments adjustments={adjustments} />}
      {children}
    </LoadingBoundary>
  );
};
