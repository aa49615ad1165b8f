import {isPrintableAscii} from './characters.js';

// A subset without Poppins' Devanagari shaping tables, which slow every word.
const LATIN = {family: 'PoppinsLatin', scale: 1};
// Its characters, less π and the ohm sign, which print with the other Greek letters.
const LATIN_RANGE = [
  ' -~\u00A0-\u0107\u010A-\u011B\u011E-\u0123\u0128-\u0131\u0136\u0137',
  '\u0139-\u0148\u014C-\u015B\u015E-\u0165\u0168-\u017E\u018F\u0192\u01FC\u01FD',
  '\u0218-\u021B\u0259\u02BC\u02C6\u02C7\u02C9\u02D8-\u02DD\u0964\u0965\u200C-\u200D',
  'ẀẁẂẃẄẅẼẽỲỳỸỹ–—‘’‚“”„†‡•…‰‹›⁄₨€₹₺₽ℓ™℮∂∆∏∑−∕∙√∞∫≈≠≤≥◊◌',
].join('');

// `scale` makes a small face look as large as Poppins.
const SCRIPTS = [
  {family: 'Poppins', range: '\u0900-\u0963\u0966-\u097F'},
  {family: 'NotoSansBengali', range: '\u0980-\u09FF', scale: 1.1},
  {family: 'NotoSansGurmukhi', range: '\u0A00-\u0A7F', scale: 1.15},
  {family: 'NotoSansGujarati', range: '\u0A80-\u0AFF', scale: 1.15},
  {family: 'NotoSansOriya', range: '\u0B00-\u0B7F', scale: 1.1},
  {family: 'NotoSansTamil', range: '\u0B80-\u0BFF'},
  {family: 'NotoSansTelugu', range: '\u0C00-\u0C7F'},
  {family: 'NotoSansKannada', range: '\u0C80-\u0CFF'},
  {family: 'NotoSansMalayalam', range: '\u0D00-\u0D7F'},
  {
    family: 'NotoSansArabic',
    range: '\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC',
    isRightToLeft: true,
  },
].map(script => ({
  scale: 1,
  ...script,
  isComplex: true,
  pattern: new RegExp(`[${script.range}]`),
}));

const COMPLEX_RANGES = SCRIPTS.map(script => script.range).join('');

// Greek, Cyrillic, rarer Latin letters and symbols. It takes whatever no other font has.
const FALLBACK = {
  family: 'NotoSansFallback',
  scale: 1,
  pattern: new RegExp(`[^${LATIN_RANGE}${COMPLEX_RANGES}]`),
};
const NON_LATIN_SCRIPTS = [...SCRIPTS, FALLBACK];

// Joiners, dandas and spaces stay with the script that they follow.
const SHARED_CHARACTERS = '\u200C-\u200D\u0964\u0965 ';
const RUN_PATTERN = new RegExp(
  [
    `[${LATIN_RANGE}]+`,
    `${FALLBACK.pattern.source}+`,
    ...SCRIPTS.map(({range}) => `[${range}${SHARED_CHARACTERS}]+`),
  ].join('|'),
  'g',
);

const findScript = text =>
  NON_LATIN_SCRIPTS.find(script => script.pattern.test(text)) ?? LATIN;

/** Splits `text` into `{text, script}` runs that each need one font and shaper. */
export const splitScriptRuns = text =>
  isPrintableAscii(text)
    ? [{text, script: LATIN}]
    : text
        .match(RUN_PATTERN)
        .map(run => ({text: run, script: findScript(run)}));

export const listScripts = text => [
  LATIN,
  ...NON_LATIN_SCRIPTS.filter(script => script.pattern.test(text)),
];

export const getFontName = (script, weight) => `${script.family}-${weight}`;
