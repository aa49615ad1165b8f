import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {
  buildLine,
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {
  createLink,
  fetchPage,
  getBalance,
  listWaitingReports,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';

describeApi('the payment page', server => {
  let admin;
  let invoice;
  let link;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    invoice = await createInvoice(admin);
    link = await createLink(admin, invoice);
  });

  const fetchHtml = async () => (await fetchPage(link.url)).html;

  /** Returns the mock of `logger.error`. */
  function mockStoreFailure(mock) {
    const {logger, store} = server.parts;
    mock.method(store.paymentLinks, 'findByToken', () =>
      Promise.reject(new Error('Query failed')),
    );
    return mock.method(logger, 'error', () => {});
  }

  it('asks the UPI app for the current balance', async () => {
    await recordPayment(admin, invoice, {amount: 1000});

    assert.match(
      await fetchHtml(),
      /upi:\/\/pay\?pa=studio@examplebank[^"]*am=1360\.00/,
    );
  });

  it('deducts a waiting report from the UPI amount', async () => {
    assert.match(
      (await submitReport(link, {amount: '360'})).html,
      /am=2000\.00/,
    );
  });

  it('collapses the ways to pay once the whole balance is reported', async () => {
    assert.match(
      (await submitReport(link, {amount: '2360'})).html,
      /<details ?>.*upi:/,
    );
  });

  it('shows a QR code but no button for a UPI ID that is not a merchant’s', async () => {
    await admin.patch('/organisation', {isUpiMerchant: false});

    assert.deepEqual((await fetchHtml()).match(/upi:|UPI QR code/g), [
      'UPI QR code',
    ]);
  });

  for (const [unitPrice, expected] of [
    [100000, ['Pay by UPI', 'upi:', 'UPI QR code', 'Pay by bank']],
    [100001, ['Pay by bank', 'Pay by UPI']],
  ]) {
    it(`leads with "${expected[0]}" for ₹${unitPrice}`, async () => {
      const lines = [buildLine({qty: 1, unitPrice, gstRate: 0})];
      link = await createLink(admin, await createInvoice(admin, {lines}));

      assert.deepEqual(
        (await fetchHtml()).match(/Pay by \w+|upi:|UPI QR code/g),
        expected,
      );
    });
  }

  it('asks a client who deducts TDS for the net amount', async () => {
    const client = await createClient(admin, {tdsRate: 10});
    link = await createLink(
      admin,
      await createInvoice(admin, {clientId: client.id}),
    );

    assert.match(
      await fetchHtml(),
      /am=2160\.00.*name="amount"[^>]*value="2,160\.00".*name="tds"[^>]*value="200\.00"/,
    );
  });

  it('does not ask for the TDS that was reported', async () => {
    const {html} = await submitReport(link, {amount: '2160', tds: '200'});

    assert.match(html, /with TDS of ₹200\.00.*<details ?>/);
  });

  it('settles the invoice with the reported TDS on confirmation', async () => {
    await submitReport(link, {amount: '2160', tds: '200'});
    const [report] = await listWaitingReports(admin);

    await admin.post(`/payment-reports/${report.id}/confirm`);

    assert.equal(await getBalance(admin, invoice), '0.00');
  });

  it('answers a server failure with a page', async ({mock}) => {
    mockStoreFailure(mock);

    const {status, html} = await fetchPage(link.url);

    assert.equal(status, 500);
    assert.match(html, /<h1>Something went wrong/);
  });

  it('shows the current bank account', async () => {
    await admin.patch('/organisation', {bankAccountNumber: '999900001111'});

    assert.match(await fetchHtml(), /999900001111/);
  });

  it('shows a paid invoice without ways to pay', async () => {
    await recordPayment(admin, invoice);

    const html = await fetchHtml();

    assert.match(html, /settled in full/);
    assert.doesNotMatch(html, /upi:|<form|HDFC0001234/);
  });

  it('shows a cancelled invoice without ways to pay', async () => {
    await admin.post(`/invoices/${invoice.id}/cancel`);

    const html = await fetchHtml();

    assert.match(html, /was cancelled/);
    assert.doesNotMatch(html, /upi:|<form|HDFC0001234/);
  });

  for (const token of ['truncated', '%00']) {
    it(`answers the unknown token ${token} with a page`, async () => {
      const {status, html} = await fetchPage(`${server.url}/pay/${token}`);

      assert.equal(status, 404);
      assert.match(html, /<h1>Link not found/);
    });
  }

  it('serves the PDF without a session', async () => {
    const response = await fetch(`${link.url}/pdf`);

    assert.match(await response.text(), /^%PDF-/);
  });

  it('keeps markup in a line as text', async () => {
    const lines = [buildLine({description: '<b>R&D</b>'})];
    link = await createLink(admin, await createInvoice(admin, {lines}));

    assert.match(await fetchHtml(), /&lt;b&gt;R&amp;D&lt;\/b&gt;/);
  });

  it('hides the reference of a manually recorded payment', async () => {
    await recordPayment(admin, invoice, {amount: 1, reference: 'Slow payer'});

    assert.doesNotMatch(await fetchHtml(), /Slow payer/);
  });

  it('forbids referrers and caching', async () => {
    const {headers} = await fetchPage(link.url);

    assert.equal(headers.get('Referrer-Policy'), 'no-referrer');
    assert.equal(headers.get('Cache-Control'), 'no-store');
  });

  it('logs a failure without the token', async ({mock}) => {
    const logError = mockStoreFailure(mock);

    await fetchPage(link.url);

    const logText = JSON.stringify(logError.mock.calls[0].arguments);
    assert.match(logText, /Query failed/);
    assert.ok(!logText.includes(link.url.split('/').at(-1)));
  });

  const INVALID_VALUES = [
    ['amount', '5323,54', 'Enter an amount like'],
    ['amount', '2,400', 'This is more than the balance of ₹2,360.00'],
    ['tds', '1,400', 'With this payment, at most ₹1,360.00'],
    ['date', '2027-01-08', 'A payment cannot be dated in the future'],
    ['reference', '-', 'Enter the UTR'],
  ];

  for (const [name, value, message] of INVALID_VALUES) {
    it(`keeps the ${name} ${value} and shows its error at the field`, async () => {
      const {status, html} = await submitReport(link, {[name]: value});

      assert.equal(status, 422);
      assert.ok(html.includes(`value="${value}"`));
      assert.ok(html.includes(`id="${name}-error" class="error">${message}`));
    });
  }

  it('escapes typed text when it shows the form again', async () => {
    const {html} = await submitReport(link, {amount: '"1000"'});

    assert.match(html, /value="&quot;1000&quot;"/);
  });

  it('says that a report on a cancelled invoice was not sent', async () => {
    await admin.post(`/invoices/${invoice.id}/cancel`);

    assert.match((await submitReport(link)).html, /was not sent.*UTR1001/);
  });

  it('limits the rate of reports', async () => {
    for (let attempt = 0; attempt < 10; attempt++) {
      await submitReport(link);
    }

    const {status, html} = await submitReport(link);

    assert.equal(status, 429);
    assert.match(html, /Too many attempts/);
  });
});
