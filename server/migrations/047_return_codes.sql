-- The HSN or SAC that GSTR-1 reports for a line whose document printed none, or an incomplete one.
CREATE TABLE return_codes (
  org_id uuid NOT NULL REFERENCES organisations,
  document_id uuid NOT NULL REFERENCES documents,
  line_number integer NOT NULL CHECK (line_number > 0),
  hsn_sac text NOT NULL CHECK (hsn_sac ~ '^(\d\d){2,4}$'),
  -- Counts the saves, so that a correction changes the return's revision.
  revision integer NOT NULL DEFAULT 1,
  PRIMARY KEY (org_id, document_id, line_number)
);

-- The state of each month at its last export. A quarter's export writes three rows.
CREATE TABLE exported_months (
  org_id uuid NOT NULL REFERENCES organisations,
  month text NOT NULL,
  gstin text NOT NULL,
  revision integer NOT NULL,
  exported_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, month)
);
