CREATE TABLE payment_links (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  invoice_id uuid NOT NULL UNIQUE REFERENCES documents,
  -- Not hashed, because sharing the invoice again must give the same URL.
  token text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

-- A payer's claim. It changes no balance until a manager confirms it.
CREATE TABLE payment_reports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  link_id uuid NOT NULL REFERENCES payment_links,
  invoice_id uuid NOT NULL REFERENCES documents,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  date date NOT NULL,
  reference text NOT NULL,
  status text NOT NULL CHECK (status IN ('waiting', 'confirmed', 'dismissed')),
  payment_id uuid REFERENCES payments,
  created_at timestamptz NOT NULL,
  CONSTRAINT payment_reports_confirmed_has_payment
    CHECK ((status = 'confirmed') = (payment_id IS NOT NULL))
);
CREATE INDEX payment_reports_by_status ON payment_reports (org_id, status, created_at, id);
CREATE INDEX payment_reports_by_invoice ON payment_reports (invoice_id);

ALTER TABLE payments ADD FOREIGN KEY (gateway_link_id) REFERENCES payment_links;
CREATE UNIQUE INDEX payments_link_reference_is_unique ON payments (gateway_link_id, reference)
  WHERE gateway_link_id IS NOT NULL AND voided_at IS NULL;
