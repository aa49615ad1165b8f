import {getFinancialYear} from '@kaambahi/domain/calendar';
import {formatDocumentNumber} from '@kaambahi/domain/documents/numbering';
import {
  canContinueAfter,
  formatNextNumber,
  parseSeriesNumber,
  splitSeriesNumber,
} from '@kaambahi/domain/imports/series';
import _ from 'lodash';
import {quoteText, RowError} from '../../spreadsheets/cells.js';

const findCounter = (counters, {type, financialYear}) =>
  _.find(counters, {type, financialYear}) ?? {
    nextSequence: 1,
    hasStarted: false,
  };

function findConflict(series, {counters, documentsByNumber}) {
  if (series.type !== 'invoice') {
    return 'has the pattern of your proposal or credit note numbers.';
  }
  const issued = documentsByNumber.get(formatDocumentNumber(series));
  if (issued && !issued.isImported) {
    return `is the same number as ${issued.number}, which was issued here.`;
  }
  const {hasStarted, nextSequence} = findCounter(counters, series);
  if (hasStarted && series.sequence >= nextSequence) {
    return `lies ahead in your own ${series.financialYear} series, whose first invoice is already issued. Choose a new invoice prefix in Settings, then import it again.`;
  }
  return canContinueAfter(series)
    ? null
    : 'is in your own series, and the number after it would be too long for a tax invoice.';
}

export function assertNumberAllowed(number, lookups) {
  const series = parseSeriesNumber(number, lookups.organisation);
  const conflict = series && findConflict(series, lookups);
  if (conflict) {
    throw new RowError(`${quoteText(number)} ${conflict}`);
  }
}

/** Says where this year's invoices will start, and which prefix would continue `invoiceNumbers` instead. */
function buildNewSeries(invoiceNumbers, {organisation, counters, today}) {
  const {invoicePrefix: prefix, fyStartMonth} = organisation;
  const financialYear = getFinancialYear(today, fyStartMonth).label;
  const counter = findCounter(counters, {type: 'invoice', financialYear});
  const thisYear = _.filter(invoiceNumbers.map(splitSeriesNumber), {
    financialYear,
  });
  if (
    invoiceNumbers.length === 0 ||
    counter.hasStarted ||
    _.some(thisYear, {prefix})
  ) {
    return null;
  }
  const last = _.maxBy(thisYear, 'sequence');
  const canAdopt =
    last && canContinueAfter(last) && last.sequence >= counter.nextSequence - 1;
  return {
    firstNumber: formatDocumentNumber({
      prefix,
      financialYear,
      sequence: counter.nextSequence,
    }),
    oldPrefix: canAdopt ? last.prefix : null,
    oldNextNumber: canAdopt ? formatNextNumber(last) : null,
  };
}

/**
 * Plans what the `usedNumbers` of a file, each `{number, kind}`, do to the organisation's series.
 * One that has not started opens after them. One that has started never jumps.
 */
export function planSeries(usedNumbers, lookups) {
  const {organisation, counters} = lookups;
  const numbersAhead = usedNumbers
    .map(({number}) => parseSeriesNumber(number, organisation))
    .filter(
      series =>
        series && series.sequence >= findCounter(counters, series).nextSequence,
    );
  const [conflicts, unstarted] = _.partition(
    _.sortBy(numbersAhead, ['financialYear', 'sequence']),
    series => findCounter(counters, series).hasStarted,
  );
  const lastNumbers = Object.values(
    _.keyBy(
      unstarted.filter(canContinueAfter),
      ({type, financialYear}) => `${type}:${financialYear}`,
    ),
  );
  const conflict = _.find(conflicts, {type: 'invoice'});
  return {
    openings: lastNumbers.map(({type, financialYear, sequence}) => ({
      type,
      financialYear,
      nextSequence: sequence + 1,
    })),
    nextNumbers: _.filter(lastNumbers, {type: 'invoice'}).map(formatNextNumber),
    conflictingNumber: conflict ? formatDocumentNumber(conflict) : null,
    newSeries: buildNewSeries(
      _.map(_.reject(usedNumbers, {kind: 'credit_note'}), 'number'),
      lookups,
    ),
  };
}
