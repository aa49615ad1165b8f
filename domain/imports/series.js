import _ from 'lodash';
import {getFinancialYear} from '../calendar.js';
import {
  assertNumberFits,
  formatDocumentNumber,
  getNumberPrefix,
} from '../documents/numbering.js';

const DOCUMENT_TYPES = ['invoice', 'quote', 'credit_note'];
const SERIES_NUMBER = /^([A-Z][A-Z\d-]{0,4})\/(\d\d-\d\d|20\d\d)\/0*(\d{1,9})$/;

/** Returns `{prefix, financialYear, sequence}` if some prefix could give `number`, or null. */
export function splitSeriesNumber(number) {
  const [, prefix, financialYear, digits] =
    SERIES_NUMBER.exec(number.toUpperCase()) ?? [];
  return prefix ? {prefix, financialYear, sequence: Number(digits)} : null;
}

/** Adds `type` to the parts of `number` if it belongs to one of the organisation's series. Otherwise returns null. */
export function parseSeriesNumber(number, organisation) {
  const parts = splitSeriesNumber(number);
  const type = DOCUMENT_TYPES.find(
    candidate => getNumberPrefix(organisation, candidate) === parts?.prefix,
  );
  if (!type) {
    return null;
  }
  const startYear = parts.financialYear.split('-')[0].slice(-2);
  const {label} = getFinancialYear(
    `20${startYear}-12-31`,
    organisation.fyStartMonth,
  );
  return label === parts.financialYear ? {...parts, type} : null;
}

export const formatNextNumber = parts =>
  formatDocumentNumber({...parts, sequence: parts.sequence + 1});

export const canContinueAfter = parts =>
  !_.isError(_.attempt(assertNumberFits, formatNextNumber(parts)));
