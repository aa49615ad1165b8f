export const createHistoryStore = db => ({
  listByRecord: (orgId, recordId) =>
    db.queryRows(
      `SELECT h.*, m.name AS member_name
       FROM history h LEFT JOIN members m ON m.id = h.member_id
       WHERE h.org_id = $1 AND h.record_id = $2
       ORDER BY h.created_at, h.id`,
      [orgId, recordId],
    ),

  insert: ({orgId, id, recordId, action, memberId, details, createdAt}) =>
    db.send(
      `INSERT INTO history (org_id, id, record_id, action, member_id, details, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        orgId,
        id,
        recordId,
        action,
        memberId,
        JSON.stringify(details),
        createdAt,
      ],
    ),
});
