export const SUPPLY_REFUSALS = {
  lut_missing: {
    status: 422,
    field: 'taxOption',
    message:
      'There is no Letter of Undertaking (LUT) for {{year}}. An admin can add it in Settings, or you can choose IGST.',
  },
  zero_rating_unavailable: {
    status: 422,
    message:
      'This is only for exports and SEZ supplies, and {{name}} is neither abroad nor in an SEZ.',
  },
  reverse_charge_unavailable: {
    status: 422,
    message:
      'Reverse charge needs a client in India who has a GSTIN and is not in an SEZ.',
  },
  tax_option_requires_gstin: {
    status: 422,
    message: 'Your company has no GSTIN, so there is no GST to choose.',
  },
  place_of_supply_unavailable: {
    status: 422,
    message:
      'The place of supply is Outside India (96) for a client abroad, and a state for any other.',
  },
};
