// One statement, so that a statement never sees half of a write. An allocation's `tds` leaves
// out what it took from an advance, because that is its receipt's.
const LIST_CLIENT_ROWS = `
  SELECT id, type AS kind, date, NULL::date AS void_date, total AS amount, 0.00 AS tds, number,
    id AS document_id, original_invoice ->> 'number' AS invoice_number, NULL::uuid AS receipt_id,
    NULL AS method, NULL AS reference, NULL AS void_kind
  FROM documents
  WHERE org_id = $1 AND client_id = $2 AND status IN ('issued', 'partially_paid', 'paid')
  UNION ALL
  SELECT id, 'receipt', date, void_date, amount, tds, voucher_number, NULL, NULL, id,
    method, reference, NULL
  FROM receipts WHERE org_id = $1 AND client_id = $2
  UNION ALL
  SELECT id, kind, date, void_date, amount, CASE WHEN advance_use IS NULL THEN tds ELSE 0.00 END,
    voucher_number, coalesce(invoice_id, credit_note_id),
    (SELECT number FROM documents WHERE id = a.invoice_id), receipt_id, method, reference, void_kind
  FROM allocations a WHERE org_id = $1 AND client_id = $2`;

// A row counts on its date unless it was voided on that date, and negatively on a later void's.
const selectSignedRows = (rows, columns) => `
  SELECT 1 AS sign, date, ${columns} FROM ${rows}
    AND date BETWEEN $2 AND $3 AND void_date IS DISTINCT FROM date
  UNION ALL
  SELECT -1, void_date, ${columns} FROM ${rows} AND void_date BETWEEN $2 AND $3 AND void_date > date`;

// A share that was voided on a later day is no longer in its receipt's amount.
const REVERSED_SHARES = `allocations WHERE org_id = $1 AND method <> 'opening'
  AND kind = 'payment' AND void_kind = 'void' AND void_date > date`;

const SIGNED_RECEIPTS = `
  ${selectSignedRows("receipts WHERE org_id = $1 AND method <> 'opening'", 'received_inr, true AS is_receipt')}
  UNION ALL
  ${selectSignedRows(REVERSED_SHARES, 'amount_inr - void_charges_inr, false')}`;

const SIGNED_DEDUCTIONS = `
  ${selectSignedRows('allocations WHERE org_id = $1 AND tds > 0 AND advance_use IS NULL', 'client_id, tds, amount')}
  UNION ALL
  ${selectSignedRows('receipts WHERE org_id = $1 AND tds > 0 AND return_date IS NOT NULL', "client_id, tds, (voucher ->> 'cash')::numeric")}`;

const matchStanding = (date, voidDate) =>
  `${date} <= $2 AND coalesce(${voidDate} > $2, true)`;
const IS_STANDING = matchStanding('date', 'void_date');

// What `listLedgerEntries` adds up to on a day. In rupees, each use of money or credit adds its exchange gain.
const SUM_BALANCES = `
  SELECT client_id, sum(sign * amount) AS balance, sum(sign * amount_inr) AS balance_inr FROM (
    SELECT client_id, CASE type WHEN 'invoice' THEN 1 ELSE -1 END, total, total_inr FROM documents
    WHERE org_id = $1 AND date <= $2 AND status IN ('issued', 'partially_paid', 'paid')
    UNION ALL
    SELECT client_id, -1, amount + tds, received_inr + charges_inr + tds FROM receipts
    WHERE org_id = $1 AND ${IS_STANDING}
    UNION ALL
    SELECT client_id, -1, tds, tds FROM allocations
    WHERE org_id = $1 AND ${IS_STANDING} AND tds > 0 AND advance_use IS NULL
    UNION ALL
    SELECT client_id, CASE kind WHEN 'refund' THEN 1 ELSE -1 END, amount, amount_inr FROM allocations a
    WHERE org_id = $1 AND ${IS_STANDING} AND CASE kind
      WHEN 'payment' THEN void_kind = 'void'
      WHEN 'opening' THEN (SELECT status <> 'cancelled' FROM documents WHERE id = a.invoice_id)
      ELSE kind <> 'credit' END
    UNION ALL
    SELECT client_id, 1, 0.00, exchange_gain_inr FROM allocations
    WHERE org_id = $1 AND kind <> 'refund' AND exchange_gain_inr <> 0
      AND ${matchStanding('coalesce(return_date, date)', 'coalesce(void_return_date, void_date)')}
  ) parts (client_id, sign, amount, amount_inr)
  GROUP BY client_id`;

