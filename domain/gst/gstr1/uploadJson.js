import _ from 'lodash';
import {isExport} from '../supply.js';
import {groupRows} from './amounts.js';
import {
  DOCUMENT_NATURES,
  getExportType,
  getInvoiceTypeLabels,
  getNilLabels,
  getReverseChargeFlag,
  getUnregisteredType,
} from './labels.js';

// The offline tool writes these two literal values.
const TOOL_HEADER = {version: 'GST3.2.4', hash: 'hash'};

const formatPortalDate = date => date.split('-').reverse().join('-');

const toTaxAmounts = (row, taxTreatment) => ({
  rt: Number(row.gstRate),
  ...(taxTreatment === 'inter_state'
    ? {iamt: Number(row.igst)}
    : {camt: Number(row.cgst), samt: Number(row.sgst)}),
  csamt: 0,
});

const toRateAmounts = (row, taxTreatment) => ({
  txval: Number(row.taxable),
  ...toTaxAmounts(row, taxTreatment),
});

const getSupplyCode = ({taxTreatment}) =>
  taxTreatment === 'inter_state' ? 'INTER' : 'INTRA';

const toItems = ({rates, taxTreatment}) =>
  rates.map(row => ({
    num: Math.round(row.gstRate * 100) + 1,
    itm_det: toRateAmounts(row, taxTreatment),
  }));

const toInvoice = invoice => ({
  inum: invoice.number,
  idt: formatPortalDate(invoice.date),
  val: Number(invoice.total),
  itms: toItems(invoice),
});

const toNote = note => ({
  ntty: 'C',
  nt_num: note.number,
  nt_dt: formatPortalDate(note.date),
  val: Number(note.total),
  itms: toItems(note),
});

const toRegisteredSupply = document => ({
  pos: document.placeOfSupply,
  rchrg: getReverseChargeFlag(document),
  inv_typ: getInvoiceTypeLabels(document).code,
});

const toB2bGroup = (invoices, ctin) => ({
  ctin,
  inv: invoices.map(invoice => ({
    ...toInvoice(invoice),
    ...toRegisteredSupply(invoice),
  })),
});

const toB2clGroup = (invoices, pos) => ({pos, inv: invoices.map(toInvoice)});

const toCdnrGroup = (notes, ctin) => ({
  ctin,
  nt: notes.map(note => ({...toNote(note), ...toRegisteredSupply(note)})),
});

// Unlike those of any other section, an export's items are not wrapped in `itm_det`.
const toExportGroup = (invoices, exportType) => ({
  exp_typ: exportType,
  inv: invoices.map(invoice => ({
    ...toInvoice(invoice),
    itms: _.map(toItems(invoice), 'itm_det'),
  })),
});

const toCdnurNote = note => ({
  typ: getUnregisteredType(note),
  ...toNote(note),
  ...(!isExport(note) && {pos: note.placeOfSupply}),
});

const toB2csRow = row => ({
  sply_ty: getSupplyCode(row),
  typ: 'OE',
  pos: row.placeOfSupply,
  ...toRateAmounts(row, row.taxTreatment),
});

// `ad_amt` excludes tax.
const toAdvanceGroups = rows =>
  groupRows(rows, ['placeOfSupply', 'taxTreatment']).map(group => ({
    pos: group[0].placeOfSupply,
    sply_ty: getSupplyCode(group[0]),
    itms: group.map(row => ({
      ad_amt: Number(row.taxable),
      ...toTaxAmounts(row, row.taxTreatment),
    })),
  }));

const toNilRow = row => ({
  sply_ty: getNilLabels(row).code,
  nil_amt: Number(row.taxableByKind.nil),
  expt_amt: Number(row.taxableByKind.exempt),
  ngsup_amt: Number(row.taxableByKind.non_gst),
});

const toHsnRow = (row, index) => ({
  num: index + 1,
  hsn_sc: row.hsnSac,
  uqc: row.uqc,
  qty: Number(row.qty),
  rt: Number(row.gstRate),
  txval: Number(row.taxable),
  iamt: Number(row.igst),
  camt: Number(row.cgst),
  samt: Number(row.sgst),
  csamt: 0,
});

const toSeriesGroup = (series, type) => ({
  doc_num: DOCUMENT_NATURES[type].number,
  doc_typ: DOCUMENT_NATURES[type].name,
  docs: series.map(({from, to, count, cancelledCount}, index) => ({
    num: index + 1,
    from,
    to,
    totnum: count,
    cancel: cancelledCount,
    net_issue: count - cancelledCount,
  })),
});

// The portal's schema allows no empty list.
const omitEmpty = sections => _.omitBy(sections, _.isEmpty);

/** Converts the result of buildGstr1 into the portal's upload format. */
export function toUploadJson(gstr1) {
  const [year, month] = gstr1.period.to.split('-');
  return omitEmpty({
    gstin: gstr1.gstin,
    fp: `${month}${year}`,
    ...TOOL_HEADER,
    b2b: _.map(_.groupBy(gstr1.b2b, 'buyerGstin'), toB2bGroup),
    b2cl: _.map(_.groupBy(gstr1.b2cl, 'placeOfSupply'), toB2clGroup),
    b2cs: gstr1.b2cs.map(toB2csRow),
    cdnr: _.map(_.groupBy(gstr1.cdnr, 'buyerGstin'), toCdnrGroup),
    cdnur: gstr1.cdnur.map(toCdnurNote),
    exp: _.map(_.groupBy(gstr1.exp, getExportType), toExportGroup),
    nil: omitEmpty({inv: gstr1.nil.map(toNilRow)}),
    at: toAdvanceGroups(gstr1.at),
    txpd: toAdvanceGroups(gstr1.txpd),
    hsn: omitEmpty({
      hsn_b2b: gstr1.hsnB2b.map(toHsnRow),
      hsn_b2c: gstr1.hsnB2c.map(toHsnRow),
    }),
    doc_issue: omitEmpty({
      doc_det: _.map(_.groupBy(gstr1.series, 'type'), toSeriesGroup),
    }),
  });
}
