import {isJpeg, isPrintableJpeg} from './images/jpeg.js';
import {isPrintablePng} from './images/png.js';

/**
 * Resolves to whether `bytes` is a complete PNG of at most 5 megapixels or JPEG
 * of at most 25. It never rejects.
 */
export async function isPrintableImage(bytes) {
  try {
    return isJpeg(bytes) ? isPrintableJpeg(bytes) : await isPrintablePng(bytes);
  } catch {
    return false;
  }
}
