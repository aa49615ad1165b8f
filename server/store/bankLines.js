import {removeAmountFormatting} from '@kaambahi/domain/money';
import _ from 'lodash';
import {createBankMatchingQueries} from './bankMatching.js';
import {toContainsPattern} from './database.js';

const SELECT_LINE = `
  SELECT b.*, c.name AS client_name
  FROM bank_lines b LEFT JOIN clients c ON c.id = b.client_id`;
const INSERTED_FIELDS = [
  'id',
  'date',
  'amount',
  'narration',
  'reference',
  'accountSuffix',
];

export const createBankLineStore = db => ({
  ...createBankMatchingQueries(db),

  find: (orgId, id) =>
    db.queryRow(`${SELECT_LINE} WHERE b.org_id = $1 AND b.id = $2`, [
      orgId,
      id,
    ]),

  lock: (orgId, id) =>
    db.queryRow(
      'SELECT * FROM bank_lines WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE',
      [orgId, id],
    ),

  list: (orgId, {status, q, suggestedIds, after, limit}) =>
    db.queryRows(
      `${SELECT_LINE}
       WHERE b.org_id = $1
         AND ($2::text IS NULL OR b.status = $2)
         AND ($3::text IS NULL OR b.narration ILIKE $3 OR b.reference ILIKE $3 OR c.name ILIKE $3
           OR b.amount::text LIKE $7 OR b.unmatched_amount::text LIKE $7 OR b.id = ANY($8))
         AND ($4::date IS NULL OR (b.date, b.id) < ($4, $5))
       ORDER BY b.date DESC, b.id DESC LIMIT $6`,
      [
        orgId,
        status,
        toContainsPattern(q),
        after?.date,
        after?.id,
        limit,
        toContainsPattern(q && removeAmountFormatting(q)),
        suggestedIds,
      ],
    ),

  listOnDates: (orgId, dates) =>
    db.queryRows(
      'SELECT date, amount, narration, reference, account_suffix FROM bank_lines WHERE org_id = $1 AND date = ANY($2)',
      [orgId, dates],
    ),

  countByStatus: orgId =>
    db.queryRow(
      `SELECT count(*) FILTER (WHERE status = 'open') AS open,
         count(*) FILTER (WHERE status = 'confirmed') AS confirmed,
         count(*) FILTER (WHERE status = 'ignored') AS ignored,
         coalesce(sum(unmatched_amount) FILTER (WHERE status = 'open'), 0.00) AS open_amount
       FROM bank_lines WHERE org_id = $1`,
      [orgId],
    ),

  insertMany: (orgId, importId, deposits) =>
    db.execute(
      `INSERT INTO bank_lines (org_id, id, date, amount, narration, reference, account_suffix,
         status, unmatched_amount, import_id)
       SELECT $1, d.*, 'open', d.amount, $8
       FROM unnest($2::uuid[], $3::date[], $4::numeric[], $5::text[], $6::text[], $7::text[])
         AS d (id, date, amount, narration, reference, account_suffix)`,
      [
        orgId,
        ...INSERTED_FIELDS.map(field => _.map(deposits, field)),
        importId,
      ],
    ),

  updateState: ({orgId, id, status, unmatchedAmount, clientId, payerKey}) =>
    db.execute(
      `UPDATE bank_lines SET status = $3, unmatched_amount = $4, client_id = $5, payer_key = $6
       WHERE org_id = $1 AND id = $2`,
      [orgId, id, status, unmatchedAmount, clientId, payerKey],
    ),
});
