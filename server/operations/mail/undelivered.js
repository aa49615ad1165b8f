import {canWithdraw, isUndelivered} from '@kaambahi/domain/emails';
import {undeliveredMailListing} from '@kaambahi/domain/listings/mails';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';
import {canViewMail, listVisibleKinds} from './access.js';
import {composeContent} from './content.js';
import {MAIL_KINDS} from './kinds/index.js';
import {queueMail, requeueMail} from './queue.js';
import {markWithdrawn, NO_FAILURE, resolveMailNotifications} from './status.js';

const VISIBLE_FIELDS = [
  'id',
  'kind',
  'recipient',
  'cc',
  'subject',
  'senderId',
  'status',
  'failureReason',
  'failureDetail',
  'createdAt',
];

const presentMail = mail => ({
  ..._.pick(mail, VISIBLE_FIELDS),
  isToClient: MAIL_KINDS[mail.kind].isToClient,
});

const requireVisibleMail = ({member}, mail) =>
  requireRecord(mail && canViewMail(member, mail) ? mail : null);

export async function getMail(context, {id}) {
  const mail = await context.store.mails.find(context.orgId, id);
  return presentMail(requireVisibleMail(context, mail));
}

export const listUndeliveredMails = ({store, orgId, member}, query) =>
  fetchPage(undeliveredMailListing, query, async filter => {
    const kinds = listVisibleKinds(member);
    const mails = await store.mails.listUndelivered(orgId, {...filter, kinds});
    return mails.map(presentMail);
  });

async function lockUndeliveredMail(context, id, isAccepted = isUndelivered) {
  const {store, orgId} = context;
  const mail = requireVisibleMail(context, await store.mails.lock(orgId, id));
  if (!isAccepted(mail)) {
    throw new Refusal('email_not_failed');
  }
  if (mail.dispatchedAt) {
    throw new Refusal('email_in_progress');
  }
  return mail;
}

// The writes below answer with no address, because erasure would not find it in their stored responses.

/** The member who retries becomes the sender. */
export async function retryMail(context, {id, to, cc}) {
  const current = await lockUndeliveredMail(context, id);
  const {isToClient, refreshParams} = MAIL_KINDS[current.kind];
  const recipient = to ?? current.recipient;
  const mail = {
    ...current,
    ...NO_FAILURE,
    recipient,
    cc: _.without(cc ?? current.cc, recipient),
    senderId: context.member.id,
    createdAt: context.now,
  };
  if (!isToClient && (recipient !== current.recipient || mail.cc.length > 0)) {
    throw new Refusal('email_recipient_fixed');
  }

  const params = await refreshParams(context, mail);
  const {subject} = await composeContent(context, mail.kind, params);
  await requeueMail(context, {...mail, subject});
  await resolveMailNotifications(context, mail);
  return {id, status: 'waiting'};
}

export async function withdrawMail(context, {id}) {
  const mail = await lockUndeliveredMail(context, id, canWithdraw);
  await markWithdrawn(context, mail);
  return {id, status: 'withdrawn'};
}

/** Ends the back-off of every delayed mail, for when its cause has been fixed. */
export async function retryDelayedMails(context) {
  const {store, orgId, member} = context;
  const mails = await store.mails.listUndelivered(orgId, {
    kinds: listVisibleKinds(member),
  });
  let count = 0;
  for (const {id} of _.sortBy(_.filter(mails, {status: 'waiting'}), 'id')) {
    const mail = await store.mails.lock(orgId, id);
    if (mail.status === 'waiting' && !mail.dispatchedAt) {
      await requeueMail(context, mail);
      count += 1;
    }
  }
  return {count};
}

export async function sendTestMail(context, {id}) {
  const recipient = context.member.email;
  const mail = await queueMail(context, {id, kind: 'test', recipient});
  return _.pick(mail, ['id', 'status']);
}
