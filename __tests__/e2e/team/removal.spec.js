import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { bookUnsent, openCached, untilStored } from '../offline/device.js';
import { block, dialog, press, shownText } from '../steps.js';

const stored = (page, kind) =>
  page.evaluate(
    (part) =>
      Object.entries(localStorage)
        .flatMap(([key, value]) => (key.includes(part) ? value : []))
        .join(),
    `.${kind}.`,
  );

test('removal clears the cache but not unsent work, and shows the admin what is left', async ({ site, open }) => {
  await site.book({ title: 'Ductwork', gate_id: site.gateB });
  const member = await openCached(site, open);
  await untilStored(member, 'Ductwork');
  const regainSignal = await loseSignal(member);
  await bookUnsent(member, 'Chillers');

  const admin = await open(site.admin, site.path(`people/${site.member.id}`));
  await expect(block(admin, 'Ductwork')).toBeVisible();
  await press(admin, 'Remove from project');
  await expect(dialog(admin)).toContainText('Their 1 coming booking stays on the board');
  await press(dialog(admin), 'Remove');
  await expect(shownText(admin, 'No longer on this project')).toBeVisible();
  await block(admin, 'Ductwork').click();
  await expect(admin).toHaveURL(/requests/);
  await expect(shownText(admin, 'Sam Keller').first()).toBeVisible();

  await regainSignal();
  await expect(shownText(member, 'You are not on this project').first()).toBeVisible();
  await expect.poll(() => stored(member, 'cache')).not.toMatch(/Ductwork|Gate A|Riverside/);
  expect(await stored(member, 'outbox')).toContain('Chillers');
});

test('the cache also goes when the project is not open', async ({ site, open }) => {
  await site.book({ title: 'Ductwork' });
  const page = await openCached(site, open);
  await untilStored(page, 'Ductwork');
  await page.goto('/projects');
  await site.admin.rpc('remove_member', { project_id: site.project.id, user_id: site.member.id });

  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
    expect(await stored(page, 'cache')).not.toMatch(/Ductwork|Gate A|Riverside/);
  }).toPass();
});

test('a member leaves from their own page, and another from Profile', async ({ site, open }) => {
  for (const [person, path, action] of [
    [site.member, site.path(`people/${site.member.id}`), 'Leave this project'],
    [await site.addMember('Ada Brooks'), '/profile', 'Leave Riverside Tower'],
  ]) {
    const page = await open(person, path);
    await press(page, action);
    await press(dialog(page), 'Leave');
    await expect(shownText(page, 'Create your first project')).toBeVisible();
    expect(await person.rpc('list_projects')).toEqual([]);
  }
});
