-- An organisation without a row has scheduled reminders turned off.
CREATE TABLE reminder_schedules (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  enabled boolean NOT NULL,
  first_after_days integer NOT NULL CHECK (first_after_days > 0),
  interval_days integer NOT NULL CHECK (interval_days > 0),
  max_count integer NOT NULL CHECK (max_count > 0)
);

-- Clients who get no scheduled reminders.
CREATE TABLE reminder_exclusions (
  client_id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);

CREATE TABLE reminders (
  mail_id uuid PRIMARY KEY REFERENCES mails ON DELETE CASCADE,
  org_id uuid NOT NULL,
  client_id uuid NOT NULL,
  invoice_ids uuid[] NOT NULL,
  message text,
  is_scheduled boolean NOT NULL,
  -- The day of its latest delivery attempt, or the day it was queued.
  date date NOT NULL,
  -- Set before SMTP is called, and cleared only when SMTP reports an error.
  is_dispatched boolean NOT NULL,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);
CREATE INDEX reminders_by_client ON reminders (client_id);

ALTER TABLE mails
  DROP CONSTRAINT mails_status_check,
  ADD CONSTRAINT mails_status_check CHECK (status IN ('waiting', 'sent', 'failed', 'withdrawn'));

-- A scheduled reminder is logged with no author.
ALTER TABLE comments
  ALTER COLUMN author_id DROP NOT NULL,
  ADD CONSTRAINT comments_note_has_author CHECK (author_id IS NOT NULL OR kind = 'email_logged');
