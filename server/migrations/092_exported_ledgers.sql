-- The name under which a client's ledger first went to Tally, which outlasts a change of the client's own.
CREATE TABLE exported_ledgers (
  org_id uuid NOT NULL,
  client_id uuid NOT NULL,
  name text NOT NULL,
  PRIMARY KEY (org_id, client_id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);
