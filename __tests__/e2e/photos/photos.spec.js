import { addPhoto } from '../../../dev/stack/talk.js';
import { cameraFile, choosePhotos } from '../../../dev/testing/pictures.js';
import { badges, entry, say } from '../comments/steps.js';
import { expect, test } from '../fixtures.js';
import { button, dialog, field, press, shownText } from '../steps.js';
import { addOnePhoto, decodedWidth, finishedPhotos, storedPhotos, tiles } from './steps.js';

async function drag(page, locator, across, down) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 6 });
  await page.mouse.up();
}

test('a 4032x3024 photo is stored whole at 2000x1500, and only then loses its badge', async ({ site, open }) => {
  const path = site.path(`requests/${(await site.book()).id}`);
  const [sam, dana] = await Promise.all([open(site.member, path), open(site.admin, path)]);
  const held = new Promise((resolve) => sam.route('**/storage/v1/object/photos/**', resolve));
  await addOnePhoto(sam, 'Ticket 4471', { width: 4032, height: 3024 });

  const upload = await held;
  await expect(tiles(sam)).toHaveAccessibleName('Photo: Ticket 4471, sending');
  await say(sam, 'Photo to follow');
  await expect(entry(dana, 'Photo to follow')).toBeVisible();
  await expect(tiles(dana)).toHaveCount(0);
  await expect(badges(entry(sam, 'Ticket 4471'))).toBeVisible();

  const bytes = upload.request().postDataBuffer().length;
  await upload.continue();
  await expect(badges(sam)).toHaveCount(0);
  const size = { width: 2000, height: 1500, bytes };
  expect(await storedPhotos(site)).toMatchObject([{ ...size, file: { ...size, hasExif: false } }]);
  for (const page of [sam, dana]) await expect.poll(() => decodedWidth(tiles(page))).toBe(2000);

  const fetched = [];
  dana.on('request', (call) => call.url().includes('/storage/') && fetched.push(call.url()));
  await dana.reload();
  await expect.poll(() => decodedWidth(tiles(dana))).toBe(2000);
  expect(fetched).toEqual([]);
});

test('several are added at once: upright, cropped, never enlarged, and no other file', async ({ site, open }) => {
  const page = await open(site.member, site.path(`requests/${(await site.book()).id}`));
  await choosePhotos(page, [
    await cameraFile(page, { orientation: 6 }),
    { name: 'invoice.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') },
    { name: 'renamed.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain words') },
    await cameraFile(page),
  ]);
  await expect(shownText(page, /“invoice.pdf” is not a picture.*\s“renamed.jpg” is not a picture/)).toBeVisible();

  await press(page, 'Crop photo 2');
  const { width, height } = await page.getByAltText('The photo to crop').boundingBox();
  await drag(page, page.getByTestId('crop-bottom-right'), -width / 2, -height / 2);
  await press(page, 'Use this crop');
  await field(page, 'Caption for photo 1').fill('x'.repeat(201));
  await expect(button(page, 'Add 2 photos')).toBeDisabled();
  await field(page, 'Caption for photo 1').fill('Laydown');
  await press(dialog(page), 'Close');
  await press(page, 'Keep editing');
  await press(page, 'Add 2 photos');

  await expect.poll(() => finishedPhotos(site)).toHaveLength(2);
  const [turned, cropped] = await storedPhotos(site);
  expect(turned).toMatchObject({ caption: 'Laydown', file: { width: 600, height: 800, hasExif: false } });
  expect(cropped.file).toMatchObject({ width: expect.closeTo(400, -1), height: expect.closeTo(300, -1) });
});

test('the viewer swipes and zooms, and only an uploader or an admin deletes @desktop', async ({ site, open }) => {
  const request = await site.book();
  const page = await open(site.member);
  const picture = { file: (await cameraFile(page)).buffer, width: 800, height: 600 };
  await addPhoto(site.admin, request, { ...picture, caption: 'Gate' });
  await addPhoto(site.member, request, { ...picture, caption: 'Load' });
  await page.route(/\/object\/sign\/.*token=/, (route) => route.fulfill({ status: 400, body: 'Expired' }), {
    times: 2,
  });
  await page.goto(site.path(`requests/${request.id}`));

  await tiles(page).first().click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect.poll(() => decodedWidth(viewer)).toBe(800);
  await expect(button(viewer, 'Delete photo')).toBeHidden();
  await drag(page, viewer.getByAltText('Photo: Gate'), -150, 0);
  await expect(viewer.getByRole('heading')).toHaveText('Photo 2 of 2');

  const shownWidth = async () => Math.round((await viewer.getByAltText('Photo: Load').boundingBox()).width);
  const unzoomed = await shownWidth();
  await viewer.getByAltText('Photo: Load').dblclick();
  await expect.poll(shownWidth).toBe(unzoomed * 2.5);
  await press(viewer, 'Zoom');
  await expect.poll(shownWidth).toBe(unzoomed);

  await press(viewer, 'Delete photo');
  await press(page, 'Delete');
  await expect(entry(page, 'Photo deleted')).toBeVisible();
  await expect.poll(() => finishedPhotos(site)).toHaveLength(1);
  expect(await storedPhotos(site)).toMatchObject([{ caption: 'Gate', file: { width: 800 } }]);
});

test('the eleventh photo is left out by name, or kept under "Not sent" if it loses a race', async ({ site, open }) => {
  const request = await site.book();
  const page = await open(site.member);
  const file = await cameraFile(page);
  const addAsAdmin = () => addPhoto(site.admin, request, { file: file.buffer });
  await Promise.all(Array.from({ length: 9 }, addAsAdmin));
  await page.goto(site.path(`requests/${request.id}`));
  await expect(tiles(page)).toHaveCount(9);

  await choosePhotos(page, [file, { ...file, name: 'extra.jpg' }]);
  await expect(shownText(page, '“extra.jpg” was left out: a booking holds 10 photos at most.')).toBeVisible();
  await field(page, 'Caption for photo 1').fill('Too late');
  await addAsAdmin();
  await press(page, 'Add 1 photo');
  await expect(page.getByRole('alert').filter({ hasText: 'Not sent' })).toContainText('10 photos at most');
  await expect(page.getByAltText('Photo: Too late')).toHaveCount(1);
  await expect(tiles(page)).toHaveCount(10);

  await press(page, 'Discard');
  await press(dialog(page), 'Discard');
  await expect(page.getByAltText('Photo: Too late')).toHaveCount(0);
});

test('without the camera, the app says why it needs it and where to allow it', async ({ site, open }) => {
  const page = await open(site.member, site.path(`requests/${(await site.book()).id}`), { permissions: [] });
  await press(page, 'Add photos');
  await press(page, 'Camera');
  await expect(dialog(page).getByRole('alert')).toContainText(/needs the camera.*loads, laydown areas.*settings/);
});
