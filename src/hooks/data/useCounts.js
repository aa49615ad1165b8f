import {useIsOnline} from './useIsOnline';
import {useQuery} from './useQuery';

/** Returns the counts of a list's chips, or undefined while they cannot be refreshed and could contradict its rows. */
export function useCounts(query, params) {
  const {data, request} = useQuery(query, params);
  const isOnline = useIsOnline();
  return isOnline && !request.error ? data : undefined;
}
