/**
 * Unit quantity codes. Each has its name as the portal spells it, followed by
 * other ways in which people type the unit.
 */
const UNIT_SPELLINGS = {
  BAG: ['BAGS'],
  BAL: ['BALE'],
  BDL: ['BUNDLES'],
  BKL: ['BUCKLES'],
  BOU: ['BILLION OF UNITS'],
  BOX: ['BOX', 'boxes'],
  BTL: ['BOTTLES'],
  BUN: ['BUNCHES', 'bunch'],
  CAN: ['CANS'],
  CBM: ['CUBIC METERS', 'cu m', 'm3'],
  CCM: ['CUBIC CENTIMETERS', 'cc', 'cm3'],
  CMS: ['CENTIMETERS', 'cm'],
  CTN: ['CARTONS'],
  DOZ: ['DOZENS', 'dz', 'dzn'],
  DRM: ['DRUMS'],
  GGK: ['GREAT GROSS'],
  GMS: ['GRAMMES', 'gram', 'g', 'gm', 'gr'],
  GRS: ['GROSS'],
  GYD: ['GROSS YARDS'],
  KGS: ['KILOGRAMS', 'kilo', 'kg'],
  KLR: ['KILOLITRE', 'kl'],
  KME: ['KILOMETRE', 'km'],
  LTR: ['LITRES', 'l', 'lt'],
  MLT: ['MILILITRE', 'millilitre', 'ml'],
  MTR: ['METERS', 'm'],
  MTS: ['METRIC TON', 'metric tonne', 'mt'],
  NOS: ['NUMBERS', 'no', 'each', 'ea'],
  OTH: ['OTHERS'],
  PAC: ['PACKS', 'packet', 'pkt'],
  PCS: ['PIECES', 'pc'],
  PRS: ['PAIRS'],
  QTL: ['QUINTAL'],
  ROL: ['ROLLS'],
  SET: ['SETS'],
  SQF: ['SQUARE FEET', 'square foot', 'sq ft', 'sft', 'ft2'],
  SQM: ['SQUARE METERS', 'sq mtr', 'm2'],
  SQY: ['SQUARE YARDS', 'sq yd'],
  TBS: ['TABLETS'],
  TGM: ['TEN GROSS'],
  THD: ['THOUSANDS'],
  TON: ['TONNES'],
  TUB: ['TUBES'],
  UGS: ['US GALLONS'],
  UNT: ['UNITS'],
  YDS: ['YARDS'],
};

export const SERVICE_UQC = 'NA';
export const SERVICE_HSN_PREFIX = '99';

// Ignores case, punctuation, superscripts and the -re or -er spelling.
const normaliseUnit = unit =>
  unit
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace('tre', 'ter');

const removePlural = name => name.replace(/s$/i, '');

const UQC_BY_UNIT = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([uqc, spellings]) =>
    [uqc, ...spellings.map(removePlural)].map(spelling => [
      normaliseUnit(spelling),
      uqc,
    ]),
  ),
);

/** Returns the code of a line's unit: `NA` for a service, and `OTH` for an unlisted unit. */
export function getUqc({hsnSac, unit}) {
  if (hsnSac?.startsWith(SERVICE_HSN_PREFIX)) {
    return SERVICE_UQC;
  }
  const name = normaliseUnit(unit ?? '');
  return UQC_BY_UNIT.get(name) ?? UQC_BY_UNIT.get(removePlural(name)) ?? 'OTH';
}

/** Formats `KGS` as `KGS-KILOGRAMS`. */
export const formatUqc = uqc =>
  uqc === SERVICE_UQC ? uqc : `${uqc}-${UNIT_SPELLINGS[uqc][0]}`;
