import { clearsArrival } from '#rules/request';
import { MINUTE, isoOf, msOf } from '#rules/time';
import { arrive, correct, eventsOf, reread } from '@/dev/stack/moves';
import { runSchedule } from '@/dev/stack/scheduledRun';
import { complete, edit, newSite, operationOn } from '@/dev/stack/sites';
import { outcomeOf, tally } from '@/dev/testing/refusals';

let site;
beforeAll(async () => {
  site = await newSite();
});

const approved = async () => site.approve(await site.book({ date: '2026-03-02', escort_id: site.member.id }));
const into = (request, minutes) => isoOf(msOf(request.starts_at) + minutes * MINUTE);

test("an arrival keeps the device's time, is stamped once however often it is sent, and is no new status", async () => {
  const request = await approved();
  const call = { ...operationOn(request), at: into(request, 7) };
  expect(await tally([1, 2, 3].map(() => site.member.rpc('arrive_request', call)))).toEqual({ done: 3 });
  expect(await outcomeOf(arrive(site.admin, request, into(request, 30)))).toBe('already_arrived');

  expect(await reread(site.member, request)).toMatchObject({
    status: 'approved',
    actual_start: '2026-03-02T14:07:00+00:00',
    actual_end: null,
  });
  expect((await eventsOf(site.member, request)).map(({ kind }) => kind)).toEqual(['created', 'approved', 'arrived']);
});

test('actual times that are missing, backwards, endless or over 24 hours are refused, never taken from the plan', async () => {
  const request = await approved();
  const tries = [
    arrive(site.member, request, null),
    arrive(site.member, request, 'infinity'),
    complete(site.member, request, null, into(request, 60)),
    complete(site.member, request, into(request, 0), null),
    complete(site.member, request, into(request, 5), into(request, 5)),
    complete(site.member, request, into(request, 0), into(request, 24 * 60 + 1)),
  ];
  expect(await tally(tries)).toEqual({ invalid: 6 });
});

test('a past booking stays open until someone closes it', async () => {
  const request = await arrive(site.member, await approved());
  await runSchedule();
  expect(await reread(site.admin, request)).toEqual(request);
});

test("an admin's correction keeps the old times in the history, and one from an old copy is refused", async () => {
  const done = await complete(site.member, await approved());
  expect(await correct(site.admin, done, done.actual_start, done.actual_end)).toEqual(done);
  expect(await tally([correct(site.admin, done, null), correct(site.admin, done, done.actual_start)])).toEqual({
    invalid: 2,
  });

  await correct(site.admin, done, into(done, 20), done.actual_end);
  expect(await outcomeOf(correct(site.admin, done, into(done, 10), done.actual_end))).toBe('stale');
  const { kind, details } = (await eventsOf(site.member, done)).at(-1);
  expect([kind, details]).toEqual([
    'actuals_corrected',
    { changes: { actual_start: { from: '2026-03-02T14:00:00+00:00', to: '2026-03-02T14:20:00+00:00' } } },
  ]);
});

test('an admin removes a stamp that was tapped by mistake, but cannot finish a booking by correcting it', async () => {
  const arrived = await arrive(site.member, await approved());
  expect(await outcomeOf(correct(site.admin, arrived, arrived.starts_at, arrived.ends_at))).toBe('invalid');
  expect(await correct(site.admin, arrived, null)).toMatchObject({ status: 'approved', actual_start: null });
  expect(await outcomeOf(arrive(site.member, arrived))).toBe('done');
});

test.each([
  [30, false],
  [240, false],
  [241, true],
  [-241, true],
])('moved %i minutes from its arrival, a booking loses the stamp: %s, on the device too', async (minutes, loses) => {
  const arrived = await arrive(site.member, await approved());
  const slot = { starts_at: into(arrived, minutes), ends_at: into(arrived, minutes + 60) };
  expect((await edit(site.member, arrived, slot)).actual_start).toBe(loses ? null : arrived.actual_start);
  expect(clearsArrival(arrived, slot)).toBe(loses);
});
