import _ from 'lodash';
import {METHOD_PHRASES} from './formats.js';

const MAX_LISTED_INVOICE_COUNT = 20;
const ENTRY_TITLES = {
  opening: 'Opening balance',
  invoice: 'Invoice',
  credit_note: 'Credit note',
  earlier_payment: 'Earlier payments, brought forward',
  earlier_credit: 'Credit brought forward',
  payment: 'Payment received',
  tds: 'TDS deducted',
  refund: 'Refund paid',
  write_off: 'Adjustment',
};

function formatInvoiceNumbers(numbers) {
  const listed = numbers.slice(0, MAX_LISTED_INVOICE_COUNT).join(', ');
  const unlistedCount = numbers.length - MAX_LISTED_INVOICE_COUNT;
  return unlistedCount > 0
    ? `Against ${listed} and ${unlistedCount} more`
    : `Against ${listed}`;
}

/** Returns the lines that describe a statement's entry, its title first. */
export function formatEntryLines({
  kind,
  number,
  method,
  reference,
  invoiceNumbers,
  isReversal,
}) {
  const title = _.compact([
    isReversal && 'Reversed:',
    ENTRY_TITLES[kind],
    number,
    METHOD_PHRASES[method],
  ]);
  return _.compact([
    title.join(' '),
    reference && `Ref. ${reference}`,
    !_.isEmpty(invoiceNumbers) && formatInvoiceNumbers(invoiceNumbers),
  ]);
}
