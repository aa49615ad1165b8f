const toTokenValues = session => [
  session.id,
  session.accessHash,
  session.accessExpiresAt,
  session.refreshHash,
  session.previousRefreshHash,
  session.refreshedAt,
];

export const createSessionStore = db => ({
  /** Returns the session with its `member`, which is null before setup. */
  findByAccessHash: accessHash =>
    db.queryRow(
      `SELECT s.id, s.user_id, s.access_expires_at,
         (SELECT json_build_object('id', m.id, 'orgId', m.org_id, 'userId', m.user_id,
            'name', m.name, 'email', m.email, 'role', m.role, 'active', m.active,
            'version', m.version)
          FROM members m WHERE m.user_id = s.user_id) AS member
       FROM sessions s WHERE s.access_hash = $1`,
      [accessHash],
    ),

  lockByFamilyHash: familyHash =>
    db.queryRow('SELECT * FROM sessions WHERE family_hash = $1 FOR UPDATE', [
      familyHash,
    ]),

  listByUser: userId =>
    db.queryRows(
      'SELECT * FROM sessions WHERE user_id = $1 ORDER BY refreshed_at DESC, id DESC',
      [userId],
    ),

  insert: session =>
    db.execute(
      `INSERT INTO sessions (id, access_hash, access_expires_at, refresh_hash,
         previous_refresh_hash, refreshed_at, user_id, device_name, family_hash, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
      [
        ...toTokenValues(session),
        session.userId,
        session.deviceName,
        session.familyHash,
        session.createdAt,
      ],
    ),

  saveTokens: session =>
    db.execute(
      `UPDATE sessions SET access_hash = $2, access_expires_at = $3, refresh_hash = $4,
         previous_refresh_hash = $5, refreshed_at = $6
       WHERE id = $1`,
      toTokenValues(session),
    ),

  remove: id => db.execute('DELETE FROM sessions WHERE id = $1', [id]),

  removeByUser: userId =>
    db.execute('DELETE FROM sessions WHERE user_id = $1', [userId]),

  removeIdleSince: instant =>
    db.execute('DELETE FROM sessions WHERE refreshed_at < $1', [instant]),
});
