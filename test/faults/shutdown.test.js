import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {after, before, describe, it} from 'node:test';
import {createDraft} from '../support/billing.js';
import {
  createDeployment,
  PAST_DATE,
  setUpOrganisation,
} from './support/deployment.js';
import {lockDocument} from './support/locks.js';

async function openConnection({url}) {
  const {port, hostname} = new URL(url);
  const socket = connect(port, hostname);
  await once(socket, 'connect');
  return socket;
}

describe('two SIGTERMs during a request', () => {
  let deployment;
  let server;
  let unusedSocket;
  let response;

  before(async () => {
    deployment = await createDeployment();
    server = await deployment.startServer();
    const admin = await setUpOrganisation(deployment, server);
    const draft = await createDraft(admin, {date: PAST_DATE});
    unusedSocket = await openConnection(server);
    const lock = await lockDocument(deployment, draft);
    const request = admin.send('POST', `/invoices/${draft.id}/issue`);
    await lock.waitForBlockedQuery();

    await server.requestShutdown();
    await server.requestShutdown();
    [response] = await Promise.all([request, lock.releaseLock()]);
  });

  after(async () => {
    unusedSocket?.destroy();
    await deployment.stop();
  });

  it('completes the request', () => {
    assert.equal(response.body.number, 'INV/25-26/0001');
  });

  it('tells the client not to reuse the connection', () => {
    assert.equal(response.headers.get('Connection'), 'close');
  });

  it('exits with code 0 although a client keeps a connection open', async () => {
    assert.equal(await server.waitForExitCode(), 0);
  });
});

describe('SIGTERM during a database outage', () => {
  it('exits with code 0', async t => {
    const deployment = await createDeployment();
    t.after(deployment.stop);
    const server = await deployment.startServer();
    deployment.proxy.startOutage();

    await server.requestShutdown();

    assert.equal(await server.waitForExitCode(), 0);
  });
});

describe('SIGTERM to `npm run server`', () => {
  it('stops the server, and npm exits with code 0', async t => {
    const deployment = await createDeployment();
    t.after(deployment.stop);
    const npm = await deployment.startServer({}, ['npm', 'run', 'server']);

    await npm.requestShutdown();

    assert.equal(await npm.waitForExitCode(), 0);
    await assert.rejects(openConnection(npm), {code: 'ECONNREFUSED'});
  });
});
