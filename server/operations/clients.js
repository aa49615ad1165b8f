import {formatDate} from '@kaambahi/domain/dateFormats';
import {hasPrices} from '@kaambahi/domain/documents/draft';
import {assertVersion} from '@kaambahi/domain/edits/versions';
import {clientListing} from '@kaambahi/domain/listings/clients';
import {getRuleStatus} from '@kaambahi/domain/recurring/rules';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {clientSchema} from '@kaambahi/domain/schemas/clients';
import {applyChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from './changes.js';
import {recalculateClientDrafts} from './documents/drafts.js';
import {fetchPage} from './paging.js';
import {getViewerFilter, requireVisibleClient} from './projects/access.js';
import {buildRecord, requireRecord} from './records.js';

export const listClients = ({store, orgId, member}, query) =>
  fetchPage(clientListing, query, filter =>
    store.clients.list(orgId, {...filter, ...getViewerFilter(member)}),
  );

export const countClients = ({store, orgId, member}) =>
  store.clients.count(orgId, getViewerFilter(member));

export const getClient = (context, {id}) => requireVisibleClient(context, id);

/** Returns who may see the client: finance roles, and the members of its projects. */
export async function getClientAudience({store, orgId}, clientId) {
  const projects = await store.projects.list(orgId, {clientId});
  return {...FINANCE_TEAM, memberIds: _.uniq(_.flatMap(projects, 'memberIds'))};
}

export async function createClient(context, fields) {
  const client = buildRecord(context, fields);
  await context.store.clients.insert(client);
  announceChange(context, 'clients', FINANCE_TEAM);
  return getClient(context, client);
}

async function assertCurrencyUnused({store, orgId}, client) {
  if (await store.clients.hasLedger(orgId, client.id)) {
    throw new Refusal(
      'client_currency_fixed',
      _.pick(client, ['name', 'currency']),
    );
  }
  const projects = await store.projects.list(orgId, {clientId: client.id});
  const ratedProject = projects.find(
    ({hourlyRate, memberRates}) => hourlyRate || !_.isEmpty(memberRates),
  );
  if (ratedProject) {
    throw new Refusal(
      'client_rates_in_other_currency',
      _.pick(ratedProject, ['name', 'currency']),
    );
  }
}

async function assertNoPricesWaiting({store, orgId}, {id: clientId, currency}) {
  const rules = await store.recurringRules.list(orgId, {clientId});
  if (rules.some(rule => getRuleStatus(rule) !== 'ended')) {
    throw new Refusal('client_rule_in_other_currency', {currency});
  }
  const drafts = _.filter(await store.documents.lockDrafts(orgId), {clientId});
  const draft = drafts.find(hasPrices);
  if (draft) {
    throw new Refusal('client_draft_in_other_currency', {
      typeName: draft.type === 'quote' ? 'proposal' : 'invoice',
      date: formatDate(draft.date),
      currency,
    });
  }
}

export async function updateClient(context, {id, expectedVersion, ...changes}) {
  const {store, orgId} = context;
  if (changes.currency) {
    // Issue and every ledger write share this lock, so none can use the old currency meanwhile.
    await store.organisations.lock(orgId);
  }
  // Locked so that concurrent edits to different fields both survive.
  const current = requireRecord(await store.clients.lock(orgId, id));
  assertVersion(current, expectedVersion);
  const client = applyChanges(clientSchema, current, changes);
  if (client.currency !== current.currency) {
    await assertCurrencyUnused(context, current);
    await assertNoPricesWaiting(context, current);
  }
  await store.clients.update(client);
  await recalculateClientDrafts(context, client, current);
  announceChange(context, 'clients', await getClientAudience(context, id));
  return getClient(context, client);
}
