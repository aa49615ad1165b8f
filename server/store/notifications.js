export const createNotificationStore = db => ({
  list: (memberId, {kinds, read, after, limit}) =>
    db.queryRows(
      `SELECT * FROM notifications
       WHERE member_id = $1 AND kind = ANY($2)
         AND ($3::boolean IS NULL OR read = $3)
         AND ($4::timestamptz IS NULL OR (created_at, id) < ($4, $5))
       ORDER BY created_at DESC, id DESC LIMIT $6`,
      [memberId, kinds, read, after?.createdAt, after?.id, limit],
    ),

  count: (memberId, kinds) =>
    db.queryRow(
      `SELECT count(*)::integer AS unread FROM notifications
       WHERE member_id = $1 AND kind = ANY($2) AND NOT read`,
      [memberId, kinds],
    ),

  insert: notification =>
    db.execute(
      `INSERT INTO notifications (org_id, id, member_id, actor_id, kind, record_id, params, read,
         created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      [
        notification.orgId,
        notification.id,
        notification.memberId,
        notification.actorId,
        notification.kind,
        notification.recordId,
        JSON.stringify(notification.params),
        notification.read,
        notification.createdAt,
      ],
    ),

  /** Returns the notification, or null. */
  markRead: (memberId, kinds, id) =>
    db.queryRow(
      `UPDATE notifications SET read = true
       WHERE member_id = $1 AND kind = ANY($2) AND id = $3 RETURNING *`,
      [memberId, kinds, id],
    ),

  markAllRead: memberId =>
    db.execute(
      'UPDATE notifications SET read = true WHERE member_id = $1 AND NOT read',
      [memberId],
    ),

  /** Returns the `memberId` of each changed row. A locked row is already being read or removed. */
  markReadByRecord: (orgId, {recordId, kinds, memberId, params = {}}) =>
    db.queryRows(
      `UPDATE notifications SET read = true
       WHERE id IN (
         SELECT id FROM notifications
         WHERE org_id = $1 AND NOT read AND record_id = $2 AND kind = ANY($3)
           AND ($4::uuid IS NULL OR member_id = $4) AND params @> $5
         FOR UPDATE SKIP LOCKED)
       RETURNING member_id`,
      [orgId, recordId, kinds, memberId, JSON.stringify(params)],
    ),

  /** Removes those about tasks in projects that the member is not on. */
  removeOutsideProjects: memberId =>
    db.execute(
      `DELETE FROM notifications n
       USING tasks t JOIN projects p ON p.id = t.project_id
       WHERE n.member_id = $1 AND n.org_id = p.org_id
         AND n.record_id = t.id::text AND $1 <> ALL(p.member_ids)`,
      [memberId],
    ),

  removeByMember: (orgId, memberId) =>
    db.execute(
      'DELETE FROM notifications WHERE org_id = $1 AND member_id = $2',
      [orgId, memberId],
    ),
});
