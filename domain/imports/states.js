import _ from 'lodash';
import {STATE_CODES, STATE_NAMES} from '../gst/states.js';

// Letter codes, former names and common spellings.
const STATE_ALIASES = {
  '01': ['JK'],
  '02': ['HP'],
  '03': ['PB'],
  '04': ['CH'],
  '05': ['UK', 'UT', 'UA', 'Uttaranchal'],
  '06': ['HR'],
  '07': ['DL', 'New Delhi', 'NCT of Delhi'],
  '08': ['RJ'],
  '09': ['UP'],
  10: ['BR'],
  11: ['SK'],
  12: ['AR'],
  13: ['NL'],
  14: ['MN'],
  15: ['MZ'],
  16: ['TR'],
  17: ['ML'],
  18: ['AS'],
  19: ['WB'],
  20: ['JH'],
  21: ['OD', 'OR', 'Orissa'],
  22: ['CG', 'CT', 'Chattisgarh'],
  23: ['MP'],
  24: ['GJ'],
  26: ['DN', 'DD', 'DH', 'Dadra and Nagar Haveli', 'Daman and Diu'],
  27: ['MH'],
  29: ['KA'],
  30: ['GA'],
  31: ['LD'],
  32: ['KL'],
  33: ['TN'],
  34: ['PY', 'Pondicherry'],
  35: ['AN', 'Andaman and Nicobar'],
  36: ['TS', 'TG'],
  37: ['AP', 'AD'],
  38: ['LA'],
  97: ['OT'],
};

const toStateKey = text => text.toLowerCase().replace(/\band\b|[^a-z]/g, '');

const CODES_BY_KEY = new Map(
  STATE_CODES.flatMap(code =>
    [STATE_NAMES[code], ...STATE_ALIASES[code]].map(name => [
      toStateKey(name),
      code,
    ]),
  ),
);

/** Parses `Karnataka`, `KA`, `29` or `29-Karnataka`. Returns null if unknown or contradictory. */
export function parseState(text) {
  const keys = _.compact(text.split(/[()[\]]/).map(toStateKey));
  const codes = _.uniq([
    ..._.map(text.match(/\d+/g), digits => digits.padStart(2, '0')),
    ...keys.map(key => CODES_BY_KEY.get(key)),
  ]);
  return codes.length === 1 && STATE_CODES.includes(codes[0]) ? codes[0] : null;
}

/** Returns the state whose full name is the address's last part, ignoring a PIN code and "India". */
export function findAddressState(address) {
  const keys = _.without(address.split(/[,\n]/).map(toStateKey), '', 'india');
  const key = _.last(keys);
  return (key?.length > 2 && CODES_BY_KEY.get(key)) || null;
}
