import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {assertFields} from '../support/apiClient.js';
import {buildLine, createInvoice} from '../support/billing.js';
import {countOutcomes} from '../support/outcomes.js';
import {convertQuote, createAcceptedQuote} from '../support/quotes.js';
import {describeApi} from '../support/suites.js';
import {logTime} from '../support/time.js';
import {
  createBillableProject,
  createHourlyProject,
  logApprovedTime,
} from '../support/timeBilling.js';

/** Returns the value on Home and on the project. */
const readValues = async team => [
  (await team.manager.get('/unbilled-time')).value,
  (await team.readUnbilled()).value,
];

describeApi('billing types', server => {
  let team;

  beforeEach(async () => {
    team = await createBillableProject(server);
  });

  for (const billingType of ['fixed', 'none']) {
    it(`offers no hour of a project of type ${billingType}`, async () => {
      await team.updateProject({billingType});

      assert.deepEqual(await readValues(team), ['0.00', '0.00']);
      assert.equal((await team.readMargin()).uninvoiced, '0.00');
      await assert.rejects(team.billTime(), {code: 'no_hours_to_bill'});
    });
  }

  it('offers no hour before billableFrom', async () => {
    await team.updateProject({billableFrom: '2027-01-06'});

    assert.deepEqual(await readValues(team), ['750.00', '750.00']);
    assert.equal(
      (await team.billTime({from: '2027-01-01'})).subtotal,
      '750.00',
    );
  });

  it("uses a member's billing rate only where the project sets none", async () => {
    const managerId = team.manager.member.id;
    await team.admin.patch(`/members/${team.memberId}`, {billingRate: 900});
    await team.admin.patch(`/members/${managerId}`, {billingRate: 5000});
    assert.deepEqual(await readValues(team), ['2750.00', '2750.00']);

    await team.updateProject({
      hourlyRate: null,
      memberRates: {[managerId]: 2000},
    });

    assert.deepEqual(await readValues(team), ['2200.00', '2200.00']);
    assert.equal((await team.billTime()).subtotal, '2200.00');
  });

  it('refuses a retainer without included hours', async () => {
    const {body} = await team.manager.send(
      'PATCH',
      `/projects/${team.project.id}`,
      {billingType: 'retainer'},
    );

    assert.deepEqual(Object.keys(body.fields), ['includedHours']);
  });

  it('converts a proposal to the chosen type', async () => {
    const {id} = await createAcceptedQuote(team.admin);

    const project = await team.admin.post(`/quotes/${id}/convert`, {
      to: 'project',
      billingType: 'retainer',
      includedHours: 40,
      hourlyRate: 2000,
    });

    assertFields(project, {
      billingType: 'retainer',
      includedHours: '40',
      hourlyRate: '2000.00',
    });
  });

  it('converts an invoiced proposal to a fixed price by default', async () => {
    const quote = await createAcceptedQuote(team.admin);
    await convertQuote(team.admin, quote, 'invoice');

    assertFields(await convertQuote(team.admin, quote, 'project'), {
      billingType: 'fixed',
    });
  });
});

describeApi(
  'a retainer of 40 hours, with months of 46h 30m and 31h',
  server => {
    let team;

    const logDays = (minutesByDate, api = team.member) =>
      logApprovedTime(
        team,
        api,
        _.map(minutesByDate, (minutes, date) => ({date, minutes})),
      );

    beforeEach(async () => {
      team = await createHourlyProject(server, {
        billingType: 'retainer',
        includedHours: 40,
        hourlyRate: 2000,
      });
      await logDays({'2026-11-02': 960, '2026-11-03': 960, '2026-11-04': 870});
      await logDays({'2026-12-07': 960, '2026-12-08': 900});
    });

    it('has ₹13,000 to bill', async () => {
      assert.deepEqual(await readValues(team), ['13000.00', '13000.00']);
    });

    it("bills the excess as one line at the project's rate", async () => {
      await team.updateProject({memberRates: {[team.memberId]: 900}});

      const {lines} = await team.billTime();

      assert.deepEqual(
        lines.map(line => _.at(line, ['description', 'qty', 'taxable'])),
        [
          [
            'Hours beyond the 40h included\nWebsite redesign, November 2026',
            '6.5',
            '13000.00',
          ],
        ],
      );
    });

    it('gives the excess the SAC code of the fee', async () => {
      await createInvoice(team.admin, {
        clientId: team.client.id,
        projectId: team.project.id,
        lines: [buildLine({hsnSac: '998361'})],
      });

      assert.equal((await team.billTime()).lines[0].hsnSac, '998361');
    });

    it('bills the excess to one of two simultaneous requests', async () => {
      const outcomes = await countOutcomes([
        team.billTime(),
        team.billTime({}, team.admin),
      ]);

      assert.deepEqual(outcomes, {ok: 1, no_hours_to_bill: 1});
    });

    it('offers only the addition when a billed month gains approved time', async () => {
      await team.billTime();

      await logDays({'2026-11-02': 90}, team.manager);

      assert.deepEqual(await readValues(team), ['3000.00', '3000.00']);
      assert.equal((await team.billTime()).subtotal, '3000.00');
    });

    it('counts no time that is unapproved or not billable', async () => {
      await logApprovedTime(team, team.manager, [
        {date: '2026-11-10', minutes: 60, billable: false},
      ]);
      await logTime(team.member, team.project, {
        date: '2026-11-17',
        minutes: 45,
      });

      assertFields(await team.readUnbilled(), {
        minutes: 390,
        pendingMinutes: 45,
      });
    });

    it("counts a period's months from their first day", async () => {
      const readValue = async from =>
        (await team.manager.get(`/unbilled-time?from=${from}`)).value;

      assert.equal(await readValue('2026-12-01'), '0.00');
      assert.equal(await readValue('2026-11-04'), '13000.00');
      assert.equal(
        (await team.billTime({from: '2026-11-04'})).subtotal,
        '13000.00',
      );
    });

    it('offers the excess again when its invoice is cancelled', async () => {
      const {id} = await team.billTime();
      await team.manager.post(`/invoices/${id}/issue`);

      await team.manager.post(`/invoices/${id}/cancel`);

      assert.deepEqual(await readValues(team), ['13000.00', '13000.00']);
    });
  },
);
