import {buildAdvanceTerms} from '@kaambahi/domain/documents/proforma';
import {
  assertNotFutureDated,
  assertPaymentFits,
} from '@kaambahi/domain/ledger/payments';
import {addMoney, ZERO} from '@kaambahi/domain/money';
import {isDateFiled} from '../gstReturns/periods.js';
import {lockDocumentLedger} from '../ledger/locks.js';
import {applyReceipt} from '../ledger/onAccount.js';
import {recordPayment} from '../ledger/payments.js';
import {recordReceipt} from '../ledger/receipts.js';
import {emailDocument} from '../mail/clientEmails.js';
import {issueInvoice} from './invoices.js';
import {getDocument} from './reading.js';

async function applyAsAdvance(context, invoice, payment) {
  const {tds, ...transfer} = payment;
  assertPaymentFits(invoice, payment);
  const receipt = await recordReceipt(context, {
    ...transfer,
    clientId: invoice.clientId,
    allocations: [],
    onAccount: buildAdvanceTerms(invoice, tds),
  });
  await applyReceipt(context, {
    receiptId: receipt.id,
    invoiceId: invoice.id,
    amount: addMoney(transfer.amount, tds),
    tds: ZERO,
  });
}

/** Dates the invoice on the day of `payment`. A filed month takes no invoice, so then it is dated today. */
async function issueWithPayment(context, fields, payment) {
  assertNotFutureDated(payment, context.today);
  await lockDocumentLedger(context, fields.id, 'invoice');
  const isFiled = await isDateFiled(context, payment.date);
  const date = isFiled ? context.today : payment.date;
  const invoice = await issueInvoice(context, {...fields, date});
  if (isFiled) {
    await applyAsAdvance(context, invoice, payment);
  } else {
    await recordPayment(context, {...payment, invoiceId: invoice.id});
  }
  return getDocument(context, invoice);
}

/** Issues a draft, records any `payment` on it and queues its mail to any `emailTo`. A refusal of one undoes all. */
export async function issueWithFollowUp(
  context,
  {payment, emailTo, ...fields},
) {
  const invoice = payment
    ? await issueWithPayment(context, fields, payment)
    : await issueInvoice(context, fields);
  if (emailTo) {
    await emailDocument(context, {documentId: invoice.id, to: emailTo});
  }
  return invoice;
}
