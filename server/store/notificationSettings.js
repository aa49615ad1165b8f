import {toRow} from './database.js';

const MUTABLE_COLUMNS = 'digest_enabled, muted_kinds, last_digest_date';
const COLUMNS = `org_id, member_id, ${MUTABLE_COLUMNS}`;

export const createNotificationSettingsStore = db => ({
  find: (orgId, memberId) =>
    db.queryRow(
      `SELECT ${COLUMNS} FROM notification_settings WHERE org_id = $1 AND member_id = $2`,
      [orgId, memberId],
    ),

  /** Returns the member's locked row, which is `defaults` if they had none. */
  lockOrInsert: defaults =>
    db.queryRow(
      `INSERT INTO notification_settings (${COLUMNS})
       SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::notification_settings, $1)
       ON CONFLICT (member_id) DO UPDATE SET org_id = excluded.org_id
       RETURNING ${COLUMNS}`,
      [toRow(defaults)],
    ),

  /** Returns the `id` of each of `memberIds` who is active and has not muted `kind`. */
  listRecipients: (orgId, memberIds, kind) =>
    db.queryPreparedRows(
      `SELECT id FROM members m
       WHERE org_id = $1 AND id = ANY($2) AND active AND NOT EXISTS (
         SELECT FROM notification_settings WHERE member_id = m.id AND $3 = ANY(muted_kinds))`,
      [orgId, memberIds, kind],
    ),

  update: settings =>
    db.execute(
      `UPDATE notification_settings
       SET (${MUTABLE_COLUMNS}) =
         (SELECT ${MUTABLE_COLUMNS} FROM jsonb_populate_record(NULL::notification_settings, $3))
       WHERE org_id = $1 AND member_id = $2`,
      [settings.orgId, settings.memberId, toRow(settings)],
    ),

  remove: (orgId, memberId) =>
    db.execute(
      'DELETE FROM notification_settings WHERE org_id = $1 AND member_id = $2',
      [orgId, memberId],
    ),
});
