import { mentionOf } from '#rules/comment';
import { ageComment, comment } from '../../../dev/stack/talk.js';
import { expect, test } from '../fixtures.js';
import { block, button, dialog, field, press, shownText } from '../steps.js';
import { badges, commentsOn, entry, say } from './steps.js';

test('a thread is headed by its booking, and an @ offers the people on it first', async ({ site, open }) => {
  await site.addMember('Ada Brooks');
  const escort = await site.addMember('Zoe Walsh');
  const request = await site.book({ title: 'Drywall', escort_id: escort.id });
  const page = await open(site.admin, site.path(`requests/${request.number}`));
  await expect(page.getByRole('heading', { name: '#1 Drywall', level: 1 })).toBeVisible();

  await field(page, 'Comment').pressSequentially('@');
  const offered = page.getByRole('button', { name: /^Mention / });
  await expect(offered).toContainText(['Zoe Walsh', 'Sam Keller', 'Ada Brooks']);
  await page.keyboard.type('ad');
  await expect(offered).toHaveText([/Ada Brooks/]);
});

test('two people talk on a booking: a mention, a reply, Got it and a phrase @desktop', async ({ site, open }) => {
  const request = await site.approve(await site.book());
  const path = site.path(`requests/${request.id}`);
  const [sam, dana] = await Promise.all([open(site.member, path), open(site.admin, path)]);
  const following = dana.getByRole('switch', { name: 'Following' });
  await expect(following).not.toBeChecked();

  await field(sam, 'Comment').pressSequentially('@da');
  await sam.getByRole('button', { name: /^Mention Dana Ortiz/ }).click();
  await sam.keyboard.type('driver is 20 minutes out');
  await press(sam, 'Send comment');
  const first = entry(dana, '@Dana Ortiz driver is 20 minutes out').first();
  await expect(first).toContainText(/Sam Keller Apex Mechanical · .*\d:\d\d\s[AP]M/);
  await expect(following).toBeChecked();

  await first.getByRole('checkbox', { name: 'Got it' }).click();
  await press(first, 'Reply');
  await say(dana, 'Stage him on 5th');
  await expect(entry(sam, 'Stage him on 5th')).toContainText('Reply to Sam Keller@Dana Ortiz driver is');
  await expect(shownText(sam, 'Got it: Dana Ortiz')).toBeVisible();

  await button(sam, 'At the gate').dblclick();
  await following.click();
  await site.admin.run((db) => db.from('profiles').update({ display_name: 'Dana Vega' }).eq('id', site.admin.id));
  await expect(entry(dana, 'At the gate')).toHaveCount(1);
  await expect(entry(sam, '@Dana Vega driver')).toHaveCount(2);
  await expect(badges(sam)).toHaveCount(0);
  expect(await commentsOn(site)).toHaveLength(3);
  await expect.poll(() => site.admin.run((db) => db.from('follows').select())).toMatchObject([{ following: false }]);
  expect(await site.admin.run((db) => db.from('requests').select())).toEqual([request]);
});

test("an author edits and deletes by the server's clock, and a late edit keeps its text", async ({ site, open }) => {
  const request = await site.book();
  const [gate, , old] = [
    await comment(site.member, request, 'Use Gate A'),
    await comment(site.member, request, 'Wrong booking'),
    await comment(site.member, request, 'From this morning'),
  ];
  await ageComment(old, 16);
  const page = await open(site.member);
  await page.clock.install({ time: Date.now() + 30 * 60_000 });
  await page.goto(site.path(`requests/${request.id}`));

  await press(entry(page, 'Wrong booking'), 'Delete comment');
  await press(dialog(page), 'Delete');
  await expect(entry(page, 'Comment deleted')).toBeVisible();
  await expect(button(entry(page, 'From this morning'), 'Edit comment')).toBeHidden();
  await press(entry(page, 'Use Gate A'), 'Edit comment');
  await field(page, 'Your comment').fill('Use Gate B');
  await press(page, 'Save');
  await expect(entry(page, 'Use Gate B')).toContainText('edited');
  await expect(badges(page)).toHaveCount(0);

  await press(entry(page, 'Use Gate B'), 'Edit comment');
  await field(page, 'Your comment').fill('Use the alley');
  await ageComment(gate, 16);
  await press(page, 'Save');
  await expect(shownText(page, 'only in its first 15 minutes')).toBeVisible();
  await expect(shownText(page, 'Use the alley')).toBeVisible();
  await press(page, 'Send as a new comment');
  await expect
    .poll(async () => (await commentsOn(site)).map(({ body }) => body))
    .toEqual(['Use Gate B', '', 'From this morning', 'Use the alley']);
});

