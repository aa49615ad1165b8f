import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {describeApi} from '../support/suites.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {getAllowedCaller, POLICY_ROUTES} from './support/routes.js';

const UNSEEN_VERSION = 1000000;

describeApi('a write with expectedVersion', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  /** Returns the saved `record` that a sample of `route` changes, and a function that sends that sample. */
  async function prepareWrite(route) {
    const {body, ...sample} = await route.createSample(company);
    const sendVersion = expectedVersion =>
      sendSample(server, route, getAllowedCaller(company, route), {
        ...sample,
        body: {...body, expectedVersion},
      });
    const refusal = await sendVersion(UNSEEN_VERSION);
    return {refusal, record: refusal.body.params?.record, sendVersion};
  }

  for (const route of _.filter(POLICY_ROUTES, 'getCurrent')) {
    it(`${route.name} refuses another version, and answers with the record`, async () => {
      const {refusal, record} = await prepareWrite(route);

      assert.deepEqual(
        [refusal.status, refusal.body.code, typeof record?.version],
        [409, 'record_changed', 'number'],
      );
    });

    it(`${route.name} accepts the current version, and answers with the saved one`, async () => {
      const {record, sendVersion} = await prepareWrite(route);

      const {body: saved} = await sendVersion(record.version);

      const increment = route.method === 'patch' ? 1 : 0;
      assert.equal(saved.version, record.version + increment);
    });

    it(`${route.name} applies one of two simultaneous writes`, async () => {
      const {record, sendVersion} = await prepareWrite(route);

      const responses = await Promise.all([
        sendVersion(record.version),
        sendVersion(record.version),
      ]);

      assert.deepEqual(_.map(responses, 'status').sort(), [200, 409]);
    });
  }
});
