import {createAdapter} from '@socket.io/postgres-adapter';

/** Relays socket.io events between the servers that share a database. */
export function createSocketAdapter(pool, logger) {
  const adapterPool = {
    query: (text, values) => pool.query(text, values),
    async connect() {
      const client = await pool.connect();
      // The adapter reconnects without releasing a lost client, which would shrink the pool at each outage.
      client.once('end', () => client.release(true));
      return client;
    },
  };
  return createAdapter(adapterPool, {
    errorHandler: error => logger.warn(`Live update error: ${error.message}`),
  });
}
