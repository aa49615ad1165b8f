import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {z} from 'zod';

// These keep a refusal small, whatever the request holds.
const MAX_REPORTED_COUNT = 20;
const MAX_REPORTED_LENGTH = 60;

function mergeTrees(schemas) {
  const trees = _.compact(schemas.map(buildSchemaTree));
  return trees.length > 0 ? _.merge({}, ...trees) : undefined;
}

/** Returns the tree of a zod schema's field names, or undefined if it has no fixed ones. */
function buildSchemaTree(schema) {
  if (schema instanceof z.ZodObject) {
    return _.mapValues(schema.shape, buildSchemaTree);
  }
  if (schema instanceof z.ZodPipe) {
    return mergeTrees([schema.in, schema.out]);
  }
  if (schema instanceof z.ZodUnion) {
    return mergeTrees(schema.options);
  }
  // An array, or an optional, nullable or defaulted value.
  return schema.unwrap && buildSchemaTree(schema.unwrap());
}

const getSchemaTree = _.memoize(buildSchemaTree);

const normaliseName = name => name.replace(/[^a-z\d]/gi, '').toLowerCase();

function buildEntry(parentPath, name, knownNames) {
  const path = [
    ...parentPath,
    _.truncate(name, {length: MAX_REPORTED_LENGTH}),
  ].join('.');
  const similarName = knownNames.find(
    known => normaliseName(known) === normaliseName(name),
  );
  const hint = similarName ? ` Did you mean "${similarName}"?` : '';
  return [path, `"${path}" is not a field of this request.${hint}`];
}

/** Yields `[path, message]` for each field of `value` that neither tree has. */
function* findUnknownFields(value, {schemaTree, ignoredTree = {}}, path = []) {
  if (!schemaTree || !_.isObject(value)) {
    return;
  }
  for (const [name, child] of Object.entries(value)) {
    if (Array.isArray(value)) {
      // No schema has an array directly in another, and such input could be nested without limit.
      if (!Array.isArray(child)) {
        yield* findUnknownFields(child, {schemaTree, ignoredTree}, [
          ...path,
          name,
        ]);
      }
    } else if (Object.hasOwn(schemaTree, name)) {
      const trees = {
        schemaTree: schemaTree[name],
        ignoredTree: ignoredTree[name],
      };
      yield* findUnknownFields(child, trees, [...path, name]);
    } else if (!Object.hasOwn(ignoredTree, name)) {
      yield buildEntry(path, name, Object.keys(schemaTree));
    }
  }
}

/** Throws 422 if `input` has a field, at any depth, that is in neither `schema` nor `ignoredTree`. */
export function assertKnownFields(schema, input, ignoredTree) {
  const entries = [];
  const trees = {schemaTree: getSchemaTree(schema), ignoredTree};
  for (const entry of findUnknownFields(input, trees)) {
    entries.push(entry);
    if (entries.length === MAX_REPORTED_COUNT) {
      break;
    }
  }
  if (entries.length > 0) {
    const [[, summary]] = entries;
    throw new Refusal(
      'invalid_input',
      {summary},
      {fields: Object.fromEntries(entries)},
    );
  }
}
