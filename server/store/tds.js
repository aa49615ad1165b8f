export const createTdsStore = db => ({
  /** Calendar quarters have the same bounds as tax quarters. `date` is a day in the quarter. */
  sumByClientAndQuarter: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT c.id, c.name, c.gstin, min(p.date) AS date, sum(p.tds) AS tds,
         sum(p.amount) AS received, count(*) AS payment_count
       FROM payments p JOIN clients c ON c.id = p.client_id
       WHERE p.org_id = $1 AND p.date BETWEEN $2 AND $3 AND p.tds > 0 AND p.voided_at IS NULL
       GROUP BY c.id, date_trunc('quarter', p.date::timestamp)`,
      [orgId, from, to],
    ),
});
