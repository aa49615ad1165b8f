import assert from 'node:assert/strict';
import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import _ from 'lodash';
import {RESOURCES} from '~redux/resources';

/** Reads through the ordinary routes what the cache must hold: its lists, and the other records that it has kept. */
async function fetchExpectedRecords(account, path, {syncedLists, ids}) {
  const pages = await Promise.all(
    syncedLists.map(({filter}) =>
      account.get(
        `${path}?${new URLSearchParams({...filter, limit: MAX_PAGE_SIZE})}`,
      ),
    ),
  );
  const listedRecords = _.flatMap(pages, 'items');
  const otherRecords = await Promise.all(
    _.difference(ids, _.map(listedRecords, 'id')).map(id =>
      account.get(`${path}/${id}`),
    ),
  );
  return [...listedRecords, ...otherRecords];
}

/** Fails for a missing record, a stale field, and a record that was deleted or is no longer visible. */
export async function assertCacheIsCurrent({device, account}) {
  const state = device.select(_.identity);
  const resources = RESOURCES.filter(({selectHasWorkingSet}) =>
    selectHasWorkingSet(state),
  );
  assert.notEqual(resources.length, 0);

  for (const {name} of resources) {
    const slice = state[name].cache;
    const records = await fetchExpectedRecords(
      account,
      `/${_.kebabCase(name)}`,
      slice,
    );
    assert.deepEqual(slice.entities, _.keyBy(records, 'id'));
  }
}
