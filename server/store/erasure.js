export const createErasureMethods = db => ({
  /** Cascades to the user's sessions, devices, codes, sign-on links and stored responses. */
  eraseUser: userId => db.execute('DELETE FROM users WHERE id = $1', [userId]),

  /** Also removes the address from other mails' `cc`, and the notifications that quote it. */
  eraseMails: (orgId, recipient) =>
    db.execute(
      `WITH erased AS (DELETE FROM mails WHERE org_id = $1 AND recipient = $2),
         copied AS (UPDATE mails SET cc = array_remove(cc, $2) WHERE org_id = $1 AND $2 = ANY(cc))
       DELETE FROM notifications WHERE org_id = $1 AND params ->> 'recipient' = $2`,
      [orgId, recipient],
    ),

  eraseTimeEntryNotes: (orgId, memberId) =>
    db.execute(
      `UPDATE time_entries SET note = NULL
       WHERE org_id = $1 AND member_id = $2 AND note IS NOT NULL`,
      [orgId, memberId],
    ),

  /** Returns the idempotency keys whose stored response contains `memberId`. */
  listStoredResponses: (orgId, memberId) =>
    db.queryRows(
      `SELECT k.* FROM idempotency_keys k JOIN members m USING (user_id)
       WHERE m.org_id = $1 AND strpos(k.response::text, $2) > 0`,
      [orgId, memberId],
    ),
});
