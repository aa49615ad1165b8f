import Big from 'big.js';
import _ from 'lodash';
import {calculateLineAmount} from '../documents/totals.js';
import {Refusal} from '../refusals/index.js';
import {formatDuration, MINUTES_PER_HOUR} from '../time/durations.js';

// A "time line" is an invoice line that bills time entries. `timeLineId` links it
// to them, `minutes` is their sum, and `qty` is the same time in rounded hours.

const TIME_LINE_FIELDS = ['timeLineId', 'minutes', 'inTimesheet'];

export const isTimeLine = line => Boolean(line.timeLineId);

export const toHourQuantity = minutes =>
  Big(minutes).div(MINUTES_PER_HOUR).round(3).toFixed();

/** Lists the ids of the lines whose entries the document's timesheet page prints. */
export const listTimesheetLineIds = ({lines}) =>
  _.map(_.filter(lines, 'inTimesheet'), 'timeLineId');

export const setTimesheetPage = (lines, inTimesheet) =>
  lines.map(line => (isTimeLine(line) ? {...line, inTimesheet} : line));

/** Returns the lines for a copy of `document`, without the names of members erased since its issue. */
export function listCopiedLines({lines, timesheetNames}) {
  const descriptions = _.merge(
    {},
    ..._.map(timesheetNames, 'erasedDescriptions'),
  );
  return lines.map(line => ({
    ...line,
    description: descriptions[line.timeLineId] ?? line.description,
  }));
}

/** Returns a line of the same amount that bills no entries and no expense. Hours that `qty` cannot price exactly become one sum. */
export function toPlainLine(line) {
  const plainLine = _.omit(line, [...TIME_LINE_FIELDS, 'expenseId']);
  if (!line.minutes || line.qty !== toHourQuantity(line.minutes)) {
    return plainLine;
  }
  const amount = calculateLineAmount(line);
  return amount === calculateLineAmount(plainLine)
    ? plainLine
    : {...plainLine, qty: '1', unit: null, unitPrice: amount};
}

/**
 * Returns `lines` with the hours that `savedLines` hold. Throws if a line claims
 * other hours, or claims the same hours as an earlier line.
 */
export function verifyTimeLines(lines, savedLines) {
  const unclaimedLines = new Map(
    savedLines.filter(isTimeLine).map(line => [line.timeLineId, line]),
  );
  return lines.map((line, index) => {
    if (!isTimeLine(line) && !line.minutes) {
      return toPlainLine(line);
    }
    const lineNumber = index + 1;
    const savedLine = unclaimedLines.get(line.timeLineId);
    if (!savedLine) {
      throw new Refusal('time_line_unknown', {lineNumber});
    }
    unclaimedLines.delete(line.timeLineId);

    const timeLine = _.defaults({}, line, _.pick(savedLine, TIME_LINE_FIELDS));
    if (!_.isMatch(timeLine, _.pick(savedLine, ['minutes', 'qty']))) {
      const duration = formatDuration(savedLine.minutes);
      throw new Refusal('time_line_changed', {lineNumber, duration});
    }
    return {...timeLine, unit: savedLine.unit};
  });
}

/** True for a line or an item whose unit is the hour. */
export const isPricedHourly = ({unit}) =>
  /^(h|hrs?|hours?)\.?$/i.test(unit ?? '');
