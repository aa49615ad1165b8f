import _ from 'lodash';
import {createDatabase, throwTranslated, throwUnavailable} from './database.js';
import {memoizeWeakly} from './memoize.js';

const CONSTRAINT_SQLSTATE = /^23/;
// Keeps a loop of writes from running far ahead of the database.
const MAX_PENDING_REPLIES = 16;

/** Only a constraint violation proves a rollback. After any other error the write may be durable. */
function throwCommitError(error) {
  if (CONSTRAINT_SQLSTATE.test(error.code)) {
    throwTranslated(error);
  }
  throwUnavailable(error);
}

function createTransactionDatabase(client) {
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

  return {...createDatabase(client, deferReply), waitForReplies};
}

const getTransactionDatabase = memoizeWeakly(createTransactionDatabase);

/** Settles once `work` has, and every statement that it sent has a reply. */
async function runWork(client, work) {
  const db = getTransactionDatabase(client);
  try {
    return await work(db);
  } finally {
    // A statement's error replaces the error of `work`, which came later and may be its effect.
    await db.waitForReplies();
  }
}

export async function runTransaction(pool, work) {
  const client = await pool.connect().catch(throwUnavailable);
  let connectionError;
  try {
    await client.query('BEGIN').catch(throwTranslated);
    const result = await runWork(client, work);
    const {command} = await client.query('COMMIT').catch(throwCommitError);
    if (command !== 'COMMIT') {
      throw new Error(
        'COMMIT rolled back: a statement error was caught inside the transaction',
      );
    }
    return result;
  } catch (error) {
    if (error.code === 'service_unavailable') {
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
