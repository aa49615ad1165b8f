import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, describe, it} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import {decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT} from 'jose';
import {createCannedToken} from '../../dev/cannedSignOn.js';
import {createOidcProvider, readEmailClaims} from '../../server/oidc.js';
import {
  addMember,
  createAdmin,
  generateEmail,
  readMailedCode,
  registerOwnerEmail,
} from '../support/accounts.js';
import {
  CLIENT_ID,
  OTHER_CLIENT_ID,
  startOidcProvider,
} from '../support/oidc.js';
import {describeApi} from '../support/suites.js';

const buildGoogleClaims = email => ({
  email,
  email_verified: true,
  hd: 'firm.example',
});

const buildEntraClaims = email => ({
  email,
  preferred_username: email,
  oid: randomUUID(),
  tid: randomUUID(),
});

// The last base64url character of an RS256 signature has four unused bits.
const reencodeSignature = idToken =>
  idToken.slice(0, -1) + String.fromCharCode(idToken.at(-1).charCodeAt(0) + 1);

describeApi('single sign-on', server => {
  let provider;
  let admin;

  before(async () => {
    provider = await startOidcProvider();
  });

  after(() => provider.stop());

  beforeEach(async () => {
    // The provider stamps tokens with the system's time.
    server.clock.setTime(new Date());
    server.parts.identityProvider = createOidcProvider({
      issuer: provider.issuer,
      clientId: CLIENT_ID,
    });
    admin = await createAdmin(server);
  });

  const postToken = (idToken, code) =>
    server.anonymous.post('/auth/sso', {idToken, code});
  const signInWithClaims = async claims =>
    postToken(await provider.requestIdToken(claims));
  const requestAdminToken = clientId =>
    provider.requestIdToken(buildGoogleClaims(admin.email), clientId);
  const assertTokenRejected = idToken =>
    assert.rejects(postToken(idToken), {status: 401, code: 'invalid_id_token'});

  it('publishes the issuer and client id', async () => {
    assert.deepEqual(await server.anonymous.get('/auth/config'), {
      issuer: provider.issuer,
      clientId: CLIENT_ID,
    });
  });

  it('rejects every token when it is not configured', async () => {
    server.parts.identityProvider = null;

    await assert.rejects(postToken(await requestAdminToken()), {
      code: 'sso_not_configured',
    });
  });

  it('signs in an address that the provider vouches for', async () => {
    const {member} = await postToken(await requestAdminToken());

    assert.equal(member.id, admin.member.id);
  });

  it('lets a new owner reach setup', async () => {
    const {member} = await signInWithClaims(
      buildGoogleClaims(registerOwnerEmail(server)),
    );

    assert.equal(member, null);
  });

  it('identifies a linked user by subject, whatever address the token names', async () => {
    const staff = await addMember(server, admin, 'member');
    const sub = randomUUID();
    await signInWithClaims({sub, ...buildGoogleClaims(staff.email)});

    const {member} = await signInWithClaims({
      sub,
      ...buildGoogleClaims(admin.email),
    });

    assert.equal(member.id, staff.member.id);
  });

  it('links an unverified address once the mailed code is given', async () => {
    const claims = {sub: randomUUID(), ...buildEntraClaims(admin.email)};
    const idToken = await provider.requestIdToken(claims);
    await assert.rejects(postToken(idToken), {code: 'sso_code_required'});
    await postToken(idToken, readMailedCode(server, admin.email));

    assert.equal((await signInWithClaims(claims)).member.id, admin.member.id);
  });

  it('rejects a wrong mailed code', async () => {
    const idToken = await provider.requestIdToken(
      buildEntraClaims(admin.email),
    );
    await assert.rejects(postToken(idToken));

    await assert.rejects(postToken(idToken, '00000000'), {
      code: 'invalid_code',
    });
  });

  it('does not reveal that an unverified address is unknown', () =>
    assert.rejects(
      signInWithClaims(buildEntraClaims(generateEmail('stranger'))),
      {code: 'sso_code_required'},
    ));

  it('tells an unknown person to ask an admin', () =>
    assert.rejects(
      signInWithClaims(buildGoogleClaims(generateEmail('stranger'))),
      {status: 403, detail: /Ask an admin/},
    ));

  it('rejects a linked member who was deactivated', async () => {
    const staff = await addMember(server, admin, 'member');
    const claims = {sub: randomUUID(), ...buildGoogleClaims(staff.email)};
    await signInWithClaims(claims);
    await admin.patch(`/members/${staff.member.id}`, {active: false});

    await assert.rejects(signInWithClaims(claims), {
      code: 'account_deactivated',
    });
  });

  it('rejects a reused token', async () => {
    const idToken = await requestAdminToken();
    await postToken(idToken);

    await assertTokenRejected(idToken);
  });

  it('rejects a reused token whose signature is encoded differently', async () => {
    const idToken = await requestAdminToken();
    // The variant goes first, to prove that its signature verifies.
    await postToken(reencodeSignature(idToken));

    await assertTokenRejected(idToken);
  });

  it('rejects an expired token', async () => {
    const idToken = await requestAdminToken();
    server.clock.setTime(addMinutes(new Date(), 62));

    await assertTokenRejected(idToken);
  });

  it('rejects a token for another audience', async () =>
    assertTokenRejected(await requestAdminToken(OTHER_CLIENT_ID)));

  it('rejects a token from another issuer', async () => {
    const claims = decodeJwt(await requestAdminToken());

    await assertTokenRejected(
      await provider.signClaims({...claims, iss: 'https://other.example'}),
    );
  });

  it('rejects an unsigned token', async () => {
    const claims = decodeJwt(await requestAdminToken());

    await assertTokenRejected(new UnsecuredJWT(claims).encode());
  });

  it('rejects a token signed with another key', async () => {
    const {privateKey} = await generateKeyPair('RS256');
    const token = new SignJWT(decodeJwt(await requestAdminToken()));

    await assertTokenRejected(
      await token.setProtectedHeader({alg: 'RS256'}).sign(privateKey),
    );
  });

  it("rejects the preview's canned tokens", () =>
    assertTokenRejected(createCannedToken('asha')));
});

describe('readEmailClaims for Google', () => {
  const cases = [
    [{email: 'a@gmail.com', email_verified: true}, true],
    [{email: 'a@firm.example', email_verified: true, hd: 'firm.example'}, true],
    [{email: 'a@firm.example', email_verified: true}, false],
    [{email: 'a@gmail.com', email_verified: false}, false],
  ];
  for (const [claims, expected] of cases) {
    it(`returns isEmailVerified=${expected} for ${JSON.stringify(claims)}`, () => {
      assert.equal(
        readEmailClaims('https://accounts.google.com', claims).isEmailVerified,
        expected,
      );
    });
  }
});
