export const createTdsStore = db => ({
  /** Calendar quarters have the same bounds as tax quarters. `date` is a day in the quarter. */
  sumByClientAndQuarter: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT c.id, c.name, c.gstin, p.date, p.tds, p.received, p.payment_count
       FROM (
         SELECT client_id, date_trunc('quarter', date::timestamp)::date AS date, sum(tds) AS tds,
           sum(amount) AS received, count(*) AS payment_count
         FROM payments
         WHERE org_id = $1 AND date BETWEEN $2 AND $3 AND tds > 0 AND voided_at IS NULL
         GROUP BY 1, 2
       ) p
       JOIN clients c ON c.id = p.client_id`,
      [orgId, from, to],
    ),
});
