import { sql } from '../../../dev/stack/database.js';
import { edit } from '../../../dev/stack/sites.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { block, button, dialog, field, fillRequest, press, shownText } from '../steps.js';
import { bookUnsent, openCached, titlesOn, untilStored } from './device.js';

test("Friday's booking is sent on Monday through a bad link, and its author hears of the conflict", async ({
  site,
  open,
}) => {
  const page = await openCached(site, open);
  const regainSignal = await loseSignal(page);
  await bookUnsent(page, 'Drywall');
  await block(page, 'Drywall').click();
  await expect(shownText(page, 'Its slot is not held yet')).toBeVisible();
  await site.book({ title: 'Rebar', gate_id: site.gateA }, site.admin);
  await page.evaluate(() => {
    const [key, text] = Object.entries(localStorage).find(([name]) => name.includes('.outbox.'));
    localStorage.setItem(key, JSON.stringify({ ...JSON.parse(text), order: Date.now() - 3 * 24 * 3600_000 }));
  });

  const headers = { 'Access-Control-Allow-Origin': '*' };
  const mishaps = [
    (route) => route.abort(),
    (route) => route.fulfill({ headers, contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
    (route) => route.fulfill({ headers, status: 429, json: { code: 'PGRST000' } }),
  ];
  await page.goto('about:blank');
  await page.route('**/rpc/create_request', (route) => mishaps.shift()(route), { times: mishaps.length });
  await regainSignal();
  await page.goto('/');

  await press(page, '#2 Drywall was sent, and landed on a conflict.');
  await expect(shownText(page, 'Conflict: Gate A is already booked')).toBeVisible();
  expect(await titlesOn(site)).toEqual(['Drywall', 'Rebar']);
  expect(mishaps).toEqual([]);
});

test('its author also hears of a conflict on a day that is not on screen', async ({ site, open }) => {
  const page = await openCached(site, open);
  await untilStored(page, '"closures"]');
  const regainSignal = await loseSignal(page);
  await bookUnsent(page, 'Drywall');
  await site.book({ title: 'Rebar', gate_id: site.gateA }, site.admin);
  await page.goto('about:blank');
  await regainSignal();
  await page.goto(site.path('more'));
  await expect(button(page, '#2 Drywall was sent, and landed on a conflict.')).toBeVisible();
});

test('queued edits that meet a newer copy ask once, and mine writes only my fields @desktop', async ({
  site,
  open,
}) => {
  const request = await site.book({ title: 'Drywall', gate_id: site.gateA });
  const page = await openCached(site, open);
  await page.goto(site.path(`requests/${request.id}`));
  const regainSignal = await loseSignal(page);
  for (const typed of [{ Title: 'Studs' }, { Notes: 'Level 5' }]) {
    await press(page, 'Edit');
    await fillRequest(page, typed);
    await press(page, 'Save changes');
  }
  await site.approve(await edit(site.admin, request, { title: 'Track', gate_id: site.gateB }));
  await regainSignal();

  await expect(page.getByRole('group', { name: 'Title' })).toHaveText(/Theirs.*Track.*Dana Ortiz.*Mine.*Studs/);
  await expect(page.getByRole('group', { name: 'Notes' })).toHaveText(/Theirs.*none.*Mine.*Level 5/);
  await press(page, 'Keep mine');
  await expect
    .poll(() => site.admin.run((db) => db.from('requests').select()))
    .toMatchObject([{ title: 'Studs', notes: 'Level 5', gate_id: site.gateB, status: 'approved' }]);
  await expect(page.getByRole('heading', { name: 'Studs', level: 2 })).toBeVisible();
});

test('a refused booking keeps its text and its edit under Not sent, and can be mended', async ({ site, open }) => {
  const page = await openCached(site, open);
  const regainSignal = await loseSignal(page);
  await bookUnsent(page, 'Pallets', { gate: 'Gate B' });
  await bookUnsent(page, 'Drywall');
  await block(page, 'Drywall').click();
  await press(page, 'Edit');
  await field(page, 'Notes').fill('Call Sam at the gate');
  await press(page, 'Save changes');
  await expect(page.getByRole('heading', { name: 'Drywall', level: 2 })).toBeVisible();

  await page.goto(site.path('sync'));
  await press(page.getByRole('group', { name: 'New booking: Pallets' }), 'Discard');
  await expect(dialog(page)).toContainText('If a try got through on a weak signal, the site keeps it.');
  await press(dialog(page), 'Discard');
  await site.admin.rpc('remove_list_item', { project_id: site.project.id, list: 'gates', item_id: site.gateA });
  await regainSignal();
  await expect(page.getByRole('group', { name: 'New booking: Drywall' })).toHaveText(
    /Call Sam at the gate.*no longer on this site/s,
  );

  await press(page, 'Send without');
  await expect(shownText(page, 'Everything is sent')).toBeVisible();
  expect(await site.admin.run((db) => db.from('requests').select())).toMatchObject([{ notes: 'Call Sam at the gate' }]);
});

test('work for a project that the person was removed from can still be read', async ({ site, open }) => {
  const page = await openCached(site, open);
  const regainSignal = await loseSignal(page);
  await bookUnsent(page, 'Drywall', { Notes: 'Forty sheets' });
  await sql('update public.memberships set removed_at = now() where user_id = $1', [site.member.id]);
  await regainSignal();
  await press(page, 'Your projects');
  await press(page, 'Not sent: 1 change');
  await expect(shownText(page, 'Forty sheets')).toBeVisible();
});

test('two tabs neither double nor lose a write', async ({ site, open }) => {
  const first = await openCached(site, open);
  const regainSignal = await loseSignal(first);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await bookUnsent(first, 'Drywall');
  await bookUnsent(second, 'Rebar', { gate: 'Gate B' });
  await regainSignal();

  for (const tab of [first, second]) {
    for (const title of ['Drywall', 'Rebar']) await expect(block(tab, title)).toHaveAccessibleName(/Pending$/);
  }
  expect(await titlesOn(site)).toEqual(['Drywall', 'Rebar']);
});

test('a full disk is said at once, with the form kept', async ({ site, open }) => {
  const page = await open(site.member, site.path('requests/new'));
  await field(page, 'Title').fill('Drywall');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await press(page, 'Send for approval');
  await expect(shownText(page, 'could not be saved on your device')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Drywall');
  expect(await titlesOn(site)).toEqual([]);
});
