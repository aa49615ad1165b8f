import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {createClient, createInvoice} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

describeApi('a batch of reads', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const sendReads = async (...reads) =>
    (await admin.post('/batch', {reads})).results;

  it('omits a body that the caller already has', async () => {
    const [{digest}] = await sendReads({path: '/clients'});

    assert.deepEqual(await sendReads({path: '/clients', digest}), [
      {status: 304},
    ]);
  });

  it('sends a body that has changed since its digest', async () => {
    const [{digest}] = await sendReads({path: '/clients'});
    const client = await createClient(admin);

    const [{body}] = await sendReads({path: '/clients', digest});

    assert.equal(body.items[0].id, client.id);
  });

  it('takes numbers and booleans in a query', async () => {
    await createClient(admin);

    const [{body}] = await sendReads({
      path: '/clients',
      query: {archived: true, limit: 1, q: null},
    });

    assert.deepEqual(body, {items: [], next: null});
  });

  it('answers the other reads when one is refused', async () => {
    const [refused, answered] = await sendReads(
      {path: '/clients', query: {limit: 0}},
      {path: '/clients'},
    );

    assert.deepEqual(Object.keys(refused.body.fields), ['limit']);
    assert.deepEqual([refused.status, answered.status], [422, 200]);
  });

  it('answers 404 for a file, a public route and an unknown path', async () => {
    const {id} = await createInvoice(admin);

    const results = await sendReads(
      {path: `/documents/${id}/pdf`},
      {path: '/health'},
      {path: '/unknown'},
    );

    assert.deepEqual(
      results.map(({status}) => status),
      [404, 404, 404],
    );
  });

  it('refuses more than 30 reads', () =>
    assertFieldError(
      sendReads(...Array(31).fill({path: '/clients'})),
      'reads',
    ));
});
