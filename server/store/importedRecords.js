import {OPENING_BALANCE} from './imports.js';

/** The invoices, opening money and deposits that imports created. */
export const createImportedRecordStore = db => ({
  /** Leaves out cancelled invoices. */
  listInvoices: (orgId, importId) =>
    db.queryRows(
      `SELECT d.id, d.number, d.date, d.balance, d.balance_inr, d.currency,
         d.buyer ->> 'name' AS client_name, ${OPENING_BALANCE},
         EXISTS (SELECT FROM reported_allocations a JOIN payment_reports r ON r.id = a.report_id
                 WHERE a.invoice_id = d.id AND r.status = 'waiting') AS has_waiting_report
       FROM documents d
       WHERE d.org_id = $1 AND d.import_id = $2 AND d.status <> 'cancelled' ORDER BY d.id`,
      [orgId, importId],
    ),

  cancelInvoices: (orgId, ids) =>
    db.execute(
      `UPDATE documents SET status = 'cancelled', balance = 0, balance_inr = 0
       WHERE org_id = $1 AND id = ANY($2)`,
      [orgId, ids],
    ),

  /** Includes voided receipts. Without `importId`, lists those of every import. */
  listOpeningMoney: (orgId, importId) =>
    db.queryRows(
      `SELECT r.*, (SELECT name FROM clients WHERE id = r.client_id) AS client_name,
         (SELECT undone_at IS NOT NULL FROM imports WHERE id = r.import_id) AS is_import_undone
       FROM receipts r
       WHERE org_id = $1 AND import_id IS NOT NULL AND ($2::uuid IS NULL OR import_id = $2)
       ORDER BY id`,
      [orgId, importId],
    ),

  /** Lists, in rupees, the standing payments and refunds from opening money that fall in the range's returns. */
  listOpeningUses: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT a.id, a.kind, a.return_date AS date, a.amount_inr AS amount, a.receipt_id,
         r.opening_kind, r.reference,
         (SELECT name FROM clients WHERE id = a.client_id) AS client_name,
         (SELECT number FROM documents WHERE id = a.invoice_id) AS invoice_number
       FROM allocations a JOIN receipts r ON r.id = a.receipt_id
       WHERE a.org_id = $1 AND a.return_date BETWEEN $2 AND $3 AND a.voided_at IS NULL
         AND r.import_id IS NOT NULL
       ORDER BY a.return_date, a.id`,
      [orgId, from, to],
    ),

  listDeposits: (orgId, importId) =>
    db.queryRows(
      `SELECT id, date, amount, narration, status,
         EXISTS (SELECT FROM receipts WHERE bank_line_id = b.id) AS has_receipts
       FROM bank_lines b WHERE org_id = $1 AND import_id = $2 ORDER BY id`,
      [orgId, importId],
    ),

  removeDeposits: (orgId, ids) =>
    db.execute('DELETE FROM bank_lines WHERE org_id = $1 AND id = ANY($2)', [
      orgId,
      ids,
    ]),
});
