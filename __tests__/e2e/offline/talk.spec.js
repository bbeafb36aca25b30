import { mentionOf } from '#rules/comment';
import { comment } from '../../../dev/stack/talk.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { badges, commentsOn, entry, say } from '../comments/steps.js';
import { expect, test } from '../fixtures.js';
import { addOnePhoto, decodedWidth, storedPhotos, tiles } from '../photos/steps.js';
import { block } from '../steps.js';
import { bookUnsent, openCached, untilStored } from './device.js';

test('acceptance 8: a comment and a photo wait in airplane mode, and sync on reconnecting', async ({ site, open }) => {
  const page = await open(site.member, site.path(`requests/${(await site.book()).id}`));
  await page.getByText('Sam Keller booked it').waitFor();
  await page.context().setOffline(true);
  await say(page, 'Two pallets short');
  await addOnePhoto(page, 'The ticket');
  for (const text of ['Two pallets short', 'The ticket']) await expect(badges(entry(page, text))).toBeVisible();
  expect(await commentsOn(site)).toEqual([]);

  await page.context().setOffline(false);
  await expect(badges(page)).toHaveCount(0);
  await expect(page.getByRole('article')).toHaveCount(2);
  expect(await commentsOn(site)).toMatchObject([{ body: 'Two pallets short' }]);
  expect(await storedPhotos(site)).toMatchObject([{ caption: 'The ticket', file: { width: 800 } }]);
});

for (const landed of [true, false]) {
  test(`a comment to a server that hangs is there once, when it had ${landed ? '' : 'not '}landed`, async ({
    site,
    open,
  }) => {
    const path = site.path(`requests/${(await site.book()).id}`);
    const page = await open(site.member, path);
    const hung = new Promise((resolve) => page.route('**/rpc/add_comment', resolve));
    await say(page, 'Pump is here');
    const call = await hung;
    if (landed) await call.fetch();
    expect(await commentsOn(site)).toHaveLength(landed ? 1 : 0);
    await page.close();

    const reopened = await page.context().newPage();
    const resent = reopened.waitForResponse('**/rpc/add_comment');
    await reopened.goto(path);
    await resent;
    await expect(entry(reopened, 'Pump is here')).toHaveCount(1);
    await expect(badges(reopened)).toHaveCount(0);
    expect(await commentsOn(site)).toHaveLength(1);
  });
}

test('a request, a comment on it and a photo outlive a restart, and land in that order', async ({ site, open }) => {
  const page = await openCached(site, open);
  const regainSignal = await loseSignal(page);
  await bookUnsent(page, 'Conduit');
  await block(page, 'Conduit').click();
  await say(page, 'Needs the forklift');
  await addOnePhoto(page, 'Where it goes');
  await expect(badges(page)).toHaveCount(3);

  await page.reload();
  await expect(badges(page)).toHaveCount(3);
  await expect(entry(page, 'Needs the forklift')).toContainText('Sam Keller');
  await expect.poll(() => decodedWidth(tiles(page))).toBe(800);
  await regainSignal();
  await expect(badges(page)).toHaveCount(0);
  const events = await site.admin.run((db) => db.from('events').select().not('request_id', 'is', null).order('id'));
  const [first, ...rest] = events.map(({ kind }) => kind);
  expect([first, ...rest.sort()]).toEqual(['created', 'commented', 'photo_added']);
});

test('comments that were never opened are there with no signal, with their names', async ({ site, open }) => {
  const [request, luis] = await Promise.all([site.book({ title: 'Drywall' }), site.addMember('Luis Romero')]);
  await comment(site.admin, request, `${mentionOf(luis.id)} meets the truck`);
  const page = await openCached(site, open);
  await untilStored(page, 'meets the truck');
  await untilStored(page, `"member","${luis.id}"`);
  const regainSignal = await loseSignal(page);
  await page.reload();
  await block(page, 'Drywall').click();
  await expect(entry(page, '@Luis Romero meets the truck')).toContainText('Dana Ortiz');

  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('readMarks')));
  await regainSignal();
  await expect.poll(() => site.member.rpc('sync_read_marks', { project_id: site.project.id })).toEqual({});
});
