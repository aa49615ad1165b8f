export const createSsoStore = db => ({
  findLink: ({issuer, subject}) =>
    db.queryRow('SELECT * FROM sso_links WHERE issuer = $1 AND subject = $2', [
      issuer,
      subject,
    ]),

  saveLink: ({issuer, subject, userId}) =>
    db.execute(
      `INSERT INTO sso_links (issuer, subject, user_id) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [issuer, subject, userId],
    ),

  /** Returns false if the token was used before. */
  async claimToken({tokenHash, expiresAt}) {
    const rowCount = await db.execute(
      `INSERT INTO used_id_tokens (token_hash, expires_at) VALUES ($1, $2)
       ON CONFLICT DO NOTHING`,
      [tokenHash, expiresAt],
    );
    return rowCount === 1;
  },

  removeTokensExpiredBefore: instant =>
    db.execute('DELETE FROM used_id_tokens WHERE expires_at < $1', [instant]),
});
