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
  unknown_signature: {
    status: 422,
    field: 'signatureUrl',
    message: 'Upload the signature first.',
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
  export_in_progress: {
    status: 409,
    message:
      'An export is already being downloaded. Try again in a minute or two.',
  },
  invitation_not_pending: {
    status: 409,
    message: 'This person has already joined, or has been deactivated.',
  },
  invalid_task_recipient: {
    status: 422,
    field: 'assigneeId',
    message: 'Choose another active member to take the tasks.',
  },
  // Not 401, which the app takes for an expired session.
  wrong_current_password: {
    status: 422,
    field: 'currentPassword',
    message: 'That is not your current password.',
  },
  password_not_set: {
    status: 409,
    message:
      'You have no password yet. Sign out, then tap "Set a password" to get one.',
  },
};
