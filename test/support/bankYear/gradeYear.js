import {explainDeposits} from '@kaambahi/domain/bank/matching/index';
import _ from 'lodash';
import {generateYear} from './generateYear.js';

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

/** Explains a whole year at once, with nothing confirmed, and grades each deposit's suggestions. */
export async function gradeYear(seed) {
  const {deposits, records} = generateYear(seed);
  const suggestionsById = await explainDeposits(
    deposits.map(deposit =>
      _.pick(deposit, ['id', 'date', 'amount', 'narration']),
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
