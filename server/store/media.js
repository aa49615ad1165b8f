export const createMediaStore = db => ({
  find: (orgId, id) =>
    db.queryRow('SELECT * FROM media WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),

  insert: ({orgId, id, contentType, bytes, createdAt}) =>
    db.execute(
      `INSERT INTO media (org_id, id, content_type, bytes, created_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [orgId, id, contentType, bytes, createdAt],
    ),

  removeUnusedPdfs: createdBefore =>
    db.execute(
      `DELETE FROM media m
       WHERE content_type = 'application/pdf' AND created_at < $1
         AND NOT EXISTS (SELECT FROM documents d WHERE d.pdf_url = '/media/' || m.id)`,
      [createdBefore],
    ),
});
