import {isOpeningMoney} from '@kaambahi/domain/ledger/openingMoney';
import {getReferenceDigits} from '@kaambahi/domain/ledger/references';
import {matchesRange} from '@kaambahi/domain/listings/listing';
import {receiptListing} from '@kaambahi/domain/listings/receipts';
import _ from 'lodash';
import {selectPage} from './table.js';

const SHARE_FIELDS = ['id', 'invoiceId', 'amount', 'tds'];
const SUGGESTION_FIELDS = [
  'id',
  'clientId',
  'date',
  'reference',
  'bankReference',
  'bankLineId',
  'isWhole',
  'shares',
];
const STATE_FIELDS = [
  'amount',
  'receivedInr',
  'chargesInr',
  'unapplied',
  'unappliedInr',
  'certificateNumber',
  'bankLineId',
  'bankReference',
  'voidedAt',
  'voidReason',
  'voidDate',
  'voidReturnDate',
];

const listDigits = ({reference, bankReference}) =>
  [reference, bankReference].map(getReferenceDigits);

export function createReceiptStores(getTable) {
  const receipts = getTable('receipts');
  const allocations = getTable('allocations');

  const listShares = receiptId =>
    _.sortBy(
      allocations.list({receiptId, kind: 'payment', voidedAt: null}),
      'id',
    ).map(payment => ({
      ..._.pick(payment, SHARE_FIELDS),
      invoiceNumber: getTable('documents').find({id: payment.invoiceId}).number,
    }));

  const listReceipts = match =>
    _.sortBy(receipts.list(match), 'id').map(receipt => ({
      ...receipt,
      clientName: getTable('clients').find({id: receipt.clientId}).name,
      shares: listShares(receipt.id),
    }));

  const listSummaries = match =>
    listReceipts(match).map(receipt => _.omit(receipt, 'voucher'));

  const listStanding = match =>
    _.reject(listSummaries({...match, voidedAt: null}), isOpeningMoney);

  const listCandidates = (match, {from, to, referenceDigits}) =>
    _.sortBy(listStanding(match), 'date').filter(
      receipt =>
        (!receipt.bankLineId && matchesRange(receipt.date, from, to)) ||
        _.intersection(referenceDigits, listDigits(receipt)).length > 0,
    );

  return {
    receipts: {
      find: (orgId, id) => listReceipts({orgId, id})[0] ?? null,
      list: (orgId, filter) =>
        selectPage(receiptListing, listSummaries({orgId}), filter),
      listStandingByDigits: (orgId, clientId, digits) =>
        listStanding({orgId, clientId}).filter(receipt =>
          listDigits(receipt).includes(digits),
        ),
      listStandingByBankLines: (orgId, bankLineIds) =>
        bankLineIds.flatMap(bankLineId => listStanding({orgId, bankLineId})),
      listForMatching: (orgId, {clientId, ...filter}) =>
        listCandidates({orgId, clientId}, filter),
      listForSuggestions: (orgId, filter) =>
        listCandidates({orgId}, filter).map(receipt => ({
          ..._.pick(receipt, SUGGESTION_FIELDS),
          amount: receipt.receivedInr,
        })),
      // Returns more than the range needs, which its callers allow.
      listAdvances: orgId => _.filter(receipts.list({orgId}), 'returnDate'),
      listActive: orgId => _.sortBy(receipts.list({orgId}), ['date', 'id']),
      insert: receipts.insert,
      updateState: receipt =>
        receipts.update({id: receipt.id}, _.pick(receipt, STATE_FIELDS)),
    },
  };
}
