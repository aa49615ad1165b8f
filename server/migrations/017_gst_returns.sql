-- A row locks one month, because its GSTR-1 has been filed. A quarter has three rows.
CREATE TABLE filed_months (
  org_id uuid NOT NULL REFERENCES organisations,
  month text NOT NULL CHECK (month ~ '^\d{4}-(0[1-9]|1[0-2])$'),
  PRIMARY KEY (org_id, month)
);
