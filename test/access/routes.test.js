import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import _ from 'lodash';
import {ROUTES} from '../../server/routes/index.js';
import {describeApi} from '../support/suites.js';
import {POLICY} from './policy/index.js';
import {ALLOWED} from './policy/outcomes.js';
import {createCompany} from './support/company.js';
import {extractText, findLeaks} from './support/canaryValues.js';
import {sendSample} from './support/requests.js';
import {getRouteName, POLICY_ROUTES} from './support/routes.js';

const hasStatedRoles = ({roles}) =>
  Array.isArray(roles)
    ? roles.length > 0
    : ['public', 'signed_in'].includes(roles);

describe('the route table', () => {
  it('states the roles of every route', () => {
    assert.deepEqual(_.reject(ROUTES, hasStatedRoles).map(getRouteName), []);
  });

  it('has the same routes as the policy', () => {
    assert.deepEqual(_.xor(ROUTES.map(getRouteName), Object.keys(POLICY)), []);
  });
});

/** Returns `{outcome, leaks}` by caller. A sample is reused until a write succeeds, so a refusal must leave it valid. */
async function callAsEveryone(company, route) {
  const results = {};
  let sample = null;
  for (const callerName of Object.keys(route.outcomes)) {
    sample ??= await route.createSample(company);
    const response = await sendSample(
      company.server,
      route,
      company[callerName],
      sample,
    );
    results[callerName] = {
      outcome: response.ok ? ALLOWED : response.status,
      leaks: findLeaks(callerName, await extractText(response)),
    };
    if (response.ok && route.method !== 'get') {
      sample = null;
    }
  }
  return results;
}

describeApi('every route as every caller', server => {
  let sharedCompany;

  before(async () => {
    sharedCompany = await createCompany(server);
  });

  // Lists come first, while the canary records are on their first page.
  const isList = ({method, path}) => method === 'get' && !path.includes(':');

  for (const route of _.partition(POLICY_ROUTES, isList).flat()) {
    it(`${route.name} follows the policy`, async () => {
      const company = route.changesCaller
        ? await createCompany(server)
        : sharedCompany;

      assert.deepEqual(
        await callAsEveryone(company, route),
        _.mapValues(route.outcomes, outcome => ({outcome, leaks: []})),
      );
    });
  }
});
