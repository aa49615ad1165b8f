import {assertCanEmail} from '@kaambahi/domain/emails';
import {
  composeDocumentMail,
  composeMessageMail,
} from '../../../mail/clientMails.js';
import {lockDocument} from '../../documents/reading.js';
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

export const messageKind = {
  isToClient: true,
  async compose({store, orgId}, {subject, message}) {
    const organisation = await store.organisations.find(orgId);
    return composeMessageMail({organisation, subject, message});
  },
};
