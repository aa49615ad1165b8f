import {Unzlib} from 'fflate';
import _ from 'lodash';
import PNG from 'png-js';

// Decoding takes up to 8 bytes a pixel, several times over.
const MAX_PIXEL_COUNT = 5e6;
// Deflate expands about 1,000 times at most, so one step yields about 4 MB.
const INFLATE_STEP_BYTES = 4096;

const INDEXED_COLOR_TYPE = 3;
const BIT_DEPTHS_BY_COLOR_TYPE = {
  0: [1, 2, 4, 8, 16],
  2: [8, 16],
  3: [1, 2, 4, 8],
  4: [8, 16],
  6: [8, 16],
};
// Each pass is [left, top, stepX, stepY].
const PASSES_BY_INTERLACE_METHOD = {
  0: [[0, 0, 1, 1]],
  1: [
    [0, 0, 8, 8],
    [4, 0, 8, 8],
    [0, 4, 4, 8],
    [2, 0, 4, 4],
    [0, 2, 2, 4],
    [1, 0, 2, 2],
    [0, 1, 1, 2],
  ],
};

// pdfkit treats any image with a palette as indexed.
const hasValidPalette = ({colorType, palette}) =>
  colorType === INDEXED_COLOR_TYPE
    ? _.inRange(palette.length / 3, 1, 257) && palette.length % 3 === 0
    : palette.length === 0;

const hasValidHeader = png =>
  png.width * png.height <= MAX_PIXEL_COUNT &&
  _.includes(BIT_DEPTHS_BY_COLOR_TYPE[png.colorType], png.bits) &&
  png.interlaceMethod in PASSES_BY_INTERLACE_METHOD;

const calculateDataLength = png =>
  _.sumBy(
    PASSES_BY_INTERLACE_METHOD[png.interlaceMethod],
    ([left, top, stepX, stepY]) => {
      const columnCount = Math.ceil((png.width - left) / stepX);
      const rowCount = Math.ceil((png.height - top) / stepY);
      const rowLength = 1 + Math.ceil((columnCount * png.pixelBitlength) / 8);
      return columnCount > 0 ? rowCount * rowLength : 0;
    },
  );

// png-js inflates without a limit, so the length is first counted in steps.
function hasExpectedDataLength(png) {
  const expectedLength = calculateDataLength(png);
  let length = 0;
  const inflater = new Unzlib(chunk => {
    length += chunk.length;
  });
  for (const start of _.range(0, png.imgData.length, INFLATE_STEP_BYTES)) {
    const end = start + INFLATE_STEP_BYTES;
    inflater.push(png.imgData.subarray(start, end), end >= png.imgData.length);
    if (length > expectedLength) {
      return false;
    }
  }
  return length === expectedLength;
}

/** Checks a PNG by decoding it. Rejects if its chunks or pixels are corrupt. */
export async function isPrintablePng(bytes) {
  const png = new PNG(bytes);
  if (
    !hasValidHeader(png) ||
    !hasValidPalette(png) ||
    !hasExpectedDataLength(png)
  ) {
    return false;
  }
  await png.decodePixels();
  return true;
}
