import _ from 'lodash';
import {createAdmin, generateEmail} from '../support/accounts.js';
import {createClient, createInvoice} from '../support/billing.js';
import {
  createAccountLink,
  createQuoteLink,
  QUESTION,
  submitQuestion,
  submitTransfer,
} from '../support/clientPages.js';
import {createUnusedCredit} from '../support/creditNotes.js';
import {
  createLink,
  fetchPage,
  PAYMENT_DETAILS,
} from '../support/paymentLinks.js';
import {createSentQuote} from '../support/quotes.js';
import {createOverdueInvoice} from '../support/reminders.js';
import {waitUntil} from '../support/waitUntil.js';
import {expect, test} from './support/fixtures.js';

let admin, client, earlierInvoice, quote;

test.beforeEach(async ({server}) => {
  admin = await createAdmin(server, PAYMENT_DETAILS);
  client = await createClient(admin, {email: generateEmail('client')});
  earlierInvoice = await createOverdueInvoice(admin, client);
  quote = await createSentQuote(admin, {clientId: client.id});
});

async function submitForm(page, valuesByLabel, buttonName) {
  const button = page.getByRole('button', {name: buttonName});
  const form = page.locator('form', {has: button});
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await form.getByLabel(label).fill(value);
  }
  await button.click();
}

const followLink = (page, name) =>
  page.getByRole('link', {name, exact: true}).click();

test('a client accepts a proposal, asks about its invoice and reports a transfer', async ({
  app,
  browser,
  server,
}) => {
  test.slow();
  const visitor = await browser.newPage({javaScriptEnabled: false});
  const waitForMail = to =>
    waitUntil(() => _.find(server.mailbox.messages, {to}));
  const invoiceNumber = 'INV/26-27/0002';

  await test.step('the proposal is accepted from its mail', async () => {
    await app.signIn(admin);
    await app.openMenuEntry('Clients');
    await app.tapText(client.name);
    await app.tapText('Account page');
    await app.tapButton('Share a new link');
    await app.readLastShared();
    await app.tapButton('Close');
    await app.tapTab('Proposals');
    await app.tapText(quote.number);
    await app.tapButton('E-mail');
    await app.tapButton('Send e-mail');
    await visitor.setContent((await waitForMail(client.email)).html);
    await followLink(visitor, 'View and accept');

    await submitForm(
      visitor,
      {'Your name': QUESTION.name, 'PO number': 'KO/4471'},
      'Accept proposal',
    );

    await expect(visitor.getByText('Accepted by Lakshmi')).toBeInViewport();
    await app.expectText('Accepted online by the client');
  });

  await test.step('its invoice reaches the account page', async () => {
    await app.tapButton('Convert to invoice');
    await app.tapButton('Issue');
    await app.tapDialogButton('Issue invoice');
    await app.expectText(invoiceNumber);

    await visitor.goto(
      (await app.readLastShared()).message.match(/http\S+/)[0],
    );

    await expect(
      visitor.getByRole('listitem').filter({hasText: invoiceNumber}),
    ).toContainText('PO KO/4471');
  });

  await test.step('a question is answered from the thread', async () => {
    await followLink(visitor, `Ask about ${invoiceNumber}`);
    await submitForm(
      visitor,
      {
        'Your question': QUESTION.body,
        'Your name': QUESTION.name,
        'Your e-mail': QUESTION.email,
      },
      'Send question',
    );

    await app.tapButton('Open the question');
    await app.tapButton('Reply');
    await app.fillField('Message', 'The first week of January.');
    await app.tapButton('Send e-mail');

    await app.expectText('Answered');
    expect((await waitForMail(QUESTION.email)).text).toContain(
      'The first week',
    );
  });

  await test.step('one transfer settles both invoices', async () => {
    await followLink(visitor, 'Pay');
    await visitor.getByLabel(earlierInvoice.number).check();
    await visitor.getByLabel(invoiceNumber).check();
    await submitForm(
      visitor,
      {'Amount paid': '8,640', 'TDS deducted': '800', UTR: 'HDFCN52700841937'},
      'Report payment',
    );
    await expect(visitor.getByText('waiting to be confirmed')).toBeInViewport();

    await app.tapButton(invoiceNumber);
    await app.tapText('Reported');
    await app.tapButton('Confirm');

    await app.expectText('Payment link');
    await visitor.reload();
    await expect(visitor.getByText('Nothing is due.')).toBeVisible();
  });
  await visitor.close();
});

test('a manager revokes the link of an account page', async ({app}) => {
  const link = await createAccountLink(admin, client);
  await app.signIn(admin);
  await app.openMenuEntry('Clients');
  await app.tapText(client.name);
  await app.tapText('Account page');

  await app.tapButton('Revoke');
  await app.tapButton('Revoke link');

  await expect(app.getButton('Share a new link')).toBeVisible();
  expect((await fetchPage(link.url)).status).toBe(404);
});

test('a client’s pages are accessible, and fit a small phone and a laptop', async ({
  app,
  page,
}) => {
  test.slow();
  const link = await createAccountLink(admin, client);
  const invoice = await createInvoice(admin, {clientId: client.id});
  await createUnusedCredit(admin, {clientId: client.id});
  await submitQuestion(link, invoice);
  await submitTransfer(link, [invoice], {amount: '1000', tds: ''});
  const urls = [
    ...['', '/transfer', '/statement', `/invoices/${invoice.id}`].map(
      path => `${link.url}${path}`,
    ),
    (await createLink(admin, invoice)).url,
    (await createQuoteLink(admin, quote)).url,
  ];

  for (const [width, colorScheme] of [
    [320, 'dark'],
    [1280, 'light'],
  ]) {
    await page.setViewportSize({width, height: 800});
    await page.emulateMedia({colorScheme});
    for (const url of urls) {
      await page.goto(url);

      await app.expectAccessible();
      await expect(page.locator('html')).toHaveJSProperty('scrollWidth', width);
    }
  }
});
