import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {before, it, test} from 'node:test';
import _ from 'lodash';
import {describeApi} from '../support/suites.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {
  getAllowedCaller,
  listFieldPaths,
  POLICY_ROUTES,
} from './support/routes.js';

const UNSEEN_VERSION = 1000000;

const [DELETE_ROUTES, SAVE_ROUTES] = _.partition(
  _.filter(POLICY_ROUTES, 'getCurrent'),
  {method: 'delete'},
);

const findUpdateRoute = ({path}) => _.find(SAVE_ROUTES, {path: `${path}/:id`});

const CREATE_ROUTES = _.filter(POLICY_ROUTES, 'getCreated').filter(
  findUpdateRoute,
);

// After a lost response, a form sends its create again as an update, and must omit these.
const CREATE_ONLY_FIELDS = ['templateProjectId'];

// PATCH routes where the last write wins, by reason.
const EXEMPT_PATHS = {
  queued: [
    '/checklist-items/:id',
    '/comments/:id',
    '/tasks/:id',
    '/time-entries/:id',
  ],
  notAnEditForm: [
    '/auth/password',
    '/members/:id/open-tasks',
    '/profile/notifications',
    '/reminder-schedule/clients/:id',
  ],
};

// No form merges these under their own names.
const UNLABELLED_FIELDS = [
  'anchorDay',
  'archived',
  'checkContract',
  'continueFrom',
  'discountPercent',
  'emailTo',
  'enabled',
  'expectedTotal',
  'expectedVersion',
  'lines',
  'logoUrl',
  'nextInvoiceSeq',
  'nextQuoteSeq',
  'pdfUrl',
  'reason',
  'signatureUrl',
  'taxRates',
  'template',
  'updateRecurring',
];

test('every PATCH route takes expectedVersion, or is listed as exempt', () => {
  const unversionedRoutes = _.reject(
    _.filter(POLICY_ROUTES, {method: 'patch'}),
    'getCurrent',
  );

  assert.deepEqual(
    _.xor(_.map(unversionedRoutes, 'path'), Object.values(EXEMPT_PATHS).flat()),
    [],
  );
});

test('every DELETE of a versioned record takes expectedVersion', () => {
  const expectedRoutes = _.intersectionBy(
    _.filter(POLICY_ROUTES, {method: 'delete'}),
    SAVE_ROUTES,
    'path',
  );

  assert.deepEqual(_.map(DELETE_ROUTES, 'path'), _.map(expectedRoutes, 'path'));
});

test('every field of a create is known to its update, or is listed as create-only', () => {
  const fieldNames = CREATE_ROUTES.flatMap(route => {
    const {body, fields} = findUpdateRoute(route);
    return _.difference(
      listFieldPaths(route.body),
      listFieldPaths(body),
      Object.keys(fields.echoed),
    );
  });

  assert.deepEqual(fieldNames, CREATE_ONLY_FIELDS);
});

test('changes.json names every field that someone else can change', async () => {
  const file = new URL(
    '../../src/translations/en/changes.json',
    import.meta.url,
  );
  const {fields: labels} = JSON.parse(await readFile(file));
  const fieldNames = SAVE_ROUTES.flatMap(route => listFieldPaths(route.body))
    .filter(path => !path.includes('.0') && path.split('.')[0] !== 'payment')
    .map(path => _.last(path.split('.')));

  assert.deepEqual(
    _.difference(fieldNames, Object.keys(labels), UNLABELLED_FIELDS),
    [],
  );
});

describeApi('a write with expectedVersion', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  /** Returns the saved `record` that a sample of `route` changes, and a function that sends that sample. */
  async function prepareWrite(route) {
    const {body, ...sample} = await route.createSample(company);
    const sendVersion = (expectedVersion, fields = body) =>
      sendSample(server, route, getAllowedCaller(company, route), {
        ...sample,
        // A rejection needs its `reason`, which the record has as null.
        body: {...fields, ..._.pick(body, 'reason'), expectedVersion},
      });
    const refusal = await sendVersion(UNSEEN_VERSION);
    return {refusal, record: refusal.body.params?.record, sendVersion};
  }

  for (const route of SAVE_ROUTES) {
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

      // Numbering a document is not an edit.
      const increment = saved.number === record.number ? 1 : 0;
      assert.equal(saved.version, record.version + increment);
    });

    it(`${route.name} accepts the whole record as its body`, async () => {
      const {record, sendVersion} = await prepareWrite(route);

      const {status, body} = await sendVersion(record.version, record);

      assert.equal(status, 200, body.detail);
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

  /** Returns the saved `record` that a sample of `route` deletes, and a function that sends that sample. */
  async function prepareDelete(route) {
    const sample = await route.createSample(company);
    const sendVersion = expectedVersion =>
      sendSample(server, route, getAllowedCaller(company, route), {
        ...sample,
        query: {expectedVersion},
      });
    const refusal = await sendVersion(UNSEEN_VERSION);
    return {refusal, record: refusal.body?.params.record, sendVersion};
  }

  for (const route of DELETE_ROUTES) {
    it(`${route.name} refuses another version, and answers with the record`, async () => {
      const {refusal, record} = await prepareDelete(route);

      assert.deepEqual(
        [refusal.status, refusal.body?.code, typeof record?.version],
        [409, 'record_changed', 'number'],
      );
    });

    it(`${route.name} accepts the current version`, async () => {
      const {record, sendVersion} = await prepareDelete(route);

      assert.equal((await sendVersion(record.version)).status, 204);
    });
  }

  for (const route of CREATE_ROUTES) {
    it(`${route.name} answers with the first version`, async () => {
      const {body} = await sendSample(
        server,
        route,
        getAllowedCaller(company, route),
        await route.createSample(company),
      );

      assert.equal(body.version, 1);
    });
  }
});
