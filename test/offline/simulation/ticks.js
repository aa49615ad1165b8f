import assert from 'node:assert/strict';
import _ from 'lodash';
import {selectAllOperations} from '~redux/queue/queueSlice';
import {checklistActions, checklistItems} from '~redux/slices/checklistItems';

/** Ticks or unticks an item. It sends `done` alone, as the app does, so it carries no marker. */
export async function toggleItem({random, savedTicks}, {device}) {
  const item = random.pickItem(
    _.sortBy(device.select(checklistItems.selectEntities), 'title'),
  );
  if (item) {
    await device.dispatch(
      checklistActions.updateItem(item.id, {done: !item.done}),
    );
    const {key} = _.findLast(device.select(selectAllOperations), {
      recordId: item.id,
    });
    savedTicks.push({device, key});
  }
}

/** Lists the values of `done` that `writes` sent for the item `id`, oldest first. */
const listSentValues = (writes, id) =>
  writes
    .filter(
      ({url, body}) => body?.includes('"done"') && `${url}${body}`.includes(id),
    )
    .map(({body}) => JSON.parse(body).done);

/** Each tick was applied or is in Needs attention, and no other write changed an item's `done`. */
export function assertTicksAreKept({savedTicks}, {appliedWrites, records}) {
  for (const {device, key} of savedTicks) {
    assert.ok(
      _.some([...appliedWrites, ...device.getRefused()], {key}),
      `The tick with key=${key} was lost`,
    );
  }
  for (const {id, done} of records.checklistItems) {
    assert.equal(done, _.last(listSentValues(appliedWrites, id)) ?? false);
  }
}
