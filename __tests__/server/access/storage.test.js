import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path';
import { sql } from '@/dev/stack/database';
import { operationOn } from '@/dev/stack/sites';
import { MEMBERS, NOBODY, newStage, onlyFor, outcomesFor } from './stage';

const UPLOADER = ['member'];
const FILE = Buffer.from('file');

const OPERATIONS = {
  download: async (bucket, path) => (await bucket.download(path)).data,
  sign: async (bucket, path) => (await bucket.createSignedUrl(path, 60)).data,
  list: async (bucket, path) => (await bucket.list(dirname(path))).data?.some(({ name }) => path.endsWith(name)),
  write: async (bucket, path) => (await bucket.upload(path, FILE, { contentType: 'image/jpeg', upsert: true })).data,
  remove: async (bucket, path) => (await bucket.remove([path])).data?.length,
  'open by a public link': async (bucket, path) => (await fetch(bucket.getPublicUrl(path).data.publicUrl)).ok,
};

const readBy = (callers) => ({ download: callers, sign: callers, list: callers });

async function uploadUnfinished({ site: { member }, request }) {
  const path = await member.rpc('reserve_photo', { ...operationOn(request), width: 4, height: 3, bytes: FILE.length });
  await OPERATIONS.write(member.client.storage.from('photos'), path);
  return path;
}

/** Each bucket's kinds of path, and who may do what there. The rest is for nobody. */
const BUCKETS = {
  photos: [
    ['a finished photo', ({ photo }) => photo.storage_key, readBy(MEMBERS)],
    ['an unfinished upload', uploadUnfinished, { ...readBy(UPLOADER), write: UPLOADER }],
    ['a place that nobody reserved', ({ photo }) => `${dirname(photo.storage_key)}/${randomUUID()}.jpg`, {}],
    ['a path outside any project', () => `loose/${randomUUID()}.jpg`, {}],
  ],
};

let stage;
beforeAll(async () => {
  stage = await newStage();
});

test('every bucket is listed, and is private', async () => {
  const listed = Object.keys(BUCKETS)
    .sort()
    .map((id) => ({ id, public: false }));
  expect(await sql('select id, public from storage.buckets order by id')).toEqual(listed);
});

describe.each(Object.entries(BUCKETS))('%s', (bucket, paths) => {
  describe.each(paths)('%s', (_, pathFor, allowed) => {
    test.each(Object.entries(OPERATIONS))('only those who should can %s it', async (operation, act) => {
      const path = await pathFor(stage);
      const attempt = async ({ client }) => ((await act(client.storage.from(bucket), path)) ? 'allowed' : 'refused');
      expect(await outcomesFor(stage, attempt)).toEqual(onlyFor(allowed[operation] ?? NOBODY));
    });
  });
});
