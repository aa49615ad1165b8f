import {
  formatIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** Formats `+919845012345` as `+91 98450 12345`, with non-breaking spaces. */
export const formatPhone = phone =>
  formatIncompletePhoneNumber(phone).replace(/ /g, '\u00A0');

/** Adds the calling code of `country` to a number written without one. Other text is returned as it is. */
export const addCallingCode = (text, country) =>
  parsePhoneNumberFromString(text, {defaultCountry: country, extract: false})
    ?.number ?? text;
