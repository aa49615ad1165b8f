import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {confirmLine, importDeposit} from '../support/bank.js';
import {createInvoice} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

describeApi('searching deposits', server => {
  let admin;
  let line;

  beforeEach(async () => {
    admin = await createAdmin(server);
    await importDeposit(admin, {narration: 'INTEREST', amount: '12.00'});
    line = await importDeposit(admin, {
      narration: 'CHEQUE',
      amount: '48380.00',
    });
  });

  const searchIds = async q =>
    _.map(
      (await admin.get(`/bank-lines?${new URLSearchParams({q})}`)).items,
      'id',
    );

  for (const text of [
    '48380',
    '48,380',
    '48,3',
    '₹48,380.00',
    'Rs. 48,380/-',
  ]) {
    it(`finds an amount typed as ${text}`, async () => {
      assert.deepEqual(await searchIds(text), [line.id]);
    });
  }

  it('finds the remainder that an open row shows', async () => {
    const invoice = await createInvoice(admin);
    await confirmLine(admin, line, {
      allocations: [{invoiceId: invoice.id, amount: 2360}],
      remainder: 46020,
    });

    assert.deepEqual(await searchIds('46,020'), [line.id]);
  });

  it('finds a suggested client whom the narration does not name', async () => {
    const {number} = await createInvoice(admin);
    const {id} = await importDeposit(admin, {narration: `NEFT ${number}`});

    assert.deepEqual(await searchIds('kaveri org'), [id]);
  });
});
