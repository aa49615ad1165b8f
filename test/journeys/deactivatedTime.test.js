import {createTimeTeam, logTime} from '../support/time.js';
import {expect, test} from './support/fixtures.js';
import {openMembers} from './support/navigationSteps.js';

test("an admin approves a deactivated member's unsubmitted week", async ({
  app,
  server,
}) => {
  const {admin, member, project} = await createTimeTeam(server);
  await logTime(member, project);
  await admin.patch(`/members/${member.member.id}`, {active: false});
  await app.signIn(admin);
  await openMembers(app);
  await app.tapFilter('Deactivated');
  await app.tapText(member.member.name);

  await app.tapText('4 – 10 Jan 2027');
  await app.tapButton('Submit on their behalf');
  await app.tapButton('Approve');

  await app.expectText('Week approved');
  await expect(app.getText('Weeks not submitted')).toBeHidden();
});
