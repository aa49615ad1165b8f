import pino from 'pino';
import {createSmtpMailer} from './mail/smtp.js';
import {createPostgresParts} from './postgresParts.js';
import {createRuntime} from './runtime.js';
import {loadSettings} from './settings.js';

/** Assembles the server from its settings and the real parts. */
export async function createProductionRuntime() {
  const settings = loadSettings();
  const logger = pino();
  return createRuntime({
    ...(await createPostgresParts(settings.databaseUrl, logger)),
    mailer: createSmtpMailer(settings),
    clock: {getTime: () => new Date()},
    logger,
    settings,
  });
}
