import _ from 'lodash';
import {isAdvanceTaxed, subtractAdvanceUses} from '../ledger/advances.js';
import {isStanding, isUndoneInLaterReturn} from '../ledger/allocations.js';
import {hasAmounts, negateAmounts} from './gstr1/amounts.js';
import {getReturnPeriod, isDateLocked} from './periods.js';

const TAX_FIELDS = ['taxable', 'cgst', 'sgst', 'igst'];
const USE_KINDS = {payment: 'applied', refund: 'refunded'};
const UNDONE_USE_KINDS = {payment: 'unapplied', refund: 'refund_voided'};

/** True for a receipt or refund that was voided before its month was locked, so that no return has its tax. */
export const isVoucherCancelled = ({returnDate, voidReturnDate}) =>
  voidReturnDate === returnDate;

const selectDeclaredUses = allocations =>
  _.filter(allocations, 'advanceUse').filter(
    use => isStanding(use) || isUndoneInLaterReturn(use),
  );

/**
 * Lists what has happened to `advance`, a receipt with its `allocations`. An event's
 * `kind` is received, applied, refunded, unapplied, refund_voided or voided, and its `date` picks its return.
 */
export function listAdvanceMovements(advance) {
  const {voucher, returnDate, voidReturnDate, allocations} = advance;
  if (isVoucherCancelled(advance)) {
    return [];
  }
  const buildEvent = (kind, date, amounts) => ({
    ..._.pick(voucher, [
      'gstRate',
      'placeOfSupply',
      'taxTreatment',
      'supplyType',
      'taxOption',
    ]),
    ..._.pick(amounts, TAX_FIELDS),
    ...amounts.inr,
    kind,
    date,
    recordId: advance.id,
    receiptId: advance.id,
    voucherNumber: advance.voucherNumber,
    buyerName: voucher.buyer.name,
    buyerGstin: voucher.buyer.gstin,
    receivedDate: returnDate,
  });
  const uses = selectDeclaredUses(allocations);
  const [undoneUses, keptUses] = _.partition(uses, ({voidKind}) =>
    ['unapply', 'void'].includes(voidKind),
  );
  const buildUseEvent = (use, kind, date) => ({
    ...buildEvent(kind, date, use.advanceUse),
    recordId: use.id,
    useDate: use.returnDate,
  });

  return _.compact([
    buildEvent('received', returnDate, voucher),
    ...uses.map(use => buildUseEvent(use, USE_KINDS[use.kind], use.returnDate)),
    ...undoneUses.map(use =>
      buildUseEvent(use, UNDONE_USE_KINDS[use.kind], use.voidReturnDate),
    ),
    voidReturnDate &&
      buildEvent(
        'voided',
        voidReturnDate,
        subtractAdvanceUses(voucher, keptUses),
      ),
  ]).filter(hasAmounts);
}

export const isEventTaxed = event =>
  isAdvanceTaxed(event) && event.gstRate !== '0';

/** Lists those movements of `advance` on which the seller owes tax. */
export const listAdvanceEvents = advance =>
  listAdvanceMovements(advance).filter(isEventTaxed);

/**
 * Places an event in its return, whose `returnKind` is month or quarter: in `at`, in `txpd`, or in
 * `reclaimable`, which no return nets. Within `at`, a use of that period's advance counts negatively.
 */
export function placeAdvanceEvent(event, returnKind) {
  const {kind, useDate, receivedDate} = event;
  if (kind === 'refund_voided') {
    const refund = placeAdvanceEvent({...event, kind: 'refunded'}, returnKind);
    return {...negateAmounts(refund), kind};
  }
  if (kind === 'received' || kind === 'unapplied') {
    return {...event, section: 'at'};
  }
  if (useDate && receivedDate >= getReturnPeriod(returnKind, useDate).from) {
    return {...negateAmounts(event), section: 'at'};
  }
  return {...event, section: kind === 'applied' ? 'txpd' : 'reclaimable'};
}

/** True if voiding `receipt`, with its uses, on its own date would change the return of a locked month. */
export const isInLockedReturn = (
  {returnDate, items = [], refunds = []},
  locks,
) =>
  _.compact([
    returnDate,
    ...selectDeclaredUses([...items, ...refunds]).flatMap(use => [
      use.returnDate,
      use.voidReturnDate,
    ]),
  ]).some(date => isDateLocked(date, locks));
