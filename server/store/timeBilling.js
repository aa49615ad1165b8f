import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {createBilledTimeMethods} from './billedTime.js';

const FROM_UNBILLED_ENTRIES = `
  FROM time_entries e JOIN timesheet_weeks w ON w.id = e.week_id
  WHERE e.org_id = $1 AND e.billable AND NOT e.billed`;

const MATCHES_PROJECT_AND_PERIOD = `e.project_id = $2
  AND ($3::date IS NULL OR e.date >= $3) AND ($4::date IS NULL OR e.date <= $4)`;

const NAME_COLUMNS = `
  (SELECT name FROM members WHERE id = e.member_id) AS member_name,
  (SELECT title FROM tasks WHERE id = e.task_id) AS task_title`;

export const createTimeBillingStore = db => ({
  ...createBilledTimeMethods(db),

  /** Also locks the entries' weeks, so that none is reopened and edited before commit. */
  lockApprovedEntries: (orgId, {projectId, from, to}) =>
    db.queryRows(
      `SELECT e.id AS entry_id, e.member_id, e.task_id, e.date, e.minutes, ${NAME_COLUMNS}
       ${FROM_UNBILLED_ENTRIES} AND ${MATCHES_PROJECT_AND_PERIOD} AND w.status = 'approved'
       FOR NO KEY UPDATE OF e FOR SHARE OF w`,
      [orgId, projectId, from, to],
    ),

  /** Sums billable, unbilled time by member, task and `approved`. */
  sumUnbilled: (orgId, {projectId, from, to}) =>
    db.queryRows(
      `SELECT e.member_id, e.task_id, w.status = 'approved' AS approved,
         sum(e.minutes) AS minutes, ${NAME_COLUMNS}
       ${FROM_UNBILLED_ENTRIES} AND ${MATCHES_PROJECT_AND_PERIOD} AND e.minutes IS NOT NULL
       GROUP BY 1, 2, 3`,
      [orgId, projectId, from, to],
    ),

  /** Lists unarchived client projects with approved, unbilled `work`, summed by member and task. */
  listUnbilledProjects: (orgId, {to}) =>
    db.queryPreparedRows(
      `SELECT p.id, p.name, to_json(p.member_ids) AS member_ids, p.hourly_rate, p.member_rates,
         (SELECT name FROM clients WHERE id = p.client_id) AS client_name,
         json_agg(s) AS work
       FROM projects p, LATERAL (
         SELECT e.member_id AS "memberId", e.task_id AS "taskId", sum(e.minutes) AS minutes
         FROM time_entries e
         WHERE e.org_id = $1 AND e.project_id = p.id AND e.billable AND NOT e.billed
           AND e.date <= $2
           -- Few weeks are unapproved, so this is faster than a join.
           AND e.week_id NOT IN (
             SELECT id FROM timesheet_weeks
             WHERE org_id = $1 AND status IN ('open', 'submitted', 'rejected'))
         GROUP BY 1, 2) s
       WHERE p.org_id = $1 AND p.client_id IS NOT NULL AND p.status <> 'archived'
       GROUP BY p.id`,
      [orgId, to],
    ),

  /** Returns the project's last uncancelled document that has billed time. */
  findLatestInvoice: (orgId, projectId) =>
    db.queryRow(
      `SELECT lines, tax_treatment FROM documents d
       WHERE org_id = $1 AND project_id = $2 AND status <> 'cancelled'
         AND EXISTS (SELECT FROM billed_time WHERE document_id = d.id)
       ORDER BY date DESC, id DESC LIMIT 1`,
      [orgId, projectId],
    ),

  /** As findLatestInvoice, over every project. */
  findLatestInvoiceOfAnyProject: orgId =>
    db.queryRow(
      `SELECT lines, tax_treatment FROM documents d
       WHERE org_id = $1 AND type = 'invoice' AND status <> 'cancelled'
         AND EXISTS (SELECT FROM billed_time WHERE document_id = d.id)
       ORDER BY date DESC, id DESC LIMIT 1`,
      [orgId],
    ),

  findAcceptedQuote: (orgId, projectId) =>
    db.queryRow(
      `SELECT lines, tax_treatment FROM documents
       WHERE org_id = $1 AND project_id = $2 AND type = 'quote' AND status = 'accepted'
       ORDER BY date DESC, id DESC LIMIT 1`,
      [orgId, projectId],
    ),

  listDrafts: (orgId, projectId) =>
    db.queryRows(
      "SELECT lines FROM documents WHERE org_id = $1 AND project_id = $2 AND status = 'draft'",
      [orgId, projectId],
    ),

  /** Sums the taxable value of the project's invoices, less its credit notes. */
  sumRevenue: (orgId, projectId) =>
    db.queryRow(
      `SELECT coalesce(sum(CASE type WHEN 'credit_note' THEN -subtotal ELSE subtotal END), 0.00)
         AS revenue
       FROM documents
       WHERE org_id = $1 AND project_id = $2 AND status = ANY($3) AND NOT is_imported`,
      [orgId, projectId, ISSUED_STATUSES],
    ),
});
