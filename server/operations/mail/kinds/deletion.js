import {Refusal} from '@kaambahi/domain/refusals/index';
import {
  composeDeletionAlertMail,
  composeDeletionReceiptMail,
} from '../../../mail/deletionMails.js';

/** A mail that holds only while its request is pending. */
const createRequestKind = composeMail => ({
  async refreshParams({store, orgId}, {params}) {
    const deletionRequest = await store.deletionRequests.find(
      orgId,
      params.deletionRequestId,
    );
    if (deletionRequest?.status !== 'pending') {
      throw new Refusal('email_not_needed');
    }
    return params;
  },

  async compose({store, orgId}, {deletionRequestId}) {
    const organisation = await store.organisations.find(orgId);
    const {eraseAfter} = await store.deletionRequests.find(
      orgId,
      deletionRequestId,
    );
    return composeMail({organisation, eraseAfter});
  },
});

export const DELETION_KINDS = {
  deletion_receipt: createRequestKind(composeDeletionReceiptMail),
  deletion_alert: createRequestKind(composeDeletionAlertMail),
};
