-- Spares a search from reading the jsonb and folding its case on every row.
ALTER TABLE documents ADD COLUMN buyer_search_text text
  GENERATED ALWAYS AS (lower(buyer ->> 'name')) STORED;

DROP INDEX documents_by_search_text;
CREATE INDEX documents_by_search_text ON documents
  USING gin (number gin_trgm_ops, buyer_search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);

-- Trigrams cannot narrow a common or short term, so that search reads this index and no wide rows.
DROP INDEX documents_by_date;
CREATE INDEX documents_by_date ON documents (org_id, type, date, id)
  INCLUDE (status, client_id, number, buyer_search_text);

-- Each ageing bucket is one range of this index.
CREATE INDEX documents_unpaid_by_due_date ON documents (org_id, due_date) INCLUDE (balance)
  WHERE balance > 0;

-- Its few distinct keys are deduplicated, so counting reads a tenth as many pages.
CREATE INDEX documents_for_counts ON documents (org_id, type, status);

CREATE INDEX payments_with_tds ON payments (org_id, date) INCLUDE (client_id, amount, tds)
  WHERE tds > 0 AND voided_at IS NULL;

DROP INDEX time_entries_by_week;
CREATE INDEX time_entries_by_week ON time_entries (week_id, project_id) INCLUDE (minutes, billable);

ANALYZE documents;
