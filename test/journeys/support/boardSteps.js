import {expect} from '@playwright/test';
import _ from 'lodash';

const MOVE_STEP_COUNT = 6;

export async function openProject(app, api) {
  await app.signIn(api);
  await app.openMenuEntry('Projects');
  await app.tapText('Website redesign');
}

export const getCard = (page, title) =>
  page.getByRole('button', {name: new RegExp(`^${title},`)});

export const expectColumnCount = (page, label, count) =>
  expect(
    page.getByRole('tab', {name: `${label}, ${count} task`}),
  ).toBeVisible();

/** Puts a finger on the centre of `locator`, through Chromium's real touch input. */
export async function startTouch(page, locator) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  const box = await locator.boundingBox();
  const point = {x: box.x + box.width / 2, y: box.y + box.height / 2};
  // Not awaited here: on a slow machine the wait would turn a swipe into a long press.
  const touchStart = dispatchTouch('touchStart', [{...point}]);

  return {
    async moveBy({x = 0, y = 0}) {
      const start = {...point};
      for (const step of _.range(1, MOVE_STEP_COUNT + 1)) {
        point.x = start.x + (x * step) / MOVE_STEP_COUNT;
        point.y = start.y + (y * step) / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', [point]);
      }
    },
    release: () => Promise.all([touchStart, dispatchTouch('touchEnd', [])]),
  };
}
