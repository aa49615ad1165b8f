export const createStatementStore = db => ({
  /** `paidBeforeImport` is the part of an imported invoice's `amountPaid` that has no payments. */
  listDocuments: (orgId, {clientId, to}) =>
    db.queryRows(
      `SELECT id, type, number, date, total, original_invoice ->> 'number' AS invoice_number,
         CASE WHEN is_imported THEN amount_paid - (
           SELECT coalesce(sum(p.amount), 0) FROM payments p
           WHERE p.invoice_id = d.id AND p.voided_at IS NULL
         ) ELSE 0.00 END AS paid_before_import
       FROM documents d
       WHERE org_id = $1 AND client_id = $2 AND date <= $3
         AND type IN ('invoice', 'credit_note') AND status NOT IN ('draft', 'cancelled')`,
      [orgId, clientId, to],
    ),

  /** Leaves out applied credit, which moves nothing between the two parties. */
  listAdjustments: (orgId, {clientId, to}) =>
    db.queryRows(
      `SELECT a.*, d.number AS invoice_number
       FROM adjustments a LEFT JOIN documents d ON d.id = a.invoice_id
       WHERE a.org_id = $1 AND a.client_id = $2 AND a.date <= $3
         AND a.kind <> 'credit' AND a.voided_at IS NULL`,
      [orgId, clientId, to],
    ),
});
