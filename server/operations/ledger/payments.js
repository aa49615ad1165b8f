import {assertSameCurrency} from '@kaambahi/domain/ledger/exchange';
import {assertPaymentFits} from '@kaambahi/domain/ledger/payments';
import {lockDocumentLedger, lockInvoice} from './locks.js';
import {postTransfer} from './receipts.js';
import {assertTransferUnrecorded} from './references.js';

/** Records a transfer, or a part of one, for a single invoice. The caller holds the ledger's lock. */
export async function postPayment(context, organisation, fields) {
  const invoice = await lockInvoice(context, fields.invoiceId);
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
    ...payments[0],
    invoiceNumber: invoice.number,
    creditNoteNumber: null,
    originalInvoiceId: null,
    clientName: invoice.clientName,
  };
}

export async function recordPayment(context, fields) {
  const organisation = await lockDocumentLedger(context, fields.invoiceId);
  return postPayment(context, organisation, fields);
}
