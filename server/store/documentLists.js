import {parseSearchAmount} from '@kaambahi/domain/listings/searchAmount';
import {selectClientIdsByName} from './clients.js';
import {matchEveryWord, toWordPatterns} from './searchWords.js';

const CURRENT_CLIENT_NAME = '(SELECT name FROM clients WHERE id = d.client_id)';
// A numbered document keeps the name that it was printed with.
const CLIENT_NAME = `coalesce(d.buyer ->> 'name', ${CURRENT_CLIENT_NAME})`;

export const SUMMARY_COLUMNS = `d.id, d.org_id, d.type, d.status, d.outcome, d.number, d.client_id, d.date,
  d.due_date, d.subtotal, d.total, d.amount_paid, d.amount_tds, d.amount_adjusted,
  d.amount_written_off, d.balance, d.unused_credit, d.is_imported, d.original_invoice_id,
  d.original_invoice, d.project_id, d.valid_until, d.recurring_id, d.source_quote_id,
  d.replaces_id, d.version, d.supply_type, d.currency, d.exchange_rate, d.total_inr, d.balance_inr,
  d.unused_credit_inr, d.report_sign, d.po_number, d.title, d.stages, d.stage_index,
  d.send_status, d.sent_date, d.irn_status, ${CLIENT_NAME} AS client_name`;

export const CREDITED_TAXABLE = `(SELECT coalesce(sum(n.subtotal), 0.00) FROM documents n
  WHERE n.original_invoice_id = d.id AND n.status = 'issued') AS credited_taxable`;

const IS_NOT_SENT = "d.send_status = 'not_sent' AND d.status <> 'cancelled'";

const NEWEST_FIRST = 'ORDER BY d.date DESC, d.id DESC';

const matchText = pattern => `d.search_text LIKE lower(${pattern})`;

// A draft has no buyer yet, so some words may be in its client's name. $12[1] is the longest.
const DRAFT_HAS_EVERY_WORD = `d.status = 'draft'
  -- With IN, the planner would expect half of the drafts to match, and use no search index.
  AND (d.client_id = ANY(ARRAY(${selectClientIdsByName('$12[1]')}))
    OR cardinality($12) > 1 AND ${matchText('$12[1]')})
  AND (cardinality($12) = 1 OR concat_ws(' ', d.search_text, ${CURRENT_CLIENT_NAME}) ILIKE ALL($12))`;

const buildPageClauses = q => `
  FROM documents d
  WHERE d.org_id = $1
    AND ($2::text IS NULL OR d.type = $2)
    AND ($3::text IS NULL OR CASE WHEN $3 IN ('paid', 'credited', 'written_off')
      THEN d.status = 'paid' AND d.outcome = $3 ELSE d.status = $3 END)
    AND ($4::uuid IS NULL OR d.client_id = $4)
    AND ($5::boolean IS NULL OR (d.balance > 0) = $5)
    AND ($6::boolean IS NULL OR (d.balance > 0 AND d.due_date < $7) = $6)
    AND ($8::date IS NULL OR d.date >= $8)
    AND ($9::date IS NULL OR d.date <= $9)
    AND ($10::date IS NULL OR d.due_date >= $10)
    AND ($11::date IS NULL OR d.due_date <= $11)
    AND (${matchEveryWord(q, '$12', matchText)} OR ${DRAFT_HAS_EVERY_WORD}
      OR d.total = $23 OR (d.status = 'partially_paid' AND d.balance = $23))
    AND ($13::date IS NULL OR (d.date, d.id) < ($13, $14))
    AND ($15::uuid IS NULL OR d.project_id = $15)
    AND ($16::uuid IS NULL OR d.recurring_id = $16)
    AND ($17::uuid IS NULL OR d.source_quote_id = $17)
    AND ($18::date IS NULL OR d.valid_until = $18)
    AND ($19::uuid IS NULL OR d.original_invoice_id = $19)
    AND ($20::boolean IS NULL OR (d.unused_credit > 0) = $20)
    AND ($21::boolean IS NULL OR (d.type = 'invoice' AND NOT d.is_imported
      AND d.status NOT IN ('draft', 'cancelled')) = $21)
    AND ($24::text IS NULL OR d.supply_type = $24)
    AND ($25::boolean IS NULL OR CASE WHEN $25 THEN ${IS_NOT_SENT}
      ELSE (${IS_NOT_SENT}) IS NOT TRUE END)
  ${NEWEST_FIRST} LIMIT $22`;

const LIST_DOCUMENTS = `SELECT ${SUMMARY_COLUMNS} ${buildPageClauses()}`;

// Selects the ids first, so that a row that does not match is rejected within an index.
const buildSearchQuery = q => `
  SELECT ${SUMMARY_COLUMNS} FROM documents d
  WHERE d.id = ANY(ARRAY(SELECT d.id ${buildPageClauses(q)})) ${NEWEST_FIRST}`;

export const createDocumentListQueries = db => ({
  /** Returns summaries, without lines, intro, terms or parties. */
  list: (orgId, filter, today) =>
    db.queryRows(filter.q ? buildSearchQuery(filter.q) : LIST_DOCUMENTS, [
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
      toWordPatterns(filter.q),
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
      parseSearchAmount(filter.q),
      filter.supplyType,
      filter.notSent,
    ]),

  /** Returns summaries of a client's issued invoices with no balance, whatever their outcome. */
  listSettledInvoices: (orgId, {clientId, after, limit}) =>
    db.queryRows(
      `SELECT ${SUMMARY_COLUMNS} FROM documents d
       WHERE d.org_id = $1 AND d.client_id = $2 AND d.status = 'paid'
         AND ($3::date IS NULL OR (d.date, d.id) < ($3, $4))
       ${NEWEST_FIRST} LIMIT $5`,
      [orgId, clientId, after?.date, after?.id, limit],
    ),

  /** Lists `{currency, exchangeRate, date}` of the latest standing invoice in each foreign currency. */
  listLatestRates: orgId =>
    db.queryPreparedRows(
      `SELECT DISTINCT ON (currency) currency, exchange_rate, date FROM documents
       WHERE org_id = $1 AND exchange_rate IS NOT NULL
         AND type = 'invoice' AND status NOT IN ('draft', 'cancelled')
       ORDER BY currency, date DESC, id DESC`,
      [orgId],
    ),

  countByStatus: (orgId, type) =>
    db.queryPreparedRows(
      `SELECT coalesce(outcome, status) AS status, count(*) AS document_count
       FROM documents WHERE org_id = $1 AND type = $2 GROUP BY documents.status, outcome`,
      [orgId, type],
    ),

  /** Only invoices can be unpaid, overdue or not sent. */
  countPending: (orgId, type, today) =>
    db.queryRow(
      `SELECT count(*) AS unpaid, count(*) FILTER (WHERE due_date < $3) AS overdue,
         (SELECT count(*) FROM documents d
          WHERE d.org_id = $1 AND $2 = 'invoice' AND ${IS_NOT_SENT}) AS not_sent
       FROM documents WHERE org_id = $1 AND $2 = 'invoice' AND balance > 0`,
      [orgId, type, today],
    ),
});
