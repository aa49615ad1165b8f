ALTER TABLE clients
  -- Null takes the organisation's.
  ADD COLUMN terms_days integer CHECK (terms_days >= 0),
  ADD COLUMN po_required boolean NOT NULL DEFAULT false;

ALTER TABLE projects ADD COLUMN po_number text;

ALTER TABLE documents
  ADD COLUMN title text,
  -- These two can still change once the document is numbered. Its PDF keeps the printed copies.
  ADD COLUMN po_number text,
  ADD COLUMN stages jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN printed_po_number text,
  ADD COLUMN printed_stages jsonb NOT NULL DEFAULT '[]',
  -- The stage of source_quote_id that an invoice bills.
  ADD COLUMN stage_index integer,
  ADD COLUMN stage jsonb,
  ADD CONSTRAINT documents_stage_has_quote
    CHECK (stage_index IS NULL OR num_nulls(stage, source_quote_id) = 0);

DROP INDEX documents_one_invoice_per_quote;
CREATE UNIQUE INDEX documents_one_invoice_per_quote
  ON documents (source_quote_id, coalesce(stage_index, -1))
  WHERE source_quote_id IS NOT NULL AND status <> 'cancelled';
CREATE INDEX documents_staged ON documents (org_id) WHERE status = 'accepted' AND stages <> '[]';

CREATE TRIGGER late_edit_increments_version BEFORE UPDATE OF po_number, stages ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL
    AND (NEW.po_number, NEW.stages) IS DISTINCT FROM (OLD.po_number, OLD.stages))
  EXECUTE FUNCTION increment_version();

CREATE OR REPLACE TRIGGER numbered_document_is_frozen BEFORE UPDATE ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL)
  EXECUTE FUNCTION reject_frozen_change('status', 'outcome', 'report_sign', 'amount_paid',
    'amount_tds', 'amount_adjusted', 'amount_written_off', 'balance', 'balance_inr', 'unused_credit',
    'unused_credit_inr', 'pdf_url', 'project_id', 'timesheet_names', 'buyer_search_text',
    'po_number', 'stages', 'version');

DROP INDEX documents_by_search_text, documents_by_date;
CREATE INDEX documents_by_search_text ON documents
  USING gin (number COLLATE "C" gin_trgm_ops, buyer_search_text gin_trgm_ops,
    po_number gin_trgm_ops, title gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
CREATE INDEX documents_by_date ON documents (org_id, type, date, id)
  INCLUDE (status, client_id, number, buyer_search_text, po_number, title);
