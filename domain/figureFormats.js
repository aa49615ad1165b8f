import Big from 'big.js';
import _ from 'lodash';

const RUPEE_UNITS = [
  {size: 1e7, suffix: 'Cr'},
  {size: 1e5, suffix: 'L'},
  {size: 1e3, suffix: 'K'},
  {size: 1, suffix: ''},
];

/** Formats 250000 as `₹2.5L`, to three significant digits. For chart labels only. */
export function formatCompactRupees(amount) {
  const magnitude = Number(Math.abs(amount).toPrecision(3));
  const {size, suffix} =
    RUPEE_UNITS.find(unit => magnitude >= unit.size) ?? _.last(RUPEE_UNITS);
  return `${amount < 0 ? '−' : ''}₹${_.round(magnitude / size, 2)}${suffix}`;
}

/** Formats 0.6667 as `66.7%`, and a rate with nothing to divide by (null) as a dash. */
export const formatRate = rate =>
  rate === null ? '–' : `${Big(rate).times(100).round(1)}%`;
