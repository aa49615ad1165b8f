ALTER TABLE documents
  -- Tax that the client deducted from its payments.
  ADD COLUMN amount_tds numeric(14, 2) NOT NULL DEFAULT 0,
  -- Credit applied plus write-offs. amount_written_off is the second part alone.
  ADD COLUMN amount_adjusted numeric(14, 2) NOT NULL DEFAULT 0,
  ADD COLUMN amount_written_off numeric(14, 2) NOT NULL DEFAULT 0,
  -- An unpaid invoice that was issued in other software.
  ADD COLUMN is_imported boolean NOT NULL DEFAULT false,
  ADD COLUMN original_invoice_id uuid REFERENCES documents,
  -- The number and date of that invoice, as the credit note prints them.
  ADD COLUMN original_invoice jsonb,
  ADD COLUMN reason text,
  -- The part of a credit note that is still owed to the client.
  ADD COLUMN unused_credit numeric(14, 2) NOT NULL DEFAULT 0,
  DROP CONSTRAINT documents_balance_in_range,
  ADD CONSTRAINT documents_balance_in_range
    CHECK (balance BETWEEN 0 AND total - amount_paid - amount_tds - amount_adjusted),
  ADD CONSTRAINT documents_settlements_in_range
    CHECK (amount_tds >= 0 AND amount_written_off BETWEEN 0 AND amount_adjusted),
  ADD CONSTRAINT documents_unused_credit_in_range CHECK (unused_credit BETWEEN 0 AND total),
  ADD CONSTRAINT documents_credit_note_has_invoice
    CHECK ((type = 'credit_note') = (original_invoice_id IS NOT NULL));

CREATE INDEX documents_by_original_invoice ON documents (original_invoice_id)
  WHERE original_invoice_id IS NOT NULL;
CREATE INDEX documents_with_unused_credit ON documents (org_id, client_id) INCLUDE (unused_credit)
  WHERE unused_credit > 0;

DROP INDEX documents_for_reports;
CREATE INDEX documents_for_reports ON documents (org_id, date)
  INCLUDE (id, type, status, subtotal, total, is_imported);

CREATE TRIGGER numbered_document_origin_is_frozen
  BEFORE UPDATE OF is_imported, original_invoice_id, original_invoice, reason ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL) EXECUTE FUNCTION reject_change();

-- Settles an invoice without a payment, or uses up a credit note, or both.
CREATE TABLE adjustments (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  client_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('credit', 'refund', 'write_off')),
  invoice_id uuid REFERENCES documents,
  credit_note_id uuid REFERENCES documents,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  date date NOT NULL,
  method text CHECK (method IN ('bank', 'upi', 'cash', 'card')),
  reference text,
  reason text,
  voided_at timestamptz,
  void_reason text,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
  CONSTRAINT adjustments_only_refunds_lack_invoice CHECK ((kind = 'refund') = (invoice_id IS NULL)),
  CONSTRAINT adjustments_only_write_offs_lack_note
    CHECK ((kind = 'write_off') = (credit_note_id IS NULL))
);
CREATE INDEX adjustments_by_date ON adjustments (org_id, date, id);
CREATE INDEX adjustments_by_client ON adjustments (client_id, date, id);
CREATE INDEX adjustments_by_invoice ON adjustments (invoice_id);
CREATE INDEX adjustments_by_credit_note ON adjustments (credit_note_id);

CREATE TRIGGER adjustment_is_kept
  BEFORE DELETE OR UPDATE OF id, org_id, client_id, kind, invoice_id, credit_note_id, amount, date,
    method, reference, reason ON adjustments
  FOR EACH ROW EXECUTE FUNCTION reject_change();

CREATE TRIGGER void_is_final BEFORE UPDATE OF voided_at, void_reason ON adjustments
  FOR EACH ROW WHEN (OLD.voided_at IS NOT NULL) EXECUTE FUNCTION reject_change();
