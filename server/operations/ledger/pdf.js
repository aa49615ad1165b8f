import {snapshotParties} from '@kaambahi/domain/documents/parties';
import {assertNotOpeningMoney} from '@kaambahi/domain/ledger/openingMoney';
import {getReceiptFileName} from '@kaambahi/domain/print/fileName';
import _ from 'lodash';
import {renderPdfFile} from '../pdfFiles.js';
import {requireRecord} from '../records.js';
import {getReceipt} from './reading.js';

/** A voucher prints the parties that it froze, and a plain receipt their current details. */
export const getReceiptParties = async ({store, orgId}, {voucher, clientId}) =>
  voucher ??
  snapshotParties(
    await store.organisations.find(orgId),
    await store.clients.find(orgId, clientId),
  );

/** Returns `{receipt, refund}`. `refundId` must name one of the receipt's refund vouchers. */
export async function loadPrintedReceipt(context, {id, refundId}) {
  const receipt = await getReceipt(context, {id});
  assertNotOpeningMoney(receipt);
  const vouchers = _.filter(receipt.refunds, 'voucherNumber');
  return {
    receipt,
    refund: refundId ? requireRecord(_.find(vouchers, {id: refundId})) : null,
  };
}

export async function getReceiptPdf(context, ids) {
  const {receipt, refund} = await loadPrintedReceipt(context, ids);
  const {seller, buyer} = await getReceiptParties(context, receipt);
  return renderPdfFile(context, {
    taskName: 'renderReceipt',
    fileName: getReceiptFileName(receipt, refund),
    content: {receipt, refund, seller, buyer},
    logoUrl: seller.logoUrl,
    signatureUrl: seller.signatureUrl,
  });
}
