import _ from 'lodash';
import {countDaysBetween} from '../../calendar.js';
import {PENALTIES} from './scores.js';

const MIN_SAMPLE_COUNT = 20;
const OUTLIER_FRACTION = 0.005;
const OLD_INVOICE_DAYS = 90;

/** Returns the days from the newest invoice of `match` to `deposit`. */
export const getDelayDays = (deposit, {invoices}) =>
  countDaysBetween(_.last(invoices).date, deposit.date);

/**
 * Returns `getDelayPenalty(deposit, match)`, which ranks a match lower when it is paid
 * sooner or later than the certain matches, whose delays in days are `samples`.
 */
export function createDelayScorer(samples) {
  if (samples.length < MIN_SAMPLE_COUNT) {
    return (deposit, match) =>
      !match.payer.isIdentified &&
      getDelayDays(deposit, match) > OLD_INVOICE_DAYS
        ? PENALTIES.unusualDelay
        : 0;
  }
  const sorted = _.sortBy(samples);
  const outlierCount = Math.floor(sorted.length * OUTLIER_FRACTION);
  const minDays = sorted[outlierCount];
  const maxDays = sorted.at(-1 - outlierCount);
  return (deposit, match) => {
    const delayDays = getDelayDays(deposit, match);
    // A second instalment follows the first by a delay of its own.
    const factor = _.some(match.invoices, 'isRemainder') ? 2 : 1;
    return delayDays < minDays || delayDays > factor * maxDays
      ? PENALTIES.unusualDelay
      : 0;
  };
}
