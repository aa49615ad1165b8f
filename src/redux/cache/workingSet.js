import {getBucketIndex} from '@kaambahi/domain/sync';
import _ from 'lodash';
import {INVALID_DIGEST} from './resourceSlice';
import {isWithinAnyList} from './syncedLists';

/** Returns the recently opened records that no synced list holds, which a sync requests by id. */
export const listUnlistedRecentIds = (
  listing,
  {entities, recentIds, syncedLists},
) =>
  recentIds.filter(
    id => entities[id] && !isWithinAnyList(listing, entities[id], syncedLists),
  );

// An omitted bucket matches the digest that was sent, which another response may have replaced since.
const mergeDigests = (slice, sentSlice, bucketsByIndex) =>
  slice.digests.map(
    (digest, index) =>
      bucketsByIndex[index]?.digest ??
      (digest === sentSlice.digests[index] ? digest : INVALID_DIGEST),
  );

/**
 * Returns the payload of `workingSetReceived` for the response `diff`. `sentSlice` is
 * the slice when the request was sent, and `openFilters` those of the mounted lists.
 */
export function planWorkingSetUpdate({
  listing,
  slice,
  sentSlice,
  filters,
  diff,
  openFilters,
}) {
  const bucketsByIndex = _.keyBy(diff.buckets, 'index');
  const records = _.flatMap(diff.buckets, 'records');
  const syncedLists = diff.positions.flatMap((position, index) =>
    position ? [{...position, filter: filters[index]}] : [],
  );

  const replacedIds = slice.ids.filter(
    id => getBucketIndex(id) in bucketsByIndex,
  );
  const outsideIds = _.difference(
    _.union(_.intersection(slice.extraIds, slice.ids), replacedIds),
    _.map(records, 'id'),
  );

  // The response may predate a record that arrived after the request was sent.
  const isNewer = id => slice.entities[id] !== sentSlice.entities[id];
  // An open list refreshes its own further pages, and keeps its scroll position.
  const isPagedIn = id =>
    openFilters.some(filter =>
      listing.matchesFilter(slice.entities[id], filter),
    ) && !isWithinAnyList(listing, slice.entities[id], syncedLists);
  const [extraIds, removedIds] = _.partition(
    outsideIds,
    id => isNewer(id) || isPagedIn(id),
  );

  return {
    records,
    removedIds,
    extraIds,
    syncedLists,
    digests: mergeDigests(slice, sentSlice, bucketsByIndex),
  };
}
