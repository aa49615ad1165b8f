// Zero-width and direction marks, which contacts apps, chats and PDFs add to copied text.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** For codes, numbers and addresses only: names in Indic scripts need their joiners. */
export const removeInvisibleCharacters = text =>
  text.replace(INVISIBLE_CHARACTERS, '').trim();

/** Removes the spaces and dashes that people group a code with. */
export const removeSeparators = text =>
  removeInvisibleCharacters(text).replace(/[\s\u2010-\u2015-]/g, '');
