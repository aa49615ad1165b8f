import {compareRecords} from '@kaambahi/domain/listings/listing';
import _ from 'lodash';

/*
 * A synced list is `{filter, next, lastRecord}`. The working set holds every record that
 * matches `filter`, as far as `lastRecord`. Without a `next` cursor, it holds them all.
 */

/** Returns the fields of `filter` that select records. */
const getConditions = filter =>
  _.omitBy(_.omit(filter, ['limit', 'detailed']), _.isUndefined);

/** True when every record that matches `filter` also matches `widerFilter`. */
const isSubset = (filter, widerFilter) =>
  _.every(getConditions(widerFilter), (value, name) =>
    name === 'from' ? filter.from >= value : filter[name] === value,
  );

/** Returns a synced list that holds every record of `filter`, if there is one. */
export const findCompleteList = (lists, filter) =>
  _.find(lists, list => !list.next && isSubset(filter, list.filter));

/** Returns a synced list that can stand for the first page of `filter`, if there is one. */
export const findFirstPage = (lists, filter) =>
  findCompleteList(lists, filter) ??
  _.find(lists, list =>
    _.isEqual(getConditions(list.filter), getConditions(filter)),
  );

/** True when `record` matches `filter`, and is not after the last record of an incomplete list. */
export const isWithinList = (listing, record, {filter, next, lastRecord}) =>
  listing.matchesFilter(record, filter) &&
  (!next || compareRecords(listing, record, lastRecord) <= 0);

export const isWithinAnyList = (listing, record, lists) =>
  _.some(lists, list => isWithinList(listing, record, list));
