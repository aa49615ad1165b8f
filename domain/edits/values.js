import _ from 'lodash';

const omitBlanks = value =>
  _.isPlainObject(value) ? _.omitBy(value, _.isNil) : (value ?? null);

/** Takes null and a missing value as the same, also among an object's own fields. */
export const isSameValue = (first, second) =>
  _.isEqual(omitBlanks(first), omitBlanks(second));

/**
 * Merges a value that is taken whole from one side. `subject` describes it in the change,
 * and has at least its `path`.
 */
export function mergeWhole({base, mine, theirs}, subject, choices) {
  if (isSameValue(theirs, base) || isSameValue(theirs, mine)) {
    return {value: mine, changes: []};
  }
  const key = subject.path.join('.');
  const isConflict = !isSameValue(mine, base);
  return {
    value: !isConflict || choices[key] === 'theirs' ? theirs : mine,
    changes: [{...subject, key, mine, theirs, isConflict}],
  };
}
