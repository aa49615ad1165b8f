import {toContainsPattern} from './database.js';

const SELECT_REPORT = `
  SELECT r.*, d.number AS invoice_number, d.balance AS invoice_balance, c.name AS client_name,
    d.client_id, d.currency, (SELECT id FROM documents WHERE replaces_id = d.id) AS replacement_id
  FROM payment_reports r
  JOIN documents d ON d.id = r.invoice_id
  JOIN clients c ON c.id = d.client_id`;

export const createPaymentReportStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_REPORT} WHERE r.org_id = $1 AND r.id = $2`, [
      orgId,
      id,
    ]),

  list: (orgId, {status, invoiceId, q, after, limit}) =>
    db.queryRows(
      `${SELECT_REPORT}
       WHERE r.org_id = $1
         AND ($2::text IS NULL OR r.status = $2)
         AND ($3::uuid IS NULL OR r.invoice_id = $3)
         AND ($4::text IS NULL OR r.reference ILIKE $4 OR d.number ILIKE $4 OR c.name ILIKE $4)
         AND ($5::timestamptz IS NULL OR (r.created_at, r.id) > ($5, $6))
       ORDER BY r.created_at, r.id LIMIT $7`,
      [
        orgId,
        status,
        invoiceId,
        toContainsPattern(q),
        after?.createdAt,
        after?.id,
        limit,
      ],
    ),

  insert: report =>
    db.execute(
      `INSERT INTO payment_reports (org_id, id, link_id, invoice_id, amount, date, reference,
         status, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      [
        report.orgId,
        report.id,
        report.linkId,
        report.invoiceId,
        report.amount,
        report.date,
        report.reference,
        report.status,
        report.createdAt,
      ],
    ),

  listWaitingByClient: (orgId, clientId) =>
    db.queryPreparedRows(
      `${SELECT_REPORT} WHERE r.org_id = $1 AND r.status = 'waiting' AND d.client_id = $2
       ORDER BY r.created_at, r.id`,
      [orgId, clientId],
    ),

  saveResolution: ({orgId, id, status, receiptId, paymentId}) =>
    db.execute(
      `UPDATE payment_reports SET status = $3, receipt_id = $4, payment_id = $5
       WHERE org_id = $1 AND id = $2`,
      [orgId, id, status, receiptId, paymentId],
    ),

  moveWaiting: (orgId, fromInvoiceId, toInvoiceId) =>
    db.execute(
      `UPDATE payment_reports SET invoice_id = $3
       WHERE org_id = $1 AND invoice_id = $2 AND status = 'waiting'`,
      [orgId, fromInvoiceId, toInvoiceId],
    ),
});
