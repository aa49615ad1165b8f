import _ from 'lodash';

const MAX_DETAIL_LENGTH = 500;
const ADDRESS = /[^\s<>@]+@[^\s<>@]+/g;

// Numbers such as 5.1.1 are the enhanced status codes of RFC 3463. Servers
// that send none, or a vague one, are recognised by their wording.
const UNKNOWN_RECIPIENT = /^5\d\d[ -]5\.(1\.(1|2|3|6|10)|2\.[12])\b/;
const TOO_LARGE = /^5\d\d[ -]5\.(2\.3|3\.4)\b|message size|too (large|big)/i;
const OVER_QUOTA =
  /^5\d\d[ -]5\.4\.5\b|quota|\blimit|throttl|too many|sending activity/i;
const SETTINGS_REFUSED =
  /^53\d|^5\d\d[ -]5\.1\.[78]\b|relay|authenticat|sender|send ?as|from address|not verified|client host/i;

/** Replaces e-mail addresses, which SMTP replies quote and logs must not keep. */
export const redactAddresses = text => text.replace(ADDRESS, '[address]');

function classifyError({code, command, responseCode, response}) {
  if (!responseCode) {
    // nodemailer itself checks the size that the server advertises, and that a login is complete.
    const reasons = {EMESSAGE: 'message_too_large', EAUTH: 'settings_refused'};
    return reasons[code] ?? 'connection_failed';
  }
  const reply = redactAddresses(response);
  if (command === 'RCPT TO' && UNKNOWN_RECIPIENT.test(reply)) {
    return 'recipient_refused';
  }
  if (responseCode >= 500 && TOO_LARGE.test(reply)) {
    return 'message_too_large';
  }
  if (OVER_QUOTA.test(reply)) {
    return 'quota_exceeded';
  }
  if (code === 'ETLS') {
    return 'connection_failed';
  }
  if (responseCode < 500) {
    return 'deferred';
  }
  if (!['RCPT TO', 'DATA'].includes(command) || SETTINGS_REFUSED.test(reply)) {
    return 'settings_refused';
  }
  return command === 'RCPT TO' ? 'recipient_refused' : 'message_refused';
}

/** Returns `{reason, detail}` for a nodemailer error. */
export const toSmtpFailure = error => ({
  reason: classifyError(error),
  detail: _.truncate(error.message, {length: MAX_DETAIL_LENGTH}),
});

export const formatFailure = ({reason, detail}) =>
  `reason=${reason} detail=${detail && redactAddresses(detail)}`;
