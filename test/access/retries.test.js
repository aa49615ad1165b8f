import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, it} from 'node:test';
import _ from 'lodash';
import {describePostgres} from '../support/suites.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {getAllowedCaller, POLICY_ROUTES} from './support/routes.js';

describePostgres('a create that is sent again with its id', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  for (const route of _.filter(POLICY_ROUTES, 'getCreated')) {
    it(`${route.name} answers with what was saved`, async () => {
      const id = randomUUID();
      const {body, ...sample} = await route.createSample(company);
      const sendRequest = () =>
        sendSample(server, route, getAllowedCaller(company, route), {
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
