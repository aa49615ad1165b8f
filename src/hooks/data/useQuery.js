import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useRequest} from './useRequest';
import {useStableValue} from './useStableValue';

/** Returns a query's cached result at once, and refreshes it unless `isEnabled` is false. */
export function useQuery(query, params, {isEnabled = true} = {}) {
  const dispatch = useDispatch();
  const stableParams = useStableValue(params);
  const data = useSelector(state => query.selectData(state, stableParams));
  const load = useCallback(
    async () => isEnabled && dispatch(query.fetchData(stableParams)),
    [dispatch, isEnabled, query, stableParams],
  );
  const request = useRequest(load, query.revisionNames);
  const hasData = data !== undefined;
  // Unlike a record, a result is not kept current while its screen is closed.
  return {data, request: {...request, hasData, isSnapshot: hasData}};
}
