import Big from 'big.js';
import {getStateTaxLabel} from '../../gst/states.js';
import {formatPercent} from '../formats.js';
import {layoutTable} from '../layout/table.js';
import {isTaxed} from '../titles.js';
import {createAmountColumn} from './amountColumn.js';

/** Lists the taxes that a document charges, as `{label, field}`. */
export const listTaxHeads = ({taxTreatment, placeOfSupply}) =>
  ({
    none: [],
    inter_state: [{label: 'IGST', field: 'igst'}],
    intra_state: [
      {label: 'CGST', field: 'cgst'},
      {label: getStateTaxLabel(placeOfSupply), field: 'sgst'},
    ],
  })[taxTreatment];

/** Lays out the rate and amount of each tax head, a row for each GST rate. */
export function layoutTaxSummary(pdf, document, width) {
  if (!isTaxed(document)) {
    return [];
  }
  const heads = listTaxHeads(document);
  const formatHeadRates = ({gstRate}) =>
    heads.map(() => formatPercent(Big(gstRate).div(heads.length))).join(' + ');

  const columns = [
    {
      title: heads.map(head => head.label).join(' + '),
      getCell: formatHeadRates,
    },
    ...[{label: 'Taxable', field: 'taxable'}, ...heads].map(({label, field}) =>
      createAmountColumn({
        label,
        currency: document.currency,
        getAmount: row => row[field],
      }),
    ),
  ];
  return layoutTable(pdf, {
    columns,
    records: document.taxSummary,
    width,
    variant: 'secondary',
  });
}
