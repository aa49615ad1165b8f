import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {notifyMembers, resolveNotifications} from '../notifications.js';
import {canViewMail} from './access.js';
import {recordDocumentHistory} from './history.js';
import {MAIL_KINDS} from './kinds/index.js';

// Every function here needs a transaction that has locked the mail.

export const NO_FAILURE = {failureReason: null, failureDetail: null};

export async function saveMail(context, mail) {
  await context.store.mails.update(mail);
  announceChange(context, 'mails', FINANCE_TEAM);
  if (MAIL_KINDS[mail.kind].isToClient) {
    announceChange(context, 'comments', FINANCE_TEAM);
  }
}

export const resolveMailNotifications = (context, {id}) =>
  resolveNotifications(context, {
    recordId: id,
    kinds: ['mail_delayed', 'mail_failed'],
  });

/** Notifies the member who asked for the mail or, if they cannot retry it, everyone who can. */
async function notifyOfFailure(context, mail, kind) {
  const {store, orgId} = context;
  const members = await store.members.list(orgId, {active: true});
  const viewers = members.filter(member => canViewMail(member, mail));
  const sender = _.find(viewers, {id: mail.senderId});
  await notifyMembers(
    // The queue is the actor, because an actor is never notified.
    {...context, member: null},
    {
      memberIds: sender ? [sender.id] : _.map(viewers, 'id'),
      kind,
      recordId: mail.id,
      params: _.pick(mail, ['recipient', 'failureReason']),
    },
  );
}

/** A job may queue hundreds of mails into one outage, and only the first of them is reported. */
async function isDelayReported({store, orgId}, mail) {
  if (mail.failureReason) {
    return true;
  }
  if (mail.senderId) {
    return false;
  }
  const mails = await store.mails.listUndelivered(orgId, {kinds: [mail.kind]});
  return _.some(mails, {status: 'waiting', senderId: null});
}

const addFailure = (mail, {reason, detail = null}) => ({
  ...mail,
  dispatchedAt: null,
  failureReason: reason,
  failureDetail: detail,
});

export async function markDelayed(context, mail, failure) {
  const delayedMail = addFailure(mail, failure);
  if (!(await isDelayReported(context, mail))) {
    await notifyOfFailure(context, delayedMail, 'mail_delayed');
  }
  await saveMail(context, delayedMail);
}

export async function markFailed(context, mail, failure) {
  const failedMail = {...addFailure(mail, failure), status: 'failed'};
  await saveMail(context, failedMail);
  await recordDocumentHistory(context, mail.documentIds, 'email_failed');
  await resolveMailNotifications(context, mail);
  await notifyOfFailure(context, failedMail, 'mail_failed');
}

export async function markSent(context, mail) {
  await saveMail(context, {
    ...mail,
    ...NO_FAILURE,
    status: 'sent',
    dispatchedAt: null,
  });
  await resolveMailNotifications(context, mail);
}

export async function markHeld(context, mail) {
  await saveMail(context, {
    ...mail,
    ...NO_FAILURE,
    status: 'held',
    dispatchedAt: null,
  });
  await resolveMailNotifications(context, mail);
}

export async function markWithdrawn(context, mail) {
  await saveMail(context, {...mail, status: 'withdrawn', dispatchedAt: null});
  await resolveMailNotifications(context, mail);
}
