import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {TODAY} from '../support/server.js';
import {createTimeTeam, listMinutes} from '../support/time.js';
import {createProject} from '../support/work.js';
import {expect, test} from './support/fixtures.js';

const NOTE = 'Site visit with the client';

async function signInAsStaff(app, server) {
  const admin = await createAdmin(server);
  const staff = await addMember(server, admin, 'member');
  const project = await createProject(admin, {memberIds: [staff.member.id]});
  await app.signIn(staff);
  await app.expectText('No time logged today.');

  return {
    admin,
    staff,
    project,
    weekUrl: `/timesheet-weeks/${staff.member.id}_2027-W01`,
    logOnOtherDevice: minutes =>
      staff.post('/time-entries', {
        projectId: project.id,
        date: TODAY,
        minutes,
      }),
    sumServerMinutes: async () =>
      _.sumBy((await staff.get('/time-entries')).items, 'minutes'),
  };
}

async function fillEntryOffline(app, project) {
  await app.tapButton('Log time');
  await app.chooseOption('Project', project.name);
  await app.fillField('Duration', '1:30');
  await app.fillField('Note', NOTE);
  await app.setOffline(true);
}

async function saveEntryOffline(app, server) {
  const scenario = await signInAsStaff(app, server);
  await fillEntryOffline(app, scenario.project);
  await app.tapButton('Save time');
  await app.expectText('Offline · 1 change not sent yet');
  return scenario;
}

async function openNeedsAttention(app) {
  await app.setOffline(false);
  await app.tapText('1 change needs attention');
  await app.expectText('Needs attention');
}

test('the banner leads to the waiting changes, which go on reconnection', async ({
  app,
  server,
}) => {
  const {sumServerMinutes} = await saveEntryOffline(app, server);
  await app.expectText('Not sent');
  await app.tapText('Offline · 1 change not sent yet');
  await app.expectText('1h 30m on 7 Jan 2027');

  await app.setOffline(false);

  await app.expectText('Everything has been sent.');
  expect(await sumServerMinutes()).toBe(90);
});

test('an entry refused by a locked week is retried after a rejection', async ({
  app,
  server,
}) => {
  const {admin, staff, weekUrl, logOnOtherDevice, sumServerMinutes} =
    await saveEntryOffline(app, server);
  await logOnOtherDevice(60);
  await staff.post(`${weekUrl}/submit`, {});
  await openNeedsAttention(app);
  await app.expectText(NOTE);
  await app.expectText('This week is submitted, so its time is locked.');
  await app.expectAccessible();
  await admin.post(`${weekUrl}/reject`, {reason: 'Incomplete'});

  await app.tapButton('Retry');

  await expect.poll(sumServerMinutes).toBe(150);
});

test('an entry refused by a full day is edited and sent', async ({
  app,
  server,
}) => {
  const {logOnOtherDevice, sumServerMinutes} = await saveEntryOffline(
    app,
    server,
  );
  await logOnOtherDevice(1400);
  await openNeedsAttention(app);

  await app.tapButton('Edit');
  await expect(app.getField('Note')).toHaveValue(NOTE);
  await app.fillField('Duration', '40m');
  await app.tapButton('Save time');

  await expect.poll(sumServerMinutes).toBe(1440);
});

test('an entry on a project archived meanwhile is retried after a restore', async ({
  app,
  server,
}) => {
  const {admin, project, sumServerMinutes} = await saveEntryOffline(
    app,
    server,
  );
  await admin.patch(`/projects/${project.id}`, {status: 'archived'});
  await openNeedsAttention(app);
  await admin.patch(`/projects/${project.id}`, {status: 'active'});

  await app.tapButton('Retry');

  await expect.poll(sumServerMinutes).toBe(90);
});

test('an entry on a project archived meanwhile moves to another project', async ({
  app,
  server,
}) => {
  const {admin, staff, project, sumServerMinutes} = await saveEntryOffline(
    app,
    server,
  );
  await createProject(admin, {name: 'Support', memberIds: [staff.member.id]});
  await admin.patch(`/projects/${project.id}`, {status: 'archived'});
  await openNeedsAttention(app);

  await app.tapButton('Edit');
  await app.chooseOption('Project', 'Support');
  await app.tapButton('Save time');

  await expect.poll(sumServerMinutes).toBe(90);
});

test("an edit to an archived project's task is saved as new in another project", async ({
  app,
  server,
}) => {
  const {manager, member, project, task} = await createTimeTeam(server);
  await createProject(manager, {
    name: 'Support',
    memberIds: [member.member.id],
  });
  await app.signIn(member);
  await app.tapText(task.title);
  await app.tapButton('Edit task');
  await app.setOffline(true);
  await app.fillField('Title', 'Draw the sitemap');
  await app.tapButton('Save task');
  await manager.patch(`/projects/${project.id}`, {status: 'archived'});
  await openNeedsAttention(app);

  await app.tapButton('Save as new');
  await app.chooseOption('Project', 'Support');
  await app.tapDialogButton('Save task');

  await app.expectText('Everything has been sent.');
  expect((await member.get('/tasks?open=true')).items).toMatchObject([
    {title: 'Draw the sitemap', projectName: 'Support'},
  ]);
});

test('a refused entry is discarded after a confirmation', async ({
  app,
  server,
}) => {
  const {logOnOtherDevice} = await saveEntryOffline(app, server);
  await logOnOtherDevice(1400);
  await openNeedsAttention(app);

  await app.tapButton('Discard');
  await app.tapDialogButton('Discard');

  await app.expectText('Everything has been sent.');
});

test('signing out warns about an unsent change, then wipes it', async ({
  app,
  page,
  server,
}) => {
  await saveEntryOffline(app, server);

  await app.openMenuEntry('Sign out');
  await app.expectText('1 change has not been sent');
  await app.tapDialogButton('Discard and sign out');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    NOTE,
  );
});

test('a save on a full disk shows an error and keeps the form', async ({
  app,
  page,
  server,
}) => {
  const {project} = await signInAsStaff(app, server);
  await fillEntryOffline(app, project);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });

  await app.tapButton('Save time');

  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(app.getField('Note')).toHaveValue(NOTE);
});

test('a launch that cannot read storage offers a retry and loses nothing', async ({
  app,
  page,
  server,
}) => {
  await saveEntryOffline(app, server);
  await page.addInitScript(() => {
    const {getItem} = Storage.prototype;
    window.restoreStorage = () => Object.assign(Storage.prototype, {getItem});
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await page.reload();
  await expect(app.getButton('Try again')).toBeVisible();
  await page.evaluate(() => {
    window.restoreStorage();
  });

  await app.tapButton('Try again');

  await app.expectText('Offline · 1 change not sent yet');
});

test('time logged on another device appears without a reload', async ({
  app,
  server,
}) => {
  const {logOnOtherDevice} = await signInAsStaff(app, server);

  await logOnOtherDevice(135);

  await app.expectText('2h 15m');
});

test('time can be logged again after a damaged queue is repaired', async ({
  app,
  page,
  server,
}) => {
  const {member} = await createTimeTeam(server);
  await app.signIn(member);
  await app.expectText('My tasks');
  await page.evaluate(() => localStorage.setItem('queue:index', '{"slo'));
  await app.openApp();

  await app.tapText('Your unsent changes could not be read. Tap to fix.');
  await app.tapDialogButton('Repair');
  await app.tapButton('Log time');
  await app.fillField('Duration', '45m');
  await app.tapDialogButton('Save time');

  await expect.poll(() => listMinutes(member)).toEqual([45]);
});
