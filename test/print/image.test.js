import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {decode, encode} from 'fast-png';
import sharp from 'sharp';
import {normaliseImage, optimiseLogo} from '../../server/images.js';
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
    const logo = await optimiseLogo(await normaliseImage(bytes));
    assert.equal((await printDocument({}, logo)).imageCount, 1);
  });
}

for (const [name, bytes] of Object.entries({
  'a truncated PNG': png.subarray(0, -20),
  'a PNG with corrupt pixels': corruptBytes(png, png.indexOf('IDAT') + 8),
  'a PNG of over 25 megapixels': await sharp(png).resize(5001, 5000).toBuffer(),
  'a PNG with more data than its size': overwritePngSize(png, 1),
  'a PNG with less data than its size': overwritePngSize(png, 100),
  'a JPEG truncated in its header': jpeg.subarray(0, 22),
  'a JPEG truncated in its pixels': jpeg.subarray(0, -5),
  'an enormous JPEG': corruptBytes(jpeg, jpeg.indexOf(JPEG_FRAME_MARKER) + 5),
})) {
  test(`${name} is refused`, () => assert.rejects(normaliseImage(bytes)));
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
  assert.deepEqual([width, height], [420, 210]);
});

test('normaliseImage turns a photo upright and drops its metadata', async () => {
  const photo = await sharp(createPng(40, 20))
    .jpeg()
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1'}})
    .toBuffer();

  const {width, height, exif} = await sharp(
    await normaliseImage(photo),
  ).metadata();
  assert.deepEqual([width, height, exif], [20, 40, undefined]);
});
