import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {signIn} from '../support/accounts.js';
import {importDeposit} from '../support/bank.js';
import {runSql} from '../support/database.js';
import {startUpgradedServer} from '../support/upgrade.js';

const REMEMBERED_REASON =
  'You have confirmed this payer for this client before.';
const NAMED_NARRATION = 'NEFT/N1/RAMESH IYER/AXIS BANK';
const STOCK_NARRATION = 'BY TRANSFER-INB Payment towards Invoice/Bill--';

// Rewrites the fixture's two deposits that have a payer, and one of its imported invoices.
const EXTRA_SQL = `
  UPDATE bank_lines SET narration = '${NAMED_NARRATION}', payer_key = 'RAMESHIYER' WHERE amount = 94400;
  UPDATE bank_lines SET narration = '${STOCK_NARRATION}', payer_key = 'TOWARDS' WHERE amount = 30000;
  ALTER TABLE documents DISABLE TRIGGER USER;
  UPDATE documents SET number = 'zb/25-26/101' WHERE number = 'OLD-101';
  ALTER TABLE documents ENABLE TRIGGER USER;`;

describe('imports made with release 1.0.0', () => {
  let server;
  let admin;

  before(async () => {
    server = await startUpgradedServer('024', EXTRA_SQL);
    admin = await signIn(server, {email: 'owner2@firm.example'});
  });

  after(() => server?.stop());

  async function isPayerRemembered(narration) {
    const {suggestions} = await importDeposit(admin, {
      narration,
      amount: '100',
    });
    return _.flatMap(suggestions, 'reasons').includes(REMEMBERED_REASON);
  }

  it('remembers the numbers of imported invoices', async () => {
    const rows = await runSql(
      server,
      'SELECT number FROM imported_numbers ORDER BY number',
    );

    assert.deepEqual(_.map(rows, 'number'), [
      'OLD-102',
      'OLD-103',
      'ZB/25-26/101',
    ]);
  });

  it('knows the series of a remembered number', async () => {
    const {items} = await admin.get('/imports/last-numbers?prefix=ZB');

    assert.deepEqual(items, [
      {number: 'ZB/25-26/101', financialYear: '25-26', sequence: 101},
    ]);
  });

  it('knows the invoices of an import, so that it can be undone', async () => {
    const {items} = await admin.get('/imports');

    assert.equal(_.sumBy(items, 'recordCount'), 3);
  });

  it('still recognises a payer who was remembered by name', async () => {
    assert.equal(await isPayerRemembered(NAMED_NARRATION), true);
  });

  it('forgets a stock phrase that was remembered as a payer', async () => {
    assert.equal(await isPayerRemembered(STOCK_NARRATION), false);
  });
});
