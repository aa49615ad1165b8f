ALTER TABLE clients ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER edit_increments_version BEFORE UPDATE ON clients
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE items ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER edit_increments_version BEFORE UPDATE ON items
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE members ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER edit_increments_version BEFORE UPDATE ON members
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE organisations ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER edit_increments_version BEFORE UPDATE ON organisations
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE projects ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER edit_increments_version BEFORE UPDATE ON projects
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE recurring_rules ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER edit_increments_version BEFORE UPDATE ON recurring_rules
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE reminder_schedules ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER edit_increments_version BEFORE UPDATE ON reminder_schedules
  FOR EACH ROW EXECUTE FUNCTION increment_version();
