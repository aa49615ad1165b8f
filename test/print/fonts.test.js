import assert from 'node:assert/strict';
import {mock, test} from 'node:test';
import {renderDocumentPdf} from '@kaambahi/domain/print/document';
import {createFontLibrary} from '@kaambahi/domain/print/fonts';
import {
  getFontName,
  splitScriptRuns,
} from '@kaambahi/domain/print/text/scripts';
import _ from 'lodash';
import {buildDocument, readFont} from './fixtures.js';
import {assertIncludes, printDocument} from './helpers.js';

const renderWithFonts = (fonts, overrides) =>
  renderDocumentPdf({document: buildDocument(overrides), logo: null, fonts});

for (const [family, name] of [
  ['Poppins', 'कमल'],
  ['NotoSansBengali', 'কমল'],
  ['NotoSansGujarati', 'કમલ'],
  ['NotoSansGurmukhi', 'ਕਮਲ'],
  ['NotoSansKannada', 'ಕಮಲ'],
  ['NotoSansMalayalam', 'കമല'],
  ['NotoSansOriya', 'କମଳ'],
  ['NotoSansTamil', 'கமல'],
  ['NotoSansTelugu', 'కమల'],
  ['NotoSansArabic', 'کمل'],
]) {
  test(`${name} prints in ${family}`, async () => {
    const {items} = await printDocument({buyer: {name: `M/s ${name} & Co`}});
    const nameItem = items.find(item => item.text.includes(name));
    assert.equal(nameItem.fontName, `${family}-SemiBold`);
  });
}

test('Devanagari is shaped inside a Latin word', async () => {
  const {text} = await printDocument({terms: 'GST-कि'});
  // pdf.js reads glyphs in drawing order, where this vowel sign comes first.
  assertIncludes(text, 'GST-\u093F\u0915');
});

test('Urdu words run right to left around a number', async () => {
  const {items} = await printDocument({terms: 'کمل 987 محل'});
  const getLeft = word => items.find(item => item.text.includes(word)).left;
  assert.deepEqual(_.sortBy(['کمل', '987', 'محل'], getLeft), [
    'محل',
    '987',
    'کمل',
  ]);
});

test('emoji are dropped and trade marks kept', async () => {
  const {text} = await printDocument({terms: 'Go 🤷🏽‍♂️🚀👨‍👩‍👧🇮🇳 Saral™ ©'});
  assertIncludes(text, 'Go Saral™ ©');
});

for (const terms of [
  '10 kΩ, 4.7 μF ✓',
  'ΔT ≤ 5 ℃, ⌀12 mm, CO₂, 10⁶, ⅓',
  '① Αθήνα ② Москва',
  '₩ ₫ ₱ ₦ ₪ ₿',
  '★ ☐ ☑ ✔ ✗ ➤ ■ ⇒ ↑ ☎',
]) {
  test(`"${terms}" prints`, async () => {
    const {text} = await printDocument({terms});

    assertIncludes(text, terms);
  });
}

test('the ohm sign prints as the Greek letter that it normalises to', async () => {
  const {text} = await printDocument({terms: '50 \u2126'});

  assertIncludes(text, '50 \u03A9');
});

test('emoji that mean yes and no print as marks', async () => {
  const {text} = await printDocument({terms: '✅ Design ❌ Hosting'});

  assertIncludes(text, '✓ Design ✗ Hosting');
});

test('a character that either Latin font has goes to a font that has it', async () => {
  const fonts = await createFontLibrary(readFont).loadFontsForText('Ω');
  const listFontNames = character =>
    fonts
      .filter(({font}) => font.hasGlyphForCodePoint(character.codePointAt(0)))
      .map(({name}) => name);

  function isMisrouted(character) {
    const [{script}] = splitScriptRuns(character);
    const fontNames = listFontNames(character);
    return (
      fontNames.length > 0 &&
      !fontNames.includes(getFontName(script, 'Regular'))
    );
  }

  const characters = _.range(0x20, 0x3000).map(code =>
    String.fromCharCode(code),
  );
  assert.deepEqual(characters.filter(isMisrouted), []);
});

test('pasted tabs, hyphens and arrows print', async () => {
  const {text} = await printDocument({terms: 'e\u2011way\tbill\r\nPune → Goa'});
  assertIncludes(text, 'e-way bill Pune -> Goa');
});

test('only the fonts in use are read, each once', async () => {
  const read = mock.fn(readFont);
  const fonts = createFontLibrary(read);
  await Promise.all([
    renderWithFonts(fonts),
    renderWithFonts(fonts, {terms: 'கமல'}),
  ]);
  assert.deepEqual(
    read.mock.calls.map(call => call.arguments[0]),
    [
      'PoppinsLatin-Regular.ttf',
      'PoppinsLatin-SemiBold.ttf',
      'NotoSansTamil-Regular.ttf',
      'NotoSansTamil-SemiBold.ttf',
    ],
  );
});

test('a failed font read is retried by the next render', async () => {
  const read = mock.fn(readFont);
  read.mock.mockImplementationOnce(() => Promise.reject(new Error('EIO')));
  const fonts = createFontLibrary(read);
  await assert.rejects(renderWithFonts(fonts), /EIO/);
  await assert.doesNotReject(renderWithFonts(fonts));
});

/** Returns how many times, on average, each Bengali character of `terms` is shaped. */
async function countShapingPasses(terms) {
  const fonts = createFontLibrary(readFont);
  const {font} = _.find(await fonts.loadFontsForText(terms), {
    name: 'NotoSansBengali-Regular',
  });
  const layout = mock.method(font, 'layout');
  await renderWithFonts(fonts, {terms});
  return _.sumBy(layout.mock.calls, 'arguments[0].length') / terms.length;
}

const BENGALI_WORDS = _.range(1000, 1100).map(number =>
  String(number)
    .repeat(4)
    .replace(/\d/g, digit => 'কখগঘচছজঝটঠ'[digit]),
);

test('the last word of a line is shaped once', async () => {
  assert.equal(
    _.round(await countShapingPasses(BENGALI_WORDS.join(' ')), 1),
    1,
  );
});

test('a word wider than a line is shaped once', async () => {
  assert.equal(_.round(await countShapingPasses(BENGALI_WORDS.join('')), 1), 1);
});
