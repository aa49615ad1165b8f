import {createAdmin} from '../support/accounts.js';
import {buildLine, createClient, createInvoice} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';
import {waitUntilStored} from './support/storage.js';

const CACHE_NOTICE = 'Showing what is saved on your phone. There may be more.';

/** Signs in to a company with one invoice, of ₹48,380. */
async function openSearch(app, server) {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin, {
    lines: [buildLine({qty: 1, unitPrice: 41000})],
  });
  await app.signIn(admin);
  await app.tapButton('Search everything');
  return {admin, invoice};
}

test('an amount typed from Home opens its invoice', async ({
  app,
  page,
  server,
}) => {
  const {invoice} = await openSearch(app, server);
  await expect(page.getByRole('searchbox')).toBeFocused();

  await app.searchList('₹48,380');
  await app.tapText(invoice.number);

  await expect(app.getButton('Record payment')).toBeVisible();
});

test('See all lists the matches that a group leaves out', async ({
  app,
  server,
}) => {
  const {admin} = await openSearch(app, server);
  // The phone does not cache archived clients.
  for (const name of ['Lotus A', 'Lotus B', 'Lotus C', 'Lotus D']) {
    await createClient(admin, {name, archived: true});
  }
  await app.searchList('lotus');
  await app.expectText('Lotus C');
  await app.expectAccessible();

  await app.tapButton('See all: Clients');

  await app.expectText('Lotus D');
});

test('an offline search reads the cache, and says so', async ({
  app,
  page,
  server,
}) => {
  const {invoice} = await openSearch(app, server);
  await waitUntilStored(page, 'documents', invoice);
  await app.setOffline(true);

  await app.searchList('48380');

  await app.expectText(CACHE_NOTICE);
  await app.expectText(invoice.number);
});
