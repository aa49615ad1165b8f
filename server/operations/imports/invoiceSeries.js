import {
  assertNumberFits,
  formatDocumentNumber,
} from '@kaambahi/domain/documents/numbering';
import {parseSeriesNumber} from '@kaambahi/domain/imports/series';
import _ from 'lodash';
import {quoteText, RowError} from '../../spreadsheets/cells.js';

/** Tracks how far a file's numbers move each year's opening invoice number. */
export function createSeriesPlan(organisation, counters) {
  const openingsByYear = {};
  const findCounter = financialYear =>
    _.find(counters, {type: 'invoice', financialYear});
  const formatNextNumber = ({financialYear, sequence}) =>
    formatDocumentNumber({
      prefix: organisation.invoicePrefix,
      financialYear,
      sequence: sequence + 1,
    });

  function findConflict(series) {
    if (series.type !== 'invoice') {
      return 'has the pattern of your proposal or credit note numbers.';
    }
    if (findCounter(series.financialYear)?.hasStarted) {
      return `is in your own ${series.financialYear} series, whose first invoice is already issued. Importing it would repeat or skip a number.`;
    }
    return _.isError(_.attempt(assertNumberFits, formatNextNumber(series)))
      ? 'is in your own series, and the number after it would be too long for a tax invoice.'
      : null;
  }

  return {
    assertNumberAllowed(number) {
      const series = parseSeriesNumber(number, organisation);
      const conflict = series && findConflict(series);
      if (conflict) {
        throw new RowError(`${quoteText(number)} ${conflict}`);
      }
    },

    reserveNumber(number) {
      const series = parseSeriesNumber(number, organisation);
      if (!series || findConflict(series)) {
        return;
      }
      const {financialYear, sequence} = series;
      const current =
        openingsByYear[financialYear] ?? findCounter(financialYear);
      if (sequence >= (current?.nextSequence ?? 1)) {
        openingsByYear[financialYear] = {
          financialYear,
          nextSequence: sequence + 1,
          nextNumber: formatNextNumber(series),
        };
      }
    },

    listOpenings: () =>
      _.sortBy(Object.values(openingsByYear), 'financialYear'),
  };
}
