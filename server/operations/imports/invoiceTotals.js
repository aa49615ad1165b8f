import {addMoney, subtractMoney, sumMoney, ZERO} from '@kaambahi/domain/money';
import _ from 'lodash';
import {findSignedAmount} from '../../spreadsheets/cells.js';
import {compareTotals} from '../../spreadsheets/totals.js';

function getCategory({kind, status}) {
  if (kind === 'other' || status === 'draft' || status === 'void') {
    return 'excluded';
  }
  return kind === 'sale' ? 'sales' : 'credits';
}

function listTotalRows(groups, field) {
  const totalRows = _.filter(groups, 'isTotal').map(({row, cells}) => ({
    row,
    amount: findSignedAmount(cells[field], 'credit'),
  }));
  return _.filter(totalRows, 'amount');
}

/**
 * Compares the file's total of balances, or else of totals, with the rows that were not refused.
 * Reports differ in whether their total subtracts credits and includes void or other vouchers.
 */
export function checkFileTotal(groups, outcomes) {
  const field =
    listTotalRows(groups, 'balance').length > 0 ? 'balance' : 'total';
  const acceptedRows = groups.flatMap((group, index) => {
    const {action, cells = group.cells} = outcomes[index];
    return group.kind && action !== 'refused'
      ? [{category: getCategory(group), text: cells[field]}]
      : [];
  });
  const [sales, credits, excluded] = ['sales', 'credits', 'excluded'].map(
    category =>
      sumMoney(
        _.filter(acceptedRows, {category}).map(({text}) =>
          (findSignedAmount(text, 'credit') ?? ZERO).replace('-', ''),
        ),
      ),
  );
  const readTotals = [sales, addMoney(sales, excluded)].flatMap(sum => [
    subtractMoney(sum, credits),
    addMoney(sum, credits),
    sum,
  ]);
  const comparison = compareTotals(listTotalRows(groups, field), readTotals);
  return comparison && {...comparison, field};
}
