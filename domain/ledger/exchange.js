import {isForeign} from '../currencies.js';
import {
  addMoney,
  calculateShare,
  convertToRupees,
  formatRupees,
  isPositive,
  minMoney,
  subtractMoney,
} from '../money.js';
import {Refusal} from '../refusals/index.js';

// A "value" is in rupees. An invoice, a credit note and a receipt each store the value of
// what is left of them, and their last use takes all of it, so no paisa is left behind.

const takeValue = (value, {isLast, remainingValue}) =>
  isLast ? remainingValue : minMoney(value, remainingValue);

/** Values `amount` of an invoice's balance, at the invoice's rate. */
export const valueBalance = (invoice, amount) =>
  takeValue(convertToRupees(amount, invoice), {
    isLast: amount === invoice.balance,
    remainingValue: invoice.balanceInr,
  });

/** Values `amount` of a note's unused credit, at the note's rate. */
export const valueCredit = (note, amount) =>
  takeValue(convertToRupees(amount, note), {
    isLast: amount === note.unusedCredit,
    remainingValue: note.unusedCreditInr,
  });

/** What the client's money fetched, before the banks took their charges. */
export const getReceiptValue = ({receivedInr, chargesInr}) =>
  addMoney(receivedInr, chargesInr);

/** Values `amount` of a receipt's unapplied money, at the receipt's rate. */
export const valueUnapplied = (receipt, amount) =>
  isForeign(receipt)
    ? takeValue(
        calculateShare(getReceiptValue(receipt), amount, receipt.amount),
        {
          isLast: amount === receipt.unapplied,
          remainingValue: receipt.unappliedInr,
        },
      )
    : amount;

/** Returns the allocations of a new `transfer`, each with its value as `amountInr`. */
export function valueAllocations(transfer) {
  let unapplied = transfer.amount;
  let unappliedInr = getReceiptValue(transfer);
  return transfer.allocations.map(allocation => {
    const amountInr = valueUnapplied(
      {...transfer, unapplied, unappliedInr},
      allocation.amount,
    );
    unapplied = subtractMoney(unapplied, allocation.amount);
    unappliedInr = subtractMoney(unappliedInr, amountInr);
    return {...allocation, amountInr};
  });
}

/** Returns the rupee fields of an allocation to `invoice`. `amountInr` is its value at its source's rate, if it has a source. */
export function valueSettlement(invoice, {amount, amountInr}) {
  const invoiceValue = valueBalance(invoice, amount);
  return {
    currency: invoice.currency,
    amountInr: amountInr ?? invoiceValue,
    exchangeGainInr: subtractMoney(amountInr ?? invoiceValue, invoiceValue),
  };
}

/** What an allocation takes off its invoice's `balanceInr`. TDS is always in rupees. */
export const getSettledValue = ({amountInr, exchangeGainInr, tds}) =>
  addMoney(subtractMoney(amountInr, exchangeGainInr), tds);

function assertSameRupees(typedAmount, amount, field) {
  if (typedAmount && typedAmount !== amount) {
    throw new Refusal(
      'rupees_mismatch',
      {amount: formatRupees(amount)},
      {field},
    );
  }
}

/** Returns the rupee fields of a refund from `source`. `amountInr` is its value at the source's rate. */
export function valueRefund(source, {amountInr, paidInr}) {
  const {currency} = source;
  if (!isForeign(source)) {
    assertSameRupees(paidInr, amountInr, 'paidInr');
  } else if (!paidInr) {
    throw new Refusal('rupees_paid_required', {currency});
  }
  return {
    currency,
    amountInr,
    exchangeGainInr: subtractMoney(amountInr, paidInr ?? amountInr),
  };
}

/** Returns the rupees that reached the bank. Only a foreign transfer must state them. */
export function resolveReceivedInr(transfer) {
  const {currency, amount, receivedInr, chargesInr} = transfer;
  if (isForeign(transfer)) {
    if (!receivedInr) {
      throw new Refusal('rupees_received_required', {currency});
    }
    return receivedInr;
  }
  const netAmount = subtractMoney(amount, chargesInr);
  if (!isPositive(netAmount)) {
    throw new Refusal('charges_exceed_amount');
  }
  assertSameRupees(receivedInr, netAmount, 'receivedInr');
  return netAmount;
}

/** `source` is money or credit, and `target` an invoice or a client. A source that names no currency passes. */
export function assertSameCurrency({currency}, target, field = 'invoiceId') {
  if (currency && currency !== target.currency) {
    throw new Refusal(
      'currency_mismatch',
      {
        currency,
        name: target.number ?? target.clientName ?? target.name,
        expectedCurrency: target.currency,
      },
      {field},
    );
  }
}
