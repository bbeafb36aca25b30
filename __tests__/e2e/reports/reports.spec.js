import { readFile } from 'node:fs/promises';
import { addDays } from '#rules/time';
import { toMetric } from '#rules/units';
import { seedHistory } from '../../../dev/stack/history.js';
import { newSite } from '../../../dev/stack/sites.js';
import { expect, test } from '../fixtures.js';
import { button, dialog, field, press, shownText } from '../steps.js';

const pick = (page, role, name) => page.getByRole(role, { name, exact: true }).click();
const stat = (page, name) => page.getByRole('group', { name });
const listed = (page) => dialog(page).getByRole('button', { name: /^Load/ });

async function csvLines(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, `Share as CSV: ${name}`)]);
  return (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
}

test("the overview and production are in the project's units, for any dates @desktop", async ({ open }) => {
  const site = await newSite({ units: 'imperial' });
  const [date, yards] = ['2024-05-07', (amount) => toMetric(amount, 'volume', 'imperial')];
  await seedHistory(site, [
    { date, type: 'concrete', volume_m3: yards(40), took: 60 },
    { date, type: 'concrete', volume_m3: yards(10), start: '23:30' },
    { date, type: 'crane', load_kg: toMetric(4500, 'weight', 'imperial'), took: 90, late: 20 },
    { date, status: 'pending' },
  ]);
  const page = await open(site.admin, site.path('reports'));
  await expect(shownText(page, 'No bookings in this period')).toBeVisible();

  await press(page, 'Choose dates');
  await field(page, 'Last day').fill(date);
  await press(page, 'Show report');
  await expect(shownText(page, 'The last day cannot be before the first.')).toBeVisible();
  await field(page, 'First day').fill(addDays(date, -6));
  await press(page, 'Show report');
  for (const name of ['Bookings: 3,', 'On time: 50%', 'Crane hours: 1.5 h', 'Concrete placed: 40 yd³, of 50 yd³']) {
    await expect(stat(page, name)).toBeVisible();
  }
  await expect(shownText(page, /The peak is Tuesday at 9\sAM/)).toBeVisible();

  await pick(page, 'tab', 'Production');
  expect((await csvLines(page, 'Production'))[1]).toBe(`"${date}",0,0,1,1,2,1,50,40,4500,4500`);
  await pick(page, 'radio', 'Concrete');
  await press(page, 'Tue, May 7, 2024: 40 done of 50 planned');
  await expect(listed(page)).toHaveText([/Load 1/, /Load 2/]);
});

test('a long chart shows ten and the rest, and a bar leads to its bookings and back', async ({ site, open }) => {
  const trades = Array.from({ length: 12 }, (_, index) => ({ company: `Trade ${index + 10}` }));
  await seedHistory(site, [
    ...trades,
    ...['=Apex', '=apex'].map((company) => ({ company, gate_id: site.gateA, minutes: 180 })),
  ]);
  const page = await open(site.admin, site.path('reports'));
  await expect(stat(page, 'On time: –, Nothing completed yet')).toBeVisible();

  await pick(page, 'tab', 'Charts');
  await pick(page, 'radio', 'In use');
  await expect(button(page, 'Gate A: 25%')).toBeVisible();
  await pick(page, 'tab', 'Person');
  await expect(button(page, 'Sam Keller: 14')).toBeVisible();
  await pick(page, 'tab', 'Company');
  const lines = await csvLines(page, 'Bookings by company');
  expect([lines.length, lines[1]]).toEqual([14, `"'=Apex",2,6,`]);

  await press(page, '3 others: 3');
  await expect(listed(page)).toHaveText([/Trade 19/, /Trade 20/, /Trade 21/]);
  await listed(page).first().click();
  await expect(page).toHaveURL(/requests\//);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goBack();
  await press(dialog(page), 'Close');

  await seedHistory(site, [{ company: '= APEX' }]);
  await expect(page.getByRole('button', { name: /^= ?apex: 3$/i })).toBeVisible();
});

test('the charts are fetched when first opened, and again after a load that failed', async ({ site, open }) => {
  const page = await open(site.admin, site.path('more'));
  await page.getByRole('link', { name: 'Reports' }).waitFor();
  await page.route('**/*.js', (route) => route.abort('internetdisconnected'));
  await pick(page, 'link', 'Reports');
  await expect(shownText(page, 'Not on this device yet')).toBeVisible();
  await page.unroute('**/*.js');
  await press(page, 'Retry');
  await expect(shownText(page, 'No bookings in this period')).toBeVisible();
});
