import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {readPdf} from '../support/pdf.js';
import {createQuoteDraft} from '../support/quotes.js';
import {describeApi} from '../support/suites.js';

const FORMATTED_HTML =
  '<h2>Plan</h2><p><b>Bold</b> <i>slanted</i></p><ol><li><a href="https://firm.example/">Site</a></li></ol>';

const SANITIZE_CASES = [
  ['keeps the allowed tags', FORMATTED_HTML, FORMATTED_HTML],
  [
    'drops scripts and images',
    '<p>Hi<script>alert(1)</script><img src="x"></p>',
    '<p>Hi</p>',
  ],
  [
    'drops attributes',
    '<p style="color:red" onclick="alert(1)">Hi</p>',
    '<p>Hi</p>',
  ],
  [
    'keeps only the text of a script link',
    '<a href="javascript:alert(1)">Hi</a>',
    'Hi',
  ],
  [
    'maps equivalent tags',
    '<h1><strong>A</strong><em>B</em></h1>',
    '<h2><b>A</b><i>B</i></h2>',
  ],
  [
    'keeps table cells apart',
    '<table><tr><td>10</td><td>20</td></tr></table>',
    '<p>10</p><p>20</p>',
  ],
  ['escapes plain text', 'R&D < 5 days', 'R&amp;D &lt; 5 days'],
  ['stores markup without text as null', '<p>&nbsp;<br></p>', null],
];

describeApi('quote intro', server => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
  });

  async function readIntroPdf(introHtml) {
    const {id} = await createQuoteDraft(admin, {introHtml});
    return readPdf(await admin.get(`/documents/${id}/pdf`));
  }

  for (const [title, introHtml, expected] of SANITIZE_CASES) {
    it(title, async () => {
      const quote = await createQuoteDraft(admin, {introHtml});

      assert.equal(quote.introHtml, expected);
    });
  }

  it('sanitizes an edit', async () => {
    const {id} = await createQuoteDraft(admin);

    const quote = await admin.patch(`/documents/${id}`, {
      introHtml: '<p>Hi<iframe></iframe></p>',
    });

    assert.equal(quote.introHtml, '<p>Hi</p>');
  });

  it('refuses more than 50,000 characters', () =>
    assertFieldError(
      createQuoteDraft(admin, {introHtml: 'a'.repeat(50001)}),
      'introHtml',
    ));

  it('refuses text that passes the limit once escaped', () =>
    assertFieldError(
      createQuoteDraft(admin, {introHtml: '& '.repeat(20000)}),
      'introHtml',
    ));

  it('keeps its formatting in the PDF', async () => {
    const {items, links} = await readIntroPdf(FORMATTED_HTML);

    assert.match(_.find(items, {text: 'Bold'}).fontName, /SemiBold/);
    assert.ok(_.find(items, {text: 'slanted'}).isSlanted);
    assert.deepEqual(links, ['https://firm.example/']);
  });

  it('prints the text of deeply nested lists', async () => {
    const {text} = await readIntroPdf(`${'<ul><li>'.repeat(1000)}Innermost`);

    assert.match(text, /Innermost/);
  });
});
