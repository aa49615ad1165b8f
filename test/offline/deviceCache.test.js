import assert from 'node:assert/strict';
import {after, before, beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {comments} from '~redux/slices/commentsSlice';
import {createCompany} from '../access/support/company.js';
import {findLeaks, findCanaryValues} from '../access/support/canaryValues.js';
import {startTestServer} from '../support/server.js';
import {FAULTS} from './support/faultyProxy.js';
import {startTestDevice} from './support/testDevice.js';

const flushCache = (dispatch, getState, services) =>
  services.persistence.flush();

/** Refreshes the working set, and returns all that the device holds in memory and on disk. */
async function readSyncedDevice(device) {
  await device.refreshCache();
  await device.dispatch(flushCache);
  return [
    JSON.stringify(device.select(_.identity)),
    ...device.storage.rows.values(),
  ].join('\n');
}

describe('canary values on a device', () => {
  let server;
  let company;

  before(async () => {
    server = await startTestServer({storeKind: 'memory'});
  });
  beforeEach(async () => {
    company = await createCompany(server);
  });
  after(() => server.stop());

  async function signInDevice(t, account) {
    const device = await startTestDevice(server);
    t.after(() => device.stop());
    await device.signIn(account);
    return device;
  }

  for (const [callerName, expectedValue] of Object.entries({
    otherMember: 'memberName',
    projectMember: 'taskTitle',
    otherManager: 'itemPrice',
    projectManager: 'balance',
  })) {
    it(`holds only what ${callerName} may see`, async t => {
      const text = await readSyncedDevice(
        await signInDevice(t, company[callerName]),
      );

      assert.ok(findCanaryValues(text).includes(expectedValue));
      assert.deepEqual(findLeaks(callerName, text), []);
    });
  }

  it('drops what a manager saw, once they are demoted', async t => {
    const {admin, projectManager} = company;
    const device = await signInDevice(t, projectManager);
    await readSyncedDevice(device);

    await admin.patch(`/members/${projectManager.member.id}`, {role: 'member'});

    assert.deepEqual(
      findLeaks('projectMember', await readSyncedDevice(device)),
      [],
    );
  });

  it("deletes a manager's local files, once they are demoted", async t => {
    const {admin, projectManager} = company;
    const device = await signInDevice(t, projectManager);
    const media = device.dispatch(
      (dispatch, getState, services) => services.media,
    );
    const clearFiles = t.mock.method(media, 'clearFiles');

    await admin.patch(`/members/${projectManager.member.id}`, {role: 'member'});
    await readSyncedDevice(device);

    assert.equal(clearFiles.mock.callCount(), 1);
  });

  it('caches nothing from a retry that follows a demotion', async t => {
    const {admin, otherManager, task} = company;
    const device = await signInDevice(t, otherManager);
    device.proxy.chooseFault = ({url}) =>
      url === '/batch' ? FAULTS.none : FAULTS.lostResponse;
    await device.dispatch(
      comments.queueCreate({
        parentType: 'task',
        parentId: task.id,
        body: 'Done',
      }),
    );
    await device.waitForSender();

    await admin.patch(`/members/${otherManager.member.id}`, {role: 'member'});
    device.proxy.chooseFault = () => FAULTS.none;
    await device.sendQueue();

    assert.equal(_.last(device.proxy.deliveries).status, 204);
    assert.deepEqual(device.select(comments.selectEntities), {});
  });

  it('drops a project once the member is removed from it', async t => {
    const {admin, otherMember, project} = company;
    await admin.patch(`/projects/${project.id}`, {
      memberIds: [otherMember.member.id],
    });
    const device = await signInDevice(t, otherMember);
    await readSyncedDevice(device);

    await admin.patch(`/projects/${project.id}`, {memberIds: []});

    assert.deepEqual(
      findLeaks('otherMember', await readSyncedDevice(device)),
      [],
    );
  });

  it("drops an admin's cache when a member signs in on the same device", async t => {
    const device = await signInDevice(t, company.admin);
    await readSyncedDevice(device);

    await device.signIn(company.otherMember);

    assert.deepEqual(
      findLeaks('otherMember', await readSyncedDevice(device)),
      [],
    );
  });
});
