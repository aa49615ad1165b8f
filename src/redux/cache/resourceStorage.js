import {getBucketIndex} from '@kaambahi/domain/sync';
import _ from 'lodash';
import {takeWithinRowSize} from './persistence';
import {INVALID_DIGEST} from './resourceSlice';
import {isWithinList} from './syncedLists';

/**
 * Returns what fits one storage row: the working set, then the most recently opened
 * records. A digest or a synced list is stored only with all of its records.
 */
export function toStoredSlice(listing, {ids, entities, ...slice}) {
  const syncedIds = _.difference(ids, slice.extraIds);
  const orderedRecords = _.compact(
    _.union(syncedIds, slice.recentIds, ids).map(id => entities[id]),
  );
  const records = takeWithinRowSize(orderedRecords);
  const omittedRecords = _.difference(orderedRecords, records);
  const invalidIndexes = _.intersection(
    syncedIds,
    _.map(omittedRecords, 'id'),
  ).map(getBucketIndex);

  return {
    ...slice,
    records,
    extraIds: _.intersection(slice.extraIds, _.map(records, 'id')),
    digests: slice.digests.map((digest, index) =>
      invalidIndexes.includes(index) ? INVALID_DIGEST : digest,
    ),
    syncedLists:
      slice.syncedLists &&
      _.reject(slice.syncedLists, list =>
        omittedRecords.some(record => isWithinList(listing, record, list)),
      ),
  };
}

export const fromStoredSlice = ({records, ...slice}) => ({
  ...slice,
  ids: _.map(records, 'id'),
  entities: _.keyBy(records, 'id'),
});
