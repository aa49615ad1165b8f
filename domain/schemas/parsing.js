import _ from 'lodash';
import {z} from 'zod';
import {Refusal} from '../refusals/index.js';

/** Returns the parsed `input`, or throws a Refusal with a message per field path. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const issuesByPath = _.groupBy(result.error.issues, issue =>
    issue.path.join('.'),
  );
  const fields = _.mapValues(issuesByPath, issues => issues[0].message);
  throw new Refusal(
    'invalid_input',
    {summary: result.error.issues[0].message},
    {fields},
  );
}

/**
 * Derives a PATCH body from a record's schema. `.partial()` would fill in
 * defaults and so reset untouched fields. Rules that span fields are checked
 * by `applyChanges`.
 */
export function createChangesSchema(schema, fixedFields = []) {
  const shape = _.mapValues(
    _.omit(schema.shape, ['id', ...fixedFields]),
    field =>
      (field instanceof z.ZodDefault ? field.unwrap() : field).optional(),
  );
  return z.object(shape);
}

/** Returns `record` with `changes`, after validating the result as a whole. */
export const applyChanges = (schema, record, changes) => ({
  ...record,
  ...parseInput(schema, {...record, ...changes}),
});

/** Checks the length before the elements, so an oversized list is refused quickly. */
export const createListField = (element, {max, emptyMessage, maxMessage}) =>
  z
    .array(z.unknown(), emptyMessage ?? 'Send a list.')
    .min(emptyMessage ? 1 : 0, emptyMessage)
    .max(max, maxMessage)
    .pipe(z.array(element));

/** Options for a rule that spans fields: run it only when each of them parsed. */
export const requireValidFields = (...fieldNames) => ({
  when: ({issues}) =>
    !issues.some(
      ({path = []}) => path.length === 0 || fieldNames.includes(path[0]),
    ),
});

/** Returns the `fields` that differ from `record`, so that an edit overwrites nothing else. */
export const pickChanges = (record, fields) =>
  _.pickBy(fields, (value, name) => !_.isEqual(value, record[name]));

/**
 * Adds a rule that stored records may break, with its error at the last of `fieldNames`. Returns
 * `getSchema(stored?)`, whose schema exempts `stored` for as long as those fields are unchanged.
 */
export function addRuleForNewValues(schema, {fieldNames, isValid, error}) {
  const refineSchema = isAccepted =>
    schema.refine(isAccepted, {
      path: [_.last(fieldNames)],
      error,
      ...requireValidFields(...fieldNames),
    });
  const strictSchema = refineSchema(isValid);

  return stored =>
    !stored || isValid(stored)
      ? strictSchema
      : refineSchema(
          values =>
            isValid(values) || _.isMatch(values, _.pick(stored, fieldNames)),
        );
}
