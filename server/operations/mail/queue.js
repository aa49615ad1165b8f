import {buildRecord} from '../records.js';

/** Queues `{recipient, subject, text, html, documentIds?}` in the caller's transaction. */
export async function queueMail(context, fields) {
  const {store, jobs, member, orgId, now} = context;
  const mail = buildRecord(context, {
    documentIds: [],
    ...fields,
    senderId: member?.id ?? null,
    status: 'waiting',
    createdAt: now,
  });
  await store.mails.insert(mail);
  await jobs.enqueueJob(context, 'mail', {orgId, id: mail.id});
  return mail;
}
