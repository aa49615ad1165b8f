import assert from 'node:assert/strict';
import {it} from 'node:test';
import {addDays} from '@kaambahi/domain/calendar';
import fc from 'fast-check';
import _ from 'lodash';
import {createAdmin, signIn} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {
  calculateClientBalances,
  calculateSummary,
} from '../support/ledgerModel.js';
import {addDraft, WEIGHTED_OPERATIONS} from '../support/ledgerOperations.js';
import {PAYMENT_DETAILS} from '../support/paymentLinks.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const STEP_COUNT = 2000;
const STEPS_PER_CHECK = 100;
const DAYS_PER_CHECK = 7;

const stepArbitrary = fc.record({
  runOperation: fc.oneof(
    ...WEIGHTED_OPERATIONS.map(([operation, weight]) => ({
      arbitrary: fc.constant(operation),
      weight,
    })),
  ),
  index: fc.nat(),
  rupees: fc.integer({min: 1, max: 500_000}),
  dayCount: fc.nat(150),
  percent: fc.constantFrom(7, 33, 50, 100, 101),
  archived: fc.boolean(),
});

async function fetchClientBalances(api, path) {
  const {items} = await api.get(path);
  const debtors = _.reject(items, {balanceDue: '0.00'});
  return _.mapValues(_.keyBy(debtors, 'id'), 'balanceDue');
}

async function assertMatchesModel(api, model) {
  assertFields(await api.get('/receivables'), calculateSummary(model));
  for (const path of ['/clients', '/receivables/clients']) {
    assert.deepEqual(
      await fetchClientBalances(api, path),
      calculateClientBalances(model),
    );
  }
}

describeApi('receivables against a model', server => {
  it(`agrees through ${STEP_COUNT} random operations`, async () => {
    let admin = await createAdmin(server, PAYMENT_DETAILS);
    const clients = await Promise.all(_.times(12, () => createClient(admin)));
    const model = {today: TODAY, clientIds: _.map(clients, 'id'), invoices: []};
    const steps = fc.sample(stepArbitrary, {
      seed: 2027,
      numRuns: STEP_COUNT,
      unbiased: true,
    });
    // Operations that select an invoice need at least one.
    await addDraft(admin, model, steps[0]);

    for (const batch of _.chunk(steps, STEPS_PER_CHECK)) {
      for (const {runOperation, ...values} of batch) {
        await runOperation(admin, model, values);
      }
      await assertMatchesModel(admin, model);

      model.today = addDays(model.today, DAYS_PER_CHECK);
      server.clock.setTime(`${model.today}T06:30:00.000Z`);
      admin = await signIn(server, admin);
    }
  });
});
