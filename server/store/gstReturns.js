export const createGstReturnStore = db => ({
  /** Lists numbered invoices and credit notes. A note's `invoiceDate`, `invoiceTotal` and `invoiceLines` are its invoice's. */
  listDocuments: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT d.id, d.type, d.status, d.number, d.date, d.client_id, d.is_imported,
         d.place_of_supply, d.tax_treatment, d.supply_type, d.tax_option, d.currency, d.lines,
         d.total_inr, d.tax_summary_inr, d.total AS currency_total, d.exchange_rate, d.due_date,
         d.seller ->> 'gstin' AS seller_gstin, d.buyer ->> 'gstin' AS buyer_gstin,
         d.buyer ->> 'name' AS buyer_name, d.buyer ->> 'stateCode' AS buyer_state_code,
         d.buyer ->> 'country' AS buyer_country, d.original_invoice ->> 'number' AS invoice_number,
         coalesce((d.original_invoice ->> 'date')::date, d.date) AS invoice_date,
         coalesce((SELECT total FROM documents WHERE id = d.original_invoice_id), d.total)
           AS invoice_total,
         d.original_invoice_id,
         (SELECT lines FROM documents WHERE id = d.original_invoice_id) AS invoice_lines
       FROM documents d
       WHERE d.org_id = $1 AND d.date BETWEEN $2 AND $3
         AND d.type IN ('invoice', 'credit_note') AND d.status <> 'draft'
       ORDER BY d.date, length(d.number), d.number COLLATE "C"`,
      [orgId, from, to],
    ),

  listCodes: (orgId, documentIds) =>
    db.queryRows(
      'SELECT * FROM return_codes WHERE org_id = $1 AND document_id = ANY($2)',
      [orgId, documentIds],
    ),

  saveCode: (orgId, {documentId, lineNumbers, hsnSac}) =>
    db.send(
      `INSERT INTO return_codes (org_id, document_id, line_number, hsn_sac)
       SELECT $1, $2, unnest($3::integer[]), $4
       ON CONFLICT (org_id, document_id, line_number)
         DO UPDATE SET hsn_sac = $4, revision = return_codes.revision + 1`,
      [orgId, documentId, lineNumbers, hsnSac],
    ),

  listExportedMonths: (orgId, months) =>
    db.queryRows(
      'SELECT * FROM exported_months WHERE org_id = $1 AND month = ANY($2) ORDER BY month',
      [orgId, months],
    ),

  saveExportedMonth: (orgId, {month, gstin, revision, exportedAt}) =>
    db.send(
      `INSERT INTO exported_months (org_id, month, gstin, revision, exported_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (org_id, month) DO UPDATE SET gstin = $3, revision = $4, exported_at = $5`,
      [orgId, month, gstin, revision, exportedAt],
    ),

  async listFiledMonths(orgId) {
    const rows = await db.queryRows(
      'SELECT month FROM filed_months WHERE org_id = $1 ORDER BY month',
      [orgId],
    );
    return rows.map(row => row.month);
  },

  listFilings: orgId =>
    db.queryRows(
      'SELECT month, form FROM filed_months WHERE org_id = $1 ORDER BY month',
      [orgId],
    ),

  findFiledMonth: (orgId, month) =>
    db.queryRow('SELECT * FROM filed_months WHERE org_id = $1 AND month = $2', [
      orgId,
      month,
    ]),

  insertFiledMonths: (orgId, months, form) =>
    db.execute(
      'INSERT INTO filed_months (org_id, month, form) SELECT $1, unnest($2::text[]), $3',
      [orgId, months, form],
    ),

  removeFiledMonths: (orgId, months) =>
    db.execute(
      'DELETE FROM filed_months WHERE org_id = $1 AND month = ANY($2)',
      [orgId, months],
    ),
});
