import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {createQuery} from '../cache/queries';
import {sendWrite} from '../cache/requests';

// Every adjustment changes a document's balance or unused credit.
const sendDocumentWrite = request => sendWrite(['documents'], request);

export const documentAdjustments = createQuery({
  name: 'documentAdjustments',
  dependsOn: ['documents', 'payments'],
  request: (services, filter) =>
    services.adjustments.list({...filter, limit: MAX_PAGE_SIZE}),
});

export const creditActions = {
  issueCreditNote: (invoiceId, fields) =>
    sendDocumentWrite(({creditNotes}) => creditNotes.issue(invoiceId, fields)),
  cancelCreditNote: (id, reason) =>
    sendDocumentWrite(({creditNotes}) => creditNotes.cancel(id, reason)),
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
  voidAdjustment: (id, reason) =>
    sendDocumentWrite(({adjustments}) => adjustments.void(id, reason)),
};
