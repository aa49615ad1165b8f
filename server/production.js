import pino from 'pino';
import {createSmtpMailer} from './mail/smtp.js';
import {createOidcProvider} from './oidc.js';
import {createPostgresParts} from './postgresParts.js';
import {createRuntime} from './runtime.js';
import {loadSettings} from './settings.js';

async function connectDatabase({databaseUrl, databaseTimeoutSeconds}, logger) {
  try {
    return await createPostgresParts(
      databaseUrl,
      logger,
      databaseTimeoutSeconds,
    );
  } catch (error) {
    // Only the message: the error object can hold the URL with its password.
    logger.fatal(
      `Could not use the database at DATABASE_URL: ${error.message || error.code}`,
    );
    process.exit(1);
  }
}

/** Assembles the server from its settings and the real parts. */
export async function createProductionRuntime() {
  const settings = loadSettings();
  const logger = pino();
  return createRuntime({
    ...(await connectDatabase(settings, logger)),
    mailer: createSmtpMailer(settings),
    identityProvider: settings.oidcIssuer
      ? createOidcProvider({
          issuer: settings.oidcIssuer,
          clientId: settings.oidcClientId,
        })
      : null,
    clock: {getTime: () => new Date()},
    logger,
    settings,
  });
}
