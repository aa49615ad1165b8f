// Each sum takes `{projectId?, from?, to?}`.
const matchFilter = dateColumn => `($2::uuid IS NULL OR project_id = $2)
  AND ($3::date IS NULL OR ${dateColumn} >= $3) AND ($4::date IS NULL OR ${dateColumn} <= $4)`;

export const createCostStore = db => ({
  /** Sums by project, member and the period between two of the sorted `splitDates`. `date` is that period's first day. */
  sumMinutes: (orgId, {projectId, from, to}, splitDates) =>
    db.queryRows(
      `SELECT m.id AS member_id, e.*
       FROM members m, LATERAL (
         SELECT project_id, sum(minutes) AS minutes,
           coalesce(($5::date[])[width_bucket(date, $5)], '0001-01-01') AS date
         FROM time_entries
         WHERE member_id = m.id AND minutes IS NOT NULL AND ${matchFilter('date')}
         GROUP BY project_id, width_bucket(date, $5)) e
       WHERE m.org_id = $1`,
      [orgId, projectId, from, to, splitDates],
    ),

  sumExpenses: (orgId, {projectId, from, to}) =>
    db.queryRows(
      `SELECT project_id, sum(amount) AS amount FROM expenses
       WHERE org_id = $1 AND status = 'approved' AND ${matchFilter('date')}
       GROUP BY project_id`,
      [orgId, projectId, from, to],
    ),

  sumErased: (orgId, {projectId, from, to}) =>
    db.queryRows(
      `SELECT project_id, sum(minutes) AS minutes, sum(cost) AS cost FROM erased_costs
       WHERE org_id = $1 AND ${matchFilter('month_start')}
       GROUP BY project_id`,
      [orgId, projectId, from, to],
    ),

  addErased: (orgId, monthlyCosts) =>
    db.execute(
      `INSERT INTO erased_costs AS c (org_id, project_id, month_start, minutes, cost)
       SELECT $1, * FROM json_to_recordset($2)
         AS r("projectId" uuid, "monthStart" date, minutes integer, cost numeric)
       ON CONFLICT (org_id, project_id, month_start)
       DO UPDATE SET minutes = c.minutes + excluded.minutes, cost = c.cost + excluded.cost`,
      [orgId, JSON.stringify(monthlyCosts)],
    ),
});
