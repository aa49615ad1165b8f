CREATE TABLE mails (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  -- Null when a job sent it.
  sender_id uuid REFERENCES members,
  recipient text NOT NULL,
  subject text NOT NULL,
  text text NOT NULL,
  html text NOT NULL,
  -- Documents whose PDFs are rendered and attached at delivery.
  document_ids uuid[] NOT NULL,
  status text NOT NULL CHECK (status IN ('waiting', 'sent', 'failed')),
  created_at timestamptz NOT NULL
);
