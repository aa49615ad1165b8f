import _ from 'lodash';
import {sendClientEmail} from '../mail/clientEmails.js';

/** Returns the logged e-mail. The caller holds `reminders.lockByClient`. */
export async function queueReminder(
  context,
  {client, invoices, isScheduled = false},
  email,
) {
  const params = {clientId: client.id, invoiceIds: _.map(invoices, 'id')};
  const comment = await sendClientEmail(
    context,
    {client, kind: 'reminder', params},
    email,
  );
  await context.store.reminders.insert({
    ...params,
    orgId: context.orgId,
    mailId: comment.mailId,
    message: email.message ?? null,
    isScheduled,
    date: context.today,
  });
  return comment;
}
