import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {createQuery} from '../cache/queries';
import {sendWrite} from '../cache/requests';

// An adjustment changes a document's balance or unused credit, or a receipt.
const sendDocumentWrite = request =>
  sendWrite(['documents', 'payments'], request);

async function listAllAdjustments(services, filter) {
  const {items, next} = await services.adjustments.list({
    ...filter,
    limit: MAX_PAGE_SIZE,
  });
  return next
    ? [
        ...items,
        ...(await listAllAdjustments(services, {...filter, after: next})),
      ]
    : items;
}

export const documentAdjustments = createQuery({
  name: 'documentAdjustments',
  dependsOn: ['documents', 'payments'],
  request: listAllAdjustments,
});

export const creditActions = {
  issueCreditNote: (invoiceId, fields) =>
    sendDocumentWrite(({creditNotes}) => creditNotes.issue(invoiceId, fields)),
  cancelCreditNote: (id, fields) =>
    sendDocumentWrite(({creditNotes}) => creditNotes.cancel(id, fields)),
  applyCredit: (noteId, fields) =>
    sendDocumentWrite(({adjustments}) =>
      adjustments.applyCredit(noteId, fields),
    ),
  refundCredit: (noteId, fields) =>
    sendDocumentWrite(({adjustments}) => adjustments.refund(noteId, fields)),
  writeOffBalance: (invoiceId, fields) =>
    sendDocumentWrite(({adjustments}) =>
      adjustments.writeOff(invoiceId, fields),
    ),
  recordTds: (invoiceId, fields) =>
    sendDocumentWrite(({adjustments}) =>
      adjustments.recordTds(invoiceId, fields),
    ),
  voidAdjustment: (id, reason) =>
    sendDocumentWrite(({adjustments}) => adjustments.void(id, reason)),
};
