import {matchAnyId, toRow} from './database.js';
import {loadSearchValues, matchSearchCandidate} from './ledgerSearch.js';

const VOID_COLUMNS =
  'voided_at, void_reason, void_kind, void_date, void_return_date, void_charges_inr';
const COLUMNS = `id, org_id, client_id, kind, receipt_id, credit_note_id, invoice_id, date, method,
  reference, amount, tds, amount_inr, exchange_gain_inr, reason, gateway_link_id, advance_use,
  return_date, voucher_number, currency, ${VOID_COLUMNS}`;

const SELECT_ALLOCATIONS = `
  SELECT ${COLUMNS},
    (SELECT number FROM documents WHERE id = a.invoice_id) AS invoice_number,
    (SELECT number FROM documents WHERE id = a.credit_note_id) AS credit_note_number,
    (SELECT original_invoice_id FROM documents WHERE id = a.credit_note_id) AS original_invoice_id,
    (SELECT name FROM clients WHERE id = a.client_id) AS client_name
  FROM allocations a WHERE org_id = $1`;

// The index finds an allocation by any one word. Its other words may be in its client's name.
const HAS_EVERY_WORD = `(cardinality($2) = 1
  OR concat_ws(' ', search_text, (SELECT name FROM clients WHERE id = a.client_id)) ILIKE ALL($2))`;

const buildIdQuery = q => `
  SELECT id FROM allocations a
  WHERE org_id = $1
    AND ($2::text[] IS NULL OR client_id = ANY($3) OR ${matchSearchCandidate(q)} AND ${HAS_EVERY_WORD})
    AND ($5::text[] IS NULL OR kind = ANY($5))
    AND ($6::uuid IS NULL OR invoice_id = $6)
    AND ($7::uuid IS NULL OR client_id = $7)
    AND ($8::uuid IS NULL OR receipt_id = $8)
    AND ($9::uuid IS NULL OR credit_note_id = $9)
    AND ($10::date IS NULL OR date >= $10)
    AND ($11::date IS NULL OR date <= $11)
    AND ($12::date IS NULL OR (date, id) < ($12, $13))
  ORDER BY date DESC, id DESC LIMIT $14`;

export const createAllocationStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_ALLOCATIONS} AND id = $2`, [orgId, id]),

  /** Only the choice of ids is planned for each call. */
  async list(orgId, filter) {
    const ids = await db.queryIds(buildIdQuery(filter.q), [
      ...(await loadSearchValues(db, orgId, filter.q)),
      filter.kinds,
      filter.invoiceId,
      filter.clientId,
      filter.receiptId,
      filter.creditNoteId,
      filter.from,
      filter.to,
      filter.after?.date,
      filter.after?.id,
      filter.limit,
    ]);
    return db.queryPreparedRows(
      `${SELECT_ALLOCATIONS} AND id = ${matchAnyId('$2')} ORDER BY date DESC, id DESC`,
      [orgId, ids],
    );
  },

  listByReceipts: (orgId, receiptIds) =>
    db.queryRows(`${SELECT_ALLOCATIONS} AND receipt_id = ANY($2) ORDER BY id`, [
      orgId,
      receiptIds,
    ]),

  /** Lists at least those that were made, applied or reversed in the range. */
  listActive: (orgId, {from, to}) =>
    db.queryRows(
      `${SELECT_ALLOCATIONS}
         AND (date BETWEEN $2 AND $3 OR void_date > date AND void_date BETWEEN $2 AND $3
           OR return_date <= $3 AND coalesce(void_return_date, return_date) >= $2)
       ORDER BY id`,
      [orgId, from, to],
    ),

  insertMany: allocations =>
    db.send(
      `INSERT INTO allocations (${COLUMNS})
       SELECT ${COLUMNS} FROM jsonb_populate_recordset(NULL::allocations, $1)`,
      [JSON.stringify(allocations.map(toRow))],
    ),

  saveVoid: allocation =>
    db.send(
      `UPDATE allocations
       SET (${VOID_COLUMNS}) = (SELECT ${VOID_COLUMNS} FROM jsonb_populate_record(NULL::allocations, $3))
       WHERE org_id = $1 AND id = $2`,
      [allocation.orgId, allocation.id, toRow(allocation)],
    ),
});
