import {findClientIdArray, matchSearchCandidate} from './clients.js';
import {toRow} from './database.js';
import {toWordPatterns} from './searchWords.js';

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
const HAS_EVERY_WORD = `(cardinality($9::text[]) = 1
  OR concat_ws(' ', search_text, (SELECT name FROM clients WHERE id = a.client_id)) ILIKE ALL($9))`;

const buildListQuery = q => `${SELECT_ALLOCATIONS}
    AND ($2::text[] IS NULL OR kind = ANY($2))
    AND ($3::uuid IS NULL OR invoice_id = $3)
    AND ($4::uuid IS NULL OR client_id = $4)
    AND ($5::uuid IS NULL OR receipt_id = $5)
    AND ($6::uuid IS NULL OR credit_note_id = $6)
    AND ($7::date IS NULL OR date >= $7)
    AND ($8::date IS NULL OR date <= $8)
    AND ($9::text[] IS NULL OR client_id = ANY($10)
      OR ${matchSearchCandidate(q, '$9')} AND ${HAS_EVERY_WORD})
    AND ($11::date IS NULL OR (date, id) < ($11, $12))
  ORDER BY date DESC, id DESC LIMIT $13`;

export const createAllocationStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_ALLOCATIONS} AND id = $2`, [orgId, id]),

  list: async (orgId, filter) =>
    db.queryRows(buildListQuery(filter.q), [
      orgId,
      filter.kinds,
      filter.invoiceId,
      filter.clientId,
      filter.receiptId,
      filter.creditNoteId,
      filter.from,
      filter.to,
      toWordPatterns(filter.q),
      await findClientIdArray(db, orgId, filter.q),
      filter.after?.date,
      filter.after?.id,
      filter.limit,
    ]),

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
