import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {it} from 'node:test';
import _ from 'lodash';
import {generateEmail} from '../support/accounts.js';
import {createDebtor, sendReminder} from '../support/reminders.js';
import {describePostgres} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

describePostgres('the mail queues', server => {
  it('send an invoice while a reminder is still being sent', async t => {
    const {admin, client, invoice} = await createDebtor(server);
    const {mailbox} = server;
    const gate = new EventEmitter();
    t.after(() => gate.emit('open'));
    const {mock: sendMock} = t.mock.method(
      mailbox,
      'sendMail',
      () => once(gate, 'open'),
      {times: 1},
    );
    await sendReminder(admin, client);
    await waitUntil(() => sendMock.callCount() === 1);
    const to = generateEmail('client');

    await admin.post(`/documents/${invoice.id}/email`, {to});

    const {subject} = await waitUntil(() => _.find(mailbox.messages, {to}));
    assert.ok(subject.includes(invoice.number));
  });
});
