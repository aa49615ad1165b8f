-- Keeps a response of up to 8 kB uncompressed, because compressing it takes longer than storing it.
ALTER TABLE idempotency_keys SET (toast_tuple_target = 8160);
