import { randomUUID } from 'node:crypto';
import { sql } from '@/dev/stack/database';
import { newPerson } from '@/dev/stack/people';
import { runSchedule } from '@/dev/stack/scheduledRun';
import { newSite, operationOn } from '@/dev/stack/sites';
import { addPhoto } from '@/dev/stack/talk';
import { waitFor } from '@/dev/stack/waitFor';
import { outcomeOf, tally } from '@/dev/testing/refusals';
import { uploadPhoto } from '@/store/outbox/uploadPhoto';

let site, admin, member;
beforeAll(async () => {
  site = await newSite();
  ({ admin, member } = site);
});

const FILE = Buffer.from('twelve bytes');
const bucket = (person) => person.client.storage.from('photos');
const upload = (person, key, file = FILE, contentType = 'image/jpeg') =>
  bucket(person).upload(key, file, { contentType, upsert: true });
const reserve = (person, operation, more) =>
  person.rpc('reserve_photo', { ...operation, width: 1200, height: 900, bytes: FILE.length, ...more });
const shownTo = async (person, request) =>
  (await person.rpc('read_thread', { project_id: request.project_id, request_id: request.id })).photos ?? [];
const remove = (person, request, { id }) => person.rpc('delete_photo', { ...operationOn(request), photo_id: id });
const fill = (request, count) => Promise.all(Array.from({ length: count }, () => addPhoto(admin, request)));
const age = ({ operation_id }) =>
  sql(`update public.photos set at = now() - interval '3 days' where id = $1`, [operation_id]);

/** Another test's run may be the one that holds the file, so this waits for the outcome. */
async function swept(key) {
  await runSchedule();
  const traces = `select from storage.objects where name = $1 union all select from private.discarded_files where storage_key = $1`;
  return waitFor(async () => (await sql(traces, [key])).length === 0, 'the file to go');
}

test("a photo is stored under its request's key, and only members can get at it", async () => {
  const [request, outsider] = await Promise.all([site.book(), newPerson()]);
  const photo = await addPhoto(member, request, { file: FILE, caption: ' Ticket ' });
  expect(photo).toMatchObject({ storage_key: `${site.project.id}/${request.id}/${photo.id}.jpg`, caption: 'Ticket' });

  const { data } = await bucket(admin).createSignedUrl(photo.storage_key, 60);
  expect(await (await fetch(data.signedUrl)).text()).toBe('twelve bytes');
  expect((await bucket(outsider).createSignedUrl(photo.storage_key, 60)).data).toBeNull();
  expect((await bucket(outsider).download(photo.storage_key)).data).toBeNull();
  expect((await fetch(bucket(outsider).getPublicUrl(photo.storage_key).data.publicUrl)).ok).toBe(false);
  expect(await outcomeOf(addPhoto(outsider, request))).toBe('not_member');
  expect(await member.run((db) => db.from('requests').select().eq('id', request.id))).toEqual([request]);
});

test('a file needs its own reservation, and cannot be changed once it is finished', async () => {
  const request = await site.book();
  const key = await reserve(member, operationOn(request));
  const finished = await addPhoto(member, request, { file: FILE });
  expect((await upload(member, `${site.project.id}/${request.id}/${randomUUID()}.jpg`)).error).toBeTruthy();
  expect((await upload(admin, key)).error).toBeTruthy();
  expect((await upload(member, key, FILE, 'text/html')).error).toBeTruthy();
  expect((await upload(member, finished.storage_key, Buffer.from('swapped'))).error).toBeTruthy();
  await bucket(member).remove([finished.storage_key]);
  expect(await (await bucket(admin).download(finished.storage_key)).data.text()).toBe('twelve bytes');

  for (const wrong of [{ width: 2001 }, { height: 0 }, { bytes: 0 }, { bytes: null }, { caption: 'x'.repeat(201) }]) {
    expect(await outcomeOf(reserve(member, operationOn(request), wrong))).toBe('invalid');
  }
});

test('of 14 racing uploads, ten are kept', async () => {
  const request = await site.book();
  const uploads = Array.from({ length: 14 }, (_, index) => addPhoto(index % 2 ? admin : member, request));
  expect(await tally(uploads)).toEqual({ done: 10, photos_full: 4 });
  expect(await shownTo(member, request)).toHaveLength(10);
});

