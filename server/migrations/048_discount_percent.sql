-- When set, `discount` is this share of the lines, and follows them.
ALTER TABLE documents ADD COLUMN discount_percent numeric CHECK (discount_percent BETWEEN 0 AND 100);
