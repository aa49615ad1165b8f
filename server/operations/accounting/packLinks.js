import {getLinkExpiry, isLinkActive} from '@kaambahi/domain/accounting/pack';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {queueMail} from '../mail/queue.js';
import {buildRecord, requireRecord} from '../records.js';
import {generateSecret} from '../secrets.js';
import {recordMonthHistory} from './closing.js';

// The token reaches only the mail's recipient.
const presentLink = (link, {now}) => ({
  ..._.pick(link, ['id', 'month', 'recipient', 'expiresAt', 'revokedAt']),
  isActive: isLinkActive(link, now),
});

export async function getPackLink(context, {id}) {
  const link = await context.store.packLinks.find(context.orgId, id);
  return presentLink(requireRecord(link), context);
}

export async function listPackLinks(context) {
  const links = await context.store.packLinks.list(context.orgId);
  return {items: links.map(link => presentLink(link, context)), next: null};
}

export async function mailPackLink(context, {id, month, to: recipient}) {
  const link = buildRecord(context, {
    id,
    month,
    recipient,
    token: generateSecret(),
    expiresAt: getLinkExpiry(context.now),
    revokedAt: null,
  });
  await context.store.packLinks.insert(link);
  await queueMail(context, {
    id: link.id,
    kind: 'pack',
    recipient,
    params: {linkId: link.id},
  });
  await recordMonthHistory(context, 'pack_mailed', {month});
  announceChange(context, 'accounting', FINANCE_TEAM);
  return presentLink(link, context);
}

export async function revokePackLink(context, {id}) {
  await context.store.packLinks.revoke(context.orgId, id, context.now);
  announceChange(context, 'accounting', FINANCE_TEAM);
  return getPackLink(context, {id});
}
