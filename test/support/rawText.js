import {readdirSync} from 'node:fs';
import path from 'node:path';

const NAMESPACES = readdirSync('src/translations/en')
  .map(fileName => path.parse(fileName).name)
  .concat('refusals');

// i18next returns the key when it has no translation. `clients.csv` is a file name.
const TRANSLATION_KEY = `\\b(${NAMESPACES.join('|')})\\.(?!(csv|xlsx?|pdf)\\b)[a-z]`;

/** Matches a missing translation, an unfilled placeholder or a stringified non-value. */
export const RAW_TEXT = new RegExp(
  `${TRANSLATION_KEY}|\\{\\{\\w+\\}\\}|\\bundefined\\b|\\bNaN\\b|\\[object |Invalid Date`,
);
