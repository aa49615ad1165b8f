export const CREDIT_NOTE_REFUSALS = {
  invoice_has_credit_notes: {
    status: 409,
    message: 'Cancel the credit notes against {{number}} before cancelling it.',
  },
  invoice_has_adjustments: {
    status: 409,
    message:
      'Undo the credit, TDS or write-off on {{number}} before cancelling it.',
  },
  invoice_fully_credited: {
    status: 422,
    field: 'lines',
    message: 'Nothing of {{number}} is left to credit.',
  },
  invoice_written_off: {
    status: 409,
    message:
      'Undo the write-off on {{number}} first. While it stands, at most {{balance}} can be credited.',
  },
  credit_rate_not_invoiced: {
    status: 422,
    field: 'lines',
    message: '{{number}} has nothing at {{gstRate}}% GST to credit.',
  },
  credit_exceeds_rate: {
    status: 422,
    field: 'lines',
    message:
      'At {{gstRate}}% GST, at most {{taxable}} before tax ({{total}} with tax) is left to credit.',
  },
  credit_exceeds_quantity: {
    status: 422,
    field: 'lines',
    message:
      'The quantity of “{{name}}” can be at most {{qty}}, which is what is left of it on the invoice.',
  },
  credit_exceeds_line: {
    status: 422,
    field: 'lines',
    message: 'At most {{taxable}} of “{{name}}” is left to credit.',
  },
  credit_exceeds_invoice: {
    status: 422,
    field: 'lines',
    message: 'At most {{taxable}} is left to credit.',
  },
  credit_note_empty: {
    status: 422,
    field: 'lines',
    message: 'This credit note comes to nothing. Enter a larger amount.',
  },
  credit_note_changed: {
    status: 409,
    message:
      'This credit note would now total {{total}}. Check it and try again.',
  },
  credit_note_cancelled: {
    status: 409,
    message: '{{number}} has been cancelled.',
  },
  credit_note_in_use: {
    status: 409,
    message:
      'Undo the refunds of {{number}}, and its credit on other invoices, before cancelling it.',
  },
  credit_note_not_copyable: {
    status: 409,
    message: 'A credit note cannot be copied. Issue one from its invoice.',
  },
  credit_exceeds_unused: {
    status: 422,
    field: 'amount',
    message: 'This is more than the {{unusedCredit}} left of {{number}}.',
  },
  credit_for_other_client: {
    status: 422,
    field: 'invoiceId',
    message: 'Choose an invoice to {{clientName}}.',
  },
  date_in_future: {
    status: 422,
    field: 'date',
    message: 'This cannot be dated in the future.',
  },
  date_before_document: {
    status: 422,
    field: 'date',
    message: '{{number}} is dated {{date}}. Choose that day or a later one.',
  },
  adjustment_exceeds_balance: {
    status: 422,
    field: 'amount',
    message: 'This is more than the balance of {{balance}} on {{number}}.',
  },
  adjustment_already_voided: {
    status: 409,
    message: 'This has already been undone.',
  },
  adjustment_follows_note: {
    status: 409,
    message:
      '{{number}} was issued against this invoice. Cancel the credit note to undo it.',
  },
};
