import {listSearchKinds} from '@kaambahi/domain/search';
import {readRoute} from './readRoute.js';

/** Reads the kind's own list route, which decides what the caller sees of it. */
async function searchKind(context, searchedKind, query) {
  const {kind, resourceName, filter, getTitle} = searchedKind;
  const page = await readRoute(context, `/${resourceName}`, {
    ...filter,
    ...query,
  });
  return page.items.map(record => ({
    kind,
    id: record.id,
    title: getTitle(record),
    record,
  }));
}

/** Searches one kind at a time, so that a search holds one database connection. `limit` applies to each kind. */
export async function searchRecords(context, {q, limit}) {
  const items = [];
  for (const kind of listSearchKinds(context.member)) {
    items.push(...(await searchKind(context, kind, {q, limit})));
  }
  return {items};
}
