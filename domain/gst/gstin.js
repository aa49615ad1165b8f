import _ from 'lodash';
import {removeSeparators} from '../text.js';
import {STATE_CODES} from './states.js';

const RADIX = 36;

export const GSTIN_PATTERN = /^\d{2}[0-9A-Z]{13}$/;

export const normaliseGstin = text => removeSeparators(text).toUpperCase();

/** Returns the state code that `text` starts with, or null. */
export function getGstinStateCode(text) {
  const prefix = normaliseGstin(text).slice(0, 2);
  return STATE_CODES.includes(prefix) ? prefix : null;
}

/** Calculates the 15th character from the first 14 (Luhn mod 36). */
export function calculateCheckCharacter(gstin) {
  const products = [...gstin.slice(0, 14)].map(
    (character, index) =>
      parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2),
  );
  const sum = _.sumBy(
    products,
    product => Math.floor(product / RADIX) + (product % RADIX),
  );
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase();
}

export const hasValidCheckCharacter = gstin =>
  gstin[14] === calculateCheckCharacter(gstin);

// What may stand between the state code and the check character of a recipient.
const REGISTRATION_PATTERNS = [
  /^[A-Z]{5}\d{4}[A-Z][1-9A-Z][Z1-9A-J]$/, // Taxpayer, by PAN
  /^[A-Z]{4}\d{5}[A-Z][1-9A-Z]D$/, // Tax deductor, by TAN
  /^\d{2}[A-Z]{3}\d{5}(UN|ON|NR)$/, // UN body, other notified person, non-resident
];

export const hasGstinLayout = gstin =>
  REGISTRATION_PATTERNS.some(pattern => pattern.test(gstin.slice(2, 14)));

/** Applies the offline tool's checks. Only the portal knows whether `gstin` is registered. */
export const isWellFormedGstin = gstin =>
  hasGstinLayout(gstin) && hasValidCheckCharacter(gstin);
