-- A deposit from a bank statement. Withdrawals are not stored.
CREATE TABLE bank_lines (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  date date NOT NULL,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  narration text NOT NULL,
  reference text,
  -- The last four digits of the account number, if the statement gave it.
  account_suffix text,
  status text NOT NULL CHECK (status IN ('open', 'confirmed', 'ignored')),
  -- The part of amount that no linked payment accounts for.
  unmatched_amount numeric(14, 2) NOT NULL,
  -- Set by a confirmation, so that the payer's later deposits are recognised.
  client_id uuid,
  payer_key text,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
  CONSTRAINT bank_lines_unmatched_is_within_amount CHECK (unmatched_amount BETWEEN 0 AND amount),
  CONSTRAINT bank_lines_confirmed_is_matched CHECK ((status = 'confirmed') = (unmatched_amount = 0))
);
CREATE INDEX bank_lines_by_date ON bank_lines (org_id, date, id);
CREATE INDEX bank_lines_by_status ON bank_lines (org_id, status, date, id) INCLUDE (unmatched_amount);

-- A standing payment belongs to at most one deposit.
CREATE TABLE bank_line_payments (
  payment_id uuid PRIMARY KEY REFERENCES payments,
  org_id uuid NOT NULL REFERENCES organisations,
  bank_line_id uuid NOT NULL REFERENCES bank_lines
);
CREATE INDEX bank_line_payments_by_line ON bank_line_payments (bank_line_id);
