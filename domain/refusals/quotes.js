export const QUOTE_REFUSALS = {
  quote_not_sent: {status: 409, message: 'Mark this proposal as sent first.'},
  quote_expired: {
    status: 409,
    message: '{{number}} has expired. Duplicate it to offer it again.',
  },
  quote_already_answered: {
    status: 409,
    message: '{{number}} has already been {{status}}.',
  },
  quote_not_accepted: {
    status: 409,
    message: 'Only an accepted proposal can be converted.',
  },
};
