import assert from 'node:assert/strict';
import {it} from 'node:test';
import {
  createLink,
  fetchPage,
  PAYMENT_DETAILS,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';
import {createBillableProject} from '../support/timeBilling.js';

describeApi('the payment page of billed time', server => {
  it('shows hours and minutes, as the PDF does', async () => {
    const {admin, manager, billTime} = await createBillableProject(server);
    await admin.patch('/organisation', PAYMENT_DETAILS);
    const draft = await billTime();
    const invoice = await manager.post(`/invoices/${draft.id}/issue`);
    const link = await createLink(manager, invoice);

    assert.match(
      (await fetchPage(link.url)).html,
      /20 min × ₹1,500\.00 an hour/,
    );
  });
});
