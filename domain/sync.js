import _ from 'lodash';

export const MAX_BATCH_SIZE = 30;
export const BUCKET_COUNT = 32;
export const MAX_RECENT_ID_COUNT = 20;

/** The JSON of one resource's working set. It must fit one row of the phone's storage. */
export const MAX_WORKING_SET_BYTES = 420_000;

/** A working set is compared and downloaded in buckets, and a record's id decides its bucket. */
export const getBucketIndex = id =>
  _.sumBy([...id], character => character.charCodeAt(0)) % BUCKET_COUNT;
