import {
  addMember,
  createAdmin,
  generateEmail,
  signIn,
} from '../support/accounts.js';
import {createTask} from '../support/work.js';
import {expect, test} from './support/fixtures.js';
import {openMembers} from './support/navigationSteps.js';
import {openMember, openSettings} from './support/settingsSteps.js';

let admin;
let leaver;

test.beforeEach(async ({server}) => {
  admin = await createAdmin(server);
  leaver = await addMember(server, admin, 'member', {name: 'Meera Nair'});
});

const expectPendingRequest = async () =>
  expect((await admin.get('/deletion-requests')).items).toMatchObject([
    {memberId: leaver.member.id, status: 'pending'},
  ]);

test('an admin invites a manager with an hourly cost', async ({app}) => {
  await app.signIn(admin);
  await openMembers(app);
  await app.tapButton('Invite member');

  await app.fillField('Name', 'Vikram Shetty');
  await app.fillField('E-mail', generateEmail('vikram'));
  await app.tapFilter('Manager');
  await app.fillField('Hourly cost', '1,100');
  await app.expectAccessible();
  await app.tapButton('Send invitation');

  await app.expectText('₹1,100.00/h');
  expect((await admin.get('/members?role=manager')).items).toMatchObject([
    {name: 'Vikram Shetty', isInvited: true},
  ]);
  await app.expectAccessible();
});

test('deactivating a member offers to hand over their tasks', async ({app}) => {
  const task = await createTask(admin, {assigneeId: leaver.member.id});
  await openMember(app, admin, 'Meera Nair');
  await app.expectText('1 open task');
  await app.expectAccessible();

  await app.tapButton('Deactivate');
  await app.tapDialogButton('Deactivate');
  await app.chooseOption('Hand over to', admin.member.name);
  await app.tapDialogButton('Hand over');

  await app.expectText('1 task handed over');
  expect((await admin.get(`/tasks/${task.id}`)).assigneeId).toBe(
    admin.member.id,
  );
});

test('requesting my own deletion signs me out', async ({app}) => {
  await openSettings(app, leaver, 'Profile');
  await app.tapText('Request my data deletion');
  await app.expectText('What stays');
  await app.expectAccessible();

  await app.tapButton('Request my data deletion');
  await app.tapDialogButton('Delete');

  await expect(app.getButton('Sign in')).toBeVisible();
  await expectPendingRequest();
});

test("an admin requests a leaver's deletion", async ({app}) => {
  await openMember(app, admin, 'Meera Nair');

  await app.tapText('Request data deletion');
  await app.tapButton('Request data deletion');
  await app.tapDialogButton('Delete');

  await app.expectText(
    'Their personal data will be deleted for good after 14 Jan 2027, 12:00 pm.',
  );
  await expectPendingRequest();
});

test('an admin withdraws a pending request', async ({app, server}) => {
  await leaver.post('/deletion-requests');
  await openSettings(app, admin, 'Team');
  await app.tapText('Deletion requests');
  await app.expectText('Their own request');
  await app.expectAccessible();

  await app.tapText('Meera Nair');
  await app.tapButton('Withdraw request');
  await app.tapDialogButton('Withdraw');

  await app.expectText('Request withdrawn');
  expect((await signIn(server, leaver)).member.active).toBe(true);
});

test('an admin who steps down loses the admin screens at once', async ({
  app,
  page,
}) => {
  await admin.patch(`/members/${leaver.member.id}`, {role: 'admin'});
  await openSettings(app, leaver, 'Team');
  await app.tapText('Members and roles');
  await app.tapText('Meera Nair');
  await app.tapButton('Edit member');

  await app.tapFilter('Member');
  await app.tapButton('Save');
  await app.tapDialogButton('Change my role');

  await expect(page.getByRole('tab')).toHaveText(['Profile', 'Devices']);
});

test('an admin resends an invitation', async ({app, server}) => {
  const email = generateEmail('vikram');
  const countInvitations = () =>
    server.mailbox.messages.filter(({to}) => to === email).length;
  await admin.post('/members', {name: 'Vikram Shetty', email, role: 'manager'});
  await openMember(app, admin, 'Vikram Shetty');

  await app.tapButton('Resend invitation');

  await app.expectText(`Sending the invitation to ${email}`);
  await expect.poll(countInvitations).toBe(2);
});

test('a reactivated member can sign in again', async ({app, server}) => {
  await admin.patch(`/members/${leaver.member.id}`, {active: false});
  await app.signIn(admin);
  await openMembers(app);
  await app.tapFilter('Deactivated');
  await app.tapText('Meera Nair');

  await app.tapButton('Reactivate');

  await app.expectText('Meera Nair can sign in again');
  expect((await signIn(server, leaver)).member.id).toBe(leaver.member.id);
});

test('inviting a deactivated member reactivates them in the chosen role', async ({
  app,
}) => {
  const path = `/members/${leaver.member.id}`;
  await admin.patch(path, {role: 'admin', active: false, hourlyCost: 500});
  await app.signIn(admin);
  await openMembers(app);
  await app.tapButton('Invite member');
  await app.fillField('Name', 'Meera Nair');
  await app.fillField('E-mail', leaver.email);

  await app.tapButton('Send invitation');
  await app.tapDialogButton('Reactivate');

  await app.expectText('Meera Nair can sign in again');
  expect(await admin.get(path)).toMatchObject({
    active: true,
    role: 'member',
    hourlyCost: '500.00',
  });
});
