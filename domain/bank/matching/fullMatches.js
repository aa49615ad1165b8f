import _ from 'lodash';
import {settleInvoices, TDS_TOLERANCE_PAISE} from '../../ledger/allocator.js';
import {findCombinations} from './combinations.js';
import {getNetPaise, listDeductions} from './deductions.js';
import {FIT_SCORES, PENALTIES} from './scores.js';

const MAX_SCATTERED_COUNT = 5;
const MAX_SCATTERED_COUNT_AT_RARE_RATE = 2;
const MANY_INVOICES_COUNT = 12;

export const hasGoodFit = matches =>
  matches.some(({score}) => score > FIT_SCORES.pairedPart);

function scoreCombination(indexes, poolSize) {
  if (indexes.length === 1) {
    return FIT_SCORES.oneInvoice;
  }
  if (_.last(indexes) - indexes[0] === indexes.length - 1) {
    return FIT_SCORES.consecutiveInvoices;
  }
  return poolSize > MANY_INVOICES_COUNT
    ? FIT_SCORES.scatteredAmongMany
    : FIT_SCORES.scatteredInvoices;
}

/** Matches `deposit` to those of the payer's invoices in `pool` that it would settle in full. */
export function findFullMatches(
  deposit,
  payer,
  pool,
  maxSize = MAX_SCATTERED_COUNT,
) {
  const namedIds = _.map(payer.namedInvoices, 'id');

  function buildMatch(deduction, indexes) {
    const invoices = indexes.map(index => pool[index]);
    const ids = _.map(invoices, 'id');
    const isNamed = _.difference(ids, namedIds).length === 0;
    const omitsNamed = _.difference(namedIds, ids).length > 0;
    const isEarly = !isNamed && invoices.some(({date}) => date > deposit.date);
    const fitScore = isNamed
      ? FIT_SCORES.namedInvoices
      : scoreCombination(indexes, pool.length);
    const mayBeChance =
      pool.length > MANY_INVOICES_COUNT && indexes.length > 1 && indexes[0] > 0;
    return {
      kind: 'full',
      payer,
      score:
        fitScore +
        deduction.score +
        (isEarly ? PENALTIES.paidBeforeInvoice : 0) +
        (omitsNamed && !isNamed ? PENALTIES.omitsNamedInvoice : 0),
      isGuess: !isNamed && (isEarly || mayBeChance || omitsNamed),
      isEarly,
      invoices,
      deduction,
      allocations: settleInvoices(
        invoices,
        invoices.map(invoice => getNetPaise(invoice, deduction)),
        deposit.paise,
      ),
    };
  }

  const findMatches = deduction =>
    findCombinations(
      pool.map(invoice => getNetPaise(invoice, deduction)),
      {
        target: deposit.paise,
        tolerance: deduction.rate ? TDS_TOLERANCE_PAISE : 0,
        maxSize: deduction.isRare
          ? Math.min(maxSize, MAX_SCATTERED_COUNT_AT_RARE_RATE)
          : maxSize,
      },
    )
      .map(indexes => buildMatch(deduction, indexes))
      .filter(match => match.allocations);

  const [rare, likely] = _.partition(
    listDeductions(payer.client.tdsRate),
    'isRare',
  );
  const matches = likely.flatMap(findMatches);
  return hasGoodFit(matches)
    ? matches
    : [...matches, ...rare.flatMap(findMatches)];
}

/** As `findFullMatches`, but never combines invoices. */
export const findSingleMatches = (deposit, payer, pool) =>
  findFullMatches(deposit, payer, pool, 1).filter(
    match => match.invoices.length === 1,
  );
