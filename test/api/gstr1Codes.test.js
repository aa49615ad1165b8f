import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {creditRemainder, fetchDocument} from '../support/creditNotes.js';
import {
  BUYERS,
  DATE,
  getSummary,
  getUpload,
  issueInvoiceTo,
  markFiled,
  MONTH,
  supplyCode,
} from '../support/gstReturns.js';
import {describeApi} from '../support/suites.js';

const UNCODED = {hsnSac: null};

describeApi('GSTR-1 with a missing HSN or SAC', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const issueUncoded = () =>
    issueInvoiceTo(admin, BUYERS.registered, [UNCODED]);

  const listHsnRows = async (section, month) =>
    (await getUpload(admin, month)).hsn[section].map(row => [
      row.hsn_sc,
      row.txval,
    ]);

  it('refuses the upload JSON, naming the documents', async () => {
    await issueUncoded();
    await issueInvoiceTo(admin, BUYERS.registered);
    await issueUncoded();

    await assert.rejects(getUpload(admin), {
      status: 422,
      code: 'return_codes_missing',
      detail: /INV\/26-27\/0001, INV\/26-27\/0003/,
    });
  });

  it('refuses it too for a GSTIN whose layout the schema rejects', async () => {
    await issueInvoiceTo(admin, {gstin: '29AAGCBO383J1Z4'});

    await assert.rejects(getUpload(admin), {
      status: 422,
      code: 'return_gstin_malformed',
      detail: /INV\/26-27\/0001/,
    });
  });

  it('refuses to replace a supplied code that the caller has not seen', async () => {
    const invoice = await issueUncoded();
    await supplyCode(admin, invoice, '998314', [null]);

    await assert.rejects(supplyCode(admin, invoice, '998311', [null]), {
      status: 409,
      detail: /line 1 of INV\/26-27\/0001 the code 998314/,
    });
  });

  it('replaces a supplied code that the caller has seen', async () => {
    const invoice = await issueUncoded();
    await supplyCode(admin, invoice, '998314');

    await supplyCode(admin, invoice, '998311', ['998314']);

    assert.deepEqual(await listHsnRows('hsn_b2b'), [['998311', 2000]]);
  });

  it('exports the JSON once a credit note leaves nothing uncoded', async () => {
    await creditRemainder(admin, await issueUncoded(), {date: DATE});

    assert.equal((await getUpload(admin)).hsn, undefined);
  });

  it('still exports the CSV files', async () => {
    await issueUncoded();

    await assert.doesNotReject(admin.get(`/gst/gstr1/csv?month=${MONTH}`));
  });

  it('leaves an uncoded consumer sale out of the HSN summary', async () => {
    await issueInvoiceTo(admin, BUYERS.unregistered, [UNCODED, {}]);

    assert.deepEqual(await listHsnRows('hsn_b2c'), [['998311', 2000]]);
  });

  it('lists that sale as a notice and not as a problem', async () => {
    await issueInvoiceTo(admin, BUYERS.unregistered, [UNCODED]);

    const {problems, codeNotices} = await getSummary(admin);

    assert.deepEqual(
      [problems, _.map(codeNotices, 'code')],
      [[], ['hsn_omitted']],
    );
  });

  it('reports a supplied code', async () => {
    await supplyCode(admin, await issueUncoded(), '9983 14');

    assert.deepEqual(await listHsnRows('hsn_b2b'), [['998314', 2000]]);
  });

  it('reports the correction of a supplied code', async () => {
    const invoice = await issueUncoded();
    await supplyCode(admin, invoice);
    await supplyCode(admin, invoice, '998313');

    assert.deepEqual(await listHsnRows('hsn_b2b'), [['998313', 2000]]);
  });

  it('takes a supplied code in place of an incomplete one', async () => {
    await supplyCode(
      admin,
      await issueInvoiceTo(admin, BUYERS.registered, [{hsnSac: '99'}]),
    );

    assert.deepEqual((await getSummary(admin)).problems, []);
  });

  it("passes a supplied code to the invoice's later credit note", async () => {
    const invoice = await issueUncoded();
    await supplyCode(admin, invoice);
    await creditRemainder(admin, invoice);

    assert.deepEqual(await listHsnRows('hsn_b2b', '2027-01'), [
      ['998314', -2000],
    ]);
  });

  it('leaves the issued invoice as it is', async () => {
    const invoice = await fetchDocument(admin, await issueUncoded());

    await supplyCode(admin, invoice);

    assert.deepEqual(await fetchDocument(admin, invoice), invoice);
  });

  it("records a supplied code in the invoice's history", async () => {
    const invoice = await issueUncoded();
    await supplyCode(admin, invoice);

    const {items} = await admin.get(`/documents/${invoice.id}/history`);

    assertFields(_.last(items), {
      action: 'code_supplied',
      details: {hsnSac: '998314', lineNumbers: [1]},
    });
  });

  it('refuses a code for a line that has a complete one', async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.registered);

    await assert.rejects(supplyCode(admin, invoice), {
      code: 'line_needs_no_code',
    });
  });

  it('refuses a code of five digits', async () =>
    assertFieldError(
      supplyCode(admin, await issueUncoded(), '99831'),
      'codes.0.hsnSac',
    ));

  it('refuses a code in a filed month', async () => {
    const invoice = await issueUncoded();
    await markFiled(admin);

    await assert.rejects(supplyCode(admin, invoice), {
      code: 'return_codes_locked',
    });
  });
});
