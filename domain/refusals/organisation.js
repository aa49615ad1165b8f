export const ORGANISATION_REFUSALS = {
  organisation_required: {
    status: 403,
    message: 'Set up your organisation first.',
  },
  organisation_exists: {
    status: 409,
    message: 'You already belong to an organisation.',
  },
  gstin_taken: {
    status: 409,
    field: 'gstin',
    message: 'This GSTIN is already set up. Ask its admin to invite you.',
  },
  unknown_logo: {
    status: 422,
    field: 'logoUrl',
    message: 'Upload the logo first.',
  },
  financial_year_fixed: {
    status: 409,
    field: 'fyStartMonth',
    message:
      'The financial year cannot change once a document has been numbered.',
  },
  unknown_financial_year: {
    status: 422,
    message:
      '{{financialYear}} is not one of your financial years. Write it like {{example}}.',
  },
  series_started: {
    status: 409,
    message:
      'Numbering for {{financialYear}} has started, so its next number cannot change.',
  },
};
