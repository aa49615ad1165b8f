CREATE TABLE clients (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  contact_name text,
  email text,
  phone text,
  gstin text,
  state_code text NOT NULL,
  billing_address text,
  archived boolean NOT NULL,
  search_text text GENERATED ALWAYS AS (
    lower(name || E'\n' || coalesce(contact_name, '') || E'\n' || coalesce(email, '')
      || E'\n' || coalesce(phone, '') || E'\n' || coalesce(gstin, ''))
  ) STORED,
  UNIQUE (org_id, id)
);
CREATE INDEX clients_by_name ON clients (org_id, (lower(name) COLLATE "C"), id);
CREATE INDEX clients_by_search_text ON clients USING gin (search_text gin_trgm_ops);

CREATE TABLE items (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('product', 'service')),
  unit text NOT NULL,
  unit_price numeric(14, 2) NOT NULL,
  hsn_sac text,
  gst_rate numeric NOT NULL,
  active boolean NOT NULL
);
CREATE INDEX items_by_name ON items (org_id, (lower(name) COLLATE "C"), id);

CREATE TABLE document_counters (
  org_id uuid NOT NULL REFERENCES organisations,
  type text NOT NULL,
  financial_year text NOT NULL,
  next_sequence integer NOT NULL,
  has_started boolean NOT NULL,
  PRIMARY KEY (org_id, type, financial_year)
);

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  type text NOT NULL,
  status text NOT NULL,
  number text,
  client_id uuid NOT NULL,
  date date NOT NULL,
  due_date date,
  place_of_supply text NOT NULL,
  tax_treatment text NOT NULL,
  discount numeric(14, 2) NOT NULL,
  subtotal numeric(14, 2) NOT NULL,
  cgst numeric(14, 2) NOT NULL,
  sgst numeric(14, 2) NOT NULL,
  igst numeric(14, 2) NOT NULL,
  round_off numeric(14, 2) NOT NULL,
  total numeric(14, 2) NOT NULL,
  amount_paid numeric(14, 2) NOT NULL,
  balance numeric(14, 2) NOT NULL,
  pdf_url text,
  terms text,
  tax_summary jsonb NOT NULL,
  lines jsonb NOT NULL,
  -- Both parties as they were when the document was numbered.
  seller jsonb,
  buyer jsonb,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
  CONSTRAINT documents_number_is_unique UNIQUE (org_id, number),
  CONSTRAINT documents_only_drafts_lack_number CHECK ((status = 'draft') = (number IS NULL)),
  CONSTRAINT documents_total_adds_up CHECK (total = subtotal + cgst + sgst + igst + round_off),
  CONSTRAINT documents_halves_are_equal CHECK (cgst = sgst),
  CONSTRAINT documents_not_overpaid CHECK (amount_paid BETWEEN 0 AND total),
  CONSTRAINT documents_balance_in_range CHECK (balance BETWEEN 0 AND total - amount_paid)
);
CREATE INDEX documents_by_date ON documents (org_id, type, date, id);
CREATE INDEX documents_by_status ON documents (org_id, type, status, date, id);
CREATE INDEX documents_by_client ON documents (client_id, date, id);
CREATE INDEX documents_unpaid ON documents (org_id, client_id) INCLUDE (due_date, balance)
  WHERE balance > 0;

CREATE TRIGGER numbered_document_is_kept BEFORE DELETE ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL) EXECUTE FUNCTION reject_change();

CREATE TRIGGER numbered_document_is_frozen
  BEFORE UPDATE OF id, org_id, type, number, client_id, date, due_date, place_of_supply,
    tax_treatment, discount, subtotal, cgst, sgst, igst, round_off, total, terms,
    tax_summary, lines, seller, buyer ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL) EXECUTE FUNCTION reject_change();

CREATE TRIGGER cancellation_is_final BEFORE UPDATE OF status ON documents
  FOR EACH ROW WHEN (OLD.status = 'cancelled' AND NEW.status <> 'cancelled')
  EXECUTE FUNCTION reject_change();

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  invoice_id uuid NOT NULL REFERENCES documents,
  client_id uuid NOT NULL,
  amount numeric(14, 2) NOT NULL CONSTRAINT payments_amount_is_positive CHECK (amount > 0),
  date date NOT NULL,
  method text NOT NULL CHECK (method IN ('bank', 'upi', 'cash', 'card', 'link')),
  reference text,
  gateway_link_id uuid,
  voided_at timestamptz,
  void_reason text,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);
CREATE INDEX payments_by_date ON payments (org_id, date, id);
CREATE INDEX payments_by_invoice ON payments (invoice_id);
CREATE INDEX payments_by_client ON payments (client_id, date, id);

CREATE TRIGGER payment_is_kept
  BEFORE DELETE OR UPDATE OF id, org_id, invoice_id, client_id, amount, date, method, reference,
    gateway_link_id ON payments
  FOR EACH ROW EXECUTE FUNCTION reject_change();

CREATE TRIGGER void_is_final BEFORE UPDATE OF voided_at, void_reason ON payments
  FOR EACH ROW WHEN (OLD.voided_at IS NOT NULL) EXECUTE FUNCTION reject_change();
