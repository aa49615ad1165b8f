import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {
  composeInvitationMail,
  composeTestMail,
} from '../../../mail/accountMails.js';
import {composePaymentDetailsMail} from '../../../mail/paymentDetailsMail.js';

export const invitationKind = {
  async refreshParams({store, orgId}, {params}) {
    const invitees = await store.members.listInvited(orgId);
    if (!_.some(invitees, {id: params.memberId, active: true})) {
      throw new Refusal('invitation_not_pending');
    }
    return params;
  },

  compose: async ({store, orgId}, {memberId}) =>
    composeInvitationMail({
      member: await store.members.find(orgId, memberId),
      organisation: await store.organisations.find(orgId),
    }),
};

export const testKind = {
  isRetried: false,
  compose: async ({store, orgId}) =>
    composeTestMail({organisation: await store.organisations.find(orgId)}),
};

export const paymentDetailsKind = {
  compose: async ({store, orgId}, {changes, authorId, changedAt}) =>
    composePaymentDetailsMail({
      organisation: await store.organisations.find(orgId),
      author: await store.members.find(orgId, authorId),
      changes,
      changedAt,
    }),
};
