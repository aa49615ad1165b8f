ALTER TABLE organisations
  ADD COLUMN city text,
  ADD COLUMN pin_code text,
  ADD COLUMN e_invoice_from date;

ALTER TABLE clients
  ADD COLUMN city text,
  ADD COLUMN pin_code text;

ALTER TABLE documents
  -- Null for a document that needs no IRN.
  ADD COLUMN irn_status text CHECK (irn_status IN ('pending', 'registered')),
  -- The portal's result: irn, ackNumber, acknowledgedAt and signedQr.
  ADD COLUMN e_invoice jsonb,
  ADD CONSTRAINT documents_registered_has_e_invoice
    CHECK ((irn_status IS NOT DISTINCT FROM 'registered') = (e_invoice IS NOT NULL));

CREATE INDEX documents_irn_pending ON documents (org_id, date, id) WHERE irn_status = 'pending';

CREATE OR REPLACE TRIGGER numbered_document_is_frozen BEFORE UPDATE ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL)
  EXECUTE FUNCTION reject_frozen_change('status', 'outcome', 'report_sign', 'amount_paid',
    'amount_tds', 'amount_adjusted', 'amount_written_off', 'balance', 'balance_inr', 'unused_credit',
    'unused_credit_inr', 'pdf_url', 'project_id', 'timesheet_names', 'buyer_search_text',
    'po_number', 'stages', 'version', 'send_status', 'sent_date', 'irn_status', 'e_invoice');

CREATE TRIGGER e_invoice_is_frozen BEFORE UPDATE OF e_invoice ON documents
  FOR EACH ROW WHEN (OLD.e_invoice IS NOT NULL)
  EXECUTE FUNCTION reject_frozen_change('buyer_search_text');

-- A held mail has no job until its document's IRN is recorded.
ALTER TABLE mails
  DROP CONSTRAINT mails_status_check,
  ADD CONSTRAINT mails_status_check
    CHECK (status IN ('waiting', 'held', 'sent', 'failed', 'withdrawn'));

CREATE INDEX mails_held ON mails (org_id, id) WHERE status = 'held';
