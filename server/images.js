// sharp works on libuv's thread pool, so none of these blocks the event loop.
import {LOGO, SIGNATURE} from '@kaambahi/domain/print/theme';
import sharp from 'sharp';

const MAX_INPUT_PIXEL_COUNT = 25e6;
const MAX_STORED_SIDE = 4096;
// 80 points at 3 pixels a point.
const THUMBNAIL_SIDE = 240;
// 360 dots an inch.
const PRINTED_PIXELS_PER_POINT = 5;

const SHRINK_TO_FIT = {fit: 'inside', withoutEnlargement: true};
const ON_WHITE = {background: 'white'};
// `force: false` leaves a PNG a PNG.
const JPEG_OPTIONS = {quality: 85, force: false};

// Each image is processed once, so the operation cache would only hold memory.
sharp.cache(false);

/**
 * Re-encodes a PNG or JPEG upright and without its metadata, which can hold a
 * GPS position. Rejects if `bytes` is corrupt or has too many pixels.
 */
export const normaliseImage = bytes =>
  sharp(bytes, {limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true})
    .resize(MAX_STORED_SIDE, MAX_STORED_SIDE, SHRINK_TO_FIT)
    .jpeg(JPEG_OPTIONS)
    .toBuffer();

/** pdfkit copies an opaque image, but decodes and recompresses a transparent one in every render. */
const optimiseForPrint = (image, {width, height}) =>
  image
    .resize(
      width * PRINTED_PIXELS_PER_POINT,
      height * PRINTED_PIXELS_PER_POINT,
      SHRINK_TO_FIT,
    )
    .flatten(ON_WHITE)
    .jpeg(JPEG_OPTIONS)
    .toBuffer();

export const optimiseLogo = bytes => optimiseForPrint(sharp(bytes), LOGO);

/** Also crops the blank margins of a scan. */
export const optimiseSignature = bytes =>
  optimiseForPrint(sharp(bytes).trim(), SIGNATURE);

/** Returns a square JPEG. */
export const createThumbnail = bytes =>
  sharp(bytes)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
    .flatten(ON_WHITE)
    .jpeg({quality: 70})
    .toBuffer();
