ALTER TABLE mails
  ADD kind text,
  -- What its kind composes it from, at each delivery attempt.
  ADD params jsonb NOT NULL DEFAULT '{}',
  -- Why the latest attempt failed, and the SMTP reply or the refusal's message.
  ADD failure_reason text,
  ADD failure_detail text,
  -- Set before SMTP is called, and cleared when the outcome is saved.
  ADD dispatched_at timestamptz,
  -- Only the job that carries the current count may deliver the mail.
  ADD requeue_count integer NOT NULL DEFAULT 0,
  -- Only mails from before this migration have a stored body.
  ALTER text DROP NOT NULL,
  ALTER html DROP NOT NULL;

UPDATE mails m
SET kind = 'reminder',
  params = jsonb_build_object('clientId', r.client_id, 'invoiceIds', r.invoice_ids, 'message', r.message),
  dispatched_at = CASE WHEN r.is_dispatched AND m.status = 'waiting' THEN m.created_at END
FROM reminders r WHERE r.mail_id = m.id;

ALTER TABLE reminders DROP is_dispatched;

UPDATE mails m
SET kind = 'document',
  params = jsonb_build_object('documentId', document_ids[1],
    'message', (SELECT body FROM comments WHERE mail_id = m.id))
WHERE kind IS NULL AND cardinality(document_ids) > 0;

-- Mail to staff has no comment, and only its subject tells its kind.
UPDATE mails m
SET kind = CASE
  WHEN EXISTS (SELECT FROM comments WHERE mail_id = m.id) THEN 'message'
  WHEN subject LIKE 'Join % on Kaambahi' THEN 'invitation'
  WHEN subject = 'Your Kaambahi data will be deleted' THEN 'deletion_receipt'
  WHEN subject LIKE 'A data deletion was requested at %' THEN 'deletion_alert'
  ELSE 'message' END
WHERE kind IS NULL;

UPDATE mails m
SET params = CASE kind
  WHEN 'message' THEN jsonb_build_object('subject', subject,
    'message', (SELECT body FROM comments WHERE mail_id = m.id))
  WHEN 'invitation' THEN jsonb_build_object('memberId',
    (SELECT id FROM members WHERE org_id = m.org_id AND email = m.recipient))
  ELSE jsonb_build_object('deletionRequestId',
    (SELECT id FROM deletion_requests WHERE org_id = m.org_id AND requested_at = m.created_at LIMIT 1))
  END
WHERE kind NOT IN ('reminder', 'document');

-- A retry used to move the comment to a new mail, and leave the failed one behind.
UPDATE mails m SET status = 'withdrawn'
WHERE status = 'failed' AND kind IN ('reminder', 'document', 'message')
  AND NOT EXISTS (SELECT FROM comments WHERE mail_id = m.id);

UPDATE mails SET failure_reason = 'unknown' WHERE status = 'failed';

ALTER TABLE mails
  ALTER kind SET NOT NULL,
  ADD CONSTRAINT mails_failure_has_reason CHECK (status <> 'failed' OR failure_reason IS NOT NULL);

CREATE INDEX mails_unsent ON mails (org_id, id) WHERE status IN ('waiting', 'failed');
