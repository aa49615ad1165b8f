export const PAYMENT_LINK_REFUSALS = {
  invoice_has_no_balance: {
    status: 409,
    message: '{{number}} has nothing left to pay.',
  },
  payment_details_missing: {
    status: 409,
    message:
      'A payment link needs the company’s UPI ID or bank details. An admin can add them in Settings.',
  },
  remittance_details_missing: {
    status: 409,
    message:
      'This client cannot pay by UPI, so a payment link needs the company’s bank details. An admin can add them in Settings.',
  },
  payment_reference_recorded: {
    status: 409,
    field: 'reference',
    message:
      'A payment of {{amount}} with this reference is already recorded on {{number}}.',
  },
  payment_reference_reported: {
    status: 409,
    field: 'reference',
    message:
      'This reference is already reported, for {{amount}} on {{date}}, and is waiting to be confirmed.',
  },
  payment_report_resolved: {
    status: 409,
    message: 'This payment has already been {{status}}.',
  },
  report_exceeds_invoices: {
    status: 422,
    field: 'amount',
    message:
      'With any TDS, this is more than the {{balance}} due on the invoices that you ticked.',
  },
  report_below_invoices: {
    status: 422,
    field: 'amount',
    message:
      'This leaves no money for one of the invoices that you ticked. Check the amount and any TDS.',
  },
  reported_invoice_closed: {
    status: 422,
    field: 'invoiceIds',
    message:
      'An invoice that you ticked is no longer open. Check the list and the amount again.',
  },
  report_requires_allocations: {
    status: 422,
    field: 'allocations',
    message: 'This report is for several invoices. Say what each one takes.',
  },
  too_many_payment_reports: {
    status: 409,
    message:
      '{{maxCount}} payments are already waiting to be confirmed. Report this one after they have been checked.',
  },
};
