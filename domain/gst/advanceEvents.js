import _ from 'lodash';
import {isAdvanceTaxed, subtractAdvanceUses} from '../ledger/advances.js';
import {isStanding, isUndoneInLaterReturn} from '../ledger/allocations.js';
import {hasAmounts, negateAmounts} from './gstr1/amounts.js';
import {getMonth, getReturnPeriod} from './periods.js';

const TAX_FIELDS = ['taxable', 'cgst', 'sgst', 'igst'];

/** True for a receipt that was voided before its return was filed, so that no return has its tax. */
export const isVoucherCancelled = ({returnDate, voidReturnDate}) =>
  voidReturnDate === returnDate;

const selectDeclaredUses = allocations =>
  _.filter(allocations, 'advanceUse').filter(
    use => isStanding(use) || isUndoneInLaterReturn(use),
  );

/**
 * Lists what has happened to the tax of `advance`, a receipt with its `allocations`. An event's
 * `kind` is received, applied, refunded, unapplied or voided, and its `date` picks its return.
 */
export function listAdvanceEvents(advance) {
  const {voucher, returnDate, voidReturnDate, allocations} = advance;
  if (isVoucherCancelled(advance) || !isAdvanceTaxed(voucher)) {
    return [];
  }
  const buildEvent = (kind, date, amounts) => ({
    ..._.pick(voucher, [
      'gstRate',
      'placeOfSupply',
      'taxTreatment',
      'supplyType',
    ]),
    ..._.pick(amounts, TAX_FIELDS),
    ...amounts.inr,
    kind,
    date,
    receiptId: advance.id,
    voucherNumber: advance.voucherNumber,
    buyerName: voucher.buyer.name,
    buyerGstin: voucher.buyer.gstin,
    receivedDate: returnDate,
  });
  const uses = selectDeclaredUses(allocations);
  const [unappliedUses, keptUses] = _.partition(uses, {voidKind: 'unapply'});

  return _.compact([
    buildEvent('received', returnDate, voucher),
    ...uses.map(use =>
      buildEvent(
        use.kind === 'refund' ? 'refunded' : 'applied',
        use.returnDate,
        use.advanceUse,
      ),
    ),
    ...unappliedUses.map(use =>
      buildEvent('unapplied', use.voidReturnDate, use.advanceUse),
    ),
    voidReturnDate &&
      buildEvent(
        'voided',
        voidReturnDate,
        subtractAdvanceUses(voucher, keptUses),
      ),
  ]).filter(event => event.gstRate !== '0' && hasAmounts(event));
}

/**
 * Places an event in its return, whose `returnKind` is month or quarter: in `at`, in `txpd`, or in
 * `reclaimable`, which no return nets. Within `at`, a use of that period's advance counts negatively.
 */
export function placeAdvanceEvent(event, returnKind) {
  const {kind, date, receivedDate} = event;
  const {from} = getReturnPeriod(returnKind, date);
  if (kind === 'received' || kind === 'unapplied') {
    return {...event, section: 'at'};
  }
  if (kind !== 'voided' && receivedDate >= from) {
    return {...negateAmounts(event), section: 'at'};
  }
  return {...event, section: kind === 'applied' ? 'txpd' : 'reclaimable'};
}

/** True if voiding `receipt`, with its `items`, on its own date would change a filed return. */
export const isInFiledReturn = ({returnDate, items = []}, filedMonths) =>
  _.compact([
    returnDate,
    ...selectDeclaredUses(items).flatMap(use => [
      use.returnDate,
      use.voidReturnDate,
    ]),
  ]).some(date => filedMonths.includes(getMonth(date)));
