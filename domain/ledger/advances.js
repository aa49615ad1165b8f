import Big from 'big.js';
import _ from 'lodash';
import {snapshotParties} from '../documents/parties.js';
import {getTaxTreatment} from '../documents/totals.js';
import {LAWFUL_GST_RATES} from '../gst/rates.js';
import {
  addMoney,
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

/** Works the tax out of the gross, which includes it (CGST Rules, rule 35). */
export function calculateAdvance({cash, tds, gstRate, taxTreatment}) {
  const gross = getGrossAmount({cash, tds});
  const tax = Big(gross).times(gstRate).div(Big(gstRate).plus(100));
  return splitGrossAmount(gross, {
    tds,
    cgst: taxTreatment === 'intra_state' ? roundMoney(tax.div(2)) : ZERO,
    igst: taxTreatment === 'inter_state' ? roundMoney(tax) : ZERO,
  });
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

/** Returns what the receipt voucher for an advance of `cash` freezes. */
export function buildVoucher(cash, onAccount, {organisation, client}) {
  const placeOfSupply = onAccount.placeOfSupply ?? client.stateCode;
  const terms = {
    description: onAccount.description,
    gstRate: onAccount.gstRate ?? DEFAULT_ADVANCE_GST_RATE,
    placeOfSupply,
    taxTreatment: getTaxTreatment(organisation, placeOfSupply),
  };
  const advance = {
    ...terms,
    ...calculateAdvance({...terms, cash, tds: onAccount.tds}),
  };
  // A voucher is frozen, and the portal would reject its whole return.
  if (isTaxed(terms) && !LAWFUL_GST_RATES.includes(terms.gstRate)) {
    throw new Refusal('advance_rate_unlawful', {gstRate: terms.gstRate});
  }
  assertTdsWithinValue(advance);
  return {...advance, ...snapshotParties(organisation, client)};
}

/** Returns the amounts of `voucher` that `allocations` leave. */
export function subtractAdvanceUses(voucher, allocations) {
  const uses = _.compact(_.map(allocations, 'advanceUse'));
  return Object.fromEntries(
    ADVANCE_FIELDS.map(field => [
      field,
      subtractMoney(voucher[field], sumMoneyBy(uses, field)),
    ]),
  );
}

/**
 * Takes `gross` from what is `left` of an advance, in proportion, so that the last
 * use takes exactly the rest. A refund passes `isCashOnly`.
 */
export function takeFromAdvance(left, gross, {isCashOnly = false} = {}) {
  const takeShare = amount =>
    roundMoney(Big(amount).times(gross).div(getGrossAmount(left)));
  return splitGrossAmount(gross, {
    tds: isCashOnly ? ZERO : takeShare(left.tds),
    cgst: takeShare(left.cgst),
    igst: takeShare(left.igst),
  });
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
