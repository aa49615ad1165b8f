import {compactPhoneSearch} from '@kaambahi/domain/listings/clients';
import {CLIENT_FIELDS} from '@kaambahi/domain/schemas/clients';
import {toColumnList, toContainsPattern, toRow} from './database.js';
import {matchEveryWord, toWordPatterns} from './searchWords.js';

export const CLIENT_COLUMNS = toColumnList(['orgId', ...CLIENT_FIELDS]);

const COLUMNS = `${CLIENT_COLUMNS}, version,
  (SELECT coalesce(sum(d.balance), 0.00) FROM documents d
   WHERE d.org_id = c.org_id AND d.client_id = c.id AND d.balance > 0) AS balance_due,
  (SELECT coalesce(sum(d.unused_credit), 0.00) FROM documents d
   WHERE d.org_id = c.org_id AND d.client_id = c.id AND d.unused_credit > 0) AS credit_owed,
  (SELECT coalesce(sum(r.unapplied), 0.00) FROM receipts r
   WHERE r.org_id = c.org_id AND r.client_id = c.id AND r.unapplied > 0) AS unapplied_amount`;

const TRIGRAM = /\S{3}/;

const SELECT_PAGE = `
  SELECT ${COLUMNS} FROM matches c
  WHERE c.org_id = $1
    AND ($3::boolean IS NULL OR c.archived = $3)
    AND ($4::text IS NULL OR (lower(c.name) COLLATE "C", c.id) > (lower($4), $5))
  ORDER BY lower(c.name) COLLATE "C", c.id LIMIT $6`;

// $7 is the pattern of a phone number's digits, and $8 a member who sees only their projects.
const buildListQuery = q => `
  WITH matches AS (
    SELECT * FROM clients
    WHERE (${matchEveryWord(q, '$2', word => `search_text LIKE lower(${word})`)} OR search_text LIKE $7)
      AND ($8::uuid IS NULL OR id IN (
        SELECT client_id FROM projects WHERE org_id = $1 AND $8 = ANY(member_ids))))
  ${SELECT_PAGE}`;

// OFFSET makes the planner use the trigram index. It would otherwise read clients in name order,
// expecting matches early, although names that share a word sort together.
// The subquery hides the pattern from the planner, which then keeps one plan.
const buildSearchQuery = q => `
  WITH matches AS (
    SELECT * FROM clients
    WHERE ${matchEveryWord(q, '$2', word => `search_text LIKE (SELECT lower(${word}))`)}
    OFFSET 0)
  ${SELECT_PAGE}`;

export const matchClientName = pattern =>
  `search_text LIKE (SELECT lower(${pattern})) AND name ILIKE ${pattern}`;

/** Returns SQL for the ids of organisation $1's clients whose names match the LIKE `parameter`. */
export const selectClientIdsByName = parameter => `
  SELECT id FROM clients
  WHERE org_id = $1 AND ${matchClientName(parameter)}`;

export const createClientStore = db => ({
  find: (orgId, id) =>
    db.queryRow(
      `SELECT ${COLUMNS} FROM clients c WHERE c.org_id = $1 AND c.id = $2`,
      [orgId, id],
    ),

  lock: (orgId, id) =>
    db.queryRow(
      `SELECT ${COLUMNS} FROM clients c WHERE c.org_id = $1 AND c.id = $2 FOR NO KEY UPDATE`,
      [orgId, id],
    ),

  list(orgId, {archived, viewerId, q, after, limit}) {
    const phoneDigits = compactPhoneSearch(q);
    const values = [
      orgId,
      toWordPatterns(q),
      archived,
      after?.name,
      after?.id,
      limit,
    ];
    if (TRIGRAM.test(q ?? '') && phoneDigits === q && !viewerId) {
      return db.queryPreparedRows(buildSearchQuery(q), values);
    }
    return db.queryRows(buildListQuery(q), [
      ...values,
      toContainsPattern(phoneDigits),
      viewerId,
    ]);
  },

  count: (orgId, {viewerId}) =>
    db.queryRow(
      `SELECT count(*) FILTER (WHERE NOT archived) AS active,
         count(*) FILTER (WHERE archived) AS archived
       FROM clients
       WHERE org_id = $1 AND ($2::uuid IS NULL OR id IN (
         SELECT client_id FROM projects WHERE org_id = $1 AND $2 = ANY(member_ids)))`,
      [orgId, viewerId],
    ),

  /** True once the client has a numbered document or a receipt. */
  async hasLedger(orgId, id) {
    const {hasLedger} = await db.queryRow(
      `SELECT EXISTS (SELECT FROM documents WHERE org_id = $1 AND client_id = $2 AND number IS NOT NULL)
         OR EXISTS (SELECT FROM receipts WHERE org_id = $1 AND client_id = $2) AS has_ledger`,
      [orgId, id],
    );
    return hasLedger;
  },

  insert: client =>
    db.execute(
      `INSERT INTO clients (${CLIENT_COLUMNS})
       SELECT ${CLIENT_COLUMNS} FROM jsonb_populate_record(NULL::clients, $1)`,
      [toRow(client)],
    ),

  update: client =>
    db.execute(
      `UPDATE clients
       SET (${CLIENT_COLUMNS}) = (SELECT ${CLIENT_COLUMNS} FROM jsonb_populate_record(NULL::clients, $3))
       WHERE org_id = $1 AND id = $2`,
      [client.orgId, client.id, toRow(client)],
    ),
});
