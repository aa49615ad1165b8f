import _ from 'lodash';
import {sumTax} from '../../documents/breakdown.js';
import {sumAmounts} from '../../gst/gstr1/amounts.js';
import {formatState} from '../../gst/states.js';
import {isReverseCharge} from '../../gst/supply.js';
import {ZERO} from '../../money.js';
import {negateLine, SALES_ACCOUNTS, sumCredits, sumDebits} from '../lines.js';

const SUPPLY_LABELS = {domestic: 'Domestic', export: 'Export', sez: 'SEZ'};
const TAX_OPTION_LABELS = {
  lut: 'under LUT',
  igst_billed: 'IGST billed',
  igst_borne: 'IGST borne',
  reverse_charge: 'reverse charge',
};

const TEXT_COLUMNS = {
  Date: row => row.date,
  Number: row => row.number,
  Client: row => row.buyerName,
  GSTIN: row => row.buyerGstin,
  'Place of supply': row => formatState(row.placeOfSupply),
  Supply: row =>
    _.compact([
      SUPPLY_LABELS[row.supplyType],
      TAX_OPTION_LABELS[row.taxOption],
    ]).join(', '),
  Currency: row => row.currency,
  'Total in currency': row => row.currencyTotal,
  'Exchange rate': row => row.exchangeRate,
};

const AMOUNT_COLUMNS = {
  'Taxable value (INR)': row =>
    sumCredits(row, ...Object.values(SALES_ACCOUNTS)),
  'IGST (INR)': row => sumCredits(row, 'igst'),
  'CGST (INR)': row => sumCredits(row, 'cgst'),
  'SGST/UTGST (INR)': row => sumCredits(row, 'sgst'),
  'IGST borne, not billed (INR)': row => sumDebits(row, 'refundableGst'),
  'Round-off (INR)': row => sumCredits(row, 'roundOff'),
  'Total (INR)': row => row.totalInr,
  'Tax under reverse charge (INR)': row =>
    isReverseCharge(row) ? sumTax(sumAmounts(row.taxSummaryInr)) : ZERO,
};

export const listSalesRegisters = ({vouchers}) => [
  {
    name: 'Sales',
    textColumns: TEXT_COLUMNS,
    amountColumns: AMOUNT_COLUMNS,
    rows: _.filter(vouchers, {kind: 'invoice'}).map(({document, lines}) => ({
      ...document,
      lines,
    })),
  },
  {
    name: 'Credit notes',
    textColumns: {...TEXT_COLUMNS, Invoice: row => row.invoiceNumber},
    amountColumns: AMOUNT_COLUMNS,
    rows: _.filter(vouchers, {kind: 'credit_note'}).map(
      ({document, lines}) => ({...document, lines: lines.map(negateLine)}),
    ),
  },
];
