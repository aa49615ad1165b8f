import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addDays} from '@kaambahi/domain/calendar';
import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {
  createRule,
  listRunDates,
  runDailyJobOn,
  updateRule,
} from '../support/recurring.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const TOO_MANY_RUNS = {status: 422, code: 'too_many_due_runs'};

describeApi('changing a recurring schedule', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  async function runJobOn(date) {
    admin = await runDailyJobOn(server, admin, date);
  }

  async function listRunDatesOn(date, rule) {
    await runJobOn(date);
    return listRunDates(admin, rule);
  }

  /** Returns a rule whose run of 5 January is due and not yet made. */
  async function pauseWithDueRun() {
    const rule = await createRule(admin, {startDate: '2027-01-05'});
    return updateRule(admin, rule, {active: false});
  }

  it('bills a month once when the day moves later', async () => {
    const rule = await createRule(admin, {startDate: '2027-01-09'});
    await runJobOn('2027-01-10');

    await updateRule(admin, rule, {startDate: '2027-01-15'});

    assert.deepEqual(await listRunDatesOn('2027-02-15', rule), [
      '2027-01-09',
      '2027-02-15',
    ]);
  });

  it("does not bill the original invoice's month again", async () => {
    const rule = await createRule(admin, {
      templateDocId: (await createInvoice(admin)).id,
      startDate: '2027-02-07',
    });

    await updateRule(admin, rule, {startDate: '2027-01-15'});

    assert.deepEqual(await listRunDatesOn('2027-02-15', rule), ['2027-02-15']);
  });

  it('still bills this month when the day moves to one that has passed', async () => {
    const rule = await createRule(admin, {startDate: '2026-12-15'});
    await runJobOn(TODAY);

    await updateRule(admin, rule, {startDate: '2026-12-05'});

    assert.deepEqual(await listRunDatesOn(TODAY, rule), [
      '2026-12-15',
      '2027-01-05',
    ]);
  });

  it('bills a month again when continueFrom says so', async () => {
    const rule = await createRule(admin, {startDate: '2027-01-09'});
    await runJobOn('2027-01-10');

    await updateRule(admin, rule, {
      startDate: '2027-01-15',
      continueFrom: '2027-01-15',
    });

    assert.deepEqual(await listRunDatesOn('2027-01-15', rule), [
      '2027-01-09',
      '2027-01-15',
    ]);
  });

  it('makes the run that was due before a pause, and skips those within it', async () => {
    const rule = await pauseWithDueRun();
    await runJobOn('2027-03-10');

    await updateRule(admin, rule, {active: true});

    assert.deepEqual(await listRunDatesOn('2027-04-05', rule), [
      '2027-01-05',
      '2027-04-05',
    ]);
  });

  it('makes the runs within a pause when continueFrom says so', async () => {
    const rule = await pauseWithDueRun();
    await runJobOn('2027-02-10');

    await updateRule(admin, rule, {active: true, continueFrom: '2027-02-01'});

    assert.deepEqual(await listRunDatesOn('2027-02-10', rule), ['2027-02-05']);
  });

  it('accepts a start that makes 60 runs at once', () =>
    assert.doesNotReject(
      createRule(admin, {
        frequency: 'weekly',
        startDate: addDays(TODAY, -59 * 7),
      }),
    ));

  it('refuses a start that would make 61', () =>
    assert.rejects(
      createRule(admin, {
        frequency: 'weekly',
        startDate: addDays(TODAY, -60 * 7),
      }),
      TOO_MANY_RUNS,
    ));

  it('refuses to lift the count that kept an early start within the limit', async () => {
    const rule = await createRule(admin, {
      startDate: '2000-01-01',
      remainingCount: 2,
    });

    await assert.rejects(
      updateRule(admin, rule, {remainingCount: null}),
      TOO_MANY_RUNS,
    );
  });

  it('refuses to resume from a date that would pass the limit', async () => {
    const startDate = '2000-01-01';
    const rule = await createRule(admin, {startDate, active: false});

    await assert.rejects(
      updateRule(admin, rule, {active: true, continueFrom: startDate}),
      TOO_MANY_RUNS,
    );
  });
});
