import assert from 'node:assert/strict';
import {test} from 'node:test';
import _ from 'lodash';
import {assertIncludes, printDocument} from './helpers.js';

const printQuote = introHtml =>
  printDocument({
    type: 'quote',
    status: 'sent',
    number: 'QT/26-27/0007',
    validUntil: '2027-02-01',
    introHtml,
  });

test('a quote prints its validity and asks for no payment', async () => {
  const {text} = await printQuote(null);
  assertIncludes(text, 'Proposal QT/26-27/0007', 'Valid until 1 Feb 2027');
  assert.doesNotMatch(text, /Invoice|Due date|How to pay/);
});

test('an intro keeps headings, bold and italic', async () => {
  const {items} = await printQuote(
    '<h2>Scope</h2><p>plain <b>bold</b></p><p><i>italic</i></p>',
  );
  const {Scope, plain, bold, italic} = _.keyBy(items, 'text');
  assert.equal(Scope.fontName, 'PoppinsLatin-SemiBold');
  assert.equal(plain.fontName, 'PoppinsLatin-Regular');
  assert.equal(bold.fontName, 'PoppinsLatin-SemiBold');
  assert.deepEqual([plain.isSlanted, italic.isSlanted], [false, true]);
});

test('nested lists keep their own numbering', async () => {
  const {text} = await printQuote(
    '<ol><li>Plan<ul><li>Visit</li></ul></li><li><p>Build</p></li></ol>',
  );
  assertIncludes(text, '1. Plan • Visit 2. Build');
});

test('entities print as text', async () => {
  const {text} = await printQuote('<p>R&amp;D &lt;b&gt; &#2965;</p>');
  assertIncludes(text, 'R&D <b> க');
});

test('a link is clickable', async () => {
  const {links} = await printQuote(
    '<a href="https://saral.example/a%20b/é">Our work</a>',
  );
  assert.deepEqual(links, ['https://saral.example/a%20b/%C3%A9']);
});

test('a link to a file prints as plain text', async () => {
  const {links, text} = await printQuote(
    '<a href="file:///brief.doc">Brief</a>',
  );
  assertIncludes(text, 'Brief');
  assert.deepEqual(links, []);
});
