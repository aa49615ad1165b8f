ALTER TABLE members
  -- In rupees. It applies where a rupee project sets no rate.
  ADD billing_rate numeric(14, 2),
  -- [{before, hourlyCost}], oldest first. hourly_cost applies from the last of these dates.
  ADD earlier_costs jsonb NOT NULL DEFAULT '[]';

-- What the hours of erased members cost, summed over those members so that it names none of them.
CREATE TABLE erased_costs (
  org_id uuid NOT NULL,
  project_id uuid NOT NULL,
  month_start date NOT NULL,
  minutes integer NOT NULL,
  cost numeric NOT NULL,
  PRIMARY KEY (org_id, project_id, month_start),
  FOREIGN KEY (org_id, project_id) REFERENCES projects (org_id, id)
);
