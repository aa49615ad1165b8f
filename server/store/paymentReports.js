import {toContainsPattern, toRow} from './database.js';

const COLUMNS = `org_id, id, link_id, invoice_id, amount, tds, date, reference, status, created_at`;

const SELECT_REPORT = `
  SELECT r.*, d.number AS invoice_number, d.balance AS invoice_balance, c.name AS client_name,
    d.client_id, d.currency, (SELECT id FROM documents WHERE replaces_id = d.id) AS replacement_id,
    (SELECT json_agg(json_build_object('invoiceId', i.id, 'invoiceNumber', i.number,
       'amount', a.amount::text, 'tds', a.tds::text) ORDER BY i.date, i.id)
     FROM reported_allocations a JOIN documents i ON i.id = a.invoice_id
     WHERE a.report_id = r.id) AS allocations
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
         AND ($3::uuid IS NULL
           OR EXISTS (SELECT FROM reported_allocations WHERE report_id = r.id AND invoice_id = $3))
         AND ($4::text IS NULL OR r.reference ILIKE $4 OR c.name ILIKE $4
           OR EXISTS (SELECT FROM reported_allocations a JOIN documents i ON i.id = a.invoice_id
                      WHERE a.report_id = r.id AND i.number ILIKE $4))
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
      `WITH report AS (
         INSERT INTO payment_reports (${COLUMNS})
         SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::payment_reports, $1)
         RETURNING org_id, id)
       INSERT INTO reported_allocations (org_id, report_id, invoice_id, amount, tds)
       SELECT report.org_id, report.id, a.invoice_id, a.amount, a.tds
       FROM report, jsonb_populate_recordset(NULL::reported_allocations, $2) a`,
      [toRow(report), JSON.stringify(report.allocations.map(toRow))],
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
      `WITH moved_allocations AS (
         UPDATE reported_allocations a SET invoice_id = $3 FROM payment_reports r
         WHERE a.org_id = $1 AND a.invoice_id = $2 AND r.id = a.report_id AND r.status = 'waiting')
       UPDATE payment_reports SET invoice_id = $3
       WHERE org_id = $1 AND invoice_id = $2 AND status = 'waiting'`,
      [orgId, fromInvoiceId, toInvoiceId],
    ),
});
