import {clientListing} from '@kaambahi/domain/listings/clients';
import {ZERO} from '@kaambahi/domain/money';
import {clientSchema} from '@kaambahi/domain/schemas/clients';
import {applyChanges} from '@kaambahi/domain/schemas/parsing';
import {announceChange, FINANCE_TEAM} from './changes.js';
import {moveClientDrafts} from './documents/drafts.js';
import {fetchPage} from './paging.js';
import {buildRecord, requireRecord} from './records.js';

export const listClients = ({store, orgId}, query) =>
  fetchPage(clientListing, query, filter => store.clients.list(orgId, filter));

export const countClients = ({store, orgId}) => store.clients.count(orgId);

export const getClient = async ({store, orgId}, {id}) =>
  requireRecord(await store.clients.find(orgId, id));

export async function createClient(context, fields) {
  const client = buildRecord(context, fields);
  await context.store.clients.insert(client);
  announceChange(context, 'clients', FINANCE_TEAM);
  return {...client, balanceDue: ZERO};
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
  announceChange(context, 'clients', FINANCE_TEAM);
  return client;
}
