import {toRow} from './database.js';

const PENDING = "org_id = $1 AND irn_status = 'pending'";

// Only the GSTINs of the parties, because thousands of documents may be read at once.
const PARTY_GSTINS = `json_build_object('gstin', seller -> 'gstin') AS seller,
  json_build_object('gstin', buyer -> 'gstin') AS buyer`;

const ISSUED_HERE = `org_id = $1 AND type IN ('invoice', 'credit_note') AND NOT is_imported`;

export const createEInvoiceStore = db => ({
  /** Returns `{count, oldestDate}`. With `to`, it ignores documents dated later. */
  countPending: (orgId, to) =>
    db.queryRow(
      `SELECT count(*), min(date) AS oldest_date FROM documents
       WHERE ${PENDING} AND ($2::date IS NULL OR date <= $2)`,
      [orgId, to],
    ),

  /** Lists `{id, originalInvoiceId}`, oldest first. */
  listPending: (orgId, limit) =>
    db.queryRows(
      `SELECT id, original_invoice_id FROM documents WHERE ${PENDING} ORDER BY date, id LIMIT $2`,
      [orgId, limit],
    ),

  /** Locks the pending documents, and the standing ones without an IRN that are dated `from` or later. */
  lockUnregistered: (orgId, from) =>
    db.queryRows(
      `SELECT id, type, date, supply_type, irn_status, ${PARTY_GSTINS},
         (SELECT json_agg(l) FROM jsonb_to_recordset(lines) AS l("gstRate" text)) AS lines
       FROM documents
       WHERE ${ISSUED_HERE} AND status NOT IN ('draft', 'cancelled')
         AND (irn_status = 'pending' OR (irn_status IS NULL AND date >= $2))
       ORDER BY id FOR NO KEY UPDATE`,
      [orgId, from],
    ),

  lockByNumbers: (orgId, numbers) =>
    db.queryRows(
      `SELECT id, type, number, date, status, total_inr, irn_status, ${PARTY_GSTINS}
       FROM documents WHERE ${ISSUED_HERE} AND number = ANY($2) ORDER BY id FOR NO KEY UPDATE`,
      [orgId, numbers],
    ),

  // Both writes drop the uploaded PDF, which printed the earlier state.

  saveStatus: (orgId, ids, irnStatus) =>
    db.send(
      'UPDATE documents SET irn_status = $3, pdf_url = NULL WHERE org_id = $1 AND id = ANY($2)',
      [orgId, ids, irnStatus],
    ),

  /** Each of `documents` is `{id, eInvoice}`. */
  saveRegistrations: (orgId, documents) =>
    db.send(
      `UPDATE documents d SET irn_status = 'registered', e_invoice = r.e_invoice, pdf_url = NULL
       FROM jsonb_to_recordset($2) AS r(id uuid, e_invoice jsonb)
       WHERE d.org_id = $1 AND d.id = r.id`,
      [orgId, JSON.stringify(documents.map(toRow))],
    ),
});
