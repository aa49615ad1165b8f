import {expect, test} from '@playwright/test';
import {openWebPage} from './openWebPage.js';

async function openViewer(page, html) {
  const viewer = await openWebPage(page, 'richTextEditor');
  await viewer.postMessage({type: 'show', html, colors: {}, fontSize: 14});
  return viewer;
}

test('hides the editor', async ({page}) => {
  await openViewer(page, '<p>Scope</p>');

  await expect(page.getByText('Scope')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('reports the height of its content', async ({page}) => {
  const viewer = await openViewer(page, '<p>One</p><p>Two</p>');

  // Two 21-point lines and the 8-point gap between them.
  expect(await viewer.getLastMessage('resized')).toMatchObject({height: 50});
});

test('reports a tapped link instead of following it', async ({page}) => {
  const url = 'mailto:asha@firm.example';
  const viewer = await openViewer(page, `<p><a href="${url}">Asha</a></p>`);

  await page.getByRole('link').click();

  expect(await viewer.getLastMessage('linkPressed')).toMatchObject({url});
});
