-- A member without a row has the defaults.
CREATE TABLE notification_settings (
  member_id uuid PRIMARY KEY REFERENCES members,
  org_id uuid NOT NULL REFERENCES organisations,
  digest_enabled boolean NOT NULL,
  muted_kinds text[] NOT NULL,
  -- The latest day on which the digest job handled the member, with or without a mail.
  last_digest_date date
);
