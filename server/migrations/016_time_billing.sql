-- Hourly rates by member id, which take the place of hourly_rate for those members.
ALTER TABLE projects ADD COLUMN member_rates jsonb NOT NULL DEFAULT '{}';

-- [{memberId, memberName}] as the timesheet page prints them. Only erasure changes it.
ALTER TABLE documents ADD COLUMN timesheet_names jsonb;

-- True while a draft or an uncancelled invoice holds the entry.
ALTER TABLE time_entries ADD COLUMN billed boolean NOT NULL DEFAULT false;
CREATE INDEX time_entries_unbilled ON time_entries (org_id, project_id, member_id, task_id)
  INCLUDE (week_id, minutes) WHERE billable AND NOT billed;

-- The note is left out, because erasing a member clears it.
CREATE TRIGGER billed_entry_is_frozen
  BEFORE DELETE OR UPDATE OF id, org_id, member_id, project_id, task_id, date, minutes, billable,
    week_id ON time_entries
  FOR EACH ROW WHEN (OLD.billed) EXECUTE FUNCTION reject_change();

-- The entries behind each billed line, as they were when billed. A cancelled invoice keeps its
-- rows for its timesheet page. Their entries may then change or go, so entry_id is no foreign key.
CREATE TABLE billed_time (
  org_id uuid NOT NULL,
  document_id uuid NOT NULL REFERENCES documents,
  time_line_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  member_id uuid NOT NULL,
  date date NOT NULL,
  task_title text,
  minutes integer NOT NULL,
  released boolean NOT NULL DEFAULT false,
  PRIMARY KEY (document_id, entry_id)
);
CREATE UNIQUE INDEX billed_time_holds_entry_once ON billed_time (entry_id) WHERE NOT released;
