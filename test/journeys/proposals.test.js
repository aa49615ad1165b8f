import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {PNG_BYTES, uploadFile} from '../support/media.js';
import {
  createAcceptedQuote,
  createQuoteDraft,
  createSentQuote,
} from '../support/quotes.js';
import {expect, test} from './support/fixtures.js';
import {
  listDocuments,
  readSharedPdf,
  typeLine,
} from './support/invoiceSteps.js';

const NUMBERED_LINES_AND_TOTAL = /1 Research.*2 Design.*3 Build.*7,080.00/;

async function openProposals(app, account) {
  await app.signIn(account);
  await app.openMenuEntry('Proposals');
}

async function openProposal(app, account, {clientName}) {
  await openProposals(app, account);
  await app.tapText(clientName);
}

async function openProposalWithLogo(app, server) {
  const admin = await createAdmin(server);
  await admin.patch('/organisation', {
    logoUrl: await uploadFile(admin, PNG_BYTES),
  });
  await openProposal(app, admin, await createQuoteDraft(admin));
}

const getIntroEditor = app =>
  app.page
    .frameLocator('[title="Introduction editor"]')
    .getByRole('textbox', {name: 'Introduction editor'});

const getIntroView = app =>
  app.page.frameLocator('[title="Introduction"]:visible');

test('acceptance 6: an accepted quote converts to a linked draft invoice with the same 3 lines', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const quote = await createAcceptedQuote(admin);
  await openProposal(app, admin, quote);

  await app.tapButton('Convert to invoice');

  await expect(app.getButton('Issue')).toBeVisible();
  const [invoice] = await listDocuments(admin);
  expect(invoice).toMatchObject({
    type: 'invoice',
    status: 'draft',
    lines: quote.lines,
    sourceQuoteId: quote.id,
  });
  await app.tapText(quote.number);
  await app.expectText('Invoice for this proposal');
  await app.expectAccessible();
});

test('acceptance 11: Share opens the sheet with the logo, numbered lines and totals', async ({
  app,
  server,
}) => {
  await openProposalWithLogo(app, server);

  await app.tapButton('Share');

  expect(await readSharedPdf(app)).toMatchObject({
    imageCount: 1,
    text: expect.stringMatching(NUMBERED_LINES_AND_TOTAL),
  });
});

test('acceptance 11: the PDF is shared when its upload fails', async ({
  app,
  server,
}) => {
  await openProposalWithLogo(app, server);
  await app.page.route('**/media', route => route.abort());
  const failedUpload = app.page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/media'),
  );

  await app.tapButton('Share');

  await failedUpload;
  expect(await readSharedPdf(app)).toMatchObject({
    imageCount: 1,
    text: expect.stringMatching(NUMBERED_LINES_AND_TOTAL),
  });
});

test('a proposal is written with a formatted intro and marked sent', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const client = await createClient(admin);
  await openProposals(app, admin);
  await app.expectAccessible();
  await app.getButton('New proposal').first().click();
  await app.chooseOption('Client', client.name);

  await app.tapButton('Write introduction');
  await getIntroEditor(app).pressSequentially('Our plan');
  await app.page.getByRole('checkbox', {name: 'Heading'}).click();
  await expect(app.page.getByRole('checkbox', {name: 'Heading'})).toBeChecked();
  await app.expectAccessible();
  await app.tapDialogButton('Done');
  await typeLine(app);
  await app.tapButton('Mark sent');
  await app.tapDialogButton('Mark as sent');

  await app.expectText('30 days left');
  await expect(getIntroView(app).getByRole('heading')).toHaveText('Our plan');
  expect(await listDocuments(admin)).toMatchObject([
    {number: 'QT/26-27/0001', introHtml: '<h2>Our plan</h2>'},
  ]);
});

test('a typed address links the selected text', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openProposal(
    app,
    admin,
    await createQuoteDraft(admin, {introHtml: '<p>Our work</p>'}),
  );
  await app.tapButton('Edit');
  await app.tapButton('Edit introduction');
  await getIntroEditor(app).getByText('Our work').selectText();

  await app.page.getByRole('checkbox', {name: 'Link'}).click();
  await app.fillField('Web or e-mail address', 'firm.example/work');
  await app.tapDialogButton('Add');
  await getIntroEditor(app).locator('a').waitFor();
  await app.tapDialogButton('Done');

  await expect(
    getIntroView(app).getByRole('link', {name: 'Our work'}),
  ).toHaveAttribute('href', 'https://firm.example/work');
});

test('a sent proposal is accepted and becomes a project that links back', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const quote = await createSentQuote(admin);
  await openProposal(app, admin, quote);

  await app.tapButton('Mark accepted');
  await app.tapDialogButton('Mark accepted');
  await app.tapButton('Convert to project');
  await app.fillField('Project name', 'Kaveri shop');
  await app.tapDialogButton('Create project');

  await app.tapTab('Overview');
  await app.page.getByRole('button', {name: quote.number}).click();
  await expect(
    app.page.getByRole('button', {name: 'Kaveri shop'}),
  ).toBeVisible();
});

test('an expired proposal is revived as a new draft', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openProposal(
    app,
    admin,
    await createSentQuote(admin, {
      date: '2026-12-01',
      validUntil: '2026-12-11',
    }),
  );

  await app.tapButton('Duplicate and revise');

  await expect(app.getButton('Valid until: 17 Jan 2027')).toBeVisible();
});
