const SELECT_REMINDERS = `
  SELECT r.*, m.status, m.recipient, m.failure_reason, m.created_at
  FROM reminders r JOIN mails m ON m.id = r.mail_id`;

export const createReminderStore = db => ({
  findSchedule: orgId =>
    db.queryRow(
      `SELECT version, enabled, first_after_days, interval_days, max_count
       FROM reminder_schedules WHERE org_id = $1`,
      [orgId],
    ),

  /** The first row follows the `version` of the default schedule. */
  saveSchedule: (
    orgId,
    {version, enabled, firstAfterDays, intervalDays, maxCount},
  ) =>
    db.execute(
      `INSERT INTO reminder_schedules (org_id, enabled, first_after_days, interval_days, max_count,
         version)
       VALUES ($1, $2, $3, $4, $5, $6 + 1)
       ON CONFLICT (org_id) DO UPDATE
       SET enabled = $2, first_after_days = $3, interval_days = $4, max_count = $5`,
      [orgId, enabled, firstAfterDays, intervalDays, maxCount, version],
    ),

  findExclusion: (orgId, clientId) =>
    db.queryRow(
      'SELECT * FROM reminder_exclusions WHERE org_id = $1 AND client_id = $2',
      [orgId, clientId],
    ),

  insertExclusion: (orgId, clientId) =>
    db.execute(
      'INSERT INTO reminder_exclusions (org_id, client_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [orgId, clientId],
    ),

  removeExclusion: (orgId, clientId) =>
    db.execute(
      'DELETE FROM reminder_exclusions WHERE org_id = $1 AND client_id = $2',
      [orgId, clientId],
    ),

  /** Serialises one client's reminders without blocking other writes. Take it before any invoice lock. */
  lockByClient: clientId =>
    db.execute(
      "SELECT pg_advisory_xact_lock(hashtextextended('reminders:' || $1, 0))",
      [clientId],
    ),

  /** Clients with a balance that was due before `today`, by name. */
  listOverdueClients: (orgId, {today, id, after, limit}) =>
    db.queryRows(
      `SELECT c.id, c.name, c.email, c.currency,
         EXISTS (SELECT FROM reminder_exclusions WHERE client_id = c.id) AS is_excluded
       FROM clients c
       WHERE c.org_id = $1
         AND EXISTS (SELECT FROM documents d
                     WHERE d.org_id = $1 AND d.client_id = c.id AND d.balance > 0 AND d.due_date < $2)
         AND ($3::uuid IS NULL OR c.id = $3)
         AND ($4::text IS NULL OR (lower(c.name) COLLATE "C", c.id) > (lower($4), $5))
       ORDER BY lower(c.name) COLLATE "C", c.id LIMIT $6`,
      [orgId, today, id, after?.name, after?.id, limit],
    ),

  /** Ordered by due date. */
  listUnpaidInvoices: (orgId, clientIds) =>
    db.queryRows(
      `SELECT id, client_id, number, po_number, date, due_date, currency, total, balance, is_imported, irn_status
       FROM documents
       WHERE org_id = $1 AND client_id = ANY($2) AND balance > 0 ORDER BY due_date, id`,
      [orgId, clientIds],
    ),

  listWaitingReports: orgId =>
    db.queryRows(
      `SELECT a.invoice_id FROM payment_reports r JOIN reported_allocations a ON a.report_id = r.id
       WHERE r.org_id = $1 AND r.status = 'waiting'`,
      [orgId],
    ),

  /** A reminder is read with its mail's `status`, `recipient`, `failureReason` and `createdAt`. */
  findByMail: (orgId, mailId) =>
    db.queryRow(`${SELECT_REMINDERS} WHERE r.org_id = $1 AND r.mail_id = $2`, [
      orgId,
      mailId,
    ]),

  listByClients: (orgId, clientIds) =>
    db.queryRows(
      `${SELECT_REMINDERS} WHERE r.org_id = $1 AND r.client_id = ANY($2)`,
      [orgId, clientIds],
    ),

  insert: reminder =>
    db.execute(
      `INSERT INTO reminders (org_id, mail_id, client_id, invoice_ids, message, is_scheduled, date)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        reminder.orgId,
        reminder.mailId,
        reminder.clientId,
        reminder.invoiceIds,
        reminder.message,
        reminder.isScheduled,
        reminder.date,
      ],
    ),

  update: ({orgId, mailId, invoiceIds, date}) =>
    db.execute(
      `UPDATE reminders SET invoice_ids = $3, date = $4 WHERE org_id = $1 AND mail_id = $2`,
      [orgId, mailId, invoiceIds, date],
    ),
});
