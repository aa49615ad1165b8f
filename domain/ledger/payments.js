import {assertIssued} from '../documents/status.js';
import {formatMoney, isGreater, subtractMoney} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {assertSameCurrency} from './exchange.js';
import {assertTdsWithinTaxable} from './tds.js';

function assertWithinPayableBalance({balance, currency}, {amount, tds}) {
  if (isGreater(amount, balance)) {
    throw new Refusal('payment_exceeds_balance', {
      balance: formatMoney(balance, currency),
    });
  }
  const maxTds = subtractMoney(balance, amount);
  if (isGreater(tds, maxTds)) {
    throw new Refusal('tds_exceeds_balance', {
      balance: formatMoney(balance, currency),
      maxTds: formatMoney(maxTds, currency),
    });
  }
}

export function assertPaymentFits(invoice, payment) {
  if (invoice.type !== 'invoice') {
    throw new Refusal('payment_requires_invoice');
  }
  assertIssued(invoice);
  assertWithinPayableBalance(invoice, payment);
  assertTdsWithinTaxable(invoice, payment.tds);
}

export function assertNotFutureDated({date}, today) {
  if (date > today) {
    throw new Refusal('payment_future_dated');
  }
}

/** Returns the Refusal that `payment` would meet, or null. */
function findRefusal(invoice, payment, transfer) {
  if (!invoice) {
    return new Refusal('not_found');
  }
  try {
    assertSameCurrency(transfer, invoice);
    if (invoice.clientId !== transfer.clientId) {
      return new Refusal('invoice_of_other_client');
    }
    assertPaymentFits(invoice, payment);
    return null;
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
}

/** Throws the first Refusal among a transfer's allocations, with `fields` naming every one at fault. */
export function assertAllocationsFit(transfer, invoicesById) {
  const fields = {};
  let firstRefusal = null;
  transfer.allocations.forEach((payment, index) => {
    const invoice = invoicesById[payment.invoiceId];
    const refusal = findRefusal(invoice, payment, transfer);
    if (refusal) {
      const [fieldName = 'invoiceId'] = Object.keys(refusal.fields ?? {});
      fields[`allocations.${index}.${fieldName}`] = refusal.detail;
      firstRefusal ??= refusal;
    }
  });
  if (firstRefusal) {
    throw Object.assign(firstRefusal, {fields});
  }
}
