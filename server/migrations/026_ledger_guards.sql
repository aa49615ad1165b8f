-- Invoices and credit notes whose stored figures differ from their standing allocations.
CREATE VIEW unbalanced_documents AS
  SELECT d.id, d.number
  FROM documents d,
    LATERAL (
      SELECT coalesce(sum(amount) FILTER (WHERE kind IN ('payment', 'opening')), 0) AS paid,
        coalesce(sum(tds), 0) AS tds,
        coalesce(sum(amount) FILTER (WHERE kind IN ('credit', 'write_off')), 0) AS adjusted,
        coalesce(sum(amount) FILTER (WHERE kind = 'write_off'), 0) AS written_off
      FROM allocations WHERE invoice_id = d.id AND voided_at IS NULL
    ) settled,
    LATERAL (
      SELECT coalesce(sum(amount), 0) AS amount
      FROM allocations WHERE credit_note_id = d.id AND voided_at IS NULL
    ) used
  WHERE (d.amount_paid, d.amount_tds, d.amount_adjusted, d.amount_written_off)
      <> (settled.paid, settled.tds, settled.adjusted, settled.written_off)
    OR d.balance <> CASE WHEN d.type = 'invoice' AND d.status NOT IN ('draft', 'cancelled')
      THEN d.total - settled.paid - settled.tds - settled.adjusted ELSE 0 END
    OR d.unused_credit + used.amount
      <> CASE WHEN d.type = 'credit_note' AND d.status = 'issued' THEN d.total ELSE 0 END;

CREATE VIEW unbalanced_receipts AS
  SELECT r.id
  FROM receipts r, LATERAL (
    SELECT coalesce(sum(amount + coalesce((advance_use ->> 'tds')::numeric, 0)), 0) AS amount
    FROM allocations WHERE receipt_id = r.id AND voided_at IS NULL
  ) used
  WHERE r.unapplied + used.amount <> CASE WHEN r.voided_at IS NULL THEN r.amount + r.tds ELSE 0 END;

DO $$
DECLARE
  numbers text := (SELECT string_agg(coalesce(number, id::text), ', ')
    FROM (SELECT * FROM unbalanced_documents LIMIT 20) d);
BEGIN
  IF numbers IS NOT NULL THEN
    RAISE EXCEPTION 'Migration aborted: the ledger would change the balance of %', numbers;
  END IF;
END
$$;

CREATE FUNCTION assert_document_balanced(document_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM unbalanced_documents WHERE id = document_id) THEN
    RAISE EXCEPTION 'documents.id=% differs from its allocations', document_id
      USING ERRCODE = 'check_violation';
  END IF;
END
$$ STRICT;

CREATE FUNCTION assert_receipt_balanced(receipt_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM unbalanced_receipts WHERE id = receipt_id) THEN
    RAISE EXCEPTION 'receipts.id=% differs from its allocations', receipt_id
      USING ERRCODE = 'check_violation';
  END IF;
END
$$ STRICT;

CREATE FUNCTION check_ledger() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'documents' THEN PERFORM assert_document_balanced(NEW.id);
    WHEN 'receipts' THEN PERFORM assert_receipt_balanced(NEW.id);
    WHEN 'allocations' THEN
      PERFORM assert_document_balanced(NEW.invoice_id), assert_document_balanced(NEW.credit_note_id);
      -- A receipt that this transaction wrote is checked by its own trigger, not once per allocation.
      PERFORM assert_receipt_balanced(id) FROM receipts
      WHERE id = NEW.receipt_id AND xmin <> pg_current_xact_id()::xid;
  END CASE;
  RETURN NULL;
END
$$;

ALTER TABLE documents
  -- How an invoice came to have no balance. Its status is then 'paid' in every case.
  ADD COLUMN outcome text CHECK (outcome IN ('paid', 'credited', 'written_off')),
  -- The cancelled invoice that "Cancel and edit" made this one from.
  ADD COLUMN replaces_id uuid REFERENCES documents;

