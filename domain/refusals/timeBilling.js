export const TIME_BILLING_REFUSALS = {
  project_client_missing: {
    status: 409,
    message: 'This project has no client to bill. Edit it and choose one.',
  },
  project_rate_missing: {
    status: 409,
    message: 'This project has no hourly rate. Set one to bill its hours.',
  },
  project_rate_member_unknown: {
    status: 422,
    field: 'memberRates',
    message: 'Set rates only for members of this organisation.',
  },
  no_hours_to_bill: {
    status: 409,
    message:
      'There are no hours to bill. Hours must be billable, approved, not on another invoice, and not covered by a price or a fee.',
  },
  time_gst_rate_missing: {
    status: 422,
    field: 'gstRate',
    message: 'Choose a GST rate for these hours.',
  },
  too_many_time_lines: {
    status: 422,
    field: 'groupBy',
    message:
      'An invoice can have at most {{maxCount}} lines. Group the hours another way, or choose a shorter period.',
  },
  time_line_unknown: {
    status: 422,
    field: 'lines',
    message:
      'Line {{lineNumber}} has hours that this draft does not hold. Remove it, and use Bill time on the project.',
  },
  time_line_changed: {
    status: 422,
    field: 'lines',
    message:
      'Line {{lineNumber}} bills {{duration}} of logged time, so its quantity cannot change. Change its rate or give a discount.',
  },
  time_line_project_changed: {
    status: 422,
    field: 'projectId',
    message:
      "This draft bills the project's hours or expenses. Remove those lines to change the project.",
  },
  time_line_client_changed: {
    status: 422,
    field: 'clientId',
    message:
      "This draft bills the hours or expenses of {{name}}, which is not this client's project. Remove those lines, or change the project's client first.",
  },
  time_entry_billed: {
    status: 409,
    message: 'This time is on an invoice, so it cannot change.',
  },
};
