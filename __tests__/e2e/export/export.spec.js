import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { mentionOf } from '#rules/comment';
import { seedRequests } from '../../../dev/stack/bulk.js';
import { endTrial } from '../../../dev/stack/plans.js';
import { edit, newProject } from '../../../dev/stack/sites.js';
import { addPhoto, comment } from '../../../dev/stack/talk.js';
import { chooseFile, openWorkbook, openZip } from '../../../dev/testing/sheets.js';
import { expect, test } from '../fixtures.js';
import { button, press, shownText } from '../steps.js';

const startExport = (page) => button(page, 'Export').last().click();

/** Exports, and gives the files that the browser downloads. */
async function exported(page, format, count = 1) {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.getByRole('radio', { name: format }).click();
  await startExport(page);
  await expect.poll(() => downloads.length, { timeout: 60_000 }).toBe(count);
  return Promise.all(
    downloads.map(async (file) => ({ name: file.suggestedFilename(), bytes: await readFile(await file.path()) })),
  );
}

test('an archived project of an expired account exports 1,200 requests as 1,200 rows @desktop', async ({
  site,
  open,
}) => {
  const { admin, member, project } = site;
  await admin.rpc('update_project', { project_id: project.id, fields: { units: 'imperial' } });
  const notes = 'Peña & <Sons> 🚚\n_x0041_ \u001b.';
  const pick = { type: 'crane', title: '=1+1', date: '2031-06-02', notes, load_kg: 2041.165665, escort_id: admin.id };
  const request = await site.book({ ...pick, gate_id: site.gateA, equipment_ids: [site.hoist, site.crane] });
  await edit(member, request, { gate_id: site.gateB });
  await comment(member, request, `${mentionOf(admin.id)} on our way`);
  await addPhoto(member, request, { caption: 'Ticket' });
  await site.add('features', { code: '033000', name: 'Walls' });
  const fields = { starts_at: '2031-12-01T12:00:00Z', ends_at: '2031-12-01T14:00:00Z', reason: 'Wind' };
  await admin.rpc('create_closure', { project_id: project.id, closure_id: randomUUID(), fields });
  await seedRequests(site, 1199);
  const other = await newProject(admin, { name: 'Mill Street Clinic' });
  await admin.rpc('set_archived', { project_id: project.id, archived: true });
  await endTrial(admin);

  const page = await open(admin, `/projects/${other.id}/export`, { timezoneId: 'Asia/Tokyo' });
  await page
    .getByRole('button', { name: /^Project: Mill/ })
    .last()
    .click();
  await page.getByRole('radio', { name: 'Riverside Tower' }).click();
  const [{ name, bytes }] = await exported(page, 'Spreadsheet');
  const { book, rowsOf } = openWorkbook(bytes);
  const shown = (sheet) => rowsOf(sheet, { raw: false });

  expect(name).toMatch(/^Riverside Tower \d{4}-\d\d-\d\d\.xlsx$/);
  expect(book.SheetNames.join()).toBe(
    'Requests,History,Comments,Photos,People,Gates,Equipment,Features,Closures,Project',
  );
  expect(rowsOf('Requests').map(({ Number }) => Number)).toEqual(Array.from({ length: 1200 }, (_, index) => index + 1));
  expect(rowsOf('Requests')[0]).toMatchObject({
    Title: '=1+1',
    'Start (New York time)': 48_001 + 9 / 24,
    Equipment: 'Crane 1; Hoist',
    Escort: 'Dana Ortiz',
    'Weight (lb)': 4500,
    Notes: notes,
  });
  expect(book.Sheets.Requests.C2.f).toBeUndefined();
  expect(shown('History')[1]).toMatchObject({ Who: 'Sam Keller', What: 'Edited', Details: 'Gate: Gate A → Gate B' });
  expect(shown('Comments')).toMatchObject([{ Request: '1', Comment: '@Dana Ortiz on our way' }]);
  expect(shown('Photos')).toMatchObject([{ Caption: 'Ticket', Who: 'Sam Keller' }]);
  expect(shown('People').map(({ Email }) => Email)).toEqual([admin.email, member.email]);
  expect(rowsOf('Features')).toMatchObject([{ Code: '033000' }]);
  expect(shown('Closures')).toMatchObject([{ Closed: 'Whole site', Until: '2031-12-01 09:00', Reason: 'Wind' }]);
  expect(shown('Project')).toMatchObject([{ 'Time zone of all times': 'America/New_York', Units: 'lb and yd³' }]);
});

test('the zip has CSV and a folder for each request, lists a photo that cannot be had, and reads back in', async ({
  site,
  open,
}) => {
  const request = await site.book({ title: 'Façade: A/B', company: '=1+1', gate_id: site.gateA });
  const file = randomBytes(50_000);
  await addPhoto(site.member, request, { file });
  const lost = await addPhoto(site.member, request, { caption: 'Lost' });
  const page = await open(site.admin, site.path('export'));
  await page.context().route(new RegExp(lost.id), (route) => route.abort());

  const [{ name, bytes }] = await exported(page, 'Zip with photos');
  await expect(shownText(page, '1 photo is not in this export')).toBeVisible();
  const { zip, rowsOf } = await openZip(bytes);
  const path = 'photos/0001 Façade A B/1-01.jpg';
  expect(await rowsOf('photos.csv')).toMatchObject([
    { Zip: name, File: path },
    { Caption: 'Lost', Problem: 'Could not be fetched' },
  ]);
  expect(file.equals(await zip.file(path).async('nodebuffer'))).toBe(true);
  expect(zip.file(/\.csv$/)).toHaveLength(10);
  const requests = await zip.file('requests.csv').async('nodebuffer');
  expect(String(requests)).toMatch(/^\ufeff"Number",.*\r\n1,"Delivery","Façade: A\/B",.*"'=1\+1"/);

  await page.goto(site.path('import'));
  await chooseFile(page, 'requests.csv', requests);
  await expect(shownText(page, 'Already here as #1.')).toBeVisible();
});

test('an export can be cancelled, and photos past 50 MB go into numbered zips', async ({ site, open }) => {
  const files = Array.from({ length: 11 }, () => randomBytes(5_000_000));
  const requests = [await site.book(), await site.book()];
  await Promise.all(
    files.map((file, index) => addPhoto(site.member, requests[index % 2], { file, caption: `Photo ${index}` })),
  );
  const page = await open(site.admin, site.path('export'));

  const stalled = new Promise((resolve) => page.context().route(/storage.*\.jpg/, resolve, { times: 1 }));
  await page.getByRole('radio', { name: 'Zip with photos' }).click();
  await startExport(page);
  const call = await stalled;
  await expect(page.getByRole('progressbar', { name: 'Export' })).toBeVisible();
  await press(page, 'Cancel');
  await call.continue();

  const [tables, ...parts] = await exported(page, 'Zip with photos', 3);
  expect(parts.map(({ name }) => name.slice(-13))).toEqual(['photos 01.zip', 'photos 02.zip']);
  const listed = await (await openZip(tables.bytes)).rowsOf('photos.csv');
  expect(listed.filter(({ File }) => File)).toHaveLength(11);
  for (const { name, bytes } of parts) {
    expect(bytes.length).toBeLessThanOrEqual(50_000_000);
    const rows = listed.filter(({ Zip }) => Zip === name);
    const { zip } = await openZip(bytes);
    expect(Object.keys(zip.files)).toEqual(rows.map(({ File }) => File));
    for (const { File, Caption } of rows) {
      expect(files[Caption.split(' ')[1]].equals(await zip.file(File).async('nodebuffer')), Caption).toBe(true);
    }
  }
});
