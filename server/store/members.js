import {toContainsPattern} from './database.js';

const toValues = member => [
  member.orgId,
  member.id,
  member.userId,
  member.name,
  member.email,
  member.role,
  member.active,
  member.hourlyCost,
];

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
      `INSERT INTO members (org_id, id, user_id, name, email, role, active, hourly_cost)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
      toValues(member),
    ),

  update: member =>
    db.execute(
      `UPDATE members SET user_id = $3, name = $4, email = $5, role = $6, active = $7,
         hourly_cost = $8
       WHERE org_id = $1 AND id = $2`,
      toValues(member),
    ),
});
