import {allocationListing} from '@kaambahi/domain/listings/allocations';
import _ from 'lodash';
import {selectPage} from './table.js';

export function createAllocationStores(getTable) {
  const allocations = getTable('allocations');

  function listAllocations(match) {
    const documentsById = _.keyBy(getTable('documents').list(), 'id');
    const getDocumentField = (id, field) => documentsById[id]?.[field] ?? null;
    return allocations.list(match).map(row => ({
      ...row,
      invoiceNumber: getDocumentField(row.invoiceId, 'number'),
      creditNoteNumber: getDocumentField(row.creditNoteId, 'number'),
      originalInvoiceId: getDocumentField(
        row.creditNoteId,
        'originalInvoiceId',
      ),
      clientName: getTable('clients').find({id: row.clientId}).name,
    }));
  }

  return {
    allocations: {
      find: (orgId, id) => listAllocations({orgId, id})[0] ?? null,
      list: (orgId, filter) =>
        selectPage(allocationListing, listAllocations({orgId}), filter),
      listByReceipts: (orgId, receiptIds) =>
        receiptIds.flatMap(receiptId => listAllocations({orgId, receiptId})),
      listActive: orgId => _.sortBy(listAllocations({orgId}), 'id'),
      insertMany: rows => rows.forEach(allocations.insert),
      saveVoid: allocation =>
        allocations.update({id: allocation.id}, allocation),
    },
  };
}
