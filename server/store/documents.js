import {createDocumentListQueries, SUMMARY_COLUMNS} from './documentLists.js';

const SELECT_DOCUMENT = `
  SELECT ${SUMMARY_COLUMNS}, d.place_of_supply, d.tax_treatment, d.discount, d.cgst, d.sgst,
    d.igst, d.round_off, d.pdf_url, d.terms, d.tax_summary, d.lines, d.seller, d.buyer,
    d.intro_html, d.reason, d.timesheet_names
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
  ...createDocumentListQueries(db),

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

  insert: document =>
    db.send(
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
    db.send(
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
    db.send(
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
    db.send('DELETE FROM documents WHERE org_id = $1 AND id = $2', [orgId, id]),
});
