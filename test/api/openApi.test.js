import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {Validator} from '@seriousme/openapi-schema-validator';
import _ from 'lodash';
import {getOpenApiDocument} from '../../server/http/openApi.js';
import {ROUTES} from '../../server/routes/index.js';
import {assertDocumentedResponse} from '../support/openApi.js';
import {describeApi} from '../support/suites.js';

describeApi('GET /openapi.json', server => {
  const fetchDocument = () => server.anonymous.get('/openapi.json');
  const fetchOperation = async (method, path) =>
    (await fetchDocument()).paths[path][method];

  it('is valid OpenAPI 3.1', async () => {
    const validator = new Validator();

    assert.deepEqual(await validator.validate(await fetchDocument()), {
      valid: true,
    });
    assert.equal(validator.version, '3.1');
  });

  it('has one operation id for each route', async () => {
    const operations = _.flatMap((await fetchDocument()).paths, Object.values);

    assert.equal(_.uniqBy(operations, 'operationId').length, ROUTES.length);
  });

  it('has no paths that differ only in a parameter name', async () => {
    const {paths} = await fetchDocument();
    const templates = Object.keys(paths).map(path =>
      path.replace(/{\w+}/g, '{}'),
    );

    assert.deepEqual(templates, _.uniq(templates));
  });

  it('lists the required fields of a body', async () => {
    const {requestBody} = await fetchOperation('post', '/payments');

    assert.deepEqual(requestBody.content['application/json'].schema.required, [
      'invoiceId',
      'amount',
      'date',
      'method',
    ]);
  });

  it('lists the path and header parameters of a write', async () => {
    const {parameters} = await fetchOperation('post', '/invoices/{id}/issue');

    assert.deepEqual(_.map(parameters, 'name'), ['id', 'Idempotency-Key']);
  });

  it('marks a query parameter with a default as optional', async () => {
    const {parameters} = await fetchOperation('get', '/payments');

    assert.equal(_.find(parameters, {name: 'limit'}).required, false);
  });

  it('describes an upload as a multipart file', async () => {
    const {requestBody} = await fetchOperation('post', '/media');

    assert.deepEqual(
      requestBody.content['multipart/form-data'].schema.required,
      ['file'],
    );
  });

  it('requires a token except on public routes', async () => {
    const {paths} = await fetchDocument();

    assert.deepEqual(paths['/payments'].get.security, [{accessToken: []}]);
    assert.deepEqual(paths['/health'].get.security, []);
  });

  it("is the document that the tests' responses are checked against", async () =>
    assert.deepEqual(
      await fetchDocument(),
      getOpenApiDocument({routes: ROUTES}),
    ));

  it('has a response schema or content types for each route', () => {
    const undescribed = ROUTES.filter(route =>
      route.send ? !route.contentTypes : !route.response,
    );

    assert.deepEqual(_.map(undescribed, 'path'), []);
  });

  it('refers to a shared record by name', async () => {
    const {responses} = await fetchOperation('post', '/clients');

    assert.deepEqual(responses[201].content, {
      'application/json': {schema: {$ref: '#/components/schemas/Client'}},
    });
  });

  it('gives the format and the nullability of a field', async () => {
    const {Task} = (await fetchDocument()).components.schemas;

    assert.deepEqual(Task.properties.dueDate, {
      anyOf: [{type: 'string', format: 'date'}, {type: 'null'}],
    });
  });

  it('names the roles that receive a restricted field', async () => {
    const {Member} = (await fetchDocument()).components.schemas;

    assert.deepEqual(Member.properties.hourlyCost['x-roles'], ['admin']);
  });

  it('gives the content type of a download', async () => {
    const {responses} = await fetchOperation('get', '/documents/{id}/pdf');

    assert.deepEqual(responses[200].content, {'application/pdf': {}});
  });
});

describe('assertDocumentedResponse', () => {
  const COUNTS = {count: 1, oldestDate: '2027-01-07'};

  const MISMATCHES = {
    'an undocumented field': {body: {...COUNTS, newColumn: 1}},
    'a missing field': {body: {count: 1}},
    'another type': {body: {...COUNTS, count: '1'}},
    'another format': {body: {...COUNTS, oldestDate: '07/01/2027'}},
    'an undocumented null': {body: {...COUNTS, count: null}},
    'another status': {status: 201},
    'another content type': {contentType: 'text/html'},
  };

  const checkCounts = ({
    status = 200,
    contentType = 'application/json',
    body = COUNTS,
  }) =>
    assertDocumentedResponse('GET', 'http://127.0.0.1/gst/e-invoices/counts', {
      status,
      headers: new Headers({'Content-Type': contentType}),
      body,
    });

  it('accepts a documented response', () =>
    assert.doesNotThrow(() => checkCounts({})));

  for (const [name, response] of Object.entries(MISMATCHES)) {
    it(`fails for ${name}`, () =>
      assert.throws(() => checkCounts(response), assert.AssertionError));
  }
});
