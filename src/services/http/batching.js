import {MAX_BATCH_SIZE} from '@kaambahi/domain/sync';
import DataLoader from 'dataloader';
import {lru} from 'tiny-lru';
import {ApiError} from './ApiError';

// Long enough for all the sections of one screen to start their reads.
const BATCH_WINDOW_MS = 10;
const MAX_RESPONSE_COUNT = 100;

const getReadKey = read => JSON.stringify(read);

/**
 * Sends the reads that start together as one request, and identical ones once.
 * Recent responses stay in memory, so that the server can omit an unchanged body.
 */
export function createBatchReader(sendRequest) {
  const responses = lru(MAX_RESPONSE_COUNT);

  async function sendBatch(reads) {
    // A later read must not share this response, which may predate a change.
    loader.clearAll();
    const previous = reads.map(read => responses.get(getReadKey(read)));
    const {results} = await sendRequest({
      method: 'post',
      url: '/batch',
      data: {
        reads: reads.map((read, index) => ({
          ...read,
          digest: previous[index]?.digest,
        })),
      },
    });

    return results.map(({status, digest, body}, index) => {
      if (status === 304) {
        return previous[index].body;
      }
      if (status >= 400) {
        return new ApiError(body);
      }
      responses.set(getReadKey(reads[index]), {digest, body});
      return body;
    });
  }

  const loader = new DataLoader(sendBatch, {
    maxBatchSize: MAX_BATCH_SIZE,
    cacheKeyFn: getReadKey,
    batchScheduleFn: callback => setTimeout(callback, BATCH_WINDOW_MS),
  });

  return {
    get: (path, query) => loader.load({path, query}),
    clearResponses: () => responses.clear(),
  };
}
