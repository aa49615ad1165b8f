import {parseSearchAmount} from '@kaambahi/domain/listings/searchAmount';
import {matchAnyId, toRow} from './database.js';
import {loadSearchValues, matchSearchCandidate} from './ledgerSearch.js';

const STATE_COLUMNS = `amount, received_inr, charges_inr, unapplied, bank_line_id, bank_reference,
  voided_at, void_reason, void_date, void_return_date, unapplied_inr, certificate_number`;
const SUMMARY_COLUMNS = `id, org_id, client_id, date, method, reference, currency, original_amount,
  tds, is_whole, replaces_id, voucher_number, return_date, opening_kind, import_id, import_key,
  ${STATE_COLUMNS}`;
const COLUMNS = `${SUMMARY_COLUMNS}, voucher`;

// `shares` are a receipt's standing payments.
const SHARES = `
  (SELECT coalesce(json_agg(json_build_object('id', a.id, 'invoiceId', a.invoice_id,
     'invoiceNumber', (SELECT number FROM documents WHERE id = a.invoice_id),
     'amount', a.amount::text, 'tds', a.tds::text) ORDER BY a.id), '[]')
   FROM allocations a
   WHERE a.receipt_id = r.id AND a.kind = 'payment' AND a.voided_at IS NULL) AS shares`;
const DERIVED_COLUMNS = `(SELECT name FROM clients WHERE id = r.client_id) AS client_name, ${SHARES}`;

// Opening money is not a transfer, so no reference or deposit matches it.
const FROM_STANDING = `FROM receipts r WHERE org_id = $1 AND voided_at IS NULL AND method <> 'opening'`;
const SELECT_STANDING = `SELECT ${SUMMARY_COLUMNS}, ${DERIVED_COLUMNS} ${FROM_STANDING}`;
// The expressions are those of the indexes receipts_by_reference and receipts_by_bank_reference.
const matchDigits =
  digits => `(regexp_replace(reference, '[^0-9]', '', 'g') = ${digits}
  OR regexp_replace(bank_reference, '[^0-9]', '', 'g') = ${digits})`;
const IS_MATCH_CANDIDATE = `(bank_line_id IS NULL AND date BETWEEN $2 AND $3 OR ${matchDigits('ANY($4)')})`;

const selectPage = condition => `(
  SELECT id FROM receipts
  WHERE org_id = $1 AND (${condition})
    AND ($5::uuid IS NULL OR client_id = $5)
    AND ($6::boolean IS NULL OR (unapplied > 0) = $6)
    AND ($7::boolean IS NULL OR (voucher_number IS NOT NULL) = $7)
    AND ($8::date IS NULL OR date >= $8)
    AND ($9::date IS NULL OR date <= $9)
    AND ($10::date IS NULL OR (date, id) < ($10, $11))
  ORDER BY date DESC, id DESC LIMIT $12)`;

const STANDING_PAYMENTS = `allocations WHERE kind = 'payment' AND voided_at IS NULL`;

// The indexes find a receipt by any one word. Its other words may be in other fields.
const HAS_EVERY_WORD = `(cardinality($2::text[]) = 1 OR concat_ws(' ', search_text,
  (SELECT name FROM clients WHERE id = receipts.client_id),
  (SELECT string_agg(search_text, ' ') FROM ${STANDING_PAYMENTS} AND receipt_id = receipts.id)) ILIKE ALL($2))`;

// A union, because no index serves an OR that spans two tables.
function selectMatches(q) {
  const isCandidate = matchSearchCandidate(q);
  const matchesOwnText = `$2::text[] IS NULL OR client_id = ANY($3) OR amount = $13
    OR ${isCandidate} AND ${HAS_EVERY_WORD}`;
  const matchesPaymentText = `$2 IS NOT NULL AND ${HAS_EVERY_WORD}
    AND id IN (SELECT receipt_id FROM ${STANDING_PAYMENTS} AND ${isCandidate})`;
  return `${selectPage(matchesOwnText)} UNION ALL ${selectPage(matchesPaymentText)}`;
}

