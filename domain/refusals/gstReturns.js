export const GST_RETURN_REFUSALS = {
  gstin_required: {
    status: 409,
    message: 'GSTR-1 needs your GSTIN. An admin can add it in Settings.',
  },
  period_filed: {
    status: 409,
    message:
      'GSTR-1 for {{month}} is filed, so nothing dated in it can be issued or cancelled. Use a later date or a credit note, or ask an admin to unlock it.',
  },
  period_not_ended: {
    status: 409,
    message: '{{period}} has not ended yet, so it cannot be marked filed.',
  },
  period_already_filed: {
    status: 409,
    message: '{{period}} is already marked filed.',
  },
  period_not_filed: {status: 409, message: '{{period}} is not locked.'},
  return_changed: {
    status: 409,
    message:
      'A document in {{period}} has been issued or cancelled since this return was prepared. Check it and export it again.',
  },
  return_empty: {
    status: 409,
    message:
      'Nothing was issued in {{period}}. File a nil return on the portal.',
  },
  return_too_large: {
    status: 422,
    message:
      'This return is larger than the 5 MB that the portal takes. Export the CSV files for the offline tool instead.',
  },
};
