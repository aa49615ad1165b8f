import {getIndiaDate} from '@kaambahi/domain/calendar';
import {instantField} from '@kaambahi/domain/schemas/fields';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import _ from 'lodash';
import {quoteText, RowError} from './cells.js';

dayjs.extend(customParseFormat);

const MAX_DATE_LENGTH = 50;
const TIME_SUFFIX = /[ T]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]m)?( IST)?$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const DATE_SERIAL = /^\d{5}(\.\d+)?$/;
const NUMERIC_DATE = /^(\d\d?) (\d\d?) (\d+)$/;

// Keyed by shape, so that a cell is tried against few formats.
const FORMAT_GROUPS = [
  {shape: NUMERIC_DATE, formats: ['D M YYYY', 'D M YY']},
  {shape: /^20\d\d \d/, formats: ['YYYY M DD', 'YYYY M D']},
  {shape: /^20\d{6}$/, formats: ['YYYYMMDD']},
  {
    shape: /^\d\d? [a-z]+ \d+$/i,
    formats: ['D MMM YY', 'D MMM YYYY', 'D MMMM YYYY', 'D MMMM YY'],
  },
  {shape: /^[a-z]+ \d\d? \d{4}$/i, formats: ['MMM D YYYY', 'MMMM D YYYY']},
];

/** Rewrites `01-APR-25 10:30` as `1 Apr 25`. */
function normaliseDate(text) {
  const parts = text
    .slice(0, MAX_DATE_LENGTH)
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/sept\b/i, 'Sep')
    .match(/\p{L}+|\d+/gu);
  return _.map(parts, _.capitalize)
    .join(' ')
    .replace(/\b0(?=\d )/g, '');
}

function parseNormalisedDate(text) {
  const group = FORMAT_GROUPS.find(({shape}) => shape.test(text));
  const date = group && dayjs(text, group.formats, true);
  return date?.isValid() && _.inRange(date.year(), 2000, 2100)
    ? date.format('YYYY-MM-DD')
    : null;
}

function parseBothOrders(text) {
  const isInstant = text.includes('T') && instantField.safeParse(text).success;
  const normalised = normaliseDate(isInstant ? getIndiaDate(text) : text);
  return {
    dayFirst: parseNormalisedDate(normalised),
    monthFirst: parseNormalisedDate(
      normalised.replace(NUMERIC_DATE, '$2 $1 $3'),
    ),
  };
}

/**
 * Returns `parseDate(text, label)`, which gives `YYYY-MM-DD`, or null for an empty
 * cell. Dates are day-first. If one of `fileTexts` can only be month-first, such as
 * 12/25/2026, then a date that reads both ways is refused too.
 */
export function createDateParser(fileTexts) {
  const getReadings = _.memoize(parseBothOrders);
  const monthFirstText = fileTexts.find(text => {
    const {dayFirst, monthFirst} = getReadings(text);
    return monthFirst && !dayFirst;
  });

  return function parseDate(text, label) {
    if (text === '') {
      return null;
    }
    if (DATE_SERIAL.test(text)) {
      throw new RowError(
        `${label} ${quoteText(text)} was saved as a number. Format the column as dates and save again.`,
      );
    }
    const {dayFirst, monthFirst} = getReadings(text);
    if (!dayFirst) {
      throw new RowError(
        `${label} ${quoteText(text)} is not a day-first date. Write it like 31/03/2026.`,
      );
    }
    if (monthFirstText && monthFirst && monthFirst !== dayFirst) {
      throw new RowError(
        `${label} ${quoteText(text)} is ambiguous, because this file also has the month-first date ${quoteText(monthFirstText)}. Write every date like 31/03/2026.`,
      );
    }
    return dayFirst;
  };
}
