import {pipeline} from 'node:stream/promises';

// A client that stops reading would otherwise hold the stream's resources open.
const IDLE_TIMEOUT_MS = 60_000;

/**
 * A route's `send` for a file of any size. An error before the first chunk is
 * answered as usual. A later one breaks the connection, so that a partial file
 * cannot pass for a whole one.
 */
export const sendStream = (response, {name, contentType, streamChunks}) =>
  streamChunks(async chunks => {
    response.attachment(name).type(contentType);
    response.setTimeout(IDLE_TIMEOUT_MS, () => response.destroy());
    try {
      await pipeline(chunks, response);
    } catch (error) {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
      }
    }
  });
