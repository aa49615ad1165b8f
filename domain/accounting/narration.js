import _ from 'lodash';
import {isForeign} from '../currencies.js';
import {formatDate} from '../dateFormats.js';
import {formatAmount, isZero} from '../money.js';
import {listSettledBills} from './lines.js';

const KIND_LABELS = {
  invoice: 'Invoice',
  credit_note: 'Credit note',
  receipt: 'Receipt',
  tds: 'TDS',
  application: 'Money applied',
  credit: 'Credit applied',
  refund: 'Refund',
  write_off: 'Write-off',
};

export const ADVANCE_EVENT_LABELS = {
  received: 'Received',
  applied: 'Applied',
  refunded: 'Refunded',
  unapplied: 'Unapplied',
  refund_voided: 'Refund undone',
  voided: 'Voided',
};

/** Repeats the number, because Tally's automatic numbering discards a voucher's own. */
export function formatNarration(voucher) {
  const {kind, number, reference, currency, amount, reversedDate, event} =
    voucher;
  if (event) {
    return `GST on advance ${event.voucherNumber}; ${event.buyerName}; ${ADVANCE_EVENT_LABELS[event.kind]}`;
  }
  const bills = listSettledBills(voucher);
  return _.compact([
    reversedDate && `Reversal of an entry of ${formatDate(reversedDate)}`,
    _.compact([KIND_LABELS[kind], number]).join(' '),
    isForeign(voucher) &&
      !isZero(amount) &&
      `${currency} ${formatAmount(amount, currency)}`,
    reference && `Ref. ${reference}`,
    bills.length > 0 && `Against ${bills.join(', ')}`,
  ]).join('; ');
}
