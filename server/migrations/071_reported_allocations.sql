-- A report from a client's account page has no payment link.
ALTER TABLE payment_reports
  ALTER COLUMN link_id DROP NOT NULL,
  ADD COLUMN tds numeric(14, 2) NOT NULL DEFAULT 0 CHECK (tds >= 0);

-- What a report pays on each of its invoices. `payment_reports.invoice_id` is the first of them.
CREATE TABLE reported_allocations (
  org_id uuid NOT NULL REFERENCES organisations,
  report_id uuid NOT NULL REFERENCES payment_reports,
  invoice_id uuid NOT NULL REFERENCES documents,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  tds numeric(14, 2) NOT NULL CHECK (tds >= 0),
  PRIMARY KEY (report_id, invoice_id)
);
CREATE INDEX reported_allocations_by_invoice ON reported_allocations (invoice_id);

INSERT INTO reported_allocations (org_id, report_id, invoice_id, amount, tds)
SELECT org_id, id, invoice_id, amount, tds FROM payment_reports;
