import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin, signIn} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {createInvoice} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

describeApi('numbering', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const takeNumber = async fields =>
    (await createInvoice(admin, fields)).number;
  const updateOrganisation = changes => admin.patch('/organisation', changes);
  const setNextSequence = sequence =>
    updateOrganisation({nextInvoiceSeq: {'26-27': sequence}});

  it('starts each organisation at 0001', async () => {
    await createInvoice(await createAdmin(server));

    assert.equal(await takeNumber(), 'INV/26-27/0001');
  });

  it('does not reuse a cancelled number', async () => {
    const {id} = await createInvoice(admin);
    await admin.post(`/invoices/${id}/cancel`);

    assert.equal(await takeNumber(), 'INV/26-27/0002');
  });

  for (const [date, expected] of [
    ['2027-03-31', 'INV/26-27/0002'],
    ['2027-04-01', 'INV/27-28/0001'],
  ]) {
    it(`gives ${expected} on 2 April to an invoice dated ${date}`, async () => {
      await takeNumber();
      server.clock.setTime('2027-04-02T06:00:00Z');
      admin = await signIn(server, admin);

      assert.equal(await takeNumber({date}), expected);
    });
  }

  it('rejects a future-dated draft', () =>
    assertFieldError(takeNumber({date: '2027-01-08'}), 'date'));

  it('labels a January start with one year', async () => {
    await updateOrganisation({fyStartMonth: 1});

    assert.equal(await takeNumber({date: '2026-12-31'}), 'INV/2026/0001');
  });

  for (const invoicePrefix of ['', 'ABCDEF', '1NV', 'IN/V', 'CN']) {
    it(`rejects invoicePrefix="${invoicePrefix}"`, () =>
      assertFieldError(updateOrganisation({invoicePrefix}), 'invoicePrefix'));
  }

  it('rejects one prefix for both types', () =>
    assertFieldError(updateOrganisation({quotePrefix: 'inv'}), 'quotePrefix'));

  it('continues the count under a new prefix', async () => {
    await takeNumber();
    await updateOrganisation({invoicePrefix: 'ts-b2'});

    assert.equal(await takeNumber(), 'TS-B2/26-27/0002');
  });

  it('grows past four digits', async () => {
    await setNextSequence(10000);

    assert.equal(await takeNumber(), 'INV/26-27/10000');
  });

  it('uses no number when it would pass 16 characters', async () => {
    await setNextSequence(10000);
    await updateOrganisation({invoicePrefix: 'ABCDE'});
    await assert.rejects(takeNumber(), {status: 422, detail: /shorter prefix/});

    await updateOrganisation({invoicePrefix: 'ABCD'});

    assert.equal(await takeNumber(), 'ABCD/26-27/10000');
  });

  it('takes the next number at setup', async () => {
    admin = await createAdmin(server, {nextInvoiceSeq: {'25-26': 8}});

    assert.equal(await takeNumber({date: '2026-03-01'}), 'INV/25-26/0008');
  });

  for (const label of ['2026', '26-28']) {
    it(`rejects a next number for financial year ${label}`, () =>
      assert.rejects(updateOrganisation({nextInvoiceSeq: {[label]: 8}}), {
        status: 422,
        detail: /like 26-27/,
      }));
  }

  it("fixes the next number after the year's first issue", async () => {
    await takeNumber();

    await assert.rejects(setNextSequence(50), {
      status: 409,
      code: 'series_started',
    });
  });

  it('fixes fyStartMonth after the first issue', async () => {
    await takeNumber();

    await assert.rejects(updateOrganisation({fyStartMonth: 1}), {
      status: 409,
      code: 'financial_year_fixed',
    });
  });
});
