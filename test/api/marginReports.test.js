import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {createClient, createInvoice} from '../support/billing.js';
import {creditAmount} from '../support/creditNotes.js';
import {requestDeletion, runErasure} from '../support/deletion.js';
import {createApprovedExpense} from '../support/expenses.js';
import {getReport, getReportCsvRows, LAST_YEAR} from '../support/reports.js';
import {describeApi} from '../support/suites.js';
import {createBillableProject} from '../support/timeBilling.js';

describeApi('revenue by client and margin by project', server => {
  let team;

  before(async () => {
    team = await createBillableProject(server);
    const {admin} = team;
    await admin.patch(`/members/${team.memberId}`, {hourlyCost: 600});
    await creditAmount(admin, await team.issueTime(), 250);
    await createApprovedExpense(team, {amount: 200});
    const client = await createClient(admin, {name: 'Marina Dental'});
    await createInvoice(admin, {clientId: client.id});
  });

  it('lists clients by revenue, after credit notes', async () => {
    assert.deepEqual(
      (await getReportCsvRows(team.manager, 'clients')).slice(1, 4),
      [
        ['Kaveri Organics', '1', '2500.00', '2950.00'],
        ['Marina Dental', '1', '2000.00', '2360.00'],
        ['Total', '2', '4500.00', '5310.00'],
      ],
    );
  });

  it("lists each project's margin, and the invoices of none", async () => {
    assert.deepEqual(
      (await getReportCsvRows(team.admin, 'margin')).slice(1, 4),
      [
        [
          'Website redesign',
          'Kaveri Organics',
          '2500.00',
          '800.00',
          '200.00',
          '1500.00',
          '60',
        ],
        ['No project', '', '2000.00', '0.00', '0.00', '2000.00', '100'],
        ['Total', '', '4500.00', '800.00', '200.00', '3500.00', '78'],
      ],
    );
  });

  it('counts only the hours of the period', async () => {
    const {totals} = await getReport(team.admin, 'margin', {
      from: '2027-01-05',
      to: '2027-01-06',
    });

    assert.deepEqual(_.at(totals, ['timeCost', 'uncostedMinutes']), [
      '600.00',
      30,
    ]);
  });

  it('lists no project without activity in the period', async () => {
    assert.deepEqual(
      (await getReport(team.admin, 'margin', LAST_YEAR)).projects,
      [],
    );
  });

  it('shows the same margins after a member is erased', async () => {
    const expected = await getReport(team.admin, 'margin');

    await runErasure(server, await requestDeletion(team.admin, team.member));

    assert.deepEqual(await getReport(team.admin, 'margin'), expected);
  });
});
