import {toRow} from './database.js';

export const createPackLinkStore = db => ({
  find: (orgId, id) =>
    db.queryRow('SELECT * FROM pack_links WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),

  findByToken: token =>
    db.queryRow('SELECT * FROM pack_links WHERE token = $1', [token]),

  list: orgId =>
    db.queryRows(
      'SELECT * FROM pack_links WHERE org_id = $1 ORDER BY expires_at DESC, id DESC',
      [orgId],
    ),

  insert: link =>
    db.execute(
      'INSERT INTO pack_links SELECT * FROM jsonb_populate_record(NULL::pack_links, $1)',
      [toRow(link)],
    ),

  revoke: (orgId, id, revokedAt) =>
    db.send(
      'UPDATE pack_links SET revoked_at = $3 WHERE org_id = $1 AND id = $2 AND revoked_at IS NULL',
      [orgId, id, revokedAt],
    ),
});
