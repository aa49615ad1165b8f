import _ from 'lodash';

export function createPackLinkStores(getTable) {
  const links = getTable('packLinks');

  return {
    packLinks: {
      find: (orgId, id) => links.find({orgId, id}),
      findByToken: token => links.find({token}),
      list: orgId =>
        _.sortBy(links.list({orgId}), ['expiresAt', 'id']).reverse(),
      insert: links.insert,
      revoke: (orgId, id, revokedAt) =>
        links.update({orgId, id, revokedAt: null}, {revokedAt}),
    },
  };
}
