import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {buildLine, createInvoice, recordPayment} from '../support/billing.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('receivables', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const createUntaxedInvoice = (total, daysPastDue = 0) =>
    createInvoice(admin, {
      date: '2026-06-01',
      dueDate: addDays(TODAY, -daysPastDue),
      lines: [buildLine({qty: 1, unitPrice: total, gstRate: 0})],
    });

  it('is zero for a new organisation', async () => {
    assertFields(await admin.get('/receivables'), {
      outstanding: '0.00',
      overdue: '0.00',
      collectedThisMonth: '0.00',
    });
  });

  it('buckets the first and last day of each range', async () => {
    // Powers of two, so that each sum identifies its invoices.
    for (const [index, days] of [0, 1, 30, 31, 60, 61, 90, 91].entries()) {
      await createUntaxedInvoice(2 ** index, days);
    }

    assert.deepEqual((await admin.get('/receivables')).ageing, {
      notDue: '1.00',
      days0to30: '6.00',
      days31to60: '24.00',
      days61to90: '96.00',
      over90: '128.00',
    });
  });

  it('counts collections by payment date', async () => {
    const invoice = await createUntaxedInvoice(1000);
    await recordPayment(admin, invoice, {amount: 100, date: '2026-12-31'});
    await recordPayment(admin, invoice, {amount: 20, date: '2027-01-01'});

    assert.equal((await admin.get('/receivables')).collectedThisMonth, '20.00');
  });

  it('pages clients by numeric balance, through ties', async () => {
    for (const total of [90, 500, 1000, 500]) {
      await createUntaxedInvoice(total);
    }

    const first = await admin.get('/receivables/clients?limit=2');
    const second = await admin.get(`/receivables/clients?after=${first.next}`);

    assert.deepEqual(_.map([...first.items, ...second.items], 'balanceDue'), [
      '1000.00',
      '500.00',
      '500.00',
      '90.00',
    ]);
  });

  it('lists an archived client who owes', async () => {
    const {clientId} = await createUntaxedInvoice(1000, 5);
    await admin.patch(`/clients/${clientId}`, {archived: true});

    const {items} = await admin.get('/receivables/clients');

    assertFields(items[0], {id: clientId, archived: true, overdue: '1000.00'});
  });

  it('is forbidden to members', async () => {
    const member = await addMember(server, admin, 'member');

    await assert.rejects(member.get('/receivables'), {status: 403});
  });
});
