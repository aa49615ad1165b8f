import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {buildLine, createClient, createDraft} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

describeApi('drafts', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const createClientIn = async stateCode =>
    (await createClient(admin, {stateCode})).id;

  it('has no number and no balance', async () => {
    assertFields(await createDraft(admin), {
      status: 'draft',
      number: null,
      balance: '0.00',
    });
  });

  it('charges CGST and SGST within the state', async () => {
    assertFields(await createDraft(admin), {
      subtotal: '2000.00',
      cgst: '180.00',
      sgst: '180.00',
      igst: '0.00',
      total: '2360.00',
    });
  });

  it('charges IGST to another state', async () => {
    assertFields(
      await createDraft(admin, {clientId: await createClientIn('27')}),
      {cgst: '0.00', sgst: '0.00', igst: '360.00'},
    );
  });

  it('charges no tax without an organisation GSTIN', async () => {
    await admin.patch('/organisation', {gstin: null});

    assertFields(await createDraft(admin), {
      taxSummary: [],
      cgst: '0.00',
      total: '2000.00',
    });
  });

  it('ignores totals and states that it is sent', async () => {
    assertFields(
      await createDraft(admin, {
        total: 1,
        status: 'paid',
        number: 'X',
        amountPaid: 1,
      }),
      {total: '2360.00', status: 'draft', number: null, amountPaid: '0.00'},
    );
  });

  it('takes the due date from the payment terms', async () => {
    assert.equal((await createDraft(admin)).dueDate, '2027-02-06');
  });

  it('recalculates an edit and keeps the other fields', async () => {
    const {id} = await createDraft(admin, {discount: 100, terms: 'Net 30'});
    await admin.patch(`/documents/${id}`, {lines: [buildLine({qty: 1})]});

    assertFields(await admin.get(`/documents/${id}`), {
      discount: '100.00',
      terms: 'Net 30',
      total: '1062.00',
    });
  });

  it('moves a default place of supply with the client', async () => {
    const {id} = await createDraft(admin);

    assertFields(
      await admin.patch(`/documents/${id}`, {
        clientId: await createClientIn('27'),
      }),
      {placeOfSupply: '27', igst: '360.00'},
    );
  });

  it('keeps a chosen place of supply when the client changes', async () => {
    const {id} = await createDraft(admin, {placeOfSupply: '07'});

    assertFields(
      await admin.patch(`/documents/${id}`, {
        clientId: await createClientIn('27'),
      }),
      {placeOfSupply: '07'},
    );
  });

  for (const [placeOfSupply, expected] of [
    [null, '27'],
    ['07', '07'],
  ]) {
    it(`turns placeOfSupply=${placeOfSupply} into ${expected} when the client's state is corrected to 27`, async () => {
      const {id, clientId} = await createDraft(admin, {placeOfSupply});
      await admin.patch(`/clients/${clientId}`, {stateCode: '27'});

      assert.equal(
        (await admin.get(`/documents/${id}`)).placeOfSupply,
        expected,
      );
    });
  }

  for (const [name, fields, fieldPath] of [
    ['no lines', {lines: []}, 'lines'],
    ['a null line', {lines: [null]}, 'lines.0'],
    [
      'a zero quantity',
      {lines: [buildLine(), buildLine({qty: 0})]},
      'lines.1.qty',
    ],
    ['a discount above the lines', {discount: '2000.01'}, 'discount'],
    ['a percentage as the rupee discount', {discount: '10%'}, 'discount'],
    ['a due date before the date', {dueDate: '2027-01-06'}, 'dueDate'],
  ]) {
    it(`rejects ${name}`, () =>
      assertFieldError(createDraft(admin, fields), fieldPath));
  }

  it('accepts 500 lines', async () => {
    assert.equal(
      (await createDraft(admin, {lines: _.times(500, () => buildLine())}))
        .total,
      '1180000.00',
    );
  });

  it('rejects 501 lines, and names the limit', () =>
    assert.rejects(
      createDraft(admin, {lines: _.times(501, () => buildLine())}),
      {status: 422, detail: /500 lines/},
    ));

  it('rejects a total above ₹1,000 crore, and names the limit', () =>
    assert.rejects(createDraft(admin, {lines: [buildLine({unitPrice: 5e9})]}), {
      status: 422,
      detail: /₹1,000 crore/,
    }));

  it('deletes a draft', async () => {
    const {id} = await createDraft(admin);
    await admin.delete(`/documents/${id}`);

    await assert.rejects(admin.get(`/documents/${id}`), {status: 404});
  });
});
