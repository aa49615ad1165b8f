import _ from 'lodash';
import {parseState} from './imports/states.js';

const PIN_CODE = /\b[1-9]\d\d ?\d{3}\b/g;

// Chandigarh and Delhi.
const CITY_STATE_CODES = ['04', '07'];

const canBeCity = text =>
  text && [null, ...CITY_STATE_CODES].includes(parseState(text));

const compactText = text => text.toLowerCase().replace(/\s/g, '');

/** Returns a party's address, followed by its city and PIN code unless it already holds them. */
export function getFullAddress({address, billingAddress, city, pinCode}) {
  const text = address ?? billingAddress ?? '';
  const additions = _.compact([city, pinCode]).filter(
    part => !compactText(text).includes(compactText(part)),
  );
  return _.compact([text, additions.join(' ')]).join('\n');
}

export function joinAddressLines(address) {
  const lines = _.split(address, '\n').map(line => _.trim(line, ' ,\r'));
  return _.compact(lines).join(', ');
}

/** Guesses `{city, pinCode}` from a typed address, for the user to confirm. Either may be empty. */
export function guessLocation(address) {
  const pinCode = _.last(address?.match(PIN_CODE));
  if (!pinCode) {
    return {city: '', pinCode: ''};
  }
  const parts = address
    .slice(0, address.lastIndexOf(pinCode))
    .split(/[,\n]/)
    .map(part => _.trim(part, ' -–\r'));
  // The first part is the street.
  const city = _.findLast(_.tail(parts), canBeCity);
  return {city: city ?? '', pinCode: pinCode.replace(' ', '')};
}
