import {CREDITED_TAXABLE} from './documentLists.js';

/** The records that deposits are matched against. */
export const createBankMatchingQueries = db => ({
  /**
   * Returns a value that changes whenever a record that matching reads does. PostgreSQL gives
   * each version of a row its own xmin and ctid, so no writer has to update a shared counter.
   * A document counts by its status and balance, because sending it also changes its row.
   */
  async getMatchingVersion(orgId) {
    const {version} = await db.queryRow(
      `SELECT sum(hashtextextended(state, 0)) AS version FROM (
         SELECT id || status || balance AS state FROM documents WHERE org_id = $1 AND number IS NOT NULL
         UNION ALL SELECT xmin::text || ctid FROM receipts WHERE org_id = $1
         UNION ALL SELECT xmin::text || ctid FROM allocations WHERE org_id = $1
         UNION ALL SELECT xmin::text || ctid FROM payment_reports WHERE org_id = $1
         UNION ALL SELECT xmin::text || ctid FROM bank_lines WHERE org_id = $1
         UNION ALL SELECT xmin::text || ctid FROM clients WHERE org_id = $1
       ) row_versions`,
      [orgId],
    );
    return version;
  },

  listClients: orgId =>
    db.queryRows(
      'SELECT id, name, tds_rate, currency FROM clients WHERE org_id = $1 ORDER BY id',
      [orgId],
    ),

  listUnpaidInvoices: orgId =>
    db.queryRows(
      `SELECT d.id, d.client_id, d.number, d.date, d.subtotal, d.total, d.amount_tds, d.balance,
         d.is_imported, d.supply_type, d.currency, d.balance_inr, ${CREDITED_TAXABLE}
       FROM documents d WHERE d.org_id = $1 AND d.balance > 0 ORDER BY d.date, d.id`,
      [orgId],
    ),

  /** A key that a migration emptied comes with the texts to derive it from. */
  listPayers: orgId =>
    db.queryRows(
      `SELECT DISTINCT payer_key, client_id,
         CASE WHEN payer_key = '' THEN narration END AS narration,
         CASE WHEN payer_key = '' THEN reference END AS reference
       FROM bank_lines WHERE org_id = $1 AND payer_key IS NOT NULL ORDER BY client_id`,
      [orgId],
    ),
});
