import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

export const UNKNOWN_MAILBOX = 'unknown@firm.example';

/**
 * Starts an SMTP server on loopback, without TLS unless `overrides` (smtp-server's
 * options) add it. `start` reopens the same port after `stop`.
 */
export async function startSmtpServer(overrides = {}) {
  const messages = [];
  const logins = [];
  const options = {
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    allowInsecureAuth: true,
    onAuth({username, password}, session, callback) {
      logins.push({username, password, isSecure: session.secure});
      callback(null, {user: username});
    },
    onRcptTo({address}, session, callback) {
      callback(address === UNKNOWN_MAILBOX ? new Error('No such user') : null);
    },
    async onData(stream, {envelope}, callback) {
      messages.push({
        to: envelope.rcptTo[0].address,
        source: await text(stream),
      });
      callback();
    },
    ...overrides,
  };
  let smtpServer;
  let port = 0;

  async function start() {
    smtpServer = new SMTPServer(options);
    const listener = smtpServer.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    port = listener.address().port;
  }

  await start();
  return {
    port,
    messages,
    logins,
    start,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
