import {compareRecords, filterAndSort} from '@kaambahi/domain/listings/listing';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {isConnectionError} from '~services/http/ApiError';
import {usePages} from './usePages';
import {useRequest} from './useRequest';
import {useStableValue} from './useStableValue';

/**
 * Returns the cached records that match `filter` at once, and refreshes them.
 * Pass `loadsAllPages` for a bounded list that a screen needs whole.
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
  const entities = useSelector(resource.selectEntities);
  const hasWorkingSet = useSelector(resource.selectHasWorkingSet);
  const error = request.error ?? nextPageError;
  const hasMore = Boolean(position?.next) && !error;

  // Cached records past the last page may have gaps, so they wait for their own page.
  const lastRecord = hasMore ? position.lastRecord : null;
  const records = useMemo(
    () =>
      filterAndSort(resource.listing, entities, stableFilter).filter(
        record =>
          !lastRecord ||
          record.isUnsent ||
          compareRecords(resource.listing, record, lastRecord) <= 0,
      ),
    [resource, entities, stableFilter, lastRecord],
  );

  const hasData =
    records.length > 0 ||
    position !== undefined ||
    (hasWorkingSet && isConnectionError(error));
  return {
    records,
    hasMore,
    loadMore: fetchNextPage,
    request: {...request, error, hasData},
  };
}
