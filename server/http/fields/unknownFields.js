import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {buildFieldTree} from './fieldTree.js';

// These keep a refusal small, whatever the request holds.
const MAX_REPORTED_COUNT = 20;
const MAX_REPORTED_LENGTH = 60;

const getSchemaTree = _.memoize(buildFieldTree);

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
