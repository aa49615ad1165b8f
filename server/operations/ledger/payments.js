import {assertSameCurrency} from '@kaambahi/domain/ledger/exchange';
import {assertPaymentFits} from '@kaambahi/domain/ledger/payments';
import {lockDocumentLedger, lockInvoice} from './locks.js';
import {postTransfer} from './receipts.js';
import {assertTransferUnrecorded} from './references.js';

/** Records a transfer, or a part of one, for a single invoice. */
export async function recordPayment(context, fields) {
  // One connection runs statements in the order of their calls, so the ledger is locked first.
  const [organisation, invoice] = await Promise.all([
    lockDocumentLedger(context, fields.invoiceId),
    lockInvoice(context, fields.invoiceId),
  ]);
  const transfer = {
    ...fields,
    clientId: invoice.clientId,
    allocations: [fields],
    isWhole: false,
  };
  await assertTransferUnrecorded(context, transfer);
  assertSameCurrency(fields, invoice);
  assertPaymentFits(invoice, fields);

  const {payments} = await postTransfer(context, transfer, {
    organisation,
    currency: invoice.currency,
    invoicesById: {[invoice.id]: invoice},
  });
  return {
    invoiceNumber: invoice.number,
    creditNoteNumber: null,
    originalInvoiceId: null,
    clientName: invoice.clientName,
    ...payments[0],
  };
}
