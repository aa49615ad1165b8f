import {randomUUID} from 'node:crypto';

/** A stand-in for the SMTP mailer. It keeps `messages`, newest first. */
export function createMailbox() {
  const messages = [];
  return {
    messages,
    async sendMail(message) {
      messages.unshift({
        id: randomUUID(),
        receivedAt: new Date().toISOString(),
        attachments: [],
        ...message,
      });
    },
  };
}
