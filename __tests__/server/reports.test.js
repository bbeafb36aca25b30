import { sql } from '@/dev/stack/database';
import { seedHistory } from '@/dev/stack/history';
import { newPerson } from '@/dev/stack/people';
import { decide, edit, newSite } from '@/dev/stack/sites';
import { outcomeOf } from '@/dev/testing/refusals';

// The tests share a site, and each keeps to dates of its own.
let site;
let secondCrane;
beforeAll(async () => {
  site = await newSite();
  secondCrane = await site.add('equipment', { name: 'Crane 2', kind: 'crane' });
});

const report = (view, first, more, person = site.admin) =>
  person.invoke('report', { view, project_id: site.project.id, first, last: first, ...more });
const seedOn = (date, entries) =>
  seedHistory(
    site,
    entries.map((entry) => ({ date, ...entry })),
  );
const groupOf = (summary, by, key) => summary.groups.find((group) => group.by === by && group.key === key);

test('1,200 completed picks of 30 minutes report 36,000 minutes, and each is on one page of the list', async () => {
  const date = '2021-01-04';
  await seedOn(date, Array(1200).fill({ type: 'crane', equipment_ids: [site.crane], took: 30 }));
  const cranes = await report('cranes', date);
  expect(cranes.shares).toMatchObject([{ crane: site.crane, count: 1200, minutes: 36_000, planned_minutes: 72_000 }]);
  expect(cranes.picks).toHaveLength(1200);
  expect((await report('summary', date)).totals.crane_minutes).toBe(36_000);

  const pages = [];
  for (let skip = 0; skip <= 1200; skip += 50)
    pages.push(await report('requests', date, { by: 'type', keys: ['crane'], skip }));
  expect(pages.flat().map(({ id }) => id)).toEqual(cranes.picks.map(({ id }) => id));
});

test('on time is within 15 minutes either side, to the second', async () => {
  const date = '2021-02-01';
  await seedOn(
    date,
    [-15 - 1 / 60, -15, 0, 15, 15 + 1 / 60].map((late) => ({ late, took: 30 })),
  );
  expect((await report('summary', date)).totals).toMatchObject({ done: 5, on_time: 3 });
});

test('a pick counts for each of its cranes, under none without one, and as planned until it is completed', async () => {
  const date = '2021-02-02';
  await seedOn(date, [
    { type: 'crane', equipment_ids: [site.crane, secondCrane, site.hoist], took: 45 },
    { type: 'crane', equipment_ids: [site.hoist], minutes: 20 },
    { type: 'crane', equipment_ids: [site.crane], minutes: 30, actual_start: `${date}T14:10:00Z` },
    { type: 'delivery', equipment_ids: [site.crane] },
    ...['pending', 'rejected', 'void'].map((status) => ({ type: 'crane', equipment_ids: [site.crane], status })),
  ]);
  const { shares } = await report('cranes', date);
  expect(Object.fromEntries(shares.map((share) => [share.crane, [share.minutes, share.actual_minutes]]))).toEqual({
    [site.crane]: [75, 45],
    [secondCrane]: [45, 45],
    '': [20, 0],
  });
});

test('companies group whatever their case and spacing, under the commonest spelling', async () => {
  const date = '2021-02-03';
  const spellings = ['Béton Nord', 'Béton Nord', 'BÉTON  NORD', 'béton\u00a0nord', 'BétonNord', 'Béton Sud', null];
  await seedOn(
    date,
    spellings.map((company) => ({ company })),
  );
  const companies = (await report('summary', date)).groups.filter((group) => group.by === 'company');
  expect(Object.fromEntries(companies.map(({ name = 'none', count }) => [name, count]))).toEqual({
    'Béton Nord': 5,
    'Béton Sud': 1,
    none: 1,
  });
});

test('a gate that is booked twice over is in use once, and only in work hours', async () => {
  const date = '2021-02-05';
  await seedOn(
    date,
    ['05:30', '09:00', '09:30', '20:00'].map((start) => ({ start, gate_id: site.gateA })),
  );
  const summary = await report('summary', date, { last: '2021-02-07' });
  expect(groupOf(summary, 'gate', site.gateA)).toMatchObject({ minutes: 240, minutes_in_use: 120 });
  expect(summary.totals.work_minutes).toBe(720);
});

test('the time to approval is the median wait since each booking was last sent in', async () => {
  const date = '2061-02-08';
  const [quick, slow, turnedDown] = await Promise.all([1, 2, 3].map(() => site.book({ date })));
  const resent = await edit(site.member, await decide(site.admin, turnedDown, 'reject', { reason: 'No room' }), {
    title: 'Half a load',
  });
  await Promise.all([quick, slow, resent].map((request) => site.approve(request)));
  const minutesIn = [
    [quick, { approved: 10 }],
    [slow, { approved: 5000 }],
    [resent, { rejected: 5, resubmitted: 1000, approved: 1040 }],
  ];
  for (const [request, minutes] of minutesIn) {
    await sql(
      `update public.events set at = '2021-02-01Z'::timestamptz + coalesce(($2::jsonb ->> kind)::int, 0) * interval '1 minute' where request_id = $1`,
      [request.id, minutes],
    );
  }
  expect((await report('summary', date)).totals.approval_minutes).toBe(40);
});

test('an empty range gives zeros, no groups and no median', async () => {
  expect(await report('summary', '2001-01-01')).toMatchObject({
    totals: { count: 0, done: 0, crane_minutes: 0, work_minutes: 0, approval_minutes: null },
    groups: [],
    busy: [],
    days: [],
  });
});

test.each(['summary', 'cranes', 'requests'])('the %s report is for admins alone', async (view) => {
  const ask = (person) => outcomeOf(report(view, '2021-01-04', { by: 'type', keys: ['crane'] }, person));
  expect([await ask(site.member), await ask(await newPerson())]).toEqual(['admins_only', 'not_member']);
});

test.each([
  ['first', { first: '2021-02-30' }],
  ['last', { last: '2020-01-01' }],
  ['view', { view: 'payroll' }],
  ['by', { view: 'requests', by: 'colour', keys: [] }],
])('a bad %s is refused by name', async (field, input) => {
  await expect(report('summary', '2021-01-04', input)).rejects.toMatchObject({ status: 422, details: { field } });
});
