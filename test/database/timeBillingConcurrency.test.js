import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember} from '../support/accounts.js';
import {runSql} from '../support/database.js';
import {countOutcomes} from '../support/outcomes.js';
import {describePostgres} from '../support/suites.js';
import {createBillableProject} from '../support/timeBilling.js';

describePostgres('simultaneous billing of time', server => {
  let team, otherManager;

  async function sumInvoicedMinutes() {
    const {items} = await team.admin.get('/documents?detailed=true');
    return _.sumBy(
      _.flatMap(_.reject(items, {status: 'cancelled'}), 'lines'),
      'minutes',
    );
  }

  beforeEach(async () => {
    team = await createBillableProject(server);
    otherManager = await addMember(server, team.admin, 'manager');
  });

  it('gives the hours to one of two managers', async () => {
    const outcomes = await countOutcomes(
      _.range(5).flatMap(() => [
        team.billTime(),
        team.billTime({}, otherManager),
      ]),
    );

    assert.deepEqual(outcomes, {ok: 1, no_hours_to_bill: 9});
  });

  it('shares no entry between overlapping periods', async () => {
    await Promise.all([
      team.billTime({to: '2027-01-05'}),
      team.billTime({from: '2027-01-05'}, otherManager),
    ]);

    assert.equal(await sumInvoicedMinutes(), 110);
  });

  it('frees no hour during Cancel and edit', async () => {
    const {id} = await team.issueTime();
    const outcomes = await countOutcomes([
      team.manager.post(`/invoices/${id}/revise`),
      ..._.times(10, () => team.billTime({}, otherManager)),
    ]);

    assert.deepEqual(outcomes, {ok: 1, no_hours_to_bill: 10});
  });

  it('keeps lines equal to entries while a week is reopened and edited', async () => {
    const editing = team
      .reopenWeek()
      .then(() =>
        team.member.patch(`/time-entries/${team.auditEntry.id}`, {minutes: 45}),
      );
    await Promise.all([team.billTime(), countOutcomes([editing])]);
    const {items} = await team.admin.get('/time-entries');

    assert.equal(
      await sumInvoicedMinutes(),
      _.sumBy(_.filter(items, 'billed'), 'minutes'),
    );
  });

  it('has the database refuse a change to a billed entry', async () => {
    await team.billTime();

    await assert.rejects(
      runSql(server, 'UPDATE time_entries SET minutes = 1 WHERE id = $1', [
        team.auditEntry.id,
      ]),
      /is immutable/,
    );
  });
});
