import { expect, test } from '../fixtures.js';
import { block, button, choose, dialog, field, fillRequest, press, shownText } from '../steps.js';

test('acceptance 2: a delivery that a member books is on the calendar as pending', async ({ site, open }) => {
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  await press(page, 'Book');
  await fillRequest(page, { Title: 'Drywall', Start: '09:00', End: '10:00', gate: 'Gate A' });
  await expect(field(page, 'Company')).toHaveValue('Apex Mechanical');
  await press(page, 'Send for approval');

  await expect(block(page, 'Drywall')).toHaveAccessibleName(/Delivery, 9:00\s–\s10:00\sAM.*Pending$/);
  const saved = await site.admin.run((db) => db.from('requests').select());
  expect(saved).toMatchObject([{ number: 1, gate_id: site.gateA, status: 'pending' }]);
});

test('acceptance 3: an overlapping pick is warned of by name, and saved as pending', async ({ site, open }) => {
  const pick = { type: 'crane', title: 'Rooftop unit', start: '10:00', end: '11:00', equipment_ids: [site.crane] };
  await site.approve(await site.book(pick));
  const page = await open(site.member, site.path(`requests/new?date=${site.date}`));
  const warning = shownText(page, 'Conflict: Crane 1 is already booked');

  await fillRequest(page, { type: 'Crane pick', Title: 'Rebar', Start: '10:30', End: '11:30' });
  await expect(button(page, 'Equipment: Crane 1')).toBeVisible();
  await expect(warning).toBeVisible();
  await expect(shownText(page, '#1 Rooftop unit')).toBeVisible();
  await fillRequest(page, { Start: '11:00' });
  await expect(warning).toBeHidden();

  await fillRequest(page, { Start: '10:30' });
  await press(page, 'Send for approval');
  await expect(block(page, 'Rebar')).toHaveAccessibleName(/10:30\s–\s11:30\sAM.*Pending, conflict$/);
});

test('bad input is marked beside its field, and every field reads back as it was typed', async ({ site, open }) => {
  await site.admin.rpc('update_project', { project_id: site.project.id, fields: { units: 'imperial' } });
  await site.add('features', { code: '23 00 00', name: 'HVAC' });
  const page = await open(site.member, site.path(`requests/new?date=2031-06-10`), { timezoneId: 'Asia/Tokyo' });

  await fillRequest(page, {
    type: 'Crane pick',
    Start: '22:00',
    End: '11:00',
    'Weight in lb': 'heavy',
    Notes: 'Tag lines',
  });
  await press(page, 'Send for approval');
  for (const text of ['Say what is coming.', 'That is 13 hours. The most is 12.', 'Enter a number.']) {
    await expect(shownText(page, text)).toBeVisible();
  }

  await fillRequest(page, { Title: 'Chiller', End: '04:00', 'Weight in lb': '4,501', Load: 'On a skid' });
  await expect(shownText(page, 'Ends the next day')).toBeVisible();
  await choose(page, 'Escort', 'Dana Ortiz');
  await choose(page, 'Feature of work', 'HVAC');
  await press(page, 'Send for approval');

  await block(page, 'Chiller').click();
  for (const text of ['4,501 lb', 'On a skid', 'Tag lines', 'Dana Ortiz', '23 00 00 HVAC', '4:00 AM next day']) {
    await expect(shownText(page, text)).toBeVisible();
  }
});

test('a form with something typed asks before it closes', async ({ site, open }) => {
  const request = await site.book();
  const page = await open(site.member, site.path(`requests/${request.id}`));
  await press(page, 'Edit');
  await field(page, 'Title').fill('Studs');
  await press(page, 'Close');
  await press(dialog(page), 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue('Studs');

  await press(page, 'Save changes');
  await expect(shownText(page, /changed the title from Drywall, level 4 to Studs/)).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();
});

test("a pick takes the site's only crane, and says so when it has none", async ({ site, open }) => {
  const page = await open(site.member, site.path('requests/new'));
  await fillRequest(page, { type: 'Crane pick' });
  await expect(button(page, 'Equipment: Crane 1')).toBeVisible();
  await fillRequest(page, { type: 'Delivery' });
  await expect(button(page, 'Equipment: Choose')).toBeVisible();

  await site.add('equipment', { name: 'Crane 2', kind: 'crane' });
  await press(page, 'Equipment: Choose');
  await expect(dialog(page).getByRole('checkbox')).toHaveCount(3);
  await press(dialog(page), 'Done');
  await fillRequest(page, { type: 'Crane pick' });
  await expect(shownText(page, 'No crane is chosen')).toBeVisible();
  await press(page, 'Crane 2');
  await expect(shownText(page, 'No crane is chosen')).toBeHidden();
  await fillRequest(page, { type: 'Delivery' });
  await expect(button(page, 'Equipment: Crane 2')).toBeVisible();
});

test('someone with no company of their own types it once, and then taps it', async ({ site, open }) => {
  const page = await open(await site.addMember('Fred Alvarez', { company: null }), site.path('requests/new'));
  await fillRequest(page, { Title: 'Beams', Company: 'Alvarez Steel' });
  await press(page, 'Send for approval');
  await press(page, 'Book');
  await page.getByLabel('Recent company: Alvarez Steel').click();
  await expect(field(page, 'Company')).toHaveValue('Alvarez Steel');
});

test('a few gates are offered under the thumb, and many with a search', async ({ site, open }) => {
  const page = await open(site.member, site.path('requests/new'));
  await press(page, 'Gate: Choose');
  const { y } = await dialog(page).getByRole('radio', { name: 'Gate A' }).boundingBox();
  expect(y).toBeGreaterThan(page.viewportSize().height / 2);
  await expect(dialog(page).getByRole('searchbox')).toBeHidden();

  await Promise.all([...'CDEFG'].map((letter) => site.add('gates', { name: `Gate ${letter}` })));
  await expect(dialog(page).getByRole('radio')).toHaveCount(8);
  await press(dialog(page), 'Close');
  await press(page, 'Gate: Choose');
  await dialog(page).getByRole('searchbox').fill('gate f');
  await expect(dialog(page).getByRole('radio')).toHaveText([/Gate F/]);
});
