export const createAccountLinkStore = db => ({
  findByToken: token =>
    db.queryRow(
      'SELECT * FROM account_links WHERE token = $1 AND revoked_at IS NULL',
      [token],
    ),

  lockByClient: clientId =>
    db.execute(
      "SELECT pg_advisory_xact_lock(hashtextextended('account_links:' || $1, 0))",
      [clientId],
    ),

  /** Includes revoked links. */
  listByClient: (orgId, clientId) =>
    db.queryRows(
      'SELECT * FROM account_links WHERE org_id = $1 AND client_id = $2',
      [orgId, clientId],
    ),

  insert: ({orgId, id, clientId, token, createdAt}) =>
    db.execute(
      `INSERT INTO account_links (org_id, id, client_id, token, created_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [orgId, id, clientId, token, createdAt],
    ),

  revoke: ({orgId, id}, revokedAt) =>
    db.execute(
      'UPDATE account_links SET revoked_at = $3 WHERE org_id = $1 AND id = $2',
      [orgId, id, revokedAt],
    ),
});
