import {memberListing} from '@kaambahi/domain/listings/members';
import _ from 'lodash';
import {selectPage} from './table.js';

export function createOrganisationStores(getTable) {
  const organisations = getTable('organisations');
  const members = getTable('members');
  const history = getTable('history');
  const findOrganisation = id => organisations.find({id});

  return {
    organisations: {
      find: findOrganisation,
      lock: findOrganisation,
      lockShared: findOrganisation,
      findByGstin: gstin => organisations.find({gstin}),
      listAll: () => organisations.list(),
      saveClosing: (id, closing) => organisations.update({id}, closing),
      insert: organisation =>
        organisations.insert({
          ...organisation,
          closedThrough: null,
          closings: [],
        }),
      update: organisation =>
        organisations.update({id: organisation.id}, organisation),
    },

    members: {
      find: (orgId, id) => members.find({orgId, id}),
      findByUser: userId => members.find({userId}),
      list: (orgId, filter) =>
        selectPage(memberListing, members.list({orgId}), filter),
      listInvited: orgId =>
        members
          .list({orgId})
          .filter(
            ({userId}) =>
              getTable('users').find({id: userId, passwordHash: null}) &&
              !getTable('ssoLinks').find({userId}),
          ),
      insert: members.insert,
      update: member => members.update({id: member.id}, member),
    },

    history: {
      listByRecord: (orgId, recordId) =>
        _.sortBy(history.list({orgId, recordId}), 'createdAt').map(event => ({
          ...event,
          memberName: members.find({id: event.memberId})?.name ?? null,
        })),
      insert: history.insert,
    },
  };
}
