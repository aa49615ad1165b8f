import {setImmediate} from 'node:timers/promises';
import _ from 'lodash';

const ITEM_BATCH_SIZE = 500;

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

/** Maps a long list without stalling the event loop. */
export const mapItems = async (items, mapItem) =>
  _.flatten(
    await mapBatches(_.chunk(items, ITEM_BATCH_SIZE), batch =>
      batch.map(mapItem),
    ),
  );
