import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin, PASSWORD, signIn} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {describeApi} from '../support/suites.js';

const NEW_PASSWORD = 'a brand new password';

describeApi('profile', server => {
  let admin;
  let api;

  beforeEach(async () => {
    admin = await createAdmin(server);
    api = await addMember(server, admin, 'member', {hourlyCost: 650});
  });

  const changePassword = (fields, headers) =>
    api.patch(
      '/auth/password',
      {currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...fields},
      headers,
    );

  const listDevices = async client => (await client.get('/auth/devices')).items;

  it('changes the name and nothing else', async () => {
    await api.patch('/profile', {name: 'Meera', role: 'admin', hourlyCost: 1});

    assertFields(await admin.get(`/members/${api.member.id}`), {
      name: 'Meera',
      role: 'member',
      hourlyCost: '650.00',
    });
  });

  it('hides hourlyCost in the response', async () =>
    assert.equal(
      (await api.patch('/profile', {name: 'Meera'})).hourlyCost,
      undefined,
    ));

  it('replaces the password', async () => {
    await changePassword();

    await assert.doesNotReject(
      signIn(server, {...api, password: NEW_PASSWORD}),
    );
    await assert.rejects(signIn(server, api), {code: 'invalid_credentials'});
  });

  it('signs out only the other devices at a password change', async () => {
    const otherDevice = await signIn(server, api);
    await changePassword();

    await assert.rejects(otherDevice.get('/members'), {status: 401});
    assert.equal((await listDevices(api)).length, 1);
  });

  it('answers a wrong current password with 422', () =>
    assertFieldError(
      changePassword({currentPassword: 'wrong'}),
      'currentPassword',
    ));

  it('rejects a short new password', () =>
    assertFieldError(changePassword({newPassword: 'short'}), 'newPassword'));

  it('answers 429 after ten wrong passwords', async () => {
    await Promise.allSettled(
      _.times(10, () => changePassword({currentPassword: 'wrong'})),
    );

    await assert.rejects(changePassword(), {status: 429});
  });

  it('stores no idempotency key for a password change', async () => {
    await changePassword({}, {'Idempotency-Key': 'change'});

    assert.equal(
      await server.parts.store.idempotencyKeys.find(
        api.member.userId,
        'change',
      ),
      null,
    );
  });

  it('explains that a sign-on account has no password', async () => {
    await server.parts.store.users.savePasswordHash(api.member.userId, null);

    await assert.rejects(changePassword(), {code: 'password_not_set'});
  });

  it('lists devices newest first, and marks the current one', async () => {
    await signIn(server, api);

    assert.deepEqual(_.map(await listDevices(api), 'isCurrent'), [false, true]);
  });

  it('lists no token hash', async () =>
    assert.doesNotMatch(JSON.stringify(await listDevices(api)), /hash/i));

  it('revokes both tokens of a device that is signed out', async () => {
    const otherDevice = await signIn(server, api);
    const [{id}] = await listDevices(api);

    await api.delete(`/auth/devices/${id}`);

    await assert.rejects(otherDevice.get('/members'), {status: 401});
    await assert.rejects(
      server.anonymous.post(
        '/auth/refresh',
        _.pick(otherDevice, 'refreshToken'),
      ),
      {status: 401},
    );
  });

  it('signs out every other device', async () => {
    await Promise.all([signIn(server, api), signIn(server, api)]);

    await api.delete('/auth/devices');

    assert.deepEqual(_.map(await listDevices(api), 'isCurrent'), [true]);
  });

  it("does not sign out someone else's device", async () => {
    const [{id}] = await listDevices(admin);

    await assert.rejects(api.delete(`/auth/devices/${id}`), {status: 404});
  });
});
