import {toContainsPattern} from './database.js';

const SELECT_ENTRY = `
  SELECT e.*,
    (SELECT name FROM projects WHERE id = e.project_id) AS project_name,
    (SELECT title FROM tasks WHERE id = e.task_id) AS task_title
  FROM time_entries e`;

const toValues = entry => [
  entry.orgId,
  entry.id,
  entry.memberId,
  entry.projectId,
  entry.taskId,
  entry.date,
  entry.minutes,
  entry.note,
  entry.billable,
  entry.weekId,
  entry.timerStartedAt,
  entry.autoStopped,
];

export const createTimeEntryStore = db => ({
  /** Serialises every write to one member's entries and weeks, until the transaction ends. */
  lockMember: memberId =>
    db.send(
      "SELECT pg_advisory_xact_lock(hashtext('time_entries'), hashtext($1))",
      [memberId],
    ),

  find: (orgId, id) =>
    db.queryRow(`${SELECT_ENTRY} WHERE e.org_id = $1 AND e.id = $2`, [
      orgId,
      id,
    ]),

  findRunning: memberId =>
    db.queryRow(
      `${SELECT_ENTRY} WHERE e.member_id = $1 AND e.minutes IS NULL`,
      [memberId],
    ),

  /** With `viewerId`, lists that member's entries and those on the projects of `managerId`. */
  list: (orgId, filter) =>
    db.queryRows(
      `${SELECT_ENTRY}
       WHERE e.org_id = $1
         AND ($2::uuid IS NULL OR e.member_id = $2 OR ($3::uuid IS NOT NULL AND e.project_id IN (
           SELECT id FROM projects WHERE org_id = $1 AND $3 = ANY(member_ids))))
         AND ($4::uuid IS NULL OR e.member_id = $4)
         AND ($5::uuid IS NULL OR e.project_id = $5)
         AND ($6::uuid IS NULL OR e.task_id = $6)
         AND ($7::text IS NULL OR e.week_id = $7)
         AND ($8::date IS NULL OR e.date = $8)
         AND ($9::date IS NULL OR e.date >= $9)
         AND ($10::date IS NULL OR e.date <= $10)
         AND ($11::boolean IS NULL OR e.billable = $11)
         AND ($12::boolean IS NULL OR (e.minutes IS NULL) = $12)
         AND ($13::text IS NULL OR e.note ILIKE $13)
         AND ($14::date IS NULL OR (e.date, e.id) < ($14, $15))
       ORDER BY e.date DESC, e.id DESC LIMIT $16`,
      [
        orgId,
        filter.viewerId,
        filter.managerId,
        filter.memberId,
        filter.projectId,
        filter.taskId,
        filter.weekId,
        filter.date,
        filter.from,
        filter.to,
        filter.billable,
        filter.running,
        toContainsPattern(filter.q),
        filter.after?.date,
        filter.after?.id,
        filter.limit,
      ],
    ),

  /** Returns the `status` of the entry's week and the day's other `loggedMinutes`, or null without a week. */
  findDay: ({weekId, date, id}) =>
    db.queryRow(
      `SELECT status,
         (SELECT coalesce(sum(minutes) FILTER (WHERE date = $2 AND id <> $3), 0)
          FROM time_entries WHERE week_id = w.id) AS logged_minutes
       FROM timesheet_weeks w WHERE id = $1`,
      [weekId, date, id],
    ),

  sumByMember: (orgId, projectId, taskId) =>
    db.queryRows(
      `SELECT member_id, sum(minutes) AS minutes,
         coalesce(sum(minutes) FILTER (WHERE billable), 0) AS billable_minutes
       FROM time_entries
       WHERE org_id = $1 AND project_id = $2 AND minutes IS NOT NULL
         AND ($3::uuid IS NULL OR task_id = $3)
       GROUP BY member_id`,
      [orgId, projectId, taskId],
    ),

  insert: entry =>
    db.send(
      `INSERT INTO time_entries (org_id, id, member_id, project_id, task_id, date, minutes, note,
         billable, week_id, timer_started_at, auto_stopped)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
      toValues(entry),
    ),

  update: entry =>
    db.send(
      `UPDATE time_entries SET project_id = $4, task_id = $5, date = $6, minutes = $7, note = $8,
         billable = $9, week_id = $10, timer_started_at = $11, auto_stopped = $12
       WHERE org_id = $1 AND id = $2 AND member_id = $3`,
      toValues(entry),
    ),

  remove: ({memberId, id}) =>
    db.send('DELETE FROM time_entries WHERE member_id = $1 AND id = $2', [
      memberId,
      id,
    ]),
});
