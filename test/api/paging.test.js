import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {
  createClient,
  createDraft,
  createInvoice,
  createItem,
  recordPayment,
} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

const SORTED_NAMES = [
  '100% Cotton',
  'apple',
  'Banyan',
  'Banyan',
  "D'Souza_Sons",
  'कावेरी',
];

describeApi('paging, search and filters', server => {
  let admin;
  let documents;

  before(async () => {
    admin = await createAdmin(server);
    await addMember(server, admin, 'member');
    for (const name of [...SORTED_NAMES].reverse()) {
      await createItem(admin, {name});
    }
    const {id: clientId} = await createClient(admin, {name: 'Marina'});
    documents = {
      overdue: await createInvoice(admin, {clientId, date: '2026-11-01'}),
      paid: await createInvoice(admin),
      unpaid: await createInvoice(admin),
      draft: await createDraft(admin),
    };
    await recordPayment(admin, documents.paid, {
      amount: 360,
      reference: 'UTR42',
    });
    await recordPayment(admin, documents.paid, {amount: 2000});
  });

  const listValues = async (path, field) =>
    _.map((await admin.get(path)).items, field);

  async function listOneByOne(path, after = '') {
    const {items, next} = await admin.get(`${path}?limit=1&after=${after}`);
    assert.equal(items.length, 1);
    return next ? [...items, ...(await listOneByOne(path, next))] : items;
  }

  for (const path of [
    '/clients',
    '/items',
    '/members',
    '/documents',
    '/payments',
  ]) {
    it(`pages through ${path} with no gap or repeat`, async () => {
      assert.deepEqual(await listOneByOne(path), (await admin.get(path)).items);
    });
  }

  it('sorts names regardless of case', async () => {
    assert.deepEqual(await listValues('/items', 'name'), SORTED_NAMES);
  });

  for (const [q, expected] of [
    ['%', ['100% Cotton']],
    ['_', ["D'Souza_Sons"]],
    ["'", ["D'Souza_Sons"]],
    ['\\', []],
    [' APP ', ['apple']],
    ['वेरी', ['कावेरी']],
  ]) {
    it(`searches for q="${q}" literally`, async () => {
      assert.deepEqual(
        await listValues(`/items?q=${encodeURIComponent(q)}`, 'name'),
        expected,
      );
    });
  }

  for (const [query, expectedKeys] of [
    ['type=invoice', ['draft', 'unpaid', 'paid', 'overdue']],
    ['type=quote', []],
    ['status=paid', ['paid']],
    ['unpaid=true', ['unpaid', 'overdue']],
    ['overdue=true', ['overdue']],
    ['overdue=false', ['draft', 'unpaid', 'paid']],
    ['from=2026-11-01&to=2026-11-01', ['overdue']],
    ['q=marina', ['overdue']],
    ['q=0002', ['paid']],
  ]) {
    it(`lists documents by ${query}, newest first`, async () => {
      assert.deepEqual(
        await listValues(`/documents?${query}`, 'id'),
        expectedKeys.map(key => documents[key].id),
      );
    });
  }

  it('counts documents for each filter', async () => {
    assertFields(await admin.get('/documents/counts?type=invoice'), {
      all: 4,
      draft: 1,
      unpaid: 2,
      overdue: 1,
      paid: 1,
      cancelled: 0,
    });
  });

  it('finds a payment by its reference', async () => {
    assert.deepEqual(await listValues('/payments?q=utr4', 'amount'), [
      '360.00',
    ]);
  });

  for (const query of [
    'limit=0',
    'limit=201',
    'after=invalid',
    'q=%00',
    'q=a&q=b',
    'overdue=maybe',
    'clientId=1',
  ]) {
    it(`rejects ${query}`, () =>
      assertFieldError(admin.get(`/documents?${query}`), query.split('=')[0]));
  }
});
