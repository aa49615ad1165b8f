import {selectClientIdsByName} from './clients.js';
import {toContainsPattern} from './database.js';

const SELECT_PAYMENT = `
  SELECT p.id, p.org_id, p.invoice_id, p.client_id, p.amount, p.date, p.method, p.reference,
    p.gateway_link_id, p.voided_at, p.void_reason, p.tds, p.receipt_id,
    (SELECT number FROM documents WHERE id = p.invoice_id) AS invoice_number,
    (SELECT name FROM clients WHERE id = p.client_id) AS client_name
  FROM payments p`;

const LIST_PAYMENTS = `${SELECT_PAYMENT}
  WHERE p.org_id = $1
    AND ($2::uuid IS NULL OR p.invoice_id = $2)
    AND ($3::uuid IS NULL OR p.client_id = $3)
    AND ($4::date IS NULL OR p.date >= $4)
    AND ($5::date IS NULL OR p.date <= $5)
    AND ($6::uuid IS NULL OR p.receipt_id = $6)
    AND ($7::date IS NULL OR (p.date, p.id) < ($7, $8))
    AND ($10::text IS NULL OR p.search_text LIKE lower($10) OR p.client_id = ANY($11))
  ORDER BY p.date DESC, p.id DESC LIMIT $9`;

/** Returns an array literal. As a subquery, the ids would be compared one by one for every payment. */
async function findClientIdArray(db, orgId, pattern) {
  const {ids} = await db.queryRow(
    `SELECT ARRAY(${selectClientIdsByName('$2')})::text AS ids`,
    [orgId, pattern],
  );
  return ids;
}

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

  async list(
    orgId,
    {invoiceId, clientId, receiptId, from, to, q, after, limit},
  ) {
    const pattern = toContainsPattern(q);
    return db.queryRows(LIST_PAYMENTS, [
      orgId,
      invoiceId,
      clientId,
      from,
      to,
      receiptId,
      after?.date,
      after?.id,
      limit,
      pattern,
      pattern && (await findClientIdArray(db, orgId, pattern)),
    ]);
  },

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
