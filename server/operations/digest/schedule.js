import {isDigestTime} from '@kaambahi/domain/digest';
import _ from 'lodash';
import {runInTransaction} from '../context.js';
import {queueMail} from '../mail/queue.js';
import {lockNotificationSettings} from '../profile/notificationSettings.js';
import {hasDigestContent} from './content.js';

async function queueDigestOnce(context, member) {
  const {store, today} = context;
  // Locked so that only one of two servers handles the member's day.
  const settings = await lockNotificationSettings(context, member.id);
  if (!settings.digestEnabled || settings.lastDigestDate === today) {
    return;
  }
  await store.notificationSettings.update({...settings, lastDigestDate: today});
  if (await hasDigestContent({...context, member})) {
    await queueMail(context, {
      kind: 'digest',
      recipient: member.email,
      params: {memberId: member.id, date: today},
    });
  }
}

/** Queues today's digest for each member whom something needs. One failing member stops no other. */
export async function queueDigests(context) {
  const {store, orgId, now} = context;
  // A server runs this job whenever it starts.
  if (!isDigestTime(now)) {
    return;
  }
  // The address of someone who has never signed in may be mistyped.
  const members = _.differenceBy(
    await store.members.list(orgId, {active: true}),
    await store.members.listInvited(orgId),
    'id',
  );

  const errors = [];
  for (const member of members) {
    await runInTransaction(context, transaction =>
      queueDigestOnce(transaction, member),
    ).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `The digest run of orgId=${orgId} had ${errors.length} error(s)`,
    );
  }
}
