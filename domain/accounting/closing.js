import {addDays} from '../calendar.js';
import {formatMonth} from '../dateFormats.js';
import {Refusal} from '../refusals/index.js';

export const isDateClosed = ({closedThrough}, date) =>
  Boolean(closedThrough && date) && date <= closedThrough;

/**
 * The guard of every write that adds or removes something dated `date`. The caller read
 * `organisation` under its lock, so no month can be closed between this check and the commit.
 */
export function assertDateOpen(
  organisation,
  date,
  refusalCode = 'month_closed',
) {
  if (isDateClosed(organisation, date)) {
    throw new Refusal(refusalCode, {month: formatMonth(date)});
  }
}

/** Returns `in_progress`, `open` (ended, but not closed) or `closed`. */
export function getMonthStatus(organisation, {to}, today) {
  if (isDateClosed(organisation, to)) {
    return 'closed';
  }
  return to < today ? 'open' : 'in_progress';
}

/** Returns `closedThrough` once the month `period` is closed, and so the earlier ones. */
export function planClosing(organisation, period, today) {
  assertDateOpen(organisation, period.to, 'month_already_closed');
  if (getMonthStatus(organisation, period, today) === 'in_progress') {
    throw new Refusal('month_not_ended', {month: formatMonth(period.to)});
  }
  return period.to;
}

/** Returns `closedThrough` once the month `period` is reopened, and so the later ones. */
export function planReopening(organisation, period) {
  if (!isDateClosed(organisation, period.to)) {
    throw new Refusal('month_not_closed', {month: formatMonth(period.to)});
  }
  return addDays(period.from, -1);
}
