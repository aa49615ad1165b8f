export const createAccountingStore = db => ({
  /** Must be a transaction's first call. Its reads then see no write that commits meanwhile. */
  startSnapshot: () =>
    db.queryRows('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY'),

  listClients: orgId =>
    db.queryRows(
      `SELECT c.id, c.name, c.gstin, c.state_code, c.country, c.currency, l.name AS exported_name
       FROM clients c LEFT JOIN exported_ledgers l ON l.org_id = $1 AND l.client_id = c.id
       WHERE c.org_id = $1`,
      [orgId],
    ),

  /** Inserts in id order, so that simultaneous exports cannot deadlock. The first one's name stays. */
  insertExportedLedgers: (orgId, ledgers) =>
    db.send(
      `INSERT INTO exported_ledgers (org_id, client_id, name)
       SELECT $1, "clientId", name FROM json_to_recordset($2) AS l("clientId" uuid, name text)
       ORDER BY "clientId" ON CONFLICT DO NOTHING`,
      [orgId, JSON.stringify(ledgers)],
    ),

  findTallySettings: orgId =>
    db.queryRow(
      'SELECT version, ledger_names FROM tally_settings WHERE org_id = $1',
      [orgId],
    ),

  /** The first row follows the `version` of the defaults. */
  saveTallySettings: (orgId, {version, ledgerNames}) =>
    db.send(
      `INSERT INTO tally_settings (org_id, ledger_names, version) VALUES ($1, $2, $3 + 1)
       ON CONFLICT (org_id) DO UPDATE SET ledger_names = $2`,
      [orgId, ledgerNames, version],
    ),
});
