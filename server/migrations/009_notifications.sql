CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  member_id uuid NOT NULL REFERENCES members,
  -- Null when a job or a visitor acted.
  actor_id uuid REFERENCES members,
  kind text NOT NULL,
  -- Text, because a timesheet week's id is not a UUID.
  record_id text NOT NULL,
  params jsonb NOT NULL,
  read boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (member_id, created_at, id);
CREATE INDEX ON notifications (member_id) WHERE NOT read;
