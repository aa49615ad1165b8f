-- With the date, unbilled time is summed from the index alone.
DROP INDEX time_entries_unbilled;
CREATE INDEX time_entries_unbilled ON time_entries (org_id, project_id, member_id, task_id)
  INCLUDE (week_id, minutes, date) WHERE billable AND NOT billed;
