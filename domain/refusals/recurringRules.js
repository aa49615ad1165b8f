export const RECURRING_RULE_REFUSALS = {
  unknown_template: {
    status: 422,
    field: 'templateDocId',
    message: 'Choose one of your invoices to repeat.',
  },
  client_email_missing: {
    status: 422,
    field: 'autoEmail',
    message: '{{name}} has no e-mail address. Add one to the client first.',
  },
  too_many_due_runs: {
    status: 422,
    field: 'startDate',
    message:
      'This would make more than {{maxCount}} invoices at once. Start later.',
  },
  recurring_rule_ended: {
    status: 409,
    message: 'This recurring bill has ended. Set up a new one from an invoice.',
  },
};
