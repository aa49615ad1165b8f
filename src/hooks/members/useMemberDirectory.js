import {memberListing} from '@kaambahi/domain/listings/members';
import {isErased} from '@kaambahi/domain/members/erasure';
import _ from 'lodash';
import {members} from '~redux/slices/membersSlice';
import {useRecordList} from '../data/useRecordList';

const FILTERS = {
  active: member => member.active,
  invited: member => member.isInvited,
  deactivated: member => !member.active && !isErased(member),
};

/** Returns the members under `filterKey` that match `query`, and the count under each key. */
export function useMemberDirectory(filterKey, query) {
  const list = useRecordList(members, {}, {loadsAllPages: true});
  const groups = _.mapValues(FILTERS, filter => list.records.filter(filter));
  const records = groups[filterKey].filter(member =>
    memberListing.matchesFilter(member, {q: query.trim()}),
  );
  return {list: {...list, records}, counts: _.mapValues(groups, 'length')};
}
