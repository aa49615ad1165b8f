export const STATE_NAMES = {
  '01': 'Jammu and Kashmir',
  '02': 'Himachal Pradesh',
  '03': 'Punjab',
  '04': 'Chandigarh',
  '05': 'Uttarakhand',
  '06': 'Haryana',
  '07': 'Delhi',
  '08': 'Rajasthan',
  '09': 'Uttar Pradesh',
  10: 'Bihar',
  11: 'Sikkim',
  12: 'Arunachal Pradesh',
  13: 'Nagaland',
  14: 'Manipur',
  15: 'Mizoram',
  16: 'Tripura',
  17: 'Meghalaya',
  18: 'Assam',
  19: 'West Bengal',
  20: 'Jharkhand',
  21: 'Odisha',
  22: 'Chhattisgarh',
  23: 'Madhya Pradesh',
  24: 'Gujarat',
  26: 'Dadra and Nagar Haveli and Daman and Diu',
  27: 'Maharashtra',
  29: 'Karnataka',
  30: 'Goa',
  31: 'Lakshadweep',
  32: 'Kerala',
  33: 'Tamil Nadu',
  34: 'Puducherry',
  35: 'Andaman and Nicobar Islands',
  36: 'Telangana',
  37: 'Andhra Pradesh',
  38: 'Ladakh',
  97: 'Other Territory',
};

export const STATE_CODES = Object.keys(STATE_NAMES).sort();

// Union territories without a legislature levy UTGST instead of SGST.
const UTGST_STATE_CODES = ['04', '26', '31', '35', '38', '97'];

export const getStateTaxLabel = stateCode =>
  UTGST_STATE_CODES.includes(stateCode) ? 'UTGST' : 'SGST';

/** The portal's state code for an export, and so for a client abroad. */
export const FOREIGN_STATE_CODE = '96';

/** Formats `29` as `Karnataka (29)`. */
export const formatState = stateCode =>
  `${stateCode === FOREIGN_STATE_CODE ? 'Outside India' : STATE_NAMES[stateCode]} (${stateCode})`;
