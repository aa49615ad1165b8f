import _ from 'lodash';

export const MAX_ORDER = 1e15;

// Relative to the orders' magnitude, and far above a double's precision of 2e-16.
const MIN_RELATIVE_GAP = 1e-13;

/** Returns the order that follows `lastOrder`, which is nullish in an empty column. */
export const getOrderAfter = lastOrder =>
  Math.min((lastOrder ?? 0) + 1, MAX_ORDER);

/**
 * Returns `count` evenly spaced orders between two exclusive bounds, or null if
 * they would be too dense. A bound is undefined at the end of a column.
 */
function spreadOrders(lowerBound, upperBound, count) {
  const start = lowerBound ?? (upperBound ?? count + 1) - count - 1;
  const end = upperBound ?? start + count + 1;
  const gap = (end - start) / (count + 1);
  const magnitude = Math.max(1, Math.abs(start), Math.abs(end));
  // A longer run must be sparser, which keeps renumbering it rare.
  const minGap = magnitude * MIN_RELATIVE_GAP * count ** 2;
  const isWholeColumn = lowerBound === undefined && upperBound === undefined;
  return gap >= minGap || isWholeColumn
    ? _.times(count, index => start + gap * (index + 1))
    : null;
}

/**
 * Plans the insertion of a task at `index` of `column`, a sorted list without
 * that task. Returns its `order`, and the `{id, order}` of the neighbours that
 * must be renumbered when no float fits between them.
 */
export function planInsertion(column, index) {
  for (let radius = 0; ; radius = Math.max(1, radius * 2)) {
    const start = Math.max(0, index - radius);
    const neighbours = column.slice(start, index + radius);
    const orders = spreadOrders(
      column[start - 1]?.order,
      column[index + radius]?.order,
      neighbours.length + 1,
    );
    if (orders) {
      const [order] = _.pullAt(orders, index - start);
      const renumbered = _.zipWith(neighbours, orders, ({id}, newOrder) => ({
        id,
        order: newOrder,
      }));
      return {order, renumbered};
    }
  }
}
