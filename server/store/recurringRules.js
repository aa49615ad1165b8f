import {toContainsPattern, toRow} from './database.js';

const SELECT_RULE = `
  SELECT r.*, c.name AS client_name, c.state_code AS client_state_code, c.gstin AS client_gstin,
    c.gst_category AS client_gst_category, c.currency
  FROM recurring_rules r JOIN clients c ON c.id = r.client_id`;

const STATUS =
  "CASE WHEN r.next_run_date IS NULL THEN 'ended' WHEN r.active THEN 'active' ELSE 'paused' END";

const CHANGEABLE_COLUMNS = `client_id, template_doc_id, template, frequency, start_date, anchor_day,
  end_date, remaining_count, auto_issue, active, next_run_date, last_run_date, unbilled_from,
  paused_on, skipped_ranges, auto_email`;
const COLUMNS = `org_id, id, created_at, ${CHANGEABLE_COLUMNS}`;

export const createRecurringRuleStore = db => ({
  find: (orgId, id) =>
    db.queryRow(`${SELECT_RULE} WHERE r.org_id = $1 AND r.id = $2`, [
      orgId,
      id,
    ]),

  lock: (orgId, id) =>
    db.queryRow(
      `${SELECT_RULE} WHERE r.org_id = $1 AND r.id = $2 FOR NO KEY UPDATE OF r`,
      [orgId, id],
    ),

  findOldestDue: (orgId, today, excludedIds) =>
    db.queryRow(
      `${SELECT_RULE}
       WHERE r.org_id = $1 AND r.active AND r.next_run_date <= $2 AND r.id <> ALL($3)
       ORDER BY r.next_run_date, r.id LIMIT 1`,
      [orgId, today, excludedIds],
    ),

  list: (orgId, filter) =>
    db.queryRows(
      `${SELECT_RULE}
       WHERE r.org_id = $1
         AND ($2::text IS NULL OR ${STATUS} = $2)
         AND ($3::boolean IS NULL OR r.active = $3)
         AND ($4::uuid IS NULL OR r.client_id = $4)
         AND ($5::uuid IS NULL OR r.template_doc_id = $5)
         AND ($6::text IS NULL OR c.name ILIKE $6)
         AND ($7::timestamptz IS NULL OR (r.created_at, r.id) < ($7, $8))
       ORDER BY r.created_at DESC, r.id DESC LIMIT $9`,
      [
        orgId,
        filter.status,
        filter.active,
        filter.clientId,
        filter.templateDocId,
        toContainsPattern(filter.q),
        filter.after?.createdAt,
        filter.after?.id,
        filter.limit,
      ],
    ),

  countByStatus: orgId =>
    db.queryRows(
      `SELECT ${STATUS} AS status, count(*) AS rule_count
       FROM recurring_rules r WHERE r.org_id = $1 GROUP BY status`,
      [orgId],
    ),

  insert: rule =>
    db.execute(
      `INSERT INTO recurring_rules (${COLUMNS})
       SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::recurring_rules, $1)`,
      [toRow(rule)],
    ),

  update: rule =>
    db.execute(
      `UPDATE recurring_rules SET (${CHANGEABLE_COLUMNS}) =
         (SELECT ${CHANGEABLE_COLUMNS} FROM jsonb_populate_record(NULL::recurring_rules, $3))
       WHERE org_id = $1 AND id = $2`,
      [rule.orgId, rule.id, toRow(rule)],
    ),
});
