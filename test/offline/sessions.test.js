import assert from 'node:assert/strict';
import {it} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {sessionActions} from '~redux/actions/sessionActions';
import {selectSession} from '~redux/slices/sessionSlice';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {START_TIME} from '../support/server.js';
import {describeOffline} from './support/offlineSuite.js';
import {revokeSession} from './support/testDevice.js';

describeOffline('the queue and the session', fixture => {
  async function expireWithUnsentEntry() {
    await fixture.queueEntry();
    await revokeSession(fixture.server, fixture.device);
    await fixture.device.sendQueue();
    assert.equal(fixture.device.select(selectSession).hasExpired, true);
  }

  it('refreshes an expired token and sends the edit', async () => {
    const {server, device} = fixture;
    await fixture.queueEntry();
    server.clock.setTime(addMinutes(START_TIME, 16));

    await device.sendQueue();

    assert.equal(_.last(device.proxy.deliveries).status, 201);
  });

  it('rejects a save made after the session has expired', async () => {
    await expireWithUnsentEntry();

    await assert.rejects(fixture.queueEntry(), {code: 'unauthenticated'});
  });

  it('sends the queue when its member signs in again', async () => {
    const {device, staff} = fixture;
    await expireWithUnsentEntry();
    await device.restartApp();

    await device.signIn(staff);
    await device.waitForSender();

    assert.equal((await fixture.listServerEntries()).length, 1);
  });

  it("neither shows nor sends one member's queue as another's", async () => {
    const {device, admin} = fixture;
    await expireWithUnsentEntry();

    await device.signIn(admin);
    await device.sendQueue();

    assert.deepEqual(device.select(timeEntries.selectEntities), {});
    assert.deepEqual(await fixture.listServerEntries(), []);
  });

  it("keeps one member's queue when another signs out", async () => {
    const {device, admin, staff} = fixture;
    await expireWithUnsentEntry();
    await device.signIn(admin);

    await device.dispatch(sessionActions.signOut({discardsQueue: true}));
    await device.signIn(staff);
    await device.waitForSender();

    assert.equal((await fixture.listServerEntries()).length, 1);
  });

  it("sends nothing when the keychain holds another member's tokens", async () => {
    const {device, admin} = fixture;
    await fixture.queueEntry();
    await device.keychain.writeTokens(
      _.pick(admin, ['accessToken', 'refreshToken']),
    );

    await device.restartApp();
    await device.sendQueue();

    assert.deepEqual(await fixture.listServerEntries(), []);
  });

  const useUpSharedAttempts = () =>
    Promise.all(
      _.times(10, () =>
        fixture.server.anonymous.send('POST', '/auth/login', {
          email: fixture.staff.email,
          password: 'wrong',
        }),
      ),
    );

  it('signs in after a sign-out, though others used up the shared attempts', async () => {
    const {device, staff} = fixture;
    device.setOnline(true);
    await device.dispatch(sessionActions.signOut());
    await useUpSharedAttempts();

    await device.signIn(staff);

    assert.equal(device.select(selectSession).isSignedIn, true);
  });

  it('becomes a known device at its first refresh after an upgrade', async () => {
    const {server, device, staff} = fixture;
    await device.storage.removeItem('deviceToken');
    await device.restartApp();
    device.setOnline(true);
    server.clock.setTime(addMinutes(START_TIME, 16));
    await device.dispatch(sessionActions.signOut());
    await useUpSharedAttempts();

    await device.signIn(staff);

    assert.equal(device.select(selectSession).isSignedIn, true);
  });

  it('has wiped the queue, the cache and the tokens when sign-out resolves', async () => {
    const {device, project, staff} = fixture;
    await fixture.queueEntry({note: 'Private note'});
    const privateTexts = ['Private note', project.name, staff.email];
    assert.ok(privateTexts.every(device.storage.containsText));

    await device.dispatch(sessionActions.signOut({discardsQueue: true}));

    assert.deepEqual(privateTexts.filter(device.storage.containsText), []);
    assert.equal(await device.keychain.readTokens(), null);
  });
});
