import {formatIncompletePhoneNumber} from 'libphonenumber-js';

/** Formats `+919845012345` as `+91 98450 12345`, with non-breaking spaces. */
export const formatPhone = phone =>
  formatIncompletePhoneNumber(phone).replace(/ /g, '\u00A0');
