ALTER TABLE documents
  -- Set when an invoice is issued. Null is unknown, as for an imported one.
  ADD COLUMN send_status text CHECK (send_status IN ('not_sent', 'emailed', 'shared', 'marked')),
  ADD COLUMN sent_date date;

CREATE OR REPLACE TRIGGER numbered_document_is_frozen BEFORE UPDATE ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL)
  EXECUTE FUNCTION reject_frozen_change('status', 'outcome', 'report_sign', 'amount_paid',
    'amount_tds', 'amount_adjusted', 'amount_written_off', 'balance', 'balance_inr', 'unused_credit',
    'unused_credit_inr', 'pdf_url', 'project_id', 'timesheet_names', 'buyer_search_text',
    'po_number', 'stages', 'version', 'send_status', 'sent_date');

CREATE INDEX documents_not_sent ON documents (org_id, date, id)
  WHERE send_status = 'not_sent' AND status <> 'cancelled';

-- Shares were not recorded, so an invoice that was never mailed stays unknown.
UPDATE documents d SET send_status = 'emailed', sent_date = m.sent_date
FROM (
  SELECT document_id, (min(created_at) AT TIME ZONE 'Asia/Kolkata')::date AS sent_date
  FROM mails, unnest(document_ids) document_id
  WHERE status = 'sent' AND NOT params @> '{"proforma": true}'
  GROUP BY document_id) m
WHERE d.id = m.document_id AND d.type = 'invoice';
