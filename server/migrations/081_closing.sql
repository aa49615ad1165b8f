-- The last day of the latest closed month. No client's balance up to it can change.
ALTER TABLE organisations ADD COLUMN closed_through date;

-- The bank charges that left a receipt when this one of its payments was voided.
ALTER TABLE allocations ADD COLUMN void_charges_inr numeric(16, 2);

CREATE OR REPLACE TRIGGER allocation_is_frozen BEFORE UPDATE ON allocations FOR EACH ROW
  EXECUTE FUNCTION reject_frozen_change('voided_at', 'void_reason', 'void_kind', 'void_date',
    'void_return_date', 'void_charges_inr');