test('a short upload is not finished, and the next try replaces it', async () => {
  const request = await site.book();
  const operation = operationOn(request);
  await upload(member, await reserve(member, operation), FILE.subarray(0, 5));
  expect(await outcomeOf(member.rpc('finish_photo', operation))).toBe('upload_incomplete');
  expect(await shownTo(member, request)).toEqual([]);
  expect(await admin.run((db) => db.from('photos').select().eq('request_id', request.id))).toEqual([]);

  const photo = await addPhoto(member, request, { id: operation.operation_id, file: FILE });
  expect((await bucket(admin).download(photo.storage_key)).data.size).toBe(FILE.length);
});

test('an upload that never finished holds no place, and a retry three days later succeeds', async () => {
  const request = await site.book();
  const operation = operationOn(request);
  const key = await reserve(member, operation);
  await upload(member, key);
  await fill(request, 9);
  const tenth = await addPhoto(admin, request);
  expect(await outcomeOf(reserve(admin, operationOn(request)))).toBe('photos_full');
  expect(await outcomeOf(member.rpc('finish_photo', operation))).toBe('photos_full');
  await age(operation);
  await swept(key);

  await remove(admin, request, tenth);
  await addPhoto(member, request, { id: operation.operation_id, file: FILE });
  await swept(tenth.storage_key);
  expect(await shownTo(admin, request)).toHaveLength(10);
  expect((await bucket(admin).download(key)).data.size).toBe(FILE.length);
});

test('a photo that is deleted in the middle of its upload leaves its place free at once', async () => {
  const request = await site.book();
  const id = randomUUID();
  await fill(request, 9);
  let file = FILE;
  async function deleteMeanwhile() {
    const read = file;
    if (read) await remove(member, request, { id });
    file = null;
    return read;
  }
  const item = {
    id,
    projectId: site.project.id,
    requestId: request.id,
    args: { width: 4, height: 3, bytes: FILE.length },
  };
  await expect(uploadPhoto(member, item, deleteMeanwhile)).rejects.toThrow();
  // A retry is told to wait while any run is removing the first try's file.
  await swept(`${site.project.id}/${request.id}/${id}.jpg`);
  expect(await outcomeOf(uploadPhoto(member, item, deleteMeanwhile))).toBe('photo_lost');

  await addPhoto(admin, request);
  expect(await shownTo(member, request)).toMatchObject(Array(10).fill({ uploaded_by: admin.id }));
});

test("only a person's latest 20 unfinished uploads to a request are kept", async () => {
  const request = await site.book();
  const keys = [await reserve(admin, operationOn(request))];
  while (keys.length < 22) keys.push(await reserve(member, operationOn(request)));
  const kept = await sql('select storage_key from public.photos where request_id = $1 order by at', [request.id]);
  expect(kept.map((photo) => photo.storage_key)).toEqual(keys.toSpliced(1, 1));
});

test('a phone that slept for days between the upload and the finish starts again by itself', async () => {
  let slept = false;
  async function rpc(name, args) {
    if (name === 'finish_photo' && !slept) {
      slept = true;
      await age(args);
      await swept(`${args.project_id}/${args.request_id}/${args.operation_id}.jpg`);
    }
    return member.rpc(name, args);
  }
  const photo = await addPhoto({ ...member, rpc }, await site.book(), { file: FILE });
  expect((await bucket(admin).download(photo.storage_key)).data.size).toBe(FILE.length);
});

test('a retry waits while a run is removing the file of its earlier try', async () => {
  const request = await site.book();
  const operation = operationOn(request);
  const key = `${site.project.id}/${request.id}/${operation.operation_id}.jpg`;
  await sql(`insert into private.discarded_files values ($1, now() + interval '5 minutes')`, [key]);
  expect(await outcomeOf(reserve(member, operation))).toBe('unreachable');
  await sql('select public.forget_discarded_files($1)', [[key]]);
  expect(await reserve(member, operation)).toBe(key);
});

test('its uploader or an admin deletes a photo, the file goes too, and a replay does not bring it back', async () => {
  const request = await site.book();
  const [first, second, admins] = await Promise.all([member, member, admin].map((who) => addPhoto(who, request)));
  expect(await outcomeOf(remove(member, request, admins))).toBe('not_uploader');
  await remove(member, request, first);
  await remove(admin, request, second);
  await swept(first.storage_key);
  await swept(second.storage_key);

  await addPhoto(member, request, { id: first.id });
  expect(await shownTo(member, request)).toMatchObject([{ id: admins.id }]);
});

test("a project's files go with it", async () => {
  const own = await newSite();
  const photo = await addPhoto(own.member, await own.book());
  await sql('delete from public.projects where id = $1', [own.project.id]);
  expect(await swept(photo.storage_key)).toBe(true);
});
