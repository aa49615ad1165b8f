import assert from 'node:assert/strict';
import {it} from 'node:test';
import {Validator} from '@seriousme/openapi-schema-validator';
import _ from 'lodash';
import {ROUTES} from '../../server/routes/index.js';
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
});
