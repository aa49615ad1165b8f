ALTER TABLE clients ADD COLUMN cc_emails text[] NOT NULL DEFAULT '{}';

ALTER TABLE mails ADD COLUMN cc text[] NOT NULL DEFAULT '{}';
