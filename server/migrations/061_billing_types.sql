ALTER TABLE projects
  ADD billing_type text NOT NULL DEFAULT 'hourly'
    CHECK (billing_type IN ('hourly', 'fixed', 'retainer', 'none')),
  -- Each calendar month.
  ADD included_hours numeric CHECK (included_hours >= 0),
  -- Earlier hours were covered by a price or a fee, and are never offered for billing.
  ADD billable_from date,
  ADD CHECK (billing_type <> 'retainer' OR included_hours IS NOT NULL);

-- A rate of 0 was how release 1.0.0 marked a fixed price.
UPDATE projects SET billing_type = 'fixed'
WHERE hourly_rate = 0
  AND NOT EXISTS (SELECT FROM jsonb_each_text(member_rates) WHERE value::numeric > 0);
