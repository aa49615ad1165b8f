CREATE TABLE comments (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  parent_type text NOT NULL CHECK (parent_type IN ('task', 'client')),
  parent_id uuid NOT NULL,
  -- These two give each type of parent its own foreign key.
  task_id uuid GENERATED ALWAYS AS (CASE parent_type WHEN 'task' THEN parent_id END) STORED,
  client_id uuid GENERATED ALWAYS AS (CASE parent_type WHEN 'client' THEN parent_id END) STORED,
  author_id uuid NOT NULL REFERENCES members,
  kind text NOT NULL CHECK (kind IN ('note', 'email_logged')),
  body text NOT NULL,
  mail_id uuid REFERENCES mails ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  FOREIGN KEY (org_id, task_id) REFERENCES tasks (org_id, id) ON DELETE CASCADE,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);
CREATE INDEX comments_by_parent ON comments (parent_id, created_at, id);
CREATE INDEX comments_by_time ON comments (org_id, created_at, id);
CREATE INDEX comments_by_task ON comments (task_id) WHERE task_id IS NOT NULL;
CREATE INDEX comments_by_mail ON comments (mail_id) WHERE mail_id IS NOT NULL;
