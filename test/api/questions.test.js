import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {addMember, generateEmail} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {
  createAccountLink,
  createQuestion,
  listQuestions,
  submitQuestion,
} from '../support/clientPages.js';
import {
  listUnreadNotifications,
  waitForEmailStatus,
} from '../support/messages.js';
import {fetchPage} from '../support/paymentLinks.js';
import {
  createDebtor,
  createOverdueInvoice,
  enableSchedule,
  listReceivedMails,
  listThread,
  runMailJob,
  runReminderJobOn,
  sendReminder,
  suspendMailJobs,
} from '../support/reminders.js';
import {START_TIME, TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {createProject} from '../support/work.js';

describeApi('a client with an account page', server => {
  let admin, client, invoice;

  beforeEach(async () => {
    server.clock.setTime(START_TIME);
    ({admin, client, invoice} = await createDebtor(server));
  });

  const askQuestion = async fields =>
    submitQuestion(await createAccountLink(admin, client), invoice, fields);
  const resolveQuestion = ({id}) => admin.post(`/comments/${id}/resolve`);

  describe('a question', () => {
    it('notifies the finance roles until it is answered', async () => {
      const comment = await createQuestion(admin, invoice);
      const unreadBefore = await listUnreadNotifications(admin);

      await resolveQuestion(comment);

      assert.deepEqual(
        [_.map(unreadBefore, 'kind'), await listUnreadNotifications(admin)],
        [['question_asked'], []],
      );
    });

    async function replaceInvoice(changes) {
      const {id} = await admin.post(`/invoices/${invoice.id}/revise`);
      await admin.patch(`/documents/${id}`, changes);
      return admin.post(`/invoices/${id}/issue`);
    }
    const listQuestionedIds = async () =>
      _.map(await listQuestions(admin), 'question.invoiceId');

    it('moves to the invoice that replaces its own', async () => {
      await askQuestion();

      const {id} = await replaceInvoice({discount: 100});

      assert.deepEqual(await listQuestionedIds(), [id]);
    });

    it('does not move to a replacement for another client', async () => {
      await askQuestion();

      await replaceInvoice({clientId: (await createClient(admin)).id});

      assert.deepEqual(await listQuestionedIds(), [invoice.id]);
    });

    it('is hidden from a member on the client’s project', async () => {
      const member = await addMember(server, admin, 'member');
      await createProject(admin, {
        clientId: client.id,
        memberIds: [member.member.id],
      });
      const {id} = await createQuestion(admin, invoice);

      assert.deepEqual(await listThread(member, client), []);
      await assert.rejects(member.get(`/comments/${id}`), {status: 404});
    });

    it('is saved once if it is submitted twice', async () => {
      await Promise.all([askQuestion(), askQuestion()]);

      assert.equal((await listQuestions(admin)).length, 1);
    });

    it('stays text on the page', async () => {
      assert.match(
        (await askQuestion({body: '<script>1</script>'})).html,
        /&lt;script&gt;1/,
      );
    });

    it('is kept, as text, when the address is mistyped', async () => {
      const {html} = await askQuestion({
        body: '</textarea>Why?',
        email: 'lakshmi',
      });

      assert.match(
        html,
        /&lt;\/textarea&gt;Why\?<\/textarea.*Enter an e-mail address like/,
      );
    });

    it('is refused while five others wait', async () => {
      for (let index = 0; index < 5; index++) {
        await askQuestion({body: `Question ${index}`});
      }

      assert.equal((await askQuestion()).status, 409);
    });

    it('is limited in rate', async () => {
      for (let index = 0; index < 10; index++) {
        await askQuestion();
      }

      assert.equal((await askQuestion()).status, 429);
    });

    it('is answered by a reply', async () => {
      const {id} = await createQuestion(admin, invoice);

      await admin.post(`/comments/${id}/reply`, {
        to: client.email,
        subject: 'Your question',
        message: 'The first week.',
      });

      const [mail] = await listReceivedMails(server, admin, client);
      assert.match(mail.text, /The first week/);
      assert.equal((await listQuestions(admin))[0].question.answerDate, TODAY);
    });
  });

  describe('scheduled reminders', () => {
    beforeEach(() => enableSchedule(admin));

    async function countRemindersOn(date) {
      admin = await runReminderJobOn(server, admin, date);
      return (await listReceivedMails(server, admin, client)).length;
    }

    it('wait for seven days after an unanswered question', async () => {
      await askQuestion();

      assert.deepEqual(
        [
          await countRemindersOn('2027-01-13'),
          await countRemindersOn('2027-01-14'),
        ],
        [0, 1],
      );
    });

    it('do not wait for a second question', async () => {
      await resolveQuestion(await createQuestion(admin, invoice));
      await askQuestion({body: 'And another thing'});

      assert.equal(await countRemindersOn(TODAY), 1);
    });

    it('are withdrawn if a question arrives while they are queued', async t => {
      suspendMailJobs(t, server);
      admin = await runReminderJobOn(server, admin, TODAY);
      const [reminder] = await listThread(admin, client);
      await askQuestion();

      await runMailJob(server, reminder);

      assert.equal(
        (await admin.get(`/comments/${reminder.id}`)).email.status,
        'withdrawn',
      );
    });
  });

  describe('a reminder', () => {
    async function findMailedAccountUrl(to = client.email) {
      await waitForEmailStatus(
        admin,
        await sendReminder(admin, client, {to}),
        'sent',
      );
      return _.find(server.mailbox.messages, {to}).text.match(
        /http\S+\/pay\/account\/\S+/,
      )?.[0];
    }

    it('for one invoice has no account link', async () => {
      assert.equal(await findMailedAccountUrl(), undefined);
    });

    describe('for several invoices', () => {
      beforeEach(() => createOverdueInvoice(admin, client));

      it('links to the account', async () => {
        assert.match(
          (await fetchPage(await findMailedAccountUrl())).html,
          /Open invoices/,
        );
      });

      it('has no account link at an address that is not saved', async () => {
        assert.equal(
          await findMailedAccountUrl(generateEmail('other')),
          undefined,
        );
      });

      it('does not replace a revoked link', async () => {
        await createAccountLink(admin, client);
        await admin.delete(`/clients/${client.id}/account-link`);

        assert.equal(await findMailedAccountUrl(), undefined);
      });
    });
  });
});
