import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {buildStatement, listLines, sendStatement} from '../support/bank.js';
import {createInvoice, recordPayment} from '../support/billing.js';
import {createLink, submitReport} from '../support/paymentLinks.js';
import {
  createDebtor,
  listReceivedMails,
  sendReminder,
} from '../support/reminders.js';
import {describeApi} from '../support/suites.js';
import {simulateFullPool, spyOnPool} from '../support/workers.js';

const UNRELATED_DEPOSIT = {narration: 'INTEREST PAID', amount: '17.00'};

describeApi('cached suggestions', server => {
  let admin, client, invoice;

  beforeEach(async () => {
    ({admin, client, invoice} = await createDebtor(server));
    await sendStatement(admin, buildStatement([UNRELATED_DEPOSIT]));
  });

  it('serve simultaneous lists', async t => {
    const poolMock = spyOnPool(t, server, 'ledger');

    await Promise.all(_.times(5, () => listLines(admin)));

    assert.equal(poolMock.callCount(), 1);
  });

  it('serve every reminder, when it is queued and when it is sent', async t => {
    const poolMock = spyOnPool(t, server, 'ledger');

    for (const mailCount of [1, 2]) {
      await sendReminder(admin, client);
      assert.equal(
        (await listReceivedMails(server, admin, client)).length,
        mailCount,
      );
    }

    assert.equal(poolMock.callCount(), 1);
  });

  const CHANGES = {
    'a new invoice': () => createInvoice(admin, {clientId: client.id}),
    'a cancellation': () => admin.post(`/invoices/${invoice.id}/cancel`, {}),
    'a payment': () => recordPayment(admin, invoice, {amount: 100}),
    'a reported payment': async () =>
      submitReport(await createLink(admin, invoice)),
    "a client's new TDS rate": () =>
      admin.patch(`/clients/${client.id}`, {tdsRate: 10}),
  };

  for (const [name, makeChange] of Object.entries(CHANGES)) {
    it(`are calculated again after ${name}`, async t => {
      await listLines(admin);
      await makeChange();
      const poolMock = spyOnPool(t, server, 'ledger');

      await listLines(admin);

      assert.equal(poolMock.callCount(), 1);
    });
  }

  it('do not hide a new deposit from a reminder', async () => {
    await admin.get(`/clients/${client.id}/reminder-preview`);

    await sendStatement(admin, buildStatement([{}]));

    await assert.rejects(sendReminder(admin, client), {
      code: 'reminder_payment_waiting',
    });
  });

  it('do not include a failure', async t => {
    t.mock.method(server.parts.logger, 'error', _.noop);
    const poolMock = simulateFullPool(t, server, 'ledger');
    await assert.rejects(listLines(admin), {code: 'server_busy'});
    poolMock.restore();

    assert.equal((await listLines(admin)).length, 1);
  });
});
