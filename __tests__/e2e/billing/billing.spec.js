import { readFile } from 'node:fs/promises';
import { read, utils } from 'xlsx';
import { sql } from '../../../dev/stack/database.js';
import { newPerson } from '../../../dev/stack/people.js';
import { endTrial, setTrialHours } from '../../../dev/stack/plans.js';
import { tickSchedule } from '../../../dev/stack/scheduledRun.js';
import { edit, newProject } from '../../../dev/stack/sites.js';
import { STORE_RECEIPTS_KEY, STORE_STATE_KEY, testReceipt } from '../../../dev/stand-ins/gateways/testStore.js';
import { outcomeOf } from '../../../dev/testing/refusals.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { button, fillRequest, press, shownText } from '../steps.js';

const setStored = (page, key, value) => page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);
const paidPlan = (page) => page.getByRole('heading', { name: 'Unlimited projects', exact: true });

test('acceptance 12: an expired account cannot edit, and can export', async ({ site, open }) => {
  const request = await site.book({ title: 'Rebar bundles' });
  await endTrial(site.admin);
  const page = await open(site.admin, site.path(`requests/${request.id}/edit`));
  await expect(shownText(page, 'This project is read-only.')).toBeVisible();
  expect(await outcomeOf(edit(site.admin, request, { title: 'Mesh' }))).toBe('plan_expired');

  await page.goto(site.path('export'));
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
  const { Sheets, SheetNames } = read(await readFile(await download.path()));
  expect(utils.sheet_to_csv(Sheets[SheetNames.find((name) => /^requests$/i.test(name))])).toContain('Rebar bundles');
});

test('the cap leads to Billing, where a store that is down or a cancelled checkout leaves the plan @desktop', async ({
  open,
}) => {
  const owner = await newPerson();
  await Promise.all([newProject(owner), newProject(owner)]);
  const page = await open(owner, '/projects');
  await setStored(page, STORE_STATE_KEY, 'unreachable');
  await press(page, 'New project');
  await press(page, 'See plans');
  for (const text of ['14 days left', '2 of 2 used', 'Unlimited people', 'The store cannot be reached.']) {
    await expect(shownText(page, text)).toBeVisible();
  }

  await setStored(page, STORE_STATE_KEY, '');
  await press(page, 'Retry');
  await page.getByRole('radio', { name: /^Yearly/ }).click();
  await press(page, 'Upgrade');
  await press(page, 'Cancel');
  await expect(shownText(page, 'The purchase was cancelled.')).toBeVisible();
  expect(await owner.rpc('my_plan')).toMatchObject({ plan: 'trial' });

  await press(page, 'Try again');
  // The purchase counts before the list of projects has heard of it.
  await page.route('**/rpc/list_projects', () => {});
  await press(page, 'Subscribe');
  await expect(paidPlan(page)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'New project');
  await expect(button(page, 'Create project')).toBeVisible();
});

test('work refused at expiry and a receipt paid for with no signal are both kept, and sent later', async ({
  site,
  open,
}) => {
  const page = await open(site.admin, site.path(`requests/new?date=${site.date}&start=09:00`));
  await fillRequest(page, { Title: 'Rebar bundles' });
  let regainSignal = await loseSignal(page);
  await press(page, 'Send for approval');
  await endTrial(site.admin);
  await regainSignal();
  await expect(page.getByRole('button', { name: /^Not sent/ })).toBeVisible();

  await press(page, 'Read-only: your plan ended. Upgrade');
  await press(page, 'Upgrade');
  await button(page, 'Subscribe').waitFor();
  regainSignal = await loseSignal(page);
  await press(page, 'Subscribe');
  await expect(shownText(page, 'Confirming your purchase')).toBeVisible();
  await expect(button(page, 'Upgrade')).toHaveCount(0);

  await page.goto('about:blank');
  await regainSignal();
  await page.goto('/billing');
  await expect(paidPlan(page)).toBeVisible();
  await press(page, 'Send it now');
  await expect
    .poll(() => site.member.run((db) => db.from('requests').select('title')))
    .toEqual([{ title: 'Rebar bundles' }]);
});

test('a purchase is restored on a new phone, and a build with no store says so', async ({ open }) => {
  const person = await newPerson();
  const page = await open(person, '/billing');
  await setStored(page, STORE_STATE_KEY, 'absent');
  await page.reload();
  await expect(shownText(page, 'No store in this build')).toBeVisible();
  await expect(page.getByRole('button', { name: /Upgrade|Restore/ })).toHaveCount(0);

  await setStored(page, STORE_STATE_KEY, '');
  await page.reload();
  await press(page, 'Restore purchases');
  await expect(shownText(page, 'The store knows of no Gateboard subscription')).toBeVisible();
  await setStored(page, STORE_RECEIPTS_KEY, JSON.stringify([testReceipt(person.id)]));
  await press(page, 'Restore purchases');
  await expect(paidPlan(page)).toBeVisible();
});

test('the owner and the admins are warned as the trial ends, and then everyone is told who can upgrade', async ({
  site,
  open,
}) => {
  const otherAdmin = await site.addMember('Luis Romero', { role: 'admin' });
  await Promise.all([setTrialHours(site.admin, 60), endTrial(site.member)]);
  const [owner, member] = await Promise.all([site.admin, site.member].map((person) => open(person, site.path('more'))));
  await expect(button(owner, '3 days of trial left. Upgrade')).toBeVisible();
  await member.getByRole('link', { name: 'Team' }).waitFor();
  await expect(shownText(member, /trial|Read-only/)).toHaveCount(0);

  const isWarned = async (person) => /trial/.test(JSON.stringify(await person.rpc('list_notices')));
  const warned = () => Promise.all([site.admin, otherAdmin, site.member].map(isWarned));
  await expect.poll(() => tickSchedule().then(warned)).toEqual([true, true, false]);

  await endTrial(site.admin);
  await press(member, 'Read-only until Dana Ortiz upgrades. Why?');
  await expect(shownText(member, 'only Dana Ortiz can upgrade it')).toBeVisible();
});

test("a foreman's booking that was refused while the plan had ended says when it can be sent", async ({
  site,
  open,
}) => {
  const page = await open(site.member, site.path(`requests/new?date=${site.date}&start=09:00`));
  await fillRequest(page, { Title: 'Lumber' });
  const regainSignal = await loseSignal(page);
  await press(page, 'Send for approval');
  await endTrial(site.admin);
  await regainSignal();
  await page.getByRole('button', { name: /^Not sent/ }).click();
  await expect(shownText(page, "its owner's plan has ended")).toBeVisible();

  await sql('select private.grant_plan($1)', [site.admin.email]);
  await expect(shownText(page, 'It is open again, so this can be sent.')).toBeVisible();
  await press(page, 'Retry');
  await expect(shownText(page, 'Everything is sent')).toBeVisible();
});
