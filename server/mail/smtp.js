import nodemailer from 'nodemailer';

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
