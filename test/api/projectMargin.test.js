import assert from 'node:assert/strict';
import {before, beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {requestDeletion, runErasure} from '../support/deletion.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {getWeekPath} from '../support/time.js';
import {createBillableProject} from '../support/timeBilling.js';

describeApi("a project's margin", server => {
  let team;

  beforeEach(async () => {
    team = await createBillableProject(server);
    await team.admin.patch(`/members/${team.memberId}`, {hourlyCost: 600});
  });

  it('is revenue less the cost of logged hours', async () => {
    await team.issueTime({from: '2027-01-05'});

    assert.deepEqual(await team.readMargin(), {
      revenue: '2250.00',
      uninvoiced: '500.00',
      cost: '800.00',
      timeCost: '800.00',
      expenseCost: '0.00',
      uncostedMinutes: 30,
      current: {amount: '1450.00', percent: 64},
      expected: {amount: '1950.00', percent: 71},
    });
  });

  it('counts hours on a draft as yet to invoice', async () => {
    await team.billTime();

    assertFields(await team.readMargin(), {
      uninvoiced: '2750.00',
      current: {amount: '-800.00', percent: null},
    });
  });

  it('stays as it was after a raise', async () => {
    await team.admin.patch(`/members/${team.memberId}`, {hourlyCost: 900});

    assert.equal((await team.readMargin()).cost, '800.00');
  });

  it('takes a backdated raise from its date', async () => {
    await team.admin.patch(`/members/${team.memberId}`, {
      hourlyCost: 900,
      hourlyCostFrom: '2027-01-05',
    });

    assert.equal((await team.readMargin()).cost, '1100.00');
  });

  it('stays as it was after its members are erased', async () => {
    await team.admin.patch(`/members/${team.manager.member.id}`, {
      hourlyCost: '1000.01',
    });
    const expected = await team.readMargin();

    await runErasure(server, await requestDeletion(team.admin, team.member));
    await runErasure(server, await requestDeletion(team.admin, team.manager));

    assert.deepEqual(await team.readMargin(), expected);
  });

  it('keeps no rate of an erased member', async () => {
    const path = `/members/${team.memberId}`;
    await team.admin.patch(path, {hourlyCost: 900, billingRate: 2000});

    await runErasure(server, await requestDeletion(team.admin, team.member));

    assertFields(await team.admin.get(path), {
      billingRate: null,
      hourlyCost: null,
      earlierCosts: [],
    });
  });

  it('subtracts credit notes from revenue', async () => {
    const {id, lines} = await team.issueTime();
    await team.admin.post(`/invoices/${id}/credit-notes`, {
      date: TODAY,
      reason: 'Goodwill',
      lines: [lines[0]],
    });

    assert.equal((await team.readMargin()).revenue, '2250.00');
  });
});

describeApi('access to rates, values and margins', server => {
  let team, invoice, projectPath;

  before(async () => {
    team = await createBillableProject(server);
    projectPath = `/projects/${team.project.id}`;
    await team.updateProject({memberRates: {[team.memberId]: 1777}});
    await team.admin.patch(`/members/${team.memberId}`, {hourlyCost: 600});
    invoice = await team.issueTime({to: '2027-01-04', timesheet: true});
  });

  const readAsText = async (api, paths) =>
    JSON.stringify(await Promise.all(paths.map(path => api.get(path))));

  it('sends a member no rate, amount or invoice', async () => {
    const text = await readAsText(team.member, [
      '/projects',
      projectPath,
      '/time-entries',
      '/tasks',
      getWeekPath(team.member),
    ]);

    assert.doesNotMatch(
      text,
      new RegExp(`Rate|Cost|"\\d+\\.\\d\\d"|${invoice.id}`),
    );
  });

  it('closes every billing route to a member', async () => {
    await assert.rejects(team.billTime({}, team.member), {status: 403});
    for (const path of [
      '/unbilled-time',
      `${projectPath}/unbilled-time`,
      `${projectPath}/margin`,
      `/documents/${invoice.id}/timesheet`,
    ]) {
      await assert.rejects(team.member.get(path), {status: 403});
    }
  });

  it('closes the margin to a manager', () =>
    assert.rejects(team.manager.get(`${projectPath}/margin`), {status: 403}));

  it('sends a manager no cost', async () => {
    const text = await readAsText(team.manager, [
      projectPath,
      '/unbilled-time',
      `${projectPath}/unbilled-time`,
      `/documents/${invoice.id}`,
      `/documents/${invoice.id}/timesheet`,
    ]);

    assert.doesNotMatch(text, /cost|margin|"600\.00"/i);
  });

  it('hides everything from another organisation', async () => {
    const outsider = await createAdmin(server);

    await assert.rejects(team.billTime({}, outsider), {status: 404});
    for (const path of [
      `${projectPath}/unbilled-time`,
      `${projectPath}/margin`,
      `/documents/${invoice.id}/timesheet`,
    ]) {
      await assert.rejects(outsider.get(path), {status: 404});
    }
    assert.deepEqual((await outsider.get('/unbilled-time')).projects, []);
  });
});
