import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {io} from 'socket.io-client';
import {createAdmin} from '../support/accounts.js';
import {createItem} from '../support/billing.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';
import {ALLOWED, STAFF} from './policy/outcomes.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {WRITE_ROUTES} from './support/routes.js';

const END_MARKER = 'endOfTest';

const STAFF_RESOURCES = ['members', 'organisation'];
const PROJECT_RESOURCES = ['projects', 'tasks', 'comments', 'clients'];
const TIME_RESOURCES = ['timeEntries', 'timesheetWeeks'];
const PERSONAL_RESOURCES = ['access', 'notifications', 'devices'];
const FINANCE_RESOURCES = [
  'items',
  'documents',
  'payments',
  'paymentReports',
  'recurringRules',
  'bankLines',
  'gstReturns',
  'unbilledTime',
  'mails',
  'accounting',
  'expenses',
];
const WORK_RESOURCES = [
  ...STAFF_RESOURCES,
  ...PROJECT_RESOURCES,
  ...PERSONAL_RESOURCES,
];

/** The resources whose changes each caller may be told of, when someone else makes them. */
const VISIBLE_RESOURCES = {
  foreignAdmin: [],
  otherMember: STAFF_RESOURCES,
  // A member is told of their own expenses.
  projectMember: [...WORK_RESOURCES, ...TIME_RESOURCES, 'expenses'],
  // Every manager sees each project's hours and whether they are billed.
  otherManager: [...WORK_RESOURCES, ...FINANCE_RESOURCES, 'timeEntries'],
  projectManager: [...WORK_RESOURCES, ...FINANCE_RESOURCES, ...TIME_RESOURCES],
};

const listResources = ({events}) =>
  _.uniq(_.flatMap(events, 'payload.resources'));

describeApi('the socket as every caller', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  function connectDevice(t, token) {
    const socket = io(server.url, {
      auth: {token},
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    t.after(() => socket.close());
    const device = {socket, events: []};
    socket.onAny((name, payload) => device.events.push({name, payload}));
    return new Promise((resolve, reject) => {
      socket
        .once('connect', () => resolve(device))
        .once('connect_error', reject);
    });
  }

  /** Returns the events that `device` has received once all pending ones have arrived, and forgets them. */
  async function takeEvents(device, {member}) {
    // The first marker may share a batch with pending events. The second follows that batch.
    for (const resource of [_.uniqueId(END_MARKER), _.uniqueId(END_MARKER)]) {
      server.parts.liveUpdates.publishChange({
        resource,
        memberIds: [member.id],
      });
      await waitUntil(() => listResources(device).includes(resource));
    }
    return {events: device.events.splice(0)};
  }

  const listForbiddenResources = (callerName, received) =>
    _.difference(listResources(received), VISIBLE_RESOURCES[callerName]).filter(
      name => !name.startsWith(END_MARKER),
    );

  for (const [callerName, outcome] of Object.entries(STAFF)) {
    it(`${outcome === ALLOWED ? 'accepts' : 'refuses'} ${callerName}`, async t => {
      const expectedResult = {
        [ALLOWED]: 'connected',
        401: 'unauthenticated',
        403: 'organisation_required',
      }[outcome];

      const result = await connectDevice(
        t,
        company[callerName].accessToken,
      ).then(
        () => 'connected',
        error => error.message,
      );

      assert.equal(result, expectedResult);
    });
  }

  it('refuses a token that is not a string', async t => {
    for (const token of [null, 7, [], {toString: 1}]) {
      await assert.rejects(connectDevice(t, token));
    }
  });

  it('acts on no event from a device', async t => {
    const {admin, otherMember, projectMember} = company;
    const sender = await connectDevice(t, otherMember.accessToken);
    const colleague = await connectDevice(t, projectMember.accessToken);

    sender.socket.emit('join', `role:${admin.member.orgId}:admin`);
    sender.socket.emit('changed', {resources: ['forged']});
    await takeEvents(sender, otherMember);
    await createItem(admin);

    assert.deepEqual(
      listForbiddenResources(
        'otherMember',
        await takeEvents(sender, otherMember),
      ),
      [],
    );
    assert.deepEqual(
      listForbiddenResources(
        'projectMember',
        await takeEvents(colleague, projectMember),
      ),
      [],
    );
  });

  it('announces the writes of every route', async t => {
    // Samples also write as `foreignAdmin`, so a third organisation listens.
    const callers = {...company, foreignAdmin: await createAdmin(server)};
    const devices = {};
    for (const callerName of Object.keys(VISIBLE_RESOURCES)) {
      devices[callerName] = await connectDevice(
        t,
        callers[callerName].accessToken,
      );
    }
    for (const route of WRITE_ROUTES) {
      const caller = company[_.last(route.allowedCallers)];
      await sendSample(
        server,
        route,
        caller,
        await route.createSample(company),
      );
    }

    for (const [callerName, device] of Object.entries(devices)) {
      const received = await takeEvents(device, callers[callerName]);

      await t.test(`to ${callerName} only for what they may see`, () => {
        assert.deepEqual(listForbiddenResources(callerName, received), []);
      });
      await t.test(`to ${callerName} without any record`, () => {
        const shapes = received.events.map(
          ({name, payload}) => `${name}: ${Object.keys(payload)}`,
        );
        assert.deepEqual(_.uniq(shapes), ['changed: resources']);
      });
    }
  });
});
