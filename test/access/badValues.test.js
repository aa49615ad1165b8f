import assert from 'node:assert/strict';
import {afterEach, before, it} from 'node:test';
import fc from 'fast-check';
import _ from 'lodash';
import {generateGstin} from '../support/accounts.js';
import {PAYMENT_DETAILS} from '../support/paymentLinks.js';
import {START_TIME} from '../support/server.js';
import {describePostgres} from '../support/suites.js';
import {startTimer} from '../support/time.js';
import {
  BAD_BODIES,
  BAD_BODY_HEADERS,
  BAD_PATH_SEGMENTS,
  generateValues,
  listBadValues,
  toBadValue,
} from './support/badValues.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {listFieldPaths, POLICY_ROUTES} from './support/routes.js';

const PLACEHOLDER = 'bad value placeholder';
const REJECTED_VALUE_COUNT = 2;

const withValue = (sample, path, value) =>
  _.set(_.cloneDeep(sample), path, value);

// A mutation is `{label, apply(sample), isAccepted?(sample), isRejected?}`.
const createMutation = (path, value) => ({
  label: `${path}=${_.truncate(JSON.stringify(value))}`,
  apply: sample => withValue(sample, path, value),
});

const createBodyMutation = (route, path, {json, value}) => ({
  label: `body.${path}=${_.truncate(json)}`,
  isAccepted: ({body = {}}) =>
    route.body.safeParse(withValue(body, path, value)).success,
  apply: sample => ({
    ...sample,
    rawBody: JSON.stringify(
      withValue(sample.body ?? {}, path, PLACEHOLDER),
    ).replace(`"${PLACEHOLDER}"`, () => json),
  }),
});

/** For a query or a form, which can only hold text. */
function createTextMutation(route, part, path, {json, value}) {
  const text = _.isString(value) ? value : json.slice(0, 1000);
  const mutation = createMutation(`${part}.${path}`, text);
  return {
    ...mutation,
    isAccepted: sample =>
      route[part].safeParse(mutation.apply(sample)[part]).success,
  };
}

/**
 * Every bad value goes through the field's schema here, which must not throw.
 * All that it accepts are then sent. Those that it rejects take one path through
 * the server, so a seeded few stand for them.
 */
function listFieldMutations(route, part, sample) {
  return listFieldPaths(route[part]).flatMap((path, index) => {
    const mutateField = badValue =>
      part === 'body' && !route.bodyFormat
        ? createBodyMutation(route, path, badValue)
        : createTextMutation(route, part, path, badValue);
    // A form's handler parses its own fields, so its schema accepts any text.
    const isFreeText =
      route.bodyFormat !== 'form' &&
      mutateField(toBadValue('"any text"')).isAccepted(sample);
    const mutations = listBadValues({path, isFreeText}).map(mutateField);
    const [accepted, rejected] = _.partition(mutations, mutation =>
      mutation.isAccepted(sample),
    );
    const count = Math.min(REJECTED_VALUE_COUNT, rejected.length);
    const [chosen] = generateValues(
      fc.subarray(rejected, {minLength: count, maxLength: count}),
      1,
      route.name.length + index,
    );
    return [
      ...accepted,
      ...chosen.map(mutation => ({...mutation, isRejected: true})),
    ];
  });
}

function listMutations(route, sample) {
  const hasBody = route.body || route.bodyFormat;
  return [
    ..._.keys(sample.params).flatMap(name =>
      BAD_PATH_SEGMENTS.map(text => createMutation(`params.${name}`, text)),
    ),
    ...(hasBody ? BAD_BODIES.map(text => createMutation('rawBody', text)) : []),
    ...(hasBody
      ? BAD_BODY_HEADERS.map(headers => createMutation('headers', headers))
      : []),
    {label: 'the valid sample', apply: _.identity},
    ...listFieldMutations(route, 'query', sample),
    ...listFieldMutations(route, 'body', sample),
  ];
}

describePostgres('bad values', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  // A blank value clears these settings, and other routes' samples need them.
  afterEach(() =>
    company.admin.patch('/organisation', {
      ...PAYMENT_DETAILS,
      gstin: generateGstin('29'),
    }),
  );

  const prepareRequest = async route => ({
    caller:
      (await route.createCaller?.(company)) ??
      company[_.last(route.allowedCallers)],
    sample: await route.createSample(company),
    isUsed: false,
  });

  /** Returns the labels of the mutations that `route` answers with a 5xx. */
  async function listFailures(route) {
    const failures = [];
    let request = await prepareRequest(route);
    const sendMutation = ({apply}) =>
      sendSample(server, route, request.caller, apply(request.sample));

    for (const mutation of listMutations(route, request.sample)) {
      let response = await sendMutation(mutation);
      // An earlier success may be the reason for a refusal, so the value gets a fresh request.
      if (
        request.isUsed &&
        !mutation.isRejected &&
        _.inRange(response.status, 400, 500)
      ) {
        request = await prepareRequest(route);
        response = await sendMutation(mutation);
      }
      request.isUsed ||= response.ok && route.method !== 'get';
      if (response.status >= 500) {
        failures.push(mutation.label);
      }
    }
    return failures;
  }

  const routes = _.reject(POLICY_ROUTES, {name: 'POST /auth/logout'});

  // Reads come last, so that they also meet the extreme values that the writes accepted.
  for (const route of _.sortBy(routes, {method: 'get'})) {
    it(`${route.name} gives no server error`, async () => {
      assert.deepEqual(await listFailures(route), []);
    });
  }

  it('gives no server error for a timer that spans the allowed years', async () => {
    const {projectMember, project} = company;
    const earliest = '2000-01-01T00:00:00+23:59';
    const latest = '2099-12-31T23:59:59-23:59';

    for (const [startedAt, stoppedAt] of [
      [earliest, latest],
      [START_TIME, earliest],
    ]) {
      const {id} = await startTimer(projectMember, project, startedAt);
      const {status} = await projectMember.send(
        'POST',
        `/time-entries/${id}/stop`,
        {stoppedAt},
      );

      assert.ok(status < 500, `status=${status} for startedAt=${startedAt}`);
    }
  });
});
