import {HOME_CURRENCY, isForeign} from '../currencies.js';
import {resolveSupply} from '../gst/supply.js';
import {calculatePercentage, isGreater, sumMoney, ZERO} from '../money.js';
import {
  amountField,
  exchangeRateField,
  percentField,
  quantityField,
} from '../schemas/numberFields.js';
import {calculateAmounts} from './rupeeAmounts.js';
import {calculateLineAmount} from './totals.js';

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

/** Returns the discount as an amount, or zero while it is invalid. */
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

/** Stands in until a client is chosen. */
const buildLocalClient = ({stateCode}) => ({
  stateCode,
  gstCategory: 'domestic',
  currency: HOME_CURRENCY,
});

/** Calculates the kind of supply and the amounts of the editor's values, which may be incomplete. */
export function calculateFormTotals(values, organisation, client) {
  const supply = resolveSupply(values, {
    organisation,
    client: client ?? buildLocalClient(organisation),
  });
  const typedRate = exchangeRateField.safeParse(values.exchangeRate).data;
  const charges = {
    ...supply,
    exchangeRate: (isForeign(supply) && typedRate) || null,
    discount: calculateFormDiscount(values),
    lines: values.lines.map(parseFormLine),
  };
  return {...charges, ...calculateAmounts(charges)};
}
