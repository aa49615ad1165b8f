/** The records that deposits are matched against. */
export const createBankMatchingQueries = db => ({
  listClients: orgId =>
    db.queryRows(
      'SELECT id, name, tds_rate FROM clients WHERE org_id = $1 ORDER BY id',
      [orgId],
    ),

  listUnpaidInvoices: orgId =>
    db.queryRows(
      `SELECT d.id, d.client_id, d.number, d.date, d.subtotal, d.total, d.amount_tds, d.balance,
         d.is_imported,
         (SELECT coalesce(sum(n.subtotal), 0.00) FROM documents n
          WHERE n.original_invoice_id = d.id AND n.status = 'issued') AS credited_taxable
       FROM documents d WHERE d.org_id = $1 AND d.balance > 0 ORDER BY d.date, d.id`,
      [orgId],
    ),

  listUnlinkedPayments: (orgId, {from, to, invoiceIds}) =>
    db.queryRows(
      `SELECT p.id, p.client_id, p.invoice_id, d.number AS invoice_number, p.receipt_id, p.date,
         p.amount, p.tds, p.reference
       FROM payments p JOIN documents d ON d.id = p.invoice_id
       WHERE p.org_id = $1 AND p.voided_at IS NULL
         AND ($2::date IS NULL OR p.date BETWEEN $2 AND $3)
         AND ($4::uuid[] IS NULL OR p.invoice_id = ANY($4))
         AND NOT EXISTS (SELECT FROM bank_line_payments l WHERE l.payment_id = p.id)
       ORDER BY p.date, p.id`,
      [orgId, from, to, invoiceIds],
    ),

  listPayers: orgId =>
    db.queryRows(
      `SELECT DISTINCT payer_key, client_id FROM bank_lines
       WHERE org_id = $1 AND payer_key IS NOT NULL ORDER BY client_id`,
      [orgId],
    ),
});
