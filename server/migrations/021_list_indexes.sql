-- Every search scans a GIN index's pending list, so each is kept at the smallest size (in kB).
CREATE INDEX documents_by_search_text ON documents
  USING gin (number gin_trgm_ops, (buyer ->> 'name') gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
CREATE INDEX payments_by_reference ON payments USING gin (reference gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
CREATE INDEX clients_by_name_text ON clients USING gin (name gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
ALTER INDEX clients_by_search_text SET (gin_pending_list_limit = 64);

-- due_date is a key column, so that a list of overdue invoices skips the others within the index.
CREATE INDEX documents_unpaid_by_date ON documents (org_id, type, date, id, due_date)
  WHERE balance > 0;

CREATE INDEX tasks_by_order ON tasks (org_id, sort_order, id);

-- Totals read only an index for vacuumed pages. By default a fifth of the rows must change first.
ALTER TABLE documents
  SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE time_entries
  SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

-- The planner needs statistics on the indexed expression to tell rare names from common ones.
ANALYZE documents;
