import {formatAmount} from '../../money.js';
import {formatAmountLabel} from '../formats.js';

/** Returns a table column of `getAmount(record)`, with `total` at its foot if there is one. */
export const createAmountColumn = ({label, currency, getAmount, total}) => ({
  title: formatAmountLabel(label, currency),
  align: 'right',
  getCell: record => formatAmount(getAmount(record), currency),
  total: total && formatAmount(total, currency),
});
