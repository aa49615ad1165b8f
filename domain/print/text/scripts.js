import {isPrintableAscii} from './characters.js';

// A subset without Poppins' Devanagari shaping tables, which slow every word.
const LATIN = {family: 'PoppinsLatin', scale: 1};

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
// Joiners, dandas and spaces stay with the script that they follow.
const SHARED_CHARACTERS = '\u200C-\u200D\u0964\u0965 ';
const RUN_PATTERN = new RegExp(
  [
    `[^${COMPLEX_RANGES}]+`,
    ...SCRIPTS.map(({range}) => `[${range}${SHARED_CHARACTERS}]+`),
  ].join('|'),
  'g',
);

const findScript = text =>
  SCRIPTS.find(script => script.pattern.test(text)) ?? LATIN;

/** Splits `text` into `{text, script}` runs that each need one font and shaper. */
export const splitScriptRuns = text =>
  isPrintableAscii(text)
    ? [{text, script: LATIN}]
    : text
        .match(RUN_PATTERN)
        .map(run => ({text: run, script: findScript(run)}));

export const listScripts = text => [
  LATIN,
  ...SCRIPTS.filter(script => script.pattern.test(text)),
];

export const getFontName = (script, weight) => `${script.family}-${weight}`;
