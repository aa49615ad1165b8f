import {toRow} from './database.js';

const COLUMNS = `id, name, gstin, state_code, address, email, phone, logo_url, fy_start_month,
  pan, corporate_id, udyam_number, is_micro_or_small, signature_url, brand_color,
  filing_frequency,
  invoice_prefix, quote_prefix, terms_days, default_terms, signatory_name, upi_id, bank_name,
  bank_account_name, bank_account_number, bank_ifsc, bank_swift, foreign_payment_details,
  is_upi_merchant, lut_numbers, tax_rates,
  city, pin_code, e_invoice_from`;

export const createOrganisationStore = db => ({
  find: id => db.queryRow('SELECT * FROM organisations WHERE id = $1', [id]),

  findByGstin: gstin =>
    db.queryRow('SELECT * FROM organisations WHERE gstin = $1', [gstin]),

  listAll: () => db.queryRows('SELECT * FROM organisations ORDER BY id'),

  lock: id =>
    db.queryRow('SELECT * FROM organisations WHERE id = $1 FOR NO KEY UPDATE', [
      id,
    ]),

  /** Blocks `lock`, but not other shared locks. */
  lockShared: id =>
    db.queryRow('SELECT * FROM organisations WHERE id = $1 FOR SHARE', [id]),

  saveClosing: (id, {closedThrough, closings}) =>
    db.send(
      'UPDATE organisations SET closed_through = $2, closings = $3 WHERE id = $1',
      [id, closedThrough, JSON.stringify(closings)],
    ),

  insert: organisation =>
    db.execute(
      `INSERT INTO organisations (${COLUMNS})
       SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::organisations, $1)`,
      [toRow(organisation)],
    ),

  update: organisation =>
    db.execute(
      `UPDATE organisations
       SET (${COLUMNS}) = (SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::organisations, $2))
       WHERE id = $1`,
      [organisation.id, toRow(organisation)],
    ),
});
