import {memberListing} from '@kaambahi/domain/listings/members';
import _ from 'lodash';
import {members} from '~redux/slices/membersSlice';
import {useRecordList} from '../data/useRecordList';

const FILTERS = {
  active: member => member.active,
  invited: member => member.isInvited,
  // Erased members stay listed, because they may have left tasks and unsubmitted weeks.
  deactivated: member => !member.active,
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
