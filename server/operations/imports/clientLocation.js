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
const KEYWORDS_BY_CATEGORY = {
  sez: [
    'sez',
    'businesssez',
    'regularsez',
    'sezunit',
    'sezdeveloper',
    'specialeconomiczone',
  ],
  overseas: ['overseas', 'export'],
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

const findCategory = text =>
  _.findKey(KEYWORDS_BY_CATEGORY, keywords =>
    keywords.includes(toKeyword(text)),
  );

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
      : (findCategory(cells.gstTreatment) ?? findCategory(cells.group));
  return omitEmpty({gstCategory, country, currency});
}
