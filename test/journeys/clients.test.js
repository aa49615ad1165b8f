import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {createRule} from '../support/recurring.js';
import {expect, test} from './support/fixtures.js';

async function openClient(app, admin, client) {
  await app.signIn(admin);
  await app.openMenuEntry('Clients');
  await app.tapFilter(client.archived ? 'Archived' : 'Active');
  await app.tapText(client.name);
}

test('search narrows the client list', async ({app, server}) => {
  const admin = await createAdmin(server);
  await createClient(admin, {name: 'Kaveri Organics'});
  await createClient(admin, {
    name: 'Marina Clinics',
    contactName: 'Lata Menon',
  });
  await app.signIn(admin);
  await app.openMenuEntry('Clients');
  await app.expectText('Kaveri Organics');

  await app.searchList('lata');

  await expect(app.getText('Kaveri Organics')).toBeHidden();
  await app.expectText('Marina Clinics');
  await app.expectAccessible();
});

test('a client shows their own balance, invoices and payments', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const client = await createClient(admin, {name: 'Marina Clinics'});
  const invoice = await createInvoice(admin, {clientId: client.id});
  const otherInvoice = await createInvoice(admin);
  await recordPayment(admin, invoice, {amount: '1000'});
  await recordPayment(admin, otherInvoice, {amount: '700'});

  await openClient(app, admin, client);
  await app.expectText('Balance due');
  await app.expectText('₹1,360.00');
  await app.expectAccessible();

  await app.tapTab('Invoices');
  await app.expectText(invoice.number);
  await expect(app.getText(otherInvoice.number)).toBeHidden();

  await app.tapTab('Payments');
  await app.expectText('₹1,000.00');
  await expect(app.getText('₹700.00')).toBeHidden();
});

test('contact rows open the dialler and the mail app', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  const client = await createClient(admin, {
    phone: '98450 12345',
    email: 'lata@marina.example',
  });
  const openedUrls = [];
  await page.exposeFunction('recordUrl', url => openedUrls.push(url));
  await openClient(app, admin, client);
  await page.evaluate(() => {
    window.open = window.recordUrl;
    window.navigation.addEventListener('navigate', event => {
      event.preventDefault();
      window.recordUrl(event.destination.url);
    });
  });

  await app.tapText('Tap to call');
  await app.tapText('Tap to open your mail app');

  await expect
    .poll(() => openedUrls)
    .toEqual(['tel:+919845012345', 'mailto:lata@marina.example']);
});

test('an archived client moves to the Archived filter', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  const client = await createClient(admin);
  await openClient(app, admin, client);

  await app.tapButton('Archive client');
  await app.tapDialogButton('Archive');
  await app.expectText('Client archived');
  await app.tapButton('Back');

  await expect(page.getByRole('radio')).toHaveText([
    /Active\s*0/,
    /Archived\s*1/,
  ]);
  await expect(app.getText(client.name)).toBeHidden();
});

for (const [label, active] of [
  ['Pause', false],
  ['Keep billing', true],
]) {
  test(`"${label}" after archiving leaves the rule with active=${active}`, async ({
    app,
    server,
  }) => {
    const admin = await createAdmin(server);
    const rule = await createRule(admin);
    await openClient(app, admin, {name: rule.clientName});

    await app.tapButton('Archive client');
    await app.tapDialogButton('Archive');
    await app.tapDialogButton(label);

    await expect
      .poll(() => admin.get(`/recurring-rules/${rule.id}`))
      .toMatchObject({
        active,
      });
  });
}

test('chips show no counts offline', async ({app, page, server}) => {
  const admin = await createAdmin(server);
  await createClient(admin);
  await app.signIn(admin);
  await app.openMenuEntry('Clients');
  await expect(page.getByRole('radio').first()).toHaveText(/Active\s*1/);

  await app.setOffline(true);

  await expect(page.getByRole('radio')).toHaveText(['Active', 'Archived']);
});

test('a restored client can be invoiced again', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openClient(app, admin, await createClient(admin, {archived: true}));

  await app.tapButton('Restore client');

  await expect(app.getButton('New invoice')).toBeVisible();
});

test('New invoice starts with the open client', async ({app, server}) => {
  const admin = await createAdmin(server);
  const client = await createClient(admin);
  await openClient(app, admin, client);

  await app.tapButton('New invoice');

  await expect(app.getButton(`Client: ${client.name}`)).toBeVisible();
});

test('scrolling loads the next page of clients', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  const names = _.range(100, 160).map(number => `Client ${number}`);
  await Promise.all(names.map(name => createClient(admin, {name})));
  await app.signIn(admin);
  await app.openMenuEntry('Clients');
  await app.getText(names[0]).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await app.getText(_.last(names)).count()).toBe(1);
  }).toPass({intervals: [100]});
});
