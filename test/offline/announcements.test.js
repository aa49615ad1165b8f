import assert from 'node:assert/strict';
import {after, before, describe, it, mock} from 'node:test';
import _ from 'lodash';
import {fetchSession} from '~redux/actions/sessionActions';
import {RESOURCES} from '~redux/resources';
import {createCompany} from '../access/support/company.js';
import {sendSample} from '../access/support/requests.js';
import {WRITE_ROUTES} from '../access/support/routes.js';
import {createDraft} from '../support/billing.js';
import {addComment} from '../support/messages.js';
import {startTestServer} from '../support/server.js';
import {createTask} from '../support/work.js';
import {isInAudience} from './support/announcements.js';
import {startTestDevice} from './support/testDevice.js';

const CALLER_NAMES = [
  'otherMember',
  'projectMember',
  'otherManager',
  'projectManager',
  'admin',
];

// The routes' samples change few fields. These change the ones that other records show.
const RENAMES = {
  client: ({admin, client}) =>
    admin.patch(`/clients/${client.id}`, {name: 'Renamed client'}),
  project: ({admin, project}) =>
    admin.patch(`/projects/${project.id}`, {name: 'Renamed project'}),
  task: ({admin, task}) =>
    admin.patch(`/tasks/${task.id}`, {title: 'Renamed task'}),
  member: ({projectMember}) =>
    projectMember.patch('/profile', {name: 'Renamed member'}),
};

/** Shares the session of `account`, so that a write that ends its other sessions spares the device. */
async function startDeviceInSession(server, account) {
  const device = await startTestDevice(server);
  await device.keychain.writeTokens(account);
  await device.dispatch((dispatch, getState, {auth}) => auth.restoreTokens());
  await device.dispatch(fetchSession());
  return device;
}

/*
 * A connected phone syncs a resource only when it is told of a change to that resource,
 * or to one in its `dependsOn`. A failure here needs an announcement or a dependency.
 */
describe('a write is announced to each phone whose cache it changes', () => {
  let server;
  let company;
  let publishChange;
  const devices = {};

  before(async () => {
    server = await startTestServer({storeKind: 'memory'});
    company = await createCompany(server);
    publishChange = mock.method(server.parts.liveUpdates, 'publishChange');
    await createDraft(company.admin, {clientId: company.client.id});
    for (const callerName of CALLER_NAMES) {
      devices[callerName] = await startDeviceInSession(
        server,
        company[callerName],
      );
    }
  });

  after(async () => {
    await Promise.all(_.invokeMap(devices, 'stop'));
    await server.stop();
  });

  async function readSyncedStates() {
    await Promise.all(_.invokeMap(devices, 'refreshCache'));
    return _.mapValues(devices, device => device.select(_.identity));
  }

  function isAnnounced(callerName, {revisionNames}) {
    return publishChange.mock.calls.some(
      ({arguments: [change]}) =>
        revisionNames.includes(change.resource) &&
        isInAudience(company[callerName].member, change),
    );
  }

  async function assertIsAnnounced(sendWrite) {
    // Reset first, because a mail from an earlier write can be delivered during either sync.
    publishChange.mock.resetCalls();
    const statesBefore = await readSyncedStates();
    await sendWrite();
    const statesAfter = await readSyncedStates();

    const missedChanges = CALLER_NAMES.flatMap(callerName =>
      RESOURCES.filter(
        resource =>
          resource.selectEntities(statesBefore[callerName]) !==
            resource.selectEntities(statesAfter[callerName]) &&
          !isAnnounced(callerName, resource),
      ).map(({name}) => `${name} of ${callerName}`),
    );
    assert.deepEqual(missedChanges, []);
  }

  for (const route of WRITE_ROUTES) {
    it(route.name, async () => {
      const caller = company[_.last(route.allowedCallers)];
      const sample = await route.createSample(company);

      await assertIsAnnounced(async () => {
        const {ok, status} = await sendSample(server, route, caller, sample);
        assert.ok(ok, `status=${status}`);
      });
    });
  }

  for (const [recordName, renameRecord] of Object.entries(RENAMES)) {
    it(`renaming a ${recordName}`, () =>
      assertIsAnnounced(() => renameRecord(company)));
  }

  it('deleting a task that has comments', async () => {
    const {admin, project} = company;
    const task = await createTask(admin, {projectId: project.id});
    await addComment(admin, task, 'Not needed');

    await assertIsAnnounced(() => admin.delete(`/tasks/${task.id}`));
  });

  it("removing a project's client", () =>
    assertIsAnnounced(() =>
      company.admin.patch(`/projects/${company.project.id}`, {clientId: null}),
    ));

  it("removing a project's members", () =>
    assertIsAnnounced(() =>
      company.admin.patch(`/projects/${company.project.id}`, {memberIds: []}),
    ));
});
