CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  member_id uuid NOT NULL UNIQUE REFERENCES members,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  requester_id uuid NOT NULL REFERENCES members,
  -- Restored to members.active when the request is withdrawn.
  was_active boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'done')),
  requested_at timestamptz NOT NULL,
  erase_after timestamptz NOT NULL
);
CREATE INDEX ON deletion_requests (org_id, status);
