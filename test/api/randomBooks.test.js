import assert from 'node:assert/strict';
import {it} from 'node:test';
import {addDays} from '@kaambahi/domain/calendar';
import fc from 'fast-check';
import _ from 'lodash';
import {
  GERMAN_CLIENT,
  LUT_NUMBER,
  SEZ_CLIENT,
  US_CLIENT,
} from '../support/abroad.js';
import {createAdmin, generateGstin, signIn} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {sumHsnSummaries, sumReturnSections} from '../support/gstr1Totals.js';
import {WEIGHTED_ACCOUNT_OPERATIONS} from '../support/ledgerAccountOperations.js';
import {WEIGHTED_CREDIT_OPERATIONS} from '../support/ledgerCreditOperations.js';
import {
  calculateAccount,
  calculateClientBalances,
  calculateSummary,
  calculateTax,
  calculateTds,
} from '../support/ledgerModel.js';
import {addDraft, WEIGHTED_OPERATIONS} from '../support/ledgerOperations.js';
import {PAYMENT_DETAILS} from '../support/paymentLinks.js';
import {fetchStatement} from '../support/receipts.js';
import {getReport} from '../support/reports.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 8);
const STEP_COUNT = 250;
const STEPS_PER_CHECK = 50;
const DAYS_PER_CHECK = 21;

// These cover every date that the steps can reach.
const WHOLE_PERIOD = {from: '2026-07-01', to: '2027-06-30'};
const QUARTERS = ['2026-09', '2026-12', '2027-03', '2027-06'];

const SETTINGS = {
  ...PAYMENT_DETAILS,
  bankSwift: 'HDFCINBB',
  lutNumbers: {'26-27': LUT_NUMBER, '27-28': LUT_NUMBER},
};
const ZERO_RATED_CLIENTS = [
  {fields: US_CLIENT, rate: 88, taxOption: 'lut'},
  {fields: GERMAN_CLIENT, rate: 103, taxOption: 'igst_borne'},
  {fields: SEZ_CLIENT, rate: 1, taxOption: 'igst_billed'},
];

const stepArbitrary = fc.record({
  runOperation: fc.oneof(
    ...[
      ...WEIGHTED_OPERATIONS,
      ...WEIGHTED_CREDIT_OPERATIONS,
      ...WEIGHTED_ACCOUNT_OPERATIONS,
    ].map(([operation, weight]) => ({
      arbitrary: fc.constant(operation),
      weight,
    })),
  ),
  index: fc.nat(),
  rupees: fc.integer({min: 1, max: 500_000}),
  dayCount: fc.nat(150),
  percent: fc.constantFrom(7, 33, 50, 100, 101),
  gstRate: fc.constantFrom(0, 5, 18),
  tdsPercent: fc.constantFrom(0, 0, 2, 10),
  archived: fc.boolean(),
});

async function fetchClientBalances(api, path) {
  const {items} = await api.get(path);
  const debtors = _.reject(items, {balanceDue: '0.00'});
  return _.mapValues(_.keyBy(debtors, 'id'), 'balanceDue');
}

/** Registered and unregistered, within the state and outside it. */
function buildDomesticClient(index) {
  const stateCode = index % 2 ? '29' : '27';
  const gstin = index % 3 ? generateGstin(stateCode) : null;
  return {fields: {name: `Client ${index}`, stateCode, gstin}, rate: 1};
}

const createClients = api =>
  Promise.all(
    [..._.times(4, buildDomesticClient), ...ZERO_RATED_CLIENTS].map(
      async ({fields, ...terms}) => ({
        ...(await createClient(api, fields)),
        ...terms,
      }),
    ),
  );

async function assertReceivablesMatch(api, model) {
  assertFields(await api.get('/receivables'), calculateSummary(model));
  for (const path of ['/clients', '/receivables/clients']) {
    assert.deepEqual(
      await fetchClientBalances(api, path),
      calculateClientBalances(model),
    );
  }
}

async function assertStatementsMatch(api, model) {
  const range = {from: addDays(model.today, -30), to: model.today};
  for (const {id, creditOwed, unappliedAmount} of (await api.get('/clients'))
    .items) {
    const {closingBalance} = await fetchStatement(api, id, range);
    assert.deepEqual(
      {creditOwed, unappliedAmount, closingBalance},
      calculateAccount(model, id),
    );
  }
}

async function assertTaxesMatch(api, model) {
  const expectedTax = calculateTax(model);
  const fetchTotals = async reportName =>
    (await getReport(api, reportName, WHOLE_PERIOD)).totals;
  const uploads = await Promise.all(
    QUARTERS.map(quarter => api.get(`/gst/gstr1?quarter=${quarter}`)),
  );

  assertFields(await fetchTotals('tax'), expectedTax);
  assertFields(await fetchTotals('revenue'), {revenue: expectedTax.taxable});
  assertFields(await fetchTotals('tds'), {tds: calculateTds(model)});
  assert.deepEqual(sumReturnSections(uploads), expectedTax);
  assert.deepEqual(sumHsnSummaries(uploads), expectedTax);
}

describeApi('seeded random books', server => {
  for (const seed of _.range(1, SEED_COUNT + 1)) {
    it(`agree with a model through ${STEP_COUNT} operations of seed ${seed}`, async () => {
      let admin = await createAdmin(server, SETTINGS);
      const clients = await createClients(admin);
      const model = {today: TODAY, clients, invoices: [], accounts: []};
      const steps = fc.sample(stepArbitrary, {
        seed,
        numRuns: STEP_COUNT,
        unbiased: true,
      });
      // Operations that select an invoice need at least one.
      await addDraft(admin, model, steps[0]);

      for (const batch of _.chunk(steps, STEPS_PER_CHECK)) {
        for (const {runOperation, ...values} of batch) {
          await runOperation(admin, model, values);
        }
        await assertReceivablesMatch(admin, model);
        await assertStatementsMatch(admin, model);

        model.today = addDays(model.today, DAYS_PER_CHECK);
        server.clock.setTime(`${model.today}T06:30:00.000Z`);
        admin = await signIn(server, admin);
      }
      await assertTaxesMatch(admin, model);
    });
  }
});
