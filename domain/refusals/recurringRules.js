export const RECURRING_RULE_REFUSALS = {
  unknown_template: {
    status: 422,
    field: 'templateDocId',
    message: 'Choose one of your invoices to repeat.',
  },
  recurring_rule_ended: {
    status: 409,
    message: 'This recurring bill has ended. Set up a new one from an invoice.',
  },
};
