export const REMINDER_REFUSALS = {
  reminder_not_needed: {
    status: 409,
    message: 'Nothing is left to pay, so there is nothing to remind them of.',
  },
  reminder_covered: {
    status: 409,
    message:
      'This client’s money on account or credit covers what is due. Apply it instead.',
  },
  reminder_payment_waiting: {
    status: 409,
    message:
      'They may have paid already. Confirm or dismiss the reported payment or bank deposit first.',
  },
  reminder_requires_email: {
    status: 422,
    field: 'to',
    message: 'This client has no e-mail address. Enter one.',
  },
};
