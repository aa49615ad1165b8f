// A run is `{text, script, style, width}`: text in one font, size and colour.

import {resolveColor} from '../theme.js';
import {isPrintableAscii} from './characters.js';
import {getFontName} from './scripts.js';

const ITALIC_DEGREES = 10;

const selectFont = (pdf, {script, style}) =>
  pdf.font(getFontName(script, style.weight), style.size * script.scale);

// Widths in ems, by weight and character code.
const asciiWidths = {Regular: [], SemiBold: []};

// Poppins has no Latin kerning or ligatures, so a sum is exact without shaping.
function measureAscii(pdf, run, text) {
  const {weight, size} = run.style;
  const widths = asciiWidths[weight];
  let total = 0;
  for (const character of text) {
    const code = character.charCodeAt(0);
    widths[code] ??= selectFont(pdf, run).fontSize(1).widthOfString(character);
    total += widths[code];
  }
  return total * size;
}

const measureInFontOf = (pdf, run, text) =>
  !run.script.isComplex && isPrintableAscii(text)
    ? measureAscii(pdf, run, text)
    : selectFont(pdf, run).widthOfString(text);

export function measureRun(pdf, run) {
  const {text, script, style} = run;
  return {text, script, style, width: measureInFontOf(pdf, run, text)};
}

export const sumWidths = runs => runs.reduce((sum, run) => sum + run.width, 0);

/** Measures `runs` without a trailing space, which may hang past the margin. */
export function measureVisibleWidth(pdf, runs) {
  const lastRun = runs[runs.length - 1];
  const trailingWidth = lastRun?.text.endsWith(' ')
    ? measureInFontOf(pdf, lastRun, ' ')
    : 0;
  return sumWidths(runs) - trailingWidth;
}

/** Joins neighbours of the same script and style, to draw them in one call. */
export function mergeRuns(runs) {
  const mergedRuns = [];
  for (const run of runs) {
    const previous = mergedRuns[mergedRuns.length - 1];
    if (previous?.script === run.script && previous.style === run.style) {
      previous.text += run.text;
      previous.width += run.width;
    } else {
      mergedRuns.push({...run});
    }
  }
  return mergedRuns;
}

function drawGlyphs(pdf, run, x, baseline) {
  const {color, isItalic, link} = run.style;
  selectFont(pdf, run)
    .fillColor(resolveColor(pdf, color))
    .text(run.text, x, baseline, {
      lineBreak: false,
      measuredWidth: run.width,
      baseline: 'alphabetic',
      oblique: isItalic && ITALIC_DEGREES,
      link,
      underline: Boolean(link),
      underlineOffset: -1,
    });
}

export function drawRun(pdf, run, x, baseline) {
  if (!run.script.isComplex) {
    drawGlyphs(pdf, run, x, baseline);
    return;
  }
  // Shaping reorders glyphs, so search and copy need the original text.
  pdf.save().markContent('Span', {actual: run.text});
  drawGlyphs(pdf, run, x, baseline);
  // Poppler places that text by the matrix at the span's end, so it must be the
  // flipped one in which pdfkit draws glyphs.
  pdf.transform(1, 0, 0, -1, 0, pdf.page.height).endMarkedContent().restore();
}
