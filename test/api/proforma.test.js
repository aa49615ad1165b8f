import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import {
  buildFeeLines,
  LUT_SETTINGS,
  REMITTANCE,
  US_CLIENT,
  USD_RATE,
} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createClient, createDraft, createInvoice} from '../support/billing.js';
import {fetchDocument} from '../support/creditNotes.js';
import {DATE as FILED_DATE, markFiled} from '../support/gstReturns.js';
import {readPdf} from '../support/pdf.js';
import {listReceivedMails} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const OPEN_DATE = '2027-01-04';

describeApi('proforma invoices', server => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
    await admin.patch('/organisation', LUT_SETTINGS);
    await markFiled(admin);
  });

  const issuePaid = ({id}, payment) =>
    admin.post(`/invoices/${id}/issue`, {
      payment: {amount: 2360, date: OPEN_DATE, method: 'bank', ...payment},
    });

  it('prints a draft as a proforma, and not as a tax invoice', async () => {
    const {id} = await createDraft(admin);

    const {text} = await readPdf(
      await admin.get(`/documents/${id}/pdf?proforma=true`),
    );

    assert.match(text, /Proforma Invoice PI-\w{6} NOT A TAX INVOICE/);
    assert.doesNotMatch(text, /Tax Invoice|Draft/);
  });

  it('refuses a proforma of an issued invoice', async () => {
    const {id} = await createInvoice(admin);

    await assert.rejects(admin.get(`/documents/${id}/pdf?proforma=true`), {
      code: 'proforma_requires_draft',
    });
  });

  it('mails a proforma, which leaves the client owing nothing', async () => {
    const client = await createClient(admin, {email: 'pi@client.example'});
    const {id} = await createDraft(admin, {clientId: client.id});

    await admin.post(`/documents/${id}/email`, {
      to: client.email,
      proforma: true,
    });

    const [mail] = await listReceivedMails(server, admin, client);
    assert.match(mail.attachments[0].filename, /^Proforma-Invoice-PI-/);
    assertFields(await admin.get(`/clients/${client.id}`), {
      balanceDue: '0.00',
    });
  });

  it('issues on the day received, and applies the money', async () => {
    const draft = await createDraft(admin, {date: '2026-11-20'});

    assertFields(await issuePaid(draft, {amount: 2160, tds: 200}), {
      date: OPEN_DATE,
      dueDate: '2027-02-03',
      status: 'paid',
    });
  });

  it('applies the money of a filed month as an advance', async () => {
    const draft = await createDraft(admin, {date: '2026-12-01'});

    const invoice = await issuePaid(draft, {
      amount: 2160,
      tds: 200,
      date: FILED_DATE,
    });

    const {items} = await admin.get(`/receipts?clientId=${draft.clientId}`);
    assertFields(invoice, {date: TODAY, status: 'paid'});
    assertFields(items[0], {date: FILED_DATE, unapplied: '0.00'});
    assert.match(items[0].voucherNumber, /^RV/);
  });

  for (const date of [OPEN_DATE, FILED_DATE]) {
    it(`leaves a draft if the payment of ${date} is refused`, async () => {
      const draft = await createDraft(admin);

      await assert.rejects(issuePaid(draft, {amount: 23600, date}), {
        code: 'payment_exceeds_balance',
      });

      assertFields(await fetchDocument(admin, draft), {status: 'draft'});
    });

    it(`settles a foreign proforma that was paid on ${date}`, async () => {
      const draft = await createDraft(admin, {
        clientId: (await createClient(admin, US_CLIENT)).id,
        lines: buildFeeLines(2500),
        exchangeRate: USD_RATE,
      });

      const invoice = await issuePaid(draft, {
        amount: 2500,
        ...REMITTANCE,
        date,
      });

      assert.equal(invoice.status, 'paid');
    });
  }
});
