import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {
  BUCKET_COUNT,
  getBucketIndex,
  MAX_WORKING_SET_BYTES,
} from '@kaambahi/domain/sync';
import _ from 'lodash';
import {getPositionAfter} from '../../operations/paging.js';
import {requireRecord} from '../../operations/records.js';
import {calculateDigest} from './digest.js';
import {readRoute} from './readRoute.js';

function createRecordSet() {
  const entriesById = new Map();
  let remainingBytes = MAX_WORKING_SET_BYTES;

  return {
    listEntries: () => [...entriesById.values()],

    /** Returns false if `record` does not fit. */
    tryAddRecord(record) {
      if (entriesById.has(record.id)) {
        return true;
      }
      const json = JSON.stringify(record);
      const byteCount = Buffer.byteLength(json);
      if (byteCount > remainingBytes) {
        return false;
      }
      remainingBytes -= byteCount;
      entriesById.set(record.id, {record, json});
      return true;
    },
  };
}

async function addRecord(context, recordSet, path) {
  try {
    recordSet.tryAddRecord(await readRoute(context, path));
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
  }
}

/** Adds the start of a list. Returns the position where that part ends, or null if no record fitted. */
async function addList(context, recordSet, path, {limit, ...filter}) {
  const addedRecords = [];
  let after;
  while (addedRecords.length < limit) {
    const {items, next} = await readRoute(context, path, {
      ...filter,
      after,
      limit: Math.min(limit - addedRecords.length, MAX_PAGE_SIZE),
    });
    const addedItems = _.takeWhile(items, recordSet.tryAddRecord);
    addedRecords.push(...addedItems);
    if (addedItems.length < items.length) {
      break;
    }
    if (!next) {
      return {next: null};
    }
    after = next;
  }
  return addedRecords.length > 0 ? getPositionAfter(addedRecords.at(-1)) : null;
}

function splitIntoBuckets(entries) {
  const entriesByBucket = _.groupBy(_.sortBy(entries, 'record.id'), entry =>
    getBucketIndex(entry.record.id),
  );
  return _.times(BUCKET_COUNT, index => {
    const json = _.map(entriesByBucket[index], 'json').join();
    return {
      index,
      digest: json === '' ? '' : calculateDigest(json),
      records: _.map(entriesByBucket[index], 'record'),
    };
  });
}

const isPagedList = ({method, query}) => method === 'get' && query?.shape.after;

/**
 * Reads the records that `ids` and `filters` select from the list at `/resource`, and
 * returns the buckets that differ from `digests`. It compares content and keeps no log,
 * so a derived field, lost access or a restored database is a change like any other.
 */
export async function diffWorkingSet(
  context,
  {resource, ids, filters, digests},
) {
  const path = `/${resource}`;
  requireRecord(_.filter(context.routes, {path}).find(isPagedList));

  const recordSet = createRecordSet();
  for (const id of ids) {
    await addRecord(context, recordSet, `${path}/${id}`);
  }
  const positions = [];
  for (const filter of filters) {
    positions.push(await addList(context, recordSet, path, filter));
  }
  const buckets = splitIntoBuckets(recordSet.listEntries()).filter(
    ({index, digest}) => digest !== (digests[index] ?? ''),
  );
  return {buckets, positions};
}
