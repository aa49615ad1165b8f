import {listPaymentDetailChanges} from '@kaambahi/domain/organisation/paymentDetails';
import {recordHistory} from './history.js';
import {queueMail} from './mail/queue.js';

/** A change redirects every open payment link. Its author is mailed too, in case someone else used their account. */
export async function reportPaymentDetailChanges(
  context,
  previous,
  organisation,
) {
  const {store, orgId, member, now} = context;
  const changes = listPaymentDetailChanges(previous, organisation);
  if (changes.length === 0) {
    return;
  }
  await recordHistory(context, orgId, 'payment_details_changed', {changes});
  const admins = await store.members.list(orgId, {role: 'admin', active: true});
  for (const {email} of admins) {
    await queueMail(context, {
      kind: 'payment_details_alert',
      recipient: email,
      params: {changes, authorId: member.id, changedAt: now},
    });
  }
}

export const listOrganisationHistory = async ({store, orgId}) => ({
  items: await store.history.listByRecord(orgId, orgId),
  next: null,
});
