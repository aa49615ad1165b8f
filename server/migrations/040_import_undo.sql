ALTER TABLE imports
  -- How many records it created.
  ADD COLUMN record_count integer NOT NULL DEFAULT 0,
  ADD COLUMN undone_at timestamptz,
  -- How many of them its latest undo left standing.
  ADD COLUMN kept_count integer,
  ADD CONSTRAINT imports_undo_has_count CHECK ((undone_at IS NULL) = (kept_count IS NULL));

-- Null for a deposit that was stored before imports were recorded.
ALTER TABLE bank_lines ADD COLUMN import_id uuid REFERENCES imports;
CREATE INDEX bank_lines_by_import ON bank_lines (import_id);

ALTER TABLE documents ADD COLUMN import_id uuid REFERENCES imports;

ALTER TABLE documents DISABLE TRIGGER numbered_document_is_frozen;
UPDATE documents d SET import_id = i.id
FROM history h JOIN imports i USING (org_id, member_id, created_at)
WHERE d.is_imported AND h.record_id = d.id::text AND h.action = 'imported' AND i.kind = 'invoices';
ALTER TABLE documents ENABLE TRIGGER numbered_document_is_frozen;

CREATE INDEX documents_by_import ON documents (import_id) WHERE import_id IS NOT NULL;
UPDATE imports i SET record_count = (SELECT count(*) FROM documents WHERE import_id = i.id);

-- A cancelled imported invoice frees its number. A partial index would not serve searches by number.
ALTER TABLE documents DROP CONSTRAINT documents_number_is_unique;
CREATE UNIQUE INDEX documents_number_is_unique ON documents
  (org_id, number, (CASE WHEN is_imported AND status = 'cancelled' THEN id ELSE org_id END));

-- The opening number that an admin typed. Undoing an import never moves a series below it.
ALTER TABLE document_counters ADD COLUMN chosen_sequence integer;
UPDATE document_counters c SET chosen_sequence = next_sequence
WHERE NOT has_started AND NOT EXISTS (
  SELECT FROM imported_numbers
  WHERE org_id = c.org_id AND financial_year = c.financial_year AND sequence = c.next_sequence - 1
);
