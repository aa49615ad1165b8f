import {applyPayment} from '../documents/balance.js';
import {Refusal} from '../refusals/index.js';
import {assertTdsWithinTaxable} from './tds.js';

export function assertPaymentAllowed(invoice, payment, today) {
  // Only for its checks.
  applyPayment(invoice, payment, today);
  assertTdsWithinTaxable(invoice, payment.tds);
}

/** Returns the Refusal that `payment` would meet, or null. */
function findRefusal(invoice, payment, today) {
  if (!invoice) {
    return new Refusal('not_found');
  }
  if (invoice.clientId !== payment.clientId) {
    return new Refusal('invoice_of_other_client');
  }
  try {
    assertPaymentAllowed(invoice, payment, today);
    return null;
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
}

function getFieldPath(refusal, index) {
  const [fieldName = 'invoiceId'] = Object.keys(refusal.fields ?? {});
  return fieldName === 'date' ? 'date' : `allocations.${index}.${fieldName}`;
}

/** Throws the first Refusal among `payments`, with `fields` naming every allocation at fault. */
export function assertPaymentsFit(payments, invoicesById, today) {
  const fields = {};
  let firstRefusal = null;
  payments.forEach((payment, index) => {
    const invoice = invoicesById.get(payment.invoiceId);
    const refusal = findRefusal(invoice, payment, today);
    if (refusal) {
      fields[getFieldPath(refusal, index)] = refusal.detail;
      firstRefusal ??= refusal;
    }
  });
  if (firstRefusal) {
    throw Object.assign(firstRefusal, {fields});
  }
}
