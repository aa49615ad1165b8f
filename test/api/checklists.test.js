import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {describeApi} from '../support/suites.js';
import {addChecklistItem} from '../support/work.js';

describeApi('checklists', server => {
  let team, member, manager, task;

  beforeEach(async () => {
    team = await createProjectTeam(server);
    ({member, manager} = team);
    task = await team.addTask();
  });

  const addItem = fields => addChecklistItem(member, task, fields);
  const updateItem = (api, {id}, changes) =>
    api.patch(`/checklist-items/${id}`, changes);
  const fetchChecklist = async () =>
    (await member.get('/tasks')).items[0].checklist;

  it('lists a new item with its task', async () => {
    const {id} = await addItem({title: 'Book the studio'});

    assert.deepEqual(await fetchChecklist(), [
      {id, title: 'Book the studio', done: false, order: 1},
    ]);
  });

  it('adds at the end, unless an order is given', async () => {
    await addItem({title: 'First'});
    await addItem({title: 'Third'});
    await addItem({title: 'Second', order: 1.5});

    assert.deepEqual(_.map(await fetchChecklist(), 'title'), [
      'First',
      'Second',
      'Third',
    ]);
  });

  it('keeps simultaneous ticks of different items', async () => {
    const items = [await addItem(), await addItem()];

    await Promise.all([
      updateItem(member, items[0], {done: true}),
      updateItem(manager, items[1], {done: true}),
    ]);

    assert.deepEqual(_.map(await fetchChecklist(), 'done'), [true, true]);
  });

  it('keeps a tick and a simultaneous new title of one item', async () => {
    const item = await addItem();

    await Promise.all([
      updateItem(member, item, {done: true}),
      updateItem(manager, item, {title: 'Renamed'}),
    ]);

    assertFields((await fetchChecklist())[0], {title: 'Renamed', done: true});
  });

  it('deletes an item', async () => {
    await member.delete(`/checklist-items/${(await addItem()).id}`);

    assert.deepEqual(await fetchChecklist(), []);
  });

  it('deletes the items of a deleted task', async () => {
    const {orgId, id} = await addItem();
    await manager.delete(`/tasks/${task.id}`);

    assert.equal(await server.parts.store.checklistItems.find(orgId, id), null);
  });

  it('refuses a blank title', () =>
    assertFieldError(addItem({title: ' '}), 'title'));

  it('refuses a tick in an archived project', async () => {
    const item = await addItem();
    await team.updateProject({status: 'archived'});

    await assert.rejects(updateItem(member, item, {done: true}), {
      code: 'project_tasks_locked',
    });
  });

  it('holds at most 50 items, also under simultaneous requests', async () => {
    const results = await Promise.allSettled(_.times(53, () => addItem()));

    assert.deepEqual(_.countBy(results, 'reason.code'), {
      undefined: 50,
      checklist_full: 3,
    });
  });
});
