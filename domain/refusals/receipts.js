export const RECEIPT_REFUSALS = {
  invoice_of_other_client: {
    status: 422,
    field: 'invoiceId',
    message: 'This invoice belongs to another client.',
  },
  allocations_exceed_amount: {
    status: 422,
    field: 'amount',
    message:
      'The invoices take {{total}}, so at least that much must have been received.',
  },
  on_account_required: {
    status: 422,
    field: 'onAccount',
    message:
      '{{amount}} is not for any invoice. Say whether it is an advance or excess money.',
  },
  nothing_on_account: {
    status: 422,
    field: 'amount',
    message:
      'The invoices take the whole {{total}}, so nothing is left to keep on account.',
  },
  transfer_recorded: {
    status: 409,
    field: 'reference',
    message:
      'A transfer of {{amount}} with this reference is already recorded, on {{date}}.',
  },
  transfer_partly_applied: {
    status: 409,
    field: 'reference',
    message:
      'A transfer of {{amount}} with this reference is already recorded, on {{date}}. {{unapplied}} of it is still to be applied.',
  },
  amount_exceeds_unapplied: {
    status: 422,
    field: 'amount',
    message: 'This is more than the {{unapplied}} left of this receipt.',
  },
  refund_exceeds_cash: {
    status: 422,
    field: 'amount',
    message: 'Up to {{refundable}} of this receipt can be refunded.',
  },
  advance_has_own_tds: {
    status: 422,
    field: 'tds',
    message: 'An advance brings its own TDS. Add any other TDS on the invoice.',
  },
  advance_rate_unlawful: {
    status: 422,
    field: 'onAccount.gstRate',
    message:
      'GSTR-1 has no rate of {{gstRate}}%. If the rate is not known yet, use 18%.',
  },
  payment_from_advance: {
    status: 409,
    message:
      'This was paid from the advance {{number}}. Unapply it, or void that receipt if the money never came.',
  },
  receipt_has_refunds: {
    status: 409,
    message: 'Undo the refunds of this receipt first.',
  },
  nothing_to_apply: {
    status: 409,
    message: 'This client has no money or credit left to apply.',
  },
  prefix_used_by_vouchers: {
    status: 422,
    message: '{{prefix}} already numbers your vouchers. Choose another prefix.',
  },
  tds_exceeds_taxable: {
    status: 422,
    field: 'tds',
    message:
      'TDS cannot be more than the taxable value. Up to {{maxTds}} fits.',
  },
  certificate_changed: {
    status: 409,
    message:
      'Someone else has changed this certificate number. Check it and try again.',
  },
};
