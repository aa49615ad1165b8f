import _ from 'lodash';
import {spreadAmount, TDS_TOLERANCE_PAISE} from '../../ledger/allocator.js';
import {isPositive, sumMoneyBy} from '../../money.js';
import {getNetPaise, listDeductions} from './deductions.js';
import {FIT_SCORES} from './scores.js';

const INSTALMENT_PERCENTAGES = [25, 30, 40, 50, 60, 70, 75];
const MAX_BANK_CHARGE_PAISE = 100_00;
const MAX_POOL_SIZE = 30;
const MAX_MATCH_COUNT = 3;

/** True for a usual instalment of `netPaise`, or for all of it less a bank charge. */
const isRecognisablePart = (paise, netPaise) =>
  netPaise - paise <= MAX_BANK_CHARGE_PAISE ||
  INSTALMENT_PERCENTAGES.some(
    percent =>
      Math.abs((netPaise * percent) / 100 - paise) <= TDS_TOLERANCE_PAISE,
  );

function scorePart(deposit, {clientId}, netPaise, pending) {
  if (pending.hasOtherInstalment(deposit, clientId, netPaise)) {
    return FIT_SCORES.pairedPart;
  }
  return isRecognisablePart(deposit.paise, netPaise)
    ? FIT_SCORES.recognisablePart
    : FIT_SCORES.part;
}

/** Returns `{invoice, deduction, score}` for each invoice that `deposit` could be part of, best first. */
function rankParts(deposit, {client}, invoices, pending) {
  const deductions = _.reject(listDeductions(client.tdsRate), 'isRare');
  const parts = invoices.slice(0, MAX_POOL_SIZE).flatMap(invoice =>
    deductions
      .filter(
        deduction =>
          getNetPaise(invoice, deduction) - deposit.paise > TDS_TOLERANCE_PAISE,
      )
      .map(deduction => ({
        invoice,
        deduction,
        score:
          deduction.score +
          scorePart(deposit, invoice, getNetPaise(invoice, deduction), pending),
      })),
  );
  return _.uniqBy(_.orderBy(parts, 'score', 'desc'), 'invoice');
}

function buildMatch(deposit, payer, pool, {deduction, score}) {
  const tdsRate = deduction?.rate ?? payer.client.tdsRate;
  const allocations = spreadAmount(deposit.amount, pool, tdsRate);
  const invoices = pool.slice(0, allocations.length);
  return {
    kind: 'part',
    payer,
    score,
    isGuess: true,
    invoices,
    deduction,
    allocations,
  };
}

/** Spreads `deposit` over the invoices that it names. TDS on a part is always an estimate. */
export function buildNamedPartMatch(deposit, payer, invoices, pending) {
  const [part = {}] = rankParts(deposit, payer, invoices, pending);
  const match = buildMatch(deposit, payer, invoices, part);
  if (sumMoneyBy(match.allocations, 'amount') !== deposit.amount) {
    return {...match, score: FIT_SCORES.part};
  }
  return {
    ...match,
    score: FIT_SCORES.partOfNamedInvoices,
    isGuess:
      invoices.length > 1 || isPositive(sumMoneyBy(match.allocations, 'tds')),
  };
}

function getMinimumScore({isIdentified, clueKinds}) {
  if (isIdentified) {
    return 0;
  }
  return clueKinds.includes('amountOnly')
    ? FIT_SCORES.recognisablePart
    : FIT_SCORES.part;
}

/** Guesses which invoice of `pool` a deposit is part of. The less sure the payer, the better the fit must be. */
export function findPartMatches(deposit, payer, pool, pending) {
  const matches = rankParts(deposit, payer, pool, pending)
    .filter(({score}) => score > getMinimumScore(payer))
    .slice(0, MAX_MATCH_COUNT)
    .map(part => buildMatch(deposit, payer, [part.invoice], part));
  return payer.isIdentified && pool.length > 0
    ? [
        ...matches,
        buildMatch(deposit, payer, pool, {score: FIT_SCORES.oldestFirst}),
      ]
    : matches;
}

/** Matches `deposit` to those of the `laterInvoices` of which it is a usual advance, such as half. */
export const findAdvanceMatches = (deposit, payer, laterInvoices, pending) =>
  rankParts(deposit, payer, laterInvoices, pending)
    .filter(({score}) => score > FIT_SCORES.part)
    .slice(0, MAX_MATCH_COUNT)
    .map(part => ({
      ...buildMatch(deposit, payer, [part.invoice], part),
      isEarly: true,
    }));
