// A block is `{height, draw(x, y)}`: measured content that never splits across
// pages. Content that may split is a list of blocks.

import _ from 'lodash';
import {COLORS, INSET, RADIUS, resolveColor, SECTION_GAP} from '../theme.js';

const RULE_THICKNESS = 0.6;
const MIN_SPLIT_LINE_COUNT = 3;

export const sumHeights = blocks => _.sumBy(blocks, 'height');

export const createSpacer = height => ({
  height,
  draw: _.noop,
  isSpacer: true,
  keepsWithNext: true,
});

export const keepWithNext = block => ({...block, keepsWithNext: true});

export const keepLastWithNext = blocks => [
  ...blocks.slice(0, -1),
  ...blocks.slice(-1).map(keepWithNext),
];

/** Lets `lines` split across pages only with several lines on each side. */
export const preventOrphans = lines =>
  lines.map((line, index) => {
    const shorterSideCount = Math.min(index + 1, lines.length - index - 1);
    return _.inRange(shorterSideCount, 1, MIN_SPLIT_LINE_COUNT)
      ? keepWithNext(line)
      : line;
  });

/** Concatenates lists of blocks, with a gap between those that are not empty. */
export const joinSections = (sections, gap = SECTION_GAP) =>
  sections
    .filter(blocks => blocks.length > 0)
    .flatMap(blocks => [createSpacer(gap), ...blocks])
    .slice(1);

/** Combines `blocks` into one, top to bottom. */
export const stackBlocks = blocks => ({
  height: sumHeights(blocks),
  draw(x, y) {
    let top = y;
    for (const block of blocks) {
      block.draw(x, top);
      top += block.height;
    }
  },
});

/** Combines `{left, blocks}` columns into one block, aligned at the top. */
export const layoutColumns = columns => ({
  height: Math.max(...columns.map(({blocks}) => sumHeights(blocks))),
  draw(x, y) {
    for (const {left, blocks} of columns) {
      stackBlocks(blocks).draw(x + left, y);
    }
  },
});

export const indentBlock = (block, indent) => ({
  ...block,
  draw: (x, y) => block.draw(x + indent, y),
});

export const layoutRule = (pdf, width) => ({
  height: RULE_THICKNESS,
  draw: (x, y) => pdf.rect(x, y, width, RULE_THICKNESS).fill(COLORS.hairline),
});

/** Puts `content`, which is `2 * INSET` narrower than `width`, on a rounded fill. */
export function layoutCard(
  pdf,
  content,
  {width, color = COLORS.ground, radius = RADIUS.card, paddingY = INSET},
) {
  const height = content.height + 2 * paddingY;
  return {
    height,
    draw(x, y) {
      pdf
        .roundedRect(x, y, width, height, radius)
        .fill(resolveColor(pdf, color));
      content.draw(x + INSET, y + paddingY);
    },
  };
}
