import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createApprovedExpense, createExpense} from '../support/expenses.js';
import {getStatus, PDF_BYTES, uploadAttachment} from '../support/media.js';
import {listUnreadNotifications} from '../support/messages.js';
import {describeApi} from '../support/suites.js';
import {createHourlyProject} from '../support/timeBilling.js';

describeApi('expenses', server => {
  let team, bill, path;

  const listIds = async (api, query = '') =>
    _.map((await api.get(`/expenses?${query}`)).items, 'id');

  beforeEach(async () => {
    team = await createHourlyProject(server);
    bill = await uploadAttachment(team.member, PDF_BYTES, 'Taxi.pdf');
    const {id} = await createExpense(team.member, team.project, {
      attachments: [bill],
    });
    path = `/expenses/${id}`;
  });

  it('hides an expense and its bill from a colleague on the project', async () => {
    const colleague = await addMember(server, team.admin, 'member');
    await team.updateProject({
      memberIds: [...team.project.memberIds, colleague.member.id],
    });

    assert.deepEqual(await listIds(colleague), []);
    assert.equal(await getStatus(colleague, path), 404);
    assert.equal(await getStatus(colleague, bill.url), 404);
  });

  it("lists for approval only others' expenses on a manager's projects", async () => {
    await createExpense(team.manager, team.project);
    const otherManager = await addMember(server, team.admin, 'manager');
    const countWaiting = async api =>
      (await listIds(api, 'canApprove=true')).length;

    const counts = await Promise.all(
      [team.admin, team.manager, otherManager, team.member].map(countWaiting),
    );

    assert.deepEqual(counts, [2, 1, 0, 0]);
  });

  it("refuses a manager's approval of their own expense", async () => {
    const {id} = await createExpense(team.manager, team.project);

    await assert.rejects(team.manager.post(`/expenses/${id}/approve`), {
      code: 'expense_own',
    });
  });

  it('refuses the approval of an amount that the manager has not seen', async () => {
    await team.member.patch(path, {amount: 12000});

    await assert.rejects(
      team.manager.post(`${path}/approve`, {expectedVersion: 1}),
      {code: 'record_changed'},
    );
  });

  const rejectFirstVersion = () =>
    team.manager.post(`${path}/reject`, {
      reason: 'No bill',
      expectedVersion: 1,
    });

  it('refuses the rejection of an edit that the manager has not seen', async () => {
    await team.member.patch(path, {amount: 120});

    await assert.rejects(rejectFirstVersion(), {code: 'record_changed'});
  });

  it('refuses to reverse an approval that the manager has not seen', async () => {
    await team.admin.post(`${path}/approve`);

    await assert.rejects(rejectFirstVersion(), {code: 'record_changed'});
  });

  it('counts only approved expenses as cost', async () => {
    await createApprovedExpense(team, {amount: 500, billable: false});

    assertFields(await team.readMargin(), {
      cost: '500.00',
      expenseCost: '500.00',
      uninvoiced: '0.00',
    });
  });

  it('tells the owner of a rejection', async () => {
    await team.manager.post(`${path}/reject`, {reason: 'Wrong project'});

    assertFields((await listUnreadNotifications(team.member))[0], {
      kind: 'expense_rejected',
    });
    assertFields(await team.member.get(path), {
      status: 'rejected',
      reason: 'Wrong project',
    });
  });

  it('submits a rejected expense again when it is saved', async () => {
    await team.manager.post(`${path}/reject`, {reason: 'Wrong project'});

    assertFields(await team.member.patch(path, {}), {
      status: 'submitted',
      reason: null,
    });
  });

  it('locks an approved expense against its owner', async () => {
    await team.manager.post(`${path}/approve`);

    await assert.rejects(team.member.patch(path, {amount: 1}), {
      code: 'expense_locked',
    });
    await assert.rejects(team.member.delete(path), {code: 'expense_locked'});
  });

  it('needs a new approval only after a real change', async () => {
    const approved = await team.manager.post(`${path}/approve`);

    assertFields(await team.manager.patch(path, approved), {
      status: 'approved',
    });
    assertFields(await team.manager.patch(path, {amount: 1}), {
      status: 'submitted',
    });
  });

  it('deletes the bill with its expense', async () => {
    await team.member.delete(path);

    assert.equal((await team.admin.get('/organisation/storage')).usedBytes, 0);
  });

  it('refuses a future date', () =>
    assert.rejects(
      createExpense(team.member, team.project, {date: '2030-01-01'}),
      {code: 'expense_date_in_future'},
    ));

  it('refuses an archived project', async () => {
    await team.updateProject({status: 'archived'});

    await assert.rejects(createExpense(team.member, team.project), {
      code: 'expense_project_archived',
    });
  });
});
