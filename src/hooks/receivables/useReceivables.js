import {useSelector} from 'react-redux';
import {
  clientBalances,
  receivablesSummary,
} from '~redux/queries/receivableQueries';
import {usePages} from '../data/usePages';
import {useQuery} from '../data/useQuery';
import {useRequest} from '../data/useRequest';

const NO_FILTER = {};

export function useReceivables() {
  const {data, request} = useQuery(receivablesSummary);
  return {summary: data, request};
}

/** Returns the list of clients who owe, largest balance first. */
export function useClientBalances() {
  const {position, nextPageError, refetchPages, fetchNextPage} = usePages(
    clientBalances,
    NO_FILTER,
    1,
  );
  const request = useRequest(refetchPages, clientBalances.revisionNames);
  const cachedRecords = useSelector(clientBalances.selectCachedRecords);
  const records = position?.records ?? cachedRecords;
  const error = request.error ?? nextPageError;

  return {
    records: records ?? [],
    hasMore: Boolean(position?.next) && !error,
    loadMore: fetchNextPage,
    request: {
      ...request,
      error,
      hasData: records !== undefined,
      isSnapshot: true,
    },
  };
}
