import _ from 'lodash';
import {formatDate} from '../../dateFormats.js';
import {
  addMoney,
  formatRupees,
  isPositive,
  subtractMoney,
  sumMoneyBy,
} from '../../money.js';

const COUNT_WORDS = {2: 'two', 3: 'three', 4: 'four', 5: 'five', 6: 'six'};
const CLUE_REASONS = {
  reportedReference: 'The client reported this reference on the payment link.',
  reportedAmount: 'The client reported this amount on the payment link.',
  invoiceNumber: 'The narration has the invoice number.',
  confirmedBefore: 'You have confirmed this payer for this client before.',
  sharedPayer: 'This payer has paid for more than one client.',
  samePayer: 'Another deposit from this payer names an invoice of this client.',
  name: 'The narration names this client.',
  similarName: 'The narration has only part of this client’s name.',
  amountOnly:
    'Only the amount matches. The narration does not name this client.',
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

function explainRecorded({allocations, date}, {amount}) {
  const subject =
    allocations.length > 1
      ? describeInvoices(allocations)
      : allocations[0].invoiceNumber;
  return `${formatBriefly(amount)} is already recorded for ${subject}, on ${formatDate(date)}. It will be linked, not paid again.`;
}

const EXPLAINERS = {
  full: explainFull,
  part: explainPart,
  recorded: explainRecorded,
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

/** Returns the suggestion that the API sends, and takes back to confirm. */
export function describeMatch(match, deposit, ledger) {
  const amount = sumMoneyBy(match.allocations, 'amount');
  const tds = sumMoneyBy(match.allocations, 'tds');
  const remainder = subtractMoney(deposit.amount, amount);
  const explanation = EXPLAINERS[match.kind](match, {amount, tds});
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
    allocations:
      match.kind === 'recorded'
        ? match.allocations
        : match.allocations.map(describeAllocation),
    remainder,
    explanation: isPositive(remainder)
      ? `${explanation} ${formatBriefly(remainder)} of the deposit is left over.`
      : explanation,
    reasons: listReasons(match),
  };
}
