import {toContainsPattern} from './database.js';

const SELECT_PAYMENT = `
  SELECT p.*,
    (SELECT number FROM documents WHERE id = p.invoice_id) AS invoice_number,
    (SELECT name FROM clients WHERE id = p.client_id) AS client_name
  FROM payments p`;

const MATCHES_FILTER = `p.org_id = $1
  AND ($2::uuid IS NULL OR p.invoice_id = $2)
  AND ($3::uuid IS NULL OR p.client_id = $3)
  AND ($4::date IS NULL OR p.date >= $4)
  AND ($5::date IS NULL OR p.date <= $5)
  AND ($6::uuid IS NULL OR p.receipt_id = $6)
  AND ($7::date IS NULL OR (p.date, p.id) < ($7, $8))`;
const FIRST_PAGE = 'ORDER BY p.date DESC, p.id DESC LIMIT $9';

const LIST_PAYMENTS = `${SELECT_PAYMENT} WHERE ${MATCHES_FILTER} ${FIRST_PAGE}`;

// One page for each searched field, because an OR across three tables can use no index.
const SEARCH_PAYMENTS = `${SELECT_PAYMENT}
  WHERE p.id = ANY(ARRAY(
    (SELECT p.id FROM payments p WHERE ${MATCHES_FILTER} AND p.reference ILIKE $10 ${FIRST_PAGE})
    UNION ALL
    (SELECT p.id FROM payments p JOIN documents d ON d.id = p.invoice_id
     WHERE ${MATCHES_FILTER} AND d.number ILIKE $10 ${FIRST_PAGE})
    UNION ALL
    (SELECT p.id FROM payments p JOIN clients c ON c.id = p.client_id
     WHERE ${MATCHES_FILTER} AND c.name ILIKE $10 ${FIRST_PAGE})))
  ${FIRST_PAGE}`;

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
    db.queryRows(q ? SEARCH_PAYMENTS : LIST_PAYMENTS, [
      orgId,
      invoiceId,
      clientId,
      from,
      to,
      receiptId,
      after?.date,
      after?.id,
      limit,
      ...(q ? [toContainsPattern(q)] : []),
    ]),

  insert: payment =>
    db.send(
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
    db.send(
      'UPDATE payments SET voided_at = $3, void_reason = $4 WHERE org_id = $1 AND id = $2',
      [orgId, id, voidedAt, voidReason],
    ),
});
