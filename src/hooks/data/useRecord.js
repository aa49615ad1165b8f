import {useCallback, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useRequest} from './useRequest';

/**
 * Returns a cached record at once, and refreshes it. Without an `id`, as in a
 * form for a new record, it loads nothing and `request.hasData` is true.
 */
export function useRecord(resource, id) {
  const dispatch = useDispatch();
  const cached = useSelector(state => resource.selectEntities(state)[id]);
  const load = useCallback(
    async () => id && dispatch(resource.fetchRecord(id)),
    [dispatch, resource, id],
  );
  const request = useRequest(load, resource.revisionNames);

  // Eviction from the cache must not unmount an open screen or form.
  const shownRef = useRef(undefined);
  if (cached && resource.hasDetails(cached)) {
    shownRef.current = cached;
  } else if (shownRef.current?.id !== id || request.error?.status === 404) {
    shownRef.current = undefined;
  }

  const record = shownRef.current;
  return {record, request: {...request, hasData: !id || record !== undefined}};
}
