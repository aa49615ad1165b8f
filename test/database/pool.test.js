import assert from 'node:assert/strict';
import {it} from 'node:test';
import pino from 'pino';
import {getDatabaseUrl} from '../../dev/databases.js';
import {createPool} from '../../server/store/pool.js';

it('lets the event loop run while a large result arrives', async test => {
  const pool = createPool(getDatabaseUrl('postgres'), pino({level: 'error'}));
  test.after(() => pool.end());
  let turnRowCount = 0;
  let maxTurnRowCount = 0;
  function countRow() {
    if (turnRowCount === 0) {
      setImmediate(() => {
        turnRowCount = 0;
      });
    }
    turnRowCount += 1;
    maxTurnRowCount = Math.max(maxTurnRowCount, turnRowCount);
  }

  await pool.query({
    text: "SELECT repeat('x', 100) FROM generate_series(1, 100000)",
    types: {getTypeParser: () => countRow},
  });

  assert.ok(maxTurnRowCount < 2000, `maxTurnRowCount=${maxTurnRowCount}`);
});
