import {toRow} from './database.js';

/** Builds the select-list item `checklist`, for the task whose id is in `taskIdColumn`. */
export const selectChecklist = taskIdColumn => `
  to_json(ARRAY(
    SELECT i FROM (
      SELECT id, title, done, sort_order AS "order" FROM checklist_items WHERE task_id = ${taskIdColumn}
    ) i ORDER BY i."order", i.id)) AS checklist`;

export const createChecklistItemStore = db => ({
  find: (orgId, id) =>
    db.queryRow(
      `SELECT id, org_id, task_id, title, done, sort_order AS "order"
       FROM checklist_items WHERE org_id = $1 AND id = $2`,
      [orgId, id],
    ),

  insertMany: items =>
    db.execute(
      'INSERT INTO checklist_items SELECT * FROM jsonb_populate_recordset(NULL::checklist_items, $1)',
      [
        JSON.stringify(
          items.map(item => toRow({...item, sortOrder: item.order})),
        ),
      ],
    ),

  update: ({orgId, id, title, done, order}) =>
    db.execute(
      'UPDATE checklist_items SET title = $3, done = $4, sort_order = $5 WHERE org_id = $1 AND id = $2',
      [orgId, id, title, done, order],
    ),

  remove: (orgId, id) =>
    db.execute('DELETE FROM checklist_items WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),
});
