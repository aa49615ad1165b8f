-- Revenue by client and by project then reads only the index, as revenue by month does.
DROP INDEX documents_for_reports;
CREATE INDEX documents_for_reports ON documents (org_id, date)
  INCLUDE (report_sign, subtotal_inr, total_inr, client_id, project_id);
