import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember, createAdmin} from '../support/accounts.js';
import {getReport, getReportCsvRows, LAST_YEAR} from '../support/reports.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {createProject} from '../support/work.js';

const toFigures = rows =>
  rows.map(row => [row.name, row.minutes, row.utilisation]);

describeApi('hours report', server => {
  let admin;
  let meera;
  let website;

  beforeEach(async () => {
    admin = await createAdmin(server);
    meera = await addMember(server, admin, 'member', {name: 'Meera'});
    const ravi = await addMember(server, admin, 'member', {name: 'Ravi'});
    const memberIds = [meera.member.id, ravi.member.id];
    website = await createProject(admin, {name: 'Website', memberIds});
    const audit = await createProject(admin, {name: 'Audit', memberIds});

    for (const [api, project, date, minutes, billable] of [
      [meera, website, '2026-03-31', 600, true],
      [meera, website, '2026-04-01', 90, true],
      [meera, audit, '2026-12-31', 30, false],
      [ravi, website, '2027-01-04', 150, true],
      [ravi, website, '2027-01-05', 90, false],
    ]) {
      await api.post('/time-entries', {
        projectId: project.id,
        date,
        minutes,
        billable,
      });
    }
  });

  it('divides billable minutes by all minutes', async () => {
    assert.deepEqual((await getReport(admin, 'hours')).totals, {
      minutes: 360,
      billableMinutes: 240,
      nonBillableMinutes: 120,
      utilisation: 0.6667,
    });
  });

  it('sums by member, largest first', async () => {
    assert.deepEqual(toFigures((await getReport(admin, 'hours')).members), [
      ['Ravi', 240, 0.625],
      ['Meera', 120, 0.75],
    ]);
  });

  it('sums by project, largest first', async () => {
    assert.deepEqual(toFigures((await getReport(admin, 'hours')).projects), [
      ['Website', 330, 0.7273],
      ['Audit', 30, 0],
    ]);
  });

  it('shows a member only their own hours', async () => {
    const {members, projects} = await getReport(meera, 'hours');

    assert.deepEqual(toFigures([...members, ...projects]), [
      ['Meera', 120, 0.75],
      ['Website', 90, 1],
      ['Audit', 30, 0],
    ]);
  });

  it('excludes a running timer', async () => {
    const expected = await getReport(admin, 'hours');
    await admin.post('/time-entries', {
      projectId: website.id,
      timerStartedAt: START_TIME,
    });

    assert.deepEqual(await getReport(admin, 'hours'), expected);
  });

  it("splits a timer between financial years at India's midnight", async () => {
    // 23:00 on 31 March to 02:00 on 1 April, in India.
    const stoppedAt = '2026-03-31T20:30:00.000Z';
    server.clock.setTime(stoppedAt);
    const otherAdmin = await createAdmin(server);
    const timer = await otherAdmin.post('/time-entries', {
      projectId: (await createProject(otherAdmin, {startDate: '2026-03-01'}))
        .id,
      timerStartedAt: '2026-03-31T17:30:00.000Z',
    });
    await otherAdmin.post(`/time-entries/${timer.id}/stop`, {stoppedAt});

    assert.equal(
      (await getReport(otherAdmin, 'hours', LAST_YEAR)).totals.minutes,
      60,
    );
    assert.equal((await getReport(otherAdmin, 'hours')).totals.minutes, 120);
  });

  it('has no utilisation in an organisation with no entries', async () => {
    const {totals} = await getReport(await createAdmin(server), 'hours');

    assert.equal(totals.utilisation, null);
  });

  it('exports decimal hours', async () => {
    assert.deepEqual(await getReportCsvRows(meera, 'hours'), [
      [
        'Group',
        'Name',
        'Hours',
        'Billable hours',
        'Non-billable hours',
        'Utilisation (%)',
      ],
      ['Member', 'Meera', '2.00', '1.50', '0.50', '75.00'],
      ['Project', 'Website', '1.50', '1.50', '0.00', '100.00'],
      ['Project', 'Audit', '0.50', '0.00', '0.50', '0.00'],
      ['Total', '', '2.00', '1.50', '0.50', '75.00'],
    ]);
  });

  it('exports a formula-like project name as text', async () => {
    await admin.patch(`/projects/${website.id}`, {name: '=SUM(1,2)'});

    assert.equal((await getReportCsvRows(meera, 'hours'))[2][1], "'=SUM(1,2)");
  });
});
