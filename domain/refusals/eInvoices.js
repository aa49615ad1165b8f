export const E_INVOICE_REFUSALS = {
  e_invoice_incomplete: {
    status: 422,
    message: 'The e-invoice portal needs more. {{summary}}',
  },
  irn_final: {
    status: 409,
    message:
      'The portal cancels an IRN only within 24 hours, which ended for {{number}} on {{deadline}}. Issue a credit note instead.',
  },
  credit_note_irn_final: {
    status: 409,
    message:
      'The portal cancels an IRN only within 24 hours, which ended for {{number}} on {{deadline}}. Bill the amount again on a new invoice.',
  },
  reminder_irn_pending: {
    status: 409,
    message:
      'An invoice is not valid until it has its IRN, so reminders wait for that.',
  },
  e_invoice_results_missing: {
    status: 422,
    field: 'file',
    message:
      'This file has no signed QR codes. Choose the Excel, JSON or ZIP file that the portal gave you after the upload.',
  },
  e_invoice_results_unreadable: {
    status: 422,
    field: 'file',
    message: 'This file is damaged. Download it from the portal again.',
  },
  too_many_e_invoice_results: {
    status: 413,
    field: 'file',
    message:
      'A file can hold at most {{maxCount}} e-invoices. Download a shorter period.',
  },

  // Each of these refuses one result of a file.
  signed_qr_unreadable: {
    status: 422,
    message:
      'A signed QR code is cut short or damaged. Import the file just as the portal gave it.',
  },
  irn_from_sandbox: {
    status: 422,
    message:
      'This is from the portal’s sandbox, which is only for trials. Upload it on the live portal.',
  },
  irn_cancelled: {
    status: 422,
    message:
      'This IRN was cancelled on the portal, and its number cannot be registered again. Cancel the document here too.',
  },
  irn_document_unknown: {
    status: 422,
    message: 'No invoice or credit note that was issued here has this number.',
  },
  irn_document_cancelled: {
    status: 422,
    message: 'This was cancelled here. Cancel its IRN on the portal too.',
  },
  irn_not_needed: {
    status: 422,
    message:
      'This is not waiting for an IRN. An admin can check the start date of e-invoices in Settings.',
  },
  irn_mismatch: {
    status: 422,
    message: 'The portal has the {{label}} {{theirs}}, but ours is {{ours}}.',
  },
  acknowledgement_shortened: {
    status: 422,
    message:
      'A spreadsheet shortened its acknowledgement number to {{text}}. Import the file just as the portal gave it.',
  },
  acknowledgement_undated: {
    status: 422,
    message:
      'The file does not say when this IRN was made. Import the portal’s JSON or ZIP file instead.',
  },
};
