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
      `SELECT c.id, c.name, c.archived, c.currency, b.balance_due, b.balance_due_inr, b.invoice_count,
         (SELECT coalesce(sum(balance) FILTER (WHERE due_date < $2), 0.00) FROM documents
          WHERE org_id = $1 AND client_id = c.id AND balance > 0) AS overdue,
         (SELECT coalesce(sum(unapplied), 0.00) FROM receipts
          WHERE org_id = $1 AND client_id = c.id AND unapplied > 0) AS unapplied_amount
       FROM (
         SELECT client_id, sum(balance) AS balance_due, sum(balance_inr) AS balance_due_inr,
           count(*) AS invoice_count
         FROM documents
         WHERE org_id = $1 AND balance > 0
           AND ($3::text IS NULL OR client_id IN (${selectClientIdsByName('$3')}))
         GROUP BY client_id
         HAVING $4::numeric IS NULL OR (sum(balance_inr), client_id) < ($4, $5)
         ORDER BY balance_due_inr DESC, client_id DESC LIMIT $6
       ) b
       JOIN clients c ON c.id = b.client_id
       ORDER BY b.balance_due_inr DESC, c.id DESC`,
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
