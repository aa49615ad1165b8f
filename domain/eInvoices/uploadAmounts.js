// Amounts here are whole paise, because big.js takes several times as long over 1,000 documents.

import _ from 'lodash';
import {isForeign} from '../currencies.js';
import {allocateDiscount} from '../documents/discount.js';
import {calculateLineAmount} from '../documents/totals.js';
import {isExport, isReverseCharge, isTaxBorne} from '../gst/supply.js';
import {getUqc, SERVICE_UQC} from '../gst/uqc.js';
import {convertToRupees, subtractMoney, toPaise, ZERO} from '../money.js';
import {isLongEnough, sliceText, toPortalText} from './portalText.js';

const MAX_DESCRIPTION_LENGTH = 300;
const MAX_ROUND_OFF_PAISE = 9999;

const toRupees = paise => paise / 100;

// The portal lets a line's total leave out its tax only in these two cases.
const isTaxLeftOut = document =>
  isReverseCharge(document) || (isExport(document) && isTaxBorne(document));

const splitTax = (taxables, tax) =>
  taxables.length === 1 || tax === ZERO
    ? taxables.map(() => toPaise(tax))
    : allocateDiscount(taxables, tax).map(toPaise);

/** Shares out each rate's tax, so that the lines add up to the printed figures. Returns a Map by line. */
function allocateTax({reportedLines, taxSummaryInr}) {
  const entries = taxSummaryInr.flatMap(({gstRate, igst, cgst}) => {
    const lines = reportedLines.filter(line => line.gstRate === gstRate);
    const taxables = _.map(lines, 'taxable');
    const igstShares = splitTax(taxables, igst);
    const halves = splitTax(taxables, cgst);
    return lines.map((line, index) => [
      line,
      {igst: igstShares[index], cgst: halves[index], sgst: halves[index]},
    ]);
  });
  return new Map(entries);
}

function calculateDiscount(document, line) {
  if (document.discount === ZERO) {
    return 0;
  }
  const discount = subtractMoney(calculateLineAmount(line), line.taxable);
  return Math.max(toPaise(convertToRupees(discount, document)), 0);
}

function calculateItems(document) {
  const taxesByLine = allocateTax(document);
  return document.reportedLines.map((line, index) => {
    const printedLine = document.lines[index];
    const {qty, unitPrice} = printedLine;
    const {igst, cgst, sgst} = taxesByLine.get(line);
    const taxable = toPaise(line.taxable);
    return {
      line,
      qty,
      unitPrice: isForeign(document)
        ? convertToRupees(unitPrice, document)
        : unitPrice,
      discount: calculateDiscount(document, printedLine),
      taxable,
      igst,
      cgst,
      sgst,
      total: isTaxLeftOut(document) ? taxable : taxable + igst + cgst + sgst,
    };
  });
}

function formatItem(item, index) {
  const {line} = item;
  const description = sliceText(
    toPortalText(line.description),
    0,
    MAX_DESCRIPTION_LENGTH,
  );
  const uqc = getUqc(line);
  const isService = uqc === SERVICE_UQC;
  return {
    SlNo: String(index + 1),
    PrdDesc: isLongEnough(description) ? description : undefined,
    IsServc: isService ? 'Y' : 'N',
    HsnCd: line.hsnSac,
    Qty: Number(item.qty),
    Unit: isService ? undefined : uqc,
    UnitPrice: Number(item.unitPrice),
    TotAmt: toRupees(item.taxable + item.discount),
    Discount: toRupees(item.discount),
    AssAmt: toRupees(item.taxable),
    GstRt: Number(line.gstRate),
    IgstAmt: toRupees(item.igst),
    CgstAmt: toRupees(item.cgst),
    SgstAmt: toRupees(item.sgst),
    TotItemVal: toRupees(item.total),
  };
}

/** The total is always the document's. IGST that is borne for an SEZ comes off as a discount after tax. */
function formatTotals(document, items) {
  const igst = _.sumBy(items, 'igst');
  const borneTax = isTaxBorne(document) && !isTaxLeftOut(document) ? igst : 0;
  const difference = toPaise(document.totalInr) - _.sumBy(items, 'total');
  // Hundreds of lines that were rounded in another currency can pass the round-off's limit.
  const roundOff = _.clamp(
    difference + borneTax,
    -MAX_ROUND_OFF_PAISE,
    MAX_ROUND_OFF_PAISE,
  );
  return {
    AssVal: toRupees(_.sumBy(items, 'taxable')),
    IgstVal: toRupees(igst),
    CgstVal: toRupees(_.sumBy(items, 'cgst')),
    SgstVal: toRupees(_.sumBy(items, 'sgst')),
    Discount: toRupees(Math.max(roundOff - difference, 0)),
    OthChrg: toRupees(Math.max(difference - roundOff, 0)),
    RndOffAmt: toRupees(roundOff),
    TotInvVal: Number(document.totalInr),
    TotInvValFc: isForeign(document) ? Number(document.total) : undefined,
  };
}

/** Returns the portal's `{ItemList, ValDtls}`, in rupees. */
export function buildUploadAmounts(document) {
  const items = calculateItems(document);
  return {
    ItemList: items.map(formatItem),
    ValDtls: formatTotals(document, items),
  };
}
