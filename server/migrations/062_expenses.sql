CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  version integer NOT NULL DEFAULT 1,
  project_id uuid NOT NULL,
  member_id uuid NOT NULL REFERENCES members,
  date date NOT NULL,
  -- In rupees, whatever the currency of the project's client.
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  description text NOT NULL,
  billable boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('submitted', 'approved', 'rejected')),
  approver_id uuid REFERENCES members,
  reason text,
  -- The draft or uncancelled invoice that bills it.
  invoice_id uuid REFERENCES documents,
  CHECK (invoice_id IS NULL OR (billable AND status = 'approved')),
  FOREIGN KEY (org_id, project_id) REFERENCES projects (org_id, id)
);
CREATE INDEX expenses_by_project ON expenses (org_id, project_id, date, id);
CREATE INDEX expenses_by_status ON expenses (org_id, status, date, id);
CREATE INDEX expenses_by_invoice ON expenses (invoice_id) WHERE invoice_id IS NOT NULL;

-- Every edit submits the expense again. A decision or an invoice changes no version.
CREATE TRIGGER edit_increments_version BEFORE UPDATE ON expenses
  FOR EACH ROW WHEN (NEW.status = 'submitted') EXECUTE FUNCTION increment_version();

CREATE TRIGGER billed_expense_is_frozen
  BEFORE DELETE OR UPDATE OF id, org_id, project_id, member_id, date, amount, description ON expenses
  FOR EACH ROW WHEN (OLD.invoice_id IS NOT NULL) EXECUTE FUNCTION reject_change();

CREATE TRIGGER expense_is_billed_once BEFORE UPDATE OF invoice_id ON expenses
  FOR EACH ROW WHEN (OLD.invoice_id <> NEW.invoice_id) EXECUTE FUNCTION reject_change();

CREATE TRIGGER owns_media AFTER DELETE ON expenses FOR EACH ROW EXECUTE FUNCTION delete_owned_media();
