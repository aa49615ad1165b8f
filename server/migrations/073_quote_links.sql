CREATE TABLE quote_links (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  quote_id uuid NOT NULL UNIQUE REFERENCES documents,
  -- Not hashed, because sharing the proposal again must give the same URL.
  token text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
