import _ from 'lodash';
import {
  createTimeTeam,
  listMinutes,
  logTime,
  submitWeek,
} from '../support/time.js';
import {createTask} from '../support/work.js';
import {expect, test} from './support/fixtures.js';

const TITLES = ['Artwork', 'Build', 'Copy'];

let member, project, tasks;

test.beforeEach(async ({server}) => {
  ({member, project} = await createTimeTeam(server));
  tasks = await Promise.all(
    TITLES.map(title => createTask(member, {projectId: project.id, title})),
  );
});

const logOnTasks = (someTasks, fields) =>
  Promise.all(
    someTasks.map(({id}) => logTime(member, project, {taskId: id, ...fields})),
  );

/** Returns the minutes of each task in this week, by date. */
async function fetchWeek() {
  const {items} = await member.get('/time-entries?from=2027-01-04');
  return _.mapValues(_.groupBy(_.sortBy(items, 'date'), 'taskTitle'), entries =>
    _.map(entries, 'minutes'),
  );
}

// Types into whatever has the focus, so it fails if a move between cells loses that.
async function typeAndTap(app, digits, buttonLabel) {
  await expect(app.page.getByLabel(/^Hours for/)).toBeFocused();
  await app.page.keyboard.type(digits);
  await app.tapButton(buttonLabel);
}

async function openWeek(app) {
  await app.signIn(member);
  await app.openMenuEntry('Timesheet');
}

test("fills last week's three tasks offline, with three odd days, in 10 taps", async ({
  app,
}) => {
  await logOnTasks(tasks, {date: '2026-12-30'});
  await app.signIn(member);
  await expect(app.getButton('Log time on Copy')).toBeVisible();
  await app.setOffline(true);

  const tapCount = await app.countTaps(async () => {
    await app.tapButton('See week');
    await app.tapButton('Artwork, Monday, 4 Jan: 0h');
    await typeAndTap(app, '4', 'Fill weekdays');
    await typeAndTap(app, '1', 'Next cell');
    await typeAndTap(app, '2.5', 'Fill weekdays');
    await typeAndTap(app, '1.5', 'Fill weekdays');
    await app.tapButton('Artwork, Wednesday, 6 Jan: 4h');
    await typeAndTap(app, '3', 'Next cell');
    await typeAndTap(app, '', 'Next cell');
    await typeAndTap(app, '0', 'Done');
  });
  await app.setOffline(false);

  expect(tapCount).toBe(10);
  await expect.poll(fetchWeek).toEqual({
    Artwork: [240, 240, 180, 240],
    Build: [60, 150, 150, 150, 150],
    Copy: [90, 90, 90, 90, 90],
  });
});

test('fills a first week of three tasks in 10 taps', async ({app, page}) => {
  await app.signIn(member);
  await app.expectText('My tasks');

  const tapCount = await app.countTaps(async () => {
    await app.tapButton('See week');
    await app.tapButton('Add tasks');
    for (const name of TITLES) {
      await page.getByRole('checkbox', {name}).click();
    }
    await app.tapDialogButton('Done');
    await app.tapButton('Artwork, Monday, 4 Jan: 0h');
    for (const digits of ['4', '3', '1']) {
      await typeAndTap(app, digits, 'Fill weekdays');
    }
  });

  expect(tapCount).toBe(10);
  await expect.poll(async () => _.sum(await listMinutes(member))).toBe(40 * 60);
});

test("a cell over the day's cap says so, and the others are saved", async ({
  app,
}) => {
  await logOnTasks([tasks[0]], {date: '2026-12-30'});
  await logOnTasks([tasks[1]], {date: '2027-01-05', minutes: 20 * 60});
  await openWeek(app);

  await app.tapButton('Artwork, Monday, 4 Jan: 0h');
  await typeAndTap(app, '5', 'Fill weekdays');

  await app.expectText(
    'Tue not saved. A day holds at most 24 hours, and 5 Jan 2027 already has 20h.',
  );
  await expect.poll(fetchWeek).toMatchObject({Artwork: [300, 300, 300, 300]});
  await app.expectAccessible();
  await app.tapButton('Back');
  await app.expectText('Discard your changes?');
});

test('a cell typed offline says that its week was locked meanwhile', async ({
  app,
}) => {
  await logOnTasks([tasks[0]]);
  await openWeek(app);
  await app.tapButton('Artwork, Monday, 4 Jan: 0h');
  await app.setOffline(true);
  await typeAndTap(app, '2', 'Done');

  await submitWeek(member);
  await app.setOffline(false);

  await app.expectText(
    'Mon not saved. This week is submitted, so its time is locked.',
  );
});

test('leaving the screen saves the cell being typed', async ({app}) => {
  await logOnTasks([tasks[0]]);
  await openWeek(app);
  await app.tapButton('Artwork, Monday, 4 Jan: 0h');

  await typeAndTap(app, '2', 'Back');

  await app.expectText('My tasks');
  await expect.poll(fetchWeek).toEqual({Artwork: [120, 60]});
});
