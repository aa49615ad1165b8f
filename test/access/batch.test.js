import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import {describePostgres} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';
import {createCompany} from './support/company.js';
import {buildPath, sendSample} from './support/requests.js';
import {POLICY_ROUTES} from './support/routes.js';

const BATCHED_ROUTES = POLICY_ROUTES.filter(
  ({method, send, outcomes}) =>
    method === 'get' && !send && outcomes.nobody === 401,
);

describePostgres('every read in a batch, as every signed-in caller', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
    // A mail delivered between the two reads would change the second.
    await waitUntil(async () => {
      const {email} = await company.admin.get(
        `/comments/${company.loggedEmail.id}`,
      );
      return email.status === 'sent';
    });
  });

  for (const route of BATCHED_ROUTES) {
    const callerNames = Object.keys(route.outcomes).filter(
      name => route.outcomes[name] !== 401,
    );

    it(`${route.name} answers as it does alone`, async () => {
      const sample = await route.createSample(company);
      const read = {
        path: buildPath(route.path, sample.params),
        query: sample.query,
      };

      for (const caller of callerNames.map(name => company[name])) {
        const expected = await sendSample(server, route, caller, sample);
        const {results} = await caller.post('/batch', {reads: [read]});

        assert.equal(results[0].status, expected.status);
        if (expected.ok) {
          assert.deepEqual(results[0].body, expected.body);
        }
      }
    });
  }
});
