import {encode as encodePng} from 'fast-png';
import PNG from 'png-js';
import {isJpeg} from './images/jpeg.js';
import {LOGO} from './theme.js';

// 360 dots an inch.
const PIXELS_PER_POINT = 5;
const WHITE = 255;

/** Averages one channel over a square of RGBA pixels, composited on white. */
function averageChannel({pixels, width, height}, left, top, size, channel) {
  const right = Math.min(left + size, width);
  const bottom = Math.min(top + size, height);
  let darkness = 0;
  for (let y = top; y < bottom; y += 1) {
    for (let x = left; x < right; x += 1) {
      const offset = (y * width + x) * 4;
      darkness +=
        ((WHITE - pixels[offset + channel]) * pixels[offset + 3]) / 255;
    }
  }
  return WHITE - Math.round(darkness / ((right - left) * (bottom - top)));
}

function flattenImage(image, factor) {
  const width = Math.ceil(image.width / factor);
  const height = Math.ceil(image.height / factor);
  const data = new Uint8Array(width * height * 3).map((value, index) => {
    const pixelIndex = Math.floor(index / 3);
    const left = (pixelIndex % width) * factor;
    const top = Math.floor(pixelIndex / width) * factor;
    return averageChannel(image, left, top, factor, index % 3);
  });
  return {width, height, data, channels: 3};
}

/**
 * Converts a printable PNG to an opaque one near print resolution; returns a
 * JPEG as it is. Call it once, at upload: pdfkit copies an opaque PNG, but
 * decodes and recompresses a transparent one in every render.
 */
export async function optimiseLogo(bytes) {
  if (isJpeg(bytes)) {
    return bytes;
  }
  const png = new PNG(bytes);
  const {width, height} = png;
  const pixelsPerPoint = Math.max(width / LOGO.width, height / LOGO.height);
  const factor = Math.max(1, Math.floor(pixelsPerPoint / PIXELS_PER_POINT));
  const pixels = await png.decode();
  return encodePng(flattenImage({pixels, width, height}, factor));
}
