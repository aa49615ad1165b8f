import _ from 'lodash';
import {getFinancialYear, getMonthRange, splitDate} from '../calendar.js';
import {isOverseas, isZeroRatedClient} from '../clients.js';
import {getTaxTreatment} from '../documents/totals.js';
import {Refusal} from '../refusals/index.js';
import {FOREIGN_STATE_CODE} from './states.js';

const LUT_YEAR_START_MONTH = 4;

const SUPPLY_TYPES_BY_CATEGORY = {
  domestic: 'domestic',
  sez: 'sez',
  overseas: 'export',
};

export const ZERO_RATED_OPTIONS = ['lut', 'igst_billed', 'igst_borne'];

export const SUPPLY_TYPES = Object.values(SUPPLY_TYPES_BY_CATEGORY);

/** An ordinary supply has none of these: its `taxOption` is null. */
export const TAX_OPTIONS = [...ZERO_RATED_OPTIONS, 'reverse_charge'];

/** The fields of a client that `resolveSupply` reads. */
export const CLIENT_SUPPLY_FIELDS = [
  'stateCode',
  'gstin',
  'gstCategory',
  'currency',
];

export const isExport = ({supplyType}) => supplyType === 'export';

export const isZeroRated = ({supplyType}) =>
  supplyType === 'export' || supplyType === 'sez';

export const isUnderLut = ({taxOption}) => taxOption === 'lut';

export const isTaxBorne = ({taxOption}) => taxOption === 'igst_borne';

export const isReverseCharge = ({taxOption}) => taxOption === 'reverse_charge';

/** Lists the values that `taxOption` can take, the default first. */
export function listTaxOptions({organisation, client}) {
  if (!organisation.gstin) {
    return [null];
  }
  if (isZeroRatedClient(client)) {
    return ZERO_RATED_OPTIONS;
  }
  return client.gstin ? [null, 'reverse_charge'] : [null];
}

const isPlaceAllowed = (placeOfSupply, client) =>
  (placeOfSupply === FOREIGN_STATE_CODE) === isOverseas(client);

/**
 * Returns how a supply to `client` is taxed. A choice that is blank or does not suit the
 * client, as one copied from an older document may not, gives way to the default.
 */
export function resolveSupply(choices, {organisation, client}) {
  const taxOptions = listTaxOptions({organisation, client});
  const placeOfSupply =
    choices.placeOfSupply && isPlaceAllowed(choices.placeOfSupply, client)
      ? choices.placeOfSupply
      : client.stateCode;
  return {
    currency: client.currency,
    supplyType: SUPPLY_TYPES_BY_CATEGORY[client.gstCategory],
    placeOfSupply,
    // An SEZ counts as outside the seller's state (IGST Act, section 7(5)).
    taxTreatment: getTaxTreatment(
      organisation,
      isZeroRatedClient(client) ? FOREIGN_STATE_CODE : placeOfSupply,
    ),
    taxOption: taxOptions.includes(choices.taxOption)
      ? choices.taxOption
      : taxOptions[0],
  };
}

/** Refuses a requested choice that `resolveSupply` would replace. `fieldPrefix` is the path to `choices`. */
export function assertSupplyChoices(choices, parties, fieldPrefix = '') {
  const {placeOfSupply, taxOption} = choices;
  const {organisation, client} = parties;
  if (placeOfSupply && !isPlaceAllowed(placeOfSupply, client)) {
    throw new Refusal(
      'place_of_supply_unavailable',
      {},
      {field: `${fieldPrefix}placeOfSupply`},
    );
  }
  if (taxOption && !listTaxOptions(parties).includes(taxOption)) {
    const code = isReverseCharge(choices)
      ? 'reverse_charge_unavailable'
      : 'zero_rating_unavailable';
    throw new Refusal(
      organisation.gstin ? code : 'tax_option_requires_gstin',
      {name: client.name},
      {field: `${fieldPrefix}taxOption`},
    );
  }
}

/** Returns a label such as `26-27`, whenever the organisation's own year starts. */
export const getLutYear = date =>
  getFinancialYear(date, LUT_YEAR_START_MONTH).label;

/** `seller` is the organisation, or a frozen copy of it. */
export const findLutNumber = (seller, date) =>
  seller.lutNumbers[getLutYear(date)] ?? null;

/** Lists the years that have an LUT, this year, and from January the next, which can be filed ahead. */
export const listLutYears = ({lutNumbers}, today) =>
  _.union(
    Object.keys(lutNumbers),
    [today, getMonthRange(today, 3).from].map(getLutYear),
  );

/** `supply` is `{taxOption, date}`. */
export const lacksLut = (supply, organisation) =>
  isUnderLut(supply) && !findLutNumber(organisation, supply.date);

export function assertLutHeld(supply, organisation, field = 'taxOption') {
  if (lacksLut(supply, organisation)) {
    throw new Refusal('lut_missing', {year: getLutYear(supply.date)}, {field});
  }
}

/** True throughout April, until the new year's LUT is entered. */
export const isLutRenewalDue = (organisation, today) =>
  Boolean(organisation.gstin) &&
  splitDate(today).month === LUT_YEAR_START_MONTH &&
  !findLutNumber(organisation, today);
