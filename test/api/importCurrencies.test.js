import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {createExportInvoice, SEZ_CLIENT, US_CLIENT} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {applyReceipt} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {getSummary} from '../support/gstReturns.js';
import {
  assertOnlyProblem,
  getLatestImport,
  importFile,
  listRecords,
  undoImport,
} from '../support/imports.js';
import {describeApi} from '../support/suites.js';

const CLIENT_HEADER =
  'Display Name,GST Treatment,GSTIN,Billing Country,Currency Code,Billing Address,Billing State,Billing Code,Phone';
const INVOICE_HEADER =
  'Invoice Number,Customer Name,Invoice Date,Total,Balance,Currency Code,Exchange Rate,Billing Country';
const USD_ROW = 'A-1,Birch Labs Inc,2026-11-20,2500,1000,USD,88.432500,U.S.A';

describeApi('imports with clients abroad and in SEZs', server => {
  let admin;
  const importClient = line =>
    importFile(admin, 'clients', [CLIENT_HEADER, line]);
  const importInvoice = line =>
    importFile(admin, 'invoices', [INVOICE_HEADER, line]);
  const getFirstRecord = async kind => (await listRecords(admin, kind))[0];

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  describe('a client', () => {
    it('abroad keeps its own address and phone number', async () => {
      await importClient(
        'Birch,overseas,,U.S.A,USD,1 Pine St,California,94105,(415) 555-2671',
      );

      assertFields(await getFirstRecord('clients'), {
        gstCategory: 'overseas',
        country: 'US',
        currency: 'USD',
        billingAddress: '1 Pine St, California, 94105',
        phone: '+14155552671',
      });
    });

    it('marked business_sez is in an SEZ', async () => {
      await importClient(`Manyata,business_sez,${SEZ_CLIENT.gstin},India,INR`);

      assertFields(await getFirstRecord('clients'), {
        gstCategory: 'sez',
        stateCode: '29',
      });
    });

    for (const [treatment, gstCategory] of [
      ['Special Economic Zone (SEZ)', 'sez'],
      ['SEZ supplies without payment', 'sez'],
      ['SEZWOP', 'sez'],
      ['Regular (Non-SEZ)', 'domestic'],
      ['deemed_export', 'domestic'],
    ]) {
      it(`marked "${treatment}" is ${gstCategory}`, async () => {
        await importClient(`Manyata,${treatment},${SEZ_CLIENT.gstin}`);

        assertFields(await getFirstRecord('clients'), {gstCategory});
      });
    }

    it('in an SEZ stays there when a row calls it Regular', async () => {
      await createClient(admin, SEZ_CLIENT);

      const report = await importClient(
        `${SEZ_CLIENT.name},Regular,${SEZ_CLIENT.gstin}`,
      );

      assert.equal(report.unchanged, 1);
    });

    for (const [line, pattern] of [
      ['Beta,overseas', /Country is missing/],
      ['Beta,Export under LUT', /Country is missing/],
      ['Beta,overseas,,Atlantis', /country “Atlantis” is not recognised/],
      ['Beta,overseas,,US,$', /currency “\$” is not recognised/],
      ['Beta,business_sez,,India,INR,,Karnataka', /GSTIN is missing/],
      [
        'Birch Labs Inc,overseas,,US,EUR',
        /billed in USD, but this row is in EUR/,
      ],
    ]) {
      it(`is refused in the row "${line}"`, async () => {
        await createClient(admin, US_CLIENT);

        assertOnlyProblem(await importClient(line), 2, pattern);
      });
    }
  });

  describe('an invoice', () => {
    it('keeps its currency and rate', async () => {
      await importInvoice(USD_ROW);

      assertFields(await getFirstRecord('invoices'), {
        currency: 'USD',
        exchangeRate: '88.4325',
        balance: '1000.00',
        balanceInr: '88432.50',
      });
    });

    it('counts in rupees in the preview', async () => {
      assertFields(await importInvoice(USD_ROW), {
        receivablesTotal: '88432.50',
      });
    });

    it('may mark its amounts with its own currency', async () => {
      await importInvoice('A-1,Birch,2026-11-20,USD 2500,$1000.00,USD,88,US');

      assertFields(await getFirstRecord('invoices'), {
        total: '2500.00',
        balance: '1000.00',
      });
    });

    it('is unchanged when imported again', async () => {
      await importInvoice(USD_ROW);

      assertFields(await importInvoice(USD_ROW), {unchanged: 1});
    });

    it('leaves nothing outstanding once undone', async () => {
      await importInvoice(USD_ROW);

      await undoImport(admin, await getLatestImport(admin));

      assertFields(await admin.get('/receivables'), {outstanding: '0.00'});
    });

    for (const [cells, pattern] of [
      ['100,100,USD', /exchange rate is missing/],
      ['100,100,USD,0', /rate above zero/],
      ['100,100', /billed in USD, but this row is in INR/],
      ['€100,€100,USD,88', /“€100”/],
      ['100,200,USD,88', /balance of \$200.00 is more/],
    ]) {
      it(`is refused with the cells "${cells}"`, async () => {
        await createClient(admin, US_CLIENT);

        assertOnlyProblem(
          await importInvoice(`A-1,Birch Labs Inc,2026-11-20,${cells}`),
          2,
          pattern,
        );
      });
    }
  });

  it('values a foreign credit at its own rate', async () => {
    await importInvoice('ADV-1,Birch,2026-11-20,300 Cr,300 Cr,USD,88,US');

    assertFields(await admin.get('/receivables'), {unapplied: '26400.00'});
  });

  it('lists the use of a foreign credit beside GSTR-1 in rupees', async () => {
    await importInvoice('ADV-1,Birch,2026-11-20,300 Cr,300 Cr,USD,88,US');
    const receipt = (await admin.get('/receipts')).items[0];
    const invoice = await createExportInvoice(admin, {
      clientId: receipt.clientId,
      taxOption: 'igst_borne',
    });
    await applyReceipt(admin, receipt, invoice, 100);

    const {openingUses} = await getSummary(admin, '2027-01');

    assertFields(openingUses[0], {amount: '8800.00'});
  });
});
