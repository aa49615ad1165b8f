import Big from 'big.js';

export const EXCHANGE_RATE_SCALE = 4;

const USUAL_RATE_CHANGE = '0.1';

/** Formats a rate as `1 USD = ₹88.4325`. */
export const formatExchangeRate = ({currency, exchangeRate}) =>
  `1 ${currency} = ₹${exchangeRate}`;

export const calculateExchangeRate = (amountInr, amount) =>
  Big(amountInr).div(amount).toFixed(EXCHANGE_RATE_SCALE);

/** True for a rate so far from `knownRate` that it may be mistyped. */
export const isUnusualRate = (exchangeRate, knownRate) =>
  Big(exchangeRate)
    .minus(knownRate)
    .abs()
    .gt(Big(knownRate).times(USUAL_RATE_CHANGE));
