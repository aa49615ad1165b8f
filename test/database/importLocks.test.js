import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {createInvoice, recordPayment} from '../support/billing.js';
import {assertOnlyProblem, sendImport} from '../support/imports.js';
import {holdLock, waitForBlockedSessions} from '../support/locks.js';
import {describePostgres} from '../support/suites.js';

describePostgres('an invoice import', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const importInvoice = number =>
    sendImport(admin, 'invoices', [
      'Number,Client,State,Date,Total',
      `${number},Acme,29,1/12/2026,100`,
    ]);

  /** Blocks the import of `number` after it has inserted the invoice, and returns what `work` does meanwhile. */
  async function runDuringImport(number, work) {
    const releaseLock = await holdLock(
      server,
      'LOCK TABLE imported_numbers IN SHARE MODE',
    );
    const [result] = await Promise.all([
      waitForBlockedSessions(server, 1).then(work).finally(releaseLock),
      importInvoice(number),
    ]);
    return result;
  }

  it('does not block a payment', async () => {
    const invoice = await createInvoice(admin);

    const payment = await runDuringImport('OLD-1', () =>
      recordPayment(admin, invoice),
    );

    assert.equal(payment.amount, '2360.00');
  });

  it('does not block a payment while a change of settings waits for it', async () => {
    const invoice = await createInvoice(admin);
    let changePromise;

    const payment = await runDuringImport('OLD-1', async () => {
      changePromise = admin.patch('/organisation', {termsDays: 45});
      await waitForBlockedSessions(server, 2);
      return recordPayment(admin, invoice);
    });

    assert.equal(payment.amount, '2360.00');
    await changePromise;
  });

  it('does not block Issue in another series', async () => {
    const {number} = await runDuringImport('OLD-1', () => createInvoice(admin));

    assert.equal(number, 'INV/26-27/0001');
  });

  it('makes Issue wait in the series that it opens', async () => {
    let issuePromise;

    await runDuringImport('INV/26-27/0001', () => {
      issuePromise = createInvoice(admin);
      return waitForBlockedSessions(server, 2);
    });

    assert.equal((await issuePromise).number, 'INV/26-27/0002');
  });

  it('plans again when its series starts during planning', async t => {
    const pool = server.parts.workers.imports;
    const {runTask} = pool;
    // The second task is the first plan.
    t.mock
      .method(pool, 'runTask')
      .mock.mockImplementationOnce(async (...args) => {
        await createInvoice(admin);
        return runTask(...args);
      }, 1);

    assertOnlyProblem(await importInvoice('INV/26-27/0041'), 2, /lies ahead/);
  });
});
