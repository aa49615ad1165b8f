/** The portal's shortest name, city, description or second address line. */
export const MIN_TEXT_LENGTH = 3;

/** Returns `text` on one line, without the double quotes and backslashes that the portal refuses. */
export const toPortalText = text =>
  (text ?? '')
    .replace(/"/g, "'")
    .replace(/\\/g, '/')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();

/** Slices by code point, so that no surrogate pair is split. */
export const sliceText = (text, start, end) =>
  [...text].slice(start, end).join('').trim();

export const isLongEnough = text => [...text].length >= MIN_TEXT_LENGTH;
