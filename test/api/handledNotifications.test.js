import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {
  createLink,
  listWaitingReports,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';
import {
  createTimeTeam,
  getWeekPath,
  logTime,
  submitWeek,
} from '../support/time.js';
import {createProject} from '../support/work.js';

const listUnreadKinds = async api =>
  _.map((await api.get('/notifications?read=false')).items, 'kind');

describeApi('notifications of a handled task', server => {
  let team, taskPath;

  beforeEach(async () => {
    team = await createTimeTeam(server);
    taskPath = `/tasks/${team.task.id}`;
  });

  it('stay unread while the task is open', async () => {
    await team.manager.patch(taskPath, {status: 'review'});

    assert.deepEqual(await listUnreadKinds(team.member), ['task_assigned']);
  });

  it('are read once it is done', async () => {
    await team.manager.patch(taskPath, {status: 'done'});

    assert.deepEqual(await listUnreadKinds(team.member), []);
  });

  it('move to the new assignee', async () => {
    await team.admin.patch(taskPath, {assigneeId: team.manager.member.id});

    assert.deepEqual(await listUnreadKinds(team.member), []);
    assert.deepEqual(await listUnreadKinds(team.manager), ['task_assigned']);
  });

  it('are read once it is deleted', async () => {
    await team.manager.delete(taskPath);

    assert.deepEqual(await listUnreadKinds(team.member), []);
  });
});

describeApi('notifications of a handled payment report', server => {
  let admin, manager, link, report;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    manager = await addMember(server, admin, 'manager');
    link = await createLink(admin, await createInvoice(admin));
    await submitReport(link);
    [report] = await listWaitingReports(admin);
  });

  for (const action of ['confirm', 'dismiss']) {
    it(`are read for everyone after ${action}`, async () => {
      await admin.post(`/payment-reports/${report.id}/${action}`);

      assert.deepEqual(await listUnreadKinds(manager), []);
    });
  }

  it('stay unread while another report on the invoice waits', async () => {
    await submitReport(link, {reference: 'UTR2002'});

    await admin.post(`/payment-reports/${report.id}/confirm`);

    assert.ok((await listUnreadKinds(manager)).includes('payment_reported'));
  });
});

describeApi('notifications of a handled week', server => {
  let team, weekPath;

  beforeEach(async () => {
    team = await createTimeTeam(server);
    weekPath = getWeekPath(team.member);
    await logTime(team.member, team.project);
  });

  for (const action of ['approve', 'reject']) {
    it(`are read for every approver after ${action}`, async () => {
      await submitWeek(team.member);

      await team.manager.post(`${weekPath}/${action}`, {reason: 'Too long'});

      assert.deepEqual(await listUnreadKinds(team.admin), []);
    });
  }

  it('stay unread for the others after a partial sign-off', async () => {
    const otherProject = await createProject(team.admin, {
      memberIds: [team.member.member.id],
    });
    await logTime(team.member, otherProject);
    await submitWeek(team.member);

    await team.manager.post(`${weekPath}/approve`);

    assert.deepEqual(await listUnreadKinds(team.manager), []);
    assert.deepEqual(await listUnreadKinds(team.admin), ['week_submitted']);
  });

  it('are read for the member who resubmits a rejected week', async () => {
    await submitWeek(team.member);
    await team.manager.post(`${weekPath}/reject`, {reason: 'Too long'});

    await submitWeek(team.member);

    assert.deepEqual(await listUnreadKinds(team.member), ['task_assigned']);
  });
});
