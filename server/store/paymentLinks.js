export const createPaymentLinkStore = db => ({
  find: (orgId, id) =>
    db.queryRow('SELECT * FROM payment_links WHERE org_id = $1 AND id = $2', [
      orgId,
      id,
    ]),

  findByInvoice: (orgId, invoiceId) =>
    db.queryRow(
      'SELECT * FROM payment_links WHERE org_id = $1 AND invoice_id = $2',
      [orgId, invoiceId],
    ),

  findByToken: token =>
    db.queryRow('SELECT * FROM payment_links WHERE token = $1', [token]),

  move: (orgId, fromInvoiceId, toInvoiceId) =>
    db.execute(
      'UPDATE payment_links SET invoice_id = $3 WHERE org_id = $1 AND invoice_id = $2',
      [orgId, fromInvoiceId, toInvoiceId],
    ),

  insert: ({orgId, id, invoiceId, token, createdAt}) =>
    db.execute(
      `INSERT INTO payment_links (org_id, id, invoice_id, token, created_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [orgId, id, invoiceId, token, createdAt],
    ),
});
