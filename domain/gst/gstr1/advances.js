import _ from 'lodash';
import {matchesRange} from '../../listings/listing.js';
import {
  isVoucherCancelled,
  listAdvanceEvents,
  placeAdvanceEvent,
} from '../advanceEvents.js';
import {isExport} from '../supply.js';
import {negateAmounts, sumNetRows} from './amounts.js';

const ROW_FIELDS = ['placeOfSupply', 'taxTreatment', 'gstRate'];

const isInPeriod = (date, {from, to}) =>
  date !== null && matchesRange(date, from, to);

/** Lists the tax events of `advances` in `period`, each with its `section`. */
export const listPeriodEvents = (advances, period) =>
  advances
    .flatMap(listAdvanceEvents)
    .filter(({date}) => isInPeriod(date, period))
    .map(event =>
      placeAdvanceEvent(event, period.isQuarterly ? 'quarter' : period.kind),
    );

/**
 * Returns the sums `at` and `txpd`, the signed `advanceEvents` behind them, and what the accountant must
 * settle: the `reclaimable` events, and the net `exportAdvances`, for which the portal's schema allows no place of supply.
 */
export function buildAdvanceSections(advances, period) {
  const {
    at = [],
    txpd = [],
    reclaimable = [],
  } = _.groupBy(listPeriodEvents(advances, period), 'section');
  const advanceEvents = [...at, ...txpd.map(negateAmounts)];
  return {
    advanceEvents,
    at: sumNetRows(_.reject(at, isExport), ROW_FIELDS),
    txpd: sumNetRows(_.reject(txpd, isExport), ROW_FIELDS),
    exportAdvances: sumNetRows(advanceEvents.filter(isExport), ROW_FIELDS),
    reclaimable,
  };
}

/** Lists the period's receipt and refund vouchers as `{type, number, status}`. */
export function listVouchers(advances, period) {
  const toVouchers = (records, type) =>
    records
      .filter(
        ({voucherNumber, returnDate}) =>
          voucherNumber && isInPeriod(returnDate, period),
      )
      .map(record => ({
        type,
        number: record.voucherNumber,
        status: isVoucherCancelled(record) ? 'cancelled' : 'issued',
      }));
  return [
    ...toVouchers(advances, 'receipt_voucher'),
    ...toVouchers(_.flatMap(advances, 'allocations'), 'refund_voucher'),
  ];
}

/** Counts every voucher, use and void that has touched the period. */
export function countAdvanceChanges(advances, period) {
  return advances
    .flatMap(advance => [
      advance,
      ..._.filter(advance.allocations, 'advanceUse'),
    ])
    .flatMap(({returnDate, voidReturnDate}) => [returnDate, voidReturnDate])
    .filter(date => isInPeriod(date, period)).length;
}
