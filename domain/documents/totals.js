import Big from 'big.js';
import _ from 'lodash';
import {isForeign} from '../currencies.js';
import {
  calculatePercentage,
  roundMoney,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {addFields} from '../objects.js';
import {MINUTES_PER_HOUR} from '../time/durations.js';
import {allocateDiscount} from './discount.js';

// Divides straight to paise, half up. The default of 20 decimal places is much slower.
const Paise = Big();
Paise.DP = 2;

/** Returns `none` (no GSTIN), `intra_state` (CGST and SGST) or `inter_state` (IGST). */
export function getTaxTreatment(seller, placeOfSupply) {
  if (!seller.gstin) {
    return 'none';
  }
  return seller.stateCode === placeOfSupply ? 'intra_state' : 'inter_state';
}

/** False if the client is charged no tax, although the seller or the client may owe some. */
export const isTaxBilled = ({taxTreatment, taxOption}) =>
  taxTreatment !== 'none' && (!taxOption || taxOption === 'igst_billed');

/** Returns a Big, rounded to paise. */
export const calculateTimeAmount = ({minutes, unitPrice}) =>
  Paise(unitPrice).times(minutes).div(MINUTES_PER_HOUR);

/** Calculates a line's amount before discount and tax. Billed time uses `minutes`, because its `qty` is rounded. */
export const calculateLineAmount = ({qty, minutes, unitPrice}) =>
  roundMoney(
    minutes
      ? calculateTimeAmount({minutes, unitPrice})
      : Big(unitPrice).times(qty),
  );

function summariseRate(lines, taxTreatment) {
  const tax = sumMoneyBy(lines, 'tax');
  // The tax portal requires equal halves, so roundOff absorbs an odd paisa.
  const half =
    taxTreatment === 'intra_state' ? calculatePercentage(tax, 50) : ZERO;
  return {
    gstRate: lines[0].gstRate,
    taxable: sumMoneyBy(lines, 'taxable'),
    cgst: half,
    sgst: half,
    igst: taxTreatment === 'inter_state' ? tax : ZERO,
  };
}

/** Sums `lines`, which have their `taxable` and `tax`, by rate. */
export function summariseTax(lines, taxTreatment) {
  if (taxTreatment === 'none') {
    return [];
  }
  const rows = Object.values(_.groupBy(lines, 'gstRate')).map(rateLines =>
    summariseRate(rateLines, taxTreatment),
  );
  return _.sortBy(rows, row => Number(row.gstRate));
}

/** Calculates every amount that a document bills, in its currency. The form, server and PDF all use it. */
export function calculateTotals(charges) {
  const {lines, discount, taxTreatment} = charges;
  const amounts = lines.map(calculateLineAmount);
  const discountShares = allocateDiscount(amounts, discount);
  const taxedLines = lines.map((line, index) => {
    const taxable = subtractMoney(amounts[index], discountShares[index]);
    const tax = isTaxBilled(charges)
      ? calculatePercentage(taxable, line.gstRate)
      : ZERO;
    return addFields(line, {taxable, tax});
  });

  const taxSummary = summariseTax(taxedLines, taxTreatment);
  const subtotal = sumMoneyBy(taxedLines, 'taxable');
  const cgst = sumMoneyBy(taxSummary, 'cgst');
  const sgst = sumMoneyBy(taxSummary, 'sgst');
  const igst = sumMoneyBy(taxSummary, 'igst');
  const exactTotal = Big(subtotal).plus(sumMoneyBy(taxedLines, 'tax'));
  const total = roundMoney(
    isForeign(charges) ? exactTotal : exactTotal.round(0),
  );
  const roundOff = subtractMoney(total, sumMoney([subtotal, cgst, sgst, igst]));

  return {
    lines: taxedLines,
    taxSummary,
    subtotal,
    cgst,
    sgst,
    igst,
    roundOff,
    total,
  };
}
