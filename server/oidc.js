import {Refusal} from '@kaambahi/domain/refusals/index';
import {emailField} from '@kaambahi/domain/schemas/fields';
import {createRemoteJWKSet, errors, jwtVerify} from 'jose';
import _ from 'lodash';

const GOOGLE_ISSUER = 'https://accounts.google.com';
const DISCOVERY_TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_SECONDS = 60;
// jose's codes for a key set that could not be fetched.
const PROVIDER_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code];

/** Reduces an ID token's claims to the address, and whether the provider vouches for it. */
export function readEmailClaims(issuer, claims) {
  // Entra's `email` is optional, and its user names are usually addresses.
  const email =
    emailField.safeParse(claims.email ?? claims.preferred_username).data ??
    null;
  // Google controls only Gmail and Workspace (`hd`) addresses; another may have changed hands.
  const isAuthoritative =
    issuer !== GOOGLE_ISSUER || claims.hd || email?.endsWith('@gmail.com');
  return {
    email,
    isEmailVerified: Boolean(
      claims.email && claims.email_verified === true && isAuthoritative,
    ),
  };
}

async function discoverKeySet(issuer) {
  const response = await fetch(
    `${_.trimEnd(issuer, '/')}/.well-known/openid-configuration`,
    {signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS)},
  );
  if (!response.ok) {
    throw new Error(
      `OpenID discovery for issuer=${issuer} returned status=${response.status}`,
    );
  }
  return createRemoteJWKSet(new URL((await response.json()).jwks_uri));
}

/** Verifies ID tokens from the company's OpenID provider. */
export function createOidcProvider({issuer, clientId}) {
  let keySet;

  async function verifyClaims(idToken, now) {
    try {
      keySet ??= await discoverKeySet(issuer);
      const {payload} = await jwtVerify(idToken, keySet, {
        issuer:
          issuer === GOOGLE_ISSUER ? [issuer, 'accounts.google.com'] : issuer,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(now),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      const isTokenError =
        error instanceof errors.JOSEError &&
        !PROVIDER_ERROR_CODES.includes(error.code);
      throw new Refusal(
        isTokenError ? 'invalid_id_token' : 'service_unavailable',
        {},
        {cause: error},
      );
    }
  }

  return {
    issuer,
    clientId,
    async verifyIdToken(idToken, now) {
      const claims = await verifyClaims(idToken, now);
      return {
        issuer,
        subject: claims.sub,
        expiresAt: new Date(claims.exp * 1000).toISOString(),
        ...readEmailClaims(issuer, claims),
      };
    },
  };
}
