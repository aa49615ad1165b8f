import {TASK_STATUSES} from '@kaambahi/domain/projects/status';
import _ from 'lodash';
import {
  findNearestRow,
  findVisibleColumn,
  getCardLeft,
  getEdgeDirection,
  getRowTop,
  getScrollVelocity,
} from './boardLayout';

const EDGE_DELAY_MS = 300;
const EDGE_REPEAT_MS = 900;
// The grip is near the right edge, so a drag must travel sideways before that edge counts.
const MIN_EDGE_TRAVEL = 16;

/**
 * Tracks one drag. `getBoard()` returns the current
 * `{layout, columns, columnRefs, firstColumnIndex, showColumn}`.
 */
export function createDragSession(task, getBoard) {
  const origin = findCardOrigin(task, getBoard());
  let pointer;
  let canScrollColumn = false;
  let edgeWaitMs = EDGE_DELAY_MS;

  function findTarget() {
    const {layout, columns, columnRefs, firstColumnIndex} = getBoard();
    const status =
      TASK_STATUSES[firstColumnIndex + findVisibleColumn(layout, pointer.x)];
    // A column that started out of view may not have mounted its cards yet.
    const contentTop =
      origin.y +
      pointer.translationY +
      (columnRefs[status].current?.getOffset() ?? 0);
    const otherTasks = _.reject(columns[status], {id: task.id});
    return {
      status,
      index: findNearestRow(layout, contentTop, otherTasks.length),
    };
  }

  function scrollColumn(elapsedMs) {
    const {layout, columnRefs} = getBoard();
    const velocity = getScrollVelocity(layout, origin.y + pointer.translationY);
    // A card that starts in a margin scrolls only after moving towards that edge, or out of the margin.
    canScrollColumn ||=
      velocity === 0 ||
      Math.sign(velocity) * pointer.translationY >= MIN_EDGE_TRAVEL;
    if (canScrollColumn && velocity !== 0) {
      columnRefs[findTarget().status].current?.scrollBy(velocity * elapsedMs);
    }
  }

  function scrollBoard(elapsedMs) {
    const {layout, showColumn} = getBoard();
    const direction = getEdgeDirection(layout, pointer.x);
    const isAtEdge = direction * pointer.translationX >= MIN_EDGE_TRAVEL;
    edgeWaitMs = isAtEdge ? edgeWaitMs - elapsedMs : EDGE_DELAY_MS;
    if (edgeWaitMs <= 0) {
      edgeWaitMs = EDGE_REPEAT_MS;
      showColumn(TASK_STATUSES.indexOf(findTarget().status) + direction);
    }
  }

  return {
    task,
    findTarget,

    /** Takes `{x, translationX, translationY}`, and returns the card's position on the board. */
    movePointer(nextPointer) {
      pointer = nextPointer;
      return {
        x: origin.x + pointer.translationX,
        y: origin.y + pointer.translationY,
      };
    },

    scrollAtEdges(elapsedMs) {
      scrollColumn(elapsedMs);
      scrollBoard(elapsedMs);
    },
  };
}

function findCardOrigin(
  {id, status},
  {layout, columns, columnRefs, firstColumnIndex},
) {
  return {
    x: getCardLeft(layout, TASK_STATUSES.indexOf(status) - firstColumnIndex),
    y:
      getRowTop(layout, _.findIndex(columns[status], {id})) -
      columnRefs[status].current.getOffset(),
  };
}
