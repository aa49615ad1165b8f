import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {runDailyJob} from '../../server/jobs/daily.js';
import {createAdmin} from '../support/accounts.js';
import {runSql} from '../support/database.js';
import {
  createRule,
  listRunDates,
  listRuns,
  signInOn,
} from '../support/recurring.js';
import {TODAY} from '../support/server.js';
import {describePostgres} from '../support/suites.js';

describePostgres('recurring runs under concurrency and faults', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  /** Runs the daily job while the database rejects every invoice of `rule`. */
  async function runJobWithFault(rule) {
    await runSql(
      server,
      `ALTER TABLE documents ADD CONSTRAINT fault CHECK (recurring_id <> '${rule.id}')`,
    );
    await assert.rejects(runDailyJob(server.parts), AggregateError);
    await runSql(server, 'ALTER TABLE documents DROP CONSTRAINT fault');
  }

  it('makes each run once when two daily jobs start together after 100 idle days', async () => {
    const monthlyRule = await createRule(admin, {autoIssue: true});
    const weeklyRule = await createRule(admin, {
      frequency: 'weekly',
      startDate: '2027-01-08',
    });
    admin = await signInOn(server, admin, addDays(TODAY, 100));

    await Promise.all([runDailyJob(server.parts), runDailyJob(server.parts)]);

    const monthlyRuns = await listRuns(admin, monthlyRule);
    assert.deepEqual(
      monthlyRuns.map(({date, number}) => [date, number]),
      [
        ['2027-01-31', 'INV/26-27/0001'],
        ['2027-02-28', 'INV/26-27/0002'],
        ['2027-03-31', 'INV/26-27/0003'],
      ],
    );
    assert.deepEqual(
      await listRunDates(admin, weeklyRule),
      _.times(15, index => addDays('2027-01-08', index * 7)),
    );
  });

  it('runs the other rules when the database fails for one', async () => {
    const failingRule = await createRule(admin, {startDate: '2027-01-20'});
    const rule = await createRule(admin);
    admin = await signInOn(server, admin, '2027-01-31');

    await runJobWithFault(failingRule);

    assert.deepEqual(await listRunDates(admin, rule), ['2027-01-31']);
  });

  it('makes a failed run in the next job', async () => {
    const rule = await createRule(admin);
    admin = await signInOn(server, admin, '2027-01-31');
    await runJobWithFault(rule);

    await runDailyJob(server.parts);

    assert.deepEqual(await listRunDates(admin, rule), ['2027-01-31']);
  });
});
