import _ from 'lodash';
import {reorderRuns} from '../text/bidi.js';
import {breakLines} from '../text/lineBreaking.js';
import {drawRun, measureVisibleWidth, mergeRuns} from '../text/runs.js';
import {TEXT} from '../theme.js';
import {layoutColumns} from './blocks.js';

// Poppins' cap height, in ems. Capitals are centred in the line.
const CAP_HEIGHT = 0.7;

function layoutLine(pdf, logicalRuns, width, style) {
  const mergedRuns = mergeRuns(logicalRuns);
  const runs = mergedRuns.some(run => run.script.isRightToLeft)
    ? reorderRuns(pdf, mergedRuns)
    : mergedRuns;
  const textWidth = measureVisibleWidth(pdf, runs);
  return {
    height: style.lineHeight,
    textWidth,
    draw(x, y) {
      const baseline = y + (style.lineHeight + CAP_HEIGHT * style.size) / 2;
      let left = style.align === 'right' ? x + width - textWidth : x;
      for (const run of runs) {
        drawRun(pdf, run, left, baseline);
        left += run.width;
      }
    },
  };
}

/**
 * Wraps `content` to `width` and returns a block for each line. `content` is a
 * string, null, or a list of `{text, ...styleOverrides}` spans.
 */
export function layoutText(pdf, content, width, style = TEXT.body) {
  const spans = Array.isArray(content)
    ? content.map(({text, ...format}) => ({text, style: {...style, ...format}}))
    : [{text: content ?? '', style}];
  return _.dropRightWhile(breakLines(pdf, spans, width), _.isEmpty).map(runs =>
    layoutLine(pdf, runs, width, style),
  );
}

/** Measures the width that `text` needs to stay unwrapped. */
export const measureText = (pdf, text, style) =>
  _.max(layoutText(pdf, text, Infinity, style).map(line => line.textWidth)) ??
  0;

/** Returns a block for each `[label, value]` of `facts` that has a value. */
export function layoutFacts(pdf, facts, width) {
  const knownFacts = facts.filter(([, value]) => value);
  const labelWidths = knownFacts.map(([label]) =>
    measureText(pdf, label, TEXT.secondary),
  );
  const valueLeft = Math.max(...labelWidths) + TEXT.body.lineHeight;
  return knownFacts.map(([label, value]) =>
    layoutColumns([
      {left: 0, blocks: layoutText(pdf, label, valueLeft, TEXT.secondary)},
      {left: valueLeft, blocks: layoutText(pdf, value, width - valueLeft)},
    ]),
  );
}
