import {UNDOABLE_KINDS} from '@kaambahi/domain/imports/undo';
import {toContainsPattern} from './database.js';

const SELECT_UNDOABLE = `
  SELECT i.*, m.name AS member_name FROM imports i JOIN members m ON m.id = i.member_id
  WHERE i.org_id = $1 AND i.kind = ANY($2)`;

/** `find` and `list` see only the kinds that can be undone. */
export const createImportedFileStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_UNDOABLE} AND i.id = $3`, [
      orgId,
      UNDOABLE_KINDS,
      id,
    ]),

  list: (orgId, {q, after, limit}) =>
    db.queryRows(
      `${SELECT_UNDOABLE}
         AND ($3::text IS NULL OR i.file_name ILIKE $3)
         AND ($4::timestamptz IS NULL OR (i.created_at, i.id) < ($4, $5))
       ORDER BY i.created_at DESC, i.id DESC LIMIT $6`,
      [
        orgId,
        UNDOABLE_KINDS,
        toContainsPattern(q),
        after?.createdAt,
        after?.id,
        limit,
      ],
    ),

  insert: ({id, orgId, kind, fileName, memberId, createdAt, recordCount}) =>
    db.execute(
      `INSERT INTO imports (id, org_id, kind, file_name, member_id, created_at, record_count)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [id, orgId, kind, fileName, memberId, createdAt, recordCount],
    ),

  saveUndo: ({orgId, id, undoneAt, keptCount}) =>
    db.execute(
      'UPDATE imports SET undone_at = $3, kept_count = $4 WHERE org_id = $1 AND id = $2',
      [orgId, id, undoneAt, keptCount],
    ),
});
