CREATE TABLE checklist_items (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  task_id uuid NOT NULL,
  title text NOT NULL,
  done boolean NOT NULL,
  sort_order double precision NOT NULL,
  FOREIGN KEY (org_id, task_id) REFERENCES tasks (org_id, id) ON DELETE CASCADE
);
CREATE INDEX checklist_items_by_task ON checklist_items (task_id);
