import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {buildLine, createItem} from '../support/billing.js';
import {createAcceptedQuote} from '../support/quotes.js';
import {describeApi} from '../support/suites.js';
import {logTime, submitWeek} from '../support/time.js';
import {
  createBillableProject,
  createHourlyProject,
  logApprovedTime,
} from '../support/timeBilling.js';
import {createProject} from '../support/work.js';

const summariseLines = ({lines}) =>
  lines.map(line => [
    line.description.split('\n')[0],
    line.minutes,
    line.taxable,
  ]);

describeApi('billing time', server => {
  let team;

  beforeEach(async () => {
    team = await createBillableProject(server);
  });

  it('makes a taxed draft for the project and its client', async () => {
    assertFields(await team.billTime(), {
      status: 'draft',
      clientId: team.client.id,
      projectId: team.project.id,
      subtotal: '2750.00',
      total: '3245.00',
    });
  });

  it('groups by task, and prices 20 minutes at ₹1,500 as ₹500', async () => {
    assert.deepEqual(summariseLines(await team.billTime()), [
      ['Audit', 20, '500.00'],
      ['Build', 90, '2250.00'],
    ]);
  });

  it('groups by person, each at their own rate', async () => {
    await team.updateProject({memberRates: {[team.memberId]: 900}});

    assert.deepEqual(summariseLines(await team.billTime({groupBy: 'person'})), [
      ['Meera Nair', 80, '1200.00'],
      ['Vikram Shetty', 30, '750.00'],
    ]);
  });

  it('makes one line that names the project and the dates', async () => {
    const {lines} = await team.billTime({groupBy: 'single'});

    assert.deepEqual(_.map(lines, 'description'), [
      'Website redesign\n4 – 6 Jan 2027',
    ]);
  });

  it('bills only the days from `from` to `to`', async () => {
    const draft = await team.billTime({from: '2027-01-05', to: '2027-01-05'});

    assert.deepEqual(summariseLines(draft), [['Build', 60, '1500.00']]);
  });

  it('leaves out non-billable and unapproved time', async () => {
    await logApprovedTime(team, team.member, [
      {date: '2026-12-28', billable: false},
    ]);
    await logTime(team.member, team.project, {date: '2026-12-21', minutes: 45});
    await submitWeek(team.member, '2026-12-21');

    assertFields(await team.readUnbilled(), {
      minutes: 110,
      value: '2750.00',
      pendingMinutes: 45,
    });
    assert.equal((await team.billTime()).subtotal, '2750.00');
  });

  it('totals unbilled value for Home', async () => {
    await team.billTime({to: '2027-01-04'});

    assert.deepEqual(await team.manager.get('/unbilled-time'), {
      minutes: 90,
      expenseCount: 0,
      value: '2250.00',
      projects: [
        {
          id: team.project.id,
          name: 'Website redesign',
          clientName: 'Kaveri Organics',
          currency: 'INR',
          minutes: 90,
          expenseCount: 0,
          value: '2250.00',
        },
      ],
      unratedProjects: [],
    });
  });

  it('shows the same paise on Home, on the project and on the draft', async () => {
    await team.updateProject({hourlyRate: '1000.01'});
    const values = [
      (await team.manager.get('/unbilled-time')).value,
      (await team.readUnbilled()).value,
      (await team.billTime()).subtotal,
    ];

    assert.deepEqual(values, ['1833.36', '1833.36', '1833.36']);
  });

  it('leaves an archived project off Home', async () => {
    await team.updateProject({status: 'archived'});

    assert.deepEqual((await team.manager.get('/unbilled-time')).projects, []);
  });

  it('lists a project as unrated while one person has no rate', async () => {
    await team.updateProject({
      hourlyRate: null,
      memberRates: {[team.memberId]: 900},
    });

    assertFields(await team.manager.get('/unbilled-time'), {
      projects: [],
      unratedProjects: [
        {
          id: team.project.id,
          name: 'Website redesign',
          clientName: 'Kaveri Organics',
          currency: 'INR',
          minutes: 110,
        },
      ],
    });
  });

  it('lists an unrated project only for those who can set its rate', async () => {
    await team.updateProject({hourlyRate: null});
    const otherManager = await addMember(server, team.admin, 'manager');

    assertFields(await otherManager.get('/unbilled-time'), {
      unratedProjects: [],
    });
  });

  it('leaves a project with a rate of zero off Home', async () => {
    await team.updateProject({hourlyRate: 0});

    assertFields(await team.manager.get('/unbilled-time'), {
      projects: [],
      unratedProjects: [],
    });
  });

  it("prefers the SAC code of the accepted proposal's hours to the catalogue's", async () => {
    await createItem(team.admin, {unit: 'hour', hsnSac: '998314'});
    await createAcceptedQuote(team.admin, {
      clientId: team.client.id,
      projectId: team.project.id,
      lines: [buildLine({unit: 'hour', hsnSac: '998391'})],
    });

    assert.equal((await team.billTime()).lines[0].hsnSac, '998391');
  });

  it("proposes the SAC code of another project's billed hours", async () => {
    await team.issueTime({hsnSac: '998391'});
    const {id} = await createProject(team.manager);

    const {defaults} = await team.manager.get(`/projects/${id}/unbilled-time`);

    assert.equal(defaults.hsnSac, '998391');
  });

  it("takes the catalogue's SAC code when the previous invoice had none", async () => {
    await team.issueTime({to: '2027-01-04'});
    await createItem(team.admin, {unit: 'hour', hsnSac: '998314'});

    assert.equal((await team.billTime()).lines[0].hsnSac, '998314');
  });

  it('proposes no SAC code when hourly services differ', async () => {
    await createItem(team.admin, {unit: 'hour', hsnSac: '998314'});
    await createItem(team.admin, {
      name: 'Audit',
      unit: 'hour',
      hsnSac: '998221',
    });

    assert.equal((await team.readUnbilled()).defaults.hsnSac, null);
  });

  it("takes the SAC code of the catalogue's hourly service", async () => {
    await createItem(team.admin, {unit: 'hour', hsnSac: '998314'});

    assert.equal((await team.billTime()).lines[0].hsnSac, '998314');
  });

  it("repeats the settings of the project's previous invoice", async () => {
    await team.issueTime({
      to: '2027-01-04',
      hsnSac: '998391',
      gstRate: 5,
      timesheet: true,
    });

    assertFields((await team.billTime()).lines[0], {
      hsnSac: '998391',
      gstRate: '5',
      inTimesheet: true,
    });
  });

  it('never bills an hour twice', async () => {
    await team.billTime();

    await assert.rejects(team.billTime(), {code: 'no_hours_to_bill'});
  });

  it('refuses while one person has no rate, and reserves nothing', async () => {
    await team.updateProject({
      hourlyRate: null,
      memberRates: {[team.memberId]: 900},
    });

    await assert.rejects(team.billTime(), {code: 'project_rate_missing'});
    assert.equal(await team.readUnbilledMinutes(), 110);
  });

  it('refuses a project without a client', async () => {
    await team.updateProject({clientId: null});

    await assert.rejects(team.billTime(), {code: 'project_client_missing'});
  });

  it('refuses a period that ends before it starts', () =>
    assertFieldError(
      team.billTime({from: '2027-01-05', to: '2027-01-04'}),
      'to',
    ));
});

describeApi('member rates', server => {
  it('drops a blank rate', async () => {
    const {updateProject, memberId} = await createHourlyProject(server);
    await updateProject({memberRates: {[memberId]: '₹ 2,000'}});

    assertFields(await updateProject({memberRates: {[memberId]: ''}}), {
      memberRates: {},
    });
  });

  it('keeps the rate of someone who leaves the project', async () => {
    const {updateProject, memberId, manager} =
      await createHourlyProject(server);
    await updateProject({memberRates: {[memberId]: '₹ 2,000'}});

    assertFields(await updateProject({memberIds: [manager.member.id]}), {
      memberRates: {[memberId]: '2000.00'},
    });
  });

  it('refuses an id that is not a member of the organisation', async () => {
    const {updateProject, client} = await createHourlyProject(server);

    await assertFieldError(
      updateProject({memberRates: {[client.id]: 100}}),
      'memberRates',
    );
  });
});
