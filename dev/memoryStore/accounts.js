import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';

export function createAccountStores(getTable) {
  const users = getTable('users');
  const codes = getTable('signInCodes');
  const devices = getTable('knownDevices');
  const sessions = getTable('sessions');
  const keys = getTable('idempotencyKeys');

  return {
    users: {
      find: id => users.find({id}),
      findByEmail: email => users.find({email}),
      findOrInsert: ({id, email}) =>
        users.find({email}) ?? users.insert({id, email, passwordHash: null}),
      savePasswordHash: (id, passwordHash) =>
        users.update({id}, {passwordHash}),
    },

    signInCodes: {
      replace: code =>
        codes.replace(_.pick(code, ['userId', 'allowance']), {
          ...code,
          attemptCount: 0,
        }),
      countAttempt(userId, allowance) {
        const match = {userId, allowance};
        const code = codes.find(match);
        if (code) {
          codes.update(match, {attemptCount: code.attemptCount + 1});
        }
        return codes.find(match);
      },
      remove: (userId, allowance, codeHash) =>
        codes.remove({userId, allowance, codeHash}),
    },

    knownDevices: {
      findByEmail: (email, deviceId) =>
        devices.find({userId: users.find({email})?.id, deviceId}),
      save: device =>
        devices.replace(_.pick(device, ['userId', 'deviceId']), device),
      removeOldest: (userId, keptCount) =>
        _.orderBy(devices.list({userId}), 'usedAt', 'desc')
          .slice(keptCount)
          .forEach(device => devices.remove(device)),
      removeIdleSince: instant =>
        devices.remove(device => device.usedAt < instant),
    },

    sessions: {
      findByAccessHash(accessHash) {
        const session = sessions.find({accessHash});
        const member =
          session && getTable('members').find({userId: session.userId});
        return (
          session && {
            ...session,
            member:
              member &&
              _.omit(member, ['billingRate', 'hourlyCost', 'earlierCosts']),
          }
        );
      },
      lockByFamilyHash: familyHash => sessions.find({familyHash}),
      listByUser: userId =>
        _.sortBy(sessions.list({userId}), ['refreshedAt', 'id']).reverse(),
      insert: sessions.insert,
      saveTokens: session => sessions.update({id: session.id}, session),
      remove: id => sessions.remove({id}),
      removeByUser: userId => sessions.remove({userId}),
      removeIdleSince: instant =>
        sessions.remove(session => session.refreshedAt < instant),
    },

    idempotencyKeys: {
      insert(row) {
        if (keys.find(_.pick(row, ['userId', 'key']))) {
          throw new Refusal('idempotency_key_reused');
        }
        keys.insert(row);
      },
      find: (userId, key) => keys.find({userId, key}),
      saveResponse: (userId, key, response) =>
        keys.update({userId, key}, {response}),
      clearResponses: userId =>
        keys.update(
          row => row.userId === userId && _.isEmpty(row.response?.leftovers),
          {response: null},
        ),
      removeCreatedBefore: instant =>
        keys.remove(row => row.createdAt < instant),
    },
  };
}
