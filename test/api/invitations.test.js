import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {
  activateAccount,
  createAdmin,
  generateEmail,
} from '../support/accounts.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

describeApi('invitations', server => {
  let admin;
  let invitee;

  beforeEach(async () => {
    admin = await createAdmin(server);
    invitee = await admin.post('/members', {
      name: 'Imran',
      email: generateEmail('imran'),
      role: 'member',
    });
  });

  const resendInvitation = () =>
    admin.post(`/members/${invitee.id}/invitation`);

  it('marks a member as invited until the first sign-in', async () => {
    await activateAccount(server, invitee.email);

    assert.equal(invitee.isInvited, true);
    assert.equal((await admin.get(`/members/${invitee.id}`)).isInvited, false);
  });

  it('mails the invitation again', async () => {
    await resendInvitation();

    await waitUntil(
      () => _.filter(server.mailbox.messages, {to: invitee.email}).length === 2,
    );
  });

  it('does not invite a deactivated member again', async () => {
    await admin.patch(`/members/${invitee.id}`, {active: false});

    await assert.rejects(resendInvitation(), {code: 'invitation_not_pending'});
  });
});
