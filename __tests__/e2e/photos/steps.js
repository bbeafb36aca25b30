import { cameraFile, choosePhotos, describeJpeg } from '../../../dev/testing/pictures.js';
import { field, press } from '../steps.js';

export const tiles = (page) => page.getByRole('group', { name: 'Photos' }).getByRole('button', { name: /^Photo/ });

/** How wide the picture inside is as it was decoded, which is 0 for a broken one. */
export const decodedWidth = (scope) =>
  scope
    .locator('img')
    .last()
    .evaluate((image) => image.naturalWidth);

export async function addOnePhoto(page, caption, shape) {
  await choosePhotos(page, [await cameraFile(page, shape)]);
  await field(page, 'Caption for photo 1').fill(caption, { timeout: 60_000 });
  await press(page, 'Add 1 photo');
}

export const finishedPhotos = ({ admin }) =>
  admin.run((db) => db.from('photos').select().not('stored_at', 'is', null).order('stored_at'));

/** The finished photos, each with what its stored `file` really is. Not for polling: a file can go while it is read. */
export async function storedPhotos(site) {
  return Promise.all(
    (await finishedPhotos(site)).map(async (photo) => {
      const { data, error } = await site.admin.client.storage.from('photos').download(photo.storage_key);
      if (error) throw error;
      return { ...photo, file: { bytes: data.size, ...describeJpeg(Buffer.from(await data.arrayBuffer())) } };
    }),
  );
}
