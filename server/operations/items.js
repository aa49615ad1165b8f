import {assertVersion} from '@kaambahi/domain/edits/versions';
import {itemListing} from '@kaambahi/domain/listings/items';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {getItemSchema} from '@kaambahi/domain/schemas/items';
import {applyChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from './changes.js';
import {fetchPage} from './paging.js';
import {buildRecord, requireRecord} from './records.js';

/** Refuses `lines` that name an item which is not in the caller's catalogue. */
export async function assertOwnItems({store, orgId}, lines) {
  const itemIds = _.uniq(_.compact(_.map(lines, 'itemId')));
  const items =
    itemIds.length > 0 ? await store.items.listByIds(orgId, itemIds) : [];
  if (items.length < itemIds.length) {
    throw new Refusal('unknown_item');
  }
}

export const listItems = ({store, orgId}, query) =>
  fetchPage(itemListing, query, filter => store.items.list(orgId, filter));

export const countItems = ({store, orgId}) => store.items.count(orgId);

export const getItem = async ({store, orgId}, {id}) =>
  requireRecord(await store.items.find(orgId, id));

export async function createItem(context, fields) {
  const item = buildRecord(context, fields);
  await context.store.items.insert(item);
  announceChange(context, 'items', FINANCE_TEAM);
  return getItem(context, item);
}

export async function updateItem(context, {id, expectedVersion, ...changes}) {
  const {store, orgId} = context;
  const current = requireRecord(await store.items.lock(orgId, id));
  assertVersion(current, expectedVersion);
  const item = applyChanges(getItemSchema(current), current, changes);
  await store.items.update(item);
  announceChange(context, 'items', FINANCE_TEAM);
  return getItem(context, item);
}
