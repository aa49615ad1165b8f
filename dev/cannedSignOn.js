import {addMinutes} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {v4 as uuidv4} from 'uuid';
import {LOGINS} from './demo/logins.js';

export const CANNED_IDENTITIES = [
  {
    subject: 'asha',
    label: LOGINS.admin.name,
    email: LOGINS.admin.email,
    isEmailVerified: true,
  },
  {
    subject: 'vikram',
    label: LOGINS.manager.name,
    email: LOGINS.manager.email,
    isEmailVerified: true,
  },
  {
    subject: 'meera',
    label: `${LOGINS.member.name} (needs a mailed code once)`,
    email: LOGINS.member.email,
    isEmailVerified: false,
  },
  {
    subject: 'visitor',
    label: 'Someone who was not invited',
    email: 'visitor@tarang.example',
    isEmailVerified: true,
  },
];

// The random part lets an identity sign in again, as a token is accepted only once.
export const createCannedToken = subject => `${subject}.${uuidv4()}`;

/** A stand-in for server/oidc.js. */
export const cannedIdentityProvider = {
  issuer: 'https://sso.tarang.example',
  clientId: 'kaambahi-preview',
  async verifyIdToken(idToken, now) {
    const identity = CANNED_IDENTITIES.find(({subject}) =>
      idToken.startsWith(`${subject}.`),
    );
    if (!identity) {
      throw new Refusal('invalid_id_token');
    }
    return {
      ...identity,
      issuer: cannedIdentityProvider.issuer,
      expiresAt: addMinutes(now, 60),
    };
  },
};
