import {toContainsPattern} from './database.js';

const SELECT_ADJUSTMENT = `
  SELECT a.*, i.number AS invoice_number, n.number AS credit_note_number, n.original_invoice_id
  FROM adjustments a
  LEFT JOIN documents i ON i.id = a.invoice_id
  LEFT JOIN documents n ON n.id = a.credit_note_id`;

export const createAdjustmentStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_ADJUSTMENT} WHERE a.org_id = $1 AND a.id = $2`, [
      orgId,
      id,
    ]),

  list: (orgId, filter) =>
    db.queryRows(
      `${SELECT_ADJUSTMENT}
       WHERE a.org_id = $1
         AND ($2::uuid IS NULL OR a.invoice_id = $2)
         AND ($3::uuid IS NULL OR a.credit_note_id = $3)
         AND ($4::uuid IS NULL OR a.client_id = $4)
         AND ($5::date IS NULL OR a.date >= $5)
         AND ($6::date IS NULL OR a.date <= $6)
         AND ($7::text IS NULL OR a.reference ILIKE $7 OR i.number ILIKE $7 OR n.number ILIKE $7)
         AND ($8::date IS NULL OR (a.date, a.id) < ($8, $9))
       ORDER BY a.date DESC, a.id DESC LIMIT $10`,
      [
        orgId,
        filter.invoiceId,
        filter.creditNoteId,
        filter.clientId,
        filter.from,
        filter.to,
        toContainsPattern(filter.q),
        filter.after?.date,
        filter.after?.id,
        filter.limit,
      ],
    ),

  listActiveByCreditNote: (orgId, creditNoteId) =>
    db.queryRows(
      `${SELECT_ADJUSTMENT} WHERE a.org_id = $1 AND a.credit_note_id = $2 AND a.voided_at IS NULL`,
      [orgId, creditNoteId],
    ),

  insert: adjustment =>
    db.execute(
      `INSERT INTO adjustments (org_id, id, client_id, kind, invoice_id, credit_note_id, amount,
         date, method, reference, reason)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
      [
        adjustment.orgId,
        adjustment.id,
        adjustment.clientId,
        adjustment.kind,
        adjustment.invoiceId,
        adjustment.creditNoteId,
        adjustment.amount,
        adjustment.date,
        adjustment.method,
        adjustment.reference,
        adjustment.reason,
      ],
    ),

  saveVoid: ({orgId, id, voidedAt, voidReason}) =>
    db.execute(
      'UPDATE adjustments SET voided_at = $3, void_reason = $4 WHERE org_id = $1 AND id = $2',
      [orgId, id, voidedAt, voidReason],
    ),
});
