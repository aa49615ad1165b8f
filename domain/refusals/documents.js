export const DOCUMENT_REFUSALS = {
  unknown_client: {
    status: 422,
    field: 'clientId',
    message: 'Choose one of your clients.',
  },
  unknown_project: {
    status: 422,
    field: 'projectId',
    message: 'Choose one of your projects.',
  },
  unknown_item: {
    status: 422,
    field: 'lines',
    message: 'A line refers to an item that is not in your catalogue.',
  },
  unknown_pdf: {status: 422, field: 'pdfUrl', message: 'Upload the PDF first.'},
  document_too_large: {
    status: 422,
    field: 'lines',
    message: 'A document can total at most ₹1,000 crore.',
  },
  document_not_draft: {
    status: 409,
    message:
      '{{number}} is no longer a draft, so it cannot be changed or deleted.',
  },
  document_changed: {
    status: 409,
    message:
      'This draft has changed and now totals {{total}}. Check it and try again.',
  },
  document_future_dated: {
    status: 422,
    field: 'date',
    message: 'This is dated {{date}}. Change the date, or wait until that day.',
  },
  po_number_required: {
    status: 422,
    field: 'poNumber',
    message: '{{name}} needs a PO number on every invoice. Add it first.',
  },
  proforma_requires_draft: {
    status: 409,
    message: 'Only a draft invoice can go out as a proforma.',
  },
  number_too_long: {
    status: 422,
    message:
      '{{number}} is longer than the 16 characters that GST allows. Choose a shorter prefix in Settings.',
  },
  number_taken: {
    status: 409,
    message:
      'Another document already has this number. Choose a different prefix in Settings.',
  },
  invoice_not_issued: {status: 409, message: 'Issue this invoice first.'},
  invoice_cancelled: {status: 409, message: '{{number}} has been cancelled.'},
  invoice_imported: {
    status: 409,
    message:
      '{{number}} was issued in other software, so only its balance is kept here.',
  },
  tds_exceeds_balance: {
    status: 422,
    field: 'tds',
    message:
      'With this payment, at most {{maxTds}} of TDS fits the balance of {{balance}}.',
  },
  invoice_has_payments: {
    status: 409,
    message: 'Void or unapply the payments on {{number}} before cancelling it.',
  },
};
