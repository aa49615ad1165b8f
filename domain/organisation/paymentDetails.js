/** The fields that tell a client where to pay. */
export const PAYMENT_DETAIL_FIELDS = [
  'upiId',
  'bankName',
  'bankAccountName',
  'bankAccountNumber',
  'bankIfsc',
  'bankSwift',
  'foreignPaymentDetails',
];

/** Returns a `{field, from, to}` for each of them that differs. */
export const listPaymentDetailChanges = (previous, organisation) =>
  PAYMENT_DETAIL_FIELDS.map(field => ({
    field,
    from: previous[field],
    to: organisation[field],
  })).filter(({from, to}) => from !== to);
