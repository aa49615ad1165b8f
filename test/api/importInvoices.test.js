import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createClient, recordPayment} from '../support/billing.js';
import {
  assertOnlyProblem,
  importFile,
  KAVERI_GSTIN,
  listRecords,
} from '../support/imports.js';
import {describeApi} from '../support/suites.js';

const HEADER = 'Invoice No;Client;Date;Total;Balance;Status;Currency';
const PART_PAID = 'A-1;Acme;02/11/2026;11800;5000';

describeApi('importing invoices', server => {
  let admin;
  let client;
  const importLines = (...lines) =>
    importFile(admin, 'invoices', [HEADER, ...lines]);
  const getFirstInvoice = async () => (await listRecords(admin, 'invoices'))[0];

  beforeEach(async () => {
    admin = await createAdmin(server, {termsDays: 30});
    client = await createClient(admin, {name: 'Acme'});
  });

  it('ages the previewed total in Receivables', async () => {
    const {receivablesTotal} = await importLines(PART_PAID);

    const {ageing} = await admin.get('/receivables');
    assert.deepEqual(
      [receivablesTotal, ageing.days31to60],
      ['5000.00', '5000.00'],
    );
  });

  it('gives several invoices to one existing client', async () => {
    await importLines(PART_PAID, 'A-2;Acme;03/11/2026;2000;2000');

    assertFields(await admin.get(`/clients/${client.id}`), {
      balanceDue: '7000.00',
    });
  });

  it('takes a payment for the balance', async () => {
    await importLines(PART_PAID);

    await recordPayment(admin, await getFirstInvoice(), {amount: 5000});

    assertFields(await getFirstInvoice(), {status: 'paid', balance: '0.00'});
  });

  it('closes the client’s statement on the balance', async () => {
    await importLines(PART_PAID);

    const statement = await admin.get(
      `/clients/${client.id}/statement?from=2026-04-01&to=2027-01-07`,
    );
    assert.equal(statement.closingBalance, '5000.00');
  });

  it('lets a mistaken import be cancelled', async () => {
    await importLines(PART_PAID);

    await admin.post(`/invoices/${(await getFirstInvoice()).id}/cancel`, {});

    assertFields(await admin.get('/receivables'), {outstanding: '0.00'});
  });

  for (const path of [
    '/reports/revenue?from=2026-04-01&to=2027-01-07',
    '/gst/gstr1?month=2026-11',
  ]) {
    it(`stays out of ${path}`, async () => {
      const expected = await admin.get(path);

      await importLines(PART_PAID);

      assert.deepEqual(await admin.get(path), expected);
    });
  }

  it('keeps a later payment on a second import', async () => {
    await importLines(PART_PAID);
    await recordPayment(admin, await getFirstInvoice(), {amount: 1000});

    assertFields(await importLines(PART_PAID), {unchanged: 1});
    assertFields(await getFirstInvoice(), {balance: '4000.00'});
  });

  it('refuses to change an imported balance', async () => {
    await importLines(PART_PAID);

    assertOnlyProblem(
      await importLines('a-1;Acme;02/11/2026;11800;300'),
      2,
      /record a payment instead/,
    );
  });

  it('bills a branch, not the head office that has its GSTIN', async () => {
    await createClient(admin, {gstin: KAVERI_GSTIN});

    await importFile(admin, 'invoices', [
      'Bill No,Party,GSTIN,Date,Amount',
      `1,Kaveri Organics Mysuru,${KAVERI_GSTIN},1/12/26,10`,
    ]);

    assertFields(await getFirstInvoice(), {
      clientName: 'Kaveri Organics Mysuru',
    });
  });

  it('creates a new client once', async () => {
    const report = await importFile(admin, 'invoices', [
      'Bill No,Party,State,Date,Amount',
      '1,Beta,Goa,1/12/26,10',
      '2,BETA,Goa,2/12/26,20',
    ]);

    assertFields(report, {created: 2, clientsCreated: 1});
  });

  it('refuses a two-way date in a month-first file', async () => {
    const {problems} = await importLines(
      PART_PAID,
      'A-2;Acme;12/25/2026;10;10',
    );

    assert.match(problems[0].message, /“02\/11\/2026” is ambiguous/);
  });

  for (const [line, pattern] of [
    ['On Account;Acme;;;500.00 Dr', /owed to you, but has no invoice/],
    ['A-1;Acme;02/11/2026;100;TBD', /Balance “TBD” is not an amount/],
    ['A-1;Acme;02/11/2026;100;200', /more than the total/],
    ['A-1;Acme;02/11/2026;;100', /total is missing/],
    ['A-1;Acme;02/11/2026;100;', /balance is missing/],
    ['A-1;Acme;02/11/2026;100;40;Paid', /status is “Paid”/],
    ['A-1;Acme;02/11/2026;100;100;Sent;USD', /exchange rate is missing/],
    ['A-1;Acme;31/11/2026;100;100', /November 2026 has 30 days/],
    ['A-1;Acme;46328;100;100', /saved as a number/],
    ['A-1;Acme;08/01/2027;100;100', /in the future/],
    ['1.2E+11;Acme;02/11/2026;100;100', /shortened/],
    [';Acme;02/11/2026;100;100', /number is missing/],
    ['A-1;Beta;02/11/2026;100;100', /no state or GSTIN/],
  ]) {
    it(`refuses the row "${line}"`, async () => {
      assertOnlyProblem(await importLines(line), 2, pattern);
    });
  }
});
