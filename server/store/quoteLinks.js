export const createQuoteLinkStore = db => ({
  findByToken: token =>
    db.queryRow('SELECT * FROM quote_links WHERE token = $1', [token]),

  findByQuote: (orgId, quoteId) =>
    db.queryRow(
      'SELECT * FROM quote_links WHERE org_id = $1 AND quote_id = $2',
      [orgId, quoteId],
    ),

  insert: ({orgId, id, quoteId, token, createdAt}) =>
    db.execute(
      `INSERT INTO quote_links (org_id, id, quote_id, token, created_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [orgId, id, quoteId, token, createdAt],
    ),
});
