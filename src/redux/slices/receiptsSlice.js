import _ from 'lodash';
import {receiptListing} from '@kaambahi/domain/listings/receipts';
import {getReceiptFileName} from '@kaambahi/domain/print/fileName';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {sendWrite} from '../cache/requests';
import {createResource} from '../cache/resource';

export const receipts = createResource({
  name: 'receipts',
  listing: receiptListing,
  cacheLimit: 150,
  dependsOn: ['payments', 'clients'],
  getWorkingSetFilters: member =>
    hasFinanceRole(member) ? [{limit: 50}, {unapplied: true, limit: 50}] : [],
  // A list row has no payments, refunds or voucher. Every change to them changes the row too.
  mergeListedRecord: (cached, listed) =>
    _.isEqual(_.pick(cached, Object.keys(listed)), listed) ? cached : listed,
});

// Every screen that shows money depends on `payments`.
const sendLedgerWrite = request =>
  sendWrite(['payments'], services => request(services.receipts));

export const receiptActions = {
  listTransferParts:
    (clientId, reference) => async (dispatch, getState, services) =>
      (await services.receipts.listByReference(clientId, reference)).items,
  recordReceipt: fields => sendLedgerWrite(service => service.create(fields)),
  applyReceipt: (id, fields) =>
    sendLedgerWrite(service => service.apply(id, fields)),
  refundReceipt: (id, fields) =>
    sendLedgerWrite(service => service.refund(id, fields)),
  saveCertificate: (id, fields) =>
    sendLedgerWrite(service => service.saveCertificate(id, fields)),
  voidReceipt: (id, reason) =>
    sendLedgerWrite(service => service.void(id, reason)),
};

export const downloadReceiptPdf =
  (receipt, refund) => async (dispatch, getState, services) => ({
    name: getReceiptFileName(receipt, refund),
    type: 'application/pdf',
    bytes: await services.receipts.getPdfBytes(receipt.id, refund?.id),
  });
