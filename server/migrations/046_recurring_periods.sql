ALTER TABLE recurring_rules
  -- One period after the last invoice that the rule accounts for. Null if there is none.
  ADD COLUMN unbilled_from date,
  -- Null unless paused. Also null if it was created paused, or paused before this migration.
  ADD COLUMN paused_on date,
  -- [{from, to}]: past pauses that lie after a run that is still due.
  ADD COLUMN skipped_ranges jsonb NOT NULL DEFAULT '[]';

UPDATE recurring_rules SET unbilled_from = last_run_date + CASE frequency
  WHEN 'weekly' THEN interval '7 days'
  WHEN 'monthly' THEN interval '1 month'
  WHEN 'quarterly' THEN interval '3 months'
  WHEN 'yearly' THEN interval '1 year'
END;
