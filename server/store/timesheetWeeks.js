import _ from 'lodash';
import {toContainsPattern} from './database.js';

const SELECT_WEEK = `
  SELECT w.*, m.name AS member_name, a.name AS approver_name,
    (SELECT coalesce(json_agg(totals), '[]') FROM (
      SELECT project_id AS id, coalesce(sum(minutes), 0) AS minutes,
        coalesce(sum(minutes) FILTER (WHERE billable), 0) AS "billableMinutes"
      FROM time_entries WHERE week_id = w.id GROUP BY project_id) totals) AS projects
  FROM timesheet_weeks w
  JOIN members m ON m.id = w.member_id
  LEFT JOIN members a ON a.id = w.approver_id`;

/** Adds `name` and `memberIds` to each week's `projects`. A join would read a project again for every week. */
async function addProjectDetails(db, weeks) {
  const totals = _.flatMap(weeks, 'projects');
  const projects = await db.queryPreparedRows(
    'SELECT id, name, to_json(member_ids) AS member_ids FROM projects WHERE id = ANY($1)',
    [_.uniq(_.map(totals, 'id'))],
  );
  const projectsById = _.keyBy(projects, 'id');
  totals.forEach(total => Object.assign(total, projectsById[total.id]));
  return weeks;
}

export const createTimesheetWeekStore = db => ({
  /** Returns the week with its names and its totals by project. */
  async find(orgId, id) {
    const weeks = await db.queryPreparedRows(
      `${SELECT_WEEK} WHERE w.org_id = $1 AND w.id = $2`,
      [orgId, id],
    );
    const [week = null] = await addProjectDetails(db, weeks);
    return week;
  },

  findStatus: id =>
    db.queryRow('SELECT status FROM timesheet_weeks WHERE id = $1', [id]),

  /**
   * With `viewerId`, lists that member's weeks and those with time on the
   * projects of `managerId`. With `isPendingOnly`, lists only others' weeks in
   * which one of those projects is not signed off.
   */
  async list(orgId, filter) {
    const weeks = await db.queryRows(
      `${SELECT_WEEK}
       WHERE w.org_id = $1
         AND ($2::uuid IS NULL OR (w.member_id = $2 AND NOT $4)
           OR (w.member_id <> $3 AND EXISTS (
             SELECT FROM time_entries e JOIN projects p ON p.id = e.project_id
             WHERE e.week_id = w.id AND $3 = ANY(p.member_ids)
               AND NOT ($4 AND p.id = ANY(w.approved_project_ids)))))
         AND ($5::uuid IS NULL OR w.member_id = $5)
         AND ($6::text IS NULL OR w.status = $6)
         AND ($7::date IS NULL OR w.start_date >= $7)
         AND ($8::date IS NULL OR w.start_date <= $8)
         AND ($9::text IS NULL OR w.member_id IN (SELECT id FROM members WHERE name ILIKE $9))
         AND ($10::date IS NULL OR (w.start_date, w.member_id) < ($10, $11))
       ORDER BY w.start_date DESC, w.member_id DESC LIMIT $12`,
      [
        orgId,
        filter.viewerId,
        filter.managerId,
        filter.isPendingOnly,
        filter.memberId,
        filter.status,
        filter.from,
        filter.to,
        toContainsPattern(filter.q),
        filter.after?.startDate,
        filter.after?.memberId,
        filter.limit,
      ],
    );
    return addProjectDetails(db, weeks);
  },

  /** Lists active members whose week is not locked. With `managerId`, only those on their unarchived projects. */
  listUnsubmitted: (orgId, {startDate, managerId}) =>
    db.queryRows(
      `SELECT m.id AS member_id, m.name AS member_name, coalesce(w.status, 'open') AS status,
         (SELECT coalesce(sum(minutes), 0) FROM time_entries WHERE week_id = w.id) AS minutes,
         (SELECT min(created_at) FROM history
          WHERE record_id = m.id::text AND action = 'member_invited') AS invited_at,
         (SELECT max(created_at) FROM history
          WHERE record_id = m.id || to_char($2::date, '_IYYY-"W"IW') AND action = 'week_reminded') AS reminded_at,
         (SELECT min(start_date) FROM timesheet_weeks WHERE member_id = m.id) AS first_week_start
       FROM members m
       LEFT JOIN timesheet_weeks w ON w.member_id = m.id AND w.start_date = $2
       WHERE m.org_id = $1 AND m.active AND coalesce(w.status, 'open') IN ('open', 'rejected')
         AND ($3::uuid IS NULL OR EXISTS (
           SELECT FROM projects
           WHERE org_id = $1 AND status <> 'archived' AND member_ids @> ARRAY[$3, m.id]))`,
      [orgId, startDate, managerId],
    ),

  /** Lists the active admins, and the active managers of `projectIds`. */
  async listApproverIds(orgId, projectIds) {
    const {ids} = await db.queryRow(
      `SELECT coalesce(array_agg(m.id), '{}') AS ids FROM members m
       WHERE m.org_id = $1 AND m.active AND (m.role = 'admin' OR (m.role = 'manager'
         AND m.id IN (SELECT unnest(member_ids) FROM projects WHERE id = ANY($2))))`,
      [orgId, projectIds],
    );
    return ids;
  },

  save: week =>
    db.send(
      `INSERT INTO timesheet_weeks (org_id, id, member_id, start_date, status,
         approved_project_ids, approver_id, reason, previous_reason)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (id) DO UPDATE
       SET status = $5, approved_project_ids = $6, approver_id = $7, reason = $8,
         previous_reason = $9`,
      [
        week.orgId,
        week.id,
        week.memberId,
        week.startDate,
        week.status,
        week.approvedProjectIds,
        week.approverId,
        week.reason,
        week.previousReason,
      ],
    ),
});
