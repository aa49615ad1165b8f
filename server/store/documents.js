import _ from 'lodash';
import {matchAnyId, toRow} from './database.js';
import {
  createDocumentListQueries,
  CREDITED_TAXABLE,
  SUMMARY_COLUMNS,
} from './documentLists.js';

export const SELECT_DOCUMENT = `
  SELECT ${SUMMARY_COLUMNS}, d.place_of_supply, d.tax_treatment, d.discount, d.cgst, d.sgst,
    d.igst, d.round_off, d.pdf_url, d.terms, d.tax_summary, d.lines, d.seller, d.buyer,
    d.intro_html, d.reason, d.timesheet_names, d.discount_percent, d.tax_option, d.unbilled_tax,
    d.subtotal_inr, d.tax_summary_inr, d.printed_po_number, d.printed_stages, d.stage, d.e_invoice,
    d.source_quote_number,
    -- Null for another client, who never saw that invoice.
    (SELECT number FROM documents WHERE id = d.replaces_id AND client_id = d.client_id)
      AS replaced_number,
    (SELECT id FROM documents WHERE d.status = 'cancelled' AND replaces_id = d.id)
      AS replacement_id,
    (SELECT number FROM documents WHERE d.status = 'cancelled' AND replaces_id = d.id)
      AS replacement_number
  FROM documents d`;

const BALANCE_COLUMNS = `status, outcome, amount_paid, amount_tds, amount_adjusted,
  amount_written_off, balance, balance_inr, unused_credit, unused_credit_inr, report_sign, pdf_url`;
const STATE_COLUMNS = `${BALANCE_COLUMNS}, project_id`;
const LATE_COLUMNS = 'po_number, stages';
const SEND_COLUMNS = 'send_status, sent_date';
const COLUMNS = `org_id, id, type, number, client_id, date, due_date, place_of_supply, tax_treatment,
  discount, subtotal, cgst, sgst, igst, round_off, total, terms, tax_summary, lines, seller, buyer,
  valid_until, intro_html, recurring_id, source_quote_id, replaces_id, is_imported,
  original_invoice_id, original_invoice, reason, discount_percent, currency, exchange_rate,
  supply_type, tax_option, unbilled_tax, subtotal_inr, total_inr, tax_summary_inr, title,
  printed_po_number, printed_stages, stage_index, stage, ${LATE_COLUMNS}, ${SEND_COLUMNS},
  irn_status, source_quote_number, ${STATE_COLUMNS}`;

const INSERT_DOCUMENT = `INSERT INTO documents (${COLUMNS})
  SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::documents, $1)`;

/** Returns a function that saves only `columns` of a document, and sends no others. */
function createUpdater(columns) {
  const fieldNames = columns.split(',').map(_.camelCase);
  const text = `UPDATE documents
    SET (${columns}) = (SELECT ${columns} FROM jsonb_populate_record(NULL::documents, $3))
    WHERE org_id = $1 AND id = $2`;
  return (db, document) =>
    db.send(text, [
      document.orgId,
      document.id,
      toRow(_.pick(document, fieldNames)),
    ]);
}

const updateDraft = createUpdater(COLUMNS);
const updateState = createUpdater(STATE_COLUMNS);
const updateLateFields = createUpdater(LATE_COLUMNS);
const updateSendStatus = createUpdater(SEND_COLUMNS);
const updateBalance = createUpdater(BALANCE_COLUMNS);

export const createDocumentStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_DOCUMENT} WHERE d.org_id = $1 AND d.id = $2`, [
      orgId,
      id,
    ]),

  lock: (orgId, id) =>
    db.queryRow(
      `${SELECT_DOCUMENT} WHERE d.org_id = $1 AND d.id = $2 FOR NO KEY UPDATE`,
      [orgId, id],
    ),

  findSummary: (orgId, id) =>
    db.queryRow(
      `SELECT ${SUMMARY_COLUMNS} FROM documents d WHERE d.org_id = $1 AND d.id = $2`,
      [orgId, id],
    ),

  /** Locks in id order. Returns summaries, each with `creditedTaxable`. */
  lockSummaries: (orgId, ids) =>
    db.queryPreparedRows(
      `SELECT ${SUMMARY_COLUMNS}, ${CREDITED_TAXABLE} FROM documents d
       WHERE d.org_id = $1 AND d.id = ${matchAnyId('$2')} ORDER BY d.id FOR NO KEY UPDATE`,
      [orgId, ids],
    ),

  lockDrafts: orgId =>
    db.queryRows(
      `${SELECT_DOCUMENT} WHERE d.org_id = $1 AND d.status = 'draft' ORDER BY d.id FOR NO KEY UPDATE`,
      [orgId],
    ),

  lockLapsedQuotes: (orgId, today) =>
    db.queryRows(
      `${SELECT_DOCUMENT}
       WHERE d.org_id = $1 AND d.type = 'quote' AND d.status = 'sent' AND d.valid_until < $2
       ORDER BY d.id FOR NO KEY UPDATE`,
      [orgId, today],
    ),

  /** Ignores cancelled invoices. */
  lockInvoicesOfQuote: (orgId, quoteId) =>
    db.queryRows(
      `${SELECT_DOCUMENT}
       WHERE d.org_id = $1 AND d.source_quote_id = $2 AND d.status <> 'cancelled'
       ORDER BY d.id FOR NO KEY UPDATE`,
      [orgId, quoteId],
    ),

  /** Ignores cancelled notes. The caller holds the invoice's lock. */
  lockCreditNotes: (orgId, invoiceId) =>
    db.queryRows(
      `${SELECT_DOCUMENT}
       WHERE d.org_id = $1 AND d.original_invoice_id = $2 AND d.status = 'issued'
       ORDER BY d.id FOR NO KEY UPDATE`,
      [orgId, invoiceId],
    ),

  listByIds: (orgId, ids) =>
    db.queryRows(
      `${SELECT_DOCUMENT} WHERE d.org_id = $1 AND d.id = ANY($2) ORDER BY d.date DESC, d.id DESC`,
      [orgId, ids],
    ),

  insert: document => db.send(INSERT_DOCUMENT, [toRow(document)]),

  /** A trigger rejects this once the stored row has a number. */
  updateDraft: document => updateDraft(db, document),

  /** Saves the fields that may still change after numbering. */
  updateState: document => updateState(db, document),

  updateLateFields: document => updateLateFields(db, document),

  updateSendStatus: document => updateSendStatus(db, document),

  updateBalance: document => updateBalance(db, document),

  remove: (orgId, id) =>
    db.send('DELETE FROM documents WHERE org_id = $1 AND id = $2', [orgId, id]),

  ...createDocumentListQueries(db),
});
