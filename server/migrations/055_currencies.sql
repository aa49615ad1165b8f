ALTER TABLE organisations
  ADD COLUMN bank_swift text,
  ADD COLUMN foreign_payment_details text,
  -- By year from April, such as 26-27.
  ADD COLUMN lut_numbers jsonb NOT NULL DEFAULT '{}';

ALTER TABLE clients
  ADD COLUMN gst_category text NOT NULL DEFAULT 'domestic'
    CHECK (gst_category IN ('domestic', 'sez', 'overseas')),
  ADD COLUMN country text NOT NULL DEFAULT 'IN',
  ADD COLUMN currency text NOT NULL DEFAULT 'INR';

-- Every existing row is in rupees. Generating the copies fills them without firing the triggers
-- that freeze those rows. They become ordinary columns below.
ALTER TABLE documents
  ADD COLUMN currency text NOT NULL DEFAULT 'INR',
  ADD COLUMN exchange_rate numeric(9, 4) CHECK (exchange_rate > 0),
  ADD COLUMN supply_type text NOT NULL DEFAULT 'domestic'
    CHECK (supply_type IN ('domestic', 'sez', 'export')),
  ADD COLUMN tax_option text
    CHECK (tax_option IN ('lut', 'igst_billed', 'igst_borne', 'reverse_charge')),
  -- IGST that the seller bears, or tax that the client pays under reverse charge.
  ADD COLUMN unbilled_tax numeric(14, 2) NOT NULL DEFAULT 0,
  -- These three are null while a foreign document has no rate.
  ADD COLUMN subtotal_inr numeric(16, 2) GENERATED ALWAYS AS (subtotal) STORED,
  ADD COLUMN total_inr numeric(16, 2) GENERATED ALWAYS AS (total) STORED,
  ADD COLUMN tax_summary_inr jsonb GENERATED ALWAYS AS (tax_summary) STORED,
  ADD COLUMN balance_inr numeric(16, 2) NOT NULL GENERATED ALWAYS AS (balance) STORED,
  ADD COLUMN unused_credit_inr numeric(16, 2) NOT NULL GENERATED ALWAYS AS (unused_credit) STORED,
  -- Multiplies the rupee amounts in revenue and tax. 0 means that the document does not count.
  ADD COLUMN report_sign integer NOT NULL
    GENERATED ALWAYS AS (get_report_sign(type, status, is_imported)) STORED;

ALTER TABLE documents
  ALTER COLUMN subtotal_inr DROP EXPRESSION,
  ALTER COLUMN total_inr DROP EXPRESSION,
  ALTER COLUMN tax_summary_inr DROP EXPRESSION,
  ALTER COLUMN balance_inr DROP EXPRESSION,
  ALTER COLUMN unused_credit_inr DROP EXPRESSION,
  ALTER COLUMN report_sign DROP EXPRESSION,
  ADD CONSTRAINT documents_rupee_amounts_fit CHECK (CASE currency
    WHEN 'INR' THEN exchange_rate IS NULL
      AND (subtotal_inr, total_inr, balance_inr, unused_credit_inr)
        IS NOT DISTINCT FROM (subtotal, total, balance, unused_credit)
    ELSE (type = 'quote' OR status = 'draft' OR num_nulls(exchange_rate, subtotal_inr, total_inr) = 0)
      AND balance_inr BETWEEN 0 AND sign(balance) * total_inr
      AND unused_credit_inr BETWEEN 0 AND sign(unused_credit) * total_inr
  END);

CREATE OR REPLACE TRIGGER numbered_document_is_frozen BEFORE UPDATE ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL)
  EXECUTE FUNCTION reject_frozen_change('status', 'outcome', 'report_sign', 'amount_paid',
    'amount_tds', 'amount_adjusted', 'amount_written_off', 'balance', 'balance_inr', 'unused_credit',
    'unused_credit_inr', 'pdf_url', 'project_id', 'timesheet_names', 'buyer_search_text');

-- A copy, as report_sign is. The amounts of document_taxes are those of tax_summary_inr.
ALTER TABLE document_taxes ADD COLUMN tax_option text;

CREATE OR REPLACE FUNCTION insert_document_taxes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO document_taxes
  SELECT NEW.id, NEW.org_id, NEW.date, t.*, NEW.report_sign, NEW.tax_option
  FROM jsonb_to_recordset(NEW.tax_summary_inr)
    AS t("gstRate" numeric, taxable numeric, cgst numeric, sgst numeric, igst numeric);
  RETURN NULL;
END
$$;
DROP FUNCTION get_report_sign;

DROP INDEX documents_for_reports, documents_unpaid, documents_unpaid_by_due_date;
CREATE INDEX documents_for_reports ON documents (org_id, date)
  INCLUDE (report_sign, subtotal_inr, total_inr);
CREATE INDEX documents_unpaid ON documents (org_id, client_id)
  INCLUDE (due_date, balance, balance_inr) WHERE balance > 0;
CREATE INDEX documents_unpaid_by_due_date ON documents (org_id, due_date) INCLUDE (balance_inr)
  WHERE balance > 0;
CREATE INDEX documents_exports ON documents (org_id, date, id) WHERE supply_type = 'export';
CREATE INDEX documents_by_currency ON documents (org_id, currency, date, id)
  WHERE exchange_rate IS NOT NULL;

ALTER TABLE allocations ADD COLUMN currency text NOT NULL DEFAULT 'INR';

ALTER TABLE receipts
  -- The bank's proof of an inward remittance: a FIRC, FIRA or BRC.
  ADD COLUMN certificate_number text,
  ADD COLUMN unapplied_inr numeric(16, 2) NOT NULL GENERATED ALWAYS AS (unapplied) STORED;

ALTER TABLE receipts
  ALTER COLUMN unapplied_inr DROP EXPRESSION,
  ADD CONSTRAINT receipts_unapplied_inr_fits
    CHECK (unapplied_inr BETWEEN 0 AND sign(unapplied) * (received_inr + charges_inr + tds));

CREATE OR REPLACE TRIGGER receipt_is_frozen BEFORE UPDATE ON receipts FOR EACH ROW
  EXECUTE FUNCTION reject_frozen_change('amount', 'received_inr', 'charges_inr', 'unapplied',
    'unapplied_inr', 'certificate_number', 'bank_line_id', 'bank_reference', 'voided_at',
    'void_reason', 'void_date', 'void_return_date', 'search_text');

DROP INDEX receipts_unapplied;
CREATE INDEX receipts_unapplied ON receipts (org_id, client_id) INCLUDE (unapplied, unapplied_inr)
  WHERE unapplied > 0;

ANALYZE documents, receipts;
