import { randomUUID } from 'node:crypto';
import { resolveSpan } from '#rules/span';
import { HOUR, isoOf, msOf } from '#rules/time';
import { seedRequests } from '@/dev/stack/bulk';
import { approveClear, askToCancel, dropCancel, eventsOf, queueOf, reread } from '@/dev/stack/moves';
import { SITE_ZONE, decide, edit, newSite, operationOn } from '@/dev/stack/sites';
import { outcomeOf, tally } from '@/dev/testing/refusals';

let site;
beforeEach(async () => {
  site = await newSite();
});

const hours = (start, end) => resolveSpan({ date: site.date, start, end }, SITE_ZONE);
const fromNow = (count) => ({
  starts_at: isoOf(Date.now() + count * HOUR),
  ends_at: isoOf(Date.now() + (count + 1) * HOUR),
});
const atGate = (start, end, more) => site.book({ start, end, gate_id: site.gateA, ...more });
const numbersIn = ({ entries }) => entries.map(({ request }) => request.number);
const kindsOf = async (request) => (await eventsOf(site.admin, request)).map(({ kind }) => kind);
const counts = (person = site.admin) => person.rpc('approval_counts', { project_id: site.project.id });

describe('the queue', () => {
  test('holds what is pending or asked to cancel, oldest first, and knows what is urgent or unclosed', async () => {
    for (const away of [25, 23, -30]) await site.book(fromNow(away));
    await askToCancel(site.member, await site.approve(await site.book(fromNow(48))));
    await site.approve(await site.book(fromNow(-2)));
    await site.approve(await site.book(fromNow(-0.5)));
    await decide(site.admin, await site.book(fromNow(2)), 'reject', { reason: 'No room' });

    expect(numbersIn(await queueOf(site))).toEqual([1, 2, 3, 4]);
    expect(numbersIn(await queueOf(site, { urgent: true }))).toEqual([2, 3]);
    expect((await queueOf(site, { urgent: true })).clear).toHaveLength(2);
    expect(await counts()).toEqual({ waiting: 4, urgent: 2, unclosed: 1 });
  });

  test('is for admins alone', async () => {
    const asMember = { ...site, admin: site.member };
    expect(await tally([queueOf(asMember), counts(site.member), approveClear(asMember, [])])).toEqual({
      admins_only: 3,
    });
  });

  test('comes in pages, and the first names what is clear on all of them', async () => {
    await seedRequests(site, 120, { pending: 120, perDay: 4 });
    const [first, last] = [await queueOf(site), await queueOf(site, { after: 100 })];
    expect([first.entries.length, first.clear.length]).toEqual([50, 120]);
    expect(numbersIn(last)).toEqual(Array.from({ length: 20 }, (_, index) => 101 + index));
    expect(await approveClear(site, first.clear)).toEqual({ approved: 120, left: [] });
    expect(await counts()).toMatchObject({ waiting: 0 });
  });

  test('gives what a changed booking was when it was last decided, however often it changed since', async () => {
    const booked = await edit(site.member, await atGate('07:00', '08:00'), hours('09:00', '10:00'));
    const moved = await edit(site.member, await site.approve(booked), hours('11:00', '12:00'));
    const movedAgain = await edit(site.member, moved, { ...hours('13:00', '14:00'), gate_id: site.gateB });
    expect((await queueOf(site)).entries[0].last_decision).toEqual({
      status: 'approved',
      reason: null,
      values: { starts_at: booked.starts_at, ends_at: booked.ends_at, gate_id: site.gateA },
    });

    await edit(site.member, await decide(site.admin, movedAgain, 'reject', { reason: 'Too long' }), { notes: 'A van' });
    const { last_decision } = (await queueOf(site)).entries[0];
    expect(last_decision).toEqual({ status: 'rejected', reason: 'Too long', values: { notes: null } });
  });
});

