-- Multiplies a document's amounts in revenue and tax reports. 0 means that it does not count.
CREATE FUNCTION get_report_sign(type text, status text, is_imported boolean) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE
    WHEN is_imported OR status IN ('draft', 'cancelled') THEN 0
    WHEN type = 'invoice' THEN 1
    WHEN type = 'credit_note' THEN -1
    ELSE 0
  END
$$;

-- A copy, so that the tax report needs no join.
ALTER TABLE document_taxes ADD COLUMN report_sign integer NOT NULL DEFAULT 1;

UPDATE document_taxes t SET report_sign = get_report_sign(d.type, d.status, d.is_imported)
FROM documents d
WHERE d.id = t.document_id AND t.report_sign <> get_report_sign(d.type, d.status, d.is_imported);

CREATE OR REPLACE FUNCTION insert_document_taxes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO document_taxes
  SELECT NEW.id, NEW.org_id, NEW.date, t.*, get_report_sign(NEW.type, NEW.status, NEW.is_imported)
  FROM jsonb_to_recordset(NEW.tax_summary)
    AS t("gstRate" numeric, taxable numeric, cgst numeric, sgst numeric, igst numeric);
  RETURN NULL;
END
$$;
DROP FUNCTION list_document_taxes;

-- Only cancellation changes the sign of a numbered document, and it is final.
CREATE FUNCTION clear_report_sign() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE document_taxes SET report_sign = 0 WHERE document_id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER cancelled_document_has_no_report_sign AFTER UPDATE OF status ON documents
  FOR EACH ROW WHEN (NEW.status = 'cancelled') EXECUTE FUNCTION clear_report_sign();
