ALTER TABLE documents
  -- Not printed and so not frozen: an accepted quote gains it on conversion.
  ADD COLUMN project_id uuid,
  ADD COLUMN valid_until date,
  ADD COLUMN intro_html text,
  ADD COLUMN source_quote_id uuid REFERENCES documents,
  ADD FOREIGN KEY (org_id, project_id) REFERENCES projects (org_id, id);

CREATE INDEX documents_by_project ON documents (project_id, date, id)
  WHERE project_id IS NOT NULL;
CREATE INDEX documents_by_source_quote ON documents (source_quote_id)
  WHERE source_quote_id IS NOT NULL;
CREATE UNIQUE INDEX documents_one_invoice_per_quote ON documents (source_quote_id)
  WHERE source_quote_id IS NOT NULL AND status <> 'cancelled';

CREATE TRIGGER numbered_document_quote_fields_are_frozen
  BEFORE UPDATE OF valid_until, intro_html, source_quote_id ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL) EXECUTE FUNCTION reject_change();
