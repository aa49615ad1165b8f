import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {
  AT_MIDNIGHT,
  BEFORE_MIDNIGHT,
  createCompletedTask,
  getReport,
  getReportCsvRows,
  LAST_YEAR,
} from '../support/reports.js';
import {describeApi} from '../support/suites.js';
import {createTask} from '../support/work.js';

describeApi('tasks report', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const getTotals = async range =>
    (await getReport(admin, 'tasks', range)).totals;

  it('calculates the completion and on-time rates', async () => {
    const completedAt = '2026-06-10T06:00:00Z';
    for (const dueDate of ['2026-06-11', '2026-06-10', '2026-06-09', null]) {
      await createCompletedTask(admin, {dueDate, completedAt});
    }
    await createTask(admin, {dueDate: '2026-12-01'});

    assert.deepEqual(await getTotals(), {
      taskCount: 5,
      completedCount: 4,
      openCount: 1,
      onTimeCount: 2,
      lateCount: 1,
      completionRate: 0.8,
      onTimeRate: 0.6667,
    });
  });

  it("ends a due date at India's midnight", async () => {
    for (const completedAt of [BEFORE_MIDNIGHT, AT_MIDNIGHT]) {
      await createCompletedTask(admin, {dueDate: '2026-03-31', completedAt});
    }

    assertFields(await getTotals({from: '2026-03-31', to: '2026-04-01'}), {
      onTimeCount: 1,
      lateCount: 1,
    });
  });

  it("counts a completion before India's midnight in the earlier year only", async () => {
    await createCompletedTask(admin, {completedAt: BEFORE_MIDNIGHT});

    assertFields(await getTotals(LAST_YEAR), {completedCount: 1});
    assertFields(await getTotals(), {taskCount: 0});
  });

  it('counts a task as open in a year that ended before its completion', async () => {
    await createCompletedTask(admin, {
      dueDate: '2026-03-31',
      completedAt: AT_MIDNIGHT,
    });

    assertFields(await getTotals(LAST_YEAR), {
      openCount: 1,
      completedCount: 0,
      lateCount: 0,
    });
    assertFields(await getTotals(), {
      openCount: 0,
      completedCount: 1,
      lateCount: 1,
    });
  });

  it('carries an overdue task into later ranges', async () => {
    await createTask(admin, {dueDate: '2026-03-01'});

    assertFields(await getTotals(), {openCount: 1, completionRate: 0});
  });

  it('excludes an open task that is due after the range', async () => {
    await createTask(admin, {dueDate: '2027-04-01'});

    assertFields(await getTotals(), {
      taskCount: 0,
      completionRate: null,
      onTimeRate: null,
    });
  });

  it('counts an open task with no due date from today', async () => {
    await createTask(admin);

    assertFields(await getTotals(LAST_YEAR), {openCount: 0});
    assertFields(await getTotals(), {openCount: 1});
  });

  it('shows a member only their own tasks', async () => {
    const meera = await addMember(server, admin, 'member');
    const {projectId} = await createTask(admin, {assigneeId: meera.member.id});
    await createTask(admin, {projectId});
    await createTask(admin, {projectId, assigneeId: admin.member.id});

    assertFields((await getReport(meera, 'tasks')).totals, {taskCount: 1});
  });

  it('exports a rate with nothing to divide by as an empty cell', async () => {
    await createTask(admin);

    assert.deepEqual((await getReportCsvRows(admin, 'tasks')).slice(1), [
      ['Member', 'Unassigned', '0', '1', '0.00', '0', '0', ''],
      ['Project', 'Website redesign', '0', '1', '0.00', '0', '0', ''],
      ['Total', '', '0', '1', '0.00', '0', '0', ''],
    ]);
  });
});
