ALTER TABLE organisations ADD COLUMN filing_frequency text NOT NULL DEFAULT 'monthly'
  CHECK (filing_frequency IN ('monthly', 'quarterly'));

-- 'iff' means that only the month's B2B documents were sent, ahead of the quarter's return.
ALTER TABLE filed_months ADD COLUMN form text NOT NULL DEFAULT 'monthly'
  CHECK (form IN ('monthly', 'quarterly', 'iff'));
