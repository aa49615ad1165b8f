import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {describeApi} from '../support/suites.js';

describeApi("changing a project's members and rates", server => {
  let team, managerId, memberId, newcomerId;

  beforeEach(async () => {
    team = await createProjectTeam(server);
    managerId = team.manager.member.id;
    memberId = team.memberId;
    newcomerId = (await addMember(server, team.admin, 'member')).member.id;
  });

  it('adds a member once, and keeps the others', async () => {
    assertFields(
      await team.updateProject({addMemberIds: [newcomerId, memberId]}),
      {
        memberIds: [memberId, managerId, newcomerId],
      },
    );
  });

  it('removes a member, and keeps one who was added meanwhile', async () => {
    await team.updateProject({addMemberIds: [newcomerId]});

    assertFields(await team.updateProject({removeMemberIds: [memberId]}), {
      memberIds: [managerId, newcomerId],
    });
  });

  it("unassigns a removed member's tasks", async () => {
    const {id} = await team.addTask({assigneeId: memberId});

    await team.updateProject({removeMemberIds: [memberId]});

    assertFields(await team.admin.get(`/tasks/${id}`), {assigneeId: null});
  });

  it('refuses to both add and remove a member', () =>
    assertFieldError(
      team.updateProject({
        addMemberIds: [newcomerId],
        removeMemberIds: [newcomerId],
      }),
      'removeMemberIds',
    ));

  it('replaces every member with memberIds', async () => {
    assertFields(await team.updateProject({memberIds: [managerId]}), {
      memberIds: [managerId],
    });
  });

  it("sets one member's rate, and keeps the others", async () => {
    await team.updateProject({memberRates: {[managerId]: 2000}});

    assertFields(
      await team.updateProject({changeMemberRates: {[memberId]: 900}}),
      {
        memberRates: {[managerId]: '2000.00', [memberId]: '900.00'},
      },
    );
  });

  it('removes a rate that is changed to null', async () => {
    await team.updateProject({
      memberRates: {[managerId]: 2000, [memberId]: 900},
    });

    const {memberRates} = await team.updateProject({
      changeMemberRates: {[memberId]: null},
    });

    assert.deepEqual(memberRates, {[managerId]: '2000.00'});
  });
});
