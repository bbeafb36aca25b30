// What people do on the calendar's grid, with a finger or a mouse.
import { expect } from '../fixtures.js';
import { dialog, press } from '../steps.js';

export const HOUR_HEIGHT = 100;

export const column = (page, name) => page.getByRole('group', { name });
export const readout = (page) => page.getByRole('status', { name: 'Moving to' });
export const showView = (page, name) => page.getByRole('radio', { name }).click();
export const title = (page, name) => page.getByRole('heading', { name, level: 1 });

export async function filterBy(page, choose) {
  await press(page, 'Filters');
  await choose();
  await dialog(page).getByRole('button', { name: /^Show/ }).click();
}

export async function middleOf(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches on a phone, and the mouse otherwise. */
export async function pointerOf(page) {
  if (!(await page.evaluate(() => navigator.maxTouchPoints))) {
    const move = ({ x, y }) => page.mouse.move(x, y, { steps: 4 });
    return { down: (point) => move(point).then(() => page.mouse.down()), move, up: () => page.mouse.up() };
  }
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  let last;
  return {
    down: (point) => touch('touchStart', (last = point)),
    async move({ x, y }) {
      for (const share of [0.25, 0.5, 0.75, 1]) {
        await touch('touchMove', { x: last.x + (x - last.x) * share, y: last.y + (y - last.y) * share });
      }
      last = { x, y };
    },
    up: () => touch('touchEnd'),
  };
}

/** Presses a block until it lifts. */
export async function hold(page, block) {
  const [pointer, from] = [await pointerOf(page), await middleOf(block)];
  await pointer.down(from);
  await expect(readout(page)).toBeVisible();
  return { ...pointer, from, by: (x, y) => pointer.move({ x: from.x + x, y: from.y + y }) };
}
