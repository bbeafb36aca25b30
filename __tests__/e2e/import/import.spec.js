import { readFile } from 'node:fs/promises';
import { utils, write } from 'xlsx';
import { chooseFile, deliveryLog, openWorkbook, workbookOf } from '../../../dev/testing/sheets.js';
import { expect, test } from '../fixtures.js';
import { button, choose, dialog, press, shownText } from '../steps.js';

const row = (page, number) => page.getByTestId(`import-row-${number}`);
const count = (page, name) => page.getByRole('checkbox', { name, exact: true });
const answer = (page, name) => page.getByRole('radio', { name }).click();
const saved = (site, table) => site.admin.readAll((db) => db.from(table).select().eq('project_id', site.project.id));

async function downloadTemplate(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download the template')]);
  return openWorkbook(await readFile(await download.path()));
}

function filledIn({ book }, rows) {
  utils.sheet_add_aoa(book.Sheets[book.SheetNames[0]], rows, { origin: 'A2' });
  return write(book, { type: 'buffer', bookType: 'xlsx' });
}

test('acceptance 9: of 5 rows, one without its date, the preview shows 4 valid and 1 error, and 4 are saved @desktop', async ({
  site,
  open,
}) => {
  const page = await open(site.admin, site.path('site-setup'), { timezoneId: 'Asia/Tokyo' });
  await button(page, 'Import').last().click();
  await expect(shownText(page, 'Coming soon')).toBeVisible();
  const template = await downloadTemplate(page);
  expect(template.rowsOf('Fill in', { header: 1 })[0].join()).toMatch(/^Type,Title,Date,Start,End,[ -~]+$/);
  expect(template.rowsOf('How to fill it in')[0]).toMatchObject({
    'Gates on this site': 'Gate A',
    'Equipment on this site': 'Crane 1',
  });

  const log = [
    ['Delivery', 'Drywall', '2031-06-02', '7:00', '8:00', 'Gate A'],
    ['Crane pick', 'Chiller', '2031-06-02', '7:30', '9:00', 'Gate A', 'Crane 1, Hoist'],
    ['Delivery', 'Frames', '', '10:00', '10:30'],
    ['Concrete', 'Night pour', '2031-06-04', '22:00', '4:00'],
    ['Delivery', 'Rebar', '2031-06-05', '1 PM', '2 PM'],
  ];
  await chooseFile(page, 'log.xlsx', filledIn(template, log));
  await expect(count(page, '4 valid')).toBeVisible();
  await expect(count(page, '1 error')).toBeVisible();
  await expect(row(page, 4)).toContainText('The date is missing.');
  await expect(row(page, 2)).toContainText(/Mon, Jun 2, 2031\s*7:00\s–\s8:00\sAM.*Conflicts with row 3/);
  await expect(row(page, 5)).toContainText('Ends on the next day.');
  expect(await saved(site, 'requests')).toEqual([]);

  await press(page, 'Confirm 4 bookings');
  await expect(shownText(page, '4 bookings added')).toBeVisible();
  const requests = await saved(site, 'requests');
  expect(requests.map(({ status }) => status)).toEqual(Array(4).fill('pending'));
  expect(requests.find(({ number }) => number === 1).starts_at).toBe('2031-06-02T11:00:00+00:00');

  log[2][2] = '2031-06-03';
  await press(page, 'Import another file');
  await expect(shownText(page, '4 bookings added · 1 error')).toBeVisible();
  await chooseFile(page, 'log.xlsx', filledIn(template, log));
  await expect(count(page, '4 skipped')).toBeVisible();
  await expect(row(page, 2)).toContainText('Already here as #1.');
  await press(page, 'Confirm 1 booking');
  await press(page, 'Open Approvals');
  await expect(page).toHaveURL(/approvals/);
  expect(await saved(site, 'requests')).toHaveLength(5);
});

test('an unclear workbook is asked about, rematched and given its missing gate and forklift', async ({
  site,
  open,
}) => {
  const page = await open(site.admin, site.path('import'));
  const june = [
    ['Delivery log'],
    ['DATE', 'TIME', 'MATERIAL', 'WHO', 'GATE', 'EQUIPMENT'],
    ['2/6/2031', '7am', 'Studs', 'Peña', 'Gate C', 'Forklift 2'],
    ['Total'],
  ];
  await chooseFile(page, 'log.xlsx', workbookOf({ May: deliveryLog(2), June: june }));
  await expect(button(page, 'Confirm')).toBeDisabled();
  for (const choice of ['June', 'Delivery', /^1 h$/, 'Day first: Mon, Jun 2, 2031']) await answer(page, choice);
  await expect(row(page, 3)).toContainText('This site has no gate called “Gate C”.');
  await expect(shownText(page, 'MATERIAL → Title')).toBeVisible();
  await expect(shownText(page, 'Not imported: WHO')).toBeVisible();

  await press(page, 'Columns: 5 matched');
  await choose(page, 'Company', 'WHO');
  await press(dialog(page), 'Done');
  await press(page, 'Add 1 gate and 1 piece of equipment');
  await press(page, 'Confirm 1 booking');
  await expect(shownText(page, '1 booking added')).toBeVisible();
  const forklift = (await saved(site, 'equipment')).find(({ kind }) => kind === 'forklift');
  expect(await saved(site, 'requests')).toMatchObject([
    { company: 'Peña', ends_at: '2031-06-02T12:00:00+00:00', equipment_ids: [forklift.id] },
  ]);
});

test('people, gates, equipment and features each come in from their template', async ({ site, open }) => {
  const page = await open(site.admin, site.path('import'));
  const kinds = [
    ['People', 'invitations', ['Jo@Example.com', 'Jo Marsh', 'Admin'], { email: 'jo@example.com', role: 'admin' }],
    ['Gates', 'gates', ['North gate'], { name: 'North gate' }],
    ['Equipment', 'equipment', ['Big blue', 'Pump'], { name: 'Big blue', kind: 'pump' }],
    ['Features of work', 'features', ['033000', 'Walls'], { code: '033000', name: 'Walls' }],
  ];
  for (const [label, table, cells, expected] of kinds) {
    await answer(page, label);
    await chooseFile(page, 'list.xlsx', filledIn(await downloadTemplate(page), [cells]));
    await press(page, /^Confirm 1 /);
    await press(page, 'Import another file');
    expect(await saved(site, table)).toContainEqual(expect.objectContaining(expected));
  }
});

test('a file that cannot be used says why, and a lost answer to Confirm saves once', async ({ site, open }) => {
  const page = await open(site.admin, site.path('import'));
  const refused = [
    [Buffer.from('Title\nFaçade', 'latin1'), 'Save it as xlsx or as CSV UTF-8'],
    ['', 'This file is empty'],
    [workbookOf({ Log: deliveryLog(2001) }), 'more than 2,000 rows'],
  ];
  for (const [content, cause] of refused) {
    await chooseFile(page, 'log.csv', content);
    await expect(shownText(page, cause)).toBeVisible();
  }

  await chooseFile(page, 'log.xlsx', workbookOf({ Log: deliveryLog(3) }));
  await page.route('**/rpc/confirm_import', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Confirm 3 bookings');
  await expect(shownText(page, 'Check your signal')).toBeVisible();
  await press(page, 'Confirm 3 bookings');
  await expect(shownText(page, '3 bookings added')).toBeVisible();
  expect(await saved(site, 'requests')).toHaveLength(3);
});
