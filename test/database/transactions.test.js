import assert from 'node:assert/strict';
import {after, before, beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import pino from 'pino';
import {createTemporaryDatabase} from '../../dev/databases.js';
import {createPool} from '../../server/store/pool.js';
import {
  createTransactionRunner,
  runTransaction,
} from '../../server/store/transaction.js';
import {holdLock} from '../support/locks.js';

const INSERT_ROW = 'INSERT INTO samples (id) VALUES ($1)';

async function sendRows(db, ids) {
  for (const id of ids) {
    await db.send(INSERT_ROW, [id]);
  }
}

describe('statements sent in a transaction', () => {
  let database, pool;

  const countRows = async () =>
    (await pool.query('SELECT FROM samples')).rowCount;

  before(async () => {
    database = await createTemporaryDatabase();
    pool = createPool(database.url, pino({level: 'error'}));
    await pool.query('CREATE TABLE samples (id integer PRIMARY KEY)');
  });

  beforeEach(() => pool.query('DELETE FROM samples'));

  after(async () => {
    await pool.end();
    await database.drop();
  });

  it('are visible to the next query', async () => {
    const row = await runTransaction(pool, async db => {
      await sendRows(db, _.range(100));
      return db.queryRow('SELECT count(*) AS row_count FROM samples');
    });

    assert.deepEqual(row, {rowCount: 100});
  });

  it('roll back when the last one fails', async () => {
    await assert.rejects(
      runTransaction(pool, db => sendRows(db, [1, 2, 2])),
      {code: 'duplicate_record'},
    );

    assert.equal(await countRows(), 0);
  });

  it('roll back when one fails before it reaches the database', async () => {
    const unserialisableValue = {id: 2n};

    await assert.rejects(
      runTransaction(pool, db => sendRows(db, [1, unserialisableValue])),
    );

    assert.equal(await countRows(), 0);
  });

  it('are refused once the transaction has rolled back', async () => {
    let lateBranch;
    const transaction = runTransaction(pool, db => {
      lateBranch = db.queryRow('SELECT 1').then(() => sendRows(db, [1]));
      return Promise.all([lateBranch, Promise.reject(new Error('Refused'))]);
    });

    await assert.rejects(transaction, /Refused/);

    await assert.rejects(lateBranch, /transaction has ended/);
    assert.equal(await countRows(), 0);
  });

  it('are refused during the next transaction on the same connection', async () => {
    const endedDb = await runTransaction(pool, db => db);

    await runTransaction(pool, () =>
      assert.rejects(sendRows(endedDb, [1]), /transaction has ended/),
    );

    assert.equal(await countRows(), 0);
  });

  it('report their own error instead of the aborted query that follows', async () => {
    const transaction = runTransaction(pool, async db => {
      await sendRows(db, [1, 1]);
      await db.queryRow('SELECT 1');
    });

    await assert.rejects(transaction, {code: 'duplicate_record'});
  });

  it('report their own error when an aborted query beside them rejects first', async () => {
    await pool.query(INSERT_ROW, [1]);

    const transaction = runTransaction(pool, db => {
      const insertion = db.execute(INSERT_ROW, [1]);
      const abortedQuery = db.queryRow('SELECT 1');
      return Promise.all([
        insertion.finally(() => abortedQuery.catch(_.noop)),
        abortedQuery,
      ]);
    });

    await assert.rejects(transaction, {code: 'duplicate_record'});
  });

  it('leave a statement usable that was first prepared after their failure', async () => {
    const selectAfterSending = ids =>
      runTransaction(pool, async db => {
        await sendRows(db, ids);
        return db.queryRow('SELECT max(id) AS max_id FROM samples');
      });
    await assert.rejects(selectAfterSending([1, 1]));

    assert.deepEqual(await selectAfterSending([1, 2]), {maxId: 2});
  });
});

describe('a transaction that waits for a lock', () => {
  const TAKE_LOCK = 'SELECT pg_advisory_xact_lock(1)';

  it('succeeds after a wait longer than the statement timeout', async t => {
    const database = await createTemporaryDatabase();
    const pool = createPool(database.url, pino({level: 'error'}), 2);
    t.after(() => pool.end().then(database.drop));
    const releaseLock = await holdLock({databaseUrl: database.url}, TAKE_LOCK);
    let attemptCount = 0;

    const rowCount = await createTransactionRunner(pool)(async db => {
      attemptCount += 1;
      // Four attempts take one statement timeout.
      if (attemptCount === 6) {
        await releaseLock();
      }
      return db.execute(TAKE_LOCK);
    });

    assert.equal(rowCount, 1);
  });
});
