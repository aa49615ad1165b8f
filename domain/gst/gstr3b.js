import _ from 'lodash';
import {sumMoney} from '../money.js';
import {
  calculateTotals,
  negateAmounts,
  omitClientTax,
  sumNetRows,
} from './gstr1/amounts.js';
import {formatState} from './states.js';
import {isZeroRated} from './supply.js';

const SUPPLY_FIELDS = [
  'supplyType',
  'taxOption',
  'taxTreatment',
  'placeOfSupply',
  'buyerGstin',
];

const listRates = documents =>
  documents.flatMap(document =>
    document.rates.map(rate => ({..._.pick(document, SUPPLY_FIELDS), ...rate})),
  );

const listSignedRows = ({b2b, b2cl, b2cs, exp, cdnr, cdnur, advanceEvents}) =>
  [
    ...listRates([...b2b, ...b2cl, ...exp]),
    ...listRates([...cdnr, ...cdnur]).map(negateAmounts),
    ...b2cs,
    ...advanceEvents,
  ].map(omitClientTax);

const sumZeroRateKinds = (nilRows, kinds) => ({
  ...calculateTotals([]),
  taxable: sumMoney(nilRows.flatMap(row => _.at(row.taxableByKind, kinds))),
});

/**
 * Derives the outward supplies of GSTR-3B from the result of buildGstr1: the `rows` of table 3.1,
 * their `totals`, and table 3.2's `interState` sums for unregistered clients.
 */
export function buildGstr3b(gstr1) {
  const [zeroRated, domestic] = _.partition(listSignedRows(gstr1), isZeroRated);
  const rows = {
    domestic: calculateTotals(domestic),
    zeroRated: calculateTotals(zeroRated),
    nilExempt: sumZeroRateKinds(gstr1.nil, ['nil', 'exempt']),
    nonGst: sumZeroRateKinds(gstr1.nil, ['non_gst']),
  };
  return {
    rows,
    totals: calculateTotals(Object.values(rows)),
    interState: sumNetRows(
      _.filter(_.reject(domestic, 'buyerGstin'), {taxTreatment: 'inter_state'}),
      ['placeOfSupply'],
    ),
  };
}

const toInterStateAmounts = ({taxable, igst}) => ({
  txval: Number(taxable),
  iamt: Number(igst),
});

/** Converts the result of buildGstr3b into the portal's format. */
export const toGstr3bJson = ({rows, interState}) => ({
  sup_details: {
    osup_det: {
      ...toInterStateAmounts(rows.domestic),
      camt: Number(rows.domestic.cgst),
      samt: Number(rows.domestic.sgst),
      csamt: 0,
    },
    osup_zero: {...toInterStateAmounts(rows.zeroRated), csamt: 0},
    osup_nil_exmp: {txval: Number(rows.nilExempt.taxable)},
    osup_nongst: {txval: Number(rows.nonGst.taxable)},
  },
  inter_sup: {
    unreg_details: interState.map(row => ({
      pos: row.placeOfSupply,
      ...toInterStateAmounts(row),
    })),
    comp_details: [],
    uin_details: [],
  },
});

const ROW_LABELS = {
  domestic: '3.1(a) Taxable supplies',
  zeroRated: '3.1(b) Zero-rated supplies',
  nilExempt: '3.1(c) Nil-rated and exempt supplies',
  nonGst: '3.1(e) Non-GST supplies',
  totals: '3.1 Total, before input credit',
};

/** Converts the result of buildGstr3b into the `{columns, rows}` of a CSV file. */
export const toGstr3bSheet = ({rows, totals, interState}) => ({
  columns: {
    Table: row => row.label,
    'Taxable value (INR)': row => row.taxable,
    'IGST (INR)': row => row.igst,
    'CGST (INR)': row => row.cgst,
    'SGST/UTGST (INR)': row => row.sgst,
  },
  rows: [
    ..._.map({...rows, totals}, (row, name) => ({
      ...row,
      label: ROW_LABELS[name],
    })),
    ...interState.map(row => ({
      ...row,
      label: `3.2 Unregistered persons, ${formatState(row.placeOfSupply)}`,
    })),
  ],
});
