import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {
  memberActions,
  members,
  openTaskCount,
  selectActiveMembers,
} from '~redux/slices/membersSlice';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useRecord} from '../data/useRecord';

/** Returns the cached active members, ordered by name. */
export const useActiveMembers = () => useSelector(selectActiveMembers);

/** Returns a function from a member id to the cached name, or '' for an unknown id. */
export function useMemberName() {
  const entities = useSelector(members.selectEntities);
  return useCallback(id => entities[id]?.name ?? '', [entities]);
}

export const useIsDeactivated = id =>
  useSelector(state => members.selectEntities(state)[id]?.active === false);

export function useMember(id) {
  const {record, request} = useRecord(members, id);
  return {member: record, request};
}

export const useOpenTaskCount = id => useQuery(openTaskCount, id).data;

export const useMemberActions = () => useActions(memberActions);
