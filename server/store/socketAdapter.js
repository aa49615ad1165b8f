import {createAdapter} from '@socket.io/postgres-adapter';
import _ from 'lodash';

/** Relays socket.io events between the servers that share a database. */
export function createSocketAdapter(pool, logger) {
  let hasListener = false;

  async function connectListener() {
    // The adapter reconnects twice after a drop during LISTEN. Its second attempt
    // stays pending, because it would never release that client, and would retry an error.
    if (hasListener) {
      return new Promise(_.noop);
    }
    hasListener = true;
    const client = await pool.connect().catch(error => {
      hasListener = false;
      throw error;
    });
    client.once('end', () => {
      hasListener = false;
      // The adapter reconnects without releasing a lost client, which would shrink the pool at each outage.
      client.release(true);
    });
    return client;
  }

  const adapterPool = {
    query: (text, values) => pool.query(text, values),
    connect: connectListener,
  };
  return createAdapter(adapterPool, {
    errorHandler: error => logger.warn(`Live update error: ${error.message}`),
  });
}
