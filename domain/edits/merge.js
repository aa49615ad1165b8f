import _ from 'lodash';
import {applyDiscountPercent} from '../documents/percentDiscount.js';
import {mergeLines} from './mergeLines.js';
import {mergeWhole} from './values.js';

const isStringList = value => Array.isArray(value) && value.every(_.isString);

/** Applies their additions and removals to my list, which cannot conflict. */
function mergeSet({base = [], mine, theirs}, path) {
  const merged = _.difference(
    _.union(mine, _.difference(theirs, base)),
    _.difference(base, theirs),
  );
  return mergeWhole({base: mine, mine, theirs: merged}, {kind: 'field', path});
}

function mergeObject(sides, path, choices) {
  const results = _.mapValues({...sides.mine, ...sides.theirs}, (value, name) =>
    mergeValue(
      _.mapValues(sides, side => side?.[name]),
      [...path, name],
      choices,
    ),
  );
  return {
    value: _.omitBy(_.mapValues(results, 'value'), _.isUndefined),
    changes: _.flatMap(results, 'changes'),
  };
}

function mergeValue(sides, path, choices) {
  if (_.last(path) === 'lines') {
    return mergeLines(sides, path, choices);
  }
  if (isStringList(sides.mine) && isStringList(sides.theirs)) {
    return mergeSet(sides, path);
  }
  if (_.isPlainObject(sides.mine) && _.isPlainObject(sides.theirs)) {
    return mergeObject(sides, path, choices);
  }
  return mergeWhole(sides, {kind: 'field', path}, choices);
}

// A discount is one value in two fields. Merged apart, a percentage would silently override an amount.
const joinDiscount = fields =>
  fields.discountPercent
    ? {...fields, discount: `${fields.discountPercent}%`, discountPercent: null}
    : fields;

const splitDiscount = fields =>
  fields.discount?.endsWith('%')
    ? applyDiscountPercent({
        ...fields,
        discountPercent: fields.discount.slice(0, -1),
      })
    : fields;

/**
 * Merges two edits, `mine` and `theirs`, of the fields in `base`. Returns the merged `value` and
 * the `changes` that `theirs` brings to `mine`, each `{key, kind, path, mine, theirs, isConflict}`.
 * `kind` is `field`, `line` or `lineOrder`. A conflict keeps `mine` unless `choices[key]` is `theirs`.
 */
export function mergeEdits({base, mine, theirs}, choices = {}) {
  const sides = _.mapValues({base, mine, theirs}, joinDiscount);
  const {value, changes} = mergeObject(sides, [], choices);
  return {value: splitDiscount(value), changes};
}
