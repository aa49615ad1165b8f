import {getFinancialYear} from '../calendar.js';
import {getNumberPrefix} from '../documents/numbering.js';

const DOCUMENT_TYPES = ['invoice', 'quote', 'credit_note'];
const SERIES_NUMBER = /^([^/]+)\/((?:20)?(\d\d)(?:-\d\d)?)\/(\d+)$/;

/** Returns `{type, financialYear, sequence}` if `number` belongs to one of the organisation's series, or null. */
export function parseSeriesNumber(number, organisation) {
  const [, prefix, financialYear, startYear, digits] =
    SERIES_NUMBER.exec(number.toUpperCase()) ?? [];
  const type = DOCUMENT_TYPES.find(
    candidate => getNumberPrefix(organisation, candidate) === prefix,
  );
  if (!type) {
    return null;
  }
  const {label} = getFinancialYear(
    `20${startYear}-12-31`,
    organisation.fyStartMonth,
  );
  return label === financialYear
    ? {type, financialYear, sequence: Number(digits)}
    : null;
}
