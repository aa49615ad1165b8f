CREATE TABLE sso_links (
  issuer text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (issuer, subject)
);

CREATE TABLE used_id_tokens (
  token_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
