import {snapshotParties} from '@kaambahi/domain/documents/parties';
import {getReceiptFileName} from '@kaambahi/domain/print/fileName';
import {renderReceiptPdf} from '@kaambahi/domain/print/receipt';
import _ from 'lodash';
import {findMediaByUrl, PDF_TYPE} from '../media.js';
import {requireRecord} from '../records.js';
import {getReceipt} from './reading.js';

/** A voucher prints the parties that it froze, and a plain receipt their current details. */
export const getReceiptParties = async ({store, orgId}, {voucher, clientId}) =>
  voucher ??
  snapshotParties(
    await store.organisations.find(orgId),
    await store.clients.find(orgId, clientId),
  );

async function buildPdfFile(context, receipt, refund) {
  const {seller, buyer} = await getReceiptParties(context, receipt);
  const logo =
    seller.logoUrl && (await findMediaByUrl(context, seller.logoUrl)).bytes;
  const {fonts} = context;
  return {
    name: getReceiptFileName(receipt, refund),
    contentType: PDF_TYPE,
    bytes: await renderReceiptPdf({
      receipt,
      refund,
      seller,
      buyer,
      logo,
      fonts,
    }),
  };
}

/** Returns `{receipt, refund}`. `refundId` must name one of the receipt's refund vouchers. */
export async function loadPrintedReceipt(context, {id, refundId}) {
  const receipt = await getReceipt(context, {id});
  const vouchers = _.filter(receipt.refunds, 'voucherNumber');
  return {
    receipt,
    refund: refundId ? requireRecord(_.find(vouchers, {id: refundId})) : null,
  };
}

export async function getReceiptPdf(context, ids) {
  const {receipt, refund} = await loadPrintedReceipt(context, ids);
  return buildPdfFile(context, receipt, refund);
}
