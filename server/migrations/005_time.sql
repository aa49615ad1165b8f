CREATE TABLE timesheet_weeks (
  -- {member_id}_{ISO week}, as in 0194…_2026-W53.
  id text PRIMARY KEY,
  org_id uuid NOT NULL,
  member_id uuid NOT NULL REFERENCES members,
  start_date date NOT NULL,
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'submitted', 'approved', 'rejected')),
  approved_project_ids uuid[] NOT NULL DEFAULT '{}',
  approver_id uuid REFERENCES members,
  reason text,
  UNIQUE (member_id, start_date)
);
CREATE INDEX timesheet_weeks_by_status ON timesheet_weeks (org_id, status, start_date, member_id);

CREATE TABLE time_entries (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  project_id uuid NOT NULL REFERENCES projects,
  task_id uuid REFERENCES tasks,
  date date NOT NULL,
  -- Null while the timer runs.
  minutes integer CONSTRAINT time_entries_minutes_in_range CHECK (minutes BETWEEN 1 AND 1440),
  note text,
  billable boolean NOT NULL,
  week_id text NOT NULL REFERENCES timesheet_weeks,
  timer_started_at timestamptz,
  -- True when starting another timer stopped this one, so its own stop may still arrive.
  auto_stopped boolean NOT NULL DEFAULT false,
  CONSTRAINT time_entries_has_minutes_or_timer CHECK (num_nonnulls(minutes, timer_started_at) = 1)
);
CREATE UNIQUE INDEX time_entries_one_timer ON time_entries (member_id) WHERE minutes IS NULL;
CREATE INDEX time_entries_by_date ON time_entries (org_id, date, id);
CREATE INDEX time_entries_by_member ON time_entries (member_id, date, id);
CREATE INDEX time_entries_by_project ON time_entries (org_id, project_id, date, id) INCLUDE (minutes);
CREATE INDEX time_entries_by_task ON time_entries (task_id, date, id);
CREATE INDEX time_entries_by_week ON time_entries (week_id);
