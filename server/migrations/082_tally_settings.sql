CREATE TABLE tally_settings (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  -- The names that differ from the defaults, by account or by client id.
  ledger_names jsonb NOT NULL,
  version integer NOT NULL
);

CREATE TRIGGER edit_increments_version BEFORE UPDATE ON tally_settings
  FOR EACH ROW EXECUTE FUNCTION increment_version();
