-- A mailed link to a month's pack. Its mail has the same id.
CREATE TABLE pack_links (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  month text NOT NULL,
  recipient text NOT NULL,
  -- Not hashed, because each attempt to send the mail composes it again.
  token text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  revoked_at timestamptz
);
CREATE INDEX pack_links_by_organisation ON pack_links (org_id);
