-- Spares a search from reading the jsonb and folding its case on every row.
ALTER TABLE documents ADD COLUMN buyer_search_text text
  GENERATED ALWAYS AS (lower(buyer ->> 'name')) STORED;

DROP INDEX documents_by_search_text;
CREATE INDEX documents_by_search_text ON documents
  USING gin (number COLLATE "C" gin_trgm_ops, buyer_search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);

-- Trigrams cannot narrow a common or short term, so that search reads this index and no wide rows.
DROP INDEX documents_by_date;
CREATE INDEX documents_by_date ON documents (org_id, type, date, id)
  INCLUDE (status, client_id, number, buyer_search_text);

-- A payment's reference and its invoice's number, neither of which can change.
ALTER TABLE payments ADD COLUMN search_text text;

CREATE FUNCTION get_payment_search_text(payment payments) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN lower(concat_ws(E'\n', payment.reference,
    (SELECT number FROM documents WHERE id = payment.invoice_id)));
END
$$;

CREATE FUNCTION set_payment_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text = get_payment_search_text(NEW);
  RETURN NEW;
END
$$;

CREATE TRIGGER payment_has_search_text BEFORE INSERT ON payments
  FOR EACH ROW EXECUTE FUNCTION set_payment_search_text();

DROP INDEX payments_by_reference;
UPDATE payments p SET search_text = get_payment_search_text(p);
CREATE INDEX payments_by_search_text ON payments USING gin (search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);

-- clients_by_search_text serves searches by name too.
DROP INDEX clients_by_name_text;

CREATE INDEX timesheet_weeks_by_date ON timesheet_weeks (org_id, start_date, member_id);

-- Ageing sums the balances of each due date in this order, without hashing.
CREATE INDEX documents_unpaid_by_due_date ON documents (org_id, due_date) INCLUDE (balance)
  WHERE balance > 0;

-- Its few distinct keys are deduplicated, so counting reads a tenth as many pages.
CREATE INDEX documents_for_counts ON documents (org_id, type, status);

CREATE INDEX payments_with_tds ON payments (org_id, date) INCLUDE (client_id, amount, tds)
  WHERE tds > 0 AND voided_at IS NULL;

DROP INDEX time_entries_by_week;
CREATE INDEX time_entries_by_week ON time_entries (week_id, project_id) INCLUDE (minutes, billable);

ANALYZE documents, payments;
