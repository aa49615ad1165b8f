import assert from 'node:assert/strict';
import {it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {listRecords, sendImport} from '../support/imports.js';
import {
  createLink,
  fetchPage,
  PAYMENT_DETAILS,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';

describeApi('the payment page of an imported invoice', server => {
  it('asks for the balance, and offers no PDF', async () => {
    const admin = await createAdmin(server, PAYMENT_DETAILS);
    await createClient(admin, {name: 'Acme'});
    await sendImport(admin, 'invoices', [
      'Invoice No,Client,Date,Total,Balance',
      'A-1,Acme,02/11/2026,11800,5000',
    ]);
    const [invoice] = await listRecords(admin, 'invoices');

    const {html} = await fetchPage((await createLink(admin, invoice)).url);

    assert.match(html, /₹5,000\.00.*Of ₹11,800\.00/);
    assert.doesNotMatch(html, /Download PDF/);
  });
});
