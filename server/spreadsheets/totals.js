import {isGreater, subtractMoney, sumMoney} from '@kaambahi/domain/money';
import _ from 'lodash';

// A spreadsheet adds up formula results before they are rounded to paise.
const TOLERANCE = '1.00';

function isClose(left, right) {
  const difference = subtractMoney(left, right).replace('-', '');
  return isGreater(TOLERANCE, difference);
}

/** Several totals end in a grand total, or else are the totals of pages or of parties. */
function listFileTotals(totalRows) {
  const amounts = _.map(totalRows, 'amount');
  const readings = [_.last(amounts), sumMoney(amounts)];
  const endsInGrandTotal =
    amounts.length === 1 ||
    isClose(_.last(amounts), sumMoney(_.initial(amounts)));
  return endsInGrandTotal ? readings : readings.reverse();
}

/**
 * Compares a file's `totalRows`, each `{row, amount}`, with what was read. `readTotals` lists the
 * sums that such a total may stand for, likeliest first. Returns
 * `{row, fileTotal, readTotal, isMatch}`, or null if the file has no total.
 */
export function compareTotals(totalRows, readTotals) {
  if (totalRows.length === 0) {
    return null;
  }
  const comparisons = listFileTotals(totalRows).flatMap(fileTotal =>
    readTotals.map(readTotal => ({
      row: _.last(totalRows).row,
      fileTotal,
      readTotal,
      isMatch: isClose(fileTotal, readTotal),
    })),
  );
  return _.find(comparisons, 'isMatch') ?? comparisons[0];
}
