-- An advance or open credit note that an import brought in is a receipt with the method 'opening'.
ALTER TABLE receipts
  ADD COLUMN opening_kind text CHECK (opening_kind IN ('advance', 'credit_note')),
  ADD COLUMN import_id uuid REFERENCES imports,
  -- Recognises its row in a later file: the row's number, or else its date, or else empty.
  ADD COLUMN import_key text,
  DROP CONSTRAINT receipts_method_check,
  ADD CONSTRAINT receipts_method_check
    CHECK (method IN ('bank', 'upi', 'cash', 'card', 'link', 'opening')),
  ADD CONSTRAINT receipts_opening_has_import
    CHECK (num_nulls(opening_kind, import_id, import_key) = CASE method WHEN 'opening' THEN 0 ELSE 3 END);
CREATE INDEX receipts_by_import ON receipts (org_id, import_id) WHERE import_id IS NOT NULL;

ALTER TABLE allocations
  DROP CONSTRAINT allocations_method_check,
  ADD CONSTRAINT allocations_method_check
    CHECK (method IN ('bank', 'upi', 'cash', 'card', 'link', 'opening'));
