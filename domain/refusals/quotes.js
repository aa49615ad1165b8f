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
  quote_billed_in_stages: {
    status: 409,
    message: '{{number}} is billed in stages. Bill one of its stages.',
  },
  unknown_stage: {
    status: 422,
    field: 'stageIndex',
    message: '{{number}} has no stage {{stageNumber}}.',
  },
  stage_already_billed: {
    status: 409,
    message: 'The stage “{{name}}” is already billed on {{invoiceName}}.',
  },
  stage_in_other_currency: {
    status: 422,
    field: 'clientId',
    message:
      'The stage “{{name}}” is priced in {{currency}}. Choose a client who is billed in {{currency}}.',
  },
  stages_require_acceptance: {
    status: 409,
    message:
      '{{number}} has been sent, so its stages can change only once it is accepted.',
  },
  stages_fixed: {
    status: 409,
    message:
      '{{number}} has an invoice, so its stages cannot change. Delete or cancel that invoice first.',
  },
  contract_exceeded: {
    status: 409,
    message:
      'This goes {{excess}} past the {{value}} agreed in {{number}}, before tax.',
  },
};
