import createBidi from 'bidi-js';
import _ from 'lodash';
import {measureRun} from './runs.js';

const bidi = createBidi();

// fontkit reverses the letters of a word itself. Digits, punctuation and
// spaces each have their own direction, so they are ordered one by one.
const WORD_OR_CHARACTER = /(?:[\p{L}\p{M}]|\u200C|\u200D)+|./gu;

/** Puts the runs of a line that has right-to-left text into visual order. */
export function reorderRuns(pdf, runs) {
  const lineText = runs.map(run => run.text).join('');
  const embedding = bidi.getEmbeddingLevels(lineText, 'ltr');

  const runsByCharacter = [];
  for (const run of runs) {
    for (const segment of run.text.match(WORD_OR_CHARACTER)) {
      const isRightToLeft = embedding.levels[runsByCharacter.length] % 2 === 1;
      const text =
        (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
      const segmentRun = measureRun(pdf, {...run, text});
      runsByCharacter.push(...Array(segment.length).fill(segmentRun));
    }
  }

  for (const [start, end] of bidi.getReorderSegments(lineText, embedding)) {
    const reversed = runsByCharacter.slice(start, end + 1).reverse();
    runsByCharacter.splice(start, reversed.length, ...reversed);
  }
  return _.uniq(runsByCharacter);
}
