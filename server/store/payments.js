import {toContainsPattern} from './database.js';

const SELECT_PAYMENT = `
  SELECT p.*, d.number AS invoice_number, c.name AS client_name
  FROM payments p
  JOIN documents d ON d.id = p.invoice_id
  JOIN clients c ON c.id = p.client_id`;

export const createPaymentStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_PAYMENT} WHERE p.org_id = $1 AND p.id = $2`, [
      orgId,
      id,
    ]),

  lock: (orgId, id) =>
    db.queryRow(
      `${SELECT_PAYMENT} WHERE p.org_id = $1 AND p.id = $2 FOR NO KEY UPDATE OF p`,
      [orgId, id],
    ),

  list: (orgId, {invoiceId, clientId, receiptId, from, to, q, after, limit}) =>
    db.queryRows(
      `${SELECT_PAYMENT}
       WHERE p.org_id = $1
         AND ($2::uuid IS NULL OR p.invoice_id = $2)
         AND ($3::uuid IS NULL OR p.client_id = $3)
         AND ($4::date IS NULL OR p.date >= $4)
         AND ($5::date IS NULL OR p.date <= $5)
         AND ($6::text IS NULL OR p.reference ILIKE $6 OR d.number ILIKE $6 OR c.name ILIKE $6)
         AND ($7::date IS NULL OR (p.date, p.id) < ($7, $8))
         AND ($10::uuid IS NULL OR p.receipt_id = $10)
       ORDER BY p.date DESC, p.id DESC LIMIT $9`,
      [
        orgId,
        invoiceId,
        clientId,
        from,
        to,
        toContainsPattern(q),
        after?.date,
        after?.id,
        limit,
        receiptId,
      ],
    ),

  insert: payment =>
    db.execute(
      `INSERT INTO payments (org_id, id, invoice_id, client_id, amount, date, method, reference,
         gateway_link_id, tds, receipt_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
      [
        payment.orgId,
        payment.id,
        payment.invoiceId,
        payment.clientId,
        payment.amount,
        payment.date,
        payment.method,
        payment.reference,
        payment.gatewayLinkId,
        payment.tds,
        payment.receiptId,
      ],
    ),

  saveVoid: ({orgId, id, voidedAt, voidReason}) =>
    db.execute(
      'UPDATE payments SET voided_at = $3, void_reason = $4 WHERE org_id = $1 AND id = $2',
      [orgId, id, voidedAt, voidReason],
    ),
});
