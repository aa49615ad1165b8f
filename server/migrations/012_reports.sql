-- Covering indexes, so that a year's report reads no wide rows.
CREATE INDEX documents_for_reports ON documents (org_id, date)
  INCLUDE (id, type, status, subtotal, total);
CREATE INDEX time_entries_for_reports ON time_entries (member_id, date)
  INCLUDE (project_id, minutes, billable) WHERE minutes IS NOT NULL;

-- The tax_summary of each numbered document, as rows: parsing jsonb doubles a report's time.
-- It cannot go stale, because a numbered document is frozen and is never deleted.
CREATE TABLE document_taxes (
  document_id uuid NOT NULL REFERENCES documents,
  org_id uuid NOT NULL,
  date date NOT NULL,
  gst_rate numeric NOT NULL,
  taxable numeric(14, 2) NOT NULL,
  cgst numeric(14, 2) NOT NULL,
  sgst numeric(14, 2) NOT NULL,
  igst numeric(14, 2) NOT NULL,
  PRIMARY KEY (document_id, gst_rate)
);
CREATE INDEX document_taxes_by_date ON document_taxes (org_id, date);

CREATE FUNCTION list_document_taxes(source documents) RETURNS SETOF document_taxes
LANGUAGE sql STABLE AS $$
  SELECT source.id, source.org_id, source.date, t.*
  FROM jsonb_to_recordset(source.tax_summary)
    AS t("gstRate" numeric, taxable numeric, cgst numeric, sgst numeric, igst numeric)
$$;

CREATE FUNCTION insert_document_taxes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO document_taxes SELECT * FROM list_document_taxes(NEW);
  RETURN NULL;
END
$$;

CREATE TRIGGER numbered_document_has_taxes AFTER INSERT OR UPDATE OF number ON documents
  FOR EACH ROW WHEN (NEW.number IS NOT NULL) EXECUTE FUNCTION insert_document_taxes();

INSERT INTO document_taxes
  SELECT t.* FROM documents d, list_document_taxes(d) t WHERE d.number IS NOT NULL;
