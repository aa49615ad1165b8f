import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {assertFields} from '../support/apiClient.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {TODAY} from '../support/server.js';
import {describePostgres} from '../support/suites.js';

describePostgres('simultaneous project and task edits', server => {
  let team;

  beforeEach(async () => {
    team = await createProjectTeam(server);
  });

  const patchEachField = (path, changes) =>
    Promise.all(
      _.map(changes, (value, field) =>
        team.manager.patch(path, {[field]: value}),
      ),
    );

  it('keeps edits to different fields of a task', async () => {
    const path = `/tasks/${(await team.addTask()).id}`;
    const changes = {
      title: 'Renamed',
      description: 'Details',
      status: 'review',
      priority: 'low',
      dueDate: TODAY,
      order: 0.5,
    };
    await patchEachField(path, changes);

    assertFields(await team.manager.get(path), changes);
  });

  it('keeps edits to different fields of a project', async () => {
    const path = `/projects/${team.project.id}`;
    const changes = {
      name: 'Renamed',
      status: 'on_hold',
      budgetHours: '40',
      endDate: TODAY,
      clientId: null,
    };
    await patchEachField(path, changes);

    assertFields(await team.manager.get(path), changes);
  });

  it('leaves no task with a member who is being removed', async () => {
    const assignTasks = () =>
      _.times(15, () => team.addTask({assigneeId: team.memberId}));
    await Promise.allSettled([
      ...assignTasks(),
      team.updateProject({memberIds: [team.manager.member.id]}),
      ...assignTasks(),
    ]);

    assert.deepEqual(
      (await team.manager.get(`/tasks?assigneeId=${team.memberId}`)).items,
      [],
    );
  });
});
