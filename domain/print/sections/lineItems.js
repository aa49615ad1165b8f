import _ from 'lodash';
import {calculateLineAmount} from '../../documents/totals.js';
import {formatAmount, isPositive, subtractMoney} from '../../money.js';
import {formatPercent, formatQuantity} from '../formats.js';
import {layoutTable} from '../layout/table.js';
import {isTaxed} from '../titles.js';

const DISCOUNT_COLUMN = {
  title: 'Discount (₹)',
  align: 'right',
  getCell: line =>
    formatAmount(subtractMoney(calculateLineAmount(line), line.taxable)),
};

export function layoutLineItems(pdf, document) {
  const columns = _.compact([
    {title: '#', getCell: (line, index) => String(index + 1)},
    {title: 'Description', minWidth: 130, getCell: line => line.description},
    document.lines.some(line => line.hsnSac) && {
      title: 'HSN/SAC',
      getCell: line => line.hsnSac,
    },
    {title: 'Qty', align: 'right', maxWidth: 85, getCell: formatQuantity},
    {
      title: 'Rate (₹)',
      align: 'right',
      getCell: line => formatAmount(line.unitPrice),
    },
    isPositive(document.discount) && DISCOUNT_COLUMN,
    isTaxed(document) && {
      title: 'GST',
      align: 'right',
      getCell: line => formatPercent(line.gstRate),
    },
    {
      title: isTaxed(document) ? 'Taxable (₹)' : 'Amount (₹)',
      align: 'right',
      getCell: line => formatAmount(line.taxable),
    },
  ]);
  return layoutTable(pdf, {columns, records: document.lines});
}
