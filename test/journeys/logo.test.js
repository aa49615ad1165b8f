import path from 'node:path';
import {expect, test} from './support/fixtures.js';
import {startSetup} from './support/setup.js';

const LOGO_PATH = path.join(import.meta.dirname, '../../dev/demo/logo.png');
const CORRUPT_IMAGE = {
  name: 'logo.png',
  mimeType: 'image/png',
  buffer: Buffer.from('not an image'),
};

async function pickImage(app, buttonLabel, file = LOGO_PATH) {
  const chooserOpened = app.page.waitForEvent('filechooser');
  await app.tapButton(buttonLabel);
  await (await chooserOpened).setFiles(file);
}

async function submitWithFailedUpload(app) {
  await app.page.route('**/api/media', route => route.abort(), {times: 1});
  await pickImage(app, 'Add logo');
  await app.tapButton('Save and continue');
  await app.expectText('The logo was not uploaded');
}

/** Waits for Home, because setup saves the logo before it gets there. */
async function readLogoUrl(app, owner) {
  await app.expectText('My tasks');
  return (await owner.get('/organisation')).logoUrl;
}

test('a picked logo is uploaded', async ({app, server}) => {
  const owner = await startSetup(app, server);

  await pickImage(app, 'Add logo');
  await app.tapButton('Save and continue');

  const {headers} = await owner.send('GET', await readLogoUrl(app, owner));
  expect(headers.get('Content-Type')).toBe('image/png');
});

test('a removed logo is not uploaded', async ({app, server}) => {
  const owner = await startSetup(app, server);
  await pickImage(app, 'Add logo');

  await app.tapButton('Remove logo');
  await app.tapButton('Save and continue');

  expect(await readLogoUrl(app, owner)).toBeNull();
});

test('denied photo access is explained and can be granted in Settings', async ({
  app,
  page,
  server,
}) => {
  await startSetup(app, server);
  await page.evaluate(() => window.setSwitch('denyPhotos', true));

  await app.tapButton('Add logo');
  await app.expectText('Allow access to photos');
  await app.tapDialogButton('Open Settings');
  await pickImage(app, 'Add logo');

  await expect(page.getByRole('img', {name: 'Company logo'})).toBeVisible();
});

test('a failed upload can be retried', async ({app, server}) => {
  const owner = await startSetup(app, server);
  await submitWithFailedUpload(app);

  await app.tapDialogButton('Try again');

  expect(await readLogoUrl(app, owner)).toMatch(/^\/media\//);
});

test('a failed upload can be skipped', async ({app, server}) => {
  const owner = await startSetup(app, server);
  await submitWithFailedUpload(app);

  await app.tapDialogButton('Continue without a logo');

  expect(await readLogoUrl(app, owner)).toBeNull();
});

test('a refused image can be replaced', async ({app, server}) => {
  const owner = await startSetup(app, server);
  await pickImage(app, 'Add logo', CORRUPT_IMAGE);
  await app.tapButton('Save and continue');

  await pickImage(app, 'Choose another image');

  expect(await readLogoUrl(app, owner)).toMatch(/^\/media\//);
});
