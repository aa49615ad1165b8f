import {toRow} from './database.js';

const MUTABLE_COLUMNS = `sender_id, recipient, cc, params, subject, document_ids, status, failure_reason,
  failure_detail, dispatched_at, requeue_count, created_at`;
const COLUMNS = `org_id, id, kind, ${MUTABLE_COLUMNS}`;
const SELECT_MAILS = `SELECT ${COLUMNS} FROM mails`;

export const createMailStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_MAILS} WHERE org_id = $1 AND id = $2`, [orgId, id]),

  /** Take it before a client's reminder lock, and before any invoice lock. */
  lock: (orgId, id) =>
    db.queryRow(
      `${SELECT_MAILS} WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE`,
      [orgId, id],
    ),

  listUndelivered: (orgId, {kinds, recipient, after, limit}) =>
    db.queryRows(
      `${SELECT_MAILS}
       WHERE org_id = $1 AND status IN ('waiting', 'failed') AND failure_reason IS NOT NULL
         AND ($2::text[] IS NULL OR kind = ANY($2))
         AND ($3::text IS NULL OR recipient = $3)
         AND ($4::uuid IS NULL OR id < $4)
       ORDER BY id DESC LIMIT $5`,
      [orgId, kinds, recipient, after?.id, limit],
    ),

  /** Waiting mails that were queued, or last dispatched, before `instant`. */
  lockWaitingSince: (orgId, instant) =>
    db.queryRows(
      `${SELECT_MAILS}
       WHERE org_id = $1 AND status = 'waiting' AND coalesce(dispatched_at, created_at) < $2
       ORDER BY id FOR NO KEY UPDATE`,
      [orgId, instant],
    ),

  lockHeld: (orgId, documentIds) =>
    db.queryRows(
      `${SELECT_MAILS}
       WHERE org_id = $1 AND status = 'held' AND document_ids && $2
       ORDER BY id FOR NO KEY UPDATE`,
      [orgId, documentIds],
    ),

  insert: mail =>
    db.execute(
      `INSERT INTO mails (${COLUMNS})
       SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::mails, $1)`,
      [toRow(mail)],
    ),

  update: mail =>
    db.execute(
      `UPDATE mails
       SET (${MUTABLE_COLUMNS}) = (SELECT ${MUTABLE_COLUMNS} FROM jsonb_populate_record(NULL::mails, $3))
       WHERE org_id = $1 AND id = $2`,
      [mail.orgId, mail.id, toRow(mail)],
    ),
});
