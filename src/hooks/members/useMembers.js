import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {members, selectActiveMembers} from '~redux/slices/membersSlice';

/** Returns the cached active members, ordered by name. */
export const useActiveMembers = () => useSelector(selectActiveMembers);

/** Returns a function from a member id to the cached name, or '' for an unknown id. */
export function useMemberName() {
  const entities = useSelector(members.selectEntities);
  return useCallback(id => entities[id]?.name ?? '', [entities]);
}
