import {OPEN_PROJECT_STATUSES} from '@kaambahi/domain/projects/status';
import {selectChecklist} from './checklistItems.js';
import {toRow} from './database.js';
import {matchEveryWord, toWordPatterns} from './searchWords.js';

const SELECT_TASKS = `SELECT t.id, t.org_id, t.project_id, t.title, t.description, t.assignee_id,
    t.status, t.priority, t.due_date, t.completed_at, t.sort_order AS "order",
    p.name AS project_name, p.status AS project_status, ${selectChecklist('t.id')}
  FROM tasks t JOIN projects p ON p.id = t.project_id`;
const SELECT_TASK = `${SELECT_TASKS} WHERE t.org_id = $1 AND t.id = $2`;

const CHANGEABLE_COLUMNS =
  'title, description, assignee_id, status, priority, due_date, completed_at, sort_order';
const COLUMNS = `org_id, id, project_id, ${CHANGEABLE_COLUMNS}`;

const toTaskRow = task => toRow({...task, sortOrder: task.order});

export const createTaskStore = db => ({
  find: (orgId, id) => db.queryRow(SELECT_TASK, [orgId, id]),

  // FOR UPDATE also waits for a time entry that is being added to the task.
  lock: (orgId, id) =>
    db.queryRow(`${SELECT_TASK} FOR UPDATE OF t`, [orgId, id]),

  list: (orgId, filter) =>
    db.queryRows(
      `${SELECT_TASKS}
       WHERE t.org_id = $1
         AND ($2::uuid IS NULL OR t.project_id = $2)
         AND ($3::uuid IS NULL OR t.assignee_id = $3)
         AND ($4::text IS NULL OR t.status = $4)
         AND ($5::boolean IS NULL OR (t.status <> 'done' AND p.status = ANY($7)) = $5)
         AND ($6::boolean IS NULL OR (p.status = ANY($7)) = $6)
         AND ($8::uuid IS NULL OR $8 = ANY(p.member_ids))
         AND ${matchEveryWord(filter.q, '$9', word => `t.title ILIKE ${word}`)}
         AND ($10::float8 IS NULL OR (t.sort_order, t.id) > ($10, $11))
       ORDER BY t.sort_order, t.id LIMIT $12`,
      [
        orgId,
        filter.projectId,
        filter.assigneeId,
        filter.status,
        filter.open,
        filter.projectOpen,
        OPEN_PROJECT_STATUSES,
        filter.viewerId,
        toWordPatterns(filter.q),
        filter.after?.order,
        filter.after?.id,
        filter.limit,
      ],
    ),

  findLastInColumn: (orgId, {projectId, status}) =>
    db.queryRow(
      `${SELECT_TASKS} WHERE t.org_id = $1 AND t.project_id = $2 AND t.status = $3
       ORDER BY t.sort_order DESC LIMIT 1`,
      [orgId, projectId, status],
    ),

  hasTimeEntries: async (orgId, id) =>
    (await db.execute(
      'SELECT 1 FROM time_entries WHERE org_id = $1 AND task_id = $2 LIMIT 1',
      [orgId, id],
    )) > 0,

  insertMany: tasks =>
    db.execute(
      `INSERT INTO tasks (${COLUMNS})
       SELECT ${COLUMNS} FROM jsonb_populate_recordset(NULL::tasks, $1)`,
      [JSON.stringify(tasks.map(toTaskRow))],
    ),

  update: task =>
    db.execute(
      `UPDATE tasks
       SET (${CHANGEABLE_COLUMNS}) = (SELECT ${CHANGEABLE_COLUMNS} FROM jsonb_populate_record(NULL::tasks, $3))
       WHERE org_id = $1 AND id = $2`,
      [task.orgId, task.id, toTaskRow(task)],
    ),

  unassignUnfinished: (orgId, projectId, assigneeIds) =>
    db.execute(
      `UPDATE tasks SET assignee_id = NULL
       WHERE org_id = $1 AND project_id = $2 AND assignee_id = ANY($3) AND status <> 'done'`,
      [orgId, projectId, assigneeIds],
    ),

  remove: (orgId, id) =>
    db.execute('DELETE FROM tasks WHERE org_id = $1 AND id = $2', [orgId, id]),
});
