import _ from 'lodash';
import {isForeign} from '../currencies.js';
import {getZeroRateKind} from '../gst/rates.js';
import {lineSchema} from '../schemas/documents.js';

const STANDARD_GST_RATE = '18';

/** `key` identifies the line while it is edited and moved. It is not saved. */
export const toFormLine = line => ({
  ...line,
  key: _.uniqueId('line'),
  hsnSac: line.hsnSac ?? '',
  unit: line.unit ?? '',
  zeroRateKind: getZeroRateKind(line),
});

export function getDefaultGstRate({gstin, taxRates}) {
  if (!gstin) {
    return '0';
  }
  return taxRates.includes(STANDARD_GST_RATE) ? STANDARD_GST_RATE : null;
}

export const buildBlankLine = organisation =>
  toFormLine({
    description: '',
    qty: '1',
    unitPrice: '',
    gstRate: getDefaultGstRate(organisation),
  });

/** The catalogue is in rupees, so a line in another `currency` starts without a price. */
export const buildItemLine = (item, currency) =>
  toFormLine({
    ..._.pick(item, ['hsnSac', 'unit', 'gstRate']),
    unitPrice: isForeign({currency}) ? '' : item.unitPrice,
    itemId: item.id,
    description: item.name,
    qty: '1',
  });

export const isBlankLine = line =>
  !line.description && !line.unitPrice && !line.hsnSac && !line.unit;

export const isValidLine = line => lineSchema.safeParse(line).success;

/** Returns the first message of each invalid field of `line`, by field name. */
export function collectLineErrors(line) {
  const issues = lineSchema.safeParse(line).error?.issues;
  return _.mapValues(_.groupBy(issues, 'path.0'), '0.message');
}

/** Moves the line that has `key` by `offset` positions. */
export function moveLine(lines, key, offset) {
  const index = _.findIndex(lines, {key});
  const movedLines = _.reject(lines, {key});
  movedLines.splice(Math.max(0, index + offset), 0, lines[index]);
  return movedLines;
}