test('the composer grows, keeps a draft for each request, and marks a long paste', async ({ site, open }) => {
  const [one, other] = await Promise.all([site.book(), site.book()]);
  const page = await open(site.member, site.path(`requests/${one.id}`));
  const box = field(page, 'Comment');
  await box.fill('   ');
  await expect(button(page, 'Send comment')).toBeDisabled();
  const { height } = await box.boundingBox();
  await box.fill('😀'.repeat(2003));
  await expect(shownText(page, '3 characters too many')).toBeVisible();
  await expect(button(page, 'Send comment')).toBeDisabled();
  expect((await box.boundingBox()).height).toBeGreaterThan(height * 2);

  await page.goto(site.path(`requests/${other.id}`));
  await expect(box).toHaveValue('');
  await page.goto(site.path(`requests/${one.id}`));
  await expect(box).toHaveValue('😀'.repeat(2003));
  await say(page, '😀'.repeat(2000));
  await expect.poll(() => commentsOn(site)).toMatchObject([{ body: '😀'.repeat(2000) }]);
});

test('links, phone numbers and #2 can be tapped, and all else is harmless text in the card', async ({ site, open }) => {
  const request = await site.book();
  await site.book({ title: 'Rebar bundles' });
  const harmless = [
    '<script>throw new Error("ran")</script><img src=x onerror="throw 1">',
    'javascript:alert(1) [here](javascript:alert(1))',
    '\u202eالشاحنة عند البوابة שלום',
    'W'.repeat(2000),
    'First line\nSecond line',
  ];
  for (const body of harmless) await comment(site.admin, request, body);
  await comment(site.admin, request, 'See https://example.com/plan?a=1, call (212) 555-0100, after #2.');
  const page = await open(site.member, site.path(`requests/${request.id}`), { viewport: { width: 320, height: 640 } });

  const entries = page.getByRole('article');
  await expect(entries).toHaveCount(6);
  for (const [index, body] of harmless.entries()) expect(await entries.nth(index).innerText()).toContain(body);
  const overhangs = (all) => all.filter((one) => one.scrollWidth > one.clientWidth || one.clientWidth > 320).length;
  expect(await entries.evaluateAll(overhangs)).toBe(0);
  expect(await entries.getByRole('link').evaluateAll((all) => all.map((link) => link.getAttribute('href')))).toEqual([
    'https://example.com/plan?a=1',
    'tel:2125550100',
    site.path('requests/2'),
  ]);
  await page.getByRole('link', { name: '#2' }).click();
  await expect(page.getByRole('heading', { name: 'Rebar bundles', level: 2 })).toBeVisible();
  await page.goto(site.path('requests/99'));
  await expect(shownText(page, 'There is no such booking')).toBeVisible();
});

test('at a desk the thread sits beside the calendar, and works from the keyboard @desktop-only', async ({
  site,
  open,
}) => {
  await site.book({ title: 'Drywall' });
  const page = await open(site.member, site.path(`calendar?date=${site.date}&at=09:00`));
  await block(page, 'Drywall').click();
  await field(page, 'Comment').pressSequentially('@da');
  await page.getByRole('button', { name: /^Mention Dana Ortiz/ }).waitFor();
  for (const key of ['Enter', 'A', 'Shift+Enter', 'B', 'Enter']) await page.keyboard.press(key);
  await expect.poll(() => commentsOn(site)).toMatchObject([{ body: `${mentionOf(site.admin.id)} A\nB` }]);
  await expect(entry(page, '@Dana Ortiz A')).toBeInViewport();
  await expect(block(page, 'Drywall')).toBeVisible();
});
