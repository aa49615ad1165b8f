import {after, afterEach, before, beforeEach, describe} from 'node:test';
import _ from 'lodash';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {addMember, createAdmin} from '../../support/accounts.js';
import {START_TIME, startTestServer, TODAY} from '../../support/server.js';
import {createProject} from '../../support/work.js';
import {startTestDevice} from './testDevice.js';

async function createFixture(server) {
  const admin = await createAdmin(server);
  const staff = await addMember(server, admin, 'member');
  const project = await createProject(admin, {memberIds: [staff.member.id]});
  const weekUrl = `/timesheet-weeks/${staff.member.id}_2027-W01`;
  const entryFields = {projectId: project.id, date: TODAY, minutes: 90};
  const device = await startTestDevice(server);
  await device.signIn(staff);
  await device.refreshCache();
  device.setOnline(false);

  return {
    server,
    admin,
    staff,
    project,
    device,
    entryFields,

    queueEntry: fields =>
      device.dispatch(timeEntries.queueCreate({...entryFields, ...fields})),

    listServerEntries: async () => (await admin.get('/time-entries')).items,

    /** Adds a one-minute entry, because an empty week cannot be submitted. */
    async lockWeek() {
      await staff.post('/time-entries', {...entryFields, minutes: 1});
      await staff.post(`${weekUrl}/submit`, {});
    },

    unlockWeek: () => admin.post(`${weekUrl}/reject`, {reason: 'Incomplete'}),
  };
}

/** Gives each test an offline device, signed in as a member of one project. */
export function describeOffline(title, defineTests) {
  describe(title, () => {
    let server;
    // Filled in before each test.
    const fixture = {};
    before(async () => {
      server = await startTestServer({storeKind: 'memory'});
    });
    beforeEach(async test => {
      // redux-persist logs every failed write.
      test.mock.method(console, 'error', _.noop);
      server.clock.setTime(START_TIME);
      Object.assign(fixture, await createFixture(server));
    });
    afterEach(() => fixture.device.stop());
    after(() => server.stop());
    defineTests(fixture);
  });
}
