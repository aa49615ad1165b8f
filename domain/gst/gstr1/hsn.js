import Big from 'big.js';
import _ from 'lodash';
import {allocateDiscount} from '../../documents/discount.js';
import {isZero, sumMoneyBy} from '../../money.js';
import {getUqc, SERVICE_UQC} from '../uqc.js';
import {groupRows, hasAmounts, negateAmounts, sumAmounts} from './amounts.js';
import {isCreditNote} from './sections.js';

const ROW_KEY_FIELDS = ['hsnSac', 'gstRate', 'uqc'];

const sumQuantities = rows =>
  rows.reduce((sum, {qty}) => sum.plus(qty), Big(0));

function toHsnLine(line) {
  const uqc = getUqc(line);
  return {
    hsnSac: line.hsnSac ?? '',
    uqc,
    qty: uqc === SERVICE_UQC ? 0 : line.qty,
    taxable: line.taxable,
  };
}

// Tax is split as a discount is. Most rates have one row, which needs no division.
const allocateTax = (taxables, tax) =>
  taxables.length === 1 ? [tax] : allocateDiscount(taxables, tax);

/** Shares out the tax printed for one rate. Halving each line's tax instead would drift by paise. */
function splitRate({gstRate, igst, cgst}, lines) {
  const rateLines = lines.filter(line => line.gstRate === gstRate);
  const groups = groupRows(rateLines.map(toHsnLine), ['hsnSac', 'uqc']);
  const taxables = groups.map(group => sumMoneyBy(group, 'taxable'));
  const igstShares = allocateTax(taxables, igst);
  const cgstShares = allocateTax(taxables, cgst);
  return groups.map((group, index) => ({
    hsnSac: group[0].hsnSac,
    uqc: group[0].uqc,
    gstRate,
    qty: sumQuantities(group),
    taxable: taxables[index],
    igst: igstShares[index],
    cgst: cgstShares[index],
    sgst: cgstShares[index],
  }));
}

function listSignedRows(document) {
  const rows = document.taxSummary.flatMap(rate =>
    splitRate(rate, document.lines),
  );
  return isCreditNote(document)
    ? rows.map(row => ({...negateAmounts(row), qty: row.qty.neg()}))
    : rows;
}

/** Sums the lines of uncancelled documents by code, rate and unit, net of credit notes. */
export function buildHsnRows(documents) {
  const rows = groupRows(documents.flatMap(listSignedRows), ROW_KEY_FIELDS)
    .map(group => ({
      ..._.pick(group[0], ROW_KEY_FIELDS),
      ...sumAmounts(group),
      // Lines take three decimals, but the portal takes two.
      qty: sumQuantities(group).round(2).toFixed(),
    }))
    .filter(row => hasAmounts(row) || !isZero(row.qty));
  return _.sortBy(rows, ROW_KEY_FIELDS);
}
