import _ from 'lodash';

export const HOME_CURRENCY = 'INR';

const DEFAULT_FOREIGN_CURRENCY = 'USD';
const EURO_COUNTRIES =
  'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

const defineCurrency = (name, pluralName, symbol) => ({
  name,
  pluralName,
  symbol,
});

/** By ISO 4217 code. Amounts have two decimals, so no currency with three is listed. */
export const CURRENCIES = {
  INR: defineCurrency('Indian Rupee', 'Indian Rupees', '₹'),
  USD: defineCurrency('US Dollar', 'US Dollars', '$'),
  EUR: defineCurrency('Euro', 'Euros', '€'),
  GBP: defineCurrency('Pound Sterling', 'Pounds Sterling', '£'),
  AED: defineCurrency('UAE Dirham', 'UAE Dirhams'),
  AUD: defineCurrency('Australian Dollar', 'Australian Dollars', 'A$'),
  BRL: defineCurrency('Brazilian Real', 'Brazilian Reais'),
  CAD: defineCurrency('Canadian Dollar', 'Canadian Dollars', 'CA$'),
  CHF: defineCurrency('Swiss Franc', 'Swiss Francs'),
  CNY: defineCurrency('Chinese Yuan', 'Chinese Yuan'),
  CZK: defineCurrency('Czech Koruna', 'Czech Korunas'),
  DKK: defineCurrency('Danish Krone', 'Danish Kroner'),
  HKD: defineCurrency('Hong Kong Dollar', 'Hong Kong Dollars', 'HK$'),
  ILS: defineCurrency('Israeli Shekel', 'Israeli Shekels'),
  JPY: defineCurrency('Japanese Yen', 'Japanese Yen'),
  KES: defineCurrency('Kenyan Shilling', 'Kenyan Shillings'),
  MUR: defineCurrency('Mauritian Rupee', 'Mauritian Rupees'),
  MXN: defineCurrency('Mexican Peso', 'Mexican Pesos'),
  MYR: defineCurrency('Malaysian Ringgit', 'Malaysian Ringgit'),
  NOK: defineCurrency('Norwegian Krone', 'Norwegian Kroner'),
  NZD: defineCurrency('New Zealand Dollar', 'New Zealand Dollars', 'NZ$'),
  PHP: defineCurrency('Philippine Peso', 'Philippine Pesos'),
  PLN: defineCurrency('Polish Zloty', 'Polish Zlotys'),
  QAR: defineCurrency('Qatari Riyal', 'Qatari Riyals'),
  SAR: defineCurrency('Saudi Riyal', 'Saudi Riyals'),
  SEK: defineCurrency('Swedish Krona', 'Swedish Kronor'),
  SGD: defineCurrency('Singapore Dollar', 'Singapore Dollars', 'S$'),
  THB: defineCurrency('Thai Baht', 'Thai Baht'),
  ZAR: defineCurrency('South African Rand', 'South African Rand'),
};

export const CURRENCY_CODES = Object.keys(CURRENCIES);

/** True for a client, document, receipt or allocation that is not in rupees. */
export const isForeign = ({currency = HOME_CURRENCY}) =>
  currency !== HOME_CURRENCY;

/** Returns the code of a currency that has no symbol. */
export const getCurrencySymbol = (currency = HOME_CURRENCY) =>
  CURRENCIES[currency].symbol ?? currency;

/** A national currency's code starts with its country's. */
export const proposeCurrency = country =>
  EURO_COUNTRIES.includes(country)
    ? 'EUR'
    : (CURRENCY_CODES.find(code => _.startsWith(code, country)) ??
      DEFAULT_FOREIGN_CURRENCY);
