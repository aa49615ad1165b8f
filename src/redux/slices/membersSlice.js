import {filterAndSort} from '@kaambahi/domain/listings/listing';
import {memberListing} from '@kaambahi/domain/listings/members';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {createQuery} from '../cache/queries';
import {sendWrite} from '../cache/requests';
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

export const selectInactiveMemberIds = createSelector(
  members.selectEntities,
  entities => _.map(_.reject(entities, 'active'), 'id'),
);

export const openTaskCount = createQuery({
  name: 'openTaskCount',
  dependsOn: ['tasks'],
  request: async (services, id) =>
    (await services.members.countOpenTasks(id)).count,
});

export const memberActions = {
  inviteMember: fields => members.saveRecord(service => service.create(fields)),
  updateMember: (id, changes) =>
    members.saveRecord(service => service.update(id, changes)),
  resendInvitation: id =>
    members.saveRecord(service => service.resendInvitation(id)),
  reassignOpenTasks: (id, fields) =>
    sendWrite(['tasks', 'projects'], services =>
      services.members.reassignOpenTasks(id, fields),
    ),
};
