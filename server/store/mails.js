export const createMailStore = db => ({
  find: (orgId, id) =>
    db.queryRow('SELECT * FROM mails WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),

  insert: mail =>
    db.execute(
      `INSERT INTO mails (org_id, id, sender_id, recipient, subject, text, html, document_ids,
         status, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
      [
        mail.orgId,
        mail.id,
        mail.senderId,
        mail.recipient,
        mail.subject,
        mail.text,
        mail.html,
        mail.documentIds,
        mail.status,
        mail.createdAt,
      ],
    ),

  saveContent: ({orgId, id, subject, text, html, documentIds}) =>
    db.execute(
      `UPDATE mails SET subject = $3, text = $4, html = $5, document_ids = $6
       WHERE org_id = $1 AND id = $2`,
      [orgId, id, subject, text, html, documentIds],
    ),

  saveStatus: (orgId, id, status) =>
    db.execute('UPDATE mails SET status = $3 WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
      status,
    ]),
});
