import {useEffect, useId, useMemo, useReducer} from 'react';
import {useDispatch} from 'react-redux';
import {listClosed, listOpened} from '~redux/slices/syncSlice';
import {runAfterNextFrame} from './runAfterNextFrame';

function createPager({fetchPage, initialPageCount, onChange}) {
  let pageCount = initialPageCount;
  let isExtending = false;

  const pager = {
    // Where the fetched pages end. Undefined until the first page arrives.
    position: undefined,
    nextPageError: null,

    async refetchPages() {
      let position;
      let fetchedCount = 0;
      do {
        position = await fetchPage(position);
        fetchedCount += 1;
      } while (position.next && fetchedCount < pageCount);
      Object.assign(pager, {position, nextPageError: null});
      onChange();
    },

    async fetchNextPage() {
      if (isExtending || !pager.position?.next) {
        return;
      }
      isExtending = true;
      try {
        Object.assign(pager, {
          position: await fetchPage(pager.position),
          nextPageError: null,
        });
        pageCount += 1;
      } catch (error) {
        pager.nextPageError = error;
      }
      isExtending = false;
      onChange();
    },
  };
  return pager;
}

/** Fetches a list's pages into the cache. Each filter gets its own pager, so a late response cannot affect the next. */
export function usePages(resource, filter, initialPageCount) {
  const dispatch = useDispatch();
  const [, rerender] = useReducer(count => count + 1, 0);
  const id = useId();

  useEffect(() => {
    const cancelOpening = runAfterNextFrame(() =>
      dispatch(listOpened({id, name: resource.name, filter})),
    );
    return () => {
      cancelOpening();
      dispatch(listClosed(id));
    };
  }, [dispatch, id, resource, filter]);

  return useMemo(
    () =>
      createPager({
        fetchPage: previous => dispatch(resource.fetchPage(filter, previous)),
        initialPageCount,
        onChange: rerender,
      }),
    [dispatch, resource, filter, initialPageCount],
  );
}
