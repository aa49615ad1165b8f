import {toRow} from './database.js';

export const createQuestionStore = db => ({
  /** Oldest first, each with its comment's `body` and `createdAt`. */
  listByInvoice: (orgId, invoiceId) =>
    db.queryRows(
      `SELECT q.*, c.body, c.created_at FROM questions q JOIN comments c ON c.id = q.id
       WHERE q.org_id = $1 AND q.invoice_id = $2 ORDER BY c.created_at, c.id`,
      [orgId, invoiceId],
    ),

  listUnanswered: orgId =>
    db.queryRows(
      'SELECT * FROM questions WHERE org_id = $1 AND answer_date IS NULL',
      [orgId],
    ),

  insert: question =>
    db.execute(
      'INSERT INTO questions SELECT * FROM jsonb_populate_record(NULL::questions, $1)',
      [toRow(question)],
    ),

  moveUnanswered: (orgId, invoiceId, newInvoiceId) =>
    db.execute(
      `UPDATE questions SET invoice_id = $3
       WHERE org_id = $1 AND invoice_id = $2 AND answer_date IS NULL`,
      [orgId, invoiceId, newInvoiceId],
    ),

  saveAnswerDate: (orgId, id, answerDate) =>
    db.execute(
      'UPDATE questions SET answer_date = $3 WHERE org_id = $1 AND id = $2',
      [orgId, id, answerDate],
    ),
});
