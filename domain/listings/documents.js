import {isCreditable} from '../creditNotes/credit.js';
import {isNotSent} from '../documents/sending.js';
import {getListedStatus} from '../documents/status.js';
import {isPositive} from '../money.js';
import {matchesFields, matchesRange} from './listing.js';
import {matchesSearchAmount} from './searchAmount.js';
import {matchesSearchWords} from './searchWords.js';

export const documentListing = {
  sortFields: ['date', 'id'],
  sortOrder: 'desc',
  matchesFilter: (document, filter) =>
    matchesFields(document, filter, [
      'type',
      'clientId',
      'projectId',
      'recurringId',
      'sourceQuoteId',
      'originalInvoiceId',
      'supplyType',
      'validUntil',
      'overdue',
    ]) &&
    (!filter.status || filter.status === getListedStatus(document)) &&
    (filter.unpaid === undefined ||
      filter.unpaid === isPositive(document.balance)) &&
    (filter.hasUnusedCredit === undefined ||
      filter.hasUnusedCredit === isPositive(document.unusedCredit)) &&
    (filter.creditable === undefined ||
      filter.creditable === isCreditable(document)) &&
    (filter.notSent === undefined || filter.notSent === isNotSent(document)) &&
    matchesRange(document.date, filter.from, filter.to) &&
    matchesRange(document.dueDate, filter.dueFrom, filter.dueTo) &&
    (matchesSearchWords(
      [document.number, document.clientName, document.poNumber, document.title],
      filter.q,
    ) ||
      matchesSearchAmount([document.total, document.balance], filter.q)),
};
