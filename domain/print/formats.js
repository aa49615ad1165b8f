import Big from 'big.js';
import {toWords} from 'to-words/en-IN';
import {formatUnitQuantity} from '../documents/quantities.js';

const CRORE = 1e7;

/** Spells a whole-rupee total. 100 crore is One Hundred Crore, not One Arab. */
export function formatTotalInWords(total) {
  const croreCount = Math.floor(total / CRORE);
  const remainder = total % CRORE;
  const parts = [
    croreCount > 0 && `${toWords(croreCount)} Crore`,
    (remainder > 0 || croreCount === 0) && toWords(remainder),
    Number(total) === 1 ? 'Rupee Only' : 'Rupees\u00A0Only',
  ];
  return parts.filter(Boolean).join(' ');
}

/** Formats `18.00` as `18%`. */
export const formatPercent = rate => `${Big(rate).toFixed()}%`;

/** Formats 80 minutes as `1:20`. */
export const formatHours = minutes =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** Formats a line's quantity as `2.5 kg`, or as `1:20 hours` for billed time. */
export const formatQuantity = ({qty, unit, minutes}) =>
  minutes ? `${formatHours(minutes)} hours` : formatUnitQuantity({qty, unit});
