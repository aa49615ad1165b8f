import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, describe, it} from 'node:test';
import _ from 'lodash';
import {addMember} from '../support/accounts.js';
import {addComment} from '../support/messages.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {logTime, startTimer, toIndiaInstant} from '../support/time.js';
import {createTask} from '../support/work.js';
import {createCompany} from './support/company.js';
import {extractText, findLeaks, CANARIES} from './support/canaryValues.js';
import {readEveryRoute} from './support/reading.js';
import {sendSample} from './support/requests.js';
import {WRITE_ROUTES} from './support/routes.js';

// A member keeps their own time, which names its project and task.
const OWN_TIME_PATH = /^\/(time-entries|timesheet-weeks)/;

const createKeyHeader = () => ({'Idempotency-Key': randomUUID()});

const removeFromProject = ({admin, project}) =>
  admin.patch(`/projects/${project.id}`, {memberIds: []});

const demoteToMember = ({admin}, {member}) =>
  admin.patch(`/members/${member.id}`, {role: 'member'});

const listKeyedRoutes = callerName =>
  WRITE_ROUTES.filter(
    ({path, allowedCallers}) =>
      allowedCallers.includes(callerName) &&
      !allowedCallers.includes('nobody') &&
      !path.startsWith('/auth/'),
  );

/** Makes each write with a key. Returns functions that repeat them, by route name. */
async function recordWrites(company, caller, routes) {
  const replays = {};
  for (const route of routes) {
    const sample = {
      ...(await route.createSample(company)),
      headers: createKeyHeader(),
    };
    replays[route.name] = () =>
      sendSample(company.server, route, caller, sample);
    assert.ok((await replays[route.name]()).ok, `${route.name} failed`);
  }
  return replays;
}

describeApi('lost access', server => {
  describe('an admin who is demoted to member', () => {
    const routes = listKeyedRoutes('admin');
    let company;
    let caller;
    let replays;

    before(async () => {
      company = await createCompany(server);
      caller = await addMember(server, company.admin, 'admin', {
        hourlyCost: CANARIES.hourlyCost,
      });
      replays = await recordWrites(company, caller, routes);
      await demoteToMember(company, caller);
    });

    for (const {name} of routes) {
      it(`learns nothing by repeating ${name}`, async () => {
        const response = await replays[name]();

        assert.deepEqual(
          findLeaks('otherMember', await extractText(response)),
          [],
        );
        assert.ok(
          [204, 403].includes(response.status),
          `status=${response.status}`,
        );
      });
    }
  });

  describe('a member who is removed from the project', () => {
    const routes = listKeyedRoutes('projectMember');
    let replays;

    before(async () => {
      const company = await createCompany(server);
      replays = await recordWrites(company, company.projectMember, routes);
      await removeFromProject(company);
    });

    // A refusal would make the device's queue report an edit that was saved as failed.
    it('still gets a success for each repeated write', async () => {
      for (const [name, replayWrite] of Object.entries(replays)) {
        assert.ok((await replayWrite()).ok, `${name} was refused`);
      }
    });

    for (const {name} of routes.filter(({path}) => !OWN_TIME_PATH.test(path))) {
      it(`learns nothing by repeating ${name}`, async () => {
        assert.deepEqual(
          findLeaks('otherMember', await extractText(await replays[name]())),
          [],
        );
      });
    }
  });

  it('shows a demoted manager only what a member sees, on the same token', async () => {
    const company = await createCompany(server);
    const {otherManager, projectMember, task} = company;
    await addComment(otherManager, task);
    await addComment(projectMember, task);

    await demoteToMember(company, otherManager);

    assert.deepEqual(
      findLeaks('otherMember', await readEveryRoute(company, otherManager)),
      [],
    );
  });

  it("drops the notifications of a member's former project only", async () => {
    const company = await createCompany(server);
    const {admin, projectMember} = company;
    await createTask(admin, {
      title: 'Elsewhere',
      assigneeId: projectMember.member.id,
    });

    await removeFromProject(company);

    const {items} = await projectMember.get('/notifications');
    assert.deepEqual(_.map(items, 'params.title'), ['Elsewhere']);
  });

  it('still returns the minutes that a stopped timer could not place', async () => {
    const company = await createCompany(server);
    const {projectMember, project, entry} = company;
    const {id} = await startTimer(
      projectMember,
      project,
      toIndiaInstant('11:00'),
    );
    await logTime(projectMember, project, {minutes: 1440 - entry.minutes});
    const request = [
      `/time-entries/${id}/stop`,
      {stoppedAt: START_TIME},
      createKeyHeader(),
    ];
    await projectMember.post(...request);

    await removeFromProject(company);

    const {leftovers} = await projectMember.post(...request);
    assert.deepEqual(_.map(leftovers, 'fields.minutes'), [60]);
  });
});
