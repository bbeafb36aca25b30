import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { conflictsOf, isClosure } from '#rules/conflicts';
import { HOUR, MINUTE, addDays, isoOf, msOf } from '#rules/time';
import { sql } from '@/dev/stack/database';
import { close, requestsOf } from '@/dev/stack/planning';
import { decide, newSite } from '@/dev/stack/sites';
import { outcomeOf } from '@/dev/testing/refusals';

const closuresSeenBy = (person) => person.run((db) => db.from('closures').select().order('starts_at'));
const reopen = (person, { id, project_id }) => person.rpc('reopen_closure', { project_id, closure_id: id });
const idsOf = (list) => list.map(({ id }) => id).sort();

test('a closure leaves one event on each open booking that it hits, and changes none of them', async () => {
  const site = await newSite();
  const pick = (start, end, more) => site.book({ start, end, equipment_ids: [site.crane], ...more });
  const overnight = await pick('22:00', '09:15', { date: addDays(site.date, -1) });
  const approved = await site.approve(await pick('10:00', '11:00'));
  await decide(site.admin, await pick('11:00', '12:00'), 'void');
  await pick('12:00', '13:00');
  await site.book({ gate_id: site.gateA });
  const before = await requestsOf(site);
  const { revision } = await site.member.rpc('changes_since', { project_id: site.project.id, revision: null });

  const wind = { id: randomUUID(), equipment_id: site.crane, date: site.date, start: '09:00', end: '12:00' };
  const [closure] = await Promise.all([1, 2, 3].map(() => close(site.admin, site.project, wind)));

  const events = await site.member.run((db) => db.from('events').select().eq('kind', 'closure_hit').order('id'));
  const hit = { note: 'High wind', details: { closure_id: wind.id }, batch_id: wind.id, version: null };
  expect(events).toMatchObject([overnight, approved].map(({ id }) => ({ ...hit, request_id: id })));
  expect(await requestsOf(site)).toEqual(before);
  expect(await closuresSeenBy(site.member)).toEqual([closure]);

  const fields = { equipment_id: site.crane, starts_at: closure.starts_at, ends_at: closure.ends_at };
  expect(await site.member.rpc('requests_hit', { project_id: site.project.id, fields })).toMatchObject({
    count: 2,
    requests: [{ id: overnight.id }, { id: approved.id }],
  });
  const { changes } = await site.member.rpc('changes_since', { project_id: site.project.id, revision });
  expect(changes.map(({ topic }) => topic).sort()).toEqual(['closures', 'requests']);
});

test('approving into a closed site needs a confirmation, until the closure is called off', async () => {
  const site = await newSite();
  const [first, second] = [await site.book(), await site.book()];
  const holiday = await close(site.admin, site.project, { date: site.date, lastDate: addDays(site.date, 400) });

  await expect(site.approve(first)).rejects.toMatchObject({ key: 'conflicts', details: { conflicts: [holiday] } });
  expect((await site.approve(first, [holiday.id])).status).toBe('approved');
  await reopen(site.admin, holiday);
  expect(await closuresSeenBy(site.admin)).toEqual([]);
  expect((await site.approve(second)).status).toBe('approved');
});

test('reopening early ends a running closure now, and leaves one that is over alone', async () => {
  const site = await newSite();
  const began = Date.now();
  const hours = (from, to) => ({ starts_at: isoOf(began + from * HOUR), ends_at: isoOf(began + to * HOUR) });
  const over = await close(site.admin, site.project, hours(-9, -8));
  const running = await close(site.admin, site.project, hours(-2, 6));
  for (const closure of [over, running, running]) await reopen(site.admin, closure);

  const [untouched, ended] = await closuresSeenBy(site.member);
  expect(untouched).toEqual(over);
  expect(ended).toMatchObject({ starts_at: running.starts_at, reopened: true });
  expect(msOf(ended.ends_at)).toBeGreaterThan(began - MINUTE);
  expect(msOf(ended.ends_at)).toBeLessThanOrEqual(Date.now());
});

test("only a project's admins close and reopen, only its people read, and bad input is refused", async () => {
  const [site, other] = await Promise.all([newSite(), newSite()]);
  const closure = await close(site.admin, site.project, { date: site.date, gate_id: site.gateA });
  const tried = (fields, person = site.admin) => close(person, site.project, { date: site.date, ...fields });
  const span = { starts_at: closure.starts_at, ends_at: closure.ends_at };

  expect(await outcomeOf(tried({}, site.member))).toBe('admins_only');
  expect(await outcomeOf(reopen(site.member, closure))).toBe('admins_only');
  expect(await outcomeOf(tried({}, other.admin))).toBe('not_member');
  expect(await outcomeOf(other.admin.rpc('requests_hit', { project_id: site.project.id, fields: span }))).toBe(
    'not_member',
  );
  expect(await outcomeOf(close(other.admin, other.project, { id: closure.id, ...span }))).toBe('invalid');
  expect(await outcomeOf(site.admin.run((db) => db.from('closures').delete().eq('id', closure.id)))).toBe(
    'not_allowed',
  );
  await reopen(other.admin, { id: closure.id, project_id: other.project.id });
  expect(await closuresSeenBy(other.admin)).toEqual([]);

  for (const fields of [
    { reason: '  ' },
    { reason: 'x'.repeat(121) },
    { ends_at: closure.starts_at },
    { ends_at: 'infinity' },
    { starts_at: 'soon' },
    { gate_id: other.gateA },
    { gate_id: site.crane },
    { gate_id: site.gateA, equipment_id: site.crane },
    { reopened: true },
  ]) {
    await expect(tried(fields)).rejects.toMatchObject({ name: 'Refusal' });
  }
  expect(await closuresSeenBy(site.admin)).toEqual([closure]);

  const gate = { project_id: site.project.id, list: 'gates', item_id: site.gateA };
  expect(await site.admin.rpc('remove_list_item', gate)).toBe('retired');
});

test('the device and the server find the same closures in the way', async () => {
  const site = await newSite();
  const anySpan = (...lengths) =>
    fc.tuple(fc.nat(144), fc.constantFrom(...lengths)).map(([halfHour, minutes]) => ({
      starts_at: isoOf(Date.UTC(2031, 5, 15, 0, halfHour * 30)),
      ends_at: isoOf(Date.UTC(2031, 5, 15, 0, halfHour * 30 + minutes)),
    }));
  const anyNeeds = fc.record({
    gate_id: fc.constantFrom(null, site.gateA, site.gateB),
    equipment_ids: fc.subarray([site.crane, site.hoist]),
  });
  const targets = [{}, { gate_id: site.gateA }, { equipment_id: site.crane }, { equipment_id: site.hoist }];
  for (const [span, needs] of fc.sample(fc.tuple(anySpan(30, 60, 240), anyNeeds), 40))
    await site.book({ ...span, ...needs });
  for (const [index, span] of fc.sample(anySpan(30, 180, 780), 8).entries()) {
    await close(site.admin, site.project, { ...span, ...targets[index % targets.length] });
  }

  const [requests, closures] = [await requestsOf(site), await closuresSeenBy(site.member)];
  const rows = await sql(
    `select private.conflicts_of(r) as found, private.has_conflict(r) as any_found
     from public.requests r where project_id = $1 order by number`,
    [site.project.id],
  );
  rows.forEach(({ found, any_found }, index) => {
    expect(idsOf(found)).toEqual(idsOf(conflictsOf(requests[index], requests, closures)));
    expect(any_found).toBe(found.length > 0);
  });
  expect(new Set(rows.map(({ found }) => found.some(isClosure))).size).toBe(2);
});
