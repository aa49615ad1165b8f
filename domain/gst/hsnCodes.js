import _ from 'lodash';
import {hsnSacField} from '../schemas/fields.js';

export const HSN_LENGTHS = [4, 6, 8];

export const isReportableCode = code => HSN_LENGTHS.includes(code?.length);

/** Every SAC, the code of a service, is in chapter 99. */
export const isGoodsCode = code => Boolean(code) && !code.startsWith('99');

/** Returns the code in `text` if the portal accepts its length, or else null. */
export function parseReportableCode(text) {
  const code = hsnSacField.safeParse(text).data;
  return isReportableCode(code) ? code : null;
}

export const listUncodedLineNumbers = lines =>
  lines.flatMap((line, index) => (line.hsnSac ? [] : [index + 1]));

/** Returns the only code that `lines` use, or null. */
export function findSharedCode(lines) {
  const codes = _.uniq(_.compact(_.map(lines, 'hsnSac')));
  return codes.length === 1 ? codes[0] : null;
}

export const fillMissingCodes = (lines, hsnSac) =>
  lines.map(line => (line.hsnSac ? line : {...line, hsnSac}));
