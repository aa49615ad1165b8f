-- Rejects a change to any column but those named as arguments, so a new column starts frozen.
CREATE FUNCTION reject_frozen_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changeable jsonb := jsonb_object(TG_ARGV, array_fill(NULL::text, ARRAY[TG_NARGS]));
BEGIN
  -- A stored row lacks the columns that were added later with a default, and jsonb_populate_record
  -- would read them as null. An assignment makes PL/pgSQL rebuild OLD with their defaults.
  OLD.id := OLD.id;
  IF jsonb_populate_record(NEW, changeable) *<> jsonb_populate_record(OLD, changeable) THEN
    RAISE EXCEPTION 'UPDATE rejected: %.id=% is immutable', TG_TABLE_NAME, OLD.id
      USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN NEW;
END
$$;

-- One transfer from a client.
CREATE TABLE receipts (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  client_id uuid NOT NULL,
  date date NOT NULL,
  method text NOT NULL CHECK (method IN ('bank', 'upi', 'cash', 'card', 'link')),
  reference text,
  currency text NOT NULL,
  original_amount numeric(14, 2) NOT NULL,
  -- original_amount, less the payments that were voided one by one.
  amount numeric(14, 2) NOT NULL,
  received_inr numeric(16, 2) NOT NULL CHECK (received_inr >= 0),
  charges_inr numeric(16, 2) NOT NULL CHECK (charges_inr >= 0),
  -- Deducted from an advance. Any other TDS belongs to an allocation.
  tds numeric(14, 2) NOT NULL CHECK (tds >= 0),
  unapplied numeric(14, 2) NOT NULL CHECK (unapplied >= 0),
  -- False for a payment typed on one invoice, which may be only part of its transfer.
  is_whole boolean NOT NULL,
  bank_line_id uuid REFERENCES bank_lines,
  -- The reference of a bank line that was linked later, which may differ from the one typed.
  bank_reference text,
  replaces_id uuid REFERENCES receipts,
  voucher_number text,
  -- An advance's parties, rate and tax, as its voucher prints them.
  voucher jsonb,
  -- The day on which an advance counts in GSTR-1: its date, unless that month was filed.
  return_date date,
  voided_at timestamptz,
  void_reason text,
  -- The day on which the void takes effect. A void dated after the receipt is a reversal.
  void_date date CHECK (void_date >= date),
  void_return_date date CHECK (void_return_date >= return_date),
  search_text text GENERATED ALWAYS AS (
    lower(coalesce(reference, '') || E'\n' || coalesce(voucher_number, ''))
  ) STORED,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
  CONSTRAINT receipts_amount_in_range CHECK (amount > 0 AND amount <= original_amount),
  CONSTRAINT receipts_voucher_is_whole
    CHECK (num_nulls(voucher_number, voucher, return_date) IN (0, 3)),
  CONSTRAINT receipts_void_has_date CHECK ((voided_at IS NULL) = (void_date IS NULL))
);

-- One use of money or credit. It settles amount + tds of its invoice.
CREATE TABLE allocations (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  client_id uuid NOT NULL,
  kind text NOT NULL,
  receipt_id uuid REFERENCES receipts,
  credit_note_id uuid REFERENCES documents,
  invoice_id uuid REFERENCES documents,
  -- A payment copies its date, method and reference from its receipt, where they cannot change.
  date date NOT NULL,
  method text CHECK (method IN ('bank', 'upi', 'cash', 'card', 'link')),
  reference text,
  amount numeric(14, 2) NOT NULL CHECK (amount >= 0),
  tds numeric(14, 2) NOT NULL CHECK (tds >= 0),
  -- amount at the rate of its source, and by how much that exceeds it at the invoice's rate.
  amount_inr numeric(16, 2) NOT NULL,
  exchange_gain_inr numeric(16, 2) NOT NULL,
  reason text,
  gateway_link_id uuid REFERENCES payment_links,
  -- The cash, TDS, value and tax that it takes from its receipt's advance.
  advance_use jsonb,
  -- The day on which a use of money on account counts in GSTR-1.
  return_date date,
  -- The refund voucher of an advance.
  voucher_number text,
  voided_at timestamptz,
  void_reason text,
  -- 'source' means that its receipt was voided, or its credit note cancelled.
  void_kind text CHECK (void_kind IN ('void', 'unapply', 'source')),
  void_date date CHECK (void_date >= date),
  void_return_date date CHECK (void_return_date >= return_date),
  search_text text,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
  CONSTRAINT allocations_amount_is_positive CHECK (amount + tds > 0),
  CONSTRAINT allocations_void_is_whole CHECK (num_nulls(voided_at, void_kind, void_date) IN (0, 3)),
  CONSTRAINT allocations_only_refunds_lack_invoice CHECK ((kind = 'refund') = (invoice_id IS NULL)),
  CONSTRAINT allocations_kind_has_its_source CHECK (CASE kind
    WHEN 'payment' THEN receipt_id IS NOT NULL AND credit_note_id IS NULL
    WHEN 'credit' THEN receipt_id IS NULL AND credit_note_id IS NOT NULL AND tds = 0
    WHEN 'refund' THEN num_nulls(receipt_id, credit_note_id) = 1 AND tds = 0
    WHEN 'tds' THEN num_nulls(receipt_id, credit_note_id) = 2 AND amount = 0
    WHEN 'write_off' THEN num_nulls(receipt_id, credit_note_id) = 2 AND tds = 0
    WHEN 'opening' THEN num_nulls(receipt_id, credit_note_id) = 2 AND tds = 0
    ELSE false
  END)
);

