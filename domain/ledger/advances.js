import Big from 'big.js';
import _ from 'lodash';
import {isForeign} from '../currencies.js';
import {snapshotParties} from '../documents/parties.js';
import {isTaxBilled} from '../documents/totals.js';
import {LAWFUL_GST_RATES} from '../gst/rates.js';
import {
  assertLutHeld,
  assertSupplyChoices,
  isTaxBorne,
  resolveSupply,
} from '../gst/supply.js';
import {
  addMoney,
  calculatePercentage,
  calculateShare,
  formatRupees,
  isGreater,
  roundMoney,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {isTaxed} from '../print/titles.js';
import {Refusal} from '../refusals/index.js';
import {assertTdsInRupees} from './tds.js';

export const DEFAULT_ADVANCE_GST_RATE = '18';

// The gross is `cash` plus `tds`, and also `taxable` plus the three taxes.
const ADVANCE_FIELDS = ['cash', 'tds', 'taxable', 'cgst', 'sgst', 'igst'];

export const getGrossAmount = ({cash, tds}) => addMoney(cash, tds);

function splitGrossAmount(gross, {tds, cgst, igst}) {
  return {
    cash: subtractMoney(gross, tds),
    tds,
    taxable: subtractMoney(gross, sumMoney([cgst, cgst, igst])),
    cgst,
    sgst: cgst,
    igst,
  };
}

/** True if the seller owes tax on the advance. */
export const isAdvanceTaxed = voucher =>
  isTaxBilled(voucher) || isTaxBorne(voucher);

/** Works any billed tax out of the gross, which includes it (CGST Rules, rule 35). */
export function calculateAdvance(terms) {
  const {tds, taxTreatment} = terms;
  const gstRate = isTaxBilled(terms) ? terms.gstRate : 0;
  const gross = getGrossAmount(terms);
  const tax = Big(gross).times(gstRate).div(Big(gstRate).plus(100));
  return splitGrossAmount(gross, {
    tds,
    cgst: taxTreatment === 'intra_state' ? roundMoney(tax.div(2)) : ZERO,
    igst: taxTreatment === 'inter_state' ? roundMoney(tax) : ZERO,
  });
}

/**
 * Returns the `{taxable, igst}` that a return takes, or null if they are the advance's own.
 * `cashInr` is the value of its cash. Only an inter-state supply is foreign or has its tax borne.
 */
export function calculateAdvanceInr(terms, cashInr) {
  if (!isForeign(terms) && !isTaxBorne(terms)) {
    return null;
  }
  const {taxable, igst} = calculateAdvance({...terms, cash: cashInr});
  return {
    taxable,
    igst: isTaxBorne(terms)
      ? calculatePercentage(taxable, terms.gstRate)
      : igst,
  };
}

/** TDS is deducted from the value, so the `cash` must at least cover the GST. */
function assertTdsWithinValue({cash, tds, taxable, gstRate}) {
  if (isGreater(tds, taxable)) {
    const maxTds = Big(cash).times(100).div(gstRate).round(0, Big.roundDown);
    throw new Refusal(
      'tds_exceeds_taxable',
      {maxTds: formatRupees(roundMoney(maxTds))},
      {field: 'onAccount.tds'},
    );
  }
}

/** Returns what the receipt voucher for an advance of `cash`, worth `cashInr`, freezes. */
export function buildVoucher({cash, cashInr, date}, onAccount, parties) {
  const {organisation, client} = parties;
  assertSupplyChoices(onAccount, parties, 'onAccount.');
  const terms = {
    ...resolveSupply(onAccount, parties),
    description: onAccount.description,
    gstRate: onAccount.gstRate ?? DEFAULT_ADVANCE_GST_RATE,
    cash,
    tds: onAccount.tds,
  };
  assertLutHeld({...terms, date}, organisation, 'onAccount.taxOption');
  assertTdsInRupees(terms, terms.tds, 'onAccount.tds');
  const inr = calculateAdvanceInr(terms, cashInr);
  const advance = {...terms, ...calculateAdvance(terms), ...(inr && {inr})};
  // A voucher is frozen, and the portal would reject its whole return.
  if (isTaxed(terms) && !LAWFUL_GST_RATES.includes(terms.gstRate)) {
    throw new Refusal('advance_rate_unlawful', {gstRate: terms.gstRate});
  }
  assertTdsWithinValue(advance);
  return {...advance, ...snapshotParties(organisation, client)};
}

const subtractUses = (amounts, uses) =>
  _.mapValues(amounts, (amount, field) =>
    subtractMoney(amount, sumMoneyBy(uses, field)),
  );

/** Returns the amounts of `voucher` that `allocations` leave. */
export function subtractAdvanceUses(voucher, allocations) {
  const uses = _.compact(_.map(allocations, 'advanceUse'));
  return {
    ...subtractUses(_.pick(voucher, ADVANCE_FIELDS), uses),
    ...(voucher.inr && {inr: subtractUses(voucher.inr, _.map(uses, 'inr'))}),
  };
}

/**
 * Takes `gross` from what is `left` of an advance, in proportion, so that the last
 * use takes exactly the rest. A refund passes `isCashOnly`.
 */
export function takeFromAdvance(left, gross, {isCashOnly = false} = {}) {
  const takeShare = amount =>
    calculateShare(amount, gross, getGrossAmount(left));
  return {
    ...splitGrossAmount(gross, {
      tds: isCashOnly ? ZERO : takeShare(left.tds),
      cgst: takeShare(left.cgst),
      igst: takeShare(left.igst),
    }),
    ...(left.inr && {inr: _.mapValues(left.inr, takeShare)}),
  };
}

/** Returns the TDS that a client who deducts `tdsRate` percent of the value withheld from `cash`. */
export function proposeAdvanceTds({cash, gstRate, tdsRate}) {
  const cashPercent = Big(100)
    .plus(gstRate)
    .minus(tdsRate ?? 0);
  return tdsRate && cashPercent.gt(0)
    ? roundMoney(Big(cash).times(tdsRate).div(cashPercent).round(0))
    : ZERO;
}
