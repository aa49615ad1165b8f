export const createGstReturnStore = db => ({
  /** Lists numbered invoices and credit notes. A note's `invoiceDate` and `invoiceTotal` are its invoice's. */
  listDocuments: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT d.id, d.type, d.status, d.number, d.date, d.client_id, d.is_imported,
         d.place_of_supply, d.tax_treatment, d.total, d.lines, d.tax_summary,
         d.seller ->> 'gstin' AS seller_gstin, d.buyer ->> 'gstin' AS buyer_gstin,
         d.buyer ->> 'name' AS buyer_name,
         coalesce((d.original_invoice ->> 'date')::date, d.date) AS invoice_date,
         coalesce((SELECT total FROM documents WHERE id = d.original_invoice_id), d.total)
           AS invoice_total
       FROM documents d
       WHERE d.org_id = $1 AND d.date BETWEEN $2 AND $3
         AND d.type IN ('invoice', 'credit_note') AND d.status <> 'draft'
       ORDER BY d.date, length(d.number), d.number COLLATE "C"`,
      [orgId, from, to],
    ),

  async listFiledMonths(orgId) {
    const rows = await db.queryRows(
      'SELECT month FROM filed_months WHERE org_id = $1 ORDER BY month',
      [orgId],
    );
    return rows.map(row => row.month);
  },

  findFiledMonth: (orgId, month) =>
    db.queryRow('SELECT * FROM filed_months WHERE org_id = $1 AND month = $2', [
      orgId,
      month,
    ]),

  insertFiledMonths: (orgId, months) =>
    db.execute(
      'INSERT INTO filed_months (org_id, month) SELECT $1, unnest($2::text[])',
      [orgId, months],
    ),

  removeFiledMonths: (orgId, months) =>
    db.execute(
      'DELETE FROM filed_months WHERE org_id = $1 AND month = ANY($2)',
      [orgId, months],
    ),
});
