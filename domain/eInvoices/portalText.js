/** The portal's shortest name, city, description or second address line. */
const MIN_TEXT_LENGTH = 3;

/** Returns `text` on one line, without the double quotes and backslashes that the portal refuses. */
export const toPortalText = text =>
  (text ?? '')
    .replace(/"/g, "'")
    .replace(/\\/g, '/')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();

/** Drops the half of any surrogate pair that the slice splits. */
export const sliceText = (text, start, end) =>
  text
    .slice(start, end)
    .replace(/\p{Cs}/gu, '')
    .trim();

export const isLongEnough = text => text.length >= MIN_TEXT_LENGTH;
