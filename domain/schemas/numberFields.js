import {z} from 'zod';
import {EXCHANGE_RATE_SCALE} from '../exchangeRates.js';
import {MAX_AMOUNT} from '../limits.js';
import {isPositive, parseDecimal, roundMoney} from '../money.js';

const MAX_QUANTITY = '1000000000';
const MAX_EXCHANGE_RATE = 10000;

function findDecimalProblem(
  decimal,
  {scale, max, formatMessage, rangeMessage},
) {
  if (decimal === null) {
    return formatMessage;
  }
  if (decimal.lt(0)) {
    return 'This cannot be negative.';
  }
  if (decimal.gt(max)) {
    return rangeMessage;
  }
  if (!decimal.round(scale).eq(decimal)) {
    return scale === 0
      ? 'Enter a whole number.'
      : `Use at most ${scale} decimal places.`;
  }
  return null;
}

/** Parses a string or number into a Big from 0 to `max`, with up to `scale` decimals. It never rounds. */
export const createDecimalField = ({unit = 'none', ...rules}) =>
  z
    .union([z.string(), z.number()], rules.formatMessage)
    .transform((value, context) => {
      const decimal = parseDecimal(value, unit);
      const message = findDecimalProblem(decimal, rules);
      if (message) {
        context.issues.push({code: 'custom', message, input: value});
        return z.NEVER;
      }
      return decimal;
    });

export function createIntegerField(min, max) {
  const message = `Enter a number from ${min} to ${max}.`;
  return createDecimalField({
    scale: 0,
    max,
    formatMessage: message,
    rangeMessage: message,
  })
    .transform(decimal => decimal.toNumber())
    .refine(integer => integer >= min, message);
}

export const termsDaysField = createIntegerField(0, 365);

export const amountField = createDecimalField({
  unit: 'rupees',
  scale: 2,
  max: MAX_AMOUNT,
  formatMessage: 'Enter an amount like 1,250.50.',
  rangeMessage: 'The most that fits is ₹1,000 crore.',
}).transform(roundMoney);

export const positiveAmountField = amountField.refine(
  isPositive,
  'Enter an amount above zero.',
);

export const quantityField = createDecimalField({
  scale: 3,
  max: MAX_QUANTITY,
  formatMessage: 'Enter a quantity like 2 or 1.5.',
  rangeMessage: 'A quantity can be at most 100 crore.',
})
  .transform(decimal => decimal.toFixed())
  .refine(isPositive, 'Enter a quantity above zero.');

export const percentField = createDecimalField({
  unit: 'percent',
  scale: 2,
  max: 100,
  formatMessage: 'Enter a percentage like 18.',
  rangeMessage: 'A percentage can be at most 100.',
}).transform(decimal => decimal.toFixed());

export const exchangeRateField = createDecimalField({
  unit: 'rupees',
  scale: EXCHANGE_RATE_SCALE,
  max: MAX_EXCHANGE_RATE,
  formatMessage: 'Enter an exchange rate like 88.4325.',
  rangeMessage: `An exchange rate can be at most ${MAX_EXCHANGE_RATE}.`,
})
  .transform(decimal => decimal.toFixed(EXCHANGE_RATE_SCALE))
  .refine(isPositive, 'Enter an exchange rate above zero.');
