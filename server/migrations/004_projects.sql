CREATE TABLE projects (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  client_id uuid,
  name text NOT NULL,
  status text NOT NULL CHECK (status IN ('planned', 'active', 'on_hold', 'completed', 'archived')),
  member_ids uuid[] NOT NULL,
  budget_hours numeric CHECK (budget_hours > 0),
  hourly_rate numeric(14, 2),
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);
CREATE INDEX projects_by_name ON projects (org_id, (lower(name) COLLATE "C"), id);
CREATE INDEX projects_by_client ON projects (org_id, client_id);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  project_id uuid NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  assignee_id uuid REFERENCES members,
  status text NOT NULL CHECK (status IN ('todo', 'in_progress', 'review', 'done')),
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
  due_date date,
  completed_at timestamptz CHECK ((completed_at IS NOT NULL) = (status = 'done')),
  sort_order double precision NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, project_id) REFERENCES projects (org_id, id)
);
CREATE INDEX tasks_by_project ON tasks (project_id, sort_order, id);
CREATE INDEX tasks_by_assignee ON tasks (assignee_id, status);
