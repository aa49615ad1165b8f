-- One row for each committed import.
CREATE TABLE imports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  kind text NOT NULL CHECK (kind IN ('clients', 'items', 'invoices', 'statement')),
  file_name text NOT NULL,
  member_id uuid NOT NULL REFERENCES members,
  created_at timestamptz NOT NULL
);
CREATE INDEX imports_by_organisation ON imports (org_id, created_at);

-- The numbers that other software used, in upper case, once for each import that saw them.
CREATE TABLE imported_numbers (
  org_id uuid NOT NULL,
  import_id uuid NOT NULL REFERENCES imports,
  number text NOT NULL,
  -- Null unless some prefix could give this number here.
  prefix text,
  financial_year text,
  sequence integer,
  PRIMARY KEY (org_id, number, import_id)
);
CREATE INDEX imported_numbers_by_series
  ON imported_numbers (org_id, prefix, financial_year, sequence) WHERE prefix IS NOT NULL;

-- The invoices of one earlier import share the time of their history rows. Its file name is unknown.
INSERT INTO imports
SELECT gen_random_uuid(), org_id, 'invoices', '', member_id, created_at
FROM history WHERE action = 'imported'
GROUP BY org_id, member_id, created_at;

INSERT INTO imported_numbers
SELECT DISTINCT d.org_id, i.id, upper(d.number), parts[1], parts[2], parts[3]::integer
FROM history h
JOIN imports i USING (org_id, member_id, created_at)
JOIN documents d ON d.id::text = h.record_id,
  regexp_match(upper(d.number), '^([A-Z][A-Z0-9-]{0,4})/([0-9]{2}-[0-9]{2}|20[0-9]{2})/0*([0-9]{1,9})$') AS parts
WHERE h.action = 'imported';

DROP INDEX documents_imported_numbers;
