import {createHash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {request as playwrightRequest} from '@playwright/test';
import {exportJWK, generateKeyPair, SignJWT} from 'jose';
import Provider from 'oidc-provider';

const REDIRECT_URI = 'com.kaambahi.app://oauth/redirect/';
const LIFETIME_SECONDS = 3600;

export const CLIENT_ID = 'kaambahi';
export const OTHER_CLIENT_ID = 'another-app';

const buildConfiguration = (jwk, claimsBySubject) => ({
  jwks: {keys: [jwk]},
  cookies: {keys: [randomUUID()]},
  clients: [CLIENT_ID, OTHER_CLIENT_ID].map(clientId => ({
    client_id: clientId,
    application_type: 'native',
    token_endpoint_auth_method: 'none',
    redirect_uris: [REDIRECT_URI],
  })),
  claims: {
    openid: [
      'sub',
      'email',
      'email_verified',
      'hd',
      'preferred_username',
      'oid',
      'tid',
    ],
  },
  features: {devInteractions: {enabled: false}},
  ttl: Object.fromEntries(
    ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(name => [
      name,
      LIFETIME_SECONDS,
    ]),
  ),
  findAccount: (context, sub) => ({
    accountId: sub,
    claims: () => claimsBySubject.get(sub),
  }),
});

// Acts as the user who signs in as `login_hint` and consents.
async function finishInteraction(provider, request, response) {
  const {params} = await provider.interactionDetails(request, response);
  const accountId = params.login_hint;
  const grant = new provider.Grant({accountId, clientId: params.client_id});
  grant.addOIDCScope('openid');
  await provider.interactionFinished(request, response, {
    login: {accountId},
    consent: {grantId: await grant.save()},
  });
}

// The authorisation code flow with PKCE, as react-native-app-auth runs it.
async function runCodeFlow(issuer, {sub, clientId}) {
  const browser = await playwrightRequest.newContext({
    baseURL: issuer,
    maxRedirects: 0,
  });
  const verifier = randomUUID().repeat(2);
  const client = {client_id: clientId, redirect_uri: REDIRECT_URI};
  let location = `/auth?${new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: 'openid',
    login_hint: sub,
    nonce: randomUUID(),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  })}`;
  while (!location.startsWith(REDIRECT_URI)) {
    location = (await browser.get(location)).headers().location;
  }

  const code = new URL(location).searchParams.get('code');
  const response = await browser.post('/token', {
    form: {
      ...client,
      grant_type: 'authorization_code',
      code,
      code_verifier: verifier,
    },
  });
  const tokens = await response.json();
  await browser.dispose();
  return tokens.id_token;
}

/** Starts a real OpenID provider on loopback. */
export async function startOidcProvider() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const issuer = `http://127.0.0.1:${httpServer.address().port}`;
  const {privateKey} = await generateKeyPair('RS256', {extractable: true});
  const claimsBySubject = new Map();
  const provider = new Provider(
    issuer,
    buildConfiguration(await exportJWK(privateKey), claimsBySubject),
  );
  const handleRequest = provider.callback();
  httpServer.on('request', (request, response) =>
    request.url.startsWith('/interaction/')
      ? finishInteraction(provider, request, response)
      : handleRequest(request, response),
  );

  return {
    issuer,
    requestIdToken({sub = randomUUID(), ...claims}, clientId = CLIENT_ID) {
      claimsBySubject.set(sub, {sub, ...claims});
      return runCodeFlow(issuer, {sub, clientId});
    },
    signClaims: claims =>
      new SignJWT(claims).setProtectedHeader({alg: 'RS256'}).sign(privateKey),
    stop: () => httpServer.close(),
  };
}
