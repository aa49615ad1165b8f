DROP INDEX documents_by_search_text, documents_by_date;

-- One column, so that a search plans and tests one condition for each word. No word spans a line break.
ALTER TABLE documents
  DROP COLUMN buyer_search_text,
  ADD COLUMN search_text text GENERATED ALWAYS AS (lower(
    coalesce(buyer ->> 'name', '') || E'\n' || coalesce(number, '') || E'\n' ||
    coalesce(po_number, '') || E'\n' || coalesce(title, '')
  )) STORED;

CREATE OR REPLACE TRIGGER numbered_document_is_frozen BEFORE UPDATE ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL)
  EXECUTE FUNCTION reject_frozen_change('status', 'outcome', 'report_sign', 'amount_paid',
    'amount_tds', 'amount_adjusted', 'amount_written_off', 'balance', 'balance_inr', 'unused_credit',
    'unused_credit_inr', 'pdf_url', 'project_id', 'timesheet_names', 'search_text',
    'po_number', 'stages', 'version', 'send_status', 'sent_date', 'irn_status', 'e_invoice');

CREATE OR REPLACE TRIGGER e_invoice_is_frozen BEFORE UPDATE OF e_invoice ON documents
  FOR EACH ROW WHEN (OLD.e_invoice IS NOT NULL)
  EXECUTE FUNCTION reject_frozen_change('search_text');

CREATE INDEX documents_by_search_text ON documents USING gin (search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
CREATE INDEX documents_by_date ON documents (org_id, type, date, id)
  INCLUDE (status, client_id, search_text);

-- With the default of 100 samples, the planner takes some common words for rare ones.
ALTER TABLE documents ALTER COLUMN search_text SET STATISTICS 300;
ANALYZE documents;
