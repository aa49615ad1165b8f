import {isPositive} from '../money.js';
import {matchesFields, matchesRange} from './listing.js';
import {matchesSearchAmount} from './searchAmount.js';
import {matchesSearchWords} from './searchWords.js';

const listSearchTexts = ({reference, voucherNumber, clientName, shares}) => [
  reference,
  voucherNumber,
  clientName,
  ...shares.map(share => share.invoiceNumber),
];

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
    (matchesSearchWords(listSearchTexts(receipt), filter.q) ||
      matchesSearchAmount([receipt.amount], filter.q)),
};
