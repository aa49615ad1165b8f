const PRINTABLE_ASCII = /^[ -~]*$/;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const BREAKING_SPACE = /[^\S\n\u00A0\uFEFF]/g;
// Older pictographs that are text by default, such as ©, ✔ and ☎, are in the fonts and stay.
const EMOJI =
  /(?:\p{Emoji_Presentation}|(?![\u00A9-\u2BFF])\p{Extended_Pictographic}|\u20E3)\uFE0F?(?:\u200D\p{Extended_Pictographic}\uFE0F?)*/gu;
// The two joiners are kept because they select Indic and Urdu letter forms.
const INVISIBLE =
  /(?!\n|\u200C|\u200D)[\p{Cc}\p{Surrogate}\p{Default_Ignorable_Code_Point}]/gu;
// Dotted, full-width and mathematical Latin letters, which Poppins lacks.
const LATIN_VARIANT =
  /[\u1E00-\u1EFF\uFB00-\uFB06\uFF01-\uFF5E\u{1D400}-\u{1D7FF}]/gu;
const COMBINING_MARK = /\p{M}/gu;

const SYMBOL_SUBSTITUTES = {
  '\u2010': '-',
  '\u2011': '-',
  '′': "'",
  '″': '"',
  '→': '->',
  '←': '<-',
  '↔': '<->',
  '●': '•',
  '▪': '•',
  '◦': '•',
  '№': 'No.',
  '✅': '✓',
  '❌': '✗',
  '❎': '✗',
};
const SYMBOL = new RegExp(Object.keys(SYMBOL_SUBSTITUTES).join('|'), 'g');

export const isPrintableAscii = text => PRINTABLE_ASCII.test(text);

/**
 * Rewrites `text` in characters that the fonts have, and drops emoji. Letters
 * of an unsupported script stay, and print as the missing-glyph box.
 */
export function normaliseCharacters(text) {
  if (isPrintableAscii(text)) {
    return text;
  }
  return text
    .normalize('NFC')
    .replace(LINE_BREAK, '\n')
    .replace(BREAKING_SPACE, ' ')
    .replace(SYMBOL, symbol => SYMBOL_SUBSTITUTES[symbol])
    .replace(EMOJI, '')
    .replace(INVISIBLE, '')
    .replace(LATIN_VARIANT, letter =>
      letter.normalize('NFKD').replace(COMBINING_MARK, ''),
    );
}
