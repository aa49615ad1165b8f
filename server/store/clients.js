import {compactPhoneSearch} from '@kaambahi/domain/listings/clients';
import {toContainsPattern} from './database.js';

const COLUMNS = `c.id, c.org_id, c.name, c.contact_name, c.email, c.phone, c.gstin,
  c.state_code, c.billing_address, c.archived, c.tds_rate,
  (SELECT coalesce(sum(d.balance), 0.00) FROM documents d
   WHERE d.org_id = c.org_id AND d.client_id = c.id AND d.balance > 0) AS balance_due,
  (SELECT coalesce(sum(d.unused_credit), 0.00) FROM documents d
   WHERE d.org_id = c.org_id AND d.client_id = c.id AND d.unused_credit > 0) AS credit_owed`;

const TRIGRAM_LENGTH = 3;

// Makes a search use the trigram index. The planner would otherwise read clients in name order,
// expecting matches early, although names that share a word sort together.
const getMaterialization = q =>
  q?.length >= TRIGRAM_LENGTH ? 'MATERIALIZED' : 'NOT MATERIALIZED';

const toValues = client => [
  client.orgId,
  client.id,
  client.name,
  client.contactName,
  client.email,
  client.phone,
  client.gstin,
  client.stateCode,
  client.billingAddress,
  client.archived,
  client.tdsRate,
];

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

  list: (orgId, {archived, viewerId, q, after, limit}) =>
    db.queryRows(
      `WITH matches AS ${getMaterialization(q)} (
         SELECT * FROM clients
         WHERE org_id = $1
           AND ($3::text IS NULL OR search_text LIKE lower($3) OR search_text LIKE lower($7)))
       SELECT ${COLUMNS} FROM matches c
       WHERE ($2::boolean IS NULL OR c.archived = $2)
         AND ($4::text IS NULL OR (lower(c.name) COLLATE "C", c.id) > (lower($4), $5))
         AND ($8::uuid IS NULL OR c.id IN (
           SELECT client_id FROM projects WHERE org_id = $1 AND $8 = ANY(member_ids)))
       ORDER BY lower(c.name) COLLATE "C", c.id LIMIT $6`,
      [
        orgId,
        archived,
        toContainsPattern(q),
        after?.name,
        after?.id,
        limit,
        toContainsPattern(compactPhoneSearch(q)),
        viewerId,
      ],
    ),

  count: (orgId, {viewerId}) =>
    db.queryRow(
      `SELECT count(*) FILTER (WHERE NOT archived) AS active,
         count(*) FILTER (WHERE archived) AS archived
       FROM clients
       WHERE org_id = $1 AND ($2::uuid IS NULL OR id IN (
         SELECT client_id FROM projects WHERE org_id = $1 AND $2 = ANY(member_ids)))`,
      [orgId, viewerId],
    ),

  insert: client =>
    db.execute(
      `INSERT INTO clients (org_id, id, name, contact_name, email, phone, gstin, state_code,
         billing_address, archived, tds_rate)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
      toValues(client),
    ),

  update: client =>
    db.execute(
      `UPDATE clients SET name = $3, contact_name = $4, email = $5, phone = $6, gstin = $7,
         state_code = $8, billing_address = $9, archived = $10, tds_rate = $11
       WHERE org_id = $1 AND id = $2`,
      toValues(client),
    ),
});
