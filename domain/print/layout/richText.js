import {CONTENT_WIDTH, TEXT} from '../theme.js';
import {
  createSpacer,
  indentBlock,
  keepWithNext,
  layoutColumns,
  preventOrphans,
} from './blocks.js';
import {layoutText} from './text.js';

const LIST_INDENT = 20;
const MAX_LIST_DEPTH = 6;
const MARKER = {width: 40, gap: 6, style: {...TEXT.prose, align: 'right'}};
const GAPS = {beforeHeading: 12, paragraph: 7, tight: 2};

function getGapBetween(previous, paragraph) {
  if (paragraph.isHeading) {
    return GAPS.beforeHeading;
  }
  const isWithinList = previous.listDepth > 0 && paragraph.listDepth > 0;
  return previous.isHeading || isWithinList ? GAPS.tight : GAPS.paragraph;
}

function layoutParagraph(pdf, {spans, isHeading, listDepth, marker}) {
  const indent = Math.min(listDepth, MAX_LIST_DEPTH) * LIST_INDENT;
  const style = isHeading ? TEXT.heading : TEXT.prose;
  const lines = layoutText(pdf, spans, CONTENT_WIDTH - indent, style).map(
    line => indentBlock(line, indent),
  );
  if (marker) {
    lines[0] = layoutColumns([
      {
        left: indent - MARKER.gap - MARKER.width,
        blocks: layoutText(pdf, marker, MARKER.width, MARKER.style),
      },
      {left: 0, blocks: lines.slice(0, 1)},
    ]);
  }
  return isHeading ? lines.map(keepWithNext) : preventOrphans(lines);
}

/** Lays out the result of `parseRichText` across the page. */
export const layoutRichText = (pdf, paragraphs) =>
  paragraphs.flatMap((paragraph, index) => [
    createSpacer(
      index > 0 ? getGapBetween(paragraphs[index - 1], paragraph) : 0,
    ),
    ...layoutParagraph(pdf, paragraph),
  ]);
