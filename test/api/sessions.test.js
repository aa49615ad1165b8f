import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addDays, addMinutes} from '@kaambahi/domain/calendar';
import {runDailyJob} from '../../server/jobs/daily.js';
import {createAdmin, signIn} from '../support/accounts.js';
import {createApiClient} from '../support/apiClient.js';
import {START_TIME, TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const UNAUTHENTICATED = {status: 401, code: 'unauthenticated'};

const getSessionStatus = async api =>
  (await api.send('GET', '/auth/session')).status;

describeApi('sessions', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const refreshSession = async ({refreshToken}) =>
    createApiClient(
      server.url,
      await server.anonymous.post('/auth/refresh', {refreshToken}),
    );

  it('returns the member at sign-in', async () => {
    assert.deepEqual((await signIn(server, admin)).member, admin.member);
  });

  for (const [minuteCount, status] of [
    [14.9, 200],
    [15, 401],
  ]) {
    it(`answers ${status} to an access token after ${minuteCount} minutes`, async () => {
      server.clock.setTime(addMinutes(START_TIME, minuteCount));

      assert.equal(await getSessionStatus(admin), status);
    });
  }

  it('replaces an expired access token', async () => {
    server.clock.setTime(addMinutes(START_TIME, 60));

    assert.equal(await getSessionStatus(await refreshSession(admin)), 200);
  });

  it('rotates the refresh token', async () => {
    assert.notEqual(
      (await refreshSession(admin)).refreshToken,
      admin.refreshToken,
    );
  });

  it('survives lost refresh responses', async () => {
    await refreshSession(admin);
    await refreshSession(admin);

    assert.equal(await getSessionStatus(await refreshSession(admin)), 200);
  });

  it('signs the device out when a superseded refresh token is replayed', async () => {
    const latest = await refreshSession(await refreshSession(admin));

    await assert.rejects(refreshSession(admin), UNAUTHENTICATED);

    assert.equal(await getSessionStatus(latest), 401);
  });

  it('revokes both tokens at sign-out', async () => {
    await admin.post('/auth/logout');

    assert.equal(await getSessionStatus(admin), 401);
    await assert.rejects(refreshSession(admin), UNAUTHENTICATED);
  });

  it('leaves other devices signed in at sign-out', async () => {
    const otherDevice = await signIn(server, admin);
    await admin.post('/auth/logout');

    assert.equal(await getSessionStatus(otherDevice), 200);
  });

  it('keeps a session that was idle for 89 days', async () => {
    server.clock.setTime(addDays(TODAY, 89));
    await runDailyJob(server.parts);

    assert.equal(await getSessionStatus(await refreshSession(admin)), 200);
  });

  it('ends a session that was idle for over 90 days', async () => {
    server.clock.setTime(addDays(TODAY, 91));

    await assert.rejects(refreshSession(admin), UNAUTHENTICATED);
  });
});
