-- Why a resubmitted week was last sent back.
ALTER TABLE timesheet_weeks ADD COLUMN previous_reason text;

-- The status that restoring an archived project returns it to.
ALTER TABLE projects ADD COLUMN status_before_archive text
  CHECK (status_before_archive IN ('planned', 'active', 'on_hold', 'completed'));
