import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {createExportInvoice, LUT_SETTINGS} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {recordExcess} from '../support/advances.js';
import {
  buildLine,
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {
  createAccountLink,
  postForm,
  submitTransfer,
  TRANSFER,
} from '../support/clientPages.js';
import {
  createLink,
  fetchPage,
  getBalance,
  listWaitingReports,
  PAYMENT_DETAILS,
} from '../support/paymentLinks.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('the account page', server => {
  let admin, client, first, second, link;

  const addInvoice = fields =>
    createInvoice(admin, {clientId: client.id, ...fields});

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    client = await createClient(admin);
    first = await addInvoice({date: '2026-12-01'});
    second = await addInvoice();
    link = await createAccountLink(admin, client);
  });

  const fetchHtml = async (path = '') =>
    (await fetchPage(`${link.url}${path}`)).html;
  const revokeLink = () => admin.delete(`/clients/${client.id}/account-link`);
  const listBalances = async () => [
    await getBalance(admin, first),
    await getBalance(admin, second),
  ];

  it('has one link for a client, also under concurrent requests', async () => {
    await revokeLink();

    const links = await Promise.all(
      _.times(3, () => createAccountLink(admin, client)),
    );

    assert.equal(_.uniqBy(links, 'url').length, 1);
  });

  it('opens only for the link that replaced a revoked one', async () => {
    await revokeLink();
    const replacement = await createAccountLink(admin, client);

    assert.deepEqual(
      [
        (await fetchPage(link.url)).status,
        (await fetchPage(replacement.url)).status,
      ],
      [404, 200],
    );
  });

  it('lists open and paid invoices, but no cancelled one', async () => {
    await recordPayment(admin, first);
    await admin.post(`/invoices/${(await addInvoice()).id}/cancel`);

    assert.deepEqual(
      (await fetchHtml()).match(/(?<=<h2>)\w+ invoices|(?<=<strong>)INV[^<]+/g),
      ['Open invoices', second.number, 'Settled invoices', first.number],
    );
  });

  it('pages through older paid invoices', async () => {
    await recordPayment(admin, first);
    for (let index = 0; index < 10; index++) {
      await recordPayment(admin, await addInvoice());
    }

    const [olderPath] = (await fetchHtml()).match(/\/paid\?after=[\w-]+/);

    assert.deepEqual(
      (await fetchHtml(olderPath)).match(/(?<=<strong>)INV[^<]+/g),
      [first.number],
    );
  });

  it('asks only for what credit does not cover', async () => {
    await recordExcess(admin, client, {amount: 720});

    assert.match(await fetchHtml('/transfer'), /am=4000\.00/);
  });

  it('explains the TDS only beside an amount', async () => {
    await admin.patch(`/clients/${client.id}`, {tdsRate: 10});
    await addInvoice({lines: [buildLine({unitPrice: 100000})]});

    assert.equal((await fetchHtml('/transfer')).match(/usual TDS/g).length, 1);
  });

  it('opens a statement with what was owed before its period', async () => {
    assert.match(
      await fetchHtml(`/statement?from=2027-01-01&to=${TODAY}`),
      /₹4,720\.00.*Opening.*?<strong>₹2,360\.00/,
    );
  });

  it('keeps the dates of a period that ends before it starts', async () => {
    assert.match(
      await fetchHtml('/statement?from=2027-01-05&to=2026-01-05'),
      /value="2026-01-05".*The end date is before/,
    );
  });

  it('offers a client abroad their currency, without UPI or TDS', async () => {
    await admin.patch('/organisation', LUT_SETTINGS);
    const {clientId} = await createExportInvoice(admin);
    link = await createAccountLink(admin, {id: clientId});

    const html = await fetchHtml('/transfer');

    assert.match(html, /2,500\.00/);
    assert.doesNotMatch(html, /₹|UPI|TDS deducted/);
  });

  describe('a reported transfer', () => {
    async function createReport() {
      await submitTransfer(link, [first, second]);
      return (await listWaitingReports(admin))[0];
    }

    it('changes no balance', async () => {
      await createReport();

      assert.deepEqual(await listBalances(), ['2360.00', '2360.00']);
    });

    it('is one report, even if it is submitted twice', async () => {
      await createReport();

      const {status} = await submitTransfer(link, [second, first]);

      assert.deepEqual(
        [status, (await listWaitingReports(admin)).length],
        [200, 1],
      );
    });

    it('is confirmed into one receipt that settles both invoices', async () => {
      await admin.post(`/payment-reports/${(await createReport()).id}/confirm`);

      const {items} = await admin.get('/receipts');
      assert.deepEqual(
        [_.map(items, 'amount'), await listBalances()],
        [['4320.00'], ['0.00', '0.00']],
      );
    });

    it('takes more than twenty ticked invoices', async () => {
      const invoices = await Promise.all(_.times(25, () => addInvoice()));

      await submitTransfer(link, invoices);

      assert.equal((await listWaitingReports(admin))[0].allocations.length, 25);
    });

    it('needs allocations if its TDS is corrected', async () =>
      assert.rejects(
        admin.post(`/payment-reports/${(await createReport()).id}/confirm`, {
          tds: 40,
        }),
        {code: 'report_requires_allocations'},
      ));

    it('keeps waiting while only one of its invoices is paid', async () => {
      await createReport();

      await recordPayment(admin, first, {reference: TRANSFER.reference});

      assert.equal((await listWaitingReports(admin)).length, 1);
    });

    it('holds the reminder of each invoice', async () => {
      await createReport();

      await assert.rejects(
        admin.post(`/clients/${client.id}/reminders`, {
          invoiceId: second.id,
          to: 'accounts@kaveri.example',
        }),
        {code: 'reminder_payment_waiting'},
      );
    });

    it('shows an invoice’s own link only its share', async () => {
      await createReport();

      const {html} = await fetchPage((await createLink(admin, second)).url);

      assert.deepEqual(
        ['<strong>₹2,160.00', '4,320', first.number].map(text =>
          html.includes(text),
        ),
        [true, false, false],
      );
    });

    it('names only that share when an invoice’s own link repeats its reference', async () => {
      await createReport();

      const {html} = await postForm((await createLink(admin, second)).url, {
        ...TRANSFER,
        amount: '1',
      });

      assert.match(html, /already reported, for ₹2,160\.00/);
    });

    it('follows an invoice to its replacement', async () => {
      await createReport();
      const {id} = await admin.post(`/invoices/${second.id}/revise`);
      await admin.post(`/invoices/${id}/issue`);

      const [{allocations}] = await listWaitingReports(admin);

      assert.deepEqual(_.map(allocations, 'invoiceId'), [first.id, id]);
    });

    it('keeps the ticks and the amount when it is refused', async () => {
      const {html} = await submitTransfer(link, [second]);

      assert.match(
        html,
        new RegExp(
          `value="${second.id}" checked.*value="4,320".*more than the ₹2,360.00 due`,
        ),
      );
    });

    it('needs a ticked invoice', async () => {
      assert.match(
        (await submitTransfer(link, [])).html,
        /class="error"> ?Tick the invoices/,
      );
    });
  });
});
