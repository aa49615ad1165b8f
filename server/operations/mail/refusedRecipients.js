import _ from 'lodash';
import {logEmail} from './clientEmails.js';
import {queueCopy} from './queue.js';

/**
 * Moves each of `refusedAddresses` from the locked `mail` to a mail of its own, which is then
 * delayed, failed and retried as any other. Returns `mail` with those who accepted it.
 */
export async function splitRefusedRecipients(context, mail, refusedAddresses) {
  const [refused, [recipient, ...cc]] = _.partition(
    [mail.recipient, ...mail.cc],
    address => refusedAddresses.includes(address),
  );
  for (const address of refused) {
    const copy = await queueCopy(context, mail, address);
    await logEmail(context, {
      clientId: await context.store.comments.findClientIdByMail(mail),
      mail: copy,
    });
  }
  return {...mail, recipient, cc};
}
