import { MINUTE, addDays, isoOf, msOf } from '#rules/time';
import { seedHistory } from '../../../dev/stack/history.js';
import { complete } from '../../../dev/stack/sites.js';
import { expect, test } from '../fixtures.js';
import { dialog, press, shownText } from '../steps.js';

const craneCard = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 11: picks of 30, 45 and 60 minutes show as 135 on Crane 1', async ({ site, open }) => {
  const date = addDays(site.date, -2);
  for (const [start, end, took] of [
    ['07:00', '08:00', 30],
    ['09:00', '10:00', 45],
    ['11:00', '12:00', 60],
  ]) {
    const request = await site.approve(
      await site.book({ type: 'crane', equipment_ids: [site.crane], date, start, end }),
    );
    await complete(site.admin, request, request.starts_at, isoOf(msOf(request.starts_at) + took * MINUTE));
  }
  const page = await open(site.admin, site.path('more'));
  await page.getByRole('link', { name: 'Crane report' }).click();
  await expect(craneCard(page, 'Crane 1')).toContainText(/^Crane 1\s*135 min/);
  await expect(craneCard(page, 'Crane 1').getByRole('row')).toHaveText([/PlannedActual$/, /6030$/, /6045$/, /6060$/]);
});

test('the crane report marks planned minutes, splits them by company, and prints', async ({ site, open }) => {
  const onCrane = { type: 'crane', equipment_ids: [site.crane] };
  await seedHistory(site, [
    { ...onCrane, company: 'Apex', took: 40, title: '<b>Beams</b>' },
    { ...onCrane, company: 'Birch', minutes: 25, title: 'Trusses' },
    { type: 'crane', company: 'Birch', minutes: 15 },
  ]);
  const page = await open(site.admin, site.path('crane-report'));
  await expect(craneCard(page, 'Crane 1')).toContainText('2 picks · 40 min actual · 25 min as planned');
  await expect(craneCard(page, 'No crane')).toContainText('1 pick · 15 min as planned');

  await press(page, 'Birch: 25 min');
  await expect(dialog(page).getByRole('button', { name: /Approved/ })).toHaveText([/Trusses/]);
  await press(dialog(page), 'Close');

  const title = await page.title();
  await page.evaluate(() => {
    const keepName = ({ target }) =>
      target.contentWindow?.addEventListener('beforeprint', () => (window.savedAs = document.title));
    document.addEventListener('load', keepName, true);
  });
  await press(page, 'Share PDF');
  await expect.poll(() => page.evaluate(() => window.savedAs)).toMatch(/^Riverside Tower - Crane report /);
  await expect(page).toHaveTitle(title);

  await press(page, 'Print');
  const paper = page.frameLocator('iframe[name=paper]');
  await expect(paper.locator('h2')).toHaveText(['Crane 1: 65 min', 'No crane: 15 min']);
  await expect(paper.locator('tr', { hasText: '<b>Beams</b>' })).toContainText('Actual');

  const member = await open(site.member, site.path('crane-report'));
  await expect(shownText(member, "This is for the project's admins")).toBeVisible();
});
