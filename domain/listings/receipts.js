import {isPositive} from '../money.js';
import {matchesFields, matchesRange, matchesSearch} from './listing.js';

export const receiptListing = {
  sortFields: ['date', 'id'],
  sortOrder: 'desc',
  matchesFilter: (receipt, filter) =>
    matchesFields(receipt, filter, ['clientId']) &&
    (filter.unapplied === undefined ||
      filter.unapplied === isPositive(receipt.unapplied)) &&
    (filter.advance === undefined ||
      filter.advance === Boolean(receipt.voucherNumber)) &&
    matchesRange(receipt.date, filter.from, filter.to) &&
    matchesSearch(
      [
        receipt.reference,
        receipt.voucherNumber,
        receipt.clientName,
        ...receipt.shares.map(share => share.invoiceNumber),
      ],
      filter.q,
    ),
};
