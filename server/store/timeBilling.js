import {createBilledTimeMethods} from './billedTime.js';
import {createUnbilledMethods} from './unbilled.js';

export const createTimeBillingStore = db => ({
  ...createBilledTimeMethods(db),
  ...createUnbilledMethods(db),

  /** Returns the project's last uncancelled document that has billed time. */
  findLatestInvoice: (orgId, projectId) =>
    db.queryRow(
      `SELECT lines, tax_treatment FROM documents d
       WHERE org_id = $1 AND project_id = $2 AND status <> 'cancelled'
         AND EXISTS (SELECT FROM billed_time WHERE document_id = d.id)
       ORDER BY date DESC, id DESC LIMIT 1`,
      [orgId, projectId],
    ),

  /** As findLatestInvoice, over every project. */
  findLatestInvoiceOfAnyProject: orgId =>
    db.queryRow(
      `SELECT lines, tax_treatment FROM documents d
       WHERE org_id = $1 AND type = 'invoice' AND status <> 'cancelled'
         AND EXISTS (SELECT FROM billed_time WHERE document_id = d.id)
       ORDER BY date DESC, id DESC LIMIT 1`,
      [orgId],
    ),

  /** Returns the project's last issued invoice or accepted quote. */
  findLatestSale: (orgId, projectId) =>
    db.queryRow(
      `SELECT lines, tax_treatment FROM documents
       WHERE org_id = $1 AND project_id = $2 AND (report_sign = 1 OR status = 'accepted')
       ORDER BY date DESC, id DESC LIMIT 1`,
      [orgId, projectId],
    ),

  findAcceptedQuote: (orgId, projectId) =>
    db.queryRow(
      `SELECT lines, tax_treatment FROM documents
       WHERE org_id = $1 AND project_id = $2 AND type = 'quote' AND status = 'accepted'
       ORDER BY date DESC, id DESC LIMIT 1`,
      [orgId, projectId],
    ),

  listDrafts: (orgId, projectId) =>
    db.queryRows(
      "SELECT lines FROM documents WHERE org_id = $1 AND project_id = $2 AND status = 'draft'",
      [orgId, projectId],
    ),

  /** Sums the taxable value of the project's invoices, less its credit notes. */
  sumRevenue: (orgId, projectId) =>
    db.queryRow(
      `SELECT coalesce(sum(report_sign * subtotal_inr), 0.00) AS revenue
       FROM documents WHERE org_id = $1 AND project_id = $2`,
      [orgId, projectId],
    ),
});
