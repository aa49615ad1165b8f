import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import {unzipSync} from 'fflate';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {BUYERS, DATE, issueInvoiceTo, MONTH} from '../support/gstReturns.js';
import {sendImport} from '../support/imports.js';
import {describeApi} from '../support/suites.js';
import {spyOnPool} from '../support/workers.js';

// By path, what imported invoices must not change, since no return reports them.
const SELECTORS = {
  '/gst/gstr1': _.identity,
  '/gst/gstr1/csv': unzipSync,
  '/gst/gstr1/summary': summary => summary.gstr3b,
  '/gst/gstr3b': _.identity,
  '/accounting/checklist': ({checks}) =>
    _.find(checks, {kind: 'returnProblems'}),
};

describeApi('a month of more than 250 documents', server => {
  const expectedByPath = {};
  let admin;

  const readResult = async path =>
    SELECTORS[path](await admin.get(`${path}?month=${MONTH}`));

  before(async () => {
    admin = await createAdmin(server);
    const {clientName} = await issueInvoiceTo(admin, BUYERS.registered);
    for (const path of Object.keys(SELECTORS)) {
      expectedByPath[path] = await readResult(path);
    }
    const rows = _.times(
      250,
      index => `OLD-${index},${clientName},${DATE},100`,
    );
    await sendImport(admin, 'invoices', ['Number,Client,Date,Total', ...rows]);
  });

  for (const path of Object.keys(SELECTORS)) {
    it(`gives the same ${path} from a worker thread`, async test => {
      const poolMock = spyOnPool(test, server, 'returns');

      assert.deepEqual(await readResult(path), expectedByPath[path]);
      assert.equal(poolMock.callCount(), 1);
    });
  }
});