const buildLockCall = clientId =>
  `pg_advisory_xact_lock(hashtextextended('ledger:' || ${clientId}::uuid, 0))`;

export const createLedgerStore = db => ({
  /** Serialises the writes to one client's ledger. Take it before any invoice lock. */
  lockByClient: clientId =>
    db.send(`SELECT ${buildLockCall('$1')}`, [clientId]),

  /** As `lockByClient`, for a document's client. Returns the document's `{type}`, or null. */
  lockByDocument: (orgId, id) =>
    db.queryRow(
      `SELECT type, ${buildLockCall('client_id')} FROM documents WHERE org_id = $1 AND id = $2`,
      [orgId, id],
    ),

  listByClient: (orgId, clientId) =>
    db.queryRows(LIST_CLIENT_ROWS, [orgId, clientId]),

  /** Lists `{clientId, balance, balanceInr}` at the end of `date`. */
  sumBalances: (orgId, date) => db.queryRows(SUM_BALANCES, [orgId, date]),

  /** Lists `{clientId, amount}` for each receipt and credit note with something left. */
  listAccountCredits: (orgId, clientIds) =>
    db.queryRows(
      `SELECT client_id, unapplied AS amount FROM receipts
       WHERE org_id = $1 AND client_id = ANY($2) AND unapplied > 0
       UNION ALL
       SELECT client_id, unused_credit FROM documents
       WHERE org_id = $1 AND client_id = ANY($2) AND unused_credit > 0`,
      [orgId, clientIds],
    ),

  sumCollected: (orgId, {from, to}) =>
    db.queryRow(
      `SELECT coalesce(sum(sign * received_inr), 0.00) AS amount,
         count(*) FILTER (WHERE sign = 1 AND is_receipt) AS receipt_count,
         (SELECT count(*) FROM allocations
          WHERE org_id = $1 AND date BETWEEN $2 AND $3 AND kind = 'payment' AND voided_at IS NULL
            AND method <> 'opening') AS payment_count
       FROM (${SIGNED_RECEIPTS}) r`,
      [orgId, from, to],
    ),

  sumUnapplied: orgId =>
    db.queryRow(
      `SELECT coalesce(sum(unapplied_inr), 0.00) AS amount, count(*) AS receipt_count,
         count(*) FILTER (WHERE (
           SELECT true FROM documents
           WHERE org_id = $1 AND client_id = r.client_id AND balance > 0 LIMIT 1
         )) AS applicable_count
       FROM receipts r WHERE org_id = $1 AND unapplied > 0`,
      [orgId],
    ),

  /** Calendar quarters have the same bounds as tax quarters. `date` is a day in the quarter. */
  sumTdsByClientAndQuarter: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT c.id, c.name, c.gstin, q.date, q.tds, q.received, q.payment_count
       FROM (
         SELECT client_id, date_trunc('quarter', date::timestamp)::date AS date,
           sum(sign * tds) AS tds, sum(sign * amount) AS received, sum(sign) AS payment_count
         FROM (${SIGNED_DEDUCTIONS}) deductions
         GROUP BY 1, 2
       ) q
       JOIN clients c ON c.id = q.client_id`,
      [orgId, from, to],
    ),

  /** Lists the documents' and receipt vouchers' numbers that have exactly these `digits`. */
  listNumbersByDigits: (orgId, digits) =>
    db.queryRows(
      `SELECT number FROM (
         SELECT number FROM documents WHERE org_id = $1
         UNION ALL
         SELECT voucher_number FROM receipts WHERE org_id = $1
       ) numbers
       -- The pattern is far quicker than the exact test, and leaves it few rows.
       WHERE number LIKE $3 AND regexp_replace(number, '[^0-9]', '', 'g') = $2`,
      [orgId, digits, `%${[...digits].join('%')}%`],
    ),

  /** Says whether any document's number, and any voucher's, starts with `stem`. */
  findNumberUses: (orgId, stem) =>
    db.queryRow(
      `SELECT
         -- EXISTS would scan every number, in the hope of an early match.
         (SELECT count(*) > 0 FROM documents WHERE org_id = $1 AND number COLLATE "C" ILIKE $2)
           AS has_documents,
         EXISTS (SELECT FROM receipts WHERE org_id = $1 AND voucher_number LIKE $2
                 UNION ALL
                 SELECT FROM allocations WHERE org_id = $1 AND voucher_number LIKE $2) AS has_vouchers`,
      [orgId, `${stem}%`],
    ),
});
