import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {countOutcomes} from '../support/outcomes.js';
import {
  buildReceipt,
  createLakhInvoices,
  fetchBalances,
} from '../support/receipts.js';
import {TODAY} from '../support/server.js';
import {describePostgres} from '../support/suites.js';

const INVOICE_COUNT = 5;
const SMALL_SHARES = Array(INVOICE_COUNT).fill({amount: 900, tds: 100});

describePostgres('simultaneous receipts', server => {
  let admin;
  let invoices;

  beforeEach(async () => {
    admin = await createAdmin(server);
    invoices = await createLakhInvoices(
      admin,
      await createClient(admin),
      Array(INVOICE_COUNT).fill(TODAY),
    );
  });

  const postInOppositeOrders = shares =>
    _.times(10, index => {
      const orderedInvoices = index % 2 ? invoices : invoices.toReversed();
      return admin.post('/receipts', buildReceipt(orderedInvoices, shares));
    });

  const fetchDistinctBalances = async () =>
    _.uniq(await fetchBalances(admin, invoices));

  it('never deadlocks on invoices listed in opposite orders', async () => {
    assert.deepEqual(await countOutcomes(postInOppositeOrders(SMALL_SHARES)), {
      ok: 10,
    });
    assert.deepEqual(await fetchDistinctBalances(), ['108000.00']);
  });

  it('accepts one of ten receipts for the whole balance', async () => {
    assert.deepEqual(await countOutcomes(postInOppositeOrders()), {
      ok: 1,
      payment_exceeds_balance: 9,
    });
  });

  it('voids each payment once when the receipt and its payments are voided together', async () => {
    const receipt = buildReceipt(invoices, SMALL_SHARES);
    await admin.post('/receipts', receipt);
    const {id, items} = await admin.post('/receipts', receipt);
    const paths = [
      `/receipts/${id}/void`,
      ...items.map(payment => `/payments/${payment.id}/void`),
    ];

    const outcomes = await countOutcomes(
      paths.map(path => admin.post(path, {reason: 'Bounced'})),
    );

    assert.deepEqual(_.omit(outcomes, ['ok', 'payment_already_voided']), {});
    assert.deepEqual(await fetchDistinctBalances(), ['117000.00']);
  });
});
