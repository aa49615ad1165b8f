import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {
  buildFeeLines,
  createExportInvoice,
  GERMAN_CLIENT,
  LUT_SETTINGS,
  SEZ_CLIENT,
  US_CLIENT,
  USD_RATE,
} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {recordExcess} from '../support/advances.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {
  buildLine,
  createClient,
  createDraft,
  createItem,
} from '../support/billing.js';
import {fetchDocument} from '../support/creditNotes.js';
import {BUYERS} from '../support/gstReturns.js';
import {createQuoteDraft} from '../support/quotes.js';
import {createRule, listRuns, runDailyJobOn} from '../support/recurring.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('kinds of supply', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server, LUT_SETTINGS);
  });

  const createDraftFor = async (client, fields) =>
    createDraft(admin, {
      clientId: (await createClient(admin, client)).id,
      ...fields,
    });
  const issueDraft = ({id}) => admin.post(`/invoices/${id}/issue`);

  describe('a client', () => {
    it('abroad needs no state', async () => {
      assertFields(
        await createClient(admin, {
          ...US_CLIENT,
          country: ' us',
          currency: 'usd',
        }),
        {
          stateCode: '96',
          country: 'US',
          currency: 'USD',
        },
      );
    });

    for (const [fieldName, fields] of [
      ['gstin', {gstCategory: 'sez'}],
      ['gstin', {...US_CLIENT, gstin: SEZ_CLIENT.gstin}],
      ['country', {gstCategory: 'overseas'}],
      ['country', {country: 'US'}],
      ['currency', {currency: 'USD'}],
      ['currency', {...US_CLIENT, currency: 'KWD'}],
      ['stateCode', {stateCode: '96'}],
    ]) {
      it(`is refused at ${fieldName} with ${JSON.stringify(fields)}`, () =>
        assertFieldError(createClient(admin, fields), fieldName));
    }

    it('keeps its currency once it has an invoice', async () => {
      const {clientId} = await createExportInvoice(admin);

      await assert.rejects(
        admin.patch(`/clients/${clientId}`, {currency: 'EUR'}),
        {code: 'client_currency_fixed'},
      );
    });

    it('keeps its currency once it has a receipt', async () => {
      const {clientId} = await recordExcess(admin, await createClient(admin));

      await assert.rejects(admin.patch(`/clients/${clientId}`, US_CLIENT), {
        code: 'client_currency_fixed',
      });
    });

    it('keeps its currency while it has a recurring rule', async () => {
      const {clientId} = await createRule(admin);

      await assert.rejects(admin.patch(`/clients/${clientId}`, US_CLIENT), {
        code: 'client_rule_in_other_currency',
      });
    });

    it('keeps its currency while a draft invoice has a typed price', async () => {
      const {clientId} = await createDraft(admin);

      await assert.rejects(admin.patch(`/clients/${clientId}`, US_CLIENT), {
        code: 'client_draft_in_other_currency',
        detail: /draft invoice of 7 Jan 2027 is priced in INR/,
      });
    });

    it('keeps its currency while a draft proposal has a typed price', async () => {
      const {clientId} = await createQuoteDraft(admin);

      await assert.rejects(admin.patch(`/clients/${clientId}`, US_CLIENT), {
        code: 'client_draft_in_other_currency',
        detail: /draft proposal of 7 Jan 2027/,
      });
    });

    it('gives its new currency to a draft whose prices are 0', async () => {
      const {id: itemId} = await createItem(admin);
      const draft = await createDraft(admin, {
        lines: [buildLine({itemId, unitPrice: 0})],
      });

      await admin.patch(`/clients/${draft.clientId}`, US_CLIENT);

      assertFields(await fetchDocument(admin, draft), {currency: 'USD'});
    });

    it('takes its drafts along when it moves abroad in rupees', async () => {
      const draft = await createDraft(admin, {placeOfSupply: '27'});

      await admin.patch(`/clients/${draft.clientId}`, {
        ...US_CLIENT,
        currency: 'INR',
      });

      assertFields(await fetchDocument(admin, draft), {
        supplyType: 'export',
        placeOfSupply: '96',
        currency: 'INR',
        total: '2000.00',
      });
    });
  });

  describe('an invoice', () => {
    it('under an LUT keeps its rate and bears no tax', async () => {
      assertFields(await createExportInvoice(admin), {
        supplyType: 'export',
        taxOption: 'lut',
        igst: '0.00',
        unbilledTax: '0.00',
        total: '2500.00',
        totalInr: '221081.25',
        taxSummaryInr: [
          {
            gstRate: '18',
            taxable: '221081.25',
            cgst: '0.00',
            sgst: '0.00',
            igst: '0.00',
          },
        ],
      });
    });

    it('does not round a foreign total', async () => {
      assertFields(
        await createExportInvoice(admin, {
          taxOption: 'igst_billed',
          lines: buildFeeLines(100.55),
        }),
        {
          igst: '18.10',
          roundOff: '0.00',
          total: '118.65',
        },
      );
    });

    it('keeps borne IGST out of its total', async () => {
      assertFields(
        await createExportInvoice(admin, {taxOption: 'igst_borne'}),
        {
          igst: '0.00',
          unbilledTax: '450.00',
          balance: '2500.00',
        },
      );
    });

    it('to an SEZ in the seller’s state takes IGST', async () => {
      assertFields(
        await createDraftFor(SEZ_CLIENT, {taxOption: 'igst_billed'}),
        {
          supplyType: 'sez',
          placeOfSupply: '29',
          cgst: '0.00',
          igst: '360.00',
        },
      );
    });

    it('under reverse charge bills only the value', async () => {
      assertFields(
        await createDraftFor(BUYERS.registered, {taxOption: 'reverse_charge'}),
        {
          cgst: '0.00',
          unbilledTax: '360.00',
          total: '2000.00',
        },
      );
    });

    it('from a seller without a GSTIN needs no LUT', async () => {
      admin = await createAdmin(server, {gstin: null});

      assertFields(await createExportInvoice(admin), {
        taxOption: null,
        totalInr: '221081.25',
      });
    });

    for (const [fieldName, client, fields] of [
      ['exchangeRate', US_CLIENT, {exchangeRate: 0}],
      ['exchangeRate', US_CLIENT, {exchangeRate: '88.43251'}],
      ['exchangeRate', SEZ_CLIENT, {exchangeRate: 88}],
      ['taxOption', BUYERS.registered, {taxOption: 'lut'}],
      ['taxOption', BUYERS.unregistered, {taxOption: 'reverse_charge'}],
      ['placeOfSupply', US_CLIENT, {placeOfSupply: '29'}],
      ['placeOfSupply', BUYERS.unregistered, {placeOfSupply: '96'}],
      ['lines', US_CLIENT, {exchangeRate: 100, lines: buildFeeLines(2e8)}],
    ]) {
      it(`is refused at ${fieldName} with ${JSON.stringify(_.omit(fields, 'lines'))}`, () =>
        assertFieldError(createDraftFor(client, fields), fieldName));
    }

    it('is not issued without a rate', async () => {
      await assert.rejects(issueDraft(await createDraftFor(US_CLIENT)), {
        code: 'exchange_rate_required',
      });
    });

    it('is not issued under another April year’s LUT', async () => {
      await admin.patch('/organisation', {fyStartMonth: 1});

      await assert.rejects(createExportInvoice(admin, {date: '2026-03-31'}), {
        code: 'lut_missing',
        params: {year: '25-26'},
      });
    });

    it('loses its rate with its currency', async () => {
      const {id} = await createDraftFor(US_CLIENT, {exchangeRate: USD_RATE});
      const client = await createClient(admin, GERMAN_CLIENT);

      assertFields(
        await admin.patch(`/documents/${id}`, {
          clientId: client.id,
          lines: [buildLine({unitPrice: 900})],
        }),
        {currency: 'EUR', exchangeRate: null, totalInr: null},
      );
    });

    it('does not carry a typed price into another currency', async () => {
      const {id} = await createDraft(admin);
      const client = await createClient(admin, US_CLIENT);

      await assert.rejects(
        admin.patch(`/documents/${id}`, {clientId: client.id}),
        {code: 'catalogue_price_in_other_currency'},
      );
    });

    it('does not carry a catalogue price into another currency', async () => {
      const lines = [buildLine({itemId: (await createItem(admin)).id})];
      const {id} = await createDraft(admin, {lines});
      const client = await createClient(admin, US_CLIENT);

      await assert.rejects(
        admin.patch(`/documents/${id}`, {clientId: client.id}),
        {code: 'catalogue_price_in_other_currency'},
      );
    });

    it('gives a duplicate its tax option but not its rate', async () => {
      const {id} = await createExportInvoice(admin, {taxOption: 'igst_borne'});

      assertFields(await admin.post(`/documents/${id}/duplicate`), {
        taxOption: 'igst_borne',
        exchangeRate: null,
      });
    });

    it('gives its replacement its rate', async () => {
      const {id} = await createExportInvoice(admin);

      assertFields(await admin.post(`/invoices/${id}/revise`), {
        exchangeRate: USD_RATE,
      });
    });

    it('sets its currency’s last rate', async () => {
      await createExportInvoice(admin);
      await createExportInvoice(admin, {date: '2026-12-01', exchangeRate: 87});

      assert.deepEqual((await admin.get('/exchange-rates')).items, [
        {currency: 'USD', exchangeRate: USD_RATE, date: TODAY},
      ]);
    });

    it('that recurs waits as a draft for its rate', async () => {
      const invoice = await createExportInvoice(admin, {
        taxOption: 'igst_borne',
      });
      const rule = await createRule(admin, {
        templateDocId: invoice.id,
        autoIssue: true,
      });

      admin = await runDailyJobOn(server, admin, '2027-01-31');

      assertFields((await listRuns(admin, rule))[0], {
        status: 'draft',
        currency: 'USD',
        exchangeRate: null,
        taxOption: 'igst_borne',
      });
    });
  });
});
