import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {assertFields} from '../support/apiClient.js';
import {listUnreadNotifications} from '../support/messages.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {describeApi} from '../support/suites.js';
import {addChecklistItem, createProject} from '../support/work.js';

describeApi('a project started from an earlier one', server => {
  let team;

  beforeEach(async () => {
    team = await createProjectTeam(server, {startDate: '2026-04-01'});
  });

  async function copyTasks(fields) {
    const {id} = await createProject(team.manager, {
      templateProjectId: team.project.id,
      startDate: '2027-02-20',
      ...fields,
    });
    return (await team.manager.get(`/tasks?projectId=${id}`)).items;
  }

  it('has its tasks, reopened', async () => {
    const fields = {title: 'Brief', description: 'One page', priority: 'high'};
    await team.addTask({...fields, status: 'done'});

    assertFields((await copyTasks())[0], {
      ...fields,
      status: 'todo',
      completedAt: null,
      dueDate: null,
    });
  });

  it('moves due dates by as many days as the start', async () => {
    await team.addTask({dueDate: '2026-04-11'});

    assert.equal((await copyTasks())[0].dueDate, '2027-03-02');
  });

  it('has their checklists, unticked', async () => {
    const task = await team.addTask();
    await addChecklistItem(team.member, task, {title: 'Draft', done: true});

    const [{checklist}] = await copyTasks();
    assert.deepEqual(
      checklist.map(({title, done}) => ({title, done})),
      [{title: 'Draft', done: false}],
    );
  });

  it('leaves the earlier project unchanged', async () => {
    const {id} = await team.addTask({status: 'done'});
    await addChecklistItem(team.member, {id}, {done: true});
    const expected = await team.member.get(`/tasks/${id}`);

    await copyTasks();

    assert.deepEqual(await team.member.get(`/tasks/${id}`), expected);
  });

  it('lists first the tasks that had got furthest', async () => {
    for (const status of ['todo', 'done', 'in_progress']) {
      await team.addTask({title: status, status});
    }

    assert.deepEqual(_.map(await copyTasks(), 'title'), [
      'done',
      'in_progress',
      'todo',
    ]);
  });

  it('keeps and notifies an assignee who is on the new project', async () => {
    await team.addTask({assigneeId: team.memberId});

    const [task] = await copyTasks({memberIds: [team.memberId]});

    assert.equal(task.assigneeId, team.memberId);
    assert.ok(
      _.some(await listUnreadNotifications(team.member), {recordId: task.id}),
    );
  });

  it('drops an assignee who is not', async () => {
    await team.addTask({assigneeId: team.memberId});

    assert.equal((await copyTasks())[0].assigneeId, null);
  });

  it('can start from an archived project', async () => {
    await team.addTask();
    await team.updateProject({status: 'archived'});

    assert.equal((await copyTasks()).length, 1);
  });
});
