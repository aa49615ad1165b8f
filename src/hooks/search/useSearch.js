import {findSearchKind, listSearchKinds} from '@kaambahi/domain/search';
import _ from 'lodash';
import {useMemo} from 'react';
import {
  createCachedResultSelector,
  getSearchedResource,
  searchResults,
} from '~redux/queries/searchQueries';
import {useFocusedSelector} from '../data/useFocusedSelector';
import {useRecordList} from '../data/useRecordList';
import {useUncachedList} from '../data/useUncachedList';
import {useCurrentMember} from '../useSession';

const GROUP_SIZE = 3;

const groupResults = results =>
  _.map(_.groupBy(results, 'kind'), (matches, kind) => ({
    kind,
    records: _.map(_.take(matches, GROUP_SIZE), 'record'),
    hasMore: matches.length > GROUP_SIZE,
  }));

/** Returns a `{kind, records, hasMore}` group for each kind that matches `q`: from the cache, until the server responds. */
export function useSearch(q) {
  const member = useCurrentMember();
  // One extra record shows whether a kind has more.
  const query = useMemo(() => ({q, limit: GROUP_SIZE + 1}), [q]);
  const {records: serverResults, request} = useUncachedList(
    searchResults,
    query,
  );
  const selectCachedResults = useMemo(
    () => createCachedResultSelector(listSearchKinds(member), q),
    [member, q],
  );
  const cachedResults = useFocusedSelector(selectCachedResults);

  return {
    groups: groupResults(request.hasData ? serverResults : cachedResults),
    request,
  };
}

/** Returns the paged list of every record of `kind` that matches `q`. */
export function useSearchList({kind, q}) {
  const searchedKind = findSearchKind(kind);
  return useRecordList(getSearchedResource(searchedKind), {
    ...searchedKind.filter,
    q,
  });
}
