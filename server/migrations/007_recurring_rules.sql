CREATE TABLE recurring_rules (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  client_id uuid NOT NULL,
  -- The invoice that `template` was copied from. The rule outlives a deleted draft.
  template_doc_id uuid REFERENCES documents ON DELETE SET NULL,
  template jsonb NOT NULL,
  frequency text NOT NULL CHECK (frequency IN ('weekly', 'monthly', 'quarterly', 'yearly')),
  start_date date NOT NULL,
  anchor_day integer NOT NULL CHECK (anchor_day BETWEEN 1 AND 31),
  end_date date,
  remaining_count integer CHECK (remaining_count >= 0),
  auto_issue boolean NOT NULL,
  active boolean NOT NULL,
  -- Null once the rule has ended.
  next_run_date date,
  last_run_date date,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
  CONSTRAINT recurring_rules_ended_is_inactive CHECK (next_run_date IS NOT NULL OR NOT active),
  CONSTRAINT recurring_rules_never_repeat_a_run CHECK (next_run_date > last_run_date)
);
CREATE INDEX recurring_rules_by_creation ON recurring_rules (org_id, created_at, id);
CREATE INDEX recurring_rules_by_template ON recurring_rules (template_doc_id);
CREATE INDEX recurring_rules_due ON recurring_rules (org_id, next_run_date, id) WHERE active;

ALTER TABLE documents ADD COLUMN recurring_id uuid REFERENCES recurring_rules;
CREATE INDEX documents_by_recurring_rule ON documents (recurring_id, date, id)
  WHERE recurring_id IS NOT NULL;

CREATE TRIGGER numbered_document_rule_is_frozen BEFORE UPDATE OF recurring_id ON documents
  FOR EACH ROW WHEN (OLD.number IS NOT NULL) EXECUTE FUNCTION reject_change();
