export function createPaymentLinkStores(getTable) {
  const links = getTable('paymentLinks');

  return {
    paymentLinks: {
      find: (orgId, id) => links.find({orgId, id}),
      findByInvoice: (orgId, invoiceId) => links.find({orgId, invoiceId}),
      findByToken: token => links.find({token}),
      move: (orgId, fromInvoiceId, invoiceId) =>
        links.update({orgId, invoiceId: fromInvoiceId}, {invoiceId}),
      insert: links.insert,
    },
  };
}
