export const createImportedFileStore = db => ({
  insert: ({id, orgId, kind, fileName, memberId, createdAt}) =>
    db.execute(
      `INSERT INTO imports (id, org_id, kind, file_name, member_id, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [id, orgId, kind, fileName, memberId, createdAt],
    ),
});
