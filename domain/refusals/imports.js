export const IMPORT_REFUSALS = {
  file_not_utf8: {
    status: 422,
    field: 'file',
    message:
      'This file is not an Excel workbook or UTF-8 text. Open it in your spreadsheet program, choose Save As, and pick “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
  },
  file_is_pdf: {
    status: 422,
    field: 'file',
    message:
      'This file is a PDF, which cannot be imported. Download it again as Excel or CSV.',
  },
  unreadable_workbook: {
    status: 422,
    field: 'file',
    message:
      'This file is damaged or is not an Excel workbook. Save it again as XLSX or CSV. If it is a ZIP backup, unzip it and choose a file from it.',
  },
  workbook_protected: {
    status: 422,
    field: 'file',
    message:
      'This workbook has a password. Open it in your spreadsheet program and save a copy without one.',
  },
  workbook_too_large: {
    status: 413,
    field: 'file',
    message:
      'Unpacked, this workbook is over the limit of {{megabytes}} MB. Save the sheet as “CSV UTF-8”, or split it.',
  },
  workbook_too_wide: {
    status: 413,
    field: 'file',
    message:
      'This workbook spans more than {{maxCount}} cells. Copy the table into a new one.',
  },
  too_many_rows: {
    status: 413,
    field: 'file',
    message: 'A file can have at most {{maxCount}} rows. Split it.',
  },
  row_too_long: {
    status: 413,
    field: 'file',
    message: 'A row can have at most {{maxLength}} characters.',
  },
  file_has_no_rows: {
    status: 422,
    field: 'file',
    message:
      'This file has no table. It needs a row of column names, with rows below it.',
  },
  columns_missing: {
    status: 422,
    field: 'mapping',
    message:
      'No column was recognised for: {{labels}}. Match the columns, or rename them in the file.',
  },
  invalid_mapping: {
    status: 422,
    field: 'mapping',
    message: 'The file has no such sheet or column, or the field is unknown.',
  },
  nothing_to_undo: {
    status: 409,
    message: 'Nothing is left of this import that can be undone.',
  },
  receipt_imported: {
    status: 409,
    message:
      'This was brought forward from your old software, so it cannot be printed or corrected here. To change it, void it and import it again.',
  },
  number_already_used: {
    status: 409,
    message:
      'The next number, {{number}}, was already used in your old software. An admin must choose a new prefix in Settings → Numbering.',
  },
  series_reaches_imported_number: {
    status: 409,
    message:
      '{{number}} was used in your old software, and would be issued again. Choose a next number after it, or another prefix.',
  },
};
