import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {io} from 'socket.io-client';
import {addMember, createAdmin} from '../support/accounts.js';
import {
  createClient,
  createInvoice,
  createItem,
  recordPayment,
} from '../support/billing.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

const listResources = ({events}) =>
  _.uniq(_.flatMap(events, 'resources')).sort();

const waitForResource = (device, resource) =>
  waitUntil(() => listResources(device).includes(resource));

const assertDisconnected = async device =>
  assert.equal(
    await waitUntil(() => device.disconnectReason),
    'io server disconnect',
  );

describeApi('live updates', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  function connectDevice(t, {accessToken}) {
    const socket = io(server.url, {
      auth: {token: accessToken},
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    t.after(() => socket.close());
    const device = {events: [], disconnectReason: null};
    socket.on('changed', event => device.events.push(event));
    socket.on('disconnect', reason => {
      device.disconnectReason = reason;
    });
    return new Promise((resolve, reject) => {
      socket.on('connect', () => resolve(device));
      socket.on('connect_error', reject);
    });
  }

  it('rejects an invalid token', t =>
    assert.rejects(connectDevice(t, {accessToken: 'invalid'}), {
      message: 'unauthenticated',
    }));

  it('names the resource and sends no record', async t => {
    const device = await connectDevice(t, admin);
    await createClient(admin);
    await waitForResource(device, 'clients');

    assert.deepEqual(device.events, [{resources: ['clients']}]);
  });

  it('tells a member nothing about billing', async t => {
    const device = await connectDevice(
      t,
      await addMember(server, admin, 'member'),
    );
    await recordPayment(admin, await createInvoice(admin));
    // Events arrive in order, so this one follows any event about billing.
    await admin.patch('/organisation', {name: 'Renamed'});
    await waitForResource(device, 'organisation');

    assert.deepEqual(_.without(listResources(device), 'members'), [
      'organisation',
    ]);
  });

  it('tells another organisation nothing', async t => {
    const outsider = await createAdmin(server);
    const device = await connectDevice(t, outsider);
    await createClient(admin);
    await createItem(outsider);
    await waitForResource(device, 'items');

    assert.deepEqual(listResources(device), ['items']);
  });

  it('disconnects at sign-out', async t => {
    const device = await connectDevice(t, admin);
    await admin.post('/auth/logout');

    await assertDisconnected(device);
  });

  it('disconnects on a role change', async t => {
    const manager = await addMember(server, admin, 'manager');
    const device = await connectDevice(t, manager);
    await admin.patch(`/members/${manager.member.id}`, {role: 'member'});

    await assertDisconnected(device);
  });

  it('disconnects when the access token expires', async t => {
    server.clock.setTime(addMinutes(START_TIME, 14.999));

    await assertDisconnected(await connectDevice(t, admin));
  });
});
