import _ from 'lodash';
import {calculateLineAmount} from '../../documents/totals.js';
import {isUnderLut, isZeroRated} from '../../gst/supply.js';
import {isPositive, subtractMoney} from '../../money.js';
import {formatPercent} from '../formats.js';
import {layoutTable} from '../layout/table.js';
import {getTimeLayout} from '../timeLayout.js';
import {isTaxed} from '../titles.js';
import {createAmountColumn} from './amountColumn.js';

const ZERO_RATE_LABELS = {exempt: 'Exempt', non_gst: 'Non-GST'};

const getDiscount = line =>
  subtractMoney(calculateLineAmount(line), line.taxable);

function formatGstRate(line, document) {
  // The line keeps its rate for the return, but a client would read that as tax charged.
  if (isUnderLut(document)) {
    return 'Zero-rated';
  }
  return (
    (!isZeroRated(document) && ZERO_RATE_LABELS[line.zeroRateKind]) ||
    formatPercent(line.gstRate)
  );
}

export function layoutLineItems(pdf, document) {
  const {currency} = document;
  const {formatQuantity} = getTimeLayout(document);
  const columns = _.compact([
    {title: '#', getCell: (line, index) => String(index + 1)},
    {title: 'Description', minWidth: 130, getCell: line => line.description},
    document.lines.some(line => line.hsnSac) && {
      title: 'HSN/SAC',
      getCell: line => line.hsnSac,
    },
    {title: 'Qty', align: 'right', maxWidth: 85, getCell: formatQuantity},
    createAmountColumn({
      label: 'Rate',
      currency,
      getAmount: line => line.unitPrice,
    }),
    isPositive(document.discount) &&
      createAmountColumn({label: 'Discount', currency, getAmount: getDiscount}),
    isTaxed(document) && {
      title: 'GST',
      align: 'right',
      getCell: line => formatGstRate(line, document),
    },
    createAmountColumn({
      label: isTaxed(document) ? 'Taxable' : 'Amount',
      currency,
      getAmount: line => line.taxable,
    }),
  ]);
  return layoutTable(pdf, {columns, records: document.lines});
}
