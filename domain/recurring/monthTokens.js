import _ from 'lodash';
import {getMonthRange} from '../calendar.js';
import {formatMonth} from '../dateFormats.js';

/** A template's line may hold these. Each run replaces them with a month and year. */
export const MONTH_TOKENS = [
  {name: 'current', token: '{month}', offset: 0},
  {name: 'previous', token: '{previous month}', offset: -1},
];

const formatOffsetMonth = (date, offset) =>
  formatMonth(getMonthRange(date, offset).from);

const mapDescriptions = (lines, replaceToken) =>
  lines.map(line => ({
    ...line,
    description: MONTH_TOKENS.reduce(replaceToken, line.description),
  }));

// A phone's keyboard may capitalise a typed token.
const toTokenPattern = token => new RegExp(_.escapeRegExp(token), 'gi');

export const hasMonthToken = ({description}) =>
  MONTH_TOKENS.some(({token}) => toTokenPattern(token).test(description));

/** Returns `lines` as the run on `date` bills them. */
export const expandMonths = (lines, date) =>
  mapDescriptions(lines, (text, {token, offset}) =>
    text.replace(toTokenPattern(token), formatOffsetMonth(date, offset)),
  );

/** Puts tokens where `lines` name the month of `date` or the one before. A day's date, or another year, stays. */
export const tokeniseMonths = (lines, date) =>
  mapDescriptions(lines, (text, {token, offset}) => {
    const [monthName, year] = formatOffsetMonth(date, offset).split(' ');
    const pattern = new RegExp(
      `(\\d(?:st|nd|rd|th)? )?\\b${monthName}\\b(?:,? ?['’-]?(\\d+))?`,
      'g',
    );
    return text.replace(pattern, (match, day, number) =>
      day || (number && number !== year) ? match : token,
    );
  });
