import {isAdmin} from '@kaambahi/domain/roles';
import {toContainsPattern, toRow} from './database.js';
import {selectAttachments} from './media.js';

const COLUMNS =
  'date, amount, description, billable, status, approver_id, reason';

export const IS_UNBILLED_EXPENSE =
  "x.status = 'approved' AND x.billable AND x.invoice_id IS NULL";

const SELECT_EXPENSES = `
  SELECT x.*, p.name AS project_name, p.member_ids AS project_member_ids,
    (SELECT name FROM members WHERE id = x.member_id) AS member_name,
    (SELECT name FROM members WHERE id = x.approver_id) AS approver_name,
    (SELECT number FROM documents WHERE id = x.invoice_id) AS invoice_number,
    ${selectAttachments('x.id')}
  FROM expenses x JOIN projects p ON p.id = x.project_id`;

const SELECT_UNBILLED = `
  SELECT id, date, description, amount FROM expenses x
  WHERE org_id = $1 AND project_id = $2 AND ${IS_UNBILLED_EXPENSE}
    AND ($3::date IS NULL OR date >= $3) AND ($4::date IS NULL OR date <= $4)
  ORDER BY date, id`;

export const createExpenseStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_EXPENSES} WHERE x.org_id = $1 AND x.id = $2`, [
      orgId,
      id,
    ]),

  lock: (orgId, id) =>
    db.send('SELECT FROM expenses WHERE org_id = $1 AND id = $2 FOR UPDATE', [
      orgId,
      id,
    ]),

  /** `viewerId` and the finance member `approver` limit it to what they may see and approve. */
  list: (orgId, filter) =>
    db.queryRows(
      `${SELECT_EXPENSES}
       WHERE x.org_id = $1
         AND ($2::uuid IS NULL OR (x.member_id = $2 AND $2 = ANY(p.member_ids)))
         AND ($3::uuid IS NULL OR (x.status = 'submitted'
           AND ($4 OR (x.member_id <> $3 AND $3 = ANY(p.member_ids)))))
         AND ($5::uuid IS NULL OR x.project_id = $5)
         AND ($6::uuid IS NULL OR x.member_id = $6)
         AND ($7::uuid IS NULL OR x.invoice_id = $7)
         AND ($8::text IS NULL OR x.status = $8)
         AND ($9::date IS NULL OR x.date >= $9)
         AND ($10::date IS NULL OR x.date <= $10)
         AND ($11::text IS NULL OR x.description ILIKE $11)
         AND ($12::date IS NULL OR (x.date, x.id) < ($12, $13))
       ORDER BY x.date DESC, x.id DESC LIMIT $14`,
      [
        orgId,
        filter.viewerId,
        filter.approver?.id,
        filter.approver && isAdmin(filter.approver),
        filter.projectId,
        filter.memberId,
        filter.invoiceId,
        filter.status,
        filter.from,
        filter.to,
        toContainsPattern(filter.q),
        filter.after?.date,
        filter.after?.id,
        filter.limit,
      ],
    ),

  listUnbilled: (orgId, {projectId, from, to}) =>
    db.queryPreparedRows(SELECT_UNBILLED, [orgId, projectId, from, to]),

  lockUnbilled: (orgId, {projectId, from, to}) =>
    db.queryPreparedRows(`${SELECT_UNBILLED} FOR NO KEY UPDATE`, [
      orgId,
      projectId,
      from,
      to,
    ]),

  insert: expense =>
    db.execute(
      `INSERT INTO expenses (org_id, id, project_id, member_id, ${COLUMNS})
       SELECT org_id, id, project_id, member_id, ${COLUMNS}
       FROM jsonb_populate_record(NULL::expenses, $1)`,
      [toRow(expense)],
    ),

  update: expense =>
    db.execute(
      `UPDATE expenses
       SET (${COLUMNS}) = (SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::expenses, $3))
       WHERE org_id = $1 AND id = $2`,
      [expense.orgId, expense.id, toRow(expense)],
    ),

  /** A null `invoiceId` frees the expenses. Returns `{memberId}` for each. */
  saveInvoiceId: (orgId, ids, invoiceId) =>
    db.queryRows(
      'UPDATE expenses SET invoice_id = $3 WHERE org_id = $1 AND id = ANY($2) RETURNING member_id',
      [orgId, ids, invoiceId],
    ),

  remove: (orgId, id) =>
    db.execute('DELETE FROM expenses WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),
});
