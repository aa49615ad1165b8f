import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {
  createLink,
  getBalance,
  listWaitingReports,
  PAYMENT_DETAILS,
  settleLink,
  submitReport,
} from '../support/paymentLinks.js';
import {describePostgres} from '../support/suites.js';

describePostgres('simultaneous payment link requests', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    invoice = await createInvoice(admin);
  });

  it('creates one link', async () => {
    const links = await Promise.all(
      _.times(10, () => createLink(admin, invoice)),
    );

    assert.equal(_.uniqBy(links, 'url').length, 1);
  });

  it('stores one report for one reference', async () => {
    const link = await createLink(admin, invoice);

    await Promise.all(_.times(10, () => submitReport(link)));

    assert.equal((await listWaitingReports(admin)).length, 1);
  });

  it('records one payment for one reference', async () => {
    const link = await createLink(admin, invoice);

    await Promise.allSettled(
      _.times(10, () => settleLink(admin, link, {amount: 100})),
    );

    assert.equal(await getBalance(admin, invoice), '2260.00');
  });

  it('resolves a report once', async () => {
    await submitReport(await createLink(admin, invoice));
    const [report] = await listWaitingReports(admin);

    const outcomes = await Promise.allSettled(
      ['confirm', 'dismiss', 'confirm', 'dismiss'].map(action =>
        admin.post(`/payment-reports/${report.id}/${action}`),
      ),
    );

    assert.deepEqual(_.countBy(outcomes, 'status'), {
      fulfilled: 1,
      rejected: 3,
    });
  });
});
