import {clientListing} from '@kaambahi/domain/listings/clients';
import {ZERO} from '@kaambahi/domain/money';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {clientSchema} from '@kaambahi/domain/schemas/clients';
import {applyChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from './changes.js';
import {moveClientDrafts} from './documents/drafts.js';
import {fetchPage} from './paging.js';
import {getViewerFilter, requireVisibleClient} from './projects/access.js';
import {buildRecord, requireRecord} from './records.js';

const MEMBER_VISIBLE_FIELDS = [
  'id',
  'orgId',
  'name',
  'contactName',
  'email',
  'phone',
  'gstin',
  'stateCode',
  'billingAddress',
  'archived',
];

const presentClient = (viewer, client) =>
  hasFinanceRole(viewer) ? client : _.pick(client, MEMBER_VISIBLE_FIELDS);

export const listClients = ({store, orgId, member}, query) =>
  fetchPage(clientListing, query, async filter => {
    const clients = await store.clients.list(orgId, {
      ...filter,
      ...getViewerFilter(member),
    });
    return clients.map(client => presentClient(member, client));
  });

export const countClients = ({store, orgId, member}) =>
  store.clients.count(orgId, getViewerFilter(member));

export const getClient = async (context, {id}) =>
  presentClient(context.member, await requireVisibleClient(context, id));

/** Returns who may see the client: finance roles, and the members of its projects. */
export async function getClientAudience({store, orgId}, clientId) {
  const projects = await store.projects.list(orgId, {clientId});
  return {...FINANCE_TEAM, memberIds: _.uniq(_.flatMap(projects, 'memberIds'))};
}

export async function createClient(context, fields) {
  const client = buildRecord(context, fields);
  await context.store.clients.insert(client);
  announceChange(context, 'clients', FINANCE_TEAM);
  return {...client, balanceDue: ZERO, creditOwed: ZERO, unappliedAmount: ZERO};
}

export async function updateClient(context, {id, ...changes}) {
  const {store, orgId} = context;
  // Locked so that concurrent edits to different fields both survive.
  const current = requireRecord(await store.clients.lock(orgId, id));
  const client = applyChanges(clientSchema, current, changes);
  await store.clients.update(client);
  if (client.stateCode !== current.stateCode) {
    await moveClientDrafts(context, client, current.stateCode);
  }
  announceChange(context, 'clients', await getClientAudience(context, id));
  return client;
}
