import _ from 'lodash';
import {revokeSession} from '../accounts/sessions.js';
import {announceChange} from '../changes.js';
import {requireRecord} from '../records.js';

/** Returns the caller's sessions, most recently used first. */
export async function listDevices({store, session: currentSession}) {
  const sessions = await store.sessions.listByUser(currentSession.userId);
  const items = sessions.map(session => ({
    ..._.pick(session, ['id', 'deviceName', 'createdAt', 'refreshedAt']),
    isCurrent: session.id === currentSession.id,
  }));
  // A session revoked during this request must not see or revoke the others.
  requireRecord(_.find(items, 'isCurrent'), 'unauthenticated');
  return {items, next: null};
}

async function revokeDevices(context, devices) {
  for (const {id} of devices) {
    await revokeSession(context, id);
  }
  announceChange(context, 'devices', {memberIds: [context.member.id]});
}

export async function signOutDevice(context, {id}) {
  const {items} = await listDevices(context);
  await revokeDevices(context, [requireRecord(_.find(items, {id}))]);
}

export async function signOutOtherDevices(context) {
  const {items} = await listDevices(context);
  await revokeDevices(context, _.reject(items, 'isCurrent'));
}
