import {PDF_BYTES, PNG_BYTES} from '../support/media.js';
import {createProjectTeam, listComments} from '../support/messages.js';
import {attachFile} from './support/attachmentSteps.js';
import {expect, test} from './support/fixtures.js';

const PHOTO = {name: 'Shopfront.png', mimeType: 'image/png', buffer: PNG_BYTES};
const PDF = {
  name: 'Brief 2.pdf',
  mimeType: 'application/pdf',
  buffer: PDF_BYTES,
};

let admin;

test.beforeEach(async ({app, server}) => {
  const team = await createProjectTeam(server);
  admin = team.admin;
  await app.signIn(team.assignee);
  await app.tapText(team.task.title);
});

test('a comment carries a photo and a PDF, which open and share', async ({
  app,
}) => {
  await attachFile(app, 'Take a photo', PHOTO);
  await attachFile(app, 'Choose a PDF', PDF);
  await app.tapButton('Send comment');

  await expect
    .poll(() => listComments(admin))
    .toMatchObject([{attachments: [{name: PHOTO.name}, {name: PDF.name}]}]);
  await app.expectAccessible();

  await app.tapButton(`Open ${PHOTO.name}`);
  await expect(
    app.page.frameLocator('iframe').getByRole('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
  await app.tapButton('Share');
  expect(await app.readLastShared()).toMatchObject({name: PHOTO.name});
});

test('a failed upload holds the comment until its retry', async ({app}) => {
  await app.page.route('**/api/media?*', route => route.abort(), {times: 1});
  await attachFile(app, 'Choose a PDF', PDF);
  await expect(app.getButton('Send comment')).toBeDisabled();

  await app.tapButton(`Upload ${PDF.name} again`);

  await expect(app.getButton('Send comment')).toBeEnabled();
});

test('a refused file is named, and the text stays', async ({app}) => {
  await app.fillField('Write a comment', 'The brief');

  await attachFile(app, 'Choose a PDF', {...PDF, buffer: Buffer.from('text')});

  await app.expectText(
    'Brief 2.pdf was not attached. Choose a PNG, JPEG or PDF file.',
  );
  await expect(app.getField('Write a comment')).toHaveValue('The brief');
});
