import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {
  buildLine,
  createClient,
  createDraft,
  createInvoice,
} from '../support/billing.js';
import {fetchDocument} from '../support/creditNotes.js';
import {
  createRule,
  listRuns,
  runDailyJobOn,
  updateRule,
} from '../support/recurring.js';
import {describeApi} from '../support/suites.js';
import {readDocumentPdf} from '../support/timeBilling.js';

const withFee = unitPrice => ({lines: [buildLine({qty: 1, unitPrice})]});

describeApi('Cancel and edit', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server);
    invoice = await createInvoice(admin, withFee(50_000));
  });

  async function editAndIssue({id}, changes, issueFields) {
    await admin.patch(`/documents/${id}`, changes);
    return admin.post(`/invoices/${id}/issue`, issueFields);
  }

  const replaceInvoice = async ({id}, changes = {}, issueFields = {}) =>
    editAndIssue(
      await admin.post(`/invoices/${id}/revise`),
      changes,
      issueFields,
    );

  const repeatInvoice = fields =>
    createRule(admin, {templateDocId: invoice.id, ...fields});

  async function makeRun(rule, date = rule.nextRunDate) {
    admin = await runDailyJobOn(server, admin, date);
    return (await listRuns(admin, rule)).at(-1);
  }

  it('keeps a 31 March invoice in its own year', async () => {
    const original = await createInvoice(admin, {date: '2026-03-31'});

    assertFields(await replaceInvoice(original), {
      date: '2026-03-31',
      dueDate: original.dueDate,
      number: 'INV/25-26/0002',
    });
  });

  it('names the replacement on the cancelled invoice', async () => {
    const {id, number} = await replaceInvoice(invoice);

    assertFields(await fetchDocument(admin, invoice), {
      replacementId: id,
      replacementNumber: number,
    });
  });

  it('prints the cancelled number on the replacement', async () => {
    const {text} = await readDocumentPdf(admin, await replaceInvoice(invoice));

    assert.match(text, /Replaces\s+INV\/26-27\/0001/);
  });

  it('does not print it for another client', async () => {
    const clientId = (await createClient(admin)).id;

    const {text} = await readDocumentPdf(
      admin,
      await replaceInvoice(invoice, {clientId}),
    );

    assert.doesNotMatch(text, /Replaces/);
  });

  it('moves a rule to the replacement', async () => {
    const rule = await repeatInvoice();

    const draft = await admin.post(`/invoices/${invoice.id}/revise`);

    assertFields(await admin.get(`/recurring-rules/${rule.id}`), {
      templateDocId: draft.id,
    });
  });

  it('makes the rule bill the corrected amount', async () => {
    const rule = await repeatInvoice();

    await replaceInvoice(invoice, withFee(5000));

    assert.equal((await makeRun(rule)).subtotal, '5000.00');
  });

  it('makes the rule bill the corrected client', async () => {
    const rule = await repeatInvoice();
    const clientId = (await createClient(admin)).id;

    await replaceInvoice(invoice, {clientId});

    assert.equal((await makeRun(rule)).clientId, clientId);
  });

  it('keeps the code that only the rule had', async () => {
    invoice = await createInvoice(admin, {lines: [buildLine({hsnSac: null})]});
    const rule = await repeatInvoice({template: {lines: [buildLine()]}});

    await replaceInvoice(invoice, {lines: [buildLine({hsnSac: null, qty: 3})]});

    assertFields((await makeRun(rule)).lines[0], {hsnSac: '998311', qty: '3'});
  });

  it('leaves a rule that was given its own price', async () => {
    const rule = await updateRule(admin, await repeatInvoice(), {
      template: withFee(60_000),
    });

    await replaceInvoice(invoice, withFee(5000));

    assert.equal((await makeRun(rule)).subtotal, '60000.00');
  });

  it('leaves the rule with updateRecurring=false', async () => {
    const rule = await repeatInvoice();

    await replaceInvoice(invoice, withFee(5000), {updateRecurring: false});

    assert.equal((await makeRun(rule)).subtotal, '50000.00');
  });

  for (const [updateRecurring, expected] of [
    [undefined, '50000.00'],
    [true, '5000.00'],
  ]) {
    it(`of a run, with updateRecurring=${updateRecurring}, makes the next one ${expected}`, async () => {
      const rule = await repeatInvoice({autoIssue: true});

      await replaceInvoice(await makeRun(rule), withFee(5000), {
        updateRecurring,
      });

      assert.equal((await makeRun(rule, '2027-02-28')).subtotal, expected);
    });
  }

  it("is not needed to pass a draft's later edits to its rule", async () => {
    invoice = await createDraft(admin);
    const rule = await repeatInvoice();

    await editAndIssue(invoice, withFee(5000), {updateRecurring: true});

    assert.equal((await makeRun(rule)).subtotal, '5000.00');
  });
});
