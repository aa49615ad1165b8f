import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember, createAdmin, generateGstin} from '../support/accounts.js';
import {recordAdvance} from '../support/advances.js';
import {createClient} from '../support/billing.js';
import {
  BUYERS,
  DATE,
  getSummary,
  getUpload,
  issueCreditNote,
  issueInvoiceTo,
  markFiled,
  MONTH,
  supplyCode,
} from '../support/gstReturns.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const RETURN_CHANGED = {status: 409, code: 'return_changed'};

const CHANGES = {
  'an invoice': api => issueInvoiceTo(api, BUYERS.registered),
  'a cancellation': (api, {id}) => api.post(`/invoices/${id}/cancel`),
  'a credit note': issueCreditNote,
  'an advance': async api =>
    recordAdvance(api, await createClient(api), {date: DATE}),
  'a supplied code': supplyCode,
  'a new GSTIN': api =>
    api.patch('/organisation', {gstin: generateGstin('29')}),
};

describeApi('Mark filed after an export', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server);
    invoice = await issueInvoiceTo(admin, BUYERS.unregistered, [
      {hsnSac: null},
    ]);
  });

  const issueAnother = fields =>
    issueInvoiceTo(admin, BUYERS.registered, [{}], fields);

  for (const [name, applyChange] of Object.entries(CHANGES)) {
    it(`is refused after ${name}`, async () => {
      await getUpload(admin);
      await applyChange(admin, invoice);

      await assert.rejects(markFiled(admin), RETURN_CHANGED);
    });
  }

  it('is refused to a colleague who sees the current figures', async () => {
    const manager = await addMember(server, admin, 'manager');
    await admin.get(`/gst/gstr1/csv?month=${MONTH}`);
    await issueAnother();
    const {revision} = await getSummary(manager);

    await assert.rejects(
      markFiled(manager, {month: MONTH, expectedRevision: revision}),
      RETURN_CHANGED,
    );
  });

  it('is refused for a quarter whose exported month changed', async () => {
    await getUpload(admin);
    await issueAnother();

    await assert.rejects(markFiled(admin, {quarter: MONTH}), RETURN_CHANGED);
  });

  it('succeeds for a month of an exported quarter when another month changed', async () => {
    await admin.get(`/gst/gstr1?quarter=${MONTH}`);
    await issueAnother({date: '2026-11-15'});

    assert.equal((await markFiled(admin)).status, 'filed');
  });

  it('succeeds after a second export', async () => {
    await getUpload(admin);
    await issueAnother();
    await getUpload(admin);

    assert.equal((await markFiled(admin)).status, 'filed');
  });

  it('is refused when the second export was refused', async () => {
    await getUpload(admin);
    await issueInvoiceTo(admin, BUYERS.registered, [{hsnSac: null}]);
    await assert.rejects(getUpload(admin));

    await assert.rejects(markFiled(admin), RETURN_CHANGED);
  });

  it('is announced by the summary', async () => {
    await getUpload(admin);
    await issueAnother();

    assert.deepEqual((await getSummary(admin)).lastExport, {
      exportedAt: START_TIME,
      isOutdated: true,
    });
  });
});
