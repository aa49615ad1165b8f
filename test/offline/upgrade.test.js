import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {signIn} from '../support/accounts.js';
import {readFixture, startUpgradedServer} from '../support/upgrade.js';
import {startTestDevice} from './support/testDevice.js';

const {tokens, storage} = JSON.parse(await readFixture('phone024.json'));

describe('a phone with the unsent work of release 1.0.0', () => {
  let server;
  let device;
  let admin;

  const listItems = async path => (await admin.get(path)).items;

  before(async () => {
    server = await startUpgradedServer('024');
    admin = await signIn(server, {email: 'owner2@firm.example'});
    device = await startTestDevice(server);
    device.killApp();
    device.storage.rows = new Map(Object.entries(storage));
    await device.keychain.writeTokens(tokens);
    await device.launchApp();
    await device.sendQueue();
  });

  after(async () => {
    await device?.stop();
    await server?.stop();
  });

  it('sends its whole queue without a new sign-in', () => {
    assert.deepEqual(device.getUnsent(), []);
  });

  it('creates, edits, times and deletes its entries', async () => {
    const entries = await listItems('/time-entries?from=2027-01-04');

    assert.deepEqual(
      entries.map(({date, minutes, note}) => [date, minutes, note]),
      [
        ['2027-01-07', 105, 'मुंबई'],
        ['2027-01-06', 40, null],
      ],
    );
  });

  it('creates and moves its tasks', async () => {
    const tasks = await listItems('/tasks');

    assert.deepEqual(_.mapValues(_.keyBy(tasks, 'title'), 'status'), {
      'Draw wireframes': 'review',
      'Site visit': 'todo',
    });
  });

  it('posts its comment', async () => {
    assert.ok(_.some(await listItems('/comments'), {body: 'No signal here'}));
  });

  it('keeps what needed attention', () => {
    assert.deepEqual(_.map(device.getRefused(), 'record.note'), [
      'In an approved week',
    ]);
  });
});
