import _ from 'lodash';
import {MAX_ALLOCATION_COUNT} from '../../schemas/receipts.js';
import {findFullMatches, findSingleMatches} from './fullMatches.js';
import {toRupees} from './ledger.js';
import {buildNamedPartMatch, findPartMatches} from './partMatches.js';
import {buildPayer} from './payers.js';
import {FIT_SCORES} from './scores.js';

const MAX_EQUAL_INVOICE_COUNT = 200;
const MAX_AMOUNT_ONLY_COUNT = 4;

function findNamedMatches(deposit, payer, claims) {
  const invoices = payer.namedInvoices.map(
    invoice => claims.getRemainder(invoice) ?? invoice,
  );
  if (invoices.length === 0) {
    return [];
  }
  const matches = findFullMatches(deposit, payer, invoices);
  return matches.length > 0
    ? matches
    : [buildNamedPartMatch(deposit, payer, invoices)];
}

function findPayerMatches(deposit, payer, {ledger, claims}) {
  const invoices = _.take(
    ledger.invoicesByClient[payer.client.id],
    MAX_ALLOCATION_COUNT,
  );
  const isIssued = invoice => invoice.date <= deposit.date;
  const unclaimed = _.compact(invoices.map(claims.getRemainder));
  const pool = unclaimed.filter(isIssued);
  // Newest first, because a recent guess is the likeliest to have taken this deposit's invoice.
  const claimed = invoices.filter(claims.isClaimed).filter(isIssued).reverse();

  const matches = [
    ...findNamedMatches(deposit, payer, claims),
    ...findFullMatches(deposit, payer, pool),
  ];
  const hasGoodFit = matches.some(
    ({score}) => score > FIT_SCORES.recordedWeeksApart,
  );
  if (payer.isIdentified && !hasGoodFit) {
    matches.push(...findPartMatches(deposit, payer, pool));
  }
  if (payer.isIdentified && pool.length === 0) {
    matches.push(...findFullMatches(deposit, payer, unclaimed));
  }
  return [...matches, ...findSingleMatches(deposit, payer, claimed)];
}

/** With no payer to go by, only a whole invoice of the same amount is plausible. */
function findAmountOnlyMatches(deposit, {ledger, claims}) {
  const rupees = toRupees(deposit.paise);
  const entries = [rupees, rupees - 1, rupees + 1].flatMap(key =>
    _.take(ledger.getInvoicesByNetRupees()[key], MAX_EQUAL_INVOICE_COUNT),
  );
  return _.uniq(_.map(entries, 'invoice'))
    .filter(
      invoice => invoice.date <= deposit.date && !claims.isClaimed(invoice),
    )
    .slice(0, MAX_AMOUNT_ONLY_COUNT)
    .flatMap(invoice => {
      const payer = buildPayer(ledger.clientsById[invoice.clientId], [
        'amountOnly',
      ]);
      return findSingleMatches(deposit, payer, [invoice]);
    });
}

/** Matches `deposit` to unpaid invoices. `search` is `{ledger, claims}`. */
export function findInvoiceMatches(deposit, search) {
  const matches = deposit.payers.flatMap(payer =>
    findPayerMatches(deposit, payer, search),
  );
  if (!_.some(deposit.payers, 'isIdentified')) {
    matches.push(...findAmountOnlyMatches(deposit, search));
  }
  return matches.map(match => ({
    ...match,
    claimPenalty: search.claims.getPenalty(match.invoices),
  }));
}
