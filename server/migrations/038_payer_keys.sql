-- The earlier keys could be a remark, a bank's name or a stock phrase, so all are discarded. The
-- newest deposit of each key and client gets an empty one, for the matcher to derive it again.
UPDATE bank_lines b
SET payer_key = CASE WHEN k.recency = 1 THEN '' END
FROM (
  SELECT id,
    row_number() OVER (PARTITION BY org_id, client_id, payer_key ORDER BY date DESC, id DESC) AS recency
  FROM bank_lines WHERE payer_key IS NOT NULL
) k
WHERE k.id = b.id;
