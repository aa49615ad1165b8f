import {COUNTRY_NAMES, HOME_COUNTRY} from '@kaambahi/domain/countries';
import _ from 'lodash';
import {quoteText, RowError, toKeyword} from '../../spreadsheets/cells.js';
import {assertClientCurrency, readCurrency} from './currencies.js';
import {omitEmpty} from './values.js';

const COUNTRY_ALIASES = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales'],
  IN: ['Ind', 'Bharat'],
  KR: ['Republic of Korea'],
  NL: ['The Netherlands', 'Holland'],
  SA: ['KSA'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};
const COUNTRIES_BY_KEYWORD = new Map(
  _.flatMap(COUNTRY_NAMES, (name, code) =>
    [code, name, ...(COUNTRY_ALIASES[code] ?? [])].map(text => [
      toKeyword(text),
      code,
    ]),
  ),
);

// Any other treatment leaves the category as it is: Tally calls a unit in an SEZ "Regular" too.
const TREATMENT_PATTERNS = {
  sez: /(?<!non|not)(sez|specialeconomiczone)/,
  overseas: /^(overseas|export|foreign)/,
};
// A group's name is free text, and "Export houses" may be in India.
const GROUP_PATTERNS = {
  sez: /^(sez|specialeconomiczone)/,
  overseas: /^(overseas|export)$/,
};

function readCountry(text) {
  const country = COUNTRIES_BY_KEYWORD.get(toKeyword(text));
  if (text && !country) {
    throw new RowError(
      `The country ${quoteText(text)} is not recognised. Write its name or its two-letter code, like Germany or DE.`,
    );
  }
  return country;
}

const findCategory = (text, patterns) =>
  _.findKey(patterns, pattern => pattern.test(toKeyword(text)));

/** Returns those of `{gstCategory, country, currency}` that a row states. It cannot change the currency of `stored`. */
export function readLocation(cells, stored) {
  const country = readCountry(cells.country);
  const currency = readCurrency(cells.currency);
  if (stored && currency) {
    assertClientCurrency(stored, currency);
  }
  const gstCategory =
    country && country !== HOME_COUNTRY
      ? 'overseas'
      : (findCategory(cells.gstTreatment, TREATMENT_PATTERNS) ??
        findCategory(cells.group, GROUP_PATTERNS));
  return omitEmpty({gstCategory, country, currency});
}
