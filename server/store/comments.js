import {selectAttachments} from './media.js';

const SELECT_COMMENTS = `
  SELECT c.id, c.org_id, c.parent_type, c.parent_id, c.author_id, c.kind, c.body, c.mail_id,
    c.created_at, c.edited_at, ${selectAttachments('c.id')},
    (SELECT json_build_object('to', m.recipient, 'subject', m.subject, 'status', m.status,
       'cc', m.cc, 'failureReason', m.failure_reason,
       'document', (SELECT json_build_object('id', d.id, 'type', d.type, 'number', d.number)
                    FROM documents d
                    WHERE d.id = m.document_ids[1] AND cardinality(m.document_ids) = 1))
     FROM mails m WHERE m.id = c.mail_id) AS email,
    (SELECT json_build_object('invoiceId', q.invoice_id, 'invoiceNumber', d.number, 'name', q.name,
       'email', q.email, 'holdEndDate', q.hold_end_date, 'answerDate', q.answer_date)
     FROM questions q JOIN documents d ON d.id = q.invoice_id
     WHERE c.kind = 'question' AND q.id = c.id) AS question
  FROM comments c`;

export const createCommentStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_COMMENTS} WHERE c.org_id = $1 AND c.id = $2`, [
      orgId,
      id,
    ]),

  lock: (orgId, id) =>
    db.execute(
      'SELECT 1 FROM comments WHERE org_id = $1 AND id = $2 FOR UPDATE',
      [orgId, id],
    ),

  /** `viewerId` limits it to the notes on the tasks and clients of that member's projects. */
  list: (orgId, {parentType, parentId, kind, viewerId, after, limit}) =>
    db.queryRows(
      `${SELECT_COMMENTS}
       WHERE c.org_id = $1
         AND ($2::text IS NULL OR c.parent_type = $2)
         AND ($3::uuid IS NULL OR c.parent_id = $3)
         AND ($4::text IS NULL OR c.kind = $4)
         AND ($5::uuid IS NULL OR c.kind = 'note' AND (
           c.task_id IN (SELECT t.id FROM tasks t JOIN projects p ON p.id = t.project_id
                         WHERE p.org_id = $1 AND $5 = ANY(p.member_ids))
           OR c.client_id IN (SELECT client_id FROM projects
                              WHERE org_id = $1 AND $5 = ANY(member_ids))))
         AND ($6::timestamptz IS NULL OR (c.created_at, c.id) < ($6, $7))
       ORDER BY c.created_at DESC, c.id DESC LIMIT $8`,
      [
        orgId,
        parentType,
        parentId,
        kind,
        viewerId,
        after?.createdAt,
        after?.id,
        limit,
      ],
    ),

  async findClientIdByMail({orgId, id}) {
    const {clientId} = await db.queryRow(
      'SELECT client_id FROM comments WHERE org_id = $1 AND mail_id = $2',
      [orgId, id],
    );
    return clientId;
  },

  listAuthors: (orgId, parentId) =>
    db.queryRows(
      `SELECT * FROM members
       WHERE org_id = $1 AND id IN (SELECT author_id FROM comments WHERE parent_id = $2)`,
      [orgId, parentId],
    ),

  insert: comment =>
    db.execute(
      `INSERT INTO comments (org_id, id, parent_type, parent_id, author_id, kind, body, mail_id,
         created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      [
        comment.orgId,
        comment.id,
        comment.parentType,
        comment.parentId,
        comment.authorId,
        comment.kind,
        comment.body,
        comment.mailId,
        comment.createdAt,
      ],
    ),

  update: ({orgId, id, body, editedAt}) =>
    db.execute(
      'UPDATE comments SET body = $3, edited_at = $4 WHERE org_id = $1 AND id = $2',
      [orgId, id, body, editedAt],
    ),

  remove: (orgId, id) =>
    db.execute('DELETE FROM comments WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),
});
