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

CREATE OR REPLACE FUNCTION reject_frozen_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changeable jsonb := jsonb_object(TG_ARGV, array_fill(NULL::text, ARRAY[TG_NARGS]));
BEGIN
  -- A stored row lacks the columns that were added later with a default, and jsonb_populate_record
  -- would read them as null. An assignment makes PL/pgSQL rebuild OLD with their defaults.
  OLD.id := OLD.id;
  IF jsonb_populate_record(NEW, changeable) *<> jsonb_populate_record(OLD, changeable) THEN
    RAISE EXCEPTION 'UPDATE rejected: %.id=% is immutable', TG_TABLE_NAME, OLD.id
      USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN NEW;
END
$$;
