import {addMinutes} from '@kaambahi/domain/calendar';
import {
  activateAccount,
  addMember,
  PASSWORD,
  registerOwnerEmail,
  requestCode,
  signIn,
} from '../../support/accounts.js';
import {PERSONAL_RECORD, PUBLIC, SIGNED_IN, STAFF} from './outcomes.js';
import {withBody, withNoInput} from './samples.js';

/** Takes an ID token to be a verified address. */
const identityProvider = {
  verifyIdToken: (idToken, now) => ({
    issuer: 'https://sso.firm.example',
    subject: idToken,
    email: idToken,
    isEmailVerified: true,
    expiresAt: addMinutes(now, 60),
  }),
};

const createAccount = server =>
  activateAccount(server, registerOwnerEmail(server));

async function createPasswordSample({server}) {
  const email = registerOwnerEmail(server);
  const code = await requestCode(server, email);
  return {body: {email, code, password: PASSWORD}};
}

async function createLoginSample({server}) {
  const {email} = await createAccount(server);
  return {body: {email, password: PASSWORD}};
}

function createSsoSample({server}) {
  server.parts.identityProvider = identityProvider;
  return {body: {idToken: registerOwnerEmail(server)}};
}

/** Uses single sign-on, which is quicker than hashing a password. */
export async function signInNewOwner({server}) {
  const {body} = createSsoSample({server});
  return server.anonymous.post('/auth/sso', body);
}

async function createRefreshSample(company) {
  const {refreshToken} = await signInNewOwner(company);
  return {body: {refreshToken}};
}

async function createDeviceSample({server, projectMember}) {
  const secondDevice = await signIn(server, projectMember);
  const {items} = await secondDevice.get('/auth/devices');
  return {params: {id: items.find(device => device.isCurrent).id}};
}

export const ACCOUNT_POLICY = {
  'GET /health': [PUBLIC, withNoInput],
  'GET /openapi.json': [PUBLIC, withNoInput],
  'GET /privacy': [PUBLIC, withNoInput],
  'GET /auth/config': [PUBLIC, withNoInput],
  'POST /auth/code': [
    PUBLIC,
    ({server}) => ({body: {email: registerOwnerEmail(server)}}),
  ],
  'POST /auth/password': [PUBLIC, createPasswordSample],
  'POST /auth/login': [PUBLIC, createLoginSample],
  'POST /auth/refresh': [PUBLIC, createRefreshSample],
  'POST /auth/sso': [PUBLIC, createSsoSample],
  'POST /auth/logout': [SIGNED_IN, withNoInput, {changesCaller: true}],
  'GET /auth/session': [SIGNED_IN, withNoInput],
  'PATCH /auth/password': [
    STAFF,
    withBody({currentPassword: PASSWORD, newPassword: 'another long password'}),
    {
      changesCaller: true,
      createCaller: ({server, admin}) => addMember(server, admin, 'member'),
    },
  ],
  'GET /auth/devices': [STAFF, withNoInput],
  'DELETE /auth/devices': [STAFF, withNoInput],
  'DELETE /auth/devices/:id': [PERSONAL_RECORD, createDeviceSample],
  'PATCH /profile': [STAFF, withBody({name: 'New name'})],
  'GET /profile/notifications': [STAFF, withNoInput],
  'PATCH /profile/notifications': [
    STAFF,
    withBody({digestEnabled: false, kinds: {week_approved: false}}),
  ],
};
