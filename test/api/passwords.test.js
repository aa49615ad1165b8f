import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import pino from 'pino';
import {createMemoryParts} from '../../dev/memoryParts.js';
import {createRuntime} from '../../server/runtime.js';
import {
  activateAccount,
  generateEmail,
  PASSWORD,
  registerOwnerEmail,
  requestCode,
  signIn,
} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const INVALID_CODE = {status: 422, code: 'invalid_code'};

describeApi('codes and passwords', server => {
  let email;

  beforeEach(() => {
    email = registerOwnerEmail(server);
  });

  const setPassword = (code, password = PASSWORD) =>
    server.anonymous.post('/auth/password', {email, code, password});

  const repeatRequest = (count, path, body) =>
    Promise.all(
      _.times(count, () => server.anonymous.send('POST', path, body)),
    );

  const tryWrongCodes = (count, code) =>
    repeatRequest(count, '/auth/password', {
      email,
      code: code === '00000000' ? '11111111' : '00000000',
      password: PASSWORD,
    });

  it('signs a new owner in with no member', async () => {
    assert.equal(
      (await setPassword(await requestCode(server, email))).member,
      null,
    );
  });

  it('accepts a code once', async () => {
    const code = await requestCode(server, email);
    await setPassword(code);

    await assert.rejects(setPassword(code), INVALID_CODE);
  });

  it('accepts a code in its tenth minute', async () => {
    const code = await requestCode(server, email);
    server.clock.setTime(addMinutes(START_TIME, 9.9));

    assert.ok((await setPassword(code)).accessToken);
  });

  it('rejects a code after ten minutes', async () => {
    const code = await requestCode(server, email);
    server.clock.setTime(addMinutes(START_TIME, 10));

    await assert.rejects(setPassword(code), INVALID_CODE);
  });

  it('accepts a code on the fifth attempt', async () => {
    const code = await requestCode(server, email);
    await tryWrongCodes(4, code);

    assert.ok((await setPassword(code)).accessToken);
  });

  it('rejects a code on the sixth attempt', async () => {
    const code = await requestCode(server, email);
    await tryWrongCodes(5, code);

    await assert.rejects(setPassword(code), INVALID_CODE);
  });

  it('rejects a code that a newer one replaced', async () => {
    const code = await requestCode(server, email);
    await requestCode(server, email);

    await assert.rejects(setPassword(code), INVALID_CODE);
  });

  it('keeps the code when the password is too short', async () => {
    const code = await requestCode(server, email);
    await assertFieldError(setPassword(code, 'short'), 'password');

    assert.ok((await setPassword(code)).accessToken);
  });

  it('mails nothing to an unknown address', async () => {
    const to = generateEmail('unknown');
    await server.anonymous.post('/auth/code', {email: to});

    assert.deepEqual(_.filter(server.mailbox.messages, {to}), []);
  });

  for (const path of ['/auth/code', '/auth/password', '/auth/login']) {
    it(`answers ${path} alike for known and unknown addresses`, async () => {
      await activateAccount(server, email);
      const getResponse = async address =>
        _.omit(
          await server.anonymous.send('POST', path, {
            email: address,
            code: '12345678',
            password: 'wrong password',
          }),
          'headers',
        );

      assert.deepEqual(
        await getResponse(generateEmail('unknown')),
        await getResponse(email),
      );
    });
  }

  for (const [path, limit, fields] of [
    ['/auth/code', 5],
    ['/auth/login', 10, {password: 'wrong'}],
  ]) {
    it(`limits ${path} to ${limit} attempts, for an unknown address too`, async () => {
      const responses = await repeatRequest(limit + 1, path, {
        email: generateEmail('unknown'),
        ...fields,
      });

      const limited = _.filter(responses, {status: 429});
      assert.equal(limited.length, 1);
      assert.match(limited[0].headers.get('Retry-After'), /^[1-9]\d+$/);
    });
  }

  it('lifts a sign-in lockout when the password is reset', async () => {
    await activateAccount(server, email);
    await repeatRequest(10, '/auth/login', {email, password: 'wrong'});
    await assert.rejects(signIn(server, {email}), {status: 429});

    await activateAccount(server, email);

    assert.ok((await signIn(server, {email})).accessToken);
  });

  it('rejects the old password after a reset', async () => {
    await activateAccount(server, email);
    await setPassword(await requestCode(server, email), 'another password');

    await assert.rejects(signIn(server, {email}), {
      status: 401,
      code: 'invalid_credentials',
    });
  });

  it('signs other devices out on a reset', async () => {
    const otherDevice = await activateAccount(server, email);
    await activateAccount(server, email);

    await assert.rejects(otherDevice.get('/auth/session'), {status: 401});
  });
});

it('hashes passwords with Argon2id and 19 MiB unless a hasher is handed in', async () => {
  const logger = pino({level: 'error'});
  const {parts} = await createRuntime({
    ...createMemoryParts(logger),
    logger,
    settings: {},
  });

  assert.match(
    await parts.passwordHasher.hash(PASSWORD),
    /^\$argon2id\$v=19\$m=19456,t=2,/,
  );
});
