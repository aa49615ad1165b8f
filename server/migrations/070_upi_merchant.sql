ALTER TABLE organisations ADD COLUMN is_upi_merchant boolean NOT NULL DEFAULT false;
