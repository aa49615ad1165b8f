import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, it, test} from 'node:test';
import _ from 'lodash';
import {describeApi} from '../support/suites.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {getAllowedCaller, POLICY_ROUTES} from './support/routes.js';

// POST routes that take no `id`, by reason.
const EXEMPT_ROUTES = {
  changesExistingRecords:
    /\/(accept|apply-account|approve|cancel|certificate|close|codes|decline|dismiss|end|file|ignore|invitation|issue|read|reject|reopen|resolve|restore|results|retry|revoke|send|send-status|stop|submit|unapply|undo|unlock|void|withdraw)$/,
  findsEarlierResult:
    /\/(account-link|bank-statements|imports\/\w+|link|payment-link|pay\/.*|timesheet-weeks\/reminders)$/,
  removedIfUnused: /\/media$/,
  makesNoRecord: /^\/(auth\/|batch$)|\/reminder-text$/,
};

test('every POST route takes an id, or is listed as exempt', () => {
  const unprotectedRoutes = POLICY_ROUTES.filter(
    ({method, path, getCreated}) =>
      method === 'post' &&
      !getCreated &&
      !_.some(EXEMPT_ROUTES, pattern => pattern.test(path)),
  );

  assert.deepEqual(_.map(unprotectedRoutes, 'name'), []);
});

describeApi('a create that is sent again with its id', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  for (const route of _.filter(POLICY_ROUTES, 'getCreated')) {
    it(`${route.name} answers with what was saved`, async () => {
      const id = randomUUID();
      const {body, ...sample} = await route.createSample(company);
      const caller =
        (await route.createCaller?.(company)) ??
        getAllowedCaller(company, route);
      const sendRequest = () =>
        sendSample(server, route, caller, {
          ...sample,
          body: {...body, id},
        });
      await sendRequest();

      const {status, body: problem} = await sendRequest();

      assert.deepEqual(
        [status, problem.code, problem.params.record?.id],
        [409, 'duplicate_record', id],
      );
    });
  }
});
