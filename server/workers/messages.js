import {deserialize, serialize} from 'node:v8';
import _ from 'lodash';
import {mapBatches} from '../batches.js';

const BATCH_SIZE = 1000;

/**
 * Prepares the object `fields` for another thread. Its own arrays are serialised in
 * batches, because cloning 50,000 records at once would stall the event loop.
 */
export async function encodeMessage(fields) {
  const batchesByName = {};
  for (const [name, items] of Object.entries(_.pickBy(fields, Array.isArray))) {
    batchesByName[name] = await mapBatches(
      _.chunk(items, BATCH_SIZE),
      serialize,
    );
  }
  return {otherFields: _.omitBy(fields, Array.isArray), batchesByName};
}

/** Lists the memory that can move to the other thread instead of being copied. */
export const listTransferables = ({batchesByName}) =>
  _.map(Object.values(batchesByName).flat(), 'buffer');

export async function decodeMessage({otherFields, batchesByName}) {
  const fields = {...otherFields};
  for (const [name, batches] of Object.entries(batchesByName)) {
    fields[name] = _.flatten(await mapBatches(batches, deserialize));
  }
  return fields;
}
