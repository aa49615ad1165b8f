import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import _ from 'lodash';

/** Relays one connection. `onQuery` sees each chunk from the client after it is forwarded. */
function createRelay(downstream, upstream, onQuery) {
  let isBlackholed = false;
  const relay = {
    /** The database still executes what was forwarded, but its response is lost. */
    dropConnection() {
      downstream.destroy();
      upstream.end();
    },
    /** Discards all further traffic. Neither peer sees the other close. */
    blackholeConnection() {
      isBlackholed = true;
    },
  };
  const forwardTraffic = (source, target) =>
    source
      .on('data', chunk => isBlackholed || target.write(chunk))
      .on('close', () => isBlackholed || target.end())
      .on('error', _.noop);

  forwardTraffic(downstream, upstream);
  forwardTraffic(upstream, downstream);
  downstream.on('data', chunk => onQuery(chunk, relay));
  return relay;
}

/** Starts a loopback TCP proxy to `databaseUrl`, so that faults never touch PostgreSQL itself. */
export async function startDatabaseProxy(databaseUrl) {
  const {hostname, port} = new URL(databaseUrl);
  const relays = [];
  let isOffline = false;
  let trigger = null;

  function fireTrigger(chunk, relay) {
    if (trigger && chunk.includes(trigger.sqlText)) {
      trigger.applyFault(relay);
      trigger.resolve();
      trigger = null;
    }
  }

  const setTrigger = (sqlText, applyFault) =>
    new Promise(resolve => {
      trigger = {sqlText, applyFault, resolve};
    });

  function startOutage() {
    isOffline = true;
    relays.splice(0).forEach(relay => relay.dropConnection());
  }

  const listener = createServer({noDelay: true}, downstream => {
    if (isOffline) {
      downstream.destroy();
      return;
    }
    const upstream = connect({
      host: hostname,
      port: port || 5432,
      noDelay: true,
    });
    relays.push(createRelay(downstream, upstream, fireTrigger));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${listener.address().port}`;

  return {
    url: url.href,
    startOutage,
    endOutage() {
      isOffline = false;
    },
    // These two act on the next connection that sends `sqlText`, and resolve then.
    dropAfterQuery: sqlText =>
      setTrigger(sqlText, relay => relay.dropConnection()),
    blackholeAfterQuery: sqlText =>
      setTrigger(sqlText, relay => relay.blackholeConnection()),
    stop() {
      startOutage();
      listener.close();
    },
  };
}

/** A bare COMMIT on the wire. pg-boss's multi-statement scripts do not match it. */
export const COMMIT_MESSAGE = 'COMMIT\0';
