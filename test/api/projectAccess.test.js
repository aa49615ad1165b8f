import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {createClient, createInvoice} from '../support/billing.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {describeApi} from '../support/suites.js';
import {createProject, createTask} from '../support/work.js';

describeApi('access to projects', server => {
  let team;
  let visible;
  let hidden;

  before(async () => {
    team = await createProjectTeam(server, {hourlyRate: 2000});
    await createInvoice(team.admin, {clientId: team.client.id});
    const client = await createClient(team.admin);
    const project = await createProject(team.admin, {clientId: client.id});
    visible = {
      clients: team.client,
      projects: team.project,
      tasks: await team.addTask(),
    };
    hidden = {
      clients: client,
      projects: project,
      tasks: await createTask(team.admin, {projectId: project.id}),
    };
  });

  for (const resource of ['clients', 'projects', 'tasks']) {
    it(`lists only a member's own ${resource}`, async () => {
      const {items} = await team.member.get(`/${resource}`);

      assert.deepEqual(_.map(items, 'id'), [visible[resource].id]);
    });

    it(`answers 404 for ${resource} outside a member's projects`, () =>
      assert.rejects(team.member.get(`/${resource}/${hidden[resource].id}`), {
        status: 404,
      }));
  }

  for (const [resource, field] of Object.entries({
    clients: 'balanceDue',
    projects: 'hourlyRate',
  })) {
    it(`omits ${field} for a member`, async () => {
      const {items} = await team.member.get(`/${resource}`);
      const record = await team.member.get(
        `/${resource}/${visible[resource].id}`,
      );

      assert.deepEqual([field in items[0], field in record], [false, false]);
    });
  }

  it("counts only a member's own records", async () => {
    assert.equal((await team.member.get('/clients/counts')).active, 1);
    assert.equal((await team.member.get('/projects/counts')).open, 1);
  });

  it("does not let a filter widen a member's view", async () => {
    for (const path of [
      `/projects?memberId=${team.admin.member.id}`,
      `/tasks?projectId=${hidden.projects.id}`,
    ]) {
      assert.deepEqual((await team.member.get(path)).items, []);
    }
  });

  it("answers 404 to a member's task in another project", () =>
    assert.rejects(createTask(team.member, {projectId: hidden.projects.id}), {
      status: 404,
    }));

  it("answers 404 to a member's edit in another project", () =>
    assert.rejects(
      team.member.patch(`/tasks/${hidden.tasks.id}`, {status: 'done'}),
      {status: 404},
    ));

  it('forbids a member to edit their project', () =>
    assert.rejects(
      team.member.patch(`/projects/${team.project.id}`, {name: 'Mine'}),
      {status: 403},
    ));

  it('shows every project to a manager', async () => {
    assert.equal((await team.manager.get('/projects')).items.length, 2);
  });

  it('forbids a manager to add themselves to a project', () =>
    assert.rejects(
      team.manager.patch(`/projects/${hidden.projects.id}`, {
        memberIds: [team.manager.member.id],
      }),
      {status: 403, code: 'project_manager_required'},
    ));

  it("forbids a manager to delete another project's task", () =>
    assert.rejects(team.manager.delete(`/tasks/${hidden.tasks.id}`), {
      status: 403,
      code: 'project_member_required',
    }));

  it('lets an admin edit a project that they are not on', async () => {
    const project = await team.admin.patch(`/projects/${team.project.id}`, {
      name: 'Store',
    });

    assert.equal(project.name, 'Store');
  });

  it('answers 404 to another company', async () => {
    const outsider = await createAdmin(server);

    for (const path of [
      `/projects/${team.project.id}`,
      `/tasks/${visible.tasks.id}`,
    ]) {
      await assert.rejects(outsider.get(path), {status: 404});
      await assert.rejects(outsider.patch(path, {}), {status: 404});
    }
  });
});
