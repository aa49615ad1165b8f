// The tables that cascade from users in PostgreSQL.
const USER_TABLE_NAMES = [
  'sessions',
  'knownDevices',
  'signInCodes',
  'ssoLinks',
  'idempotencyKeys',
];

export const createErasureMethods = getTable => ({
  eraseUser(userId) {
    USER_TABLE_NAMES.forEach(name => getTable(name).remove({userId}));
    getTable('deletionRequests').update({userId}, {userId: null});
    getTable('users').remove({id: userId});
  },
  eraseMails(orgId, recipient) {
    const mails = getTable('mails');
    mails.remove({orgId, recipient});
    for (const {id, cc} of mails.list({orgId, cc: [recipient]})) {
      mails.update({id}, {cc: cc.filter(address => address !== recipient)});
    }
    getTable('notifications').remove({orgId, params: {recipient}});
  },
  eraseTimeEntryNotes: (orgId, memberId) =>
    getTable('timeEntries').update({orgId, memberId}, {note: null}),
  listStoredResponses: (orgId, memberId) =>
    getTable('idempotencyKeys').list(
      ({userId, response}) =>
        getTable('members').find({orgId, userId}) &&
        JSON.stringify(response)?.includes(memberId),
    ),
});
