import {toContainsPattern, toRow} from './database.js';

const COLUMNS =
  'user_id, name, email, role, active, billing_rate, hourly_cost, earlier_costs';

export const createMemberStore = db => ({
  find: (orgId, id) =>
    db.queryRow('SELECT * FROM members WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),

  findByUser: userId =>
    db.queryRow('SELECT * FROM members WHERE user_id = $1', [userId]),

  list: (orgId, {active, role, q, after, limit}) =>
    db.queryRows(
      `SELECT * FROM members
       WHERE org_id = $1
         AND ($2::boolean IS NULL OR active = $2)
         AND ($3::text IS NULL OR role = $3)
         AND ($4::text IS NULL OR name ILIKE $4 OR email ILIKE $4)
         AND ($5::text IS NULL OR (lower(name) COLLATE "C", id) > (lower($5), $6))
       ORDER BY lower(name) COLLATE "C", id LIMIT $7`,
      [
        orgId,
        active,
        role,
        toContainsPattern(q),
        after?.name,
        after?.id,
        limit,
      ],
    ),

  /** Returns the members who have never signed in. */
  listInvited: orgId =>
    db.queryRows(
      `SELECT m.* FROM members m JOIN users u ON u.id = m.user_id
       WHERE m.org_id = $1 AND u.password_hash IS NULL
         AND NOT EXISTS (SELECT FROM sso_links l WHERE l.user_id = u.id)`,
      [orgId],
    ),

  insert: member =>
    db.execute(
      `INSERT INTO members (org_id, id, ${COLUMNS})
       SELECT org_id, id, ${COLUMNS} FROM jsonb_populate_record(NULL::members, $1)`,
      [toRow(member)],
    ),

  update: member =>
    db.execute(
      `UPDATE members
       SET (${COLUMNS}) = (SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::members, $3))
       WHERE org_id = $1 AND id = $2`,
      [member.orgId, member.id, toRow(member)],
    ),
});
