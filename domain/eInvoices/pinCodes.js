// The first three digits of each state's PIN codes, as the portal checks them. Ranges are inclusive.
const PREFIX_RANGES_BY_STATE = {
  '01': [[180, 194]],
  '02': [[171, 177]],
  '03': [[140, 160]],
  '04': [[160, 160]],
  '05': [[244, 263]],
  '06': [[121, 136]],
  '07': [[110, 110]],
  '08': [[301, 345]],
  '09': [[201, 285]],
  10: [[800, 855]],
  11: [[737, 737]],
  12: [[790, 792]],
  13: [[797, 798]],
  14: [[795, 795]],
  15: [[796, 796]],
  16: [[799, 799]],
  17: [[793, 794]],
  18: [[781, 788]],
  19: [[700, 743]],
  20: [[813, 835]],
  21: [[751, 770]],
  22: [[490, 497]],
  23: [[450, 488]],
  24: [[360, 396]],
  26: [
    [362, 362],
    [396, 396],
  ],
  27: [[400, 445]],
  29: [[560, 591]],
  30: [[403, 403]],
  31: [[682, 682]],
  32: [[670, 695]],
  33: [[600, 643]],
  34: [
    [533, 533],
    [605, 609],
    [673, 673],
  ],
  35: [[744, 744]],
  36: [[500, 509]],
  37: [[500, 535]],
  38: [[194, 194]],
};

export const isPinCode = text => /^[1-9]\d{5}$/.test(text);

/** A state without ranges, such as Other Territory, takes any PIN code. */
export function isPinCodeOfState({pinCode, stateCode}) {
  if (!isPinCode(pinCode)) {
    return false;
  }
  const prefix = Number(pinCode.slice(0, 3));
  const ranges = PREFIX_RANGES_BY_STATE[stateCode];
  return !ranges || ranges.some(([min, max]) => prefix >= min && prefix <= max);
}
