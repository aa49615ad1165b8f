export const createAccountingStore = db => ({
  /** Must be a transaction's first call. Its reads then see no write that commits meanwhile. */
  startSnapshot: () =>
    db.queryRows('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY'),

  listClients: orgId =>
    db.queryRows(
      'SELECT id, name, gstin, state_code, country, currency FROM clients WHERE org_id = $1',
      [orgId],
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
