import {assertCanEmail} from '@kaambahi/domain/emails';
import {selectMailedBills} from '@kaambahi/domain/expenses/bills';
import {assertReceiptStanding} from '@kaambahi/domain/ledger/onAccount';
import _ from 'lodash';
import {
  composeDocumentMail,
  composeMessageMail,
  composeReceiptMail,
} from '../../../mail/clientMails.js';
import {lockDocument} from '../../documents/reading.js';
import {getReceiptParties, loadPrintedReceipt} from '../../ledger/pdf.js';
import {getPaymentUrl} from '../paymentUrl.js';

async function loadBills({store, orgId}, {id, lines}) {
  const expenses = _.some(lines, 'expenseId')
    ? await store.expenses.list(orgId, {invoiceId: id})
    : [];
  return selectMailedBills(expenses);
}

export const documentKind = {
  isToClient: true,
  async compose(context, {documentId, message}) {
    const document = await lockDocument(context, documentId);
    assertCanEmail(document);
    const paymentUrl = await getPaymentUrl(context, document);
    const bills = await loadBills(context, document);
    return {
      ...composeDocumentMail({document, message, paymentUrl, bills}),
      documentIds: [documentId],
      mediaUrls: _.map(bills.mailed, 'url'),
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
