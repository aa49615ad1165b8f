import _ from 'lodash';
import {identifyLines} from './lineIdentity.js';
import {isSameValue, mergeWhole} from './values.js';

const pickLineChanges = (base, line) =>
  _.pickBy(line, (value, name) => !isSameValue(value, base[name]));

// Such a line may bill something else, so the other side's quantity or price must not move onto it.
const isReplacement = changes =>
  'description' in changes && _.size(changes) > 1;

/** Gives each side of a line the other's changes to different fields, so that only collisions conflict. */
function combineFields({base, mine, theirs}) {
  if (!base || !mine || !theirs) {
    return {base, mine, theirs};
  }
  const myChanges = pickLineChanges(base, mine);
  const theirChanges = pickLineChanges(base, theirs);
  if (isReplacement(myChanges) || isReplacement(theirChanges)) {
    return {base, mine, theirs};
  }
  const myResult = {...theirs, ...myChanges};
  const theirResult = {...mine, ...theirChanges};
  return isSameValue(myResult, theirResult)
    ? {base: mine, mine, theirs: theirResult}
    : {base, mine: myResult, theirs: theirResult};
}

/** Returns `ids` with each of `otherIds` that it lacks, after the id that precedes it there. */
function insertMissingIds(ids, otherIds) {
  const allIds = [...ids];
  otherIds.forEach((id, index) => {
    if (!allIds.includes(id)) {
      allIds.splice(allIds.indexOf(otherIds[index - 1]) + 1, 0, id);
    }
  });
  return allIds;
}

/** Returns the ids of both sides' lines, in the order of the side that moved any. */
function mergeOrder(linesById, path, choices) {
  const ids = _.mapValues(linesById, lines => [...lines.keys()]);
  const orders = _.mapValues(ids, sideIds =>
    _.intersection(sideIds, ids.base, ids.mine, ids.theirs),
  );
  const {value, changes} = mergeWhole(
    orders,
    {kind: 'lineOrder', path},
    choices,
  );
  const listLines = order => order.map(id => linesById.mine.get(id));
  return {
    value:
      value === orders.mine
        ? insertMissingIds(ids.mine, ids.theirs)
        : insertMissingIds(ids.theirs, ids.mine),
    changes: changes.map(change => ({
      ...change,
      mine: listLines(change.mine),
      theirs: listLines(change.theirs),
    })),
  };
}

/** Merges the lines of a document or a template, one line at a time. See `mergeEdits`. */
export function mergeLines({base = [], mine, theirs}, path, choices) {
  const linesById = _.mapValues({base, mine, theirs}, lines =>
    identifyLines(base, lines),
  );
  const order = mergeOrder(linesById, path, choices);
  const results = order.value.map(id =>
    mergeWhole(
      combineFields(_.mapValues(linesById, lines => lines.get(id))),
      {kind: 'line', path: [...path, id]},
      choices,
    ),
  );
  return {
    value: _.compact(_.map(results, 'value')),
    changes: [..._.flatMap(results, 'changes'), ...order.changes],
  };
}
