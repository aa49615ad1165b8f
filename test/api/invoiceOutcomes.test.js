import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createInvoice} from '../support/billing.js';
import {creditRemainder, writeOffBalance} from '../support/creditNotes.js';
import {
  createLink,
  fetchPage,
  PAYMENT_DETAILS,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';

describeApi('an invoice with no balance', server => {
  let admin;
  let invoice;
  let link;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    invoice = await createInvoice(admin);
    link = await createLink(admin, invoice);
  });

  const listIds = async status =>
    _.map(
      (await admin.get(`/documents?type=invoice&status=${status}`)).items,
      'id',
    );

  for (const [outcome, settleInvoice] of Object.entries({
    written_off: () => writeOffBalance(admin, invoice, invoice.total),
    credited: () => creditRemainder(admin, invoice),
  })) {
    it(`is listed as ${outcome}, and not as paid`, async () => {
      await settleInvoice();

      assert.deepEqual(
        [await listIds(outcome), await listIds('paid')],
        [[invoice.id], []],
      );
    });

    it(`is counted as ${outcome}`, async () => {
      await settleInvoice();

      assertFields(await admin.get('/documents/counts?type=invoice'), {
        paid: 0,
        [outcome]: 1,
      });
    });

    it(`is not called paid on its page when ${outcome}`, async () => {
      await settleInvoice();

      assert.doesNotMatch(
        (await fetchPage(link.url)).html,
        /Paid|Thank you|written|closed down/,
      );
    });
  }
});
