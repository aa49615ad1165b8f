import _ from 'lodash';

/** As a path's last name, stands for everything below. */
export const WILDCARD = '*';

/** Parses dotted paths, as in `id lines.qty`, to `{id: {}, lines: {qty: {}}}`. A path skips array indexes. */
export function parseFieldTree(text) {
  const paths = text.match(/\S+/g) ?? [];
  return _.merge({}, ...paths.map(path => _.set({}, path, {})));
}

/** Returns `value` with only the fields that `tree` has, at every depth. */
export function pickFields(value, tree) {
  if (!_.isObject(value) || tree[WILDCARD]) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(element => pickFields(element, tree));
  }
  const picked = {};
  for (const name of Object.keys(value)) {
    if (Object.hasOwn(tree, name)) {
      picked[name] = pickFields(value[name], tree[name]);
    }
  }
  return picked;
}

const isPage = result => _.has(result, 'items') && _.has(result, 'next');

/** As `pickFields`, for a record or a page of records. */
export const pickResultFields = (result, tree) =>
  isPage(result)
    ? {items: pickFields(result.items, tree), next: result.next}
    : pickFields(result, tree);
