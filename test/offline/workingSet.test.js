import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {syncCache} from '~redux/actions/syncActions';
import {comments} from '~redux/slices/commentsSlice';
import {projects} from '~redux/slices/projectsSlice';
import {listOpened, resourcesChanged} from '~redux/slices/syncSlice';
import {tasks} from '~redux/slices/tasksSlice';
import {TODAY} from '../support/server.js';
import {createProject, createTask} from '../support/work.js';
import {FAULTS} from './support/faultyProxy.js';
import {describeOffline} from './support/offlineSuite.js';

// About 14 tasks with this description fill a working set, and 16 a storage row.
const LONG_DESCRIPTION = 'क'.repeat(10_000);
const MAX_ROW_BYTES = 512_000;

const flushCache = (dispatch, getState, {persistence}) => persistence.flush();

describeOffline('the working set on a device', fixture => {
  function refreshCache() {
    fixture.device.setOnline(true);
    return fixture.device.refreshCache();
  }

  const addTask = fields =>
    createTask(fixture.admin, {projectId: fixture.project.id, ...fields});

  /** No list of the working set holds a completed project. */
  const addCompletedProject = () =>
    createProject(fixture.admin, {
      status: 'completed',
      memberIds: [fixture.staff.member.id],
    });

  const findCached = (resource, {id}) =>
    fixture.device.select(resource.selectEntities)[id];

  const isComplete = (resource, filter) =>
    fixture.device.select(state => resource.selectIsComplete(state, filter));

  async function restartApp() {
    await fixture.device.dispatch(flushCache);
    await fixture.device.restartApp();
  }

  /** Returns the paths that `thunk` reads. */
  async function listReadPaths(thunk) {
    const {dispatch, proxy} = fixture.device;
    const previousCount = proxy.deliveries.length;
    await dispatch(thunk);
    return proxy.deliveries
      .slice(previousCount)
      .flatMap(({body}) => _.map(JSON.parse(body).reads, 'path'));
  }

  /** Runs `task` after the server has answered the next batch, and before the device gets that response. */
  const runBeforeNextResponse = task =>
    fixture.device.proxy.injectFaults('/batch', async forward => {
      const response = await forward();
      await task();
      return response;
    });

  it('sends no request while no change is announced', async () => {
    await refreshCache();

    assert.deepEqual(await listReadPaths(syncCache(TODAY)), []);
  });

  it('syncs only the resource of an announced change', async () => {
    await refreshCache();

    fixture.device.dispatch(resourcesChanged(['comments']));

    assert.deepEqual(await listReadPaths(syncCache(TODAY)), ['/sync/comments']);
  });

  it('repeats a failed sync without a new announcement', async () => {
    const {device} = fixture;
    const task = await addTask();
    device.proxy.chooseFault = () => FAULTS.lostResponse;
    await assert.rejects(refreshCache(), {code: 'unreachable'});
    device.proxy.chooseFault = null;

    await device.dispatch(syncCache(TODAY));

    assert.ok(findCached(tasks, task));
  });

  it('syncs the other resources when the server fails for one', async test => {
    const {store, logger} = fixture.server.parts;
    test.mock.method(logger, 'error', _.noop);
    test.mock.method(store.clients, 'list', () => Promise.reject(new Error()));
    const task = await addTask();

    await assert.rejects(refreshCache(), {status: 500});

    assert.ok(findCached(tasks, task));
  });

  it('keeps its digests and records across a restart', async () => {
    await addTask();
    await refreshCache();
    const selectSlice = state => state.tasks.cache;
    const expectedSlice = fixture.device.select(selectSlice);

    await restartApp();

    assert.deepEqual(fixture.device.select(selectSlice), expectedSlice);
  });

  it('takes a change that restores what it held before its own edit', async () => {
    const {admin, device} = fixture;
    const task = await addTask();
    await refreshCache();
    await device.dispatch(tasks.queueUpdate(task.id, {title: 'Edited'}));
    await device.sendQueue();

    await admin.patch(`/tasks/${task.id}`, {title: task.title});
    await refreshCache();

    assert.equal(findCached(tasks, task).title, task.title);
  });

  it('drops its own new record that was deleted before any sync', async () => {
    const {admin, device, project} = fixture;
    const task = await device.dispatch(
      tasks.queueCreate({projectId: project.id, title: 'Site visit'}),
    );
    await device.sendQueue();
    device.dispatch(listOpened({id: 'board', name: 'tasks', filter: {}}));

    await admin.delete(`/tasks/${task.id}`);
    await refreshCache();

    assert.equal(findCached(tasks, task), undefined);
  });

  it('follows a database that has gone back to an earlier state', async () => {
    const {admin, server} = fixture;
    const earlierTask = await addTask();
    await admin.patch(`/tasks/${earlierTask.id}`, {title: 'Edited'});
    const laterTask = await addTask();
    await refreshCache();

    await server.parts.store.tasks.update(earlierTask);
    await server.parts.store.tasks.remove(laterTask.orgId, laterTask.id);
    await refreshCache();

    assert.deepEqual(_.values(fixture.device.select(tasks.selectEntities)), [
      earlierTask,
    ]);
  });

  it('keeps a record that arrives while an older sync is in flight', async () => {
    const {device} = fixture;
    await refreshCache();
    let task;
    runBeforeNextResponse(async () => {
      task = await device.dispatch(tasks.fetchRecord((await addTask()).id));
    });

    await device.dispatch(tasks.syncWorkingSet());

    assert.ok(findCached(tasks, task));
  });

  it('syncs again after an older response overwrites a newer one', async () => {
    const {admin, device} = fixture;
    await refreshCache();
    const task = await addTask();
    runBeforeNextResponse(async () => {
      await admin.patch(`/tasks/${task.id}`, {title: 'Edited'});
      await refreshCache();
    });
    await device.dispatch(tasks.syncWorkingSet());

    await device.dispatch(syncCache(TODAY));

    assert.equal(findCached(tasks, task).title, 'Edited');
  });

  it('keeps a recently opened record current, although no list holds it', async () => {
    const project = await addCompletedProject();
    await refreshCache();
    await fixture.device.dispatch(projects.fetchRecord(project.id));

    await fixture.admin.patch(`/projects/${project.id}`, {name: 'Renamed'});
    await refreshCache();

    assert.equal(findCached(projects, project).name, 'Renamed');
  });

  it('drops a recently opened record once access to it is lost', async () => {
    const project = await addCompletedProject();
    await refreshCache();
    await fixture.device.dispatch(projects.fetchRecord(project.id));
    await refreshCache();

    await fixture.admin.patch(`/projects/${project.id}`, {memberIds: []});
    await refreshCache();

    assert.equal(findCached(projects, project), undefined);
  });

  for (const isListOpen of [true, false]) {
    it(`${isListOpen ? 'keeps the page of an open' : 'drops the page of a closed'} list`, async () => {
      const {device} = fixture;
      const filter = {status: 'completed'};
      const project = await addCompletedProject();
      await refreshCache();
      await device.dispatch(projects.fetchPage(filter));
      if (isListOpen) {
        device.dispatch(listOpened({id: 'list', name: 'projects', filter}));
      }

      await refreshCache();

      assert.equal(Boolean(findCached(projects, project)), isListOpen);
    });
  }

  it('syncs a list that it holds whole, instead of requesting its page', async () => {
    await refreshCache();
    const filter = {projectId: fixture.project.id, projectOpen: true};

    assert.deepEqual(await listReadPaths(tasks.fetchPage(filter)), [
      '/sync/tasks',
    ]);
  });

  it('knows that a thread is empty when it holds every comment', () => {
    assert.ok(isComplete(comments, {parentType: 'task', parentId: 'any'}));
  });

  it('does not claim a list that reaches outside its filters', () => {
    assert.ok(!isComplete(projects, {status: 'completed'}));
  });

  it('does not claim a list that has outgrown it', async () => {
    await Promise.all(
      _.times(15, () => addTask({description: LONG_DESCRIPTION})),
    );

    await refreshCache();

    assert.ok(!isComplete(tasks, {open: true}));
  });

  it('does not claim a list that outgrew its storage row before the next sync', async () => {
    const {device} = fixture;
    await refreshCache();
    for (const description of Array(17).fill(LONG_DESCRIPTION)) {
      await device.dispatch(
        tasks.fetchRecord((await addTask({description})).id),
      );
    }

    await restartApp();

    assert.ok(
      Buffer.byteLength(device.storage.rows.get('persist:tasks')) <
        MAX_ROW_BYTES,
    );
    assert.ok(!isComplete(tasks, {open: true}));
  });
});
