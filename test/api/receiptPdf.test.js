import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin, generateEmail} from '../support/accounts.js';
import {
  applyReceipt,
  issueFeeInvoice,
  recordAdvance,
  recordExcess,
  refundReceipt,
  voidReceipt,
} from '../support/advances.js';
import {createClient} from '../support/billing.js';
import {waitForEmailStatus} from '../support/messages.js';
import {readPdf} from '../support/pdf.js';
import {describeApi} from '../support/suites.js';

describeApi('receipts as PDFs', server => {
  let admin;
  let client;

  beforeEach(async () => {
    admin = await createAdmin(server);
    client = await createClient(admin, {stateCode: '27'});
  });

  const readText = async ({id}, query = '') =>
    (await readPdf(await admin.get(`/receipts/${id}/pdf${query}`))).text;

  function assertPrinted(text, phrases) {
    assert.deepEqual(
      phrases.filter(phrase => !text.includes(phrase)),
      [],
    );
  }

  it('prints the particulars of rule 50 on a receipt voucher', async () => {
    const advance = await recordAdvance(admin, client, {
      amount: 20_000,
      onAccount: {tds: 0},
    });

    assertPrinted(await readText(advance), [
      'Receipt Voucher',
      'RV/26-27/0001',
      '10 Nov 2026',
      advance.voucher.seller.gstin,
      'Advance for services',
      'Place of supply Maharashtra',
      'Reverse charge No',
      '18% 16,949.15 3,050.85',
      'Authorised signatory',
    ]);
  });

  it('keeps a voucher the same after it is applied and its client is renamed', async () => {
    const advance = await recordAdvance(admin, client);
    const original = await admin.get(`/receipts/${advance.id}/pdf`);

    await applyReceipt(
      admin,
      advance,
      await issueFeeInvoice(admin, client, 1000),
      1180,
    );
    await admin.patch(`/clients/${client.id}`, {name: 'Renamed'});

    assert.deepEqual(await admin.get(`/receipts/${advance.id}/pdf`), original);
  });

  it('names the receipt voucher and the tax on a refund voucher', async () => {
    const advance = await recordAdvance(admin, client);
    const refund = await refundReceipt(admin, advance, 11_800);

    assertPrinted(await readText(advance, `?refundId=${refund.id}`), [
      'Refund Voucher',
      'RF/26-27/0001',
      'RV/26-27/0001',
      '18% 10,000.00 1,800.00',
    ]);
  });

  it('lists the invoices and the excess on a plain receipt', async () => {
    const {id} = await issueFeeInvoice(admin, client, 1000);
    const receipt = await recordExcess(admin, client, {
      amount: '1200.50',
      allocations: [{invoiceId: id, amount: 1180}],
    });

    assertPrinted(await readText(receipt), [
      'Invoice INV/26-27/0001 1,180.00',
      'On account 20.50',
      'Two Hundred Rupees and Fifty Paise',
    ]);
  });

  it('mails a voucher as an attachment', async () => {
    const to = generateEmail('client');
    const {id} = await recordAdvance(admin, client);

    await waitForEmailStatus(
      admin,
      await admin.post(`/receipts/${id}/email`, {to}),
      'sent',
    );

    assert.deepEqual(
      _.map(_.find(server.mailbox.messages, {to}).attachments, 'filename'),
      ['Receipt-Voucher-RV-26-27-0001-Kaveri-Organics.pdf'],
    );
  });

  it('prints an RTGS reference on one line', async () => {
    const reference = 'HDFCR52026111012345678';
    const {id} = await recordAdvance(admin, client, {reference});

    const {text} = await readPdf(await admin.get(`/receipts/${id}/pdf`));

    assert.ok(text.includes(reference));
  });

  it('marks a voided receipt', async () => {
    const receipt = await voidReceipt(admin, await recordExcess(admin, client));

    assert.match(await readText(receipt), /Void/);
  });
});
