const MATCHES_HELD_ROWS = 'org_id = $1 AND document_id = $2 AND NOT released';

const UNBILL_FREED_ENTRIES = `
  UPDATE time_entries SET billed = false WHERE id IN (SELECT entry_id FROM freed)
  RETURNING member_id`;

/** Each write keeps `time_entries.billed` in step with `billed_time`. */
export const createBilledTimeMethods = db => ({
  listRows: (orgId, documentId) =>
    db.queryRows(
      'SELECT * FROM billed_time WHERE org_id = $1 AND document_id = $2',
      [orgId, documentId],
    ),

  insertRows: (orgId, documentId, rows) =>
    db.execute(
      `WITH reserved AS (
         INSERT INTO billed_time (org_id, document_id, time_line_id, entry_id, member_id, date,
           task_title, minutes)
         SELECT $1, $2, * FROM json_to_recordset($3) AS r("timeLineId" uuid, "entryId" uuid,
           "memberId" uuid, date date, "taskTitle" text, minutes integer)
         RETURNING entry_id)
       UPDATE time_entries SET billed = true WHERE id IN (SELECT entry_id FROM reserved)`,
      [orgId, documentId, JSON.stringify(rows)],
    ),

  /** Frees the entries and keeps the rows. Returns `{memberId}` for each entry. */
  releaseRows: (orgId, documentId) =>
    db.queryRows(
      `WITH freed AS (
         UPDATE billed_time SET released = true WHERE ${MATCHES_HELD_ROWS} RETURNING entry_id)
       ${UNBILL_FREED_ENTRIES}`,
      [orgId, documentId],
    ),

  /** Frees the entries of `timeLineIds`. Returns `{memberId}` for each entry. */
  removeRows: (orgId, documentId, timeLineIds) =>
    db.queryRows(
      `WITH freed AS (
         DELETE FROM billed_time WHERE ${MATCHES_HELD_ROWS} AND time_line_id = ANY($3)
         RETURNING entry_id)
       ${UNBILL_FREED_ENTRIES}`,
      [orgId, documentId, timeLineIds],
    ),

  lockDocumentsNaming: (orgId, memberId) =>
    db.queryRows(
      `SELECT org_id, id, number, lines, timesheet_names FROM documents
       WHERE org_id = $1 AND timesheet_names @> $2 ORDER BY id FOR NO KEY UPDATE`,
      [orgId, JSON.stringify([{memberId}])],
    ),

  /** Also drops the uploaded PDF, which shows the previous names. */
  saveTimesheetNames: ({orgId, id, timesheetNames}) =>
    db.execute(
      'UPDATE documents SET timesheet_names = $3, pdf_url = NULL WHERE org_id = $1 AND id = $2',
      [orgId, id, JSON.stringify(timesheetNames)],
    ),
});
