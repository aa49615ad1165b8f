import {getIndiaDate} from '@kaambahi/domain/calendar';
import {instantField} from '@kaambahi/domain/schemas/fields';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import _ from 'lodash';
import {quoteText, RowError} from './cells.js';

dayjs.extend(customParseFormat);

const MAX_DATE_LENGTH = 50;
const TIME_SUFFIX = /[\sT]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]m)?( IST)?$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const DATE_SERIAL = /^\d{5}(\.\d+)?$/;
const NUMERIC_DATE = /^(\d\d?) (\d\d?) (\d+)$/;
const DATE_ADVICE = 'Write it like 31/03/2026.';

// Keyed by shape, so that a cell is tried against few formats. `day` matches the day of the month.
const FORMAT_GROUPS = [
  {shape: NUMERIC_DATE, day: /^\d+/, formats: ['D M YYYY', 'D M YY']},
  {shape: /^20\d\d \d/, day: /\d+$/, formats: ['YYYY M DD', 'YYYY M D']},
  {shape: /^20\d{6}$/, formats: ['YYYYMMDD']},
  {
    shape: /^\d\d? [a-z]+ \d+$/i,
    day: /^\d+/,
    formats: ['D MMM YY', 'D MMM YYYY', 'D MMMM YYYY', 'D MMMM YY'],
  },
  {
    shape: /^[a-z]+ \d\d? \d{4}$/i,
    day: /\d+/,
    formats: ['MMM D YYYY', 'MMMM D YYYY'],
  },
];

const findFormatGroup = text =>
  FORMAT_GROUPS.find(({shape}) => shape.test(text));

/** Rewrites `01-APR-25 10:30` as `1 Apr 25`. */
function normaliseDate(text) {
  const isInstant = text.includes('T') && instantField.safeParse(text).success;
  const parts = (isInstant ? getIndiaDate(text) : text)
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
  const group = findFormatGroup(text);
  const date = group && dayjs(text, group.formats, true);
  return date?.isValid() && _.inRange(date.year(), 2000, 2100)
    ? date.format('YYYY-MM-DD')
    : null;
}

const parseBothOrders = normalised => ({
  dayFirst: parseNormalisedDate(normalised),
  monthFirst: parseNormalisedDate(normalised.replace(NUMERIC_DATE, '$2 $1 $3')),
});

/** Says why `normalised` has no day-first reading. */
function explainInvalidDate(normalised) {
  if (parseBothOrders(normalised).monthFirst) {
    return `has its month first. ${DATE_ADVICE}`;
  }
  const {day} = findFormatGroup(normalised) ?? {};
  const monthStart = day && parseNormalisedDate(normalised.replace(day, '1'));
  if (monthStart) {
    const month = dayjs(monthStart);
    return `is a day that does not exist: ${month.format('MMMM YYYY')} has ${month.daysInMonth()} days.`;
  }
  const [, , monthNumber, year] = NUMERIC_DATE.exec(normalised) ?? [];
  if (monthNumber && !_.inRange(monthNumber, 1, 13)) {
    return `is a day that does not exist: there is no month ${monthNumber}.`;
  }
  return year
    ? `has the year ${year}, which is not between 2000 and 2099.`
    : `is not a date. ${DATE_ADVICE}`;
}

/**
 * Returns `parseDate(text, label)`, which gives `YYYY-MM-DD`, or null for an empty
 * cell. Dates are day-first. If one of `fileTexts` can only be month-first, such as
 * 12/25/2026, then a date that reads both ways is refused too.
 */
export function createDateParser(fileTexts) {
  const parseOnce = _.memoize(parseBothOrders);
  const getReadings = _.memoize(text => parseOnce(normaliseDate(text)));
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
        `${label} ${quoteText(text)} ${explainInvalidDate(normaliseDate(text))}`,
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