export const createReceiptStore = db => ({
  find: (orgId, id) =>
    db.queryRow(
      `SELECT ${COLUMNS}, ${DERIVED_COLUMNS} FROM receipts r WHERE org_id = $1 AND id = $2`,
      [orgId, id],
    ),

  /** This and the other lists leave out `voucher`. */
  async list(orgId, filter) {
    const ids = await db.queryIds(selectMatches(filter.q), [
      ...(await loadSearchValues(db, orgId, filter.q)),
      filter.clientId,
      filter.unapplied,
      filter.advance,
      filter.from,
      filter.to,
      filter.after?.date,
      filter.after?.id,
      filter.limit,
      parseSearchAmount(filter.q),
    ]);
    return db.queryPreparedRows(
      `SELECT ${SUMMARY_COLUMNS}, ${DERIVED_COLUMNS} FROM receipts r
       WHERE id = ${matchAnyId('$1')} ORDER BY date DESC, id DESC LIMIT $2`,
      [ids, filter.limit],
    );
  },

  listStandingByDigits: (orgId, clientId, referenceDigits) =>
    db.queryPreparedRows(
      `${SELECT_STANDING} AND client_id = $2 AND ${matchDigits('$3')} ORDER BY id`,
      [orgId, clientId, referenceDigits],
    ),

  listStandingByBankLines: (orgId, bankLineIds) =>
    db.queryRows(`${SELECT_STANDING} AND bank_line_id = ANY($2) ORDER BY id`, [
      orgId,
      bankLineIds,
    ]),

  /** Lists a client's in the range that have no bank line, and any with one of `referenceDigits`. */
  listForMatching: (orgId, {clientId, from, to, referenceDigits}) =>
    db.queryRows(
      `${SELECT_STANDING} AND client_id = $5 AND ${IS_MATCH_CANDIDATE} ORDER BY date, id`,
      [orgId, from, to, referenceDigits, clientId],
    ),

  /** Like listForMatching, for every client and with few fields. `amount` is the rupees that reached the bank. */
  listForSuggestions: (orgId, {from, to, referenceDigits}) =>
    db.queryRows(
      `SELECT id, client_id, date, reference, bank_reference, bank_line_id, is_whole,
         received_inr AS amount, ${SHARES}
       ${FROM_STANDING} AND ${IS_MATCH_CANDIDATE} ORDER BY date, id`,
      [orgId, from, to, referenceDigits],
    ),

  /** Lists the advances that were received, used, unapplied or voided in the range's returns. */
  listAdvances: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT ${COLUMNS} FROM receipts
       WHERE org_id = $1 AND return_date <= $3
         AND (return_date >= $2 OR void_return_date BETWEEN $2 AND $3 OR id IN (
           SELECT receipt_id FROM allocations
           WHERE org_id = $1 AND return_date <= $3 AND coalesce(void_return_date, return_date) >= $2))
       ORDER BY id`,
      [orgId, from, to],
    ),

  /** Lists at least those that were received or reversed in the range, and those with `ids`. */
  listActive: (orgId, {from, to}, ids) =>
    db.queryRows(
      `SELECT ${SUMMARY_COLUMNS} FROM receipts
       WHERE org_id = $1 AND (date BETWEEN $2 AND $3 OR id = ANY($4)
         OR void_date > date AND void_date BETWEEN $2 AND $3)
       ORDER BY date, id`,
      [orgId, from, to, ids],
    ),

  insert: receipt =>
    db.send(
      `INSERT INTO receipts (${COLUMNS})
       SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::receipts, $1)`,
      [toRow(receipt)],
    ),

  updateState: receipt =>
    db.send(
      `UPDATE receipts
       SET (${STATE_COLUMNS}) = (SELECT ${STATE_COLUMNS} FROM jsonb_populate_record(NULL::receipts, $3))
       WHERE org_id = $1 AND id = $2`,
      [receipt.orgId, receipt.id, toRow(receipt)],
    ),
});
