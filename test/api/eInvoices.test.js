import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {
  createExportInvoice,
  LUT_SETTINGS,
  US_CLIENT,
} from '../support/abroad.js';
import {closeMonth} from '../support/accounting.js';
import {createAdmin, generateEmail, signIn} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {
  buildLine,
  createClient,
  createDraft,
  createInvoice,
} from '../support/billing.js';
import {
  cancelCreditNote,
  creditAmount,
  creditRemainder,
  fetchDocument,
} from '../support/creditNotes.js';
import {
  BUSINESS_CLIENT,
  createBusinessInvoice,
  E_INVOICE_SETTINGS,
  fetchUpload,
  registerPending,
} from '../support/eInvoices.js';
import {DATE, markFiled, MONTH, supplyCode} from '../support/gstReturns.js';
import {waitForEmailStatus} from '../support/messages.js';
import {readPdf} from '../support/pdf.js';
import {
  createRuleFromDraft,
  listRuns,
  runDailyJobOn,
} from '../support/recurring.js';
import {
  enableSchedule,
  listThread,
  runMailJob,
  runReminderJobOn,
  sendReminder,
  suspendMailJobs,
} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const NO_LOCATION = {city: null, pinCode: null};

describeApi('e-invoices', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server, {...E_INVOICE_SETTINGS, ...LUT_SETTINGS});
  });

  const setStartDate = eInvoiceFrom =>
    admin.patch('/organisation', {eInvoiceFrom});
  const listPending = () => admin.get('/gst/e-invoices/pending');
  const cancelInvoice = ({id}, fields, api = admin) =>
    api.post(`/invoices/${id}/cancel`, fields);

  async function createEarlierInvoice(fields, clientFields) {
    await setStartDate(null);
    const invoice = await createBusinessInvoice(admin, fields, clientFields);
    await setStartDate(TODAY);
    return invoice;
  }

  it('prints no city for a firm that has them off', async () => {
    await setStartDate(null);
    const {id} = await createBusinessInvoice(admin);
    const {text} = await readPdf(await admin.get(`/documents/${id}/pdf`));

    assert.doesNotMatch(text, /Mysuru|IRN/);
  });

  describe('an IRN', () => {
    it('is pending for a business', async () => {
      assert.equal((await createBusinessInvoice(admin)).irnStatus, 'pending');
    });

    it('is pending for an export, which needs no PIN code', async () => {
      const client = await createClient(admin, {
        ...US_CLIENT,
        billingAddress: '9 Elm Street',
        city: 'Austin',
      });
      const invoice = await createExportInvoice(admin, {clientId: client.id});

      assert.equal(invoice.irnStatus, 'pending');
    });

    for (const [title, createExempt] of Object.entries({
      'a consumer': () => createInvoice(admin),
      'a wholly exempt invoice': () =>
        createBusinessInvoice(admin, {lines: [buildLine({gstRate: 0})]}),
      'a date before the start': () =>
        createBusinessInvoice(admin, {date: '2026-11-30'}),
      async 'a proposal'() {
        const {id: clientId} = await createClient(admin, BUSINESS_CLIENT);
        const {id} = await createDraft(admin, {type: 'quote', clientId});
        return admin.post(`/quotes/${id}/send`);
      },
    })) {
      it(`is not needed for ${title}`, async () => {
        assert.equal((await createExempt()).irnStatus, null);
      });
    }

    it('is counted while it is pending', async () => {
      await creditAmount(
        admin,
        await createBusinessInvoice(admin, {date: '2027-01-02'}),
        100,
      );

      assert.deepEqual(await admin.get('/gst/e-invoices/counts'), {
        count: 2,
        oldestDate: '2027-01-02',
      });
    });

    it('is counted at the end of its month', async () => {
      await createBusinessInvoice(admin, {date: DATE});
      await createBusinessInvoice(admin);
      const {checks} = await admin.get(`/accounting/checklist?month=${MONTH}`);

      assert.equal(_.find(checks, {kind: 'missingIrns'}).count, 1);
    });

    it('is recorded in a month that is filed and closed', async () => {
      const invoice = await createBusinessInvoice(admin, {date: DATE});
      await markFiled(admin);
      await closeMonth(admin);
      await registerPending(admin);

      assert.equal(
        (await fetchDocument(admin, invoice)).irnStatus,
        'registered',
      );
    });

    it('is printed as pending', async () => {
      const {id} = await createBusinessInvoice(admin);
      const {text} = await readPdf(await admin.get(`/documents/${id}/pdf`));

      assert.match(text, /IRN pending/);
    });
  });

  describe('Issue', () => {
    for (const [field, clientFields, lineFields] of [
      ['client.billingAddress', {billingAddress: null}],
      ['client.city', {city: null}],
      ['client.pinCode', {pinCode: null}],
      ['client.pinCode', {pinCode: '400001'}],
      ['lines.0.hsnSac', {}, {hsnSac: null}],
      ['lines.0.hsnSac', {}, {hsnSac: '9983'}],
    ]) {
      it(`refuses ${JSON.stringify(lineFields ?? clientFields)}`, () =>
        assertFieldError(
          createBusinessInvoice(
            admin,
            {lines: [buildLine(lineFields)]},
            clientFields,
          ),
          field,
        ));
    }

    it('names everything that is missing at once', async () => {
      await admin.patch('/organisation', {city: null});

      await assert.rejects(
        createBusinessInvoice(admin, {}, {pinCode: '400 001'}),
        {
          code: 'e_invoice_incomplete',
          detail: /city of Test Studio LLP.*400001 is not in Karnataka/,
        },
      );
    });

    it('leaves an automatic run as a draft', async () => {
      const client = await createClient(admin, {
        ...BUSINESS_CLIENT,
        ...NO_LOCATION,
      });
      const rule = await createRuleFromDraft(
        admin,
        {clientId: client.id},
        {autoIssue: true, startDate: '2027-01-08'},
      );
      const api = await runDailyJobOn(server, admin, '2027-01-08');

      assert.deepEqual(_.map(await listRuns(api, rule), 'status'), ['draft']);
    });

    it("asks for the client's details at a credit note on an earlier invoice", async () => {
      const invoice = await createBusinessInvoice(
        admin,
        {date: '2026-11-30'},
        {city: null},
      );

      await assertFieldError(creditAmount(admin, invoice, 100), 'client.city');
    });
  });

  describe('the upload', () => {
    it("names a credit note's invoice", async () => {
      const invoice = await createBusinessInvoice(admin, {date: '2026-11-30'});
      const note = await creditAmount(admin, invoice, 500);
      const [{DocDtls, RefDtls, ValDtls}] = await fetchUpload(admin);

      assertFields(
        {...DocDtls, ...RefDtls, ...ValDtls},
        {
          Typ: 'CRN',
          No: note.number,
          PrecDocDtls: [{InvNo: invoice.number, InvDt: '30/11/2026'}],
          TotInvVal: 590,
        },
      );
    });

    it('keeps the city that was frozen at Issue', async () => {
      const {clientId} = await createBusinessInvoice(admin);
      await admin.patch(`/clients/${clientId}`, {city: 'Hubballi'});

      assert.equal((await fetchUpload(admin))[0].BuyerDtls.Loc, 'Mysuru');
    });

    it('leaves out an earlier invoice, and lists what it lacks', async () => {
      await createEarlierInvoice(
        {lines: [buildLine({hsnSac: null})]},
        NO_LOCATION,
      );

      assert.deepEqual(await fetchUpload(admin), []);
      assert.deepEqual((await listPending()).items[0].missing, {
        sellerFields: [],
        buyerFields: ['city', 'pinCode'],
        lineNumbers: [1],
      });
    });

    it('takes an earlier invoice once its details are supplied', async () => {
      const invoice = await createEarlierInvoice(
        {lines: [buildLine({hsnSac: null})]},
        NO_LOCATION,
      );
      await admin.patch(`/clients/${invoice.clientId}`, {
        city: 'Mysuru',
        pinCode: 570001,
      });
      await supplyCode(admin, invoice, '998314');
      const [{BuyerDtls, ItemList}] = await fetchUpload(admin);

      assertFields(
        {...BuyerDtls, ...ItemList[0]},
        {Loc: 'Mysuru', Pin: 570001, HsnCd: '998314'},
      );
    });
  });

  describe('mail', () => {
    const emailDocument = ({id}) =>
      admin.post(`/documents/${id}/email`, {to: generateEmail('client')});

    it('is held while the IRN is pending', async () => {
      const {email} = await emailDocument(await createBusinessInvoice(admin));

      assert.equal(email.status, 'held');
    });

    it('is held when Issue queues it', async () => {
      const client = await createClient(admin, BUSINESS_CLIENT);
      const {id} = await createDraft(admin, {clientId: client.id});
      await admin.post(`/invoices/${id}/issue`, {
        emailTo: generateEmail('client'),
      });

      assert.deepEqual(_.map(await listThread(admin, client), 'email.status'), [
        'held',
      ]);
    });

    it('goes with the IRN once that is recorded', async () => {
      const invoice = await createBusinessInvoice(admin);
      const comment = await emailDocument(invoice);
      await registerPending(admin);
      await waitForEmailStatus(admin, comment, 'sent');

      const mails = _.filter(server.mailbox.messages, {to: comment.email.to});
      const {eInvoice} = await fetchDocument(admin, invoice);
      assert.equal(mails.length, 1);
      assert.match(
        (await readPdf(mails[0].attachments[0].content)).text,
        new RegExp(eInvoice.irn),
      );
    });

    it('is held if the IRN became pending after it was queued', async testContext => {
      await setStartDate(null);
      const invoice = await createBusinessInvoice(admin);
      suspendMailJobs(testContext, server);
      const comment = await emailDocument(invoice);
      await setStartDate(TODAY);
      await runMailJob(server, comment);

      assert.equal(
        (await admin.get(`/mails/${comment.mailId}`)).status,
        'held',
      );
    });

    it('goes when e-invoices are turned off', async () => {
      const comment = await emailDocument(await createBusinessInvoice(admin));
      await setStartDate(null);
      await waitForEmailStatus(admin, comment, 'sent');

      assert.ok(_.some(server.mailbox.messages, {to: comment.email.to}));
    });

    it('is withdrawn with its cancelled invoice', async () => {
      const invoice = await createBusinessInvoice(admin);
      const {mailId} = await emailDocument(invoice);
      await cancelInvoice(invoice);

      assert.equal((await admin.get(`/mails/${mailId}`)).status, 'withdrawn');
    });

    it('stays unsent once a member withdraws it', async () => {
      const {mailId} = await emailDocument(await createBusinessInvoice(admin));
      await admin.post(`/mails/${mailId}/withdraw`);
      await registerPending(admin);

      assert.equal((await admin.get(`/mails/${mailId}`)).status, 'withdrawn');
    });
  });

  describe('a reminder of a pending invoice', () => {
    let client;

    beforeEach(async () => {
      const invoice = await createBusinessInvoice(
        admin,
        {date: '2026-12-01', dueDate: '2026-12-02'},
        {email: generateEmail('client')},
      );
      client = {id: invoice.clientId};
    });

    it('is refused', () =>
      assert.rejects(sendReminder(admin, client), {
        code: 'reminder_irn_pending',
      }));

    it('is not scheduled', async () => {
      await enableSchedule(admin);
      const api = await runReminderJobOn(server, admin, '2027-01-08');

      assert.deepEqual(await listThread(api, client), []);
    });
  });

  describe('cancelling', () => {
    function signInAt(instant) {
      server.clock.setTime(instant);
      return signIn(server, admin);
    }
    const signInLate = () => signInAt('2027-01-08T06:30:01.000Z');

    async function createRegisteredInvoice() {
      const invoice = await createBusinessInvoice(admin);
      await registerPending(admin);
      return invoice;
    }

    it('takes a pending invoice out of the upload', async () => {
      await cancelInvoice(await createBusinessInvoice(admin));

      assert.deepEqual(await fetchUpload(admin), []);
    });

    it('is possible for 24 hours from the IRN', async () => {
      const invoice = await createRegisteredInvoice();
      const api = await signInAt('2027-01-08T06:29:00.000Z');

      assert.equal((await cancelInvoice(invoice, {}, api)).status, 'cancelled');
    });

    for (const action of ['cancel', 'revise']) {
      it(`refuses a later ${action}, and offers a credit note`, async () => {
        const {id} = await createRegisteredInvoice();
        const api = await signInLate();

        await assert.rejects(api.post(`/invoices/${id}/${action}`), {
          code: 'irn_final',
          detail: /8 Jan 2027, 12:00 pm. Issue a credit note/,
        });
      });
    }

    it('refuses a credit note after 24 hours', async () => {
      const note = await creditRemainder(
        admin,
        await createBusinessInvoice(admin),
      );
      await registerPending(admin);

      await assert.rejects(cancelCreditNote(await signInLate(), note), {
        code: 'credit_note_irn_final',
      });
    });

    it('records a later statement that the portal cancelled in time', async () => {
      const invoice = await createRegisteredInvoice();
      const api = await signInLate();
      await cancelInvoice(invoice, {isIrnCancelled: true}, api);

      const {items} = await api.get(`/documents/${invoice.id}/history`);
      assert.deepEqual(_.map(items, 'action').slice(-2), [
        'irn_cancellation_stated',
        'cancelled',
      ]);
    });
  });
});
