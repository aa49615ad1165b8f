import {isStanding} from '@kaambahi/domain/ledger/allocations';
import {convertToRupees, formatMoney} from '@kaambahi/domain/money';
import _ from 'lodash';
import {assertRowDateOpen, planRow, skipRow} from './plan.js';
import {toNumberKey} from './values.js';

// Reports differ in whether they call the same amount an advance or a credit note.
const SAME_AMOUNT = ['clientId', 'importKey', 'originalAmount'];
const SAME_KIND = ['clientId', 'importKey', 'openingKind'];

const toOpeningMoney = (
  {client, kind, number, date, amount, currency, exchangeRate},
  today,
) => ({
  clientId: client.id,
  openingKind: kind,
  importKey: number ? toNumberKey(number) : (date ?? ''),
  reference: number,
  date: date ?? today,
  amount,
  originalAmount: amount,
  currency,
  receivedInr: convertToRupees(amount, {exchangeRate}),
});

/** Sets `stored` on each of `rows` that lacks it, to a receipt that no other row has, with equal `fields`. */
function pairWithStored(rows, receipts, fields) {
  const getKey = record => JSON.stringify(_.at(record, fields));
  const unpairedByKey = _.groupBy(
    _.difference(receipts, _.map(rows, 'stored')),
    getKey,
  );
  for (const row of rows) {
    row.stored ??= unpairedByKey[getKey(row.openingMoney)]?.pop();
  }
}

function decideOutcome({credit, openingMoney, stored}, organisation) {
  const {client, number, amount, currency} = credit;
  const summary = {
    credit,
    number,
    name: client.name,
    creditAmount: amount,
    currency,
  };
  if (!stored) {
    assertRowDateOpen(organisation, openingMoney.date);
    return {action: 'created', ...summary, openingMoney};
  }
  if (!isStanding(stored)) {
    return skipRow(
      `This credit of ${formatMoney(amount, currency)} was imported and then voided. Correct the row to import it again.`,
    );
  }
  if ([stored.originalAmount, stored.unapplied].includes(amount)) {
    return {action: 'unchanged', ...summary};
  }
  return {
    action: 'refused',
    message: `This credit was already imported as ${formatMoney(stored.originalAmount, currency)}. To change it, void it in Receipts and import it again.`,
  };
}

/**
 * Decides each of `outcomes` that has a `credit`, against the stored `openingMoney`. A stored receipt
 * accounts for one row, so equal advances keep their count. Only an accepted row keeps its `credit`.
 */
export function planCredits(outcomes, {openingMoney, organisation, today}) {
  const rows = _.filter(outcomes, 'credit').map(({row, credit}) => ({
    row,
    credit,
    openingMoney: toOpeningMoney(credit, today),
  }));
  const [standing, voided] = _.partition(openingMoney, isStanding);
  pairWithStored(rows, standing, SAME_AMOUNT);
  pairWithStored(rows, _.reject(voided, 'isImportUndone'), SAME_AMOUNT);
  pairWithStored(rows, standing, SAME_KIND);

  const rowsByNumber = _.keyBy(rows, 'row');
  return outcomes.map(({credit, ...outcome}) =>
    credit
      ? {
          ...outcome,
          ...planRow(rowsByNumber[outcome.row], row =>
            decideOutcome(row, organisation),
          ),
        }
      : outcome,
  );
}
