ALTER TABLE clients ADD COLUMN tds_rate numeric CHECK (tds_rate BETWEEN 0 AND 100);

ALTER TABLE payments
  -- Tax deducted by the client. It settles the invoice but is not money received.
  ADD COLUMN tds numeric(14, 2) NOT NULL DEFAULT 0 CHECK (tds >= 0),
  -- Shared by the payments of one transfer: the id of the first of them.
  ADD COLUMN receipt_id uuid REFERENCES payments;
CREATE INDEX payments_by_receipt ON payments (receipt_id) WHERE receipt_id IS NOT NULL;

CREATE TRIGGER payment_tds_and_receipt_are_kept BEFORE UPDATE OF tds, receipt_id ON payments
  FOR EACH ROW EXECUTE FUNCTION reject_change();