UPDATE documents SET outcome = CASE
  WHEN amount_written_off > 0 THEN 'written_off'
  WHEN amount_adjusted > 0 AND amount_paid = 0 THEN 'credited'
  ELSE 'paid'
END
WHERE status = 'paid';

DROP INDEX documents_for_counts;
CREATE INDEX documents_for_counts ON documents (org_id, type, status, outcome);
CREATE UNIQUE INDEX documents_by_replaced ON documents (replaces_id) WHERE replaces_id IS NOT NULL;

ALTER TABLE documents
  ADD CONSTRAINT documents_status_fits_type CHECK (CASE type
    WHEN 'invoice' THEN status IN ('draft', 'issued', 'partially_paid', 'paid', 'cancelled')
    WHEN 'quote' THEN status IN ('draft', 'sent', 'accepted', 'declined', 'expired')
    WHEN 'credit_note' THEN status IN ('issued', 'cancelled')
    ELSE false
  END),
  ADD CONSTRAINT documents_balance_fits_status CHECK (CASE
    WHEN type <> 'invoice' OR status IN ('draft', 'cancelled') THEN balance = 0
    ELSE balance = total - amount_paid - amount_tds - amount_adjusted
      AND status = CASE balance WHEN 0 THEN 'paid' WHEN total THEN 'issued' ELSE 'partially_paid' END
  END),
  ADD CONSTRAINT documents_paid_has_outcome CHECK ((status = 'paid') = (outcome IS NOT NULL));

DROP TRIGGER numbered_document_quote_fields_are_frozen ON documents;
DROP TRIGGER numbered_document_rule_is_frozen ON documents;
DROP TRIGGER numbered_document_origin_is_frozen ON documents;

-- A generated column is listed because a BEFORE trigger does not see its new value.
CREATE OR REPLACE TRIGGER numbered_document_is_frozen BEFORE UPDATE ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL)
  EXECUTE FUNCTION reject_frozen_change('status', 'outcome', 'amount_paid', 'amount_tds',
    'amount_adjusted', 'amount_written_off', 'balance', 'unused_credit', 'pdf_url', 'project_id',
    'timesheet_names', 'buyer_search_text');

CREATE TRIGGER receipt_is_frozen BEFORE UPDATE ON receipts FOR EACH ROW
  EXECUTE FUNCTION reject_frozen_change('amount', 'received_inr', 'charges_inr', 'unapplied',
    'bank_line_id', 'bank_reference', 'voided_at', 'void_reason', 'void_date', 'void_return_date',
    'search_text');
CREATE TRIGGER allocation_is_frozen BEFORE UPDATE ON allocations FOR EACH ROW
  EXECUTE FUNCTION reject_frozen_change('voided_at', 'void_reason', 'void_kind', 'void_date',
    'void_return_date');

CREATE TRIGGER receipt_is_kept BEFORE DELETE ON receipts
  FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER allocation_is_kept BEFORE DELETE ON allocations
  FOR EACH ROW EXECUTE FUNCTION reject_change();

CREATE TRIGGER void_is_final BEFORE UPDATE ON receipts
  FOR EACH ROW WHEN (OLD.voided_at IS NOT NULL) EXECUTE FUNCTION reject_change();
CREATE TRIGGER void_is_final BEFORE UPDATE ON allocations
  FOR EACH ROW WHEN (OLD.voided_at IS NOT NULL) EXECUTE FUNCTION reject_change();

CREATE CONSTRAINT TRIGGER ledger_is_balanced AFTER UPDATE ON documents
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
  WHEN ((OLD.amount_paid, OLD.amount_tds, OLD.amount_adjusted, OLD.amount_written_off, OLD.unused_credit)
    <> (NEW.amount_paid, NEW.amount_tds, NEW.amount_adjusted, NEW.amount_written_off, NEW.unused_credit))
  EXECUTE FUNCTION check_ledger();
CREATE CONSTRAINT TRIGGER ledger_is_balanced AFTER INSERT OR UPDATE ON receipts
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_ledger();
CREATE CONSTRAINT TRIGGER ledger_is_balanced AFTER INSERT OR UPDATE ON allocations
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_ledger();
