CREATE INDEX documents_by_total ON documents (org_id, total);
-- Any other document's balance is its total or zero.
CREATE INDEX documents_by_balance ON documents (org_id, balance) WHERE status = 'partially_paid';
CREATE INDEX receipts_by_amount ON receipts (org_id, amount);

CREATE INDEX tasks_by_title ON tasks USING gin (title gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
