import _ from 'lodash';
import {z} from 'zod';

function mergeTrees(schemas, isIncluded) {
  const trees = _.compact(
    schemas.map(schema => buildFieldTree(schema, isIncluded)),
  );
  return trees.length > 0 ? _.merge({}, ...trees) : undefined;
}

/**
 * Returns the names of the fields of a zod `schema` that pass `isIncluded`, as in
 * `{id: undefined, lines: {qty: undefined}}`. A value without fixed fields has no tree.
 */
export function buildFieldTree(schema, isIncluded = _.stubTrue) {
  if (schema instanceof z.ZodObject) {
    return _.mapValues(_.pickBy(schema.shape, isIncluded), field =>
      buildFieldTree(field, isIncluded),
    );
  }
  if (schema instanceof z.ZodPipe) {
    return mergeTrees([schema.in, schema.out], isIncluded);
  }
  if (schema instanceof z.ZodUnion) {
    return mergeTrees(schema.options, isIncluded);
  }
  // An array, or an optional, nullable or defaulted value.
  return schema?.unwrap && buildFieldTree(schema.unwrap(), isIncluded);
}

/** Returns `value` with only the fields that `tree` has, at every depth. */
export function pickFields(value, tree) {
  if (!tree || !_.isObject(value)) {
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
