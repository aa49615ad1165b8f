import {usePages} from './usePages';
import {useRequest} from './useRequest';

/** Returns the pages of a `createUncachedList` source, as RecordList takes them. `filter` must be stable. */
export function useUncachedList(source, filter) {
  const {position, nextPageError, refetchPages, fetchNextPage} = usePages(
    source,
    filter,
    1,
  );
  const request = useRequest(refetchPages, source.revisionNames);
  const error = request.error ?? nextPageError;

  return {
    records: position?.records ?? [],
    hasMore: Boolean(position?.next) && !error,
    loadMore: fetchNextPage,
    request: {
      ...request,
      error,
      hasData: position !== undefined,
      isSnapshot: true,
    },
  };
}
