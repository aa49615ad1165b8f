import {posix} from 'node:path';
import {MEGABYTE} from '@kaambahi/domain/limits';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {Unzip, UnzipInflate} from 'fflate';
import {MAX_UNZIPPED_BYTES} from './limits.js';

// DEFLATE expands at most 1,032 times, so one chunk overshoots the limit by about 4 MB.
const CHUNK_BYTES = 4096;
const ZIP_SIGNATURE = 'PK\x03\x04';

export const isZip = bytes =>
  String.fromCharCode(...bytes.subarray(0, ZIP_SIGNATURE.length)) ===
  ZIP_SIGNATURE;

const toPartPath = name =>
  posix.resolve('/', name.replaceAll('\\', '/')).toLowerCase();

/**
 * Returns a Map from the lower-case absolute path of each complete entry that matches `namePattern`
 * to its bytes. They are counted as they inflate, because the sizes that an archive declares can be wrong.
 */
export function unzipEntries(bytes, namePattern) {
  const partsByPath = new Map();
  let byteCount = 0;
  const unzip = new Unzip(entry => {
    const chunks = [];
    entry.ondata = (error, chunk, isLastChunk) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isLastChunk) {
        partsByPath.set(toPartPath(entry.name), Buffer.concat(chunks));
      }
    };
    if (namePattern.test(entry.name)) {
      entry.start();
    }
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    try {
      unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch (cause) {
      throw new Refusal('unreadable_workbook', {}, {cause});
    }
    if (byteCount > MAX_UNZIPPED_BYTES) {
      throw new Refusal('workbook_too_large', {
        megabytes: MAX_UNZIPPED_BYTES / MEGABYTE,
      });
    }
  }
  return partsByPath;
}
