import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {buildLine, createDraft, createInvoice} from '../support/billing.js';
import {
  cancelCreditNote,
  creditAmount,
  creditRemainder,
  fetchDocument,
  issueCreditNote,
} from '../support/creditNotes.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const AMOUNT_FIELDS = [
  'discount',
  'subtotal',
  'taxSummary',
  'roundOff',
  'total',
];
const DISCOUNTED_CHARGES = {
  discount: 10,
  lines: [
    buildLine({qty: 3, unitPrice: 62.51}),
    buildLine({unitPrice: 1005.5, gstRate: 5}),
  ],
};

describeApi('credit notes', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server);
    invoice = await createInvoice(admin);
  });

  const getReportTotals = async name =>
    (await admin.get(`/reports/${name}?from=${TODAY}&to=${TODAY}`)).totals;

  it('lowers the balance', async () => {
    await creditAmount(admin, invoice, 500);

    assertFields(await fetchDocument(admin, invoice), {balance: '1770.00'});
  });

  it('lowers revenue', async () => {
    await creditAmount(admin, invoice, 500);

    assertFields(await getReportTotals('revenue'), {
      invoiceCount: 1,
      revenue: '1500.00',
      billed: '1770.00',
    });
  });

  it('lowers tax', async () => {
    await creditAmount(admin, invoice, 500);

    assertFields(await getReportTotals('tax'), {cgst: '135.00', tax: '270.00'});
  });

  it('equals a discounted invoice when whole', async () => {
    const original = await createInvoice(admin, DISCOUNTED_CHARGES);

    assertFields(
      await creditRemainder(admin, original),
      _.pick(original, AMOUNT_FIELDS),
    );
  });

  it("takes the invoice's discount when it repeats the invoice's lines", async () => {
    const original = await createInvoice(admin, DISCOUNTED_CHARGES);

    assertFields(
      await issueCreditNote(admin, original, {lines: original.lines}),
      _.pick(original, AMOUNT_FIELDS),
    );
  });

  it('gives returned units their share of the discount', async () => {
    const original = await createInvoice(admin, {discount: 100});

    assertFields(await creditAmount(admin, original, 1000), {
      discount: '50.00',
      total: '1121.00',
    });
  });

  it("keeps the invoice's parties and tax after the client moves", async () => {
    await admin.patch(`/clients/${invoice.clientId}`, {
      name: 'Renamed',
      stateCode: '27',
    });

    assertFields(
      await creditRemainder(admin, invoice),
      _.pick(invoice, ['buyer', 'seller', 'placeOfSupply', 'cgst', 'igst']),
    );
  });

  it("gives a line without an HSN code the invoice's", async () => {
    const {lines} = await creditAmount(admin, invoice, 500, {hsnSac: null});

    assert.equal(lines[0].hsnSac, '998311');
  });

  it('rejects more than remains at a rate, and names what fits', async () => {
    const original = await createInvoice(admin, {
      lines: [buildLine(), buildLine({gstRate: 5})],
    });
    await creditAmount(admin, original, 500);

    await assert.rejects(creditAmount(admin, original, 1500.01), {
      status: 422,
      code: 'credit_exceeds_rate',
      detail: /18%.*₹1,500\.00.*₹1,770\.00/,
    });
  });

  it('rejects more than remains of an untaxed invoice', async () => {
    const owner = await createAdmin(server, {gstin: null});

    await assert.rejects(
      creditAmount(owner, await createInvoice(owner), 2001),
      {code: 'credit_exceeds_invoice', detail: /₹2,000\.00/},
    );
  });

  it('rejects a rate that the invoice lacks', () =>
    assert.rejects(creditAmount(admin, invoice, 100, {gstRate: 5}), {
      code: 'credit_rate_not_invoiced',
    }));

  it('rejects an invoice that is fully credited', async () => {
    await creditRemainder(admin, invoice);

    await assert.rejects(creditRemainder(admin, invoice), {
      code: 'invoice_fully_credited',
    });
  });

  it('rejects a note that rounds to zero', () =>
    assert.rejects(creditAmount(admin, invoice, 0.2), {
      code: 'credit_note_empty',
    }));

  it('rejects a remainder that differs from expectedTotal', async () => {
    await creditAmount(admin, invoice, 500);

    await assert.rejects(
      creditRemainder(admin, invoice, {expectedTotal: 2360}),
      {code: 'credit_note_changed'},
    );
  });

  it('rejects a request with neither lines nor whole', () =>
    assertFieldError(issueCreditNote(admin, invoice), 'lines'));

  for (const date of ['2027-01-06', '2027-01-08']) {
    it(`rejects date=${date}`, () =>
      assertFieldError(creditRemainder(admin, invoice, {date}), 'date'));
  }

  it('rejects a draft', async () => {
    await assert.rejects(creditRemainder(admin, await createDraft(admin)), {
      code: 'invoice_not_issued',
    });
  });

  it('uses no number for a rejected note', async () => {
    await assert.rejects(creditAmount(admin, invoice, 9000));

    assertFields(await creditAmount(admin, invoice, 500), {
      number: 'CN/26-27/0001',
    });
  });

  it('cannot be duplicated', async () => {
    const note = await creditRemainder(admin, invoice);

    await assert.rejects(admin.post(`/documents/${note.id}/duplicate`), {
      code: 'credit_note_not_copyable',
    });
  });

  it('blocks cancelling its invoice', async () => {
    await creditAmount(admin, invoice, 500);

    await assert.rejects(admin.post(`/invoices/${invoice.id}/cancel`), {
      code: 'invoice_has_credit_notes',
    });
  });

  it('restores the invoice when cancelled', async () => {
    await cancelCreditNote(admin, await creditRemainder(admin, invoice));

    assert.deepEqual(await fetchDocument(admin, invoice), invoice);
  });

  it('restores revenue when cancelled', async () => {
    await cancelCreditNote(admin, await creditRemainder(admin, invoice));

    assertFields(await getReportTotals('revenue'), {revenue: '2000.00'});
  });

  it('lets its invoice be cancelled once it is cancelled', async () => {
    await cancelCreditNote(admin, await creditRemainder(admin, invoice));

    assertFields(await admin.post(`/invoices/${invoice.id}/cancel`), {
      status: 'cancelled',
    });
  });

  it('lists only issued invoices as creditable', async () => {
    await createDraft(admin);
    await creditAmount(admin, invoice, 500);

    const {items} = await admin.get('/documents?creditable=true');

    assert.deepEqual(_.map(items, 'id'), [invoice.id]);
  });
});
