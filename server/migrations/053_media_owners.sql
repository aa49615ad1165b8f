DROP TRIGGER media_is_immutable ON media;

ALTER TABLE media
  -- The table of the owning record. A new upload belongs to the member who sent it.
  ADD owner_type text,
  ADD owner_id uuid,
  ADD name text NOT NULL DEFAULT '',
  ADD position int NOT NULL DEFAULT 0,
  ADD size int GENERATED ALWAYS AS (octet_length(bytes)) STORED;

-- Every stored image was uploaded as a logo, and numbered documents may still print it.
UPDATE media
SET owner_type = 'organisations', owner_id = org_id,
  name = CASE content_type WHEN 'image/png' THEN 'logo.png' ELSE 'logo.jpg' END
WHERE content_type <> 'application/pdf';

UPDATE media SET name = 'document.pdf' WHERE content_type = 'application/pdf';

UPDATE media m SET owner_type = 'documents', owner_id = d.id
FROM documents d WHERE d.pdf_url = '/media/' || m.id;

-- A document that shared its PDF with that owner gets a copy.
WITH copies AS (
  INSERT INTO media (id, org_id, content_type, bytes, created_at, owner_type, owner_id, name)
  SELECT gen_random_uuid(), m.org_id, m.content_type, m.bytes, m.created_at, 'documents', d.id, m.name
  FROM documents d JOIN media m ON d.pdf_url = '/media/' || m.id AND m.owner_id <> d.id
  RETURNING id, owner_id)
UPDATE documents d SET pdf_url = '/media/' || c.id FROM copies c WHERE c.owner_id = d.id;

-- The uploader of an unused PDF was not recorded. It expires like any other upload.
UPDATE media m
SET owner_type = 'members',
  owner_id = (SELECT id FROM members WHERE org_id = m.org_id
              ORDER BY active AND role = 'admin' DESC, id LIMIT 1)
WHERE owner_type IS NULL;

ALTER TABLE media
  ALTER owner_type SET NOT NULL,
  ALTER owner_id SET NOT NULL,
  ALTER name DROP DEFAULT;

CREATE INDEX media_by_owner ON media (owner_id);
CREATE INDEX media_sizes ON media (org_id, owner_type) INCLUDE (size);

-- Numbered documents refer to their logo by its id, and phones cache a file by its URL.
CREATE TRIGGER media_is_immutable BEFORE UPDATE ON media
  FOR EACH ROW WHEN (OLD.owner_type <> 'members' OR NEW.owner_type = 'members')
  EXECUTE FUNCTION reject_change();

-- Does the work of ON DELETE CASCADE, which a column that refers to several tables cannot have.
CREATE FUNCTION delete_owned_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM media WHERE owner_type = TG_TABLE_NAME AND owner_id = OLD.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER owns_media AFTER DELETE ON members FOR EACH ROW EXECUTE FUNCTION delete_owned_media();
CREATE TRIGGER owns_media AFTER DELETE ON organisations FOR EACH ROW EXECUTE FUNCTION delete_owned_media();
CREATE TRIGGER owns_media AFTER DELETE ON documents FOR EACH ROW EXECUTE FUNCTION delete_owned_media();
CREATE TRIGGER owns_media AFTER DELETE ON comments FOR EACH ROW EXECUTE FUNCTION delete_owned_media();
