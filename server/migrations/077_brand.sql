ALTER TABLE organisations
  ADD COLUMN brand_color text CHECK (brand_color ~ '^#[0-9A-F]{6}$'),
  ADD COLUMN signature_url text,
  -- Used only without a GSTIN, which contains the PAN.
  ADD COLUMN pan text,
  -- A CIN or an LLPIN.
  ADD COLUMN corporate_id text,
  ADD COLUMN udyam_number text,
  ADD COLUMN is_micro_or_small boolean NOT NULL DEFAULT false;

-- The printed number of source_quote_id. Earlier invoices were issued without it.
ALTER TABLE documents ADD COLUMN source_quote_number text;
