import { edit } from '../../../dev/stack/sites.js';
import { comment, seedComments } from '../../../dev/stack/talk.js';
import { expect, test } from '../fixtures.js';
import { block, button, press, shownText } from '../steps.js';
import { entry } from './steps.js';

const note = (page, number) => page.getByText(`Note ${number}`, { exact: true });
const newLine = (page) => page.getByText('New', { exact: true });
const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

test("unread comments are counted on the calendar, and cleared on all of a person's devices", async ({
  site,
  open,
}) => {
  const request = await site.book({ title: 'Drywall' });
  const day = site.path(`calendar?date=${site.date}&at=09:00`);
  const [phone, tablet] = await Promise.all([open(site.member, day), open(site.member, day)]);
  for (const body of ['Which floor?', 'And how many lifts?']) await comment(site.admin, request, body);
  for (const page of [phone, tablet]) await expect(block(page, 'Drywall')).toHaveAccessibleName(/2 new comments/);

  await block(phone, 'Drywall').click();
  await expect(newLine(phone)).toBeInViewport();
  await expect.poll(() => site.member.rpc('sync_read_marks', { project_id: site.project.id })).toEqual({});
  await expect(newLine(phone)).toBeVisible();
  await press(phone, 'Back');
  await expect(block(phone, 'Drywall')).not.toHaveAccessibleName(/new comment/);

  await block(tablet, 'Drywall').click();
  await expect(entry(tablet, 'Which floor?')).toBeVisible();
  await expect(newLine(tablet)).toBeHidden();
});

test('a long thread opens at the first unread, pages both ways, and holds still for news', async ({ site, open }) => {
  const request = await site.book();
  await seedComments(site.admin, request, 100);
  const [read] = await site.admin.run((db) => db.from('comments').select().eq('body', 'Note 45'));
  await site.member.rpc('sync_read_marks', { project_id: site.project.id, marks: { [request.id]: read.event_id } });
  const page = await open(site.member, site.path(`requests/${request.id}`));

  await expect(newLine(page)).toBeInViewport();
  await expect(note(page, 46)).toBeInViewport();
  await button(page, 'Show earlier').scrollIntoViewIfNeeded();
  const place = await topOf(note(page, 46));
  await button(page, 'Show earlier').dispatchEvent('click');
  await expect(note(page, 26)).toBeAttached();
  await expect.poll(() => topOf(note(page, 46))).toBe(place);

  await comment(site.admin, request, 'Fresh news');
  await edit(site.member, request, { notes: 'This makes the card above taller.' });
  await expect(shownText(page, 'changed the notes')).toBeAttached();
  await expect(shownText(page, 'This makes the card above taller.')).toBeAttached();
  expect(await topOf(note(page, 46))).toBe(place);

  for (const shown of [71, 76]) {
    await press(page, 'Show what came next');
    await expect(page.getByRole('article')).toHaveCount(shown);
  }
  await expect(button(page, 'Show what came next')).toBeHidden();
  await press(page, 'New comments');
  await expect(entry(page, 'Fresh news')).toBeInViewport();
  await expect(button(page, 'New comments')).toBeHidden();
  await comment(site.admin, request, 'And more');
  await expect(entry(page, 'And more')).toBeInViewport({ ratio: 0.9 });

  await page.getByRole('radio', { name: 'History' }).click();
  await expect(shownText(page, 'Sam Keller booked it')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
  await page.getByRole('radio', { name: 'Comments' }).click();
  await expect(entry(page, 'And more')).toBeVisible();
  await expect(shownText(page, 'changed the notes')).toBeHidden();
});
