import {matchesRange} from '@kaambahi/domain/listings/listing';
import {subtractMoney, sumMoneyBy, ZERO} from '@kaambahi/domain/money';
import _ from 'lodash';
import {listWaitingAllocations} from './paymentReports.js';

const isImportUndone = (getTable, {importId}) =>
  Boolean(getTable('imports').find({id: importId})?.undoneAt);

export function addImportDetails(getTable, document) {
  const openings = getTable('allocations').list({
    invoiceId: document.id,
    kind: 'opening',
  });
  return {
    ...document,
    clientName: document.buyer.name,
    openingBalance: subtractMoney(
      document.total,
      sumMoneyBy(openings, 'amount'),
    ),
    isImportUndone: isImportUndone(getTable, document),
  };
}

const matchIds = (orgId, ids) => row =>
  row.orgId === orgId && ids.includes(row.id);

export function createImportedRecordStore(getTable) {
  const documents = getTable('documents');
  const receipts = getTable('receipts');
  const bankLines = getTable('bankLines');

  const listOpeningMoney = (orgId, importId) =>
    _.filter(receipts.list(_.pickBy({orgId, importId})), 'importId').map(
      receipt => ({
        ...receipt,
        clientName: getTable('clients').find({id: receipt.clientId}).name,
        isImportUndone: isImportUndone(getTable, receipt),
      }),
    );

  const listUses = receipt =>
    getTable('allocations')
      .list({receiptId: receipt.id, voidedAt: null})
      .map(use => ({
        ..._.pick(use, ['id', 'kind', 'receiptId']),
        ..._.pick(receipt, ['openingKind', 'reference', 'clientName']),
        amount: use.amountInr,
        date: use.returnDate,
        invoiceNumber: documents.find({id: use.invoiceId})?.number ?? null,
      }));

  return {
    listInvoices: (orgId, importId) =>
      _.reject(documents.list({orgId, importId}), {status: 'cancelled'}).map(
        invoice => ({
          ...addImportDetails(getTable, invoice),
          hasWaitingReport:
            listWaitingAllocations(getTable, {invoiceId: invoice.id}).length >
            0,
        }),
      ),
    cancelInvoices: (orgId, ids) =>
      documents.update(matchIds(orgId, ids), {
        status: 'cancelled',
        balance: ZERO,
        balanceInr: ZERO,
      }),
    listOpeningMoney,
    listOpeningUses: (orgId, {from, to}) =>
      _.sortBy(listOpeningMoney(orgId).flatMap(listUses), [
        'date',
        'id',
      ]).filter(({date}) => matchesRange(date, from, to)),
    listDeposits: (orgId, importId) =>
      bankLines.list({orgId, importId}).map(line => ({
        ...line,
        hasReceipts: Boolean(receipts.find({bankLineId: line.id})),
      })),
    removeDeposits: (orgId, ids) => bankLines.remove(matchIds(orgId, ids)),
  };
}
