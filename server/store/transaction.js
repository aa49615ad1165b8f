import {setTimeout as sleep} from 'node:timers/promises';
import _ from 'lodash';
import {createDatabase, throwTranslated, throwUnavailable} from './database.js';

const CONSTRAINT_SQLSTATE = /^23/;
const LOCK_TIMEOUT_SQLSTATE = '55P03';
// Short, because a burst of blocked writes holds the free connections for this long.
const LOCK_TIMEOUT_MS = 20;
// Of the pool's 10 connections.
const BLOCKING_SLOT_COUNT = 4;
// Each takes a quarter of the statement timeout. Together they outlast the largest import.
const BLOCKING_ATTEMPT_COUNT = 16;
const FIRST_RETRY_DELAY_MS = 200;
const MAX_RETRY_DELAY_MS = 4000;
// Keeps a loop of writes from running far ahead of the database.
const MAX_PENDING_REPLIES = 16;

const isLockTimeout = error => error.cause?.code === LOCK_TIMEOUT_SQLSTATE;

/** Only a constraint violation proves a rollback. After any other error the write may be durable. */
function throwCommitError(error) {
  if (CONSTRAINT_SQLSTATE.test(error.code)) {
    throwTranslated(error);
  }
  throwUnavailable(error);
}

/** Settles once `work` has, and every statement that it sent has a reply. */
async function runWork(client, work) {
  let isOpen = true;
  const pendingReplies = [];
  const waitForReplies = () => Promise.all(pendingReplies.splice(0));

  async function deferReply(reply) {
    // waitForReplies reports the error.
    reply.catch(_.noop);
    pendingReplies.push(reply);
    if (pendingReplies.length >= MAX_PENDING_REPLIES) {
      await waitForReplies();
    }
  }

  const connection = {
    query(...args) {
      // A late statement would commit alone, or within the connection's next transaction.
      if (!isOpen) {
        throw new Error('Statement refused: its transaction has ended');
      }
      return client.query(...args);
    },
  };

  try {
    return await work(createDatabase(connection, deferReply));
  } finally {
    isOpen = false;
    // A statement's error replaces the error of `work`, which came later and may be its effect.
    await waitForReplies();
  }
}

/** With a `lockTimeoutMs` of 0, only the statement timeout limits the wait for a lock. */
export async function runTransaction(pool, work, lockTimeoutMs = 0) {
  const client = await pool.connect().catch(throwUnavailable);
  let connectionError;
  try {
    await client
      .query(`BEGIN; SET LOCAL lock_timeout = ${lockTimeoutMs}`)
      .catch(throwTranslated);
    const result = await runWork(client, work);
    const {command} = await client.query('COMMIT').catch(throwCommitError);
    if (command !== 'COMMIT') {
      throw new Error(
        'COMMIT rolled back: a statement error was caught inside the transaction',
      );
    }
    return result;
  } catch (error) {
    if (error.code === 'service_unavailable' && !isLockTimeout(error)) {
      // ROLLBACK could wait for a second timeout. Closing the connection also rolls back.
      connectionError = error;
    } else {
      await client.query('ROLLBACK').catch(cause => {
        connectionError = cause;
      });
    }
    throw error;
  } finally {
    // Passing an error destroys the connection instead of reusing it.
    client.release(connectionError);
  }
}

const getRetryDelayMs = retryCount =>
  _.random(
    Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS),
  );

async function runBlockingTransaction(pool, work) {
  const lockTimeoutMs = pool.options.statement_timeout / 4;
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runTransaction(pool, work, lockTimeoutMs);
    } catch (error) {
      if (!isLockTimeout(error) || attemptCount === BLOCKING_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/**
 * Returns a `runTransaction(work)` under which waiting for locks cannot exhaust `pool`.
 * Only a transaction with a slot may block. Any other rolls back at its lock timeout,
 * backs off without a connection, and runs `work` again.
 */
export function createTransactionRunner(pool) {
  let freeSlotCount = BLOCKING_SLOT_COUNT;

  async function runInSlot(work) {
    freeSlotCount -= 1;
    try {
      return await runBlockingTransaction(pool, work);
    } finally {
      freeSlotCount += 1;
    }
  }

  return async work => {
    for (let retryCount = 0; freeSlotCount === 0; retryCount += 1) {
      try {
        return await runTransaction(pool, work, LOCK_TIMEOUT_MS);
      } catch (error) {
        if (!isLockTimeout(error)) {
          throw error;
        }
      }
      await sleep(getRetryDelayMs(retryCount));
    }
    return runInSlot(work);
  };
}
