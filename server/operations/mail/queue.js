import {addMinutes} from '@kaambahi/domain/calendar';
import {isUndelivered} from '@kaambahi/domain/emails';
import _ from 'lodash';
import {runInTransaction} from '../context.js';
import {buildRecord, createId} from '../records.js';
import {composeContent} from './content.js';
import {MAIL_KINDS} from './kinds/index.js';
import {markWithdrawn, NO_FAILURE, saveMail} from './status.js';

// Longer than a mail job's retries can last.
const MAX_WAITING_MINUTES = 3 * 24 * 60;

const enqueueDelivery = (context, mail) =>
  context.jobs.enqueueJob(
    context,
    MAIL_KINDS[mail.kind].queueName,
    _.pick(mail, ['orgId', 'id', 'requeueCount']),
  );

async function withdrawUndeliveredCopies(context, {kind, recipient, params}) {
  const {store, orgId} = context;
  const mails = await store.mails.listUndelivered(orgId, {
    kinds: [kind],
    recipient,
  });
  const {isCopy} = MAIL_KINDS[kind];
  for (const {id} of mails.filter(mail => isCopy(mail.params, params))) {
    const copy = await store.mails.lock(orgId, id);
    if (isUndelivered(copy)) {
      await markWithdrawn(context, copy);
    }
  }
}

/** Queues a mail of one of MAIL_KINDS in the caller's transaction, and returns it. */
export async function queueMail(
  context,
  {id, kind, recipient, cc = [], params = {}},
) {
  const {store, member, now} = context;
  const {subject, documentIds, isHeld} = await composeContent(
    context,
    kind,
    params,
  );
  const mail = buildRecord(context, {
    id,
    kind,
    recipient,
    cc: _.without(cc, recipient),
    params,
    subject,
    documentIds,
    senderId: member?.id ?? null,
    status: isHeld ? 'held' : 'waiting',
    ...NO_FAILURE,
    dispatchedAt: null,
    requeueCount: 0,
    createdAt: now,
  });
  // A client's thread shows each of their mails, so none replaces another.
  if (!MAIL_KINDS[kind].isToClient) {
    await withdrawUndeliveredCopies(context, mail);
  }
  await store.mails.insert(mail);
  if (!isHeld) {
    await enqueueDelivery(context, mail);
  }
  return mail;
}

/** Queues `mail` again as a new mail to `recipient` alone, and returns that. */
export async function queueCopy(context, mail, recipient) {
  const copy = {
    ...mail,
    ...NO_FAILURE,
    id: createId(),
    recipient,
    cc: [],
    status: 'waiting',
    dispatchedAt: null,
    requeueCount: 0,
  };
  await context.store.mails.insert(copy);
  await enqueueDelivery(context, copy);
  return copy;
}

/** Saves the locked `mail` as waiting, with a new job that supersedes any earlier one. */
export async function requeueMail(context, mail) {
  const requeuedMail = {
    ...mail,
    status: 'waiting',
    requeueCount: mail.requeueCount + 1,
    createdAt: context.now,
  };
  await saveMail(context, requeuedMail);
  await enqueueDelivery(context, requeuedMail);
}

/** A mail loses its job when its last attempt is interrupted, or when pg-boss drops the job after 14 days. */
export const requeueAbandonedMails = context =>
  runInTransaction(context, async transaction => {
    const {store, orgId, now} = transaction;
    const instant = addMinutes(now, -MAX_WAITING_MINUTES);
    for (const mail of await store.mails.lockWaitingSince(orgId, instant)) {
      await requeueMail(transaction, mail);
    }
  });
