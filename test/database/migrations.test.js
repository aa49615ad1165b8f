import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {activateAccount} from '../support/accounts.js';
import {creditRemainder} from '../support/creditNotes.js';
import {
  omitNewFields,
  readFixture,
  startUpgradedServer,
} from '../support/upgrade.js';

// What that version's API returned for the fixture's rows, by path.
const expectedResponses = JSON.parse(await readFixture('schema013.json'));

describe('a database filled at migration 013', () => {
  let server;
  let admin;

  before(async () => {
    server = await startUpgradedServer('013');
    admin = await activateAccount(server, 'owner@firm.example');
  });

  after(() => server?.stop());

  for (const [path, expected] of Object.entries(expectedResponses)) {
    it(`returns the same figures from ${path}`, async () => {
      assert.deepEqual(
        omitNewFields(await admin.get(path), expected),
        expected,
      );
    });
  }

  it('finds earlier payments by their invoice number', async () => {
    const {items} = await admin.get('/payments?q=inv/26-27/0001');

    assert.deepEqual(_.map(items, 'date'), ['2027-01-07', '2026-10-02']);
  });

  it('finds earlier invoices by their printed name', async () => {
    const {items} = await admin.get('/documents?q=SAHYADRI');

    assert.deepEqual(_.map(items, 'status'), ['issued', 'cancelled', 'paid']);
  });

  it('accepts a credit note against an earlier invoice', async () => {
    const {items} = await admin.get('/documents?status=partially_paid');

    assert.equal(
      (await creditRemainder(admin, items[0])).unusedCredit,
      '1000.50',
    );
  });
});
