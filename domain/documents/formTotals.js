import {calculatePercentage, isGreater, sumMoney, ZERO} from '../money.js';
import {
  amountField,
  percentField,
  quantityField,
} from '../schemas/numberFields.js';
import {
  calculateLineAmount,
  calculateTotals,
  getTaxTreatment,
} from './totals.js';

const parseOrZero = (field, text) => field.safeParse(text).data ?? '0';

// A key press replaces one line object, so the other lines are not parsed again.
const parsedLines = new WeakMap();

/** Parses a line's numbers. One that is blank or invalid counts as zero. */
export function parseFormLine(line) {
  if (!parsedLines.has(line)) {
    parsedLines.set(line, {
      ...line,
      qty: parseOrZero(quantityField, line.qty),
      unitPrice: parseOrZero(amountField, line.unitPrice),
      gstRate: parseOrZero(percentField, line.gstRate),
    });
  }
  return parsedLines.get(line);
}

/** Returns the discount in rupees, or zero while it is invalid. */
export function calculateFormDiscount({lines, discount, discountUnit}) {
  if (!discount) {
    return ZERO;
  }
  const linesAmount = sumMoney(
    lines.map(parseFormLine).map(calculateLineAmount),
  );
  const amount =
    discountUnit === 'percent'
      ? calculatePercentage(linesAmount, parseOrZero(percentField, discount))
      : parseOrZero(amountField, discount);
  return isGreater(amount, linesAmount) ? ZERO : amount;
}

/** Calculates the amounts of the editor's values, which may be incomplete. */
export function calculateFormTotals(values, organisation) {
  const placeOfSupply = values.placeOfSupply ?? organisation.stateCode;
  const taxTreatment = getTaxTreatment(organisation, placeOfSupply);
  const discount = calculateFormDiscount(values);
  const lines = values.lines.map(parseFormLine);
  return {
    ...calculateTotals({lines, discount, taxTreatment}),
    discount,
    placeOfSupply,
    taxTreatment,
  };
}
