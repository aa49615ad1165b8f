import _ from 'lodash';

const toContentKey = line =>
  JSON.stringify(_.sortBy(Object.entries(_.omitBy(line, _.isNil)), 0));

// The id of the hours or the expense that a line bills.
const getBilledId = line => line.timeLineId ?? line.expenseId;

// Saved lines have no ids, so two lines are taken as one if a key is equal. The surest key is first.
const KEY_FUNCTIONS = [
  getBilledId,
  (line, index) => `${index} ${toContentKey(line)}`,
  toContentKey,
  line => !getBilledId(line) && line.description,
];

/** Returns the index in `baseLines` of each of `lines`, or undefined where no key matches. */
function matchByKeys(baseLines, lines) {
  const baseIndexes = lines.map(() => undefined);
  for (const getKey of KEY_FUNCTIONS) {
    const candidatesByKey = new Map();
    for (const index of _.difference(_.range(baseLines.length), baseIndexes)) {
      const key = getKey(baseLines[index], index);
      if (key) {
        candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), index]);
      }
    }
    lines.forEach((line, index) => {
      baseIndexes[index] ??= candidatesByKey.get(getKey(line, index))?.shift();
    });
  }
  return baseIndexes;
}

/** Also matches a line that stands where an unmatched base line stood, as a reworded one does. */
function matchLines(baseLines, lines) {
  const baseIndexes = matchByKeys(baseLines, lines);
  let nextBaseIndex = 0;
  lines.forEach((line, index) => {
    const baseLine = baseLines[nextBaseIndex];
    const isVacant = baseLine && !baseIndexes.includes(nextBaseIndex);
    if (isVacant && !getBilledId(baseLine) && !getBilledId(line)) {
      baseIndexes[index] ??= nextBaseIndex;
    }
    if (baseIndexes[index] !== undefined) {
      nextBaseIndex = baseIndexes[index] + 1;
    }
  });
  return baseIndexes;
}

/**
 * Returns `lines`, an edit of `baseLines`, as an ordered map by id. A line has the same id in
 * every edit of `baseLines`: its index there, or its description if it was added.
 */
export function identifyLines(baseLines, lines) {
  const baseIndexes = matchLines(baseLines, lines);
  const additionCounts = new Map();

  function createAdditionId({description}) {
    const count = (additionCounts.get(description) ?? 0) + 1;
    additionCounts.set(description, count);
    return `${description} (${count})`;
  }

  return new Map(
    lines.map((line, index) => [
      baseIndexes[index] ?? createAdditionId(line),
      line,
    ]),
  );
}
