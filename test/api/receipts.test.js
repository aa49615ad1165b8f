import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {
  buildReceipt,
  createLakhInvoice,
  createLakhInvoices,
  fetchBalances,
} from '../support/receipts.js';
import {describeApi} from '../support/suites.js';

const UNPAID_BALANCES = ['118000.00', '118000.00', '118000.00'];

describeApi('receipts', server => {
  let admin;
  let client;
  let invoices;

  beforeEach(async () => {
    admin = await createAdmin(server);
    client = await createClient(admin);
    invoices = await createLakhInvoices(admin, client, [
      '2026-12-01',
      '2026-10-01',
      '2026-11-01',
    ]);
  });

  const postReceipt = (receipt, headers) =>
    admin.post('/receipts', receipt, headers);

  it('pays each invoice its share', async () => {
    await postReceipt(
      buildReceipt(invoices, [{}, {amount: 18_000, tds: undefined}]),
    );

    assert.deepEqual(await fetchBalances(admin, invoices), [
      '0.00',
      '100000.00',
      '0.00',
    ]);
  });

  it('saves nothing when one share does not fit', async () => {
    await assert.rejects(
      postReceipt(buildReceipt(invoices, [{}, {}, {amount: 118_001}])),
      {status: 422},
    );

    assert.deepEqual(await fetchBalances(admin, invoices), UNPAID_BALANCES);
  });

  it('names what fits at the field of every share at fault', async () => {
    const receipt = buildReceipt(invoices, [
      {},
      {tds: 11_800},
      {amount: 118_001, tds: 0},
    ]);

    const {body} = await admin.send('POST', '/receipts', receipt);

    assert.deepEqual(Object.keys(body.fields), [
      'allocations.1.tds',
      'allocations.2.amount',
    ]);
    assert.match(body.fields['allocations.1.tds'], /₹10,000\.00/);
    assert.match(body.fields['allocations.2.amount'], /₹1,18,000\.00/);
  });

  it('rejects another client’s invoice', async () => {
    const receipt = buildReceipt([invoices[0], await createLakhInvoice(admin)]);

    await assertFieldError(postReceipt(receipt), 'allocations.1.invoiceId');
  });

  it('rejects a cancelled invoice', async () => {
    await admin.post(`/invoices/${invoices[2].id}/cancel`);

    await assert.rejects(postReceipt(buildReceipt(invoices)), {
      code: 'invoice_cancelled',
    });
  });

  it('does not find another organisation’s invoices', async () => {
    const otherAdmin = await createAdmin(server);

    await assert.rejects(otherAdmin.post('/receipts', buildReceipt(invoices)), {
      status: 404,
    });
  });

  it('rejects an invoice that is listed twice', async () => {
    await assertFieldError(
      postReceipt(buildReceipt([invoices[0], invoices[0]])),
      'allocations',
    );
  });

  it('rejects a future date at the date', async () => {
    await assertFieldError(
      postReceipt({...buildReceipt(invoices), date: '2027-01-08'}),
      'date',
    );
  });

  it('repeats its answer to a retry with the same key', async () => {
    const headers = {'Idempotency-Key': randomUUID()};
    const firstAnswer = await postReceipt(buildReceipt(invoices), headers);

    assert.deepEqual(
      await postReceipt(buildReceipt(invoices), headers),
      firstAnswer,
    );
  });

  it('rejects an edited retry of a saved receipt', async () => {
    const id = randomUUID();
    await postReceipt({...buildReceipt([invoices[0]]), id});

    await assert.rejects(postReceipt({...buildReceipt([invoices[1]]), id}), {
      code: 'duplicate_record',
    });
  });

  it('voids all of its payments that still stand', async () => {
    const {id, items} = await postReceipt(buildReceipt(invoices));
    await admin.post(`/payments/${items[1].id}/void`, {reason: 'Mistake'});

    await admin.post(`/receipts/${id}/void`, {reason: 'Bounced'});

    assert.deepEqual(await fetchBalances(admin, invoices), UNPAID_BALANCES);
  });

  it('lists the open invoices oldest first', async () => {
    await postReceipt(buildReceipt([invoices[2]]));

    const {items} = await admin.get(`/clients/${client.id}/open-invoices`);

    assert.deepEqual(_.map(items, 'date'), ['2026-10-01', '2026-12-01']);
  });
});
