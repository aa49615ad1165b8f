import {TASK_STATUSES} from '@kaambahi/domain/projects/status';
import _ from 'lodash';
import {sizes, spacing, textVariants} from '~theme';

export const TITLE_LINE_COUNT = 2;
export const BOARD_GUTTER = spacing.lg;
// Between columns, between cards, and around a column's cards.
export const BOARD_GAP = spacing.sm;

const MIN_COLUMN_WIDTH = 240;
const SIDE_EDGE_WIDTH = 32;
const SCROLL_MARGIN = 40;
const MAX_SCROLL_POINTS_PER_MS = 1.2;

/** Cards have one height, so that positions are arithmetic and no card needs measuring. */
export function calculateBoardLayout({width, height, fontScale}) {
  const availableWidth = width - 2 * BOARD_GUTTER + BOARD_GAP;
  const visibleColumnCount = _.clamp(
    Math.floor(availableWidth / (MIN_COLUMN_WIDTH * fontScale + BOARD_GAP)),
    1,
    TASK_STATUSES.length,
  );
  const columnStride = availableWidth / visibleColumnCount;
  const titleHeight =
    TITLE_LINE_COUNT * textVariants.bodyMedium.lineHeight * fontScale;
  const detailsHeight = Math.max(
    sizes.avatarSmall,
    textVariants.caption.lineHeight * fontScale + spacing.xs,
  );
  const cardHeight = Math.ceil(
    titleHeight + spacing.xs + detailsHeight + 2 * spacing.md,
  );

  return {
    width,
    height,
    visibleColumnCount,
    columnStride,
    columnWidth: columnStride - BOARD_GAP,
    cardWidth: columnStride - 3 * BOARD_GAP,
    cardHeight,
    rowStride: cardHeight + BOARD_GAP,
  };
}

/** Returns the top of row `index` within its column's content. */
export const getRowTop = (layout, index) =>
  BOARD_GAP + index * layout.rowStride;

/** Returns the left of the cards in the visible column `visibleIndex`. */
export const getCardLeft = (layout, visibleIndex) =>
  BOARD_GUTTER + BOARD_GAP + visibleIndex * layout.columnStride;

export const findNearestRow = (layout, contentTop, maxIndex) =>
  _.clamp(Math.round((contentTop - BOARD_GAP) / layout.rowStride), 0, maxIndex);

export const findVisibleColumn = (layout, x) =>
  _.clamp(
    Math.floor((x - BOARD_GUTTER) / layout.columnStride),
    0,
    layout.visibleColumnCount - 1,
  );

/** Returns -1 at the left edge, 1 at the right edge and 0 between them. */
export const getEdgeDirection = (layout, x) =>
  Math.sign(x - _.clamp(x, SIDE_EDGE_WIDTH, layout.width - SIDE_EDGE_WIDTH));

/** Returns points per millisecond. It grows as the card nears the column's top or bottom. */
export function getScrollVelocity(layout, cardTop) {
  const overshoot =
    cardTop -
    _.clamp(
      cardTop,
      SCROLL_MARGIN,
      layout.height - layout.cardHeight - SCROLL_MARGIN,
    );
  return (
    _.clamp(overshoot / (2 * SCROLL_MARGIN), -1, 1) * MAX_SCROLL_POINTS_PER_MS
  );
}
