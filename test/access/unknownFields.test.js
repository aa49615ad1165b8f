import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {before, it} from 'node:test';
import _ from 'lodash';
import {describePostgres} from '../support/suites.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {
  getAllowedCaller,
  listFieldPaths,
  POLICY_ROUTES,
  WRITE_ROUTES,
} from './support/routes.js';

// By route, the fields that the 1.0.0 app and its queue sent in that release's journeys.
const RELEASED_REQUESTS = JSON.parse(
  await readFile(new URL('fixtures/release1Requests.json', import.meta.url)),
);

const isLink = ({allowedCallers, method, bodyFormat}) =>
  allowedCallers.includes('nobody') &&
  (method === 'get' || bodyFormat === 'form');

/** Lists a path to an unknown field for each object that the route's body can hold. */
const listUnknownPaths = route =>
  _.uniq(
    ['unknown', ...listFieldPaths(route.body)]
      .filter(path => !path.endsWith('.0'))
      .map(path => path.replace(/\w+$/, 'unknown')),
  );

const buildFields = paths => _.zipObjectDeep(paths, paths);

const listUnknownFields = ({body}) =>
  Object.keys(
    _.pickBy(body?.fields, message => message.includes('is not a field')),
  );

describePostgres('an unknown field', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  const sendRequest = (route, sample) =>
    sendSample(server, route, getAllowedCaller(company, route), sample);

  for (const route of POLICY_ROUTES) {
    const expectedFields = isLink(route) ? [] : ['utm_source'];

    it(`in the query of ${route.name} is ${isLink(route) ? 'ignored' : 'refused'}`, async () => {
      const sample = await route.createSample(company);

      const response = await sendRequest(route, {
        ...sample,
        query: {...sample.query, utm_source: 'mail'},
      });

      assert.deepEqual(
        [response.ok, listUnknownFields(response)],
        [isLink(route), expectedFields],
      );
    });
  }

  for (const route of _.reject(POLICY_ROUTES, {method: 'get'})) {
    it(`in the body of ${route.name} is refused, at every depth`, async () => {
      const sample = await route.createSample(company);
      const paths = listUnknownPaths(route);
      const body = _.merge(buildFields(paths), sample.body);

      const response = await sendRequest(route, {...sample, body});

      assert.deepEqual(
        [response.status, listUnknownFields(response).sort()],
        [422, paths.sort()],
      );
    });
  }

  for (const [name, pathsByPart] of Object.entries(RELEASED_REQUESTS)) {
    it(`is no field that the 1.0.0 app sends to ${name}`, async () => {
      const route = _.find(POLICY_ROUTES, {name});
      const parts = _.mapValues(pathsByPart, paths =>
        buildFields(paths.split(' ')),
      );

      const response = await sendRequest(route, {
        ...(await route.createSample(company)),
        ...parts,
      });

      assert.deepEqual(listUnknownFields(response), []);
    });
  }

  for (const route of _.reject(WRITE_ROUTES, 'bodyFormat')) {
    it(`is no field of the record that ${route.name} answers with`, async () => {
      const sample = await route.createSample(company);
      const {ok, body} = await sendRequest(route, sample);
      const record = body?.id || body?.version ? body : {};

      const response = await sendRequest(route, {
        ...sample,
        body: {...sample.body, ...record},
      });

      assert.deepEqual([ok, listUnknownFields(response)], [true, []]);
    });
  }
});
