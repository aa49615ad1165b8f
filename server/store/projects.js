import {OPEN_PROJECT_STATUSES} from '@kaambahi/domain/projects/status';
import {toRow} from './database.js';
import {matchEveryWord, toWordPatterns} from './searchWords.js';

const SELECT_PROJECTS = `SELECT p.*, c.name AS client_name, coalesce(c.currency, 'INR') AS currency
  FROM projects p LEFT JOIN clients c ON c.id = p.client_id`;
const SELECT_PROJECT = `${SELECT_PROJECTS} WHERE p.org_id = $1 AND p.id = $2`;

const COLUMNS = `client_id, name, status, status_before_archive, member_ids, budget_hours,
  billing_type, included_hours, billable_from, hourly_rate, member_rates, start_date, end_date,
  po_number`;

export const createProjectStore = db => ({
  find: (orgId, id) => db.queryRow(SELECT_PROJECT, [orgId, id]),

  lock: (orgId, id) =>
    db.queryRow(
      'SELECT * FROM projects WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE',
      [orgId, id],
    ),

  lockShared: (orgId, id) =>
    db.queryRow(
      'SELECT * FROM projects WHERE org_id = $1 AND id = $2 FOR SHARE',
      [orgId, id],
    ),

  list: (
    orgId,
    {status, open, clientId, memberId, viewerId, q, after, limit},
  ) =>
    db.queryRows(
      `${SELECT_PROJECTS}
       WHERE p.org_id = $1
         AND ($2::text IS NULL OR p.status = $2)
         AND ($3::boolean IS NULL OR (p.status = ANY($4)) = $3)
         AND ($5::uuid IS NULL OR p.client_id = $5)
         AND ($6::uuid IS NULL OR $6 = ANY(p.member_ids))
         AND ($7::uuid IS NULL OR $7 = ANY(p.member_ids))
         AND ${matchEveryWord(q, '$8', word => `p.name ILIKE ${word} OR c.name ILIKE ${word}`)}
         AND ($9::text IS NULL OR (lower(p.name) COLLATE "C", p.id) > (lower($9), $10))
       ORDER BY lower(p.name) COLLATE "C", p.id LIMIT $11`,
      [
        orgId,
        status,
        open,
        OPEN_PROJECT_STATUSES,
        clientId,
        memberId,
        viewerId,
        toWordPatterns(q),
        after?.name,
        after?.id,
        limit,
      ],
    ),

  countByStatus: (orgId, {viewerId}) =>
    db.queryRows(
      `SELECT status, count(*) FROM projects
       WHERE org_id = $1 AND ($2::uuid IS NULL OR $2 = ANY(member_ids))
       GROUP BY status`,
      [orgId, viewerId],
    ),

  sumLoggedMinutes: (orgId, ids) =>
    db.queryRows(
      `SELECT project_id, sum(minutes) AS minutes FROM time_entries
       WHERE org_id = $1 AND project_id = ANY($2)
       GROUP BY project_id`,
      [orgId, ids],
    ),

  insert: project =>
    db.execute(
      `INSERT INTO projects (org_id, id, ${COLUMNS})
       SELECT org_id, id, ${COLUMNS} FROM jsonb_populate_record(NULL::projects, $1)`,
      [toRow(project)],
    ),

  update: project =>
    db.execute(
      `UPDATE projects
       SET (${COLUMNS}) = (SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::projects, $3))
       WHERE org_id = $1 AND id = $2`,
      [project.orgId, project.id, toRow(project)],
    ),
});
