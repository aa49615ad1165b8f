import dayjs from 'dayjs';
import _ from 'lodash';
import {sumMoney} from '../../money.js';
import {STATE_NAMES} from '../states.js';
import {isExport} from '../supply.js';
import {formatUqc} from '../uqc.js';
import {
  DOCUMENT_NATURES,
  getExportType,
  getInvoiceTypeLabels,
  getNilLabels,
  getReverseChargeFlag,
  getUnregisteredType,
} from './labels.js';

const MAX_RECEIVER_NAME_LENGTH = 99;

const getBlank = () => '';
const getNumber = row => row.number;
const getDate = row => dayjs(row.date).format('DD-MMM-YYYY');
const getTotal = row => row.total;
const getInvoiceType = row => getInvoiceTypeLabels(row).description;

// The offline tool rejects the whole row for a long name or an unusual character.
// Starting at a letter or digit also keeps a spreadsheet from evaluating it.
const getReceiverName = row =>
  _.deburr(row.buyerName)
    .replace(/[^\w&'./,()-]+/g, ' ')
    .replace(/^\W+/, '')
    .slice(0, MAX_RECEIVER_NAME_LENGTH)
    .trim();

const PLACE_COLUMN = {
  'Place Of Supply': ({supplyType, placeOfSupply}) =>
    isExport({supplyType})
      ? ''
      : `${placeOfSupply}-${STATE_NAMES[placeOfSupply].replace(/ and /g, ' & ')}`,
};
const RATE_COLUMN = {Rate: row => row.gstRate};
const TAXABLE_COLUMN = {'Taxable Value': row => row.taxable};
const CESS_COLUMN = {'Cess Amount': getBlank};
const DIFFERENTIAL_COLUMN = {'Applicable % of Tax Rate': getBlank};
const OPERATOR_COLUMN = {'E-Commerce GSTIN': getBlank};
const AMOUNT_COLUMNS = {...RATE_COLUMN, ...TAXABLE_COLUMN, ...CESS_COLUMN};

const RECIPIENT_COLUMNS = {
  'GSTIN/UIN of Recipient': row => row.buyerGstin,
  'Receiver Name': getReceiverName,
};

const INVOICE_COLUMNS = {
  'Invoice Number': getNumber,
  'Invoice date': getDate,
  'Invoice Value': getTotal,
};

const NOTE_COLUMNS = {
  'Note Number': getNumber,
  'Note Date': getDate,
  'Note Type': () => 'C',
  ...PLACE_COLUMN,
};

const COLUMNS = {
  b2b: {
    ...RECIPIENT_COLUMNS,
    ...INVOICE_COLUMNS,
    ...PLACE_COLUMN,
    'Reverse Charge': getReverseChargeFlag,
    ...DIFFERENTIAL_COLUMN,
    'Invoice Type': getInvoiceType,
    ...OPERATOR_COLUMN,
    ...AMOUNT_COLUMNS,
  },
  b2cl: {
    ...INVOICE_COLUMNS,
    ...PLACE_COLUMN,
    ...DIFFERENTIAL_COLUMN,
    ...AMOUNT_COLUMNS,
    ...OPERATOR_COLUMN,
  },
  b2cs: {
    Type: () => 'OE',
    ...PLACE_COLUMN,
    ...RATE_COLUMN,
    ...DIFFERENTIAL_COLUMN,
    ...TAXABLE_COLUMN,
    ...CESS_COLUMN,
    ...OPERATOR_COLUMN,
  },
  cdnr: {
    ...RECIPIENT_COLUMNS,
    ...NOTE_COLUMNS,
    'Reverse Charge': getReverseChargeFlag,
    'Note Supply Type': getInvoiceType,
    'Note Value': getTotal,
    ...DIFFERENTIAL_COLUMN,
    ...AMOUNT_COLUMNS,
  },
  cdnur: {
    'UR Type': getUnregisteredType,
    ...NOTE_COLUMNS,
    'Note Value': getTotal,
    ...DIFFERENTIAL_COLUMN,
    ...AMOUNT_COLUMNS,
  },
  exp: {
    'Export Type': getExportType,
    ...INVOICE_COLUMNS,
    'Port Code': getBlank,
    'Shipping Bill Number': getBlank,
    'Shipping Bill Date': getBlank,
    ...AMOUNT_COLUMNS,
  },
  nil: {
    Description: row => getNilLabels(row).description,
    'Nil Rated Supplies': row => row.taxableByKind.nil,
    'Exempted(other than nil rated/non GST supply)': row =>
      row.taxableByKind.exempt,
    'Non-GST Supplies': row => row.taxableByKind.non_gst,
  },
  // The tool multiplies the "gross" by the rate, so it excludes tax.
  at: {
    ...PLACE_COLUMN,
    ...DIFFERENTIAL_COLUMN,
    ...RATE_COLUMN,
    'Gross Advance Received': row => row.taxable,
    ...CESS_COLUMN,
  },
  txpd: {
    ...PLACE_COLUMN,
    ...RATE_COLUMN,
    ...DIFFERENTIAL_COLUMN,
    'Gross Advance Adjusted': row => row.taxable,
    ...CESS_COLUMN,
  },
  hsn: {
    HSN: row => row.hsnSac,
    Description: getBlank,
    UQC: row => formatUqc(row.uqc),
    'Total Quantity': row => row.qty,
    'Total Value': row => sumMoney([row.taxable, row.igst, row.cgst, row.sgst]),
    ...TAXABLE_COLUMN,
    'Integrated Tax Amount': row => row.igst,
    'Central Tax Amount': row => row.cgst,
    'State/UT Tax Amount': row => row.sgst,
    ...CESS_COLUMN,
    ...RATE_COLUMN,
  },
  series: {
    'Nature of Document': row => DOCUMENT_NATURES[row.type].name,
    'Sr. No. From': row => row.from,
    'Sr. No. To': row => row.to,
    'Total Number': row => row.count,
    Cancelled: row => row.cancelledCount,
  },
};

const listRateRows = documents =>
  documents.flatMap(document =>
    document.rates.map(rate => ({...document, ...rate})),
  );

/** Lists the `{name, columns, rows}` of each section that has rows, as the offline tool imports them. */
export const listCsvSheets = gstr1 =>
  [
    {name: 'b2b.csv', columns: COLUMNS.b2b, rows: listRateRows(gstr1.b2b)},
    {name: 'b2cl.csv', columns: COLUMNS.b2cl, rows: listRateRows(gstr1.b2cl)},
    {name: 'b2cs.csv', columns: COLUMNS.b2cs, rows: gstr1.b2cs},
    {name: 'cdnr.csv', columns: COLUMNS.cdnr, rows: listRateRows(gstr1.cdnr)},
    {
      name: 'cdnur.csv',
      columns: COLUMNS.cdnur,
      rows: listRateRows(gstr1.cdnur),
    },
    {name: 'exp.csv', columns: COLUMNS.exp, rows: listRateRows(gstr1.exp)},
    {name: 'at.csv', columns: COLUMNS.at, rows: gstr1.at},
    {name: 'atadj.csv', columns: COLUMNS.txpd, rows: gstr1.txpd},
    {name: 'exemp.csv', columns: COLUMNS.nil, rows: gstr1.nil},
    {name: 'hsn(b2b).csv', columns: COLUMNS.hsn, rows: gstr1.hsnB2b},
    {name: 'hsn(b2c).csv', columns: COLUMNS.hsn, rows: gstr1.hsnB2c},
    {name: 'docs.csv', columns: COLUMNS.series, rows: gstr1.series},
  ].filter(({rows}) => rows.length > 0);
