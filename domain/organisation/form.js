import _ from 'lodash';
import {getFinancialYear} from '../calendar.js';
import {
  assertNumberFits,
  formatDocumentNumber,
} from '../documents/numbering.js';
import {formatPhone} from '../phone.js';
import {dateField} from '../schemas/fields.js';
import {
  getOrganisationSchema,
  organisationSchema,
  sequenceField,
} from '../schemas/organisation.js';
import {pickChanges} from '../schemas/parsing.js';

/** The form's fields for each document type, and the organisation's map from year to sequence. */
export const NUMBER_SERIES = [
  {
    type: 'invoice',
    prefixName: 'invoicePrefix',
    sequenceName: 'invoiceSequence',
    mapName: 'nextInvoiceSeq',
  },
  {
    type: 'quote',
    prefixName: 'quotePrefix',
    sequenceName: 'quoteSequence',
    mapName: 'nextQuoteSeq',
  },
];

const INTEGER_TEXT_FIELDS = [
  'termsDays',
  ..._.map(NUMBER_SERIES, 'sequenceName'),
];

// The app loads this module at start. Reading the schema at the top level would load zod with it.
const pickSchemaFields = values =>
  _.pick(values, Object.keys(organisationSchema.shape));

export const getYearLabel = ({today, fyStartMonth}) =>
  getFinancialYear(today, fyStartMonth).label;

const getNextSequence = (organisation, series, financialYear) =>
  organisation[series.mapName][financialYear] ?? 1;

export const hasSeriesStarted = (organisation, {type}, financialYear) =>
  _.some(organisation.startedSeries, {type, financialYear});

/** Returns `organisation` as the numbering form's schema would parse it. */
export function toOrganisationFields(organisation, today) {
  const financialYear = getYearLabel({...organisation, today});
  const sequences = NUMBER_SERIES.map(series => [
    series.sequenceName,
    getNextSequence(organisation, series, financialYear),
  ]);
  return {
    ...pickSchemaFields(organisation),
    ...Object.fromEntries(sequences),
    today,
  };
}

export const toOrganisationFormValues = fields => ({
  ..._.mapValues(fields, value => value ?? ''),
  ..._.mapValues(_.pick(fields, INTEGER_TEXT_FIELDS), String),
  phone: formatPhone(fields.phone ?? ''),
});

/** Returns the series' next number, or null while its prefix or sequence is invalid. */
export function previewNextNumber(values, {prefixName, sequenceName}) {
  const prefix = organisationSchema.shape[prefixName].safeParse(
    values[prefixName],
  ).data;
  const sequence = sequenceField.safeParse(values[sequenceName]).data;
  if (!prefix || !sequence) {
    return null;
  }
  return formatDocumentNumber({
    prefix,
    sequence,
    financialYear: getYearLabel(values),
  });
}

function checkNumberLengths(values, context) {
  for (const series of NUMBER_SERIES) {
    const number = previewNextNumber(values, series);
    if (number && _.isError(_.attempt(assertNumberFits, number))) {
      context.addIssue({
        code: 'custom',
        path: [series.prefixName],
        message: 'Shorten it. GST allows 16 characters in a number.',
      });
    }
  }
}

export const getNumberingFormSchema = stored =>
  getOrganisationSchema(stored)
    .safeExtend({
      today: dateField,
      invoiceSequence: sequenceField,
      quoteSequence: sequenceField,
    })
    .superRefine(checkNumberLengths);

/** Returns the PATCH body that takes `organisation` to the form's parsed `fields`. */
export function toOrganisationChanges(organisation, fields) {
  const changes = pickChanges(organisation, pickSchemaFields(fields));
  for (const series of NUMBER_SERIES.filter(
    ({sequenceName}) => sequenceName in fields,
  )) {
    const financialYear = getYearLabel(fields);
    const sequence = fields[series.sequenceName];
    if (sequence !== getNextSequence(organisation, series, financialYear)) {
      changes[series.mapName] = {[financialYear]: sequence};
    }
  }
  return changes;
}

/**
 * Returns the PATCH body that records an invoice sequence which the numbering form left at its
 * default, or null. It must follow the form's own changes, because a new prefix may move a series
 * past imported numbers only while no sequence is given.
 */
export function toSequenceConfirmation(savedOrganisation, fields) {
  if (!fields.invoiceSequence) {
    return null;
  }
  const financialYear = getYearLabel(fields);
  return financialYear in savedOrganisation.nextInvoiceSeq
    ? null
    : {nextInvoiceSeq: {[financialYear]: fields.invoiceSequence}};
}
