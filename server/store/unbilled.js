import {IS_UNBILLED_EXPENSE} from './expenses.js';

const FROM_UNBILLED_ENTRIES = `
  FROM time_entries e JOIN timesheet_weeks w ON w.id = e.week_id
  WHERE e.org_id = $1 AND e.billable AND NOT e.billed`;

const MATCHES_PROJECT_AND_PERIOD = `e.project_id = $2
  AND ($3::date IS NULL OR e.date >= $3) AND ($4::date IS NULL OR e.date <= $4)`;

const BILLING_RATE =
  '(SELECT billing_rate::text FROM members WHERE id = e.member_id)';

const WORK_COLUMNS = `
  (SELECT name FROM members WHERE id = e.member_id) AS member_name,
  (SELECT title FROM tasks WHERE id = e.task_id) AS task_title,
  ${BILLING_RATE} AS billing_rate`;

/** Sums a retainer's months. Each argument is an SQL expression. Billed entries count also after `to`. */
const selectMonths = ({projectId, from, to}) => `
  SELECT date_trunc('month', e.date::timestamp)::date AS "monthStart",
    coalesce(sum(e.minutes) FILTER (WHERE e.billed OR w.status = 'approved'), 0) AS minutes,
    coalesce(sum(e.minutes) FILTER (WHERE NOT e.billed AND w.status = 'approved'), 0)
      AS "unbilledMinutes",
    coalesce(sum(b.minutes), 0) AS "billedMinutes",
    coalesce(sum(e.minutes) FILTER (WHERE NOT e.billed AND w.status <> 'approved'), 0)
      AS "pendingMinutes"
  FROM time_entries e JOIN timesheet_weeks w ON w.id = e.week_id
    LEFT JOIN billed_time b ON b.entry_id = e.id AND NOT b.released
  WHERE e.org_id = $1 AND e.project_id = ${projectId} AND e.billable AND e.minutes IS NOT NULL
    AND e.date >= coalesce(${from}, '-infinity'::date)
    AND (e.billed OR e.date <= coalesce(${to}, 'infinity'::date))
  GROUP BY 1 ORDER BY 1`;

// The subqueries of listUnbilledProjects, for the project `p` and the period from $2 to $3.
const PROJECT_WORK = `
  SELECT e.member_id AS "memberId", e.task_id AS "taskId", sum(e.minutes) AS minutes,
    CASE WHEN p.hourly_rate IS NULL THEN ${BILLING_RATE} END AS "billingRate"
  FROM time_entries e
  WHERE e.org_id = $1 AND e.project_id = p.id AND e.billable AND NOT e.billed
    AND e.date <= $3 AND (e.date >= greatest($2::date, p.billable_from)) IS NOT FALSE
    -- Few weeks are unapproved, so this is faster than a join.
    AND e.week_id NOT IN (
      SELECT id FROM timesheet_weeks
      WHERE org_id = $1 AND status IN ('open', 'submitted', 'rejected'))
  GROUP BY 1, 2`;

const PROJECT_MONTHS = selectMonths({
  projectId: 'p.id',
  from: "greatest(date_trunc('month', $2::date::timestamp)::date, p.billable_from)",
  to: '$3',
});

const PROJECT_EXPENSES = `
  SELECT x.id, x.date, x.description, x.amount::text FROM expenses x
  WHERE x.org_id = $1 AND x.project_id = p.id AND ${IS_UNBILLED_EXPENSE}
    AND ($2::date IS NULL OR x.date >= $2) AND x.date <= $3
  ORDER BY x.date, x.id`;

/** The array is null if it would be empty. */
const selectArrayIf = (condition, query) =>
  `CASE WHEN ${condition} THEN (SELECT json_agg(s) FROM (${query}) s) END`;

export const createUnbilledMethods = db => ({
  /** Also locks the entries' weeks, so that none is reopened and edited before commit. */
  lockApprovedEntries: (orgId, {projectId, from, to}) =>
    db.queryRows(
      `SELECT e.id AS entry_id, e.member_id, e.task_id, e.date, e.minutes, ${WORK_COLUMNS}
       ${FROM_UNBILLED_ENTRIES} AND ${MATCHES_PROJECT_AND_PERIOD} AND w.status = 'approved'
       FOR NO KEY UPDATE OF e FOR SHARE OF w`,
      [orgId, projectId, from, to],
    ),

  /** Sums billable, unbilled time by member, task and `approved`. */
  sumUnbilled: (orgId, {projectId, from, to}) =>
    db.queryRows(
      `SELECT e.member_id, e.task_id, w.status = 'approved' AS approved,
         sum(e.minutes) AS minutes, ${WORK_COLUMNS}
       ${FROM_UNBILLED_ENTRIES} AND ${MATCHES_PROJECT_AND_PERIOD} AND e.minutes IS NOT NULL
       GROUP BY 1, 2, 3`,
      [orgId, projectId, from, to],
    ),

  sumMonths: (orgId, {projectId, from, to}) =>
    db.queryRows(selectMonths({projectId: '$2', from: '$3', to: '$4'}), [
      orgId,
      projectId,
      from,
      to,
    ]),

  /** Lists the unarchived client projects that have unbilled `work`, `months` or `expenses`, each with all three. */
  listUnbilledProjects: (orgId, {from, to}) =>
    db.queryPreparedRows(
      `SELECT p.id, p.name, to_json(p.member_ids) AS member_ids, p.billing_type, p.included_hours,
         p.hourly_rate, p.member_rates, p.client_id, c.name AS client_name, c.currency,
         coalesce(u.work, '[]') AS work, coalesce(u.months, '[]') AS months,
         coalesce(u.expenses, '[]') AS expenses
       FROM projects p,
       -- Without each LIMIT, the planner would build the arrays twice and read every client.
       LATERAL (
         SELECT ${selectArrayIf("p.billing_type = 'hourly'", PROJECT_WORK)} AS work,
           ${selectArrayIf("p.billing_type = 'retainer'", PROJECT_MONTHS)} AS months,
           ${selectArrayIf('EXISTS (SELECT FROM expenses WHERE org_id = $1)', PROJECT_EXPENSES)} AS expenses
         LIMIT 1) u,
       LATERAL (SELECT name, currency FROM clients WHERE id = p.client_id LIMIT 1) c
       WHERE p.org_id = $1 AND p.client_id IS NOT NULL AND p.status <> 'archived'
         AND coalesce(u.work, u.months, u.expenses) IS NOT NULL`,
      [orgId, from, to],
    ),
});
