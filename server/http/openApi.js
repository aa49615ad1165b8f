import {idField} from '@kaambahi/domain/schemas/fields';
import _ from 'lodash';
import {z} from 'zod';
import {PUBLIC, SIGNED_IN} from './access.js';
import {acceptsIdempotencyKey} from './endpoint.js';
import {MAX_KEY_LENGTH} from './idempotency.js';
import {buildComponentSchemas, buildResponses} from './openApiResponses.js';

const PATH_PARAMETER = /:(\w+)/g;

const MEDIA_TYPES = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  multipart: 'multipart/form-data',
};

const IDEMPOTENCY_KEY_PARAMETER = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A repeat of a successful request gets the first response.',
  schema: {type: 'string', maxLength: MAX_KEY_LENGTH},
};

const toJsonSchema = schema =>
  _.omit(z.toJSONSchema(schema, {io: 'input'}), '$schema');

const describePathParameters = ({path, params}) =>
  [...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: params
      ? toJsonSchema(params).properties[name]
      : toJsonSchema(idField),
  }));

function describeQueryParameters({query = z.object({})}) {
  const {properties, required = []} = toJsonSchema(query);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
}

function describeBody({body, bodyFormat = 'json'}) {
  const schema = toJsonSchema(
    bodyFormat === 'multipart'
      ? z.object({...body?.shape, file: z.file()})
      : body,
  );
  return {
    required: !_.isEmpty(schema.required),
    content: {[MEDIA_TYPES[bodyFormat]]: {schema}},
  };
}

function describeAccess({roles}) {
  if (roles === PUBLIC) {
    return 'Needs no access token.';
  }
  return roles === SIGNED_IN
    ? 'For any signed-in user.'
    : `Roles: ${roles.join(', ')}.`;
}

const describeOperation = route => ({
  operationId: _.camelCase(`${route.method} ${route.path}`),
  tags: [route.path.split('/')[1]],
  description: describeAccess(route),
  security: route.roles === PUBLIC ? [] : [{accessToken: []}],
  parameters: [
    ...describePathParameters(route),
    ...describeQueryParameters(route),
    ...(acceptsIdempotencyKey(route) ? [IDEMPOTENCY_KEY_PARAMETER] : []),
  ],
  ...((route.body || route.bodyFormat) && {requestBody: describeBody(route)}),
  responses: buildResponses(route),
});

const describePaths = routes =>
  _.mapValues(
    _.groupBy(routes, ({path}) => path.replace(PATH_PARAMETER, '{$1}')),
    pathRoutes => _.mapValues(_.keyBy(pathRoutes, 'method'), describeOperation),
  );

const buildDocument = _.memoize(routes => ({
  openapi: '3.1.0',
  info: {title: 'Kaambahi', version: '1'},
  paths: describePaths(routes),
  components: {
    securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
    schemas: buildComponentSchemas(),
  },
}));

export const getOpenApiDocument = ({routes}) => buildDocument(routes);
