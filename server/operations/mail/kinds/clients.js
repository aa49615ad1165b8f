import {assertCanEmail} from '@kaambahi/domain/emails';
import {assertReceiptStanding} from '@kaambahi/domain/ledger/onAccount';
import {
  composeDocumentMail,
  composeMessageMail,
  composeReceiptMail,
} from '../../../mail/clientMails.js';
import {lockDocument} from '../../documents/reading.js';
import {getReceiptParties, loadPrintedReceipt} from '../../ledger/pdf.js';
import {getPaymentUrl} from '../paymentUrl.js';

export const documentKind = {
  isToClient: true,
  async compose(context, {documentId, message}) {
    const document = await lockDocument(context, documentId);
    assertCanEmail(document);
    const paymentUrl = await getPaymentUrl(context, document);
    return {
      ...composeDocumentMail({document, message, paymentUrl}),
      documentIds: [documentId],
    };
  },
};

export const receiptKind = {
  isToClient: true,
  async compose(context, {receiptId, refundId, message}) {
    const ids = {id: receiptId, refundId};
    const {receipt, refund} = await loadPrintedReceipt(context, ids);
    assertReceiptStanding(refund ?? receipt);
    const {seller, buyer} = await getReceiptParties(context, receipt);
    return {
      ...composeReceiptMail({receipt, refund, seller, buyer, message}),
      receiptPdfs: [ids],
    };
  },
};

export const messageKind = {
  isToClient: true,
  async compose({store, orgId}, {subject, message}) {
    const organisation = await store.organisations.find(orgId);
    return composeMessageMail({organisation, subject, message});
  },
};
