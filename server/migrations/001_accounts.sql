CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text
);

CREATE TABLE sign_in_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_name text,
  family_hash text NOT NULL UNIQUE,
  access_hash text NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_hash text NOT NULL,
  previous_refresh_hash text,
  created_at timestamptz NOT NULL,
  refreshed_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The column order is the one that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_hash text NOT NULL,
  response json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

CREATE TABLE organisations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  gstin text UNIQUE,
  state_code text NOT NULL,
  address text NOT NULL,
  email text,
  phone text,
  logo_url text,
  fy_start_month integer NOT NULL CHECK (fy_start_month BETWEEN 1 AND 12),
  invoice_prefix text NOT NULL,
  quote_prefix text NOT NULL,
  terms_days integer NOT NULL,
  default_terms text,
  signatory_name text,
  upi_id text,
  bank_name text,
  bank_account_name text,
  bank_account_number text,
  bank_ifsc text,
  tax_rates text[] NOT NULL
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
  name text NOT NULL,
  email text,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'member')),
  active boolean NOT NULL,
  hourly_cost numeric(14, 2)
);
CREATE INDEX ON members (org_id);

CREATE TABLE media (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  content_type text NOT NULL,
  bytes bytea NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE history (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  record_id text NOT NULL,
  action text NOT NULL,
  -- Null when a job acted.
  member_id uuid REFERENCES members,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON history (record_id);

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% rejected: %.id=% is immutable', TG_OP, TG_TABLE_NAME, OLD.id
    USING ERRCODE = 'integrity_constraint_violation';
END
$$;

CREATE TRIGGER history_is_append_only BEFORE UPDATE OR DELETE ON history
  FOR EACH ROW EXECUTE FUNCTION reject_change();

-- Numbered documents refer to their logo by its id.
CREATE TRIGGER media_is_immutable BEFORE UPDATE ON media
  FOR EACH ROW EXECUTE FUNCTION reject_change();

-- Required by @socket.io/postgres-adapter.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
