import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {toSmtpFailure} from '../../server/mail/smtpErrors.js';
import {buildSmtpError} from '../support/messages.js';

// Each is `[command, reply]`.
const REPLIES_BY_REASON = {
  settings_refused: [
    ['RCPT TO', '554 Relay access denied'],
    [
      'RCPT TO',
      '554 5.7.1 <a@b.example>: Recipient address rejected: Relay access denied',
    ],
    ['RCPT TO', '530 Authentication required'],
    ['RCPT TO', '553 5.7.1 <a@b.example>: Sender address rejected'],
    ['DATA', '554 Message rejected: Email address is not verified'],
    ['DATA', '554 5.2.252 SendAsDenied'],
    ['MAIL FROM', '550 Rejected'],
    ['AUTH PLAIN', '535 5.7.8 Wrong password'],
  ],
  quota_exceeded: [
    ['DATA', '550 5.4.5'],
    ['RCPT TO', '554 5.7.1 Recipient address rejected: Monthly quota used'],
    ['DATA', '454 Throttling failure'],
  ],
  deferred: [
    ['RCPT TO', '450 4.2.0 Greylisted'],
    ['CONN', '421 4.4.5 Server busy'],
  ],
  recipient_refused: [
    ['RCPT TO', '550 No such user'],
    ['RCPT TO', '550 5.1.1 User unknown in relay recipient table'],
    ['RCPT TO', '552 5.2.2 Mailbox is over quota'],
    ['RCPT TO', '550 <sender@relay-limited.example> is unknown'],
  ],
  message_too_large: [
    ['DATA', '552 5.3.4 Message size exceeds fixed limit'],
    ['MAIL FROM', '552 Too big'],
  ],
  message_refused: [['DATA', '554 5.7.1 Rejected as spam']],
};

describe('an SMTP error', () => {
  for (const [reason, replies] of Object.entries(REPLIES_BY_REASON)) {
    for (const [command, reply] of replies) {
      it(`"${reply}" at ${command} is ${reason}`, () => {
        assert.equal(
          toSmtpFailure(buildSmtpError(reply, command)).reason,
          reason,
        );
      });
    }
  }
});
