import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {describeApi} from '../support/suites.js';
import {
  getWeekPath,
  listMinutes,
  logTime,
  startTimer,
  stopTimer,
  submitWeek,
  toIndiaInstant,
} from '../support/time.js';
import {
  createBillableProject,
  logApprovedTime,
} from '../support/timeBilling.js';

describeApi('billed entries', server => {
  let team, member, manager, entryPath;

  beforeEach(async () => {
    team = await createBillableProject(server);
    ({member, manager} = team);
    entryPath = `/time-entries/${team.auditEntry.id}`;
  });

  it('cannot be edited after their week is reopened', async () => {
    await team.billTime();
    await team.reopenWeek();

    await assert.rejects(member.patch(entryPath, {minutes: 25}), {
      status: 409,
      code: 'time_entry_billed',
    });
  });

  it('cannot be deleted after their week is reopened', async () => {
    await team.billTime();
    await team.reopenWeek();

    await assert.rejects(member.delete(entryPath), {code: 'time_entry_billed'});
  });

  it('are not shortened by a late timer stop', async () => {
    await team.reopenWeek();
    const timer = await startTimer(
      member,
      team.project,
      toIndiaInstant('07:00'),
    );
    const nextTimer = await startTimer(
      member,
      team.project,
      toIndiaInstant('08:00'),
    );
    await stopTimer(member, nextTimer, toIndiaInstant('08:30'));
    await submitWeek(member);
    await team.admin.post(`${getWeekPath(member)}/approve`);
    await team.billTime();
    await team.reopenWeek();
    const expectedMinutes = await listMinutes(member);

    await stopTimer(member, timer, toIndiaInstant('07:10'));

    assert.deepEqual(await listMinutes(member), expectedMinutes);
  });

  it('are not billed again when their week is approved again', async () => {
    await team.issueTime();
    await team.reopenWeek();
    await logApprovedTime(team, member, [{minutes: 10}]);

    assert.equal((await team.billTime()).subtotal, '250.00');
  });

  it('cannot be created by a request', async () => {
    const entry = await logTime(member, team.project, {
      date: '2026-12-28',
      billed: true,
    });

    assert.equal((await member.get(`/time-entries/${entry.id}`)).billed, false);
  });

  it('can be billed again after the invoice is cancelled', async () => {
    const {id} = await team.issueTime();
    await manager.post(`/invoices/${id}/cancel`);

    assert.equal((await team.billTime()).subtotal, '2750.00');
  });

  it('can be edited after a cancellation and a reopening', async () => {
    const {id} = await team.issueTime();
    await manager.post(`/invoices/${id}/cancel`);
    await team.reopenWeek();

    assert.equal((await member.patch(entryPath, {minutes: 25})).minutes, 25);
  });

  it('stay reserved through Cancel and edit', async () => {
    const invoice = await team.issueTime();
    const draft = await manager.post(`/invoices/${invoice.id}/revise`);

    assert.deepEqual(draft.lines, invoice.lines);
    assert.equal(await team.readUnbilledMinutes(), 0);
  });

  it('are released with the draft that Cancel and edit made', async () => {
    const invoice = await team.issueTime();
    const draft = await manager.post(`/invoices/${invoice.id}/revise`);
    await manager.delete(`/documents/${draft.id}`);

    assert.equal(await team.readUnbilledMinutes(), 110);
  });
});
