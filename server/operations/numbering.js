import {getFinancialYear} from '@kaambahi/domain/calendar';
import {
  assertFinancialYear,
  assertNumberFits,
  formatDocumentNumber,
  getNumberPrefix,
} from '@kaambahi/domain/documents/numbering';
import {parseSeriesNumber} from '@kaambahi/domain/imports/series';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';

/** Takes the next number in the series of the document's type and date. */
export async function takeDocumentNumber(
  {store, orgId},
  organisation,
  {type, date, prefix = getNumberPrefix(organisation, type)},
) {
  const financialYear = getFinancialYear(date, organisation.fyStartMonth).label;
  const sequence = await store.counters.takeSequence({
    orgId,
    type,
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

/** Returns each year's highest imported number in the organisation's series of `type`. */
async function listLastImported({store, orgId}, organisation, type) {
  const prefix = `${getNumberPrefix(organisation, type)}/`;
  const imported = (await store.imports.listNumbers(orgId, prefix)).map(
    number => ({number, ...parseSeriesNumber(number, organisation)}),
  );
  return _.map(_.groupBy(_.filter(imported, {type}), 'financialYear'), year =>
    _.maxBy(year, 'sequence'),
  );
}

/** A new prefix moves an unused series past its imported numbers. Any other overlap is refused. */
async function skipImportedNumbers(context, organisation, {type, sequences}) {
  const {store, orgId} = context;
  const counters = await store.counters.list(orgId);
  const lastImported = await listLastImported(context, organisation, type);
  for (const {number, financialYear, sequence} of lastImported) {
    const counter = _.find(counters, {type, financialYear});
    if ((counter?.nextSequence ?? 1) > sequence) {
      continue;
    }
    if (counter?.hasStarted || financialYear in sequences) {
      throw new Refusal('series_reaches_imported_number', {number});
    }
    await store.counters.saveNextSequence({
      orgId,
      type,
      financialYear,
      nextSequence: sequence + 1,
    });
  }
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
    });
  }
  await skipImportedNumbers(context, organisation, {type, sequences});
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
