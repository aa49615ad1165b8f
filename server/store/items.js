import {toContainsPattern} from './database.js';

const toValues = item => [
  item.orgId,
  item.id,
  item.name,
  item.kind,
  item.unit,
  item.unitPrice,
  item.hsnSac,
  item.gstRate,
  item.active,
];

export const createItemStore = db => ({
  find: (orgId, id) =>
    db.queryRow('SELECT * FROM items WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),

  lock: (orgId, id) =>
    db.queryRow(
      'SELECT * FROM items WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE',
      [orgId, id],
    ),

  listByIds: (orgId, ids) =>
    db.queryRows('SELECT * FROM items WHERE org_id = $1 AND id = ANY($2)', [
      orgId,
      ids,
    ]),

  list: (orgId, {active, kind, q, after, limit}) =>
    db.queryRows(
      `SELECT * FROM items
       WHERE org_id = $1
         AND ($2::boolean IS NULL OR active = $2)
         AND ($3::text IS NULL OR kind = $3)
         AND ($4::text IS NULL OR name ILIKE $4 OR hsn_sac LIKE $4)
         AND ($5::text IS NULL OR (lower(name) COLLATE "C", id) > (lower($5), $6))
       ORDER BY lower(name) COLLATE "C", id LIMIT $7`,
      [
        orgId,
        active,
        kind,
        toContainsPattern(q),
        after?.name,
        after?.id,
        limit,
      ],
    ),

  count: orgId =>
    db.queryRow(
      `SELECT count(*) FILTER (WHERE active) AS active,
         count(*) FILTER (WHERE NOT active) AS inactive
       FROM items WHERE org_id = $1`,
      [orgId],
    ),

  insert: item =>
    db.execute(
      `INSERT INTO items (org_id, id, name, kind, unit, unit_price, hsn_sac, gst_rate, active)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      toValues(item),
    ),

  update: item =>
    db.execute(
      `UPDATE items SET name = $3, kind = $4, unit = $5, unit_price = $6, hsn_sac = $7,
         gst_rate = $8, active = $9
       WHERE org_id = $1 AND id = $2`,
      toValues(item),
    ),
});
