import _ from 'lodash';
import {mapItems} from '../batches.js';
import {CLIENT_COLUMNS} from './clients.js';
import {toRow} from './database.js';

const BATCH_SIZE = 500;

/** The balance of the imported invoice `d` when it arrived. */
export const OPENING_BALANCE = `d.total - (SELECT coalesce(sum(amount), 0) FROM allocations
  WHERE invoice_id = d.id AND kind = 'opening') AS opening_balance`;

export function createImportStore(db) {
  /** Binds each batch of `records` to $1, as a JSON array. */
  async function executeInBatches(text, records) {
    for (const batch of _.chunk(records, BATCH_SIZE)) {
      await db.execute(text, [JSON.stringify(batch)]);
    }
  }

  return {
    /** Serialises imports, so that two files cannot both find a record missing. */
    lockByOrganisation: orgId =>
      db.execute(
        "SELECT pg_advisory_xact_lock(hashtextextended('imports:' || $1, 0))",
        [orgId],
      ),

    lockClients: orgId =>
      db.execute(
        'SELECT FROM clients WHERE org_id = $1 ORDER BY id FOR NO KEY UPDATE',
        [orgId],
      ),

    lockItems: orgId =>
      db.execute(
        'SELECT FROM items WHERE org_id = $1 ORDER BY id FOR NO KEY UPDATE',
        [orgId],
      ),

    listClients: orgId =>
      db.queryRows(`SELECT ${CLIENT_COLUMNS} FROM clients WHERE org_id = $1`, [
        orgId,
      ]),

    /** Ignores letter case. */
    listDocumentsByNumbers: (orgId, numbers) =>
      db.queryRows(
        `SELECT d.number, d.status, d.client_id, d.buyer ->> 'name' AS client_name, d.date, d.total,
           d.due_date, d.balance, d.currency, d.exchange_rate, d.is_imported, ${OPENING_BALANCE},
           (SELECT undone_at IS NOT NULL FROM imports WHERE id = d.import_id) AS is_import_undone
         FROM documents d
         WHERE d.org_id = $1 AND upper(d.number) IN (SELECT upper(unnest($2::text[])))`,
        [orgId, numbers],
      ),

    saveClients: async clients =>
      executeInBatches(
        `INSERT INTO clients (${CLIENT_COLUMNS})
         SELECT ${CLIENT_COLUMNS} FROM jsonb_populate_recordset(NULL::clients, $1)
         ON CONFLICT (id) DO UPDATE
         SET (${CLIENT_COLUMNS}) = (SELECT ${CLIENT_COLUMNS} FROM (SELECT excluded.*) c)`,
        await mapItems(clients, toRow),
      ),

    saveItems: items =>
      executeInBatches(
        `INSERT INTO items (org_id, id, name, kind, unit, unit_price, hsn_sac, gst_rate, active)
         SELECT * FROM json_to_recordset($1) AS i("orgId" uuid, id uuid, name text, kind text,
           unit text, "unitPrice" numeric, "hsnSac" text, "gstRate" numeric, active boolean)
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, kind = excluded.kind,
           unit = excluded.unit, unit_price = excluded.unit_price, hsn_sac = excluded.hsn_sac,
           gst_rate = excluded.gst_rate, active = excluded.active`,
        items,
      ),

    /** An imported invoice has no lines and no tax, so its subtotal is its total. */
    insertInvoices: invoices =>
      executeInBatches(
        `INSERT INTO documents (org_id, id, status, outcome, number, client_id, date, due_date,
           place_of_supply, total, amount_paid, balance, seller, buyer, import_id, supply_type, currency,
           exchange_rate, total_inr, balance_inr, report_sign, subtotal, subtotal_inr, type, is_imported,
           tax_treatment, discount, cgst, sgst, igst, round_off, tax_summary, tax_summary_inr, lines,
           unused_credit_inr)
         SELECT d.*, d.total, d."totalInr", 'invoice', true, 'none', 0, 0, 0, 0, 0, '[]', '[]', '[]', 0
         FROM json_to_recordset($1) AS d("orgId" uuid, id uuid, status text, outcome text, number text,
           "clientId" uuid, date date, "dueDate" date, "placeOfSupply" text, total numeric,
           "amountPaid" numeric, balance numeric, seller jsonb, buyer jsonb, "importId" uuid,
           "supplyType" text, currency text, "exchangeRate" numeric, "totalInr" numeric,
           "balanceInr" numeric, "reportSign" integer)`,
        invoices,
      ),

    insertHistory: events =>
      executeInBatches(
        `INSERT INTO history (org_id, id, record_id, action, member_id, details, created_at)
         SELECT * FROM json_to_recordset($1) AS h("orgId" uuid, id uuid, "recordId" text,
           action text, "memberId" uuid, details jsonb, "createdAt" timestamptz)`,
        events,
      ),
  };
}
