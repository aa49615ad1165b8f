import {toContainsPattern} from './database.js';

const SELECT_REPORT = `
  SELECT r.*, d.number AS invoice_number, d.balance AS invoice_balance, c.name AS client_name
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

  saveResolution: ({orgId, id, status, paymentId}) =>
    db.execute(
      'UPDATE payment_reports SET status = $3, payment_id = $4 WHERE org_id = $1 AND id = $2',
      [orgId, id, status, paymentId],
    ),
});
