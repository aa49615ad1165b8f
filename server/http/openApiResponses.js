import {STATUS_CODES} from 'node:http';
import {REFUSALS} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {z} from 'zod';
import {acceptsIdempotencyKey} from './endpoint.js';

const EMPTY_RESPONSE = {description: 'Success without a result.'};
const EMPTY_REPEAT_RESPONSE = {
  description:
    'A repeat of a successful request, whose record the caller may no longer see.',
};
const REDIRECT_RESPONSE = {description: 'The form was saved.'};

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int().min(400).max(599),
    code: z.enum(Object.keys(REFUSALS)),
    detail: z.string(),
    params: z.record(z.string(), z.unknown()),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({id: 'Problem'});

const getComponentUri = id => `#/components/schemas/${id}`;

const buildMediaType = schema => ({
  schema: {$ref: getComponentUri(schema.meta().id)},
});

const buildFileContent = (contentTypes = []) =>
  Object.fromEntries(contentTypes.map(contentType => [contentType, {}]));

function buildJsonResponses(schema, status) {
  if (schema instanceof z.ZodNull) {
    return {204: EMPTY_RESPONSE};
  }
  return {
    [status]: {
      description: STATUS_CODES[status],
      content: {'application/json': buildMediaType(schema)},
    },
  };
}

/** Builds the OpenAPI Responses Object of `route`. */
export function buildResponses(route) {
  const {status = 200, response, contentTypes, errorContentTypes} = route;
  return {
    ...(acceptsIdempotencyKey(route) && {204: EMPTY_REPEAT_RESPONSE}),
    ...(response && buildJsonResponses(response, status)),
    ...(contentTypes && {
      [status]: {
        description: STATUS_CODES[status],
        content: buildFileContent(contentTypes),
      },
    }),
    ...(route.bodyFormat === 'form' && {303: REDIRECT_RESPONSE}),
    default: {
      description: 'An error.',
      content: {
        'application/problem+json': buildMediaType(problemSchema),
        ...buildFileContent(errorContentTypes),
      },
    },
  };
}

/** zod repeats a format as a long pattern, and gives an integer the bounds of JavaScript's. */
function removeRedundantKeywords({jsonSchema}) {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
  }
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) {
    delete jsonSchema.minimum;
  }
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) {
    delete jsonSchema.maximum;
  }
}

/** Returns the JSON Schema of every zod schema that has an `id`, by that id. */
export function buildComponentSchemas() {
  const {schemas} = z.toJSONSchema(z.globalRegistry, {
    uri: getComponentUri,
    // Leaves objects open, so that a generated client accepts a later release's new fields.
    io: 'input',
    override: removeRedundantKeywords,
  });
  return _.mapValues(schemas, schema => _.omit(schema, '$schema', '$id'));
}
