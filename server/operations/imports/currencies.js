import {
  CURRENCIES,
  getCurrencySymbol,
  HOME_CURRENCY,
  isForeign,
} from '@kaambahi/domain/currencies';
import {EXCHANGE_RATE_SCALE} from '@kaambahi/domain/exchangeRates';
import {parseDecimal} from '@kaambahi/domain/money';
import {exchangeRateField} from '@kaambahi/domain/schemas/numberFields';
import _ from 'lodash';
import {quoteText, RowError, toKeyword} from '../../spreadsheets/cells.js';

const RUPEE_KEYWORDS = ['rs', 'rupee', 'rupees'];

const CODES_BY_KEYWORD = new Map([
  ...RUPEE_KEYWORDS.map(keyword => [keyword, HOME_CURRENCY]),
  ..._.flatMap(CURRENCIES, ({name, pluralName}, code) =>
    [code, name, pluralName].map(text => [toKeyword(text), code]),
  ),
]);

/** Returns the code that `text` names, or undefined. `$` alone could be any of several currencies. */
export const findCurrency = text =>
  text === getCurrencySymbol(HOME_CURRENCY)
    ? HOME_CURRENCY
    : CODES_BY_KEYWORD.get(toKeyword(text));

/** Returns undefined for an empty cell. */
export function readCurrency(text) {
  const currency = findCurrency(text);
  if (text && !currency) {
    throw new RowError(
      `The currency ${quoteText(text)} is not recognised. Write its code, like USD.`,
    );
  }
  return currency;
}

export function assertRupees(text) {
  if (text && findCurrency(text) !== HOME_CURRENCY) {
    throw new RowError(
      `The currency is ${quoteText(text)}. Only rupees can be imported.`,
    );
  }
}

export function assertClientCurrency(client, currency) {
  if (currency !== client.currency) {
    throw new RowError(
      `${quoteText(client.name)} is billed in ${client.currency}, but this row is in ${currency}. Correct the currency of the row or of the client.`,
    );
  }
}

function readExchangeRate(text, currency) {
  if (!text) {
    throw new RowError(
      `The exchange rate is missing. Enter the rupees for 1 ${currency} on this row’s date.`,
    );
  }
  // Zoho writes six decimals.
  const roundedRate = parseDecimal(text)?.toFixed(EXCHANGE_RATE_SCALE);
  const {data, error} = exchangeRateField.safeParse(roundedRate ?? text);
  if (error) {
    throw new RowError(
      `Exchange rate ${quoteText(text)}: ${error.issues[0].message}`,
    );
  }
  return data;
}

/** Returns the `{currency, exchangeRate}` of a row's amounts. A row that names no currency is in rupees. */
export function readValuation(cells) {
  const currency = readCurrency(cells.currency) ?? HOME_CURRENCY;
  return {
    currency,
    exchangeRate: isForeign({currency})
      ? readExchangeRate(cells.exchangeRate, currency)
      : null,
  };
}

/** Removes the code or symbol of the row's own currency from the cells of `amountFields`. */
export function removeCurrencyMarks(cells, amountFields) {
  const currency = findCurrency(cells.currency);
  if (!isForeign({currency})) {
    return cells;
  }
  const mark = new RegExp(
    ` ?(${currency}|${_.escapeRegExp(getCurrencySymbol(currency))}) ?`,
    'i',
  );
  return _.mapValues(cells, (text, field) =>
    amountFields.includes(field) ? text.replace(mark, '') : text,
  );
}