describe('approving all that are clear', () => {
  test('leaves, and reports, whatever changed since the admin looked', async () => {
    const requests = [];
    for (const hour of [10, 11, 12, 13, 14, 15]) requests.push(await atGate(`${hour}:00`, `${hour + 1}:00`));
    const { clear } = await queueOf(site);
    await edit(site.member, requests[2], { title: 'Heavier' });
    await atGate('13:15', '13:45');
    await askToCancel(site.member, requests[4]);
    await decide(site.admin, requests[5], 'void');

    const { approved, left } = await approveClear(site, [...clear, clear[0]]);
    expect(approved).toBe(2);
    expect(left.map(({ number, why }) => `${number} ${why}`)).toEqual([
      '3 stale',
      '4 conflicts',
      '5 cancel_asked',
      '6 wrong_status',
    ]);
    const events = await site.admin.run((db) => db.from('events').select().eq('kind', 'approved').order('id'));
    expect(events.map(({ request_id }) => request_id)).toEqual([requests[0].id, requests[1].id]);
    expect(events.map(({ batch_id }) => batch_id)).toEqual([expect.any(String), events[0].batch_id]);
    expect(events[0].version).toBe((await reread(site.admin, requests[0])).updated_at);
  });

  test("touches no other project's request, and refuses a list that is malformed or too long", async () => {
    const elsewhere = await newSite();
    const theirs = await elsewhere.book();
    const named = { request_id: theirs.id, seen: theirs.updated_at };
    expect(await approveClear(site, Array(5000).fill(named))).toEqual({ approved: 0, left: [] });
    expect(await reread(elsewhere.admin, theirs)).toEqual(theirs);

    const direct = (requests) => site.admin.rpc('approve_clear', { project_id: site.project.id, requests });
    const tooMany = Array(5001).fill(named);
    expect(
      await tally([approveClear(site, tooMany), direct(tooMany), direct({}), direct([7]), direct([{ seen: 'x' }])]),
    ).toEqual({ invalid: 3, bad_call: 2 });
  });
});

describe('conflicts', () => {
  test('one that is newer than the confirmation asks again, and every override is in the history', async () => {
    const [held, wanted] = [await site.approve(await atGate('10:00', '11:00')), await atGate('10:30', '11:30')];
    const closure = await site.admin.rpc('create_closure', {
      project_id: site.project.id,
      closure_id: randomUUID(),
      fields: { gate_id: site.gateA, reason: 'Paving', ...hours('11:00', '15:00') },
    });
    expect((await queueOf(site)).entries).toMatchObject([
      { conflict_count: 2, conflicts: [{ id: closure.id }, { id: held.id }] },
    ]);
    expect(await outcomeOf(site.approve(wanted, [held.id]))).toBe('conflicts');

    await site.approve(wanted, [held.id, closure.id]);
    expect((await eventsOf(site.member, wanted)).at(-1).details.overrode).toEqual([
      { id: closure.id, reason: 'Paving' },
      { id: held.id, number: 1 },
    ]);
  });

  test('restoring is checked for them when it brings an approval back, and not otherwise', async () => {
    const wasApproved = await decide(site.admin, await site.approve(await atGate('10:00', '11:00')), 'void');
    const wasPending = await decide(site.admin, await atGate('11:00', '12:00'), 'void');
    const since = await atGate('10:00', '12:00');
    expect(await decide(site.admin, wasPending, 'restore')).toMatchObject({ status: 'pending', prev_status: null });
    expect(await outcomeOf(decide(site.admin, wasApproved, 'restore'))).toBe('conflicts');
    expect(await decide(site.admin, wasApproved, 'restore', { confirmed: [since.id] })).toMatchObject({
      status: 'approved',
    });
  });
});

