import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {listSuggestedInvoiceIds} from '../../server/operations/bankLines/suggestions.js';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {
  buildStatement,
  confirmLine,
  createFeeInvoices,
  importDeposit,
  listPayments,
  sendStatement,
  UTR,
} from '../support/bank.js';
import {createClient, createInvoice} from '../support/billing.js';
import {importFile} from '../support/imports.js';
import {
  createLink,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';

const listInvoiceIds = ({suggestions}) =>
  _.map(suggestions[0].allocations, 'invoiceId');

describeApi('suggestions for deposits', server => {
  let admin;
  let client;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    client = await createClient(admin);
  });

  it('explains three invoices paid together, less TDS', async () => {
    await createFeeInvoices(admin, client, [100_000, 200_000, 50_000]);

    const line = await importDeposit(admin, {amount: '3,78,000'});

    assertFields(line.suggestions[0], {
      clientId: client.id,
      isCertain: true,
      explanation:
        '₹3,78,000 is these three invoices, ₹4,13,000, less 10% TDS of ₹35,000.',
    });
  });

  it('records nothing without confirmation', async () => {
    await createInvoice(admin, {clientId: client.id});

    await importDeposit(admin);

    assert.deepEqual(await listPayments(admin), []);
  });

  it('follows a reference reported on a payment link', async () => {
    const [, invoice] = await createFeeInvoices(admin, client, [2000, 2000]);
    await submitReport(await createLink(admin, invoice), {
      amount: '2360',
      reference: UTR,
    });

    const line = await importDeposit(admin, {narration: `NEFT/${UTR}/R IYER`});

    assert.deepEqual(listInvoiceIds(line), [invoice.id]);
  });

  it('recognises a payer who was confirmed before', async () => {
    await createFeeInvoices(admin, client, [2000, 3000]);
    await confirmLine(
      admin,
      await importDeposit(admin, {narration: 'NEFT/N1/RAMESH IYER/AXIS BANK'}),
    );

    const line = await importDeposit(admin, {
      narration: 'IMPS-700612345678-RAMESH IYER-UTIB',
      amount: '3540',
    });

    assertFields(line.suggestions[0], {clientId: client.id, isCertain: true});
  });

  it('finds TDS on an imported invoice', async () => {
    await importFile(admin, 'invoices', [
      'Invoice Number,Invoice Date,Customer Name,Total,Balance',
      'Z-101,05/09/2026,Kaveri Organics,118000,118000',
    ]);

    const line = await confirmLine(
      admin,
      await importDeposit(admin, {amount: '108000'}),
    );

    assertFields(line.payments[0], {amount: '108000.00', tds: '10000.00'});
  });

  it('takes deposits on other pages into account', async () => {
    const invoices = await createFeeInvoices(admin, client, [2000, 2000]);
    await sendStatement(admin, buildStatement([{}, {}]));

    const {items} = await admin.get('/bank-lines?limit=1');

    assert.deepEqual(listInvoiceIds(items[0]), [invoices[1].id]);
  });

  it('lists the invoices that have a suggested payment waiting', async () => {
    const [invoice] = await createFeeInvoices(admin, client, [2000, 9000]);
    await importDeposit(admin);

    const context = {...server.parts, orgId: client.orgId};

    assert.deepEqual(await listSuggestedInvoiceIds(context), [invoice.id]);
  });

  it('suggests nothing from another organisation', async () => {
    await createInvoice(admin, {clientId: client.id});

    const line = await importDeposit(await createAdmin(server));

    assert.deepEqual(line.suggestions, []);
  });
});
