import assert from 'node:assert/strict';
import Ajv from 'ajv';
import _ from 'lodash';
import {getOpenApiDocument} from '../../server/http/openApi.js';
import {ROUTES} from '../../server/routes/index.js';

const DOCUMENT_ID = 'openapi.json';

/** The origins of the servers that a test has made to send undocumented fields. */
export const uncheckedOrigins = new Set();

// What GET /openapi.json serves. It is not fetched, because fault tests stop their servers.
const getDocument = () => getOpenApiDocument({routes: ROUTES});

const forbidOtherFields = (key, value) =>
  value?.type === 'object' ? {additionalProperties: false, ...value} : value;

// Ajv compiles a component when it is first asked for.
const getAjv = _.once(() => {
  const json = JSON.stringify(_.pick(getDocument(), 'components'));
  return new Ajv({
    format: 'full',
    extendRefs: true,
    inlineRefs: false,
  }).addSchema(JSON.parse(json, forbidOtherFields), DOCUMENT_ID);
});

const listOperations = _.once(() => {
  const operations = _.flatMap(getDocument().paths, (pathItem, template) =>
    _.map(pathItem, ({responses}, method) => ({
      method: method.toUpperCase(),
      pattern: new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}/?$`, 'i'),
      hasParameters: template.includes('{'),
      responses,
    })),
  );
  // As OpenAPI says, /clients/counts matches before /clients/{id}.
  return _.sortBy(operations, 'hasParameters');
});

const formatError = ({dataPath, message, params}) =>
  `body${dataPath} ${message} ${JSON.stringify(params)}`;

function findBodyMismatch({$ref}, body) {
  const validate = getAjv().getSchema(`${DOCUMENT_ID}${$ref}`);
  return validate(body)
    ? null
    : `${$ref} does not match: ${validate.errors.map(formatError).join('; ')}`;
}

function findMismatch(method, path, {status, headers, body}) {
  const operation = listOperations().find(
    candidate => candidate.method === method && candidate.pattern.test(path),
  );
  if (!operation) {
    return status >= 400 ? null : 'the route is undocumented';
  }
  const documented = operation.responses[status >= 400 ? 'default' : status];
  if (!documented) {
    return 'the status is undocumented';
  }
  if (!documented.content) {
    return null;
  }
  const [contentType] = headers.get('Content-Type').split(';');
  const mediaType = documented.content[contentType];
  if (!mediaType) {
    return `contentType=${contentType} is undocumented`;
  }
  return mediaType.schema ? findBodyMismatch(mediaType.schema, body) : null;
}

/** Asserts that OpenAPI describes `response`, which is `{status, headers, body}`, and each of its fields. */
export function assertDocumentedResponse(method, url, response) {
  const {origin, pathname} = new URL(url);
  if (uncheckedOrigins.has(origin)) {
    return;
  }
  const mismatch = findMismatch(method, pathname, response);
  if (mismatch) {
    assert.fail(
      `${method} ${pathname} returned status=${response.status}, but ${mismatch}. ` +
        "Check the route's response in server/routes/responses/.",
    );
  }
}
