import _ from 'lodash';
import {isForeign} from '../currencies.js';
import {allocateDiscount} from '../documents/discount.js';
import {calculateLineAmount} from '../documents/totals.js';
import {isExport, isReverseCharge, isTaxBorne} from '../gst/supply.js';
import {getUqc, SERVICE_UQC} from '../gst/uqc.js';
import {
  addMoney,
  convertToRupees,
  maxMoney,
  minMoney,
  negateMoney,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {isLongEnough, sliceText, toPortalText} from './portalText.js';

const MAX_DESCRIPTION_LENGTH = 300;
const MAX_ROUND_OFF = '99.99';

// The portal lets a line's total leave out its tax only in these two cases.
const isTaxLeftOut = document =>
  isReverseCharge(document) || (isExport(document) && isTaxBorne(document));

/** Shares out each rate's tax, so that the lines add up to the printed figures. Returns a Map by line. */
function allocateTax({reportedLines, taxSummaryInr}) {
  const entries = taxSummaryInr.flatMap(({gstRate, igst, cgst}) => {
    const lines = _.filter(reportedLines, {gstRate});
    const taxables = _.map(lines, 'taxable');
    const igstShares = allocateDiscount(taxables, igst);
    const halves = allocateDiscount(taxables, cgst);
    return lines.map((line, index) => [
      line,
      {igst: igstShares[index], cgst: halves[index], sgst: halves[index]},
    ]);
  });
  return new Map(entries);
}

function calculateItems(document) {
  const taxesByLine = allocateTax(document);
  return _.zipWith(document.lines, document.reportedLines, (printed, line) => {
    const taxes = taxesByLine.get(line);
    const discount = subtractMoney(
      calculateLineAmount(printed),
      printed.taxable,
    );
    return {
      ...line,
      ...taxes,
      qty: printed.qty,
      unitPrice: convertToRupees(printed.unitPrice, document),
      discount: convertToRupees(maxMoney(discount, ZERO), document),
      total: isTaxLeftOut(document)
        ? line.taxable
        : sumMoney([line.taxable, ...Object.values(taxes)]),
    };
  });
}

function formatItem(item, index) {
  const description = sliceText(
    toPortalText(item.description),
    0,
    MAX_DESCRIPTION_LENGTH,
  );
  const uqc = getUqc(item);
  const isService = uqc === SERVICE_UQC;
  return {
    SlNo: String(index + 1),
    ...(isLongEnough(description) && {PrdDesc: description}),
    IsServc: isService ? 'Y' : 'N',
    HsnCd: item.hsnSac,
    Qty: Number(item.qty),
    ...(!isService && {Unit: uqc}),
    UnitPrice: Number(item.unitPrice),
    TotAmt: Number(addMoney(item.taxable, item.discount)),
    Discount: Number(item.discount),
    AssAmt: Number(item.taxable),
    GstRt: Number(item.gstRate),
    IgstAmt: Number(item.igst),
    CgstAmt: Number(item.cgst),
    SgstAmt: Number(item.sgst),
    TotItemVal: Number(item.total),
  };
}

/** The total is always the document's. IGST that is borne for an SEZ comes off as a discount after tax. */
function formatTotals(document, items) {
  const igst = sumMoneyBy(items, 'igst');
  const borneTax =
    isTaxBorne(document) && !isTaxLeftOut(document) ? igst : ZERO;
  const difference = subtractMoney(
    document.totalInr,
    sumMoneyBy(items, 'total'),
  );
  // Hundreds of lines that were rounded in another currency can pass the round-off's limit.
  const roundOff = maxMoney(
    minMoney(addMoney(difference, borneTax), MAX_ROUND_OFF),
    negateMoney(MAX_ROUND_OFF),
  );
  const remainder = subtractMoney(difference, roundOff);
  return {
    AssVal: Number(sumMoneyBy(items, 'taxable')),
    IgstVal: Number(igst),
    CgstVal: Number(sumMoneyBy(items, 'cgst')),
    SgstVal: Number(sumMoneyBy(items, 'sgst')),
    Discount: Number(maxMoney(negateMoney(remainder), ZERO)),
    OthChrg: Number(maxMoney(remainder, ZERO)),
    RndOffAmt: Number(roundOff),
    TotInvVal: Number(document.totalInr),
    ...(isForeign(document) && {TotInvValFc: Number(document.total)}),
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
