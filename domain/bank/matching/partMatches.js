import _ from 'lodash';
import {isPositive, sumMoneyBy} from '../../money.js';
import {spreadAmount} from '../../payments/allocations.js';
import {
  getNetPaise,
  listDeductions,
  TDS_TOLERANCE_PAISE,
} from './deductions.js';
import {FIT_SCORES} from './scores.js';

const INSTALMENT_PERCENTAGES = [25, 30, 40, 50, 60, 70, 75];
const MAX_BANK_CHARGE_PAISE = 100_00;
const MAX_POOL_SIZE = 30;
const MAX_MATCH_COUNT = 3;

/** True for a usual instalment of `netPaise`, or for all of it less a bank charge. */
const isRecognisablePart = (paise, netPaise) =>
  _.inRange(netPaise - paise, 1, MAX_BANK_CHARGE_PAISE) ||
  INSTALMENT_PERCENTAGES.some(
    percent =>
      Math.abs((netPaise * percent) / 100 - paise) <= TDS_TOLERANCE_PAISE,
  );

const findPartDeduction = ({paise}, {client}, invoice) =>
  listDeductions(client.tdsRate).find(
    deduction =>
      !deduction.isRare &&
      isRecognisablePart(paise, getNetPaise(invoice, deduction)),
  );

function buildMatch(deposit, payer, pool, score) {
  const deduction =
    findPartDeduction(deposit, payer, pool[0]) ??
    listDeductions(payer.client.tdsRate)[0];
  const allocations = spreadAmount(deposit.amount, pool, deduction.rate);
  const invoices = pool.slice(0, allocations.length);
  return {kind: 'part', payer, score, isGuess: true, invoices, allocations};
}

/** Spreads `deposit` over the invoices that it names. TDS on a part is always an estimate. */
export function buildNamedPartMatch(deposit, payer, invoices) {
  const match = buildMatch(
    deposit,
    payer,
    invoices,
    FIT_SCORES.partOfNamedInvoices,
  );
  const isGuess =
    invoices.length > 1 ||
    isPositive(sumMoneyBy(match.allocations, 'tds')) ||
    sumMoneyBy(match.allocations, 'amount') !== deposit.amount;
  return {...match, isGuess};
}

/** Guesses which of the invoices in `pool` a deposit that settles none of them is for. */
export function findPartMatches(deposit, payer, pool) {
  if (pool.length === 0) {
    return [];
  }
  const [usualDeduction] = listDeductions(payer.client.tdsRate);
  const [recognised, others] = _.partition(
    pool.slice(0, MAX_POOL_SIZE),
    invoice => findPartDeduction(deposit, payer, invoice),
  );
  const larger = others.filter(
    invoice => getNetPaise(invoice, usualDeduction) > deposit.paise,
  );
  const buildMatches = (invoices, score) =>
    invoices
      .slice(0, MAX_MATCH_COUNT)
      .map(invoice => buildMatch(deposit, payer, [invoice], score));
  return [
    ...buildMatches(recognised, FIT_SCORES.recognisablePart),
    ...buildMatches(larger, FIT_SCORES.part),
    buildMatch(deposit, payer, pool, FIT_SCORES.oldestFirst),
  ];
}
