import {CREDITED_TAXABLE, SUMMARY_COLUMNS} from './documentLists.js';
import {SELECT_DOCUMENT} from './documents.js';

export const createContractStore = db => ({
  /** Locks and returns the document `id`, or its quote instead if it bills a stage. */
  lockDocumentOrQuote: (orgId, id) =>
    db.queryRow(
      `${SELECT_DOCUMENT} WHERE d.org_id = $1 AND d.id = coalesce(
         (SELECT source_quote_id FROM documents WHERE id = $2 AND stage_index IS NOT NULL), $2)
       FOR NO KEY UPDATE`,
      [orgId, id],
    ),

  /** Lists the uncancelled invoices of the quote, and those of `projectId`, which may be null, that come from no quote. */
  listInvoices: (orgId, {quoteId, projectId}) =>
    db.queryRows(
      `SELECT d.id, d.number, d.status, d.currency, d.subtotal, d.lines, d.stage_index, d.stage,
         d.source_quote_id, ${CREDITED_TAXABLE}
       FROM documents d
       WHERE d.org_id = $1 AND d.type = 'invoice' AND d.status <> 'cancelled'
         AND (d.source_quote_id = $2 OR (d.project_id = $3 AND d.source_quote_id IS NULL))`,
      [orgId, quoteId, projectId],
    ),

  /**
   * Lists the accepted quotes with an unbilled stage, oldest first, unless their client or
   * project is archived. Each has its `lines` and its `stageInvoices`.
   */
  listOpenQuotes: orgId =>
    db.queryPreparedRows(
      `SELECT ${SUMMARY_COLUMNS}, d.lines, s.stage_invoices
       FROM documents d, LATERAL (
         SELECT coalesce(jsonb_agg(jsonb_build_object('stageIndex', i.stage_index, 'stage', i.stage,
           'lines', i.lines)), '[]') AS stage_invoices
         FROM documents i WHERE i.source_quote_id = d.id AND i.status <> 'cancelled') s
       WHERE d.org_id = $1 AND d.status = 'accepted' AND d.stages <> '[]'
         AND jsonb_array_length(s.stage_invoices) < jsonb_array_length(d.stages)
         AND NOT EXISTS (SELECT FROM clients WHERE id = d.client_id AND archived)
         AND NOT EXISTS (SELECT FROM projects WHERE id = d.project_id AND status = 'archived')
       ORDER BY d.date, d.id`,
      [orgId],
    ),
});
