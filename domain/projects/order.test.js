import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import _ from 'lodash';
import {MAX_ORDER, planInsertion} from './order.js';

const buildColumn = orders => orders.map((order, id) => ({id, order}));

/** Returns the column after an insertion, and how many tasks were written. */
function insertTask(column, index) {
  const {order, renumbered} = planInsertion(column, index);
  const changesById = _.keyBy(renumbered, 'id');
  const nextColumn = column.map(task => changesById[task.id] ?? task);
  nextColumn.splice(index, 0, {id: column.length, order});
  return {nextColumn, writeCount: renumbered.length + 1};
}

const assertSorted = column =>
  assert.deepEqual(_.sortBy(column, ['order', 'id']), column);

describe('planInsertion', () => {
  for (const [position, orders, index, expected] of [
    ['in an empty column', [], 0, 1],
    ['at the top', [1, 2], 0, 0],
    ['between two tasks', [1, 2], 1, 1.5],
    ['at the bottom', [1, 2], 2, 3],
  ]) {
    it(`changes one task to insert ${position}`, () => {
      assert.deepEqual(planInsertion(buildColumn(orders), index), {
        order: expected,
        renumbered: [],
      });
    });
  }

  it('separates neighbours with the same order', () => {
    assertSorted(insertTask(buildColumn([1, 2, 2, 3]), 2).nextColumn);
  });

  it('fits 1,000 insertions into one gap with few extra writes', () => {
    let column = buildColumn([1, 2]);
    let totalWriteCount = 0;
    _.times(1000, () => {
      const {nextColumn, writeCount} = insertTask(
        column,
        Math.floor(column.length / 2),
      );
      column = nextColumn;
      totalWriteCount += writeCount;
    });

    assertSorted(column);
    assert.ok(totalWriteCount < 10000, `${totalWriteCount} writes`);
  });

  it('keeps any column sorted and within the limit', () => {
    const orderArbitrary = fc.oneof(
      fc.double({min: -MAX_ORDER, max: MAX_ORDER, noNaN: true}),
      fc.constantFrom(-MAX_ORDER, 0, 1, 1 + Number.EPSILON, MAX_ORDER),
    );
    fc.assert(
      fc.property(fc.array(orderArbitrary), fc.nat(), (orders, position) => {
        const {nextColumn} = insertTask(
          buildColumn(_.sortBy(orders)),
          position % (orders.length + 1),
        );

        assertSorted(nextColumn);
        assert.ok(nextColumn.every(({order}) => Math.abs(order) <= MAX_ORDER));
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});
