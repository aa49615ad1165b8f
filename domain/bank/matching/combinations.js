import _ from 'lodash';

const MAX_MATCH_COUNT = 4;

// For each size, how many of the first amounts are combined: at most 7,140 sums a size.
const POOL_SIZES = {2: 120, 3: 30, 4: 18, 5: 14};

const isWithinTolerance = (difference, count, tolerance) =>
  Math.abs(difference) <= count * tolerance;

function findOfSize(amounts, size, {target, tolerance}) {
  const poolSize = Math.min(amounts.length, POOL_SIZES[size] ?? Infinity);
  const matches = [];

  function extendCombination(indexes, start, remaining) {
    const isLast = indexes.length === size - 1;
    for (let index = start; index < poolSize; index += 1) {
      const rest = remaining - amounts[index];
      if (matches.length === MAX_MATCH_COUNT) {
        return;
      }
      if (isLast && isWithinTolerance(rest, size, tolerance)) {
        matches.push([...indexes, index]);
      } else if (!isLast && rest > 0) {
        extendCombination([...indexes, index], index + 1, rest);
      }
    }
  }

  extendCombination([], 0, target);
  return matches;
}

/** Finds consecutive amounts, however many, with a sliding window. */
function findRuns(amounts, {target, tolerance}) {
  const runs = [];
  let start = 0;
  let sum = 0;
  for (let end = 1; end <= amounts.length; end += 1) {
    sum += amounts[end - 1];
    while (sum - target > (end - start) * tolerance) {
      sum -= amounts[start];
      start += 1;
    }
    const isMatch = isWithinTolerance(sum - target, end - start, tolerance);
    if (isMatch && runs.length < MAX_MATCH_COUNT) {
      runs.push(_.range(start, end));
    }
  }
  return runs;
}

/**
 * Returns lists of indexes whose `amounts` (integers) add up to `target`, give or
 * take `tolerance` for each. Smaller and earlier combinations come first.
 */
export function findCombinations(amounts, {maxSize, ...goal}) {
  const matches = [];
  for (let size = 1; size <= maxSize; size += 1) {
    const hasSmallerMatch = matches.length > 0;
    matches.push(...findOfSize(amounts, size, goal));
    if (hasSmallerMatch) {
      break;
    }
  }
  return _.uniqBy([...matches, ...findRuns(amounts, goal)], String);
}
