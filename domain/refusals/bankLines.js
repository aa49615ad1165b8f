export const BANK_LINE_REFUSALS = {
  bank_line_resolved: {
    status: 409,
    message: 'This deposit has already been {{status}}.',
  },
  suggestion_stale: {
    status: 409,
    message:
      'An invoice or payment has changed since this was suggested, so nothing was recorded. Check the deposit again.',
  },
  amount_exceeds_deposit: {
    status: 422,
    field: 'amount',
    message: 'The deposit has only {{amount}} to apply.',
  },
  deposit_not_converted: {
    status: 422,
    field: 'allocations',
    message:
      'The deposit has {{amount}} to apply, which cannot be the value of {{foreignAmount}}.',
  },
  deposit_not_allocated: {
    status: 422,
    field: 'allocations',
    message:
      'These amounts add up to {{total}}, but the deposit has {{amount}} to apply.',
  },
};
