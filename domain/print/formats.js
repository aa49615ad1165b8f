import Big from 'big.js';
import _ from 'lodash';
import {toWords} from 'to-words/en-IN';
import {toWords as toInternationalWords} from 'to-words/en-US';
import {CURRENCIES, isForeign} from '../currencies.js';
import {formatUnitQuantity} from '../documents/quantities.js';
import {roundMoney} from '../money.js';

const CRORE = 1e7;

/** 100 crore is One Hundred Crore, not One Arab. */
function listRupeeWords(rupees, paise) {
  const croreCount = Math.floor(rupees / CRORE);
  const remainder = rupees % CRORE;
  return [
    croreCount > 0 && `${toWords(croreCount)} Crore`,
    (remainder > 0 || croreCount === 0) && toWords(remainder),
    rupees === 1 ? 'Rupee' : 'Rupees',
    paise > 0 && `and ${toWords(paise)} ${paise === 1 ? 'Paisa' : 'Paise'}`,
  ];
}

const listForeignWords = (units, hundredths, {name, pluralName}) => [
  toInternationalWords(units),
  hundredths > 0 && `and ${hundredths}/100`,
  units === 1 && hundredths === 0 ? name : pluralName,
];

export function formatTotalInWords(total, currency) {
  const [units, hundredths] = roundMoney(total).split('.').map(Number);
  const words = isForeign({currency})
    ? listForeignWords(units, hundredths, CURRENCIES[currency])
    : listRupeeWords(units, hundredths);
  return `${_.compact(words).join(' ')}\u00A0Only`;
}

/** Formats the label of amounts that have no symbol, as `Rate (₹)` or `Rate (USD)`. */
export const formatAmountLabel = (label, currency) =>
  `${label} (${isForeign({currency}) ? currency : '₹'})`;

/** Formats `18.00` as `18%`. */
export const formatPercent = rate => `${Big(rate).toFixed()}%`;

/** Formats 65 minutes as `1 h 05 min`. A reader would take `1:05` for 1.05 hours. */
export function formatHours(minutes) {
  const hours = Math.floor(minutes / 60);
  return hours > 0
    ? `${hours} h ${_.padStart(minutes % 60, 2, '0')} min`
    : `${minutes} min`;
}

/** Formats a line's quantity as `2.5 kg`, or as `1 h 20 min` for billed time. */
export const formatQuantity = ({qty, unit, minutes}) =>
  minutes ? formatHours(minutes) : formatUnitQuantity({qty, unit});

export const METHOD_PHRASES = {
  bank: 'by bank',
  upi: 'by UPI',
  cash: 'in cash',
  card: 'by card',
  link: 'by payment link',
};

/** Tells the client why no tax is in their total, by `taxOption`. */
export const UNBILLED_TAX_NOTES = {
  lut: 'Zero-rated under a Letter of Undertaking: no GST is charged.',
  igst_borne: 'The supplier pays the IGST. It is not part of the total.',
  reverse_charge:
    'The recipient pays the GST to the government, under reverse charge. It is not part of the total.',
};
