import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {addMember, createAdmin, signIn} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {requestDeletion, runErasure} from '../support/deletion.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

describeApi('deletion requests', server => {
  let admin;
  let leaver;
  let memberPath;

  beforeEach(async () => {
    admin = await createAdmin(server);
    leaver = await addMember(server, admin, 'member', {
      name: 'Meera Nair',
      hourlyCost: 650,
    });
    memberPath = `/members/${leaver.member.id}`;
  });

  const withdrawRequest = ({id}) => admin.delete(`/deletion-requests/${id}`);

  async function eraseLeaver() {
    const deletionRequest = await requestDeletion(admin, leaver);
    await runErasure(server, deletionRequest);
    return deletionRequest;
  }

  it('mails a withdrawal to the member and the other admins', async () => {
    const colleague = await addMember(server, admin, 'admin');

    await withdrawRequest(await requestDeletion(admin, leaver));

    for (const fields of [
      {to: leaver.email, subject: 'Your Kaambahi data will not be deleted'},
      {
        to: colleague.email,
        subject: 'A data deletion was withdrawn at Test Studio LLP',
      },
    ]) {
      assert.ok(await waitUntil(() => _.find(server.mailbox.messages, fields)));
    }
  });

  it('is for the caller by default, and due in seven days', async () =>
    assertFields(await leaver.post('/deletion-requests'), {
      memberId: leaver.member.id,
      userId: leaver.member.userId,
      status: 'pending',
      requestedAt: '2027-01-07T06:30:00.000Z',
      eraseAfter: '2027-01-14T06:30:00.000Z',
    }));

  it('locks the member out at once', async () => {
    await leaver.post('/deletion-requests');

    await assert.rejects(leaver.get('/members'), {status: 401});
    await assert.rejects(signIn(server, leaver), {code: 'account_deactivated'});
  });

  it('mails the member and the admins', async () => {
    await leaver.post('/deletion-requests');

    for (const {email} of [leaver, admin]) {
      await waitUntil(() =>
        server.mailbox.messages.some(
          ({to, subject}) => to === email && subject.includes('delet'),
        ),
      );
    }
  });

  it('rejects a blank memberId', () =>
    assertFieldError(
      leaver.post('/deletion-requests', {memberId: ''}),
      'memberId',
    ));

  it('lets only an admin ask for someone else', async () => {
    const manager = await addMember(server, admin, 'manager');

    await assert.rejects(requestDeletion(manager, leaver), {status: 403});
  });

  it('hides the members of another organisation', async () =>
    assert.rejects(requestDeletion(await createAdmin(server), leaver), {
      status: 404,
    }));

  it('rejects the last admin', () =>
    assert.rejects(admin.post('/deletion-requests'), {
      status: 409,
      code: 'last_admin',
    }));

  it('rejects a second request', async () => {
    await requestDeletion(admin, leaver);

    await assert.rejects(requestDeletion(admin, leaver), {
      code: 'deletion_pending',
    });
  });

  it('filters the list by status', async () => {
    await eraseLeaver();
    const pendingRequest = await requestDeletion(
      admin,
      await addMember(server, admin, 'member'),
    );

    const {items} = await admin.get('/deletion-requests?status=pending');

    assert.deepEqual(items, [pendingRequest]);
  });

  it('restores sign-in on withdrawal, and erases nothing', async () => {
    const deletionRequest = await requestDeletion(admin, leaver);
    await withdrawRequest(deletionRequest);
    await runErasure(server, deletionRequest);

    assert.deepEqual((await signIn(server, leaver)).member, {
      ...leaver.member,
      version: 3,
    });
  });

  it('keeps a deactivated member inactive on withdrawal', async () => {
    await admin.patch(memberPath, {active: false});
    await withdrawRequest(await requestDeletion(admin, leaver));

    assert.equal((await admin.get(memberPath)).active, false);
  });

  for (const changes of [{active: true}, {name: 'Meera'}]) {
    it(`rejects ${JSON.stringify(changes)} while pending`, async () => {
      await requestDeletion(admin, leaver);

      await assert.rejects(admin.patch(memberPath, changes), {
        status: 409,
        code: 'deletion_pending',
      });
    });

    it(`rejects ${JSON.stringify(changes)} after erasure`, async () => {
      await eraseLeaver();

      await assert.rejects(admin.patch(memberPath, changes), {
        status: 409,
        code: 'member_erased',
      });
    });
  }

  it('erases nothing a minute early', async () => {
    const deletionRequest = await requestDeletion(admin, leaver);
    await runErasure(
      server,
      deletionRequest,
      addMinutes(deletionRequest.eraseAfter, -1),
    );

    assert.equal((await admin.get(memberPath)).name, 'Meera Nair');
  });

  it('keeps the row as "Former member"', async () => {
    await eraseLeaver();

    assertFields(await admin.get(memberPath), {
      name: 'Former member',
      email: null,
      hourlyCost: null,
      userId: null,
      active: false,
    });
  });

  it('marks the request done', async () => {
    const {id} = await eraseLeaver();

    assertFields(await admin.get(`/deletion-requests/${id}`), {
      status: 'done',
      userId: null,
    });
  });

  it('rejects a withdrawal after erasure', async () =>
    assert.rejects(withdrawRequest(await eraseLeaver()), {
      code: 'member_erased',
    }));

  it('invites an erased address as a new member without a password', async () => {
    await eraseLeaver();
    await admin.post(
      '/members',
      _.pick(leaver.member, 'name', 'email', 'role'),
    );

    await assert.rejects(signIn(server, leaver), {code: 'invalid_credentials'});
  });

  it("redacts the response to a colleague's retry", async () => {
    const sendUpdate = () =>
      admin.patch(memberPath, {hourlyCost: 700}, {'Idempotency-Key': 'raise'});
    await sendUpdate();
    await eraseLeaver();

    assertFields(await sendUpdate(), {
      id: leaver.member.id,
      name: 'Former member',
      email: null,
      hourlyCost: null,
    });
  });
});
