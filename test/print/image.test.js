import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {isPrintableImage} from '@kaambahi/domain/print/image';
import {optimiseLogo} from '@kaambahi/domain/print/logo';
import {decode, encode} from 'fast-png';
import {printDocument} from './helpers.js';

const PNG_SIZE_OFFSET = 16;
const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

/** Creates a grey PNG that is 20% opaque. */
const createPng = (width, height) =>
  Buffer.from(
    encode({width, height, data: new Uint8Array(width * height * 4).fill(51)}),
  );

function overwritePngSize(source, size) {
  const bytes = Buffer.from(source);
  bytes.writeUInt32BE(size, PNG_SIZE_OFFSET);
  bytes.writeUInt32BE(size, PNG_SIZE_OFFSET + 4);
  return bytes;
}

const corruptBytes = (source, offset) =>
  Buffer.from(source).fill(0xfe, offset, offset + 4);

const png = createPng(64, 64);
const jpeg = readFileSync(new URL('logo.jpg', import.meta.url));
const interlacedPng = readFileSync(
  new URL('interlacedLogo.png', import.meta.url),
);

for (const [name, bytes] of Object.entries({
  'a transparent PNG': png,
  'an interlaced PNG': interlacedPng,
  'a JPEG': jpeg,
})) {
  test(`${name} is accepted and prints`, async () => {
    assert.equal(await isPrintableImage(bytes), true);
    assert.equal((await printDocument({}, bytes)).imageCount, 1);
  });
}

for (const [name, bytes] of Object.entries({
  'an empty file': new Uint8Array(),
  'an SVG': Buffer.from('<svg></svg>'),
  'a truncated PNG': png.subarray(0, -20),
  'a PNG with corrupt pixels': corruptBytes(png, png.indexOf('IDAT') + 8),
  'a PNG of over 5 megapixels': createPng(2300, 2300),
  'a PNG with more data than its size': overwritePngSize(png, 1),
  'a PNG with less data than its size': overwritePngSize(png, 100),
  'a JPEG truncated in its header': jpeg.subarray(0, 22),
  'a JPEG truncated in its pixels': jpeg.subarray(0, -5),
  'an enormous JPEG': corruptBytes(jpeg, jpeg.indexOf(JPEG_FRAME_MARKER) + 5),
})) {
  test(`${name} is refused`, async () => {
    assert.equal(await isPrintableImage(bytes), false);
  });
}

test('a document without a logo has no image', async () => {
  assert.equal((await printDocument()).imageCount, 0);
});

test('optimiseLogo composites transparency on white', async () => {
  const {data} = decode(await optimiseLogo(createPng(1, 1)));
  assert.deepEqual([...data], [214, 214, 214]);
});

test('optimiseLogo reduces a large PNG to print resolution', async () => {
  const {width, height} = decode(await optimiseLogo(createPng(1001, 500)));
  assert.deepEqual([width, height], [501, 250]);
});
