import _ from 'lodash';
import {normaliseCharacters} from './characters.js';
import {measureRun, measureVisibleWidth, sumWidths} from './runs.js';
import {splitScriptRuns} from './scripts.js';

const LINE_BREAK = '\n';
// A token keeps one trailing space, as pdfkit's shaping cache does. Its length
// is capped because shaping time grows faster than the length of a string.
const TOKEN = /[^ \n]{1,200} ?| |\n/gu;
// A character with its marks and the consonants that a virama joins to it.
const CLUSTER =
  /.(?:(?:\u094D|\u09CD|\u0A4D|\u0ACD|\u0B4D|\u0C4D|\u0CCD|\u0D4D)\u200D?\p{L}|\p{M}|\u200C|\u200D){0,6} ?/gu;
const WIDTH_TOLERANCE = 0.01;
const LONG_WORD_LENGTH = 24;

/** Returns line breaks and words. A word is a list of unmeasured runs and may cross spans. */
function splitWords(spans) {
  const words = [];
  let isInsideWord = false;
  for (const {text, style} of spans) {
    for (const token of normaliseCharacters(text).match(TOKEN) ?? []) {
      if (token === LINE_BREAK) {
        words.push(LINE_BREAK);
        isInsideWord = false;
      } else if (isInsideWord || token !== ' ') {
        const word = isInsideWord ? words.pop() : [];
        for (const run of splitScriptRuns(token)) {
          word.push({style, ...run});
        }
        words.push(word);
        isInsideWord = !token.endsWith(' ');
      }
    }
  }
  return words;
}

const splitClusters = (pdf, word) =>
  word.flatMap(run =>
    run.text.match(CLUSTER).map(text => [measureRun(pdf, {...run, text})]),
  );

const isWiderThan = (pdf, runs, width) =>
  measureVisibleWidth(pdf, runs) > width + WIDTH_TOLERANCE;

/** Returns `word` as measured segments: itself, or its clusters if it is wider than `width`. */
function measureWord(pdf, word, width) {
  // Clusters repeat and are cached, so a long word is found too wide without being shaped.
  if (_.sumBy(word, run => run.text.length) > LONG_WORD_LENGTH) {
    const clusters = splitClusters(pdf, word);
    if (isWiderThan(pdf, clusters.flat(), width)) {
      return clusters;
    }
  }
  const runs = word.map(run => measureRun(pdf, run));
  return isWiderThan(pdf, runs, width) ? splitClusters(pdf, word) : [runs];
}

/**
 * Wraps `{text, style}` spans to `width` and returns each line's runs. A word
 * wider than a line breaks between clusters.
 */
export function breakLines(pdf, spans, width) {
  const lines = [[]];
  let usedWidth = 0;

  function startLine() {
    lines.push([]);
    usedWidth = 0;
  }

  function appendSegment(runs) {
    if (usedWidth > 0 && isWiderThan(pdf, runs, width - usedWidth)) {
      startLine();
    }
    lines[lines.length - 1].push(...runs);
    usedWidth += sumWidths(runs);
  }

  for (const word of splitWords(spans)) {
    if (word === LINE_BREAK) {
      startLine();
    } else {
      measureWord(pdf, word, width).forEach(appendSegment);
    }
  }
  // Consecutive blank lines count as one, so that they cannot fill pages.
  return lines.filter(
    (line, index) => line.length > 0 || lines[index - 1]?.length > 0,
  );
}
