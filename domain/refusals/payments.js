export const PAYMENT_REFUSALS = {
  payment_requires_invoice: {
    status: 409,
    message: 'Only an invoice can take a payment.',
  },
  payment_exceeds_balance: {
    status: 422,
    field: 'amount',
    message: 'This is more than the balance of {{balance}}.',
  },
  payment_future_dated: {
    status: 422,
    field: 'date',
    message: 'A payment cannot be dated in the future.',
  },
  payment_already_voided: {
    status: 409,
    message: 'This payment has already been voided.',
  },
};
