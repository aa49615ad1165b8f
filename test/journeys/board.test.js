import _ from 'lodash';
import {createProjectTeam} from '../support/projectTeam.js';
import {
  expectColumnCount,
  getCard,
  openProject,
  startTouch,
} from './support/boardSteps.js';
import {expect, test} from './support/fixtures.js';

const TITLES = ['Sitemap', 'Wireframes', 'Checkout'];
const ROW_HEIGHT = 104;

async function openBoard(app, server, titles = TITLES) {
  const team = await createProjectTeam(server);
  for (const title of titles) {
    await team.addTask({title});
  }
  await openProject(app, team.member);
  await expectColumnCount(app.page, 'To do', titles.length);
  return team;
}

const expectTitles = (team, status, titles) =>
  expect.poll(() => team.listTitles(status)).toEqual(titles);

test('dragging by the grip reorders a column', async ({app, page, server}) => {
  const team = await openBoard(app, server);

  const touch = await startTouch(page, app.getButton('Move Sitemap'));
  await touch.moveBy({y: ROW_HEIGHT});
  await touch.release();

  await expectTitles(team, 'todo', ['Wireframes', 'Sitemap', 'Checkout']);
  await app.expectAccessible();
});

test('a held card dragged to the edge lands in the next column', async ({
  app,
  page,
  server,
}) => {
  const team = await openBoard(app, server);
  await team.addTask({title: 'Logo', status: 'review'});
  await team.addTask({title: 'Research', status: 'done'});
  await expectColumnCount(page, 'Done', 1);
  await app.tapTab('Review');
  await expect(getCard(page, 'Logo')).toBeInViewport({ratio: 1});

  const touch = await startTouch(page, getCard(page, 'Logo'));
  // The second is the lifted copy.
  await expect(app.getText('Logo')).toHaveCount(2);
  await touch.moveBy({x: 205, y: ROW_HEIGHT});
  await expect(getCard(page, 'Research')).toBeInViewport({ratio: 1});
  await touch.release();

  await expectTitles(team, 'done', ['Research', 'Logo']);
});

test('dragging to the bottom scrolls a long column', async ({
  app,
  page,
  server,
}) => {
  const titles = _.times(40, index => `Page ${index + 1}`);
  const team = await openBoard(app, server, titles);

  const touch = await startTouch(page, app.getButton('Move Page 1'));
  await touch.moveBy({y: 590});
  await expect(getCard(page, 'Page 40')).toBeInViewport({ratio: 1});
  await touch.release();

  await expectTitles(team, 'todo', [...titles.slice(1), 'Page 1']);
});

test('a drag outlasts a refresh of its column', async ({app, page, server}) => {
  const team = await openBoard(app, server);
  const touch = await startTouch(page, app.getButton('Move Sitemap'));
  await touch.moveBy({y: ROW_HEIGHT});

  await team.addTask({title: 'Logo'});
  await expectColumnCount(page, 'To do', 4);
  await touch.moveBy({y: ROW_HEIGHT});
  await touch.release();

  await expectTitles(team, 'todo', [
    'Wireframes',
    'Checkout',
    'Sitemap',
    'Logo',
  ]);
});

test('dragging still works after someone else moved the held card', async ({
  app,
  page,
  server,
}) => {
  const team = await openBoard(app, server);
  const {id} = await team.addTask({title: 'Logo'});
  const interruptedTouch = await startTouch(page, app.getButton('Move Logo'));
  await interruptedTouch.moveBy({y: ROW_HEIGHT});
  await team.member.patch(`/tasks/${id}`, {status: 'done'});
  await expectColumnCount(page, 'Done', 1);
  await interruptedTouch.release();

  const touch = await startTouch(page, app.getButton('Move Sitemap'));
  await touch.moveBy({y: ROW_HEIGHT});
  await touch.release();

  await expectTitles(team, 'todo', ['Wireframes', 'Sitemap', 'Checkout']);
});

test('a swipe in a scrolled column advances the touched card', async ({
  app,
  page,
  server,
}) => {
  const titles = _.times(10, index => `Page ${index + 1}`);
  const team = await openBoard(app, server, titles);
  await getCard(page, 'Page 10').scrollIntoViewIfNeeded();

  const touch = await startTouch(page, getCard(page, 'Page 9'));
  await touch.moveBy({x: 180});
  await touch.release();

  await expectTitles(team, 'in_progress', ['Page 9']);
});

test('a swipe advances a card', async ({app, page, server}) => {
  const team = await openBoard(app, server);

  const touch = await startTouch(page, getCard(page, 'Wireframes'));
  await touch.moveBy({x: 180});
  await touch.release();

  await expectTitles(team, 'in_progress', ['Wireframes']);
});

test('undoing "Move to" restores the position', async ({app, server}) => {
  const team = await openBoard(app, server);
  await app.tapButton('Move Wireframes');
  await app.tapDialogButton('Done');
  await expectTitles(team, 'done', ['Wireframes']);

  await app.tapButton('Undo');

  await expectTitles(team, 'todo', TITLES);
});

test('the undo toast leaves Back uncovered', async ({app, page, server}) => {
  const team = await openBoard(app, server);
  const {x, y, width, height} = await app.getButton('Back').boundingBox();
  await app.tapButton('Move Wireframes');
  await app.tapDialogButton('Done');
  await expect(page.getByRole('status')).toContainText('Moved to Done');

  // By position, because a click on a locator would wait for the toast to hide.
  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(page.getByRole('heading', {name: 'Projects'})).toBeVisible();
  await expectTitles(team, 'done', ['Wireframes']);
});

test('a card reordered offline is sent on reconnecting', async ({
  app,
  page,
  server,
}) => {
  const team = await openBoard(app, server);
  await app.setOffline(true);
  await app.tapButton('Move Checkout');
  await app.tapDialogButton('One place up');
  await expect(getCard(page, 'Checkout')).toContainText('Not sent');

  await app.setOffline(false);

  await expectTitles(team, 'todo', ['Sitemap', 'Checkout', 'Wireframes']);
});
