import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {
  addMember,
  createAdmin,
  generateEmail,
  signIn,
} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {describeApi} from '../support/suites.js';

describeApi('members', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const updateMember = ({member}, changes) =>
    admin.patch(`/members/${member.id}`, changes);

  it('signs an invited person in with their role', async () => {
    const {member} = await addMember(server, admin, 'manager');

    assertFields(member, {orgId: admin.member.orgId, role: 'manager'});
  });

  it('rejects an address that is in use', () =>
    assert.rejects(
      addMember(server, admin, 'member', {email: admin.email.toUpperCase()}),
      {status: 409, code: 'member_email_taken'},
    ));

  it('keeps hourlyCost when another field changes', async () => {
    const manager = await addMember(server, admin, 'manager', {
      hourlyCost: 650,
    });

    assert.equal(
      (await updateMember(manager, {name: 'Vikram'})).hourlyCost,
      '650.00',
    );
  });

  it('hides hourlyCost from everyone but admins', async () => {
    const manager = await addMember(server, admin, 'manager', {
      hourlyCost: 650,
    });
    const paths = [
      '/members',
      `/members/${manager.member.id}`,
      '/auth/session',
    ];

    const responses = await Promise.all(paths.map(path => manager.get(path)));

    assert.doesNotMatch(
      JSON.stringify([manager.member, responses]),
      /hourlyCost/,
    );
  });

  it('applies a new role to an existing token', async () => {
    const manager = await addMember(server, admin, 'manager');
    await updateMember(manager, {role: 'member'});

    await assert.rejects(manager.get('/documents'), {status: 403});
  });

  it('records a role change in the history', async () => {
    const {id, orgId} = await updateMember(
      await addMember(server, admin, 'member'),
      {role: 'manager'},
    );

    const events = await server.parts.store.history.listByRecord(orgId, id);

    assertFields(events.at(-1), {
      action: 'role_changed',
      memberId: admin.member.id,
      details: {from: 'member', to: 'manager'},
    });
  });

  it('locks a deactivated member out at once', async () => {
    const member = await addMember(server, admin, 'member');
    await updateMember(member, {active: false});

    await assert.rejects(member.get('/members'), {status: 401});
    await assert.rejects(signIn(server, member), {code: 'account_deactivated'});
  });

  const inviteAdmin = (api, email) =>
    api.post('/members', {name: 'Tara', email, role: 'admin'});

  it('names the deactivated member whose address is invited again', async () => {
    const leaver = await addMember(server, admin, 'member');
    await updateMember(leaver, {active: false});

    await assert.rejects(inviteAdmin(admin, leaver.email), {
      code: 'member_email_taken',
      params: {deactivatedMemberId: leaver.member.id},
    });
  });

  it("does not name another organisation's deactivated member", async () => {
    const leaver = await addMember(server, admin, 'member');
    await updateMember(leaver, {active: false});

    await assert.rejects(inviteAdmin(await createAdmin(server), leaver.email), {
      code: 'member_email_taken',
      params: {},
    });
  });

  for (const changes of [{role: 'manager'}, {active: false}]) {
    it(`rejects ${JSON.stringify(changes)} while the other admin has never signed in`, async () => {
      await inviteAdmin(admin, generateEmail('invitee'));

      await assert.rejects(updateMember(admin, changes), {code: 'last_admin'});
    });

    it(`rejects ${JSON.stringify(changes)} for the last admin`, async () => {
      await assert.rejects(updateMember(admin, changes), {
        status: 409,
        code: 'last_admin',
      });

      assert.deepEqual((await admin.get('/auth/session')).member, admin.member);
    });
  }

  it('demotes an admin when another remains', async () => {
    await addMember(server, admin, 'admin');

    assert.equal((await updateMember(admin, {role: 'member'})).role, 'member');
  });
});
