import {CREDITED_TAXABLE} from './documentLists.js';

/** The records that deposits are matched against. */
export const createBankMatchingQueries = db => ({
  listClients: orgId =>
    db.queryRows(
      'SELECT id, name, tds_rate FROM clients WHERE org_id = $1 ORDER BY id',
      [orgId],
    ),

  listUnpaidInvoices: orgId =>
    db.queryRows(
      `SELECT d.id, d.client_id, d.number, d.date, d.subtotal, d.total, d.amount_tds, d.balance,
         d.is_imported, ${CREDITED_TAXABLE}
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
