const METADATA_COLUMNS =
  'id, org_id, owner_type, owner_id, name, content_type, size, position, created_at';

/** Builds the select-list item `attachments`, for the record whose id is in `ownerIdColumn`. */
export const selectAttachments = ownerIdColumn => `
  (SELECT coalesce(json_agg(json_build_object('url', '/media/' || media.id, 'name', media.name,
     'contentType', media.content_type, 'size', media.size) ORDER BY media.position), '[]')
   FROM media WHERE media.owner_id = ${ownerIdColumn}) AS attachments`;

export const createMediaStore = db => ({
  /** The only method that returns `bytes`. */
  find: (orgId, id) =>
    db.queryRow('SELECT * FROM media WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),

  lock: (orgId, id) =>
    db.queryRow(
      `SELECT ${METADATA_COLUMNS} FROM media WHERE org_id = $1 AND id = $2 FOR UPDATE`,
      [orgId, id],
    ),

  list: (orgId, {ownerId}) =>
    db.queryRows(
      `SELECT ${METADATA_COLUMNS} FROM media
       WHERE org_id = $1 AND ($2::uuid IS NULL OR owner_id = $2) ORDER BY position, id`,
      [orgId, ownerId],
    ),

  /** Makes the organisation's uploads wait for each other until the transaction ends. */
  lockStorage: orgId =>
    db.send(
      "SELECT pg_advisory_xact_lock(hashtextextended('media:' || $1, 0))",
      [orgId],
    ),

  sumSizesByOwnerType: orgId =>
    db.queryPreparedRows(
      'SELECT owner_type, sum(size)::float8 AS size FROM media WHERE org_id = $1 GROUP BY owner_type',
      [orgId],
    ),

  insert: ({
    orgId,
    id,
    ownerType,
    ownerId,
    name,
    contentType,
    bytes,
    createdAt,
  }) =>
    db.execute(
      `INSERT INTO media (org_id, id, owner_type, owner_id, name, content_type, bytes, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
      [orgId, id, ownerType, ownerId, name, contentType, bytes, createdAt],
    ),

  /** Without `bytes`, the stored ones stay. */
  saveOwner: ({orgId, id, ownerType, ownerId, position, bytes}) =>
    db.execute(
      `UPDATE media SET owner_type = $3, owner_id = $4, position = $5, bytes = coalesce($6, bytes)
       WHERE org_id = $1 AND id = $2`,
      [orgId, id, ownerType, ownerId, position, bytes],
    ),

  removeMany: (orgId, ids) =>
    db.send('DELETE FROM media WHERE org_id = $1 AND id = ANY($2)', [
      orgId,
      ids,
    ]),

  /** Removes the uploads that no record took, and the PDFs that their document has dropped. */
  removeUnused: createdBefore =>
    db.execute(
      `DELETE FROM media m
       WHERE created_at < $1 AND (owner_type = 'members' OR owner_type = 'documents'
         AND NOT EXISTS (SELECT FROM documents WHERE id = m.owner_id AND pdf_url = '/media/' || m.id))`,
      [createdBefore],
    ),
});
