import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {io} from 'socket.io-client';
import {createClient} from '../support/billing.js';
import {waitUntil} from '../support/waitUntil.js';
import {createDeployment, setUpOrganisation} from './support/deployment.js';

const MAX_RECONNECT_DELAY_MS = 3000;

describe('a server whose connection drops again while it resubscribes to live updates', () => {
  let deployment;
  let server;
  let otherServerAdmin;

  before(
    async () => {
      deployment = await createDeployment();
      const {proxy, databaseUrl} = deployment;
      const servers = await Promise.all([
        deployment.startServer(),
        deployment.startServer({DATABASE_URL: databaseUrl}),
      ]);
      server = servers[0];
      otherServerAdmin = await setUpOrganisation(deployment, servers[1]);

      proxy.startOutage();
      proxy.endOutage();
      await proxy.dropAfterQuery('LISTEN');
    },
    {timeout: 180_000},
  );

  after(() => deployment.stop());

  it("relays another server's changes", async t => {
    const socket = io(server.url, {
      transports: ['websocket'],
      auth: {token: otherServerAdmin.accessToken},
    });
    t.after(() => socket.close());
    const events = [];
    socket.on('changed', event => events.push(event));

    // Changes made before the subscription returns are not replayed.
    const firstEvent = await waitUntil(async () => {
      await createClient(otherServerAdmin);
      return events[0];
    });

    assert.deepEqual(firstEvent, {resources: ['clients']});
  });

  it('leaks no connection that blocks its shutdown', async () => {
    await sleep(MAX_RECONNECT_DELAY_MS);

    await server.requestShutdown();

    assert.equal(await server.waitForExitCode(), 0);
  });
});
