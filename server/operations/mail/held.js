import {requeueMail} from './queue.js';
import {markWithdrawn} from './status.js';

// The caller has locked the documents. That cannot deadlock, because no holder of a held mail's lock takes a document's.

export async function releaseHeldMails(context, documentIds) {
  const {store, orgId} = context;
  for (const mail of await store.mails.lockHeld(orgId, documentIds)) {
    await requeueMail(context, mail);
  }
}

export async function withdrawHeldMails(context, documentIds) {
  const {store, orgId} = context;
  for (const mail of await store.mails.lockHeld(orgId, documentIds)) {
    await markWithdrawn(context, mail);
  }
}
