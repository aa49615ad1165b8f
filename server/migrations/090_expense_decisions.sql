-- A decision counts too, so that no manager reverses another's unseen. An invoice changes no version.
CREATE OR REPLACE TRIGGER edit_increments_version BEFORE UPDATE OF status ON expenses
  FOR EACH ROW EXECUTE FUNCTION increment_version();
