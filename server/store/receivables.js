import {selectClientIdsByName} from './clients.js';
import {toContainsPattern} from './database.js';
import {CREDITED_TAXABLE} from './documentLists.js';

export const createReceivableStore = db => ({
  /** Sums rupee values. `bucketIndex` is the number of `thresholds` that the days past due have reached. */
  sumBalancesByAge: (orgId, today, thresholds) =>
    db.queryPreparedRows(
      `SELECT width_bucket($2::date - due_date, $3::integer[]) AS bucket_index,
         sum(balance) AS balance, sum(invoice_count)::integer AS invoice_count
       FROM (
         SELECT due_date, sum(balance_inr) AS balance, count(*) AS invoice_count
         FROM documents WHERE org_id = $1 AND balance > 0 GROUP BY due_date
       ) days
       GROUP BY bucket_index`,
      [orgId, today, thresholds],
    ),

  /** Oldest first. Those in `includedIds` are listed even with no balance. */
  listOpenInvoices: (orgId, {clientId, includedIds, limit}) =>
    db.queryRows(
      `SELECT d.id, d.type, d.status, d.number, d.date, d.due_date, d.subtotal, d.total,
         d.amount_paid, d.amount_tds, d.amount_adjusted, d.balance, d.is_imported, d.currency,
         d.exchange_rate, d.total_inr, d.balance_inr, ${CREDITED_TAXABLE}
       FROM documents d WHERE d.org_id = $1 AND d.client_id = $2 AND (d.balance > 0 OR d.id = ANY($4))
       ORDER BY d.date, d.id LIMIT $3`,
      [orgId, clientId, limit, includedIds],
    ),

  listClientBalances: (orgId, {q, after, limit}, today) =>
    db.queryRows(
      `SELECT b.client_id AS id, b.balance_due_inr, c.*, d.*,
         (SELECT coalesce(sum(unapplied), 0.00) FROM receipts
          WHERE org_id = $1 AND client_id = b.client_id AND unapplied > 0) AS unapplied_amount
       FROM (
         -- Only the sort key is summed for every client.
         SELECT client_id, sum(balance_inr) AS balance_due_inr FROM documents
         WHERE org_id = $1 AND balance > 0
           AND ($3::text IS NULL OR client_id IN (${selectClientIdsByName('$3')}))
         GROUP BY client_id
         HAVING $4::numeric IS NULL OR (sum(balance_inr), client_id) < ($4, $5)
         ORDER BY balance_due_inr DESC, client_id DESC LIMIT $6
       ) b,
       -- Without LIMIT, the planner would read every client for a hash join.
       LATERAL (SELECT name, archived, currency FROM clients WHERE id = b.client_id LIMIT 1) c,
       LATERAL (
         SELECT sum(balance) AS balance_due, count(*) AS invoice_count,
           coalesce(sum(balance) FILTER (WHERE due_date < $2), 0.00) AS overdue
         FROM documents WHERE org_id = $1 AND client_id = b.client_id AND balance > 0
       ) d
       ORDER BY b.balance_due_inr DESC, b.client_id DESC`,
      [
        orgId,
        today,
        toContainsPattern(q),
        after?.balanceDueInr,
        after?.id,
        limit,
      ],
    ),
});
