import {createErasureMethods} from './erasure.js';

export const createDeletionRequestStore = db => ({
  ...createErasureMethods(db),

  find: (orgId, id) =>
    db.queryRow(
      'SELECT * FROM deletion_requests WHERE org_id = $1 AND id = $2',
      [orgId, id],
    ),

  list: (orgId, {status, memberId, after, limit}) =>
    db.queryRows(
      `SELECT * FROM deletion_requests
       WHERE org_id = $1
         AND ($2::text IS NULL OR status = $2)
         AND ($3::uuid IS NULL OR member_id = $3)
         AND ($4::uuid IS NULL OR id < $4)
       ORDER BY id DESC LIMIT $5`,
      [orgId, status, memberId, after?.id, limit],
    ),

  insert: deletionRequest =>
    db.execute(
      `INSERT INTO deletion_requests (org_id, id, member_id, user_id, requester_id, was_active,
         status, requested_at, erase_after)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      [
        deletionRequest.orgId,
        deletionRequest.id,
        deletionRequest.memberId,
        deletionRequest.userId,
        deletionRequest.requesterId,
        deletionRequest.wasActive,
        deletionRequest.status,
        deletionRequest.requestedAt,
        deletionRequest.eraseAfter,
      ],
    ),

  saveStatus: (orgId, id, status) =>
    db.execute(
      'UPDATE deletion_requests SET status = $3 WHERE org_id = $1 AND id = $2',
      [orgId, id, status],
    ),

  remove: (orgId, id) =>
    db.execute('DELETE FROM deletion_requests WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),
});
