import {readFile} from 'node:fs/promises';
import {createAdmin} from '../support/accounts.js';
import {buildUpload} from '../support/apiClient.js';
import {createDraft, createInvoice} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';
import {
  listDocuments,
  openInvoice,
  readSharedPdf,
} from './support/invoiceSteps.js';

const LOGO_URL = new URL('../../dev/demo/logo.png', import.meta.url);

async function uploadLogo(admin) {
  const {url} = await admin.post(
    '/media',
    buildUpload(await readFile(LOGO_URL), 'logo.png'),
  );
  await admin.patch('/organisation', {logoUrl: url});
}

async function createAdminWithLogo(server) {
  const admin = await createAdmin(server);
  await uploadLogo(admin);
  return admin;
}

async function openPreview(app) {
  await app.tapButton('Preview');
  await expect(app.page.frameLocator('iframe').locator('canvas')).toBeVisible();
}

test('the preview shares a tax invoice with the logo, lines and totals', async ({
  app,
  server,
}) => {
  const admin = await createAdminWithLogo(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await openPreview(app);
  await app.tapButton('Share');

  const pdf = await readSharedPdf(app);
  expect(pdf.name).toBe('Invoice-INV-26-27-0001-Kaveri-Organics.pdf');
  expect(pdf.imageCount).toBe(1);
  expect(pdf.text).toMatch(
    /Tax Invoice.*INV\/26-27\/0001.*Consulting.*2,360.00/,
  );
});

test("a draft's PDF says Draft and names both parties", async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createDraft(admin));

  await app.tapButton('Share');

  const {text} = await readSharedPdf(app);
  expect(text).toMatch(/draft/i);
  expect(text).toMatch(/Test Studio LLP.*Kaveri Organics/);
});

test('a shared PDF is uploaded', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await app.tapButton('Share');

  await expect
    .poll(() => listDocuments(admin))
    .toMatchObject([{pdfUrl: expect.stringMatching(/^\/media\//)}]);
});

test('the PDF is shared when its upload fails', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));
  await app.page.route('**/media', route => route.abort());

  await app.tapButton('Share');

  expect((await readSharedPdf(app)).text).toContain('INV/26-27/0001');
  expect(await listDocuments(admin)).toMatchObject([{pdfUrl: null}]);
});

test('the PDF is shared offline, with the cached logo', async ({
  app,
  server,
}) => {
  const admin = await createAdminWithLogo(server);
  const logoResponse = app.page.waitForResponse('**/media/*', {timeout: 0});
  await openInvoice(app, admin, await createInvoice(admin));
  await logoResponse;
  await app.setOffline(true);

  await openPreview(app);
  await app.tapButton('Share');

  expect((await readSharedPdf(app)).imageCount).toBe(1);
});

test('the PDF is shared offline with a logo that has since been replaced', async ({
  app,
  server,
}) => {
  const admin = await createAdminWithLogo(server);
  const invoice = await createInvoice(admin);
  await uploadLogo(admin);
  const logoResponse = app.page.waitForResponse(`**${invoice.seller.logoUrl}`, {
    timeout: 0,
  });
  await openInvoice(app, admin, invoice);
  await logoResponse;
  await app.setOffline(true);

  await app.tapButton('Share');

  expect((await readSharedPdf(app)).imageCount).toBe(1);
});

test('sharing asks first when the logo cannot be fetched', async ({
  app,
  server,
}) => {
  const admin = await createAdminWithLogo(server);
  await app.page.route('**/media/*', route => route.abort());
  await openInvoice(app, admin, await createInvoice(admin));

  await app.tapButton('Share');
  await app.tapDialogButton('Share anyway');

  expect((await readSharedPdf(app)).imageCount).toBe(0);
});
