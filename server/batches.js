import {setImmediate} from 'node:timers/promises';

/** Returns `mapBatch`'s result for each of `batches`, and lets other requests run between them. */
export async function mapBatches(batches, mapBatch) {
  const results = [];
  for (const batch of batches) {
    if (results.length > 0) {
      await setImmediate();
    }
    results.push(mapBatch(batch));
  }
  return results;
}
