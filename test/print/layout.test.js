import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PAGE} from '@kaambahi/domain/print/theme';
import fc from 'fast-check';
import _ from 'lodash';
import {buildLine} from './fixtures.js';
import {assertIncludes, printDocument} from './helpers.js';

const TOLERANCE = 1;

const buildLines = count =>
  _.times(count, index => buildLine({description: `Item-${index + 1}`}));

function assertInsideMargins(items) {
  const outsideItems = items.filter(
    ({left, right, baseline}) =>
      left < PAGE.margin - TOLERANCE ||
      right > PAGE.width - PAGE.margin + TOLERANCE ||
      !_.inRange(baseline, PAGE.margin, PAGE.height - PAGE.margin / 2),
  );
  assert.deepEqual(outsideItems, []);
}

function assertNoOverlap(items) {
  const lines = _.groupBy(items, item => [
    item.pageNumber,
    Math.round(item.baseline),
  ]);
  const overlappingItems = Object.values(lines).flatMap(line =>
    _.sortBy(line, 'left').filter(
      (item, index, sorted) =>
        index > 0 && item.left < sorted[index - 1].right - TOLERANCE,
    ),
  );
  assert.deepEqual(overlappingItems, []);
}

test('an eight-line invoice fits on one page', async () => {
  const {pages} = await printDocument({lines: buildLines(8)});
  assert.equal(pages.length, 1);
});

test('all 500 lines print in order', async () => {
  const lines = buildLines(500);
  const {text} = await printDocument({lines});
  assert.deepEqual(text.match(/Item-\d+/g), _.map(lines, 'description'));
});

test('every page has the column headings and its number', async () => {
  const {pages} = await printDocument({lines: buildLines(60)});
  assert.equal(pages.length, 3);
  pages.forEach((page, index) =>
    assertIncludes(page, '# Description HSN/SAC', `Page ${index + 1} of 3`),
  );
});

test('the totals share a page with the last line', async () => {
  for (const lineCount of _.range(17, 26)) {
    const {pages} = await printDocument({lines: buildLines(lineCount)});
    assertIncludes(
      pages.find(page => page.includes('Total ₹')),
      `Item-${lineCount}`,
    );
  }
});

for (const status of ['draft', 'cancelled']) {
  test(`every page of a ${status} invoice says so`, async () => {
    const {pages} = await printDocument({status, lines: buildLines(60)});
    pages.forEach(page => assertIncludes(page, status.toUpperCase()));
  });
}

const LONG_TEXT_OVERRIDES = {
  description: text => ({lines: [buildLine({description: text})]}),
  terms: text => ({terms: text}),
  intro: text => ({type: 'quote', introHtml: `<h2>${text}</h2>`}),
};

for (const [field, buildOverrides] of Object.entries(LONG_TEXT_OVERRIDES)) {
  test(`10,000 unbroken characters of ${field} all print`, async () => {
    const {text, items} = await printDocument(buildOverrides('Æ'.repeat(1e4)));
    assert.equal(text.match(/Æ/g).length, 1e4);
    assertInsideMargins(items);
  });
}

test('the longest names and addresses stay apart and on the page', async () => {
  const name = 'W'.repeat(200);
  const address = 'W'.repeat(1000);
  const {items} = await printDocument({
    seller: {name, address, email: name, bankName: name, signatoryName: name},
    buyer: {name, billingAddress: address, email: name, contactName: name},
  });
  assertInsideMargins(items);
  assertNoOverlap(items);
});

test('crore amounts neither wrap nor overlap', async () => {
  const {text, items} = await printDocument({
    lines: [buildLine({qty: '1', unitPrice: '8888888888.88'})],
    discount: '1000000000.00',
  });
  assertIncludes(
    text,
    '8,88,88,88,888.88 1,00,00,00,000.00 18% 7,88,88,88,888.88',
    'Total ₹9,30,88,88,889.00',
  );
  assertNoOverlap(items);
});

test('blank lines do not add pages', async () => {
  const {pages} = await printDocument({terms: `First${'\n'.repeat(9000)}Last`});
  assert.equal(pages.length, 1);
});

test('arbitrary text renders a readable document', async () => {
  const indicCharacter = fc
    .integer({min: 0x600, max: 0xd7f})
    .map(code => String.fromCharCode(code));
  const unit = fc.oneof(
    indicCharacter,
    fc.string({unit: 'binary', maxLength: 1}),
    fc.constantFrom(
      ' ',
      '\n',
      '\u2028',
      '\u200D',
      '\u094D',
      '\uD83D',
      '😀',
      '<li>',
      '</p>',
    ),
  );
  const property = fc.asyncProperty(
    fc.string({unit, maxLength: 60, size: 'max'}),
    async value => {
      const {text} = await printDocument({
        seller: {name: value},
        lines: [buildLine({description: value})],
        introHtml: value,
        terms: value,
      });
      assertIncludes(text, '₹2,360.00');
    },
  );
  await fc.assert(property, {seed: 46, numRuns: 15});
});
