const toValues = organisation => [
  organisation.id,
  organisation.name,
  organisation.gstin,
  organisation.stateCode,
  organisation.address,
  organisation.email,
  organisation.phone,
  organisation.logoUrl,
  organisation.fyStartMonth,
  organisation.invoicePrefix,
  organisation.quotePrefix,
  organisation.termsDays,
  organisation.defaultTerms,
  organisation.signatoryName,
  organisation.upiId,
  organisation.bankName,
  organisation.bankAccountName,
  organisation.bankAccountNumber,
  organisation.bankIfsc,
  organisation.taxRates,
];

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

  insert: organisation =>
    db.execute(
      `INSERT INTO organisations (id, name, gstin, state_code, address, email, phone, logo_url,
         fy_start_month, invoice_prefix, quote_prefix, terms_days, default_terms, signatory_name,
         upi_id, bank_name, bank_account_name, bank_account_number, bank_ifsc, tax_rates)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18,
         $19, $20)`,
      toValues(organisation),
    ),

  update: organisation =>
    db.execute(
      `UPDATE organisations SET name = $2, gstin = $3, state_code = $4, address = $5, email = $6,
         phone = $7, logo_url = $8, fy_start_month = $9, invoice_prefix = $10, quote_prefix = $11,
         terms_days = $12, default_terms = $13, signatory_name = $14, upi_id = $15,
         bank_name = $16, bank_account_name = $17, bank_account_number = $18, bank_ifsc = $19,
         tax_rates = $20
       WHERE id = $1`,
      toValues(organisation),
    ),
});
