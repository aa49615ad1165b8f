import {compareRecords, filterAndSort} from '@kaambahi/domain/listings/listing';
import {useMemo} from 'react';
import {isConnectionError} from '~services/http/ApiError';
import {useFocusedSelector} from './useFocusedSelector';
import {usePages} from './usePages';
import {useRequest} from './useRequest';
import {useStableValue} from './useStableValue';

/**
 * Returns the cached records that match `filter` at once, and refreshes them.
 * Pass `loadsAllPages` for a bounded list that a screen needs whole.
 *
 * An empty list has `request.hasData` only if the server has said that it is empty.
 * `request.isPartial` means that more records may match than the cache holds.
 */
export function useRecordList(
  resource,
  filter = {},
  {loadsAllPages = false} = {},
) {
  const stableFilter = useStableValue({
    ...filter,
    q: filter.q?.trim() || undefined,
  });
  const {position, nextPageError, refetchPages, fetchNextPage} = usePages(
    resource,
    stableFilter,
    loadsAllPages ? Infinity : 1,
  );
  const request = useRequest(refetchPages, resource.revisionNames);
  const entities = useFocusedSelector(resource.selectEntities);
  const isSyncedWhole = useFocusedSelector(state =>
    resource.selectIsComplete(state, stableFilter),
  );
  const error = request.error ?? nextPageError;
  const hasMore = Boolean(position?.next) && !error;

  const cachedRecords = useMemo(
    () => filterAndSort(resource.listing, entities, stableFilter),
    [resource, entities, stableFilter],
  );
  // Cached records past the last page may have gaps, so they wait for their own page.
  const lastRecord = hasMore ? position.lastRecord : null;
  const records = useMemo(
    () =>
      cachedRecords.filter(
        record =>
          !lastRecord ||
          record.isUnsent ||
          compareRecords(resource.listing, record, lastRecord) <= 0,
      ),
    [resource, cachedRecords, lastRecord],
  );

  const hasData =
    records.length > 0 ||
    position !== undefined ||
    (isSyncedWhole && isConnectionError(error));
  const isPartial = !isSyncedWhole && (!position || Boolean(position.next));
  return {
    records,
    hasMore,
    loadMore: fetchNextPage,
    request: {...request, error, hasData, isPartial},
  };
}
