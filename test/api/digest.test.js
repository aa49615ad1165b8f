import assert from 'node:assert/strict';
import {afterEach, beforeEach, it, mock} from 'node:test';
import _ from 'lodash';
import {defineJobs} from '../../server/jobs/definitions.js';
import {createExportInvoice, LUT_SETTINGS} from '../support/abroad.js';
import {generateEmail, signIn} from '../support/accounts.js';
import {importDeposit} from '../support/bank.js';
import {createInvoice} from '../support/billing.js';
import {createExpense} from '../support/expenses.js';
import {runDigestJobOn} from '../support/digest.js';
import {
  addComment,
  listUnreadNotifications,
  rejectAllMail,
  sendMessage,
} from '../support/messages.js';
import {
  createLink,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {runMailJob} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {
  getWeekPath,
  logTime,
  submitWeek,
  toIndiaInstant,
} from '../support/time.js';

const TOMORROW = '2027-01-08';
const LAST_WEEK = '2026-12-29';
const SETTINGS_PATH = '/profile/notifications';
const REFUSAL = '550 5.1.1 No such user';

describeApi('the morning digest', server => {
  let team, admin, manager, member, memberId, queuedJobs;

  beforeEach(async () => {
    queuedJobs = [];
    mock.method(server.parts.jobs, 'enqueueJob', (context, queueName, data) =>
      queuedJobs.push({queueName, ...data}),
    );
    team = await createProjectTeam(server);
    ({admin, manager, member, memberId} = team);
    queuedJobs = [];
  });

  afterEach(() => mock.restoreAll());

  async function deliverQueuedMails() {
    for (const {orgId, id} of queuedJobs) {
      await runMailJob(server, {orgId, mailId: id});
    }
    queuedJobs = [];
  }

  async function sendDigests(date) {
    await runDigestJobOn(server, admin, date);
    await deliverQueuedMails();
  }

  const listDigests = ({email}) =>
    server.mailbox.messages.filter(
      ({to, subject}) => to === email && subject.startsWith('Waiting for you'),
    );

  async function readDigest(api) {
    await sendDigests();
    return listDigests(api)[0]?.text;
  }

  const assignTask = fields => team.addTask({assigneeId: memberId, ...fields});

  async function reportPayment() {
    await admin.patch('/organisation', PAYMENT_DETAILS);
    await submitReport(await createLink(admin, await createInvoice(admin)));
  }

  async function failMessage(testContext, sender) {
    const mailMock = rejectAllMail(testContext, server, REFUSAL);
    await sendMessage(sender, team.client, {to: 'gone@client.example'});
    await deliverQueuedMails();
    mailMock.restore();
  }

  it('is not queued when nothing needs anyone', async () => {
    await assignTask({dueDate: TOMORROW});
    await member.post('/notifications/read');
    await logTime(member, team.project);

    await runDigestJobOn(server, admin);

    assert.deepEqual(queuedJobs, []);
  });

  it('is not sent for an approval alone', async () => {
    await logTime(member, team.project);
    await submitWeek(member);
    await admin.post(`${getWeekPath(member)}/approve`);

    assert.equal(await readDigest(member), undefined);
  });

  it('lists an unread assignment', async () => {
    await assignTask();

    assert.match(
      await readDigest(member),
      /Draw wireframes: 7 Jan 2027\nVikram Shetty assigned this to you/,
    );
  });

  it('lists five due tasks, latest first, and counts the rest', async () => {
    for (const day of _.range(1, 9)) {
      await assignTask({title: `Task ${day}`, dueDate: `2027-01-0${day}`});
    }

    assert.match(
      await readDigest(member),
      /TASKS DUE \(7\)\n\nTask 7: Today.*Task 3: 3 Jan 2027\nWebsite redesign\n\n2 more/s,
    );
  });

  it('lists a past week that was never submitted', async () => {
    await logTime(member, team.project, {date: LAST_WEEK});

    assert.match(await readDigest(member), /WEEKS TO SUBMIT \(1\)\n\n28 Dec/);
  });

  it('gives the reason of a rejected week', async () => {
    await logTime(member, team.project);
    await submitWeek(member);
    await manager.post(`${getWeekPath(member)}/reject`, {
      reason: 'Tuesday is missing',
    });

    assert.match(await readDigest(member), /Rejected: Tuesday is missing/);
  });

  it('lists the weeks that a manager can approve', async () => {
    await logTime(member, team.project);
    await submitWeek(member);

    assert.match(
      await readDigest(manager),
      /WEEKS TO APPROVE \(1\)\n\nMeera Nair/,
    );
  });

  it('lists the expenses that a manager can approve', async () => {
    await createExpense(member, team.project);

    assert.match(
      await readDigest(manager),
      /EXPENSES TO APPROVE \(1\)\n\nMeera Nair/,
    );
  });

  it('lists a reported payment for a manager', async () => {
    await reportPayment();

    assert.match(await readDigest(manager), /Kaveri Organics: ₹1,000.00/);
  });

  it("shows a reported payment in its invoice's currency", async () => {
    await admin.patch('/organisation', {...PAYMENT_DETAILS, ...LUT_SETTINGS});
    await submitReport(
      await createLink(admin, await createExportInvoice(admin)),
    );

    assert.match(await readDigest(manager), /Birch Labs Inc: \$1,000.00/);
  });

  it('lists an open deposit for a manager', async () => {
    await importDeposit(admin);

    assert.match(
      await readDigest(manager),
      /DEPOSITS TO CONFIRM \(1\)\n\n.*₹2,360.00/,
    );
  });

  it("lists a manager's failed mail for them and for admins", async testContext => {
    await failMessage(testContext, manager);

    assert.match(await readDigest(manager), /gone@client.example/);
    assert.match(await readDigest(admin), /gone@client.example/);
  });

  it("keeps an admin's failed mail from a manager", async testContext => {
    await failMessage(testContext, admin);

    assert.equal(await readDigest(manager), undefined);
  });

  it('shows a member no money', async () => {
    await assignTask();
    await reportPayment();

    assert.doesNotMatch(await readDigest(member), /₹/);
  });

  it('shows a task title as text', async () => {
    await assignTask({title: '<b>Logo</b>'});

    await sendDigests();

    assert.match(listDigests(member)[0].html, /&lt;b&gt;Logo/);
  });

  it('is queued once, as bulk mail, by simultaneous jobs', async () => {
    await assignTask();

    await Promise.all(_.times(4, () => runDigestJobOn(server, admin)));

    assert.deepEqual(_.map(queuedJobs, 'queueName'), ['bulk_mail']);
  });

  it('is sent by the scheduled job only in the morning', async () => {
    const job = _.find(defineJobs(server.parts), {name: 'digest'});
    await assignTask();
    const digestCounts = [];

    for (const time of ['02:00', '09:00']) {
      server.clock.setTime(toIndiaInstant(time));
      await job.run();
      await deliverQueuedMails();
      digestCounts.push(listDigests(member).length);
    }

    assert.deepEqual(digestCounts, [0, 1]);
  });

  it("is not sent beside yesterday's after an outage", async () => {
    await assignTask();
    await runDigestJobOn(server, admin);

    await sendDigests(TOMORROW);

    assert.deepEqual(_.map(listDigests(member), 'subject'), [
      'Waiting for you on Friday, 8 Jan',
    ]);
  });

  it("withdraws yesterday's failed digest", async testContext => {
    await assignTask();
    const mailMock = rejectAllMail(testContext, server, REFUSAL);
    await sendDigests();
    mailMock.restore();

    await sendDigests(TOMORROW);

    const api = await signIn(server, admin);
    assert.deepEqual((await api.get('/mails/undelivered')).items, []);
  });

  const CHANGES_WHILE_QUEUED = {
    'leaves the project': () =>
      team.updateProject({memberIds: [manager.member.id]}),
    'is deactivated': () =>
      admin.patch(`/members/${memberId}`, {active: false}),
    'turns it off': () => member.patch(SETTINGS_PATH, {digestEnabled: false}),
  };

  for (const [description, applyChange] of Object.entries(
    CHANGES_WHILE_QUEUED,
  )) {
    it(`is withdrawn if the member ${description} while it is queued`, async () => {
      await assignTask({dueDate: TODAY});
      await runDigestJobOn(server, admin);

      await applyChange();
      await deliverQueuedMails();

      assert.deepEqual(listDigests(member), []);
    });
  }

  it('is not sent to someone who has never signed in', async () => {
    const invitee = await admin.post('/members', {
      name: 'Ishaan',
      email: generateEmail('invitee'),
      role: 'manager',
    });
    await reportPayment();

    assert.equal(await readDigest(invitee), undefined);
  });

  it('is not queued for a member who turned it off', async () => {
    await member.patch(SETTINGS_PATH, {digestEnabled: false});
    await assignTask();

    await runDigestJobOn(server, admin);

    assert.deepEqual(queuedJobs, []);
  });
});

describeApi('notification settings', server => {
  let team, member;

  beforeEach(async () => {
    team = await createProjectTeam(server);
    ({member} = team);
  });

  it("start with everything of the member's role turned on", async () => {
    assert.deepEqual(await member.get(SETTINGS_PATH), {
      digestEnabled: true,
      kinds: {
        task_assigned: true,
        task_commented: true,
        week_approved: true,
        week_rejected: true,
        week_reopened: true,
        expense_approved: true,
        expense_rejected: true,
      },
    });
  });

  it('stop only the muted kind', async () => {
    await member.patch(SETTINGS_PATH, {kinds: {task_assigned: false}});

    await addComment(
      team.manager,
      await team.addTask({assigneeId: team.memberId}),
    );

    assert.deepEqual(_.map(await listUnreadNotifications(member), 'kind'), [
      'task_commented',
    ]);
  });

  it('keep each of two simultaneous changes', async () => {
    await Promise.all([
      member.patch(SETTINGS_PATH, {kinds: {task_assigned: false}}),
      member.patch(SETTINGS_PATH, {kinds: {week_approved: false}}),
    ]);

    const {kinds} = await member.get(SETTINGS_PATH);
    assert.deepEqual(
      [kinds.task_assigned, kinds.week_approved],
      [false, false],
    );
  });

  it('cannot mute a failed mail', () =>
    assert.rejects(
      team.admin.patch(SETTINGS_PATH, {kinds: {mail_failed: false}}),
      {status: 422},
    ));
});
