import pino from 'pino';
import {createSmtpMailer} from '../../server/mail/smtp.js';
import {createAdmin} from './accounts.js';
import {runSql} from './database.js';
import {startTestServer} from './server.js';
import {startSmtpServer} from './smtpServer.js';
import {waitUntil} from './waitUntil.js';

export const MAIL_FROM = 'Accounts <accounts@firm.example>';

/** Starts a server, with one admin, that sends through a new SMTP server. */
export async function startServerWithSmtp() {
  const smtp = await startSmtpServer();
  const server = await startTestServer({logger: pino({level: 'silent'})});
  const admin = await createAdmin(server);
  // createAdmin reads its code from the mailbox. Later mail goes through SMTP.
  const transport = createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${smtp.port}`,
    mailFrom: MAIL_FROM,
  });
  server.mailbox.sendMail = message => transport.sendMail(message);
  return {smtp, server, admin};
}

/** Waits for a job to fail, then makes its next attempt due. */
export const skipRetryDelay = (server, {retryLimit = null} = {}) =>
  waitUntil(async () => {
    const jobs = await runSql(
      server,
      `UPDATE pgboss.job SET start_after = now(), retry_limit = coalesce($1, retry_limit)
       WHERE state = 'retry' RETURNING id`,
      [retryLimit],
    );
    return jobs.length > 0;
  });
