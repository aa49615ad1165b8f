export const ACCOUNTING_REFUSALS = {
  month_closed: {
    status: 409,
    message:
      '{{month}} is closed, so nothing dated in it can be added or cancelled. An admin can reopen it under Month end.',
  },
  receipt_month_closed: {
    status: 409,
    field: 'tds',
    message:
      'This receipt is from {{month}}, which is closed. Apply the money first, then add the TDS on the invoice.',
  },
  month_not_ended: {
    status: 409,
    message: '{{month}} has not ended yet, so it cannot be closed.',
  },
  month_already_closed: {status: 409, message: '{{month}} is already closed.'},
  month_not_closed: {status: 409, message: '{{month}} is not closed.'},
  pack_link_inactive: {
    status: 409,
    message:
      'This link has expired or was revoked. Send a new one from Month end.',
  },
};
