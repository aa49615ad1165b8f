import {expect} from '@playwright/test';
import _ from 'lodash';
import {readPdf} from '../../support/pdf.js';

export async function openInvoices(app, account) {
  await app.signIn(account);
  await app.openMenuEntry('Invoices');
}

/** Opens the first row that has the invoice's number or, for a draft, its client. */
export async function openInvoice(app, account, {number, clientName}) {
  await openInvoices(app, account);
  await app.tapText(number ?? clientName);
  await expect(app.getButton('Preview')).toBeVisible();
}

export async function startInvoice(app, account, client) {
  await openInvoices(app, account);
  await app.getButton('New invoice').first().click();
  await app.chooseOption('Client', client.name);
}

/** By default 2 × ₹1,000 at 18%, which totals ₹2,360. */
export async function typeLine(
  app,
  {
    description = 'Consulting',
    qty = '2',
    price = '1000',
    hsnSac = '998311',
  } = {},
) {
  await app.tapButton('New line');
  await app.fillField('Description', description);
  await app.fillField('Quantity', qty);
  await app.fillField('Price', price);
  if (hsnSac) {
    await app.page.getByRole('textbox', {name: /HSN/}).fill(hsnSac);
  }
}

export async function confirmIssue(app) {
  await app.tapButton('Issue');
  await app.tapButton('Issue invoice');
}

export async function chooseMenuAction(app, label) {
  await app.tapButton('More actions');
  await app.page.getByRole('dialog').getByRole('button', {name: label}).click();
}

/** `day` is in the month that the calendar opens on, such as `5 January 2027`. */
export async function chooseDate(app, label, day) {
  await app.page.getByRole('button', {name: `${label}:`}).click();
  await app.tapButton(day);
  await app.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Done'})
    .click();
}

export const expectAmountRow = (app, label, amount) =>
  app.expectText(`${label}${amount}`);

export const expectAlert = (app, text) =>
  expect(app.page.getByRole('alert').filter({hasText: text})).toBeVisible();

export async function readSharedPdf(app) {
  const {name, base64} = await app.readLastShared();
  return {name, ...(await readPdf(Buffer.from(base64, 'base64')))};
}

/** The server applies the next matching request, but its response never arrives. */
export async function dropNextResponse(app, method, urlPattern) {
  let hasDropped = false;
  await app.page.route(urlPattern, async route => {
    if (hasDropped || route.request().method() !== method) {
      return route.fallback();
    }
    hasDropped = true;
    await route.fetch();
    return route.abort();
  });
}

/** Lists drafts, then the highest number first. Ids give no order, because the page's clock is set. */
export const listDocuments = async account =>
  _.orderBy(
    (await account.get('/documents?detailed=true')).items,
    'number',
    'desc',
  );