-- The payments of one transfer become one receipt. A receipt has one bank line, so standing
-- payments that were linked to another line than the transfer's first become a receipt of their own.
CREATE TEMPORARY TABLE migrated_payments ON COMMIT DROP AS
  WITH linked AS (
    SELECT p.*, coalesce(p.receipt_id, p.id) AS transfer_id, l.bank_line_id,
      first_value(l.bank_line_id) OVER (
        PARTITION BY coalesce(p.receipt_id, p.id)
        ORDER BY p.voided_at IS NOT NULL, p.id <> p.receipt_id, p.id
      ) AS first_line_id
    FROM payments p LEFT JOIN bank_line_payments l ON l.payment_id = p.id
  )
  SELECT *, CASE
    WHEN voided_at IS NOT NULL OR bank_line_id IS NOT DISTINCT FROM first_line_id THEN transfer_id
    ELSE first_value(id) OVER (PARTITION BY transfer_id, bank_line_id, voided_at ORDER BY id)
  END AS new_receipt_id
  FROM linked;

INSERT INTO receipts (id, org_id, client_id, date, method, reference, currency, original_amount,
  amount, received_inr, charges_inr, tds, unapplied, is_whole, bank_line_id, bank_reference,
  voided_at, void_reason, void_date)
SELECT id, org_id, client_id, date, method, reference, 'INR', original_amount,
  coalesce(standing_amount, original_amount), coalesce(standing_amount, original_amount), 0, 0, 0,
  is_whole, bank_line_id,
  (SELECT nullif(reference, transfers.reference) FROM bank_lines WHERE id = bank_line_id),
  voided_at, void_reason, CASE WHEN voided_at IS NOT NULL THEN date END
FROM (
  -- Takes a standing payment if there is one, and otherwise the one that was voided last.
  SELECT DISTINCT ON (new_receipt_id) new_receipt_id AS id, org_id, client_id, date, method,
    reference, receipt_id IS NOT NULL AS is_whole, bank_line_id, voided_at, void_reason,
    sum(amount) OVER receipt AS original_amount,
    sum(amount) FILTER (WHERE voided_at IS NULL) OVER receipt AS standing_amount
  FROM migrated_payments
  WINDOW receipt AS (PARTITION BY new_receipt_id)
  ORDER BY new_receipt_id, voided_at DESC NULLS FIRST
) transfers;

INSERT INTO allocations (id, org_id, client_id, kind, receipt_id, invoice_id, date, method,
  reference, amount, tds, amount_inr, exchange_gain_inr, gateway_link_id, search_text, voided_at,
  void_reason, void_kind, void_date)
SELECT p.id, p.org_id, p.client_id, 'payment', r.id, p.invoice_id, p.date, p.method,
  p.reference, p.amount, p.tds, p.amount, 0, p.gateway_link_id, p.search_text, p.voided_at,
  p.void_reason,
  CASE WHEN r.voided_at IS NOT NULL THEN 'source' WHEN p.voided_at IS NOT NULL THEN 'void' END,
  CASE WHEN p.voided_at IS NOT NULL THEN p.date END
FROM migrated_payments p JOIN receipts r ON r.id = p.new_receipt_id;

-- An allocation's reference and the numbers of its documents, none of which can change.
CREATE FUNCTION set_allocation_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text = lower(concat_ws(E'\n', NEW.reference, NEW.voucher_number,
    (SELECT number FROM documents WHERE id = NEW.invoice_id),
    (SELECT number FROM documents WHERE id = NEW.credit_note_id)));
  RETURN NEW;
END
$$;

CREATE TRIGGER allocation_has_search_text BEFORE INSERT ON allocations
  FOR EACH ROW EXECUTE FUNCTION set_allocation_search_text();

