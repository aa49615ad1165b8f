import _ from 'lodash';
import {isForeign} from '../../currencies.js';
import {formatDate} from '../../dateFormats.js';
import {
  addMoney,
  formatMoney,
  formatRupees,
  isPositive,
  isZero,
  maxMoney,
  negateMoney,
  subtractMoney,
  sumMoneyBy,
  toPaise,
  ZERO,
} from '../../money.js';

const COUNT_WORDS = {2: 'two', 3: 'three', 4: 'four', 5: 'five', 6: 'six'};
const CLUE_REASONS = {
  reportedReference: 'The client reported this reference on the payment link.',
  reportedAmount: 'The client reported this amount on the payment link.',
  invoiceNumber: 'The narration has the invoice number.',
  confirmedBefore: 'You have confirmed this payer for this client before.',
  sharedPayer: 'This payer has paid for more than one client.',
  samePayer: 'Another deposit from this payer points to this client.',
  sameWords:
    'You have confirmed a deposit with the same words for this client.',
  name: 'The statement names this client.',
  inexactName: 'The statement has a name like this client’s, but not the same.',
  similarName: 'The statement has only part of this client’s name.',
  amountOnly:
    'Only the amount matches. The statement does not name this client.',
};

const formatBriefly = amount => formatRupees(amount).replace(/\.00$/, '');

function describeInvoices(invoices) {
  if (invoices.length > 1) {
    return `these ${COUNT_WORDS[invoices.length] ?? invoices.length} invoices`;
  }
  const [{number, balance, total}] = invoices;
  return balance === total ? number : `the rest of ${number}`;
}

function explainFull({invoices, deduction}, {amount, tds}) {
  const opening = `${formatBriefly(amount)} is ${describeInvoices(invoices)}`;
  if (!isPositive(tds)) {
    return `${opening}, paid in full.`;
  }
  const balance = formatBriefly(addMoney(amount, tds));
  const basis = deduction.isOnTotal ? ', deducted on the GST too' : '';
  return `${opening}, ${balance}, less ${deduction.rate}% TDS of ${formatBriefly(tds)}${basis}.`;
}

function explainPart({invoices}, {amount, tds}) {
  const due = subtractMoney(
    sumMoneyBy(invoices, 'balance'),
    addMoney(amount, tds),
  );
  const subject =
    invoices.length > 1 ? describeInvoices(invoices) : invoices[0].number;
  const tdsClause = isPositive(tds)
    ? `, with TDS estimated at ${formatBriefly(tds)}`
    : '';
  return isPositive(due)
    ? `${formatBriefly(amount)} is part of ${subject}${tdsClause}, and leaves ${formatBriefly(due)} due.`
    : `${formatBriefly(amount)} settles ${subject}${tdsClause}.`;
}

function formatRecordedUse({allocations}) {
  if (allocations.length === 0) {
    return 'on account';
  }
  return allocations.length > 1
    ? `for ${describeInvoices(allocations)}`
    : `for ${allocations[0].invoiceNumber}`;
}

function formatDifference(difference) {
  if (isZero(difference)) {
    return 'It will be linked, not paid again.';
  }
  return isPositive(difference)
    ? `The bank shows ${formatBriefly(difference)} more.`
    : `The bank shows ${formatBriefly(negateMoney(difference))} less.`;
}

const explainRecorded = (match, {amount, difference}) =>
  `${formatBriefly(amount)} is already recorded ${formatRecordedUse(match)}, on ${formatDate(match.date)}. ${formatDifference(difference)}`;

const explainRepeated = ({date}, {amount}) =>
  `${formatBriefly(amount)} is already recorded from a deposit with this reference, on ${formatDate(date)}. If this is the same transfer, ignore it.`;

function explainRemittance({invoices}, {amount}) {
  const [{currency}] = invoices;
  const value = sumMoneyBy(invoices, 'balanceInr');
  const opening = `${formatBriefly(amount)} may be ${describeInvoices(invoices)}`;
  return isForeign({currency})
    ? `${opening}, ${formatMoney(sumMoneyBy(invoices, 'balance'), currency)}, worth ${formatBriefly(value)} when invoiced.`
    : `${opening}, less ${formatBriefly(subtractMoney(value, amount))} of bank charges.`;
}

const EXPLAINERS = {
  remittance: explainRemittance,
  full: explainFull,
  part: explainPart,
  recorded: explainRecorded,
  repeated: explainRepeated,
};

const listReasons = match =>
  _.compact([
    ...(match.hasReference
      ? ['The recorded payment has the same reference.']
      : match.payer.clueKinds.map(kind => CLUE_REASONS[kind])),
    match.isEarly && 'The money arrived before the invoice date.',
    match.claimPenalty < 0 && 'Another deposit fits this too.',
    _.some(match.invoices, 'isRemainder') &&
      'Another waiting deposit seems to pay the other part.',
  ]);

/** Returns the `{receiptId, amount}` that would make `receipts` add up to the deposit, or null. */
function planCorrection(receipts, difference) {
  const largest = _.maxBy(receipts, ({amount}) => toPaise(amount));
  const amount = addMoney(largest.amount, difference);
  return isPositive(amount) && !isZero(difference)
    ? {receiptId: largest.id, amount}
    : null;
}

/** Returns the suggestion that the API sends, and takes back to confirm. */
export function describeMatch(match, deposit, ledger) {
  const {receipts, allocations} = match;
  const isRemittance = match.kind === 'remittance';
  const matchedAmount = sumMoneyBy(receipts ?? allocations, 'amount');
  const amount = isRemittance ? deposit.amount : matchedAmount;
  const tds = sumMoneyBy(allocations, 'tds');
  const difference = subtractMoney(deposit.amount, amount);
  const remainder = maxMoney(difference, ZERO);
  const explanation = EXPLAINERS[match.kind](match, {amount, tds, difference});
  const describeAllocation = allocation => {
    const {number, date, balance} = ledger.invoicesById[allocation.invoiceId];
    return {
      ...allocation,
      invoiceNumber: number,
      invoiceDate: date,
      expectedBalance: balance,
    };
  };

  return {
    kind: match.kind,
    clientId: match.payer.client.id,
    clientName: match.payer.client.name,
    currency: match.payer.client.currency,
    chargesInr:
      isRemittance && !isForeign(match.payer.client)
        ? subtractMoney(matchedAmount, amount)
        : ZERO,
    isSameTransfer: Boolean(match.isSameTransfer),
    receiptIds: _.map(receipts, 'id'),
    allocations: receipts ? allocations : allocations.map(describeAllocation),
    difference,
    correction:
      match.kind === 'recorded' ? planCorrection(receipts, difference) : null,
    remainder,
    explanation:
      isPositive(remainder) && !receipts
        ? `${explanation} ${formatBriefly(remainder)} of the deposit is left over.`
        : explanation,
    reasons: listReasons(match),
  };
}