describe('save and approve', () => {
  const save = (call, person = site.admin) => person.invoke('decide-request', { action: 'save_and_approve', ...call });
  const fresh = (start, end) => ({
    ...operationOn({ id: randomUUID(), project_id: site.project.id }),
    fields: { type: 'delivery', title: 'Studs', gate_id: site.gateA, ...hours(start, end) },
  });

  test('puts both steps in the history, once however often it is sent', async () => {
    const call = fresh('09:00', '10:00');
    const [booked] = await Promise.all([save(call), save(call)]);
    const change = (request, fields) => save({ ...operationOn(request), seen: request.updated_at, fields });
    const moved = await change(booked, hours('11:00', '12:00'));
    expect(await change(moved, { notes: 'Flatbed' })).toMatchObject({ status: 'approved', notes: 'Flatbed' });
    expect(await kindsOf(booked)).toEqual(['created', 'approved', 'edited', 'approved', 'edited']);
    expect(await outcomeOf(change(booked, hours('13:00', '14:00')))).toBe('stale');
  });

  test('saves nothing for a member, or over a conflict that is not confirmed', async () => {
    const held = await atGate('09:00', '10:00');
    const call = fresh('09:30', '10:30');
    expect(await tally([save(call), save(fresh('14:00', '15:00'), site.member)])).toEqual({
      conflicts: 1,
      admins_only: 1,
    });
    expect(numbersIn(await queueOf(site))).toEqual([1]);
    expect(await save({ ...call, confirmed: [held.id] })).toMatchObject({ number: 2, status: 'approved' });
  });
});

test('a rejection needs a reason of 500 characters at most, which outlives the resubmission in the history', async () => {
  const request = await site.book();
  const direct = (reason) =>
    site.admin.rpc('decide_request', { request_id: request.id, seen: request.updated_at, action: 'reject', reason });
  const reject = (reason) => decide(site.admin, request, 'reject', { reason });
  const tries = [null, '', ' \n\u00a0', 'x'.repeat(501)].flatMap((reason) => [reject(reason), direct(reason)]);
  expect(await tally(tries)).toEqual({ invalid: 8 });

  expect(await edit(site.member, await reject(' No room '), {})).toMatchObject({
    status: 'pending',
    reject_reason: null,
  });
  expect(await eventsOf(site.member, request)).toMatchObject([{}, { note: 'No room' }, { kind: 'resubmitted' }]);
});

test('only a change of time, gate or equipment costs an approval, and a save of the same values does nothing', async () => {
  const later = (instant) => isoOf(msOf(instant) + HOUR / 2);
  const plan = { ...hours('09:00', '10:00'), type: 'crane', load_kg: 900, equipment_ids: [site.crane, site.hoist] };
  const outcomes = [];
  for (const fields of [
    { starts_at: later(plan.starts_at) },
    { ends_at: later(plan.ends_at) },
    { gate_id: site.gateB },
    { equipment_ids: [site.crane] },
    { load_kg: 4000 },
    { ...plan, equipment_ids: [site.hoist, site.crane] },
  ]) {
    const saved = await edit(site.member, await site.approve(await site.book(plan)), fields);
    outcomes.push(`${saved.status}, ${(await kindsOf(saved)).at(-1)}`);
    await decide(site.admin, saved, 'void');
  }
  expect(outcomes).toEqual([...Array(4).fill('pending, edited'), 'approved, edited', 'approved, approved']);
});

test('an ask to cancel holds the slot until it is answered, and a restore does not bring it back', async () => {
  const approved = await site.approve(await site.book());
  expect(await outcomeOf(askToCancel(site.member, approved, 'x'.repeat(501)))).toBe('invalid');
  await dropCancel(site.admin, await askToCancel(site.member, approved));
  expect(await counts()).toMatchObject({ waiting: 0 });

  const asked = await askToCancel(site.member, approved, ' Weather ');
  expect(asked).toMatchObject({ status: 'approved', cancel_reason: 'Weather', cancel_asked_at: expect.any(String) });
  const restored = await decide(site.admin, await decide(site.admin, asked, 'void'), 'restore');
  expect(restored).toMatchObject({ status: 'approved', cancel_reason: null, cancel_asked_at: null });
});

test('not even an admin can add to, change or remove the history through the API', async () => {
  const request = await site.approve(await site.book());
  const history = await eventsOf(site.admin, request);
  const tries = [
    (db) => db.from('events').insert({ project_id: request.project_id, request_id: request.id, kind: 'approved' }),
    (db) => db.from('events').update({ note: 'Never mind' }).eq('request_id', request.id),
    (db) => db.from('events').delete().eq('request_id', request.id),
    (db) => db.from('requests').delete().eq('id', request.id),
  ];
  expect(await tally(tries.map(site.admin.run))).toEqual({ not_allowed: 4 });
  expect(await eventsOf(site.admin, request)).toEqual(history);
});
