export const RECEIPT_REFUSALS = {
  invoice_of_other_client: {
    status: 422,
    field: 'invoiceId',
    message: 'This invoice belongs to another client.',
  },
  tds_exceeds_taxable: {
    status: 422,
    field: 'tds',
    message:
      'TDS cannot be more than the taxable value. Up to {{maxTds}} fits.',
  },
};
