import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {createClient, createInvoice} from '../support/billing.js';
import {
  createLink,
  fetchPage,
  getBalance,
  listWaitingReports,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';

describeApi('a reported invoice after Cancel and edit', server => {
  let admin;
  let link;
  let draft;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    const invoice = await createInvoice(admin);
    link = await createLink(admin, invoice);
    await submitReport(link);
    draft = await admin.post(`/invoices/${invoice.id}/revise`);
  });

  const issueDraft = () => admin.post(`/invoices/${draft.id}/issue`);

  it('has a report that names the draft', async () => {
    assert.deepEqual(_.map(await listWaitingReports(admin), 'replacementId'), [
      draft.id,
    ]);
  });

  it('pays its replacement when the report is confirmed', async () => {
    await issueDraft();
    const [report] = await listWaitingReports(admin);

    await admin.post(`/payment-reports/${report.id}/confirm`);

    assert.equal(await getBalance(admin, draft), '1360.00');
  });

  it('has a link that opens its replacement', async () => {
    await issueDraft();

    assert.match(
      (await fetchPage(link.url)).html,
      /INV\/26-27\/0002.*It replaces INV\/26-27\/0001/,
    );
  });

  it('keeps its link from a replacement for another client', async () => {
    await admin.patch(`/documents/${draft.id}`, {
      clientId: (await createClient(admin)).id,
    });
    await issueDraft();

    assert.doesNotMatch((await fetchPage(link.url)).html, /INV\/26-27\/0002/);
  });
});
