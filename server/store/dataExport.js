const BATCH_SIZE = 250;

const selectAllocations = condition => `
  SELECT a.*, (SELECT name FROM clients WHERE id = a.client_id) AS client_name,
    (SELECT number FROM documents WHERE id = a.invoice_id) AS invoice_number
  FROM allocations a WHERE org_id = $1 AND ${condition} ORDER BY date, id`;

// Keyed by the name of the CSV file.
const QUERIES = {
  organisations: 'SELECT * FROM organisations WHERE id = $1',
  members: 'SELECT * FROM members WHERE org_id = $1 ORDER BY name, id',
  deletion_requests:
    'SELECT * FROM deletion_requests WHERE org_id = $1 ORDER BY requested_at',
  clients: 'SELECT * FROM clients WHERE org_id = $1 ORDER BY name, id',
  items: 'SELECT * FROM items WHERE org_id = $1 ORDER BY name, id',
  history: 'SELECT * FROM history WHERE org_id = $1 ORDER BY id',
  imports: 'SELECT * FROM imports WHERE org_id = $1 ORDER BY created_at, id',
  imported_numbers:
    'SELECT * FROM imported_numbers WHERE org_id = $1 ORDER BY number, import_id',

  comments: 'SELECT * FROM comments WHERE org_id = $1 ORDER BY created_at, id',
  questions: 'SELECT * FROM questions WHERE org_id = $1 ORDER BY id',
  mails: `
    SELECT m.* FROM comments c JOIN mails m ON m.id = c.mail_id
    WHERE c.org_id = $1 ORDER BY c.created_at, c.id`,
  reminders: 'SELECT * FROM reminders WHERE org_id = $1 ORDER BY mail_id',
  reminder_schedules: 'SELECT * FROM reminder_schedules WHERE org_id = $1',
  reminder_exclusions: 'SELECT * FROM reminder_exclusions WHERE org_id = $1',

  documents: `
    SELECT d.*, coalesce(d.buyer ->> 'name', c.name) AS client_name
    FROM documents d JOIN clients c ON c.id = d.client_id
    WHERE d.org_id = $1 ORDER BY d.type, d.date, d.id`,
  document_lines: `
    SELECT d.id AS document_id, d.number AS document_number, l.ordinality AS line_number, l.*
    FROM documents d, ROWS FROM (jsonb_to_recordset(d.lines) AS (description text, "hsnSac" text,
      qty text, unit text, "unitPrice" text, "gstRate" text, taxable text, tax text, minutes text,
      "itemId" text, "timeLineId" text, "expenseId" text, "zeroRateKind" text)) WITH ORDINALITY l
    WHERE d.org_id = $1 ORDER BY d.type, d.date, d.id, l.ordinality`,
  document_taxes: `
    SELECT t.*, d.number AS document_number
    FROM documents d JOIN document_taxes t ON t.document_id = d.id
    WHERE d.org_id = $1 ORDER BY d.type, d.date, d.id, t.gst_rate`,
  document_counters:
    'SELECT * FROM document_counters WHERE org_id = $1 ORDER BY type, financial_year',
  recurring_rules:
    'SELECT * FROM recurring_rules WHERE org_id = $1 ORDER BY created_at, id',
  pack_links: 'SELECT * FROM pack_links WHERE org_id = $1 ORDER BY id',
  tally_settings: 'SELECT * FROM tally_settings WHERE org_id = $1',
  exported_ledgers:
    'SELECT * FROM exported_ledgers WHERE org_id = $1 ORDER BY client_id',
  filed_months: 'SELECT * FROM filed_months WHERE org_id = $1 ORDER BY month',
  exported_months:
    'SELECT * FROM exported_months WHERE org_id = $1 ORDER BY month',
  return_codes:
    'SELECT * FROM return_codes WHERE org_id = $1 ORDER BY document_id, line_number',

  receipts: `
    SELECT r.*, c.name AS client_name FROM receipts r JOIN clients c ON c.id = r.client_id
    WHERE r.org_id = $1 ORDER BY r.date, r.id`,
  payments: selectAllocations("kind = 'payment'"),
  adjustments: selectAllocations("kind <> 'payment'"),
  account_links: 'SELECT * FROM account_links WHERE org_id = $1 ORDER BY id',
  quote_links: 'SELECT * FROM quote_links WHERE org_id = $1 ORDER BY id',
  payment_links: 'SELECT * FROM payment_links WHERE org_id = $1 ORDER BY id',
  payment_reports:
    'SELECT * FROM payment_reports WHERE org_id = $1 ORDER BY id',
  reported_allocations:
    'SELECT * FROM reported_allocations WHERE org_id = $1 ORDER BY report_id, invoice_id',
  bank_lines: 'SELECT * FROM bank_lines WHERE org_id = $1 ORDER BY date, id',

  projects: 'SELECT * FROM projects WHERE org_id = $1 ORDER BY name, id',
  tasks:
    'SELECT * FROM tasks WHERE org_id = $1 ORDER BY project_id, sort_order, id',
  checklist_items:
    'SELECT * FROM checklist_items WHERE org_id = $1 ORDER BY task_id, sort_order, id',
  time_entries: `
    SELECT e.*, m.name AS member_name, p.name AS project_name
    FROM time_entries e JOIN members m ON m.id = e.member_id JOIN projects p ON p.id = e.project_id
    WHERE e.org_id = $1 ORDER BY e.date, e.id`,
  timesheet_weeks:
    'SELECT * FROM timesheet_weeks WHERE org_id = $1 ORDER BY start_date, member_id',
  billed_time:
    'SELECT * FROM billed_time WHERE org_id = $1 ORDER BY document_id, entry_id',
  expenses: 'SELECT * FROM expenses WHERE org_id = $1 ORDER BY date, id',
  erased_costs:
    'SELECT * FROM erased_costs WHERE org_id = $1 ORDER BY project_id, month_start',
};

async function* readThroughCursor(db, query, values) {
  const fetchBatch = () => db.queryRows(`FETCH ${BATCH_SIZE} FROM export_rows`);
  await db.queryRows(
    `DECLARE export_rows NO SCROLL CURSOR FOR ${query}`,
    values,
  );
  let rows = await fetchBatch();
  while (rows.length > 0) {
    yield rows;
    rows = await fetchBatch();
  }
  await db.queryRows('CLOSE export_rows');
}

export const createDataExportStore = db => ({
  /**
   * Must be a transaction's first call. Returns false while the organisation has
   * another export, because each one holds a pooled connection for its whole download.
   */
  async tryStartSnapshot(orgId) {
    await db.queryRows(
      'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY',
    );
    // After a lock timeout the transaction would run again, which a download cannot.
    await db.queryRows('SET LOCAL lock_timeout = 0');
    const {isLocked} = await db.queryRow(
      "SELECT pg_try_advisory_xact_lock(hashtextextended('export:' || $1, 0)) AS is_locked",
      [orgId],
    );
    return isLocked;
  },

  readBatches: (orgId, tableName) =>
    readThroughCursor(db, QUERIES[tableName], [orgId]),
});
