import nodemailer from 'nodemailer';
import {formatFailure, toSmtpFailure} from './smtpErrors.js';

export function createSmtpMailer({smtpUrl, mailFrom}) {
  const url = new URL(smtpUrl);
  url.searchParams.set('connectionTimeout', '15000');
  url.searchParams.set('socketTimeout', '60000');
  if (url.password) {
    // Otherwise nodemailer logs in unencrypted when the server offers no STARTTLS.
    url.searchParams.set('requireTLS', 'true');
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
  }
  return nodemailer.createTransport(url.href, {from: mailFrom});
}

/** Logs whether the SMTP server accepts a connection and the login. Never rejects. */
export async function checkSmtp({mailer, logger}) {
  try {
    await mailer.verify();
    logger.info(
      'SMTP check passed for SMTP_URL. MAIL_FROM and relaying are checked by the first mail',
    );
  } catch (error) {
    logger.error(
      `SMTP check failed for SMTP_URL, so no mail or sign-in code can be sent: ${formatFailure(toSmtpFailure(error))}`,
    );
  }
}
