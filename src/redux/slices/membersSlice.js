import {filterAndSort} from '@kaambahi/domain/listings/listing';
import {memberListing} from '@kaambahi/domain/listings/members';
import {createSelector} from '@reduxjs/toolkit';
import {createResource} from '../cache/resource';

export const members = createResource({
  name: 'members',
  listing: memberListing,
  cacheLimit: 500,
  getWorkingSetFilters: () => [{}],
});

export const selectActiveMembers = createSelector(
  members.selectEntities,
  entities => filterAndSort(memberListing, entities, {active: true}),
);
