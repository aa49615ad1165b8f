-- A trigger, so that no writer can change a row and leave its version as it was.
CREATE FUNCTION increment_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  RETURN NEW;
END
$$;

ALTER TABLE documents ADD COLUMN version integer NOT NULL DEFAULT 1;

-- Counts the edits of a draft. Attaching its PDF is not one.
CREATE TRIGGER edit_increments_version BEFORE UPDATE ON documents FOR EACH ROW
  WHEN (NEW.number IS NULL AND (NEW.pdf_url IS NULL OR NEW.pdf_url = OLD.pdf_url))
  EXECUTE FUNCTION increment_version();
