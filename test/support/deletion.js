import {createContext} from '../../server/operations/context.js';
import {eraseDueMembers} from '../../server/operations/deletion/erasure.js';

export const requestDeletion = (admin, {member}) =>
  admin.post('/deletion-requests', {memberId: member.id});

/** Runs the erasure task at the instant `now`. The server's clock stays, so access tokens remain valid. */
export const runErasure = (server, {orgId, eraseAfter}, now = eraseAfter) =>
  eraseDueMembers({...createContext(server.parts, {orgId}), now});
