import {toProforma} from '@kaambahi/domain/documents/proforma';
import {isIrnPending} from '@kaambahi/domain/eInvoices/requirement';
import {assertCanEmail} from '@kaambahi/domain/emails';
import {selectMailedBills} from '@kaambahi/domain/expenses/bills';
import {assertReceiptStanding} from '@kaambahi/domain/ledger/onAccount';
import _ from 'lodash';
import {
  composeDocumentMail,
  composeMessageMail,
  composeReceiptMail,
} from '../../../mail/clientMails.js';
import {addCurrentParties} from '../../documents/pdf.js';
import {getMailedQuoteUrl} from '../../documents/quoteLinks.js';
import {lockDocument} from '../../documents/reading.js';
import {markInvoicesEmailed} from '../../documents/sending.js';
import {getReceiptParties, loadPrintedReceipt} from '../../ledger/pdf.js';
import {recordDocumentHistory} from '../history.js';
import {getPaymentUrl} from '../paymentUrl.js';

const findOrganisation = ({store, orgId}) => store.organisations.find(orgId);

async function loadBills({store, orgId}, {id, lines}, attachments) {
  const expenses = _.some(lines, 'expenseId')
    ? await store.expenses.list(orgId, {invoiceId: id})
    : [];
  return selectMailedBills(expenses, attachments);
}

async function lockMailedDocument(context, {documentId, proforma}) {
  const document = await lockDocument(context, documentId);
  if (proforma) {
    return addCurrentParties(context, toProforma(document));
  }
  assertCanEmail(document);
  return document;
}

export const documentKind = {
  isToClient: true,
  async compose(context, {documentId, message, proforma, attachments}) {
    const document = await lockMailedDocument(context, {documentId, proforma});
    const paymentUrl = await getPaymentUrl(context, document);
    const quoteUrl = await getMailedQuoteUrl(context, document);
    const bills = await loadBills(context, document, attachments);
    return {
      ...composeDocumentMail({
        organisation: await findOrganisation(context),
        document,
        message,
        paymentUrl,
        quoteUrl,
        bills,
      }),
      documentIds: [documentId],
      isHeld: isIrnPending(document),
      proforma,
      mediaUrls: _.map(bills.mailed, 'url'),
    };
  },
  async recordSent(context, {documentIds, params}) {
    if (params.proforma) {
      await recordDocumentHistory(context, documentIds, 'proforma_emailed');
    } else {
      await markInvoicesEmailed(context, documentIds);
      await recordDocumentHistory(context, documentIds, 'emailed');
    }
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
      ...composeReceiptMail({
        organisation: await findOrganisation(context),
        receipt,
        refund,
        seller,
        buyer,
        message,
      }),
      receiptPdfs: [ids],
    };
  },
};

export const messageKind = {
  isToClient: true,
  async compose(context, {subject, message}) {
    const organisation = await findOrganisation(context);
    return composeMessageMail({organisation, subject, message});
  },
};
