import {createItem} from '../support/billing.js';
import {listMinutes} from '../support/time.js';
import {createHourlyProject} from '../support/timeBilling.js';
import {expect, test} from './support/fixtures.js';
import {
  confirmIssue,
  listDocuments,
  readSharedPdf,
} from './support/invoiceSteps.js';

const BLANK_PAGE = '<link rel="icon" href="data:,">';

test('an hour logged offline ends as a paid tax invoice', async ({
  app,
  page,
  server,
}) => {
  const {admin, manager, member, client, project} =
    await createHourlyProject(server);
  await createItem(admin, {unit: 'hour', hsnSac: '998314'});
  await admin.patch(`/clients/${client.id}`, {tdsRate: 10});

  await test.step('the member logs it with no signal', async () => {
    await app.signIn(member);
    await page.waitForFunction(
      id => localStorage.getItem('persist:projects')?.includes(id),
      project.id,
    );
    await app.setOffline(true);
    await app.tapButton('Log time');
    await app.fillField('Duration', '1');
    await app.chooseOption('Project', project.name);
    await app.tapButton('Save time');
    await app.expectText('Not sent');
    expect(await listMinutes(member)).toEqual([]);
  });

  await test.step('the member reconnects and submits the week', async () => {
    await app.setOffline(false);
    await expect(app.getText('Not sent')).toHaveCount(0);
    await app.openMenuEntry('Timesheet');
    await app.tapButton('Submit week');
    await app.tapDialogButton('Submit');
    await app.expectText('Submitted');
  });

  await test.step('the manager approves it on another device', async () => {
    // A page of the same origin, where no running app writes the storage back.
    await page.route('**/blank', route =>
      route.fulfill({contentType: 'text/html', body: BLANK_PAGE}),
    );
    await page.goto(`${server.previewUrl}/blank`);
    await page.evaluate(() => localStorage.clear());
    await app.signIn(manager);
    await app.tapText('Meera Nair');
    await app.tapButton('Approve');
    await expect(app.getText(/ to bill$/)).toBeVisible();
  });

  await test.step('two taps from the project make the draft', async () => {
    await app.openMenuEntry('Projects');
    await app.tapText(project.name);
    await app.tapButton('Bill time');
    await app.tapButton('Create draft');
  });

  await test.step('the manager issues and shares it', async () => {
    await confirmIssue(app);
    await app.expectText('INV/26-27/0001');
    await app.tapButton('Share');
    expect((await readSharedPdf(app)).text).toContain(
      '998314 1 h 00 min 1,500.00 18% 1,500.00',
    );
  });

  await test.step('a receipt less TDS settles it', async () => {
    await app.tapButton('Record payment');
    await app.tapButton('Save payment');
    await app.expectText('+ ₹150.00 TDS');
  });

  expect(await listDocuments(manager)).toMatchObject([
    {
      status: 'paid',
      total: '1770.00',
      amountPaid: '1620.00',
      amountTds: '150.00',
      balance: '0.00',
    },
  ]);
  expect((await manager.get(`/clients/${client.id}`)).balanceDue).toBe('0.00');
});
