import {Refusal} from '@kaambahi/domain/refusals/index';
import {
  composeDeletionAlertMail,
  composeDeletionReceiptMail,
  composeWithdrawalAlertMail,
  composeWithdrawalReceiptMail,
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

/** A mail that holds only until the member's deletion is requested again. */
const createWithdrawalKind = composeMail => ({
  async refreshParams({store, orgId}, {params}) {
    const {memberId} = params;
    const requests = await store.deletionRequests.list(orgId, {memberId});
    if (requests.length > 0) {
      throw new Refusal('email_not_needed');
    }
    return params;
  },

  compose: async ({store, orgId}, {memberId}) =>
    composeMail({
      organisation: await store.organisations.find(orgId),
      member: await store.members.find(orgId, memberId),
    }),
});

export const DELETION_KINDS = {
  deletion_receipt: createRequestKind(composeDeletionReceiptMail),
  deletion_alert: createRequestKind(composeDeletionAlertMail),
  withdrawal_receipt: createWithdrawalKind(composeWithdrawalReceiptMail),
  withdrawal_alert: createWithdrawalKind(composeWithdrawalAlertMail),
};
