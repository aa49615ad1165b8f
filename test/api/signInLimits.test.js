import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, it} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {
  activateAccount,
  generateEmail,
  PASSWORD,
  readMailedCode,
  registerOwnerEmail,
} from '../support/accounts.js';
import {runDailyJobOn} from '../support/recurring.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const LIMITED = {status: 429};

describeApi('sign-in limits', server => {
  let email, account, deviceToken;

  beforeEach(async () => {
    email = registerOwnerEmail(server);
    account = await activateAccount(server, email);
    deviceToken = randomUUID();
  });

  const signIn = fields =>
    server.anonymous.post('/auth/login', {
      email,
      password: PASSWORD,
      ...fields,
    });

  const repeatRequest = (count, path, fields) =>
    Promise.all(
      _.times(count, () =>
        server.anonymous.send('POST', path, {email, ...fields}),
      ),
    );

  const sendWrongPasswords = (count, fields) =>
    repeatRequest(count, '/auth/login', {password: 'wrong', ...fields});

  async function requestOwnCode() {
    await server.anonymous.post('/auth/code', {email, deviceToken});
    return readMailedCode(server, email);
  }

  const resetPassword = code =>
    server.anonymous.post('/auth/password', {
      email,
      code,
      password: PASSWORD,
      deviceToken,
    });

  it('let a known phone in after others used up the shared attempts', async () => {
    await signIn({deviceToken});
    await sendWrongPasswords(10);

    assert.ok((await signIn({deviceToken})).accessToken);
  });

  it('know a phone that has only refreshed its session', async () => {
    const {refreshToken} = account;
    await server.anonymous.post('/auth/refresh', {refreshToken, deviceToken});
    await sendWrongPasswords(10);

    assert.ok((await signIn({deviceToken})).accessToken);
  });

  it('mail a known phone a code after others used up the shared requests', async () => {
    await signIn({deviceToken});
    await repeatRequest(5, '/auth/code');

    assert.ok((await resetPassword(await requestOwnCode())).accessToken);
  });

  it("keep others from replacing or using up a known phone's code", async () => {
    await signIn({deviceToken});
    const code = await requestOwnCode();

    await repeatRequest(1, '/auth/code');
    await repeatRequest(5, '/auth/password', {
      code: '00000000',
      password: PASSWORD,
    });

    assert.ok((await resetPassword(code)).accessToken);
  });

  it('let a signed-in member change their password meanwhile', async () => {
    await account.post('/organisation', {
      name: 'Studio',
      stateCode: '29',
      address: '1 MG Road',
    });
    await sendWrongPasswords(10);

    const {status} = await account.send('PATCH', '/auth/password', {
      currentPassword: PASSWORD,
      newPassword: 'another long password',
    });

    assert.equal(status, 204);
  });

  it('give a known phone ten attempts', async () => {
    await signIn({deviceToken});

    const responses = await sendWrongPasswords(11, {deviceToken});

    assert.deepEqual(_.countBy(responses, 'status'), {401: 10, 429: 1});
  });

  it('give a new phone no attempts of its own', async () => {
    await sendWrongPasswords(10);

    await assert.rejects(signIn({deviceToken}), LIMITED);
  });

  it("do not know a phone from a colleague's sign-in", async () => {
    const colleague = await activateAccount(server, registerOwnerEmail(server));
    await signIn({email: colleague.email, deviceToken});
    await sendWrongPasswords(10);

    await assert.rejects(signIn({deviceToken}), LIMITED);
  });

  it('know only the five phones used last', async () => {
    await signIn({deviceToken});
    server.clock.setTime(addMinutes(START_TIME, 1));
    for (const otherToken of _.times(5, () => randomUUID())) {
      await signIn({deviceToken: otherToken});
    }
    await sendWrongPasswords(10);

    await assert.rejects(signIn({deviceToken}), LIMITED);
  });

  it('forget a phone after a year without use', async () => {
    await signIn({deviceToken});
    await runDailyJobOn(server, account, '2028-01-08');
    await sendWrongPasswords(10);

    await assert.rejects(signIn({deviceToken}), LIMITED);
  });

  it('keep counting wrong passwords across a successful sign-in', async () => {
    await sendWrongPasswords(9);
    await signIn();

    const responses = await sendWrongPasswords(2);

    assert.deepEqual(_.countBy(responses, 'status'), {401: 1, 429: 1});
  });

  it('leave no lockout after a burst of right passwords', async () => {
    await repeatRequest(30, '/auth/login', {password: PASSWORD});

    assert.ok((await signIn()).accessToken);
  });

  it('answer a new phone alike for known and unknown addresses', async () => {
    async function getRefusal(address) {
      await sendWrongPasswords(10, {email: address});
      return (await sendWrongPasswords(1, {email: address, deviceToken}))[0]
        .body;
    }

    assert.deepEqual(
      await getRefusal(generateEmail('unknown')),
      await getRefusal(email),
    );
  });

  it('log one line when a limit is passed', async testContext => {
    const {mock} = testContext.mock.method(server.parts.logger, 'warn');
    const {id} = await server.parts.store.users.findByEmail(email);

    await sendWrongPasswords(15);

    assert.deepEqual(_.flatMap(mock.calls, 'arguments'), [
      `Sign-in limit passed: limit=passwordAttempts userId=${id} allowance=shared`,
    ]);
  });
});
