import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import pino from 'pino';
import {migrateDatabase} from '../../server/store/migrate.js';
import {signIn} from '../support/accounts.js';
import {
  recordAdvance,
  refundReceipt,
  voidPayment,
} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {listLines} from '../support/bank.js';
import {createClient} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {readPdf} from '../support/pdf.js';
import {
  createEarlierDatabase,
  omitNewFields,
  readFixture,
  startUpgradedServer,
} from '../support/upgrade.js';

// What release 1.0.0 returned for the fixture's rows, by path.
const expectedResponses = JSON.parse(await readFixture('schema024.json'));
// That release gave a payment typed on one invoice no receipt.
for (const payment of expectedResponses['/payments'].items) {
  payment.receiptId ??= payment.id;
}

describe('a database filled by release 1.0.0', () => {
  let server;
  let admin;

  before(async () => {
    server = await startUpgradedServer('024');
    admin = await signIn(server, {email: 'owner2@firm.example'});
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

  it('prints every numbered document', async () => {
    const {items} = await admin.get('/documents?limit=200');

    for (const {id, number} of _.reject(
      _.filter(items, 'number'),
      'isImported',
    )) {
      const {text} = await readPdf(await admin.get(`/documents/${id}/pdf`));
      assert.ok(text.includes(number), number);
    }
  });

  it('reopens a deposit when a payment that was linked to it is voided', async () => {
    const line = _.find(await listLines(admin), {amount: '94400.00'});

    await voidPayment(admin, line.payments[0]);

    assertFields(await admin.get(`/bank-lines/${line.id}`), {
      unmatchedAmount: '47200.00',
    });
  });

  it('numbers vouchers apart from a firm’s own RV and RF series', async () => {
    const owner = await signIn(server, {email: 'owner104@firm.example'});
    const advance = await recordAdvance(owner, await createClient(owner));

    const refund = await refundReceipt(owner, advance, 100);

    assert.deepEqual(_.map([advance, refund], 'voucherNumber'), [
      'RV2/26-27/0001',
      'RF2/26-27/0001',
    ]);
  });
});

describe('a database of release 1.0.0 whose balances differ from its payments', () => {
  it('is left as it was', async testContext => {
    const {url: databaseUrl, drop} = await createEarlierDatabase('024');
    testContext.after(drop);
    await runSql(
      {databaseUrl},
      "UPDATE documents SET balance = balance - 1 WHERE number = 'INV/26-27/0001'",
    );

    await assert.rejects(
      migrateDatabase(databaseUrl, pino({level: 'silent'})),
      /would change the balance of INV\/26-27\/0001/,
    );

    assert.equal(
      (await runSql({databaseUrl}, 'SELECT FROM migrations')).length,
      24,
    );
  });
});
