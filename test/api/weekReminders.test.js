import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, signIn} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {
  listUnreadNotifications,
  rejectAllMail,
  waitForUndeliveredMail,
} from '../support/messages.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {START_TIME, TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

const remind = async (api, fields) =>
  (await api.post('/timesheet-weeks/reminders', {date: TODAY, ...fields}))
    .memberIds;

describeApi('timesheet reminders', server => {
  let admin, manager, member, memberId;

  beforeEach(async () => {
    ({admin, manager, member, memberId} = await createProjectTeam(server));
  });

  const submitWeek = () =>
    member.post(`/timesheet-weeks/${memberId}_2027-W01/submit`);

  it('notify the one person named', async () => {
    assert.deepEqual(await remind(admin, {memberIds: [memberId]}), [memberId]);

    assertFields((await listUnreadNotifications(member))[0], {
      kind: 'week_reminder',
      params: {weekStart: '2027-01-04'},
    });
  });

  it('go by mail too', async () => {
    await remind(manager);

    const mail = await waitUntil(() =>
      _.find(server.mailbox.messages, {
        to: member.email,
        subject: 'Please submit your timesheet for 4 – 10 Jan 2027',
      }),
    );
    assert.match(mail.text, /Vikram Shetty is waiting/);
  });

  it('skip the sender and those who have submitted', async () => {
    await submitWeek();

    assert.deepEqual(await remind(admin), [manager.member.id]);
  });

  it("reach only a manager's own people", async () => {
    await addMember(server, admin, 'member');

    assert.deepEqual(await remind(manager), [memberId]);
  });

  it('are refused for one person who has submitted', async () => {
    await submitWeek();

    await assert.rejects(remind(manager, {memberIds: [memberId]}), {
      code: 'week_not_awaited',
    });
  });

  it('are refused for a week that has not started', () =>
    assert.rejects(remind(manager, {date: '2027-01-11'}), {
      code: 'week_in_future',
    }));

  it('go once when two approvers send them together', async () => {
    const results = await Promise.all([
      remind(admin, {memberIds: [memberId]}),
      remind(manager, {memberIds: [memberId]}),
    ]);

    assert.deepEqual(results.flat(), [memberId]);
  });

  it('can go again on the next day in India', async () => {
    await remind(manager);
    server.clock.setTime(`${TODAY}T18:30:00.000Z`);

    assert.deepEqual(await remind(await signIn(server, manager)), [memberId]);
  });

  it('show in the list of unsubmitted weeks', async () => {
    await remind(manager);

    const {items} = await admin.get(
      `/timesheet-weeks/unsubmitted?date=${TODAY}`,
    );
    assert.equal(_.find(items, {memberId}).remindedAt, START_TIME);
  });

  it('are marked read by the submission', async () => {
    await remind(manager);
    await submitWeek();

    assert.deepEqual(await listUnreadNotifications(member), []);
  });

  it('tell the manager when their mail fails', async testContext => {
    rejectAllMail(testContext, server, '550 5.1.1 No such user');
    await remind(manager);

    const {id} = await waitForUndeliveredMail(manager, {kind: 'week_reminder'});
    assertFields((await listUnreadNotifications(manager))[0], {
      kind: 'mail_failed',
      recordId: id,
    });
  });
});
