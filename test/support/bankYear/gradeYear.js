import {explainDeposits} from '@kaambahi/domain/bank/matching/index';
import {getPayerKey} from '@kaambahi/domain/bank/payerKeys';
import _ from 'lodash';
import {toMoney} from './company.js';
import {generateYear} from './generateYear.js';

const SECOND_HALF_START = '2026-10-01';

const isWithinRupee = (left, right) => Math.abs(left - right) <= 1;

/** Right means the same invoices, each with its amount and TDS, and linked only if recorded. */
const isRight = (deposit, {kind, allocations}) =>
  (kind === 'recorded') === (deposit.kind === 'recorded') &&
  allocations.length === deposit.allocations.length &&
  deposit.allocations.every(expected =>
    allocations.some(
      ({invoiceId, amount, tds}) =>
        invoiceId === expected.invoice.id &&
        isWithinRupee(amount, expected.amount) &&
        isWithinRupee(tds, expected.tds),
    ),
  );

function gradeDeposits({deposits, records}) {
  const suggestionsById = explainDeposits(
    deposits.map(deposit =>
      _.pick(deposit, ['id', 'date', 'amount', 'narration', 'reference']),
    ),
    records,
  );
  const grades = deposits.map(deposit => {
    const suggestions = suggestionsById.get(deposit.id);
    const rank = suggestions.findIndex(suggestion =>
      isRight(deposit, suggestion),
    );
    return {
      kind: deposit.kind,
      hasSuggestion: suggestions.length > 0,
      isFirstRight: rank === 0,
      isAnyRight: rank >= 0,
      isCertain: _.some(suggestions, 'isCertain'),
    };
  });
  const [unrelated, payments] = _.partition(grades, {kind: 'unrelated'});
  return {payments, unrelated};
}

/** Returns `records` as they stand after each of `deposits` was confirmed correctly. */
function confirmDeposits(records, deposits) {
  const allocationsByInvoice = _.groupBy(
    _.flatMap(deposits, 'allocations'),
    'invoice.id',
  );
  const invoices = records.invoices.map(invoice => {
    const allocations = allocationsByInvoice[invoice.id];
    const tds = _.sumBy(allocations, 'tds');
    const balance = invoice.balance - _.sumBy(allocations, 'amount') - tds;
    return {...invoice, balance: toMoney(balance), amountTds: toMoney(tds)};
  });
  const payers = _.reject(deposits, {kind: 'unrelated'}).map(deposit => ({
    payerKey: getPayerKey(deposit),
    clientId: deposit.allocations[0].invoice.clientId,
  }));
  return {
    ...records,
    invoices: invoices.filter(({balance}) => balance > 0),
    receipts: _.difference(records.receipts, _.map(deposits, 'receipt')),
    reports: _.difference(records.reports, _.map(deposits, 'report')),
    payers: _.uniqWith(_.filter(payers, 'payerKey'), _.isEqual),
  };
}

/** Explains a whole year at once, with nothing confirmed, and grades each deposit's suggestions. */
export const gradeYear = seed => gradeDeposits(generateYear(seed));

/** Grades a year's second half after its first was confirmed, so with payers remembered. */
export function gradeSecondHalf(seed) {
  const {deposits, records} = generateYear(seed);
  const [firstHalf, secondHalf] = _.partition(
    deposits,
    ({date}) => date < SECOND_HALF_START,
  );
  return gradeDeposits({
    deposits: secondHalf,
    records: confirmDeposits(records, firstHalf),
  });
}
