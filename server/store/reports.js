const IS_EXPORT_IN_RANGE = `d.org_id = $1 AND d.supply_type = 'export' AND d.date BETWEEN $2 AND $3
  AND d.type = 'invoice' AND d.status NOT IN ('draft', 'cancelled')`;

export const createReportStore = db => ({
  // Sums by day first, so that to_char runs once per day and not once per document.
  // Keep every column used here in the documents_for_reports index.
  sumRevenueByMonth: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT to_char(date, 'YYYY-MM') AS month,
         coalesce(sum(document_count) FILTER (WHERE report_sign = 1), 0)::integer AS invoice_count,
         sum(report_sign * subtotal) AS revenue, sum(report_sign * total) AS billed
       FROM (
         SELECT date, report_sign, sum(subtotal_inr) AS subtotal, sum(total_inr) AS total,
           count(*) AS document_count
         FROM documents WHERE org_id = $1 AND date BETWEEN $2 AND $3 AND report_sign <> 0
         GROUP BY date, report_sign
       ) days
       GROUP BY month`,
      [orgId, from, to],
    ),

  sumRevenueByClient: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT c.id, c.name, d.invoice_count, d.revenue, d.billed
       FROM (
         SELECT client_id, count(*) FILTER (WHERE report_sign = 1) AS invoice_count,
           sum(report_sign * subtotal_inr) AS revenue, sum(report_sign * total_inr) AS billed
         FROM documents WHERE org_id = $1 AND date BETWEEN $2 AND $3 AND report_sign <> 0
         GROUP BY client_id
       ) d JOIN clients c ON c.org_id = $1 AND c.id = d.client_id`,
      [orgId, from, to],
    ),

  /** Documents without a project have a null `projectId`. */
  sumRevenueByProject: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT project_id, sum(report_sign * subtotal_inr) AS revenue
       FROM documents WHERE org_id = $1 AND date BETWEEN $2 AND $3 AND report_sign <> 0
       GROUP BY project_id`,
      [orgId, from, to],
    ),

  sumTaxByRateAndOption: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT gst_rate, tax_option, sum(sign * taxable) AS taxable, sum(sign * cgst) AS cgst,
         sum(sign * sgst) AS sgst, sum(sign * igst) AS igst
       FROM (
         SELECT gst_rate, tax_option, report_sign AS sign, sum(taxable) AS taxable,
           sum(cgst) AS cgst, sum(sgst) AS sgst, sum(igst) AS igst
         FROM document_taxes
         WHERE org_id = $1 AND date BETWEEN $2 AND $3 AND report_sign <> 0
         GROUP BY gst_rate, tax_option, sign
       ) rates
       GROUP BY gst_rate, tax_option`,
      [orgId, from, to],
    ),

  /** Lists standing export invoices, oldest first. */
  listExports: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT id, number, date, client_id, buyer ->> 'name' AS client_name,
         buyer ->> 'country' AS country, tax_option, currency, exchange_rate, total, total_inr,
         amount_adjusted, balance, balance_inr
       FROM documents d WHERE ${IS_EXPORT_IN_RANGE} ORDER BY date, id`,
      [orgId, from, to],
    ),

  /** Lists the standing allocations to those invoices, and the refunds of their credit notes, oldest first. */
  listExportAllocations: (orgId, {from, to}) =>
    db.queryRows(
      `SELECT a.id, d.id AS invoice_id, a.receipt_id, a.date, a.reference, a.amount, a.amount_inr,
         a.exchange_gain_inr, (SELECT certificate_number FROM receipts WHERE id = a.receipt_id)
       FROM documents d CROSS JOIN LATERAL (
         SELECT * FROM allocations WHERE invoice_id = d.id
         UNION ALL
         SELECT r.* FROM documents n JOIN allocations r ON r.credit_note_id = n.id
         WHERE n.original_invoice_id = d.id AND r.kind = 'refund'
       ) a
       WHERE ${IS_EXPORT_IN_RANGE} AND a.voided_at IS NULL ORDER BY a.date, a.id`,
      [orgId, from, to],
    ),

  /** Returns a row per member and project. A null `memberId` means every member. */
  sumMinutes: (orgId, {from, to, memberId}) =>
    db.queryRows(
      `SELECT m.id AS member_id, m.name AS member_name, e.*,
         (SELECT name FROM projects WHERE id = e.project_id) AS project_name
       FROM members m
       CROSS JOIN LATERAL (
         SELECT project_id, sum(minutes) AS minutes,
           coalesce(sum(minutes) FILTER (WHERE billable), 0) AS billable_minutes
         FROM time_entries
         WHERE member_id = m.id AND date BETWEEN $2 AND $3 AND minutes IS NOT NULL
         GROUP BY project_id
       ) e
       WHERE m.org_id = $1 AND ($4::uuid IS NULL OR m.id = $4)`,
      [orgId, from, to, memberId],
    ),

  /**
   * Counts, per assignee and project, the tasks completed in the range and those
   * due and still open at its end. An open task with no due date counts from `today`.
   */
  countTasks: (orgId, {from, to, memberId}, today) =>
    db.queryRows(
      `SELECT t.*, m.name AS member_name, p.name AS project_name
       FROM (
         SELECT assignee_id AS member_id, project_id,
           count(*) FILTER (WHERE completed_on <= $3) AS completed_count,
           count(*) FILTER (WHERE completed_on > $3 OR completed_on IS NULL) AS open_count,
           count(*) FILTER (WHERE completed_on <= $3 AND completed_on <= due_date) AS on_time_count,
           count(*) FILTER (WHERE completed_on <= $3 AND completed_on > due_date) AS late_count
         FROM tasks,
           LATERAL (SELECT (completed_at AT TIME ZONE 'Asia/Kolkata')::date AS completed_on) c
         WHERE org_id = $1 AND ($4::uuid IS NULL OR assignee_id = $4)
           AND (completed_on BETWEEN $2 AND $3
             OR (coalesce(completed_on > $3, true) AND coalesce(due_date, $5) <= $3))
         GROUP BY assignee_id, project_id
       ) t
       LEFT JOIN members m ON m.id = t.member_id
       JOIN projects p ON p.id = t.project_id`,
      [orgId, from, to, memberId, today],
    ),
});
