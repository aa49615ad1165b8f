import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import _ from 'lodash';
import {createApiClient} from '../../support/apiClient.js';

const MAX_ATTEMPT_COUNT = 200;
const RETRY_DELAY_MS = 50;

function ignoreNetworkError(error) {
  if (error instanceof assert.AssertionError) {
    throw error;
  }
  return null;
}

/** A client of `servers`, an array whose entries may be replaced while requests run. */
export function createDuplicatingClient(servers, session) {
  const counts = {acknowledged: 0, unavailable: 0, disconnected: 0};
  let onAcknowledged = _.noop;

  /** Retries after a 503 or a network error, on alternate servers. Any other error fails the test. */
  async function postUntilAcknowledged(firstIndex, path, body, headers) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const {url} = servers[(firstIndex + attempt) % servers.length];
      const response = await createApiClient(url, session)
        .send('POST', path, body, headers)
        .catch(ignoreNetworkError);
      if (response && response.status !== 503) {
        assert.ok(
          response.status < 300,
          `POST ${path} returned ${JSON.stringify(response.body)}`,
        );
        return response.body;
      }
      counts[response ? 'unavailable' : 'disconnected'] += 1;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(
      `POST ${path} exceeded maxAttemptCount=${MAX_ATTEMPT_COUNT}`,
    );
  }

  return {
    counts,

    waitForAcknowledgements: writeCount =>
      new Promise(resolve => {
        onAcknowledged = _.after(writeCount, resolve);
      }),

    /** Sends the request to each server concurrently, with one key. Returns every response body. */
    async postToAll(path, body) {
      const headers = {'Idempotency-Key': randomUUID()};
      const bodies = await Promise.all(
        servers.map((server, index) =>
          postUntilAcknowledged(index, path, body, headers),
        ),
      );
      counts.acknowledged += 1;
      onAcknowledged();
      return bodies;
    },
  };
}
