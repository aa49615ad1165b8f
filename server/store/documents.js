import {toContainsPattern} from './database.js';

// A numbered document keeps the name that it was printed with.
const CLIENT_NAME =
  "coalesce(d.buyer ->> 'name', (SELECT name FROM clients WHERE id = d.client_id))";

const SELECT_DOCUMENT = `
  SELECT d.*, ${CLIENT_NAME} AS client_name
  FROM documents d`;

const toValues = document => [
  document.orgId,
  document.id,
  document.type,
  document.status,
  document.number,
  document.clientId,
  document.date,
  document.dueDate,
  document.placeOfSupply,
  document.taxTreatment,
  document.discount,
  document.subtotal,
  document.cgst,
  document.sgst,
  document.igst,
  document.roundOff,
  document.total,
  document.amountPaid,
  document.balance,
  document.pdfUrl,
  document.terms,
  JSON.stringify(document.taxSummary),
  JSON.stringify(document.lines),
  document.seller,
  document.buyer,
  document.projectId,
  document.validUntil,
  document.introHtml,
  document.recurringId,
  document.sourceQuoteId,
];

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
  lockInvoiceOfQuote: (orgId, quoteId) =>
    db.queryRow(
      `${SELECT_DOCUMENT}
       WHERE d.org_id = $1 AND d.source_quote_id = $2 AND d.status <> 'cancelled'
       FOR NO KEY UPDATE`,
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

  /** Returns summaries, without lines, intro, terms or parties. */
  list: (orgId, filter, today) =>
    db.queryRows(
      `SELECT d.id, d.org_id, d.type, d.status, d.number, d.client_id, d.date, d.due_date,
         d.subtotal, d.total, d.amount_paid, d.amount_tds, d.amount_adjusted, d.amount_written_off,
         d.balance, d.unused_credit, d.is_imported, d.original_invoice_id, d.original_invoice,
         d.project_id, d.valid_until, d.recurring_id, d.source_quote_id,
         ${CLIENT_NAME} AS client_name
       FROM documents d
       WHERE d.org_id = $1
         AND ($2::text IS NULL OR d.type = $2)
         AND ($3::text IS NULL OR d.status = $3)
         AND ($4::uuid IS NULL OR d.client_id = $4)
         AND ($5::boolean IS NULL OR (d.balance > 0) = $5)
         AND ($6::boolean IS NULL OR (d.balance > 0 AND d.due_date < $7) = $6)
         AND ($8::date IS NULL OR d.date >= $8)
         AND ($9::date IS NULL OR d.date <= $9)
         AND ($10::date IS NULL OR d.due_date >= $10)
         AND ($11::date IS NULL OR d.due_date <= $11)
         AND ($12::text IS NULL OR d.number ILIKE $12 OR d.buyer ->> 'name' ILIKE $12
           -- With IN, the planner would expect half of the drafts to match, and use no search index.
           OR (d.status = 'draft' AND d.client_id = ANY(ARRAY(
             SELECT id FROM clients WHERE org_id = $1 AND name ILIKE $12))))
         AND ($13::date IS NULL OR (d.date, d.id) < ($13, $14))
         AND ($15::uuid IS NULL OR d.project_id = $15)
         AND ($16::uuid IS NULL OR d.recurring_id = $16)
         AND ($17::uuid IS NULL OR d.source_quote_id = $17)
         AND ($18::date IS NULL OR d.valid_until = $18)
         AND ($19::uuid IS NULL OR d.original_invoice_id = $19)
         AND ($20::boolean IS NULL OR (d.unused_credit > 0) = $20)
         AND ($21::boolean IS NULL OR (d.type = 'invoice' AND NOT d.is_imported
           AND d.status NOT IN ('draft', 'cancelled')) = $21)
       ORDER BY d.date DESC, d.id DESC LIMIT $22`,
      [
        orgId,
        filter.type,
        filter.status,
        filter.clientId,
        filter.unpaid,
        filter.overdue,
        today,
        filter.from,
        filter.to,
        filter.dueFrom,
        filter.dueTo,
        toContainsPattern(filter.q),
        filter.after?.date,
        filter.after?.id,
        filter.projectId,
        filter.recurringId,
        filter.sourceQuoteId,
        filter.validUntil,
        filter.originalInvoiceId,
        filter.hasUnusedCredit,
        filter.creditable,
        filter.limit,
      ],
    ),

  countByStatus: (orgId, type) =>
    db.queryRows(
      `SELECT status, count(*) AS document_count
       FROM documents WHERE org_id = $1 AND type = $2 GROUP BY status`,
      [orgId, type],
    ),

  countUnpaid: (orgId, type, today) =>
    db.queryRow(
      `SELECT count(*) AS unpaid, count(*) FILTER (WHERE due_date < $3) AS overdue
       FROM documents WHERE org_id = $1 AND type = $2 AND balance > 0`,
      [orgId, type, today],
    ),

  insert: document =>
    db.execute(
      `INSERT INTO documents (org_id, id, type, status, number, client_id, date, due_date,
         place_of_supply, tax_treatment, discount, subtotal, cgst, sgst, igst, round_off, total,
         amount_paid, balance, pdf_url, terms, tax_summary, lines, seller, buyer, project_id,
         valid_until, intro_html, recurring_id, source_quote_id, is_imported, original_invoice_id,
         original_invoice, reason, unused_credit)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18,
         $19, $20, $21, $22, $23, $24, $25, $26, $27, $28, $29, $30, $31, $32, $33, $34, $35)`,
      [
        ...toValues(document),
        document.isImported,
        document.originalInvoiceId,
        document.originalInvoice,
        document.reason,
        document.unusedCredit,
      ],
    ),

  /** A trigger rejects this once the stored row has a number. */
  updateDraft: document =>
    db.execute(
      `UPDATE documents SET type = $3, status = $4, number = $5, client_id = $6, date = $7,
         due_date = $8, place_of_supply = $9, tax_treatment = $10, discount = $11, subtotal = $12,
         cgst = $13, sgst = $14, igst = $15, round_off = $16, total = $17, amount_paid = $18,
         balance = $19, pdf_url = $20, terms = $21, tax_summary = $22, lines = $23, seller = $24,
         buyer = $25, project_id = $26, valid_until = $27, intro_html = $28, recurring_id = $29,
         source_quote_id = $30
       WHERE org_id = $1 AND id = $2`,
      toValues(document),
    ),

  /** Saves the fields that may still change after numbering. */
  updateState: document =>
    db.execute(
      `UPDATE documents SET status = $3, amount_paid = $4, balance = $5, pdf_url = $6,
         project_id = $7, amount_tds = $8, amount_adjusted = $9, amount_written_off = $10,
         unused_credit = $11
       WHERE org_id = $1 AND id = $2`,
      [
        document.orgId,
        document.id,
        document.status,
        document.amountPaid,
        document.balance,
        document.pdfUrl,
        document.projectId,
        document.amountTds,
        document.amountAdjusted,
        document.amountWrittenOff,
        document.unusedCredit,
      ],
    ),

  remove: (orgId, id) =>
    db.execute('DELETE FROM documents WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),
});
