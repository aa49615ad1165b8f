import {getFinancialYear} from '@kaambahi/domain/calendar';
import {
  assertFinancialYear,
  assertNumberFits,
  formatDocumentNumber,
  getNumberPrefix,
} from '@kaambahi/domain/documents/numbering';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {takeUnusedSequence} from './imports/usedNumbers.js';

/** Takes the next number in the series of the document's type and date. */
export async function takeDocumentNumber(
  context,
  organisation,
  {type, date, prefix = getNumberPrefix(organisation, type)},
) {
  const financialYear = getFinancialYear(date, organisation.fyStartMonth).label;
  const sequence = await takeUnusedSequence(context, {
    type,
    prefix,
    financialYear,
  });
  const number = formatDocumentNumber({
    prefix,
    financialYear,
    sequence,
  });
  assertNumberFits(number);
  return number;
}

/** `sequences` maps financial years to next sequences. Lock and save the organisation first. */
export async function setOpeningSequences(context, type, sequences = {}) {
  const {store, orgId} = context;
  const organisation = await store.organisations.find(orgId);
  const counters = await store.counters.list(orgId);
  for (const [financialYear, nextSequence] of Object.entries(sequences)) {
    assertFinancialYear(financialYear, organisation.fyStartMonth);
    const counter = _.find(counters, {type, financialYear});
    if (counter?.hasStarted && counter.nextSequence !== nextSequence) {
      throw new Refusal('series_started', {financialYear});
    }
    await store.counters.saveNextSequence({
      orgId,
      type,
      financialYear,
      nextSequence,
      // A form sends back the number that it showed, which an import may have set.
      chosenSequence:
        nextSequence === counter?.nextSequence ? null : nextSequence,
    });
  }
}

export async function getNumbering({store, orgId}) {
  const counters = await store.counters.list(orgId);
  const getNextSequences = type =>
    _.mapValues(
      _.keyBy(_.filter(counters, {type}), 'financialYear'),
      'nextSequence',
    );
  return {
    nextInvoiceSeq: getNextSequences('invoice'),
    nextQuoteSeq: getNextSequences('quote'),
    startedSeries: _.filter(counters, 'hasStarted').map(counter =>
      _.pick(counter, ['type', 'financialYear']),
    ),
  };
}
