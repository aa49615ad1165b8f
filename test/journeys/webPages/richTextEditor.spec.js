import {expect, test} from '@playwright/test';
import {openWebPage} from './openWebPage.js';

async function openEditor(page, html) {
  const editor = await openWebPage(page, 'richTextEditor');
  await editor.postMessage({type: 'load', html, label: 'Intro', colors: {}});
  await page
    .getByRole('textbox', {name: 'Intro'})
    .click({position: {x: 20, y: 20}});
  return editor;
}

async function selectLine(page) {
  await page.keyboard.press('Home');
  await page.keyboard.press('Shift+End');
}

const expectHtml = (editor, html) =>
  expect
    .poll(() => editor.getLastMessage('changed'))
    .toEqual({type: 'changed', html});

function dispatchPaste(textbox, html) {
  const clipboardData = new DataTransfer();
  clipboardData.setData('text/html', html);
  textbox.dispatchEvent(new ClipboardEvent('paste', {clipboardData}));
}

const FORMAT_CASES = [
  {format: 'bold', html: '<p><b>Scope</b></p>'},
  {format: 'italic', html: '<p><i>Scope</i></p>'},
  {format: 'heading', html: '<h2>Scope</h2>'},
  {format: 'bulletList', html: '<ul><li>Scope</li></ul>'},
  {format: 'numberedList', html: '<ol><li>Scope</li></ol>'},
  {
    format: 'link',
    url: 'https://example.test',
    html: '<p><a href="https://example.test">Scope</a></p>',
  },
];

for (const {format, url, html} of FORMAT_CASES) {
  test(`applies ${format}`, async ({page}) => {
    const editor = await openEditor(page, '<p>Scope</p>');
    await selectLine(page);
    await editor.postMessage({type: 'format', format, url});
    await expectHtml(editor, html);
  });

  test(`removes ${format}`, async ({page}) => {
    const editor = await openEditor(page, html);
    await selectLine(page);
    await editor.postMessage({type: 'format', format});
    await expectHtml(editor, '<p>Scope</p>');
  });
}

const PASTE_CASES = {
  'Google Docs styles as bold': [
    '<b style="font-weight:normal"><p><span style="font-weight:700">Fee</span> due</p></b>',
    '<p><b>Fee</b> due</p>',
  ],
  'a table as one paragraph a row': [
    '<table><tr><td>Design</td><td>4</td></tr><tr><td>Build</td></tr></table>',
    '<p>Design 4</p><p>Build</p>',
  ],
  'text without images, classes or unsupported links': [
    '<p class="lead">See <img alt=""><a href="ftp://example.test">this</a></p>',
    '<p>See this</p>',
  ],
};

for (const [description, [pastedHtml, expectedHtml]] of Object.entries(
  PASTE_CASES,
)) {
  test(`pastes ${description}`, async ({page}) => {
    const editor = await openEditor(page, '');
    await page.getByRole('textbox').evaluate(dispatchPaste, pastedHtml);
    await expectHtml(editor, expectedHtml);
  });
}

test('reduces loaded HTML to the allowed tags', async ({page}) => {
  await openEditor(page, '<h1>Scope<img alt=""></h1><script></script>');
  await expect(
    page.getByRole('textbox').locator('h1, img, script'),
  ).toHaveCount(0);
});

test('reports the formats at the caret', async ({page}) => {
  const editor = await openEditor(page, '<h2><i>Scope</i></h2>');
  await expect
    .poll(() => editor.getLastMessage('selection'))
    .toEqual({type: 'selection', formats: ['italic', 'heading']});
});

test('reports an emptied editor as an empty string', async ({page}) => {
  const editor = await openEditor(page, '<p>Scope</p>');
  await selectLine(page);
  await page.keyboard.press('Delete');
  await expectHtml(editor, '');
});

test('the text follows fontScale', async ({page}) => {
  const editor = await openWebPage(page, 'richTextEditor');

  await editor.postMessage({
    type: 'load',
    label: 'Intro',
    colors: {},
    fontScale: 2,
  });

  await expect(page.getByRole('textbox')).toHaveCSS('font-size', '32px');
});

test('focus puts the caret after the loaded text', async ({page}) => {
  const editor = await openWebPage(page, 'richTextEditor');
  await editor.postMessage({
    type: 'load',
    html: '<p>Scope</p>',
    label: 'Intro',
    colors: {},
  });

  await editor.postMessage({type: 'focus'});
  await page.keyboard.type('d');

  await expectHtml(editor, '<p>Scoped</p>');
});
