import { launchOptions } from '../../../dev/chromium.js';
import { expect, test } from '../fixtures.js';
import { press, shownText } from '../steps.js';
import { finishedPhotos, storedPhotos } from './steps.js';

const usual = launchOptions();
test.use({ launchOptions: { ...usual, args: [...usual.args, '--use-fake-device-for-media-stream'] } });

test('the camera takes several photos in a row', async ({ site, open }) => {
  const page = await open(site.member, site.path(`requests/${(await site.book()).id}`), { permissions: ['camera'] });
  await press(page, 'Add photos');
  await press(page, 'Camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  for (const count of ['1 photo', '2 photos']) {
    await press(page, 'Take photo');
    await expect(shownText(page, `${count} ready`)).toBeVisible();
  }
  await press(page, 'Done');
  await press(page, 'Add 2 photos');
  await expect.poll(() => finishedPhotos(site)).toHaveLength(2);
  for (const { width, height, file } of await storedPhotos(site)) expect(file).toMatchObject({ width, height });
});
