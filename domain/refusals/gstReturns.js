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
      '{{period}} has changed since this return was exported or shown. Check it and export it again.',
  },
  return_codes_missing: {
    status: 422,
    message:
      'The portal would refuse this file. First add the missing HSN or SAC for {{numbers}}.',
  },
  return_gstin_malformed: {
    status: 422,
    message:
      'The portal would refuse this file. First correct the client’s GSTIN on {{numbers}}, or export the CSV files.',
  },
  return_own_gstin_malformed: {
    status: 422,
    message:
      'The portal would refuse this file, because your GSTIN, {{gstin}}, is mistyped. An admin can correct it in Settings.',
  },
  return_codes_locked: {
    status: 409,
    message:
      'GSTR-1 for {{month}} is filed, so its codes cannot change until an admin unlocks it.',
  },
  return_code_changed: {
    status: 409,
    message:
      'Someone else has given line {{lineNumber}} of {{number}} the code {{hsnSac}}. Check it and try again.',
  },
  document_not_in_return: {
    status: 422,
    field: 'codes',
    message: 'Choose an issued invoice or credit note that is not cancelled.',
  },
  line_needs_no_code: {
    status: 422,
    field: 'codes',
    message:
      '{{number}} has no line {{lineNumber}} that lacks a complete code.',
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
