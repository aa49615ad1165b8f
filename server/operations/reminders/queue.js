import _ from 'lodash';
import {queueMail} from '../mail/queue.js';

/** Returns the queued mail. The caller holds `reminders.lockByClient`. */
export async function queueReminder(
  context,
  {clientId, invoices, to, message = null, isScheduled = false},
) {
  const params = {clientId, invoiceIds: _.map(invoices, 'id'), message};
  const mail = await queueMail(context, {
    kind: 'reminder',
    recipient: to,
    params,
  });
  await context.store.reminders.insert({
    ...params,
    orgId: context.orgId,
    mailId: mail.id,
    isScheduled,
    date: context.today,
  });
  return mail;
}
