-- {closedThrough, filingFrequency} for each run of months closed under one frequency, oldest first.
ALTER TABLE organisations ADD COLUMN closings jsonb NOT NULL DEFAULT '[]';

UPDATE organisations
SET closings = jsonb_build_array(
  jsonb_build_object('closedThrough', closed_through, 'filingFrequency', filing_frequency))
WHERE closed_through IS NOT NULL;
