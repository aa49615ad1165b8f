import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';

// Compression runs on the event loop, so speed matters more than size.
const COMPRESSION_LEVEL = 1;

/** Yields a zip of `files`, each `{name, chunks, isCompressed?}`, reading them only as fast as it is consumed. */
export async function* generateZipChunks(files) {
  const outputChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });

  for await (const {name, chunks, isCompressed} of files) {
    const entry = isCompressed
      ? new ZipPassThrough(name)
      : new ZipDeflate(name, {level: COMPRESSION_LEVEL});
    zip.add(entry);
    for await (const chunk of chunks) {
      entry.push(chunk);
      yield* outputChunks.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* outputChunks;
}
