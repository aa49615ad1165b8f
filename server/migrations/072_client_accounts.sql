-- A revoked link's row stays, so that no reminder makes a new link unasked.
CREATE TABLE account_links (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  client_id uuid NOT NULL,
  -- Not hashed, because sharing the page again must give the same URL.
  token text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  revoked_at timestamptz,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);
CREATE INDEX account_links_by_client ON account_links (client_id);
CREATE UNIQUE INDEX account_links_one_active ON account_links (client_id) WHERE revoked_at IS NULL;

ALTER TABLE comments
  DROP CONSTRAINT comments_kind_check,
  ADD CONSTRAINT comments_kind_check CHECK (kind IN ('note', 'email_logged', 'question')),
  DROP CONSTRAINT comments_note_has_author,
  ADD CONSTRAINT comments_note_has_author CHECK (author_id IS NOT NULL OR kind <> 'note');

-- The details of a comment whose kind is `question`.
CREATE TABLE questions (
  id uuid PRIMARY KEY REFERENCES comments,
  org_id uuid NOT NULL REFERENCES organisations,
  invoice_id uuid NOT NULL REFERENCES documents,
  name text NOT NULL,
  email text NOT NULL,
  -- The day on which scheduled reminders resume, even without an answer.
  hold_end_date date,
  answer_date date
);
CREATE INDEX questions_by_invoice ON questions (invoice_id);
CREATE INDEX questions_unanswered ON questions (org_id) WHERE answer_date IS NULL;
CREATE UNIQUE INDEX questions_hold_once ON questions (invoice_id) WHERE hold_end_date IS NOT NULL;
