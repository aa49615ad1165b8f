// JPEG data is embedded undecoded, so this limit protects only the PDF's reader.
const MAX_PIXEL_COUNT = 25e6;

const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
// Baseline, extended and progressive: the frame types that PDF supports.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const CHANNEL_COUNTS = [1, 3, 4];

export const isJpeg = bytes => bytes[0] === MARKER_PREFIX && bytes[1] === 0xd8;

function isPrintableFrame(view, offset) {
  const bitDepth = view.getUint8(offset + 4);
  const pixelCount = view.getUint16(offset + 5) * view.getUint16(offset + 7);
  return (
    bitDepth === 8 &&
    pixelCount > 0 &&
    pixelCount <= MAX_PIXEL_COUNT &&
    CHANNEL_COUNTS.includes(view.getUint8(offset + 9))
  );
}

const hasEndMarker = scan =>
  scan.some(
    (byte, index) => byte === MARKER_PREFIX && scan[index + 1] === END_OF_IMAGE,
  );

/** Checks a JPEG's segments. Throws a RangeError if one is cut short. */
export function isPrintableJpeg(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let frameOffset = null;
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === START_OF_SCAN) {
      return (
        frameOffset !== null &&
        isPrintableFrame(view, frameOffset) &&
        hasEndMarker(bytes.subarray(offset))
      );
    }
    if (frameOffset === null && FRAME_MARKERS.includes(marker)) {
      frameOffset = offset;
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return false;
}
