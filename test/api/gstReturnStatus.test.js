import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {closeMonth} from '../support/accounting.js';
import {assertFields} from '../support/apiClient.js';
import {createInvoice} from '../support/billing.js';
import {getSummary, markFiled, MONTH} from '../support/gstReturns.js';
import {describeApi} from '../support/suites.js';

// The only invoice is in October, which December's return covers only if it is quarterly.
const EXPECTED_FIELDS = {
  monthly: {dueDate: '2027-01-11', invoiceCount: 0},
  quarterly: {dueDate: '2027-01-13', invoiceCount: 1},
};

const OCTOBER_ACTIONS = {
  closed: api => closeMonth(api, '2026-10'),
  filed: api => markFiled(api, {month: '2026-10'}),
};

describeApi("a return's status", server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
    await createInvoice(admin, {date: '2026-10-15'});
  });

  const getStatus = () => admin.get(`/gst/gstr1/status?month=${MONTH}`);
  const setFrequency = filingFrequency =>
    admin.patch('/organisation', {filingFrequency});

  for (const [actionName, lockOctober] of Object.entries(OCTOBER_ACTIONS)) {
    for (const [previous, current] of [
      ['monthly', 'quarterly'],
      ['quarterly', 'monthly'],
    ]) {
      it(`stays ${previous} once a month of its quarter is ${actionName}`, async () => {
        await setFrequency(previous);
        await lockOctober(admin);

        await setFrequency(current);

        assertFields(await getStatus(), {
          ...EXPECTED_FIELDS[previous],
          period: (await getSummary(admin)).period,
          status: 'open',
        });
      });
    }
  }

  it('is filed once the return is marked filed', async () => {
    await markFiled(admin);

    assert.equal((await getStatus()).status, 'filed');
  });
});
