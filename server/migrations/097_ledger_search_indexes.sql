-- A search for a common word rejects most rows within these indexes.
DROP INDEX receipts_by_date, allocations_by_date;
CREATE INDEX receipts_by_date ON receipts (org_id, date, id) INCLUDE (client_id, amount, search_text);
CREATE INDEX allocations_by_date ON allocations (org_id, date, id)
  INCLUDE (client_id, kind, search_text);
