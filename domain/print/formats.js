import Big from 'big.js';
import _ from 'lodash';
import {toWords} from 'to-words/en-IN';
import {formatUnitQuantity} from '../documents/quantities.js';
import {roundMoney} from '../money.js';

const CRORE = 1e7;

/** Spells an amount. 100 crore is One Hundred Crore, not One Arab. */
export function formatTotalInWords(total) {
  const [rupees, paise] = roundMoney(total).split('.').map(Number);
  const croreCount = Math.floor(rupees / CRORE);
  const remainder = rupees % CRORE;
  const words = _.compact([
    croreCount > 0 && `${toWords(croreCount)} Crore`,
    (remainder > 0 || croreCount === 0) && toWords(remainder),
    rupees === 1 ? 'Rupee' : 'Rupees',
    paise > 0 && `and ${toWords(paise)} ${paise === 1 ? 'Paisa' : 'Paise'}`,
  ]);
  return `${words.join(' ')}\u00A0Only`;
}

/** Formats `18.00` as `18%`. */
export const formatPercent = rate => `${Big(rate).toFixed()}%`;

/** Formats 80 minutes as `1:20`. */
export const formatHours = minutes =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** Formats a line's quantity as `2.5 kg`, or as `1:20 hours` for billed time. */
export const formatQuantity = ({qty, unit, minutes}) =>
  minutes ? `${formatHours(minutes)} hours` : formatUnitQuantity({qty, unit});

export const METHOD_PHRASES = {
  bank: 'by bank',
  upi: 'by UPI',
  cash: 'in cash',
  card: 'by card',
  link: 'by payment link',
};
