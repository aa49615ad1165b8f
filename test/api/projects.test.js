import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin, generateEmail} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {createProject} from '../support/work.js';

describeApi('projects', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const listNames = async query =>
    _.map((await admin.get(`/projects?${query}`)).items, 'name');

  it('adds the creator to the project', async () => {
    assert.deepEqual((await createProject(admin)).memberIds, [admin.member.id]);
  });

  it('changes only the fields that are sent', async () => {
    const {id: clientId} = await createClient(admin);
    const project = await createProject(admin, {
      clientId,
      status: 'planned',
      budgetHours: 37.5,
      hourlyRate: '2,000',
    });
    await admin.patch(`/projects/${project.id}`, {name: 'Store'});

    assert.deepEqual(await admin.get(`/projects/${project.id}`), {
      ...project,
      version: 2,
      name: 'Store',
      budgetHours: '37.5',
      hourlyRate: '2000.00',
    });
  });

  it('remembers its status while it is archived', async () => {
    const path = `/projects/${(await createProject(admin, {status: 'completed'})).id}`;
    await admin.patch(path, {status: 'archived'});
    await admin.patch(path, {name: 'Store'});

    assertFields(await admin.get(path), {statusBeforeArchive: 'completed'});
  });

  for (const [field, value] of Object.entries({
    name: ' ',
    status: 'paused',
    budgetHours: 0,
    endDate: '2026-03-31',
  })) {
    it(`rejects ${field}="${value}"`, () =>
      assertFieldError(createProject(admin, {[field]: value}), field));
  }

  it('rejects a start date moved past the stored end date', async () => {
    const {id} = await createProject(admin, {endDate: '2026-05-01'});

    await assertFieldError(
      admin.patch(`/projects/${id}`, {startDate: '2026-05-02'}),
      'endDate',
    );
  });

  it("rejects another company's client", async () => {
    const {id: clientId} = await createClient(await createAdmin(server));

    await assertFieldError(createProject(admin, {clientId}), 'clientId');
  });

  it("rejects another company's member", async () => {
    const {member} = await createAdmin(server);

    await assertFieldError(
      createProject(admin, {memberIds: [member.id]}),
      'memberIds',
    );
  });

  it('stays editable after one of its members is deactivated', async () => {
    const leaver = await admin.post('/members', {
      name: 'Leaver',
      email: generateEmail('leaver'),
      role: 'member',
    });
    const {id, memberIds} = await createProject(admin, {
      memberIds: [leaver.id],
    });
    await admin.patch(`/members/${leaver.id}`, {active: false});

    assertFields(
      await admin.patch(`/projects/${id}`, {name: 'Store', memberIds}),
      {name: 'Store'},
    );
  });

  it('sums the minutes logged on each project', async () => {
    const {id: projectId} = await createProject(admin, {name: 'A'});
    await createProject(admin, {name: 'B'});
    for (const minutes of [90, 45]) {
      await admin.post('/time-entries', {
        projectId,
        date: TODAY,
        minutes,
        billable: true,
      });
    }

    assert.deepEqual(
      _.map((await admin.get('/projects')).items, 'loggedMinutes'),
      [135, 0],
    );
  });

  it('filters and counts by status', async () => {
    for (const status of ['active', 'on_hold', 'archived']) {
      await createProject(admin, {name: status, status});
    }

    assert.deepEqual(await listNames('open=true'), ['active', 'on_hold']);
    assert.deepEqual(await listNames('status=archived'), ['archived']);
    assertFields(await admin.get('/projects/counts'), {
      open: 2,
      planned: 0,
      archived: 1,
    });
  });

  it("searches by the client's name", async () => {
    const {id: clientId} = await createClient(admin);
    await createProject(admin, {name: 'Store', clientId});
    await createProject(admin, {name: 'Hiring'});

    assert.deepEqual(await listNames('q=kaveri'), ['Store']);
  });

  it('pages by name, ignoring case', async () => {
    for (const name of ['b', 'C', 'A']) {
      await createProject(admin, {name});
    }
    const {next} = await admin.get('/projects?limit=1');

    assert.deepEqual(await listNames(`after=${next}`), ['b', 'C']);
  });
});
