import {adjustmentListing} from '@kaambahi/domain/listings/adjustments';
import {selectPage} from './table.js';

export function createAdjustmentStores(getTable) {
  const adjustments = getTable('adjustments');
  const getDocumentField = (id, field) =>
    getTable('documents').find({id})?.[field] ?? null;
  const listAdjustments = match =>
    adjustments.list(match).map(row => ({
      ...row,
      invoiceNumber: getDocumentField(row.invoiceId, 'number'),
      creditNoteNumber: getDocumentField(row.creditNoteId, 'number'),
      originalInvoiceId: getDocumentField(
        row.creditNoteId,
        'originalInvoiceId',
      ),
    }));

  return {
    adjustments: {
      find: (orgId, id) => listAdjustments({orgId, id})[0] ?? null,
      list: (orgId, filter) =>
        selectPage(adjustmentListing, listAdjustments({orgId}), filter),
      listActiveByCreditNote: (orgId, creditNoteId) =>
        listAdjustments({orgId, creditNoteId, voidedAt: null}),
      insert: adjustments.insert,
      saveVoid: ({id, voidedAt, voidReason}) =>
        adjustments.update({id}, {voidedAt, voidReason}),
    },
  };
}
