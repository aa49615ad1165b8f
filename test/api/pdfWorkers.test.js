import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin, generateEmail} from '../support/accounts.js';
import {buildLine, createInvoice, recordPayment} from '../support/billing.js';
import {runMailJob, suspendMailJobs} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {simulateFullPool} from '../support/workers.js';

describeApi('PDFs in worker threads', server => {
  let admin, invoice;

  beforeEach(async t => {
    t.mock.method(server.parts.logger, 'error', _.noop);
    admin = await createAdmin(server);
    invoice = await createInvoice(admin);
  });

  it('refuses a document while its pool is full', async t => {
    simulateFullPool(t, server, 'smallPdfs');

    await assert.rejects(admin.get(`/documents/${invoice.id}/pdf`), {
      status: 503,
      code: 'server_busy',
    });
  });

  it('refuses a receipt while its pool is full', async t => {
    const {receiptId} = await recordPayment(admin, invoice);
    simulateFullPool(t, server, 'smallPdfs');

    await assert.rejects(admin.get(`/receipts/${receiptId}/pdf`), {
      code: 'server_busy',
    });
  });

  it('refuses a statement while its pool is full', async t => {
    simulateFullPool(t, server, 'smallPdfs');

    await assert.rejects(
      admin.get(
        `/clients/${invoice.clientId}/statement/pdf?from=${TODAY}&to=${TODAY}`,
      ),
      {code: 'server_busy'},
    );
  });

  it('gives a long document to the pool for large PDFs', async t => {
    const longInvoice = await createInvoice(admin, {
      lines: _.times(200, () => buildLine()),
    });
    simulateFullPool(t, server, 'largePdfs');

    await assert.rejects(admin.get(`/documents/${longInvoice.id}/pdf`), {
      code: 'server_busy',
    });
  });

  it('renders a short document while the pool for large PDFs is full', async t => {
    simulateFullPool(t, server, 'largePdfs');

    assert.match(
      String(await admin.get(`/documents/${invoice.id}/pdf`)),
      /^%PDF-/,
    );
  });

  it('sends a mail at the next attempt after a full pool', async t => {
    const to = generateEmail('client');
    const {mock: enqueueMock} = suspendMailJobs(t, server);
    await admin.post(`/documents/${invoice.id}/email`, {to});
    const {orgId, id: mailId} = enqueueMock.calls[0].arguments[2];
    const poolMock = simulateFullPool(t, server, 'smallPdfs');
    await assert.rejects(runMailJob(server, {orgId, mailId}), /is delayed/);
    poolMock.restore();

    await runMailJob(server, {orgId, mailId});

    const mails = _.filter(server.mailbox.messages, {to});
    assert.deepEqual(_.map(mails, 'attachments.length'), [1]);
  });
});
