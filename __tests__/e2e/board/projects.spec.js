import { newPerson } from '../../../dev/stack/people.js';
import { newProject } from '../../../dev/stack/sites.js';
import { expect, test } from '../fixtures.js';
import { button, dialog, field, press, shownText } from '../steps.js';

test('acceptance 1: a trial with two projects gets the upgrade prompt and no third', async ({ open }) => {
  const owner = await newPerson();
  await Promise.all([newProject(owner), newProject(owner)]);
  const page = await open(owner, '/projects');
  await press(page, 'New project');
  await expect(shownText(page, 'Upgrade for more projects')).toBeVisible();
  expect(await owner.rpc('list_projects')).toHaveLength(2);
});

test('a gate in use is retired: gone from the picker and kept on its booking', async ({ site, open }) => {
  const request = await site.book({ gate_id: site.gateA });
  const page = await open(site.admin, site.path('setup/gates'));
  await press(page, 'Add gate');
  await field(dialog(page), 'Name').fill('gate b');
  await press(dialog(page), 'Save');
  await expect(shownText(page, 'That name is already in use here.')).toBeVisible();
  await field(dialog(page), 'Name').fill('Gate C');
  await press(dialog(page), 'Save');

  await press(page, 'Gate A');
  await press(dialog(page), 'Retire');
  await press(page.getByRole('dialog', { name: 'Retire Gate A?' }), 'Retire');
  await expect(button(page, 'Gate A: Retired')).toBeVisible();

  await page.goto(site.path('requests/new'));
  await press(page, 'Gate: Choose');
  await expect(dialog(page).getByRole('radio')).toHaveText([/No gate/, /Gate B/, /Gate C/]);
  await page.goto(site.path(`requests/${request.id}`));
  await expect(shownText(page, 'Gate A (retired)')).toBeVisible();
});

test('a time zone is found by a city in it', async ({ site, open }) => {
  const page = await open(site.admin, site.path('setup/details'));
  await press(page, 'Time zone: New York');
  await dialog(page).getByRole('searchbox').fill('houston');
  await dialog(page).getByRole('radio', { name: 'Chicago' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Site setup' })).toBeVisible();
  expect(await site.member.rpc('list_projects')).toMatchObject([{ time_zone: 'America/Chicago' }]);
});

test('someone on two projects goes from one to the other @desktop', async ({ site, open }) => {
  await newProject(site.admin, { name: 'Mill Street Clinic' });
  const page = await open(site.admin, site.path('calendar'));
  await press(page, 'Riverside Tower. Change project');
  await page.getByRole('button', { name: /^Mill Street Clinic/ }).click();
  await expect(button(page, 'Mill Street Clinic. Change project')).toBeVisible();
});

test('a link that is not for this person says so', async ({ site, open }) => {
  const outsider = await open(await newPerson(), site.path('calendar'));
  await expect(shownText(outsider, 'You are not on this project')).toBeVisible();
  const member = await open(site.member, site.path('site-setup'));
  await expect(shownText(member, "This is for the project's admins")).toBeVisible();
  await member.goto(site.path('requests/142'));
  await expect(shownText(member, 'There is no such booking')).toBeVisible();
});

test("the first steps name what was added, and equipment's type follows its name until one is chosen", async ({
  site,
  open,
}) => {
  const page = await open(site.admin, site.path('site-setup'));
  await press(page, 'Add equipment, done');
  await field(page, 'Name').fill('Boom pump');
  await expect(dialog(page).getByRole('combobox')).toHaveValue('pump');
  await press(dialog(page), 'Save');
  await expect(button(page, 'Add equipment, done')).toContainText('Boom pump');

  await press(page, 'Add equipment, done');
  await dialog(page).getByRole('combobox').selectOption('other');
  await field(page, 'Name').fill('Pump washout');
  await press(dialog(page), 'Save');
  await expect(button(page, 'Add equipment, done')).toContainText('Pump washout');
  expect(
    await site.admin.run((db) => db.from('equipment').select('name, kind').ilike('name', '%pump%').order('name')),
  ).toEqual([
    { name: 'Boom pump', kind: 'pump' },
    { name: 'Pump washout', kind: 'other' },
  ]);
});
