ALTER TABLE recurring_rules
  ADD COLUMN auto_email boolean NOT NULL DEFAULT false,
  ADD CONSTRAINT recurring_rules_email_needs_issue CHECK (auto_issue OR NOT auto_email);
