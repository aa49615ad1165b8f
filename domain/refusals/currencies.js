export const CURRENCY_REFUSALS = {
  client_currency_fixed: {
    status: 409,
    field: 'currency',
    message:
      '{{name}} already has documents or payments in {{currency}}. To bill them in another currency, add them as a new client.',
  },
  catalogue_price_in_other_currency: {
    status: 422,
    field: 'lines',
    message:
      'These prices are in {{previousCurrency}}, and {{name}} is billed in {{currency}}. Send the lines again with their new prices.',
  },
  client_rates_in_other_currency: {
    status: 409,
    field: 'currency',
    message:
      'The rates of their project {{name}} are in {{currency}}. Clear those rates first.',
  },
  client_draft_in_other_currency: {
    status: 409,
    field: 'currency',
    message:
      'Their draft {{typeName}} of {{date}} is priced in {{currency}}. First set its prices to 0, or delete it.',
  },
  client_rule_in_other_currency: {
    status: 409,
    field: 'currency',
    message: 'Their recurring bill is priced in {{currency}}. End it first.',
  },
  project_rates_in_other_currency: {
    status: 422,
    field: 'clientId',
    message:
      'This project’s rates are in {{previousCurrency}}, and would become {{currency}}. Change or clear the rates too.',
  },
  exchange_rate_required: {
    status: 422,
    field: 'exchangeRate',
    message:
      'Enter the exchange rate: how many rupees 1 {{currency}} is worth.',
  },
  exchange_rate_unneeded: {
    status: 422,
    field: 'exchangeRate',
    message: '{{name}} is billed in rupees, so there is no exchange rate.',
  },
  currency_mismatch: {
    status: 422,
    field: 'invoiceId',
    message:
      'This money is in {{currency}}, but {{name}} is in another currency, {{expectedCurrency}}.',
  },
  rupees_received_required: {
    status: 422,
    field: 'receivedInr',
    message: 'Enter the rupees that the bank credited for this {{currency}}.',
  },
  rupees_paid_required: {
    status: 422,
    field: 'paidInr',
    message: 'Enter the rupees that the bank took for this {{currency}}.',
  },
  rupees_mismatch: {
    status: 422,
    field: 'receivedInr',
    message: 'This client is billed in rupees, so this must be {{amount}}.',
  },
  charges_exceed_amount: {
    status: 422,
    field: 'chargesInr',
    message: 'The bank charges must be less than the amount.',
  },
  tds_requires_rupees: {
    status: 422,
    field: 'tds',
    message:
      'TDS can be recorded only in rupees. Write off any tax that was withheld in {{currency}}.',
  },
};
