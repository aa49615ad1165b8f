import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {buildRecord, requireRecord} from '../records.js';
import {generateSecret} from '../secrets.js';

const getLinkUrl = ({settings}, link) =>
  link ? `${settings.publicUrl}/pay/account/${link.token}` : null;

const findActiveLink = links => _.find(links, {revokedAt: null});

/** Returns the client's links, which no other transaction changes until commit. */
async function lockLinks({store, orgId}, clientId) {
  requireRecord(await store.clients.find(orgId, clientId));
  await store.accountLinks.lockByClient(clientId);
  return store.accountLinks.listByClient(orgId, clientId);
}

async function recordLinkChange(context, clientId, action) {
  await recordHistory(context, clientId, action);
  announceChange(context, 'clients', FINANCE_TEAM);
}

async function insertLink(context, clientId) {
  const link = buildRecord(context, {
    clientId,
    token: generateSecret(),
    createdAt: context.now,
    revokedAt: null,
  });
  await context.store.accountLinks.insert(link);
  await recordLinkChange(context, clientId, 'account_link_created');
  return link;
}

/** Its `url` is null while the client has no link. */
export async function getAccountLink(context, {id}) {
  const {store, orgId} = context;
  requireRecord(await store.clients.find(orgId, id));
  const links = await store.accountLinks.listByClient(orgId, id);
  return {url: getLinkUrl(context, findActiveLink(links))};
}

export async function getOrCreateAccountLink(context, {id}) {
  const link =
    findActiveLink(await lockLinks(context, id)) ??
    (await insertLink(context, id));
  return {url: getLinkUrl(context, link)};
}

export async function revokeAccountLink(context, {id}) {
  const link = findActiveLink(await lockLinks(context, id));
  if (link) {
    await context.store.accountLinks.revoke(link, context.now);
    await recordLinkChange(context, id, 'account_link_revoked');
  }
}

/** For a mail. It makes a client's first link, but returns null after a revocation. Needs a transaction. */
export async function getMailedAccountUrl(context, clientId) {
  const links = await lockLinks(context, clientId);
  return getLinkUrl(
    context,
    links.length > 0
      ? findActiveLink(links)
      : await insertLink(context, clientId),
  );
}