INSERT INTO allocations (id, org_id, client_id, kind, credit_note_id, invoice_id, date, method,
  reference, amount, tds, amount_inr, exchange_gain_inr, reason, voided_at, void_reason, void_kind,
  void_date)
SELECT id, org_id, client_id, kind, credit_note_id, invoice_id, date, method,
  reference, amount, 0, amount, 0, reason, voided_at, void_reason,
  CASE WHEN voided_at IS NOT NULL THEN 'void' END, CASE WHEN voided_at IS NOT NULL THEN date END
FROM adjustments;

-- What an imported invoice had been paid in the other software.
INSERT INTO allocations (id, org_id, client_id, kind, invoice_id, date, amount, tds, amount_inr,
  exchange_gain_inr)
SELECT gen_random_uuid(), d.org_id, d.client_id, 'opening', d.id, d.date, o.amount, 0, o.amount, 0
FROM documents d, LATERAL (
  SELECT d.amount_paid - coalesce(sum(amount), 0) AS amount
  FROM payments WHERE invoice_id = d.id AND voided_at IS NULL
) o
WHERE d.is_imported AND o.amount > 0;

ALTER TABLE payment_reports
  ADD COLUMN receipt_id uuid REFERENCES receipts,
  DROP CONSTRAINT payment_reports_confirmed_has_payment,
  DROP CONSTRAINT payment_reports_payment_id_fkey,
  ADD FOREIGN KEY (payment_id) REFERENCES allocations;
UPDATE payment_reports r SET receipt_id = a.receipt_id FROM allocations a WHERE a.id = r.payment_id;
ALTER TABLE payment_reports ADD CONSTRAINT payment_reports_confirmed_has_receipt
  CHECK ((status = 'confirmed') = (receipt_id IS NOT NULL));

DROP FUNCTION get_payment_search_text;
DROP TABLE bank_line_payments, adjustments, payments;
DROP FUNCTION set_payment_search_text;

CREATE INDEX receipts_by_date ON receipts (org_id, date, id);
CREATE INDEX receipts_by_client ON receipts (client_id, date, id);
CREATE INDEX receipts_by_bank_line ON receipts (bank_line_id) WHERE bank_line_id IS NOT NULL;
-- Every spelling of a reference has the same digits.
CREATE INDEX receipts_by_reference ON receipts (org_id, regexp_replace(reference, '[^0-9]', '', 'g'));
CREATE INDEX receipts_by_bank_reference
  ON receipts (org_id, regexp_replace(bank_reference, '[^0-9]', '', 'g'))
  WHERE bank_reference IS NOT NULL;
CREATE INDEX receipts_by_search_text ON receipts USING gin (search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
CREATE INDEX receipts_unapplied ON receipts (org_id, client_id) INCLUDE (unapplied)
  WHERE unapplied > 0;
CREATE INDEX receipts_reversed ON receipts (org_id, void_date) WHERE void_date > date;
CREATE INDEX receipts_by_return_date ON receipts (org_id, return_date) WHERE return_date IS NOT NULL;
CREATE UNIQUE INDEX receipts_voucher_number_is_unique ON receipts (org_id, voucher_number)
  WHERE voucher_number IS NOT NULL;

CREATE INDEX allocations_by_date ON allocations (org_id, date, id);
CREATE INDEX adjustments_by_date ON allocations (org_id, date, id)
  WHERE kind IN ('credit', 'refund', 'write_off', 'tds');
CREATE INDEX allocations_by_client ON allocations (client_id, date, id);
CREATE INDEX allocations_by_invoice ON allocations (invoice_id);
CREATE INDEX allocations_by_receipt ON allocations (receipt_id);
CREATE INDEX allocations_by_credit_note ON allocations (credit_note_id)
  WHERE credit_note_id IS NOT NULL;
CREATE INDEX allocations_by_search_text ON allocations USING gin (search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
CREATE INDEX allocations_with_tds ON allocations (org_id, date)
  INCLUDE (client_id, amount, tds, void_date) WHERE tds > 0 AND advance_use IS NULL;
CREATE INDEX allocations_reversed ON allocations (org_id, void_date) WHERE void_date > date;
CREATE INDEX allocations_by_return_date ON allocations (org_id, return_date, void_return_date)
  WHERE return_date IS NOT NULL;
CREATE UNIQUE INDEX allocations_voucher_number_is_unique ON allocations (org_id, voucher_number)
  WHERE voucher_number IS NOT NULL;
CREATE UNIQUE INDEX allocations_link_reference_is_unique ON allocations (gateway_link_id, reference)
  WHERE gateway_link_id IS NOT NULL AND voided_at IS NULL;

ANALYZE receipts, allocations;
