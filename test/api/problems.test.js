import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createClient, createDraft, createInvoice} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

describeApi('problems and limits', server => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
  });

  it('answers with problem JSON that lists every invalid field', async () => {
    const {headers, body} = await admin.send('POST', '/clients', {});

    assert.match(headers.get('Content-Type'), /^application\/problem\+json/);
    assertFields(body, {
      status: 422,
      code: 'invalid_input',
      detail: 'Enter a name.',
      fields: {name: 'Enter a name.', stateCode: 'Choose a state.'},
    });
  });

  it('challenges a request that has no access token', async () => {
    const {headers} = await server.anonymous.send('GET', '/clients');

    assert.equal(headers.get('WWW-Authenticate'), 'Bearer realm="Kaambahi"');
  });

  it('does not challenge a wrong password', async () => {
    const {headers} = await server.anonymous.send('POST', '/auth/login', {
      email: admin.email,
      password: 'not the password',
    });

    assert.equal(headers.get('WWW-Authenticate'), null);
  });

  it('answers 400 to malformed JSON', async () => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      body: '{"email":',
    });

    assertFields(await response.json(), {
      status: 400,
      code: 'unreadable_request',
    });
  });

  it('reads a body that has no Content-Type', async () => {
    const response = await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      body: Buffer.from('{"email":"a@firm.example"}'),
    });

    assert.equal(response.status, 204);
  });

  for (const path of ['/clients', '/documents', '/organisation']) {
    it(`answers 422 to a list posted to ${path}`, () =>
      assert.rejects(admin.post(path, []), {status: 422}));
  }

  for (const [path, status] of [
    ['/unknown', 404],
    ['/clients/1', 404],
    ['/clients/%E0', 400],
  ]) {
    it(`answers ${status} at ${path}`, () =>
      assert.rejects(admin.get(path), {status}));
  }

  it('names the limit on JSON', () =>
    assert.rejects(createClient(admin, {name: 'x'.repeat(2 ** 20)}), {
      status: 413,
      detail: /1 MB/,
    }));

  it('names the limit on a name', () =>
    assert.rejects(createClient(admin, {name: 'x'.repeat(201)}), {
      status: 422,
      detail: /200 characters/,
    }));

  it('names the limit on a note', () =>
    assert.rejects(createDraft(admin, {terms: 'x'.repeat(10001)}), {
      status: 422,
      detail: /10,?000 characters/,
    }));

  it('forbids caching', async () => {
    const {headers} = await admin.send('GET', '/clients');

    assert.equal(headers.get('Cache-Control'), 'no-store');
  });

  it('hides the cause of an unexpected error', async t => {
    const {id} = await createInvoice(admin);
    t.mock.method(server.parts.logger, 'error', () => {});
    t.mock.method(server.parts.store.documents, 'find', () =>
      Promise.reject(new Error('secret')),
    );

    const {status, body} = await admin.send('GET', `/documents/${id}`);

    assert.equal(status, 500);
    assert.doesNotMatch(JSON.stringify(body), /secret/);
  });
});
